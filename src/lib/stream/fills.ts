import type { ByteRange } from '@/api/webdav/types';
import { BLOCK_BYTES, spanIndexAfter, toBlocks, type Item, type Span } from '@/lib/cache/item';
import type { Context } from '@/lib/content/context';
import { isIoError } from '@/platform/types';

import type { Sink, Source } from './source';

/** The cache cannot take a span now: it is all in use, or the phone's disk is full. */
export class NoRoom extends Error {}

export interface Fill {
  span: Span;
  /** What arrived before a failure is kept. */
  done: Promise<void>;
}

/** The fetches under way into one stream's spans. A span is listed before its first byte, so readers share it. */
export class Fills {
  private readonly active = new Map<Span, { abort: AbortController; over: Promise<void> }>();
  private readonly fetched = new WeakSet<Span>();
  private folder: Promise<void> | null = null;

  constructor(
    private readonly context: Context,
    private readonly item: Item,
    private readonly source: Source,
    private readonly onProgress: () => void,
  ) {}

  /** What has been asked for and has yet to arrive. */
  get pendingBytes(): number {
    let bytes = 0;
    for (const [span, { abort }] of this.active)
      if (!abort.signal.aborted) bytes += span.end - span.start - span.length;
    return bytes;
  }

  /** Whether the span was downloaded since this file was opened. */
  brought(span: Span): boolean {
    return this.fetched.has(span);
  }

  /** The range must be a gap in `spans`. */
  start(spans: Span[], { start, end }: ByteRange): Fill {
    const usedAt = this.context.cache.ledger.tick();
    const span: Span = { name: `${start}-${end}`, start, length: 0, end, diskBytes: 0, usedAt, users: 1 };
    const abort = new AbortController();
    spans.splice(spanIndexAfter(spans, start), 0, span);
    this.fetched.add(span);
    const done = this.run(span, abort.signal);
    this.active.set(span, { abort, over: done.catch(() => undefined) });
    return { span, done };
  }

  /** Cancels the fetches that `stale` picks by their missing part, and resolves once they are over. */
  cancel(stale: (missing: ByteRange) => boolean): Promise<unknown> {
    const ending: Promise<void>[] = [];
    for (const [span, { abort, over }] of this.active) {
      if (!stale({ start: span.start + span.length, end: span.end })) continue;
      abort.abort();
      ending.push(over);
    }
    return Promise.all(ending);
  }

  /** Forgets a span whose file turned out to be missing or short. */
  async discard(span: Span): Promise<void> {
    this.folder = null;
    await this.cancel((missing) => missing.end === span.end);
    await this.context.cache.dropSpan(this.item, span);
  }

  private async run(span: Span, signal: AbortSignal): Promise<void> {
    const { item } = this;
    const { cache } = this.context;
    const diskBytes = toBlocks(span.end - span.start);
    let damaged = false;
    try {
      if (!(await cache.reserve(item, diskBytes + (item.diskBytes === 0 ? BLOCK_BYTES : 0)))) throw new NoRoom();
      span.diskBytes = diskBytes;
      await this.source.pull(span.start, span.end, this.sinkFor(span), signal);
    } catch (error) {
      damaged = isIoError(error);
      if (damaged) this.folder = null;
      throw damaged && !isIoError(error, 'file-missing') ? new NoRoom() : error;
    } finally {
      this.active.delete(span);
      span.users--;
      // A span cut short keeps its room until the next count: a last write may have landed unreported.
      span.end = span.start + span.length;
      if (damaged || span.length === 0) void cache.dropSpan(item, span);
    }
  }

  private sinkFor(span: Span): Sink {
    const { cache, platform } = this.context;
    const folder = (this.folder ??= platform.files.makeFolder(cache.pathOf(this.item)));
    folder.catch(() => undefined);
    return async (body, offset, maxBytes) => {
      await folder;
      const count = await body.readToFile(cache.pathOf(this.item, span), offset - span.start, maxBytes);
      span.length += count;
      cache.ledger.charge(this.item, 0, count);
      this.onProgress();
      return count;
    };
  }
}
