import { firstGap, spanIndexAfter, type Item, type Span } from '@/lib/cache/item';
import { createOpenState, PURGES_SURVIVED, type Context, type OpenFile, type SizedEntry } from '@/lib/content/context';
import { AppError, hasCode, isOutOfReach, isWithdrawn, throwIfCancelled, toAppError } from '@/lib/errors';
import { isIoError, type Handle } from '@/platform/types';

import { NoRoom } from './fills';
import { Planner, type Reader } from './planner';
import type { Sink, Source } from './source';

const KB = 1024;
const WRITE_BYTES = 1024 * KB;
const UNCACHED_BYTES = 4096 * KB;
/** Long enough to ride out a move between networks. */
const RETRY_DELAYS_MS = [250, 1000, 1000, 2000];

interface Player extends Reader {
  /** Its own way to the device while the cache has no room, so that a paused player holds up no other. */
  uncached?: Source;
  /** It has ended another's fetch, which it may do once, so that two players cannot take turns at it. */
  cutIn?: boolean;
}

/** A film or track, cached as it plays: feeds players from its spans as the bytes arrive. */
export class StreamedFile implements OpenFile {
  readonly state = createOpenState();
  private readonly source: Source;
  private readonly planner: Planner;
  private readonly loaded: Promise<void>;
  private waiters: (() => void)[] = [];
  private expired = false;
  /** Prefetched bytes were fetched for this view, so they save no data. */
  private readonly viewedBefore: boolean;

  constructor(
    private readonly context: Context,
    readonly entry: SizedEntry,
    readonly item: Item,
  ) {
    this.source = context.sourceOf(entry, item);
    this.viewedBefore = !item.unviewed;
    this.planner = new Planner(context, entry, item, this.source, () => this.wake());
    this.loaded = context.cache.spansOf(item).then((spans) => void (this.planner.spans = spans));
  }

  /** Starts on what a player asks for first, without waiting for it to ask. */
  async view(): Promise<void> {
    await this.loaded;
    this.planner.startOpening();
  }

  /** Whatever stops a prefetch is met again, and reported, if the file is opened. */
  prefetch(frameBytes: number, signal: AbortSignal): Promise<void> {
    return this.loaded.then(() => this.planner.prefetch(frameBytes, signal)).catch(() => undefined);
  }

  async send(player: Handle, start: number, end: number, signal: AbortSignal): Promise<void> {
    await this.loaded;
    const reader: Player = { offset: start, end };
    const wake = (): void => this.wake();
    signal.addEventListener('abort', wake);
    this.planner.addReader(reader);
    try {
      for (let failures = 0; reader.offset < end;) {
        const before = reader.offset;
        try {
          await this.step(player, reader, signal);
        } catch (error) {
          throwIfCancelled(signal);
          await this.recover(error, failures++);
        }
        if (reader.offset > before) failures = 0;
      }
    } finally {
      signal.removeEventListener('abort', wake);
      reader.uncached?.close();
      this.planner.removeReader(reader);
    }
  }

  expire(): void {
    this.expired = true;
    void this.planner.stop();
    this.wake();
  }

  async rest(): Promise<void> {
    await this.planner.stop();
  }

  close(): void {
    this.source.close();
  }

  /** Sends what is here, or else waits for the fetch that will bring it, or else starts that fetch. */
  private async step(player: Handle, reader: Player, signal: AbortSignal): Promise<void> {
    if (signal.aborted || this.expired) throw new AppError('cancelled');
    const { spans } = this.planner;
    const span = spans[spanIndexAfter(spans, reader.offset)];
    if (span && span.start <= reader.offset) {
      if (span.start + span.length > reader.offset) return this.sendSpan(player, reader, span);
      reader.cutIn ||= this.planner.cutShortOf(span, reader.offset);
      return this.change();
    }
    if (this.planner.indexGoesFirst(reader.offset)) return this.change();
    const fill = this.planner.demand(reader.offset);
    let failure: unknown;
    fill.done.catch((error: unknown) => (failure = error));
    while (!failure && fill.span.length === 0 && !signal.aborted) await this.change();
    if (failure instanceof NoRoom) return this.sendUncached(player, reader, signal);
    if (failure && !hasCode(failure, 'cancelled')) throw failure;
  }

  private async sendSpan(player: Handle, reader: Reader, span: Span): Promise<void> {
    const { cache, platform } = this.context;
    const { fills } = this.planner;
    const length = Math.min(span.start + span.length - reader.offset, reader.end - reader.offset, WRITE_BYTES);
    span.usedAt = cache.ledger.tick();
    span.users++;
    this.planner.plan();
    try {
      await platform.sockets.writeFromFile(
        player,
        cache.pathOf(this.item, span),
        reader.offset - span.start,
        length,
        0,
      );
      this.served(reader, length);
      if (this.viewedBefore && !fills.brought(span)) this.context.onSaved(length);
    } catch (error) {
      if (!isIoError(error, 'file-missing')) throw error;
      this.context.onPurged();
      await fills.discard(span);
    } finally {
      span.users--;
    }
  }

  private sendUncached(player: Handle, reader: Player, signal: AbortSignal): Promise<void> {
    const { platform, traffic } = this.context;
    const gap = firstGap(this.planner.spans, reader.offset, Math.min(reader.end, reader.offset + UNCACHED_BYTES));
    const sink: Sink = async (body, _offset, maxBytes) => {
      const bytes = await traffic.urgently(() => body.read(Math.min(maxBytes, 256 * KB)));
      await platform.sockets.write(player, bytes, 0);
      this.served(reader, bytes.length);
      return bytes.length;
    };
    const source = (reader.uncached ??= this.context.sourceOf(this.entry, this.item));
    return gap.start === reader.offset ? source.pull(gap.start, gap.end, sink, signal) : Promise.resolve();
  }

  private served(reader: Reader, bytes: number): void {
    reader.offset += bytes;
    if (this.state.getState().problem && !this.expired) this.state.setState({ problem: null });
  }

  /** Returns where another try may help. Otherwise it throws, which cuts the player off. */
  private async recover(error: unknown, failures: number): Promise<void> {
    const delay = RETRY_DELAYS_MS[failures];
    if (isIoError(error, 'file-missing') && failures < PURGES_SURVIVED) return;
    if (isWithdrawn(error)) this.context.onStale(this.entry, error);
    if (this.expired || isIoError(error, 'closed')) throw error;
    const partly = hasCode(error, 'unreachable', 'interrupted') && this.item.heldBytes > 0;
    this.state.setState({ problem: partly ? new AppError('not-cached') : toAppError(error) });
    if (!isOutOfReach(error) || delay === undefined) throw error;
    await this.context.platform.sleep(delay);
  }

  private change(): Promise<void> {
    return new Promise((resolve) => this.waiters.push(resolve));
  }

  private wake(): void {
    for (const resolve of this.waiters.splice(0)) resolve();
  }
}
