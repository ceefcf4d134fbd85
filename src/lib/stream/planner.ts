import type { ByteRange } from '@/api/webdav/types';
import { firstGap, type Item, type Span } from '@/lib/cache/item';
import type { Context, SizedEntry } from '@/lib/content/context';
import { hasCode, isWithdrawn } from '@/lib/errors';
import { isIoError } from '@/platform/types';

import { Fills, type Fill } from './fills';
import { LAYOUT_BYTES, layoutOf, type Layout } from './layout';
import type { Link } from './link';
import type { Source } from './source';

const KB = 1024;
/** Asked for before the layout is known. It keeps the link busy for the round trip that the index then takes. */
const FIRST_BYTES = 192 * KB;
/** What a tap fetches of the frames before the player asks. */
const OPENING_BYTES = 512 * KB;
/** A larger index is left to the player. */
const LARGEST_INDEX = 8192 * KB;

/** A player's request, as far as it has been served. */
export interface Reader {
  offset: number;
  end: number;
}

const overlaps = (a: ByteRange, b: ByteRange): boolean => a.start < b.end && b.start < a.end;

/** Decides what to fetch of a stream, and when. */
export class Planner {
  readonly fills: Fills;
  spans: Span[] = [];
  private readonly link: Link;
  /** Oldest first. Only the newest is read ahead for. */
  private readers: Reader[] = [];
  private layout: Layout | null = null;
  private layoutRead: Promise<void> | null = null;
  /** The opening is being fetched for a tap, until a player seeks elsewhere. */
  private opening = false;
  /** The last fetch failed. Reading ahead rests until a player's own need is met. */
  private failing = false;

  constructor(
    private readonly context: Context,
    private readonly entry: SizedEntry,
    private readonly item: Item,
    source: Source,
    private readonly onChange: () => void,
  ) {
    this.link = context.linkOf(entry.deviceId);
    this.fills = new Fills(context, item, source, () => this.advance());
  }

  startOpening(): void {
    this.opening = true;
    this.advance();
  }

  /** Fetches the opening a piece at a time, whenever nothing on screen needs the link. */
  async prefetch(frameBytes: number, signal: AbortSignal): Promise<void> {
    for (;;) {
      await this.readLayout();
      await this.context.traffic.idle();
      const gap = this.nextGap(this.openingRanges(frameBytes));
      if (!gap || signal.aborted || !this.item.unviewed) return;
      await this.start(gap).done;
    }
  }

  addReader(reader: Reader): void {
    this.readers.push(reader);
    const first = { start: reader.offset, end: reader.offset + 1 };
    if (!this.openingRanges(OPENING_BYTES).some((range) => overlaps(range, first))) this.opening = false;
  }

  removeReader(reader: Reader): void {
    this.readers = this.readers.filter((other) => other !== reader);
    this.plan();
  }

  /** Ends a fetch that would take longer to reach this offset than a new request. Says whether it did. */
  cutShortOf(span: Span, offset: number): boolean {
    const far = offset - span.start - span.length > 2 * this.link.windowBytes;
    if (far) void this.fills.cancel((rest) => rest.end === span.end);
    return far;
  }

  /** An MP4 cannot start without its index, so frames wait until all of that has been asked for. */
  indexGoesFirst(offset: number): boolean {
    const { layout } = this;
    if (!layout?.tail || !layout.needsTail || offset >= layout.tail.start || this.fills.pendingBytes === 0)
      return false;
    return !this.failing && this.openingLeft().includes(layout.tail) && this.nextGap([layout.tail]) !== null;
  }

  /** Fetches from an offset that is neither here nor on its way. */
  demand(offset: number): Fill {
    this.dropStale();
    const fill = this.startUrgently(this.pieceAt(offset));
    this.plan();
    return fill;
  }

  stop(): Promise<unknown> {
    this.opening = false;
    this.readers = [];
    return this.fills.cancel(() => true);
  }

  /** Asks for the next piece just before the link would run dry. */
  plan(): void {
    const newest = this.readers[this.readers.length - 1];
    const opening = this.openingLeft();
    while (!this.failing) {
      const gap = this.nextGap(opening) ?? (newest && this.gapAhead(newest));
      if (!gap) break;
      if (newest) this.dropStale();
      if (this.fills.pendingBytes >= this.link.windowBytes) break;
      this.startUrgently(gap);
    }
    // Once whole, the opening is the cache's to evict, and is not fetched again.
    if (this.layout && this.fills.pendingBytes === 0) this.opening = false;
  }

  /** Frees the link of what no reader wants any more. That costs a connection, so it waits for a need. */
  private dropStale(): void {
    const reach = this.aheadBytes + this.pieceBytes;
    const wanted = [
      ...this.openingLeft(),
      ...this.readers.map(({ offset }) => ({ start: offset, end: offset + reach })),
    ];
    // Less than a window is on its way already, and cannot be called back.
    const worthIt = (rest: ByteRange): boolean => rest.end - rest.start > this.link.windowBytes;
    void this.fills.cancel((rest) => worthIt(rest) && !wanted.some((range) => overlaps(range, rest)));
  }

  private openingLeft(): ByteRange[] {
    return this.opening ? this.openingRanges(OPENING_BYTES) : [];
  }

  private get aheadBytes(): number {
    return 2 * this.pieceBytes + this.link.windowBytes;
  }

  private advance(): void {
    this.onChange();
    void this.readLayout();
    this.plan();
  }

  private get pieceBytes(): number {
    return Math.min(this.link.pieceBytes, Math.ceil(this.context.cache.limitBytes / 32));
  }

  private pieceAt(start: number): ByteRange {
    return firstGap(this.spans, start, Math.min(start + this.pieceBytes, this.entry.sizeBytes));
  }

  private nextGap(ranges: ByteRange[]): ByteRange | null {
    for (const range of ranges) {
      const { start } = firstGap(this.spans, range.start, range.end);
      // A remainder much smaller than a piece is not worth a request of its own.
      const pieceBytes = range.end - start < this.pieceBytes * 1.5 ? range.end - start : this.pieceBytes;
      if (start < range.end) return firstGap(this.spans, start, start + pieceBytes);
    }
    return null;
  }

  private gapAhead(reader: Reader): ByteRange | null {
    const limit = Math.min(reader.offset + this.aheadBytes, reader.end);
    const { start } = firstGap(this.spans, reader.offset, limit);
    return start < limit ? this.pieceAt(start) : null;
  }

  private openingRanges(frameBytes: number): ByteRange[] {
    const upTo = (end: number): ByteRange => ({ start: 0, end: Math.min(end, this.entry.sizeBytes) });
    const first = upTo(Math.min(frameBytes, FIRST_BYTES));
    if (!this.layout) return [first];
    const { framesAt, tail } = this.layout;
    const index = tail && tail.end - tail.start <= LARGEST_INDEX ? [tail] : [];
    return [first, ...index, upTo(Math.min(framesAt, LARGEST_INDEX) + frameBytes)];
  }

  private startUrgently(gap: ByteRange): Fill {
    const fill = this.start(gap);
    this.context.traffic.urgently(() => fill.done).catch(() => undefined);
    return fill;
  }

  private start(gap: ByteRange): Fill {
    const fill = this.fills.start(this.spans, gap);
    void fill.done
      .then(
        () => void (this.failing = false),
        (error: unknown) => {
          if (!hasCode(error, 'cancelled')) this.failing = true;
          if (isIoError(error, 'file-missing')) this.context.onPurged();
          if (isWithdrawn(error)) this.context.onStale(this.entry, error);
        },
      )
      .then(() => this.advance());
    return fill;
  }

  private readLayout(): Promise<void> | null {
    const { cache, platform } = this.context;
    const { sizeBytes } = this.entry;
    const head = this.spans[0];
    if (this.layoutRead || head?.start !== 0 || head.length < Math.min(LAYOUT_BYTES, sizeBytes)) return this.layoutRead;
    this.layoutRead = platform.files
      .read(cache.pathOf(this.item, head), 0, LAYOUT_BYTES)
      .catch(() => new Uint8Array())
      .then((bytes) => {
        this.layout = layoutOf(bytes, sizeBytes);
        this.item.edges = [
          this.layout.framesAt + OPENING_BYTES,
          Math.min(this.layout.tail?.start ?? sizeBytes, sizeBytes - 1),
        ];
        this.plan();
      });
    return this.layoutRead;
  }
}
