import type { UsageKind } from '@/lib/content/types';
import { sameVersion, type Version } from '@/lib/entry';
import type { Platform } from '@/platform/types';

import { BLOCK_BYTES, isWhole, rangeNamed, spanToEvict, toBlocks, type Item, type Span } from './item';
import type { Ledger } from './ledger';

const UNVIEWED_SHARE = 0.1;
const OVERSIZE_STREAM_SHARE = 0.5;

/** The cache's files, kept within the limit: room is made before each write, and counted until a file is gone. */
export class Cache {
  readonly folder: string;
  /** Writes wait for this, since files that a kill left behind are not counted until then. */
  counted: Promise<void> = Promise.resolve();
  private readonly holds = new Map<Item, number>();
  private readonly spanLists = new WeakMap<Item, Span[]>();
  private readonly releasedAt = new WeakMap<Item, number>();
  private turn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly platform: Pick<Platform, 'files' | 'randomHex'>,
    readonly ledger: Ledger,
    public limitBytes: number,
  ) {
    this.folder = `${platform.files.cacheDir}/viewed`;
  }

  pathOf(item: Item, span?: Span): string {
    return `${this.folder}/${item.id}${span ? `/${span.name}` : (item.suffix ?? '')}`;
  }

  find(key: string, version: Version): Item | undefined {
    const item = this.ledger.get(key);
    return item && sameVersion(item, version) ? item : undefined;
  }

  /** Starts an empty item in place of any other under this key. Hold it before the next await. */
  create(key: string, version: Version, kind: UsageKind, suffix?: string): Item {
    const previous = this.ledger.get(key);
    if (previous) void this.drop(previous);
    const { sizeBytes, modifiedAt, etag } = version;
    const id = this.platform.randomHex(8);
    const item: Item = { id, key, kind, suffix, sizeBytes, modifiedAt, etag, heldBytes: 0, diskBytes: 0, usedAt: 0 };
    item.unviewed = true;
    this.ledger.add(item);
    return item;
  }

  isHeld(item: Item): boolean {
    return this.holds.has(item);
  }

  /** Whether its files may have changed since that tick of the ledger. */
  wasHeldSince(item: Item, tick: number): boolean {
    return this.holds.has(item) || (this.releasedAt.get(item) ?? 0) > tick;
  }

  /** Every item that may have files: those in the index, and dropped ones that are still open. */
  liveItems(): Item[] {
    return this.ledger.all().concat(Array.from(this.holds.keys()).filter((item) => !this.ledger.has(item)));
  }

  /** Keeps the item, though not a stream's idle spans, until `release`. */
  hold(item: Item): void {
    const count = this.holds.get(item) ?? 0;
    this.holds.set(item, count + 1);
    if (count > 0) return;
    this.spanLists.delete(item);
    item.settledAt = undefined;
    this.ledger.changed(item);
  }

  release(item: Item): void {
    const count = (this.holds.get(item) ?? 1) - 1;
    if (count > 0) this.holds.set(item, count);
    else {
      this.holds.delete(item);
      this.releasedAt.set(item, this.ledger.tick());
      if (!this.ledger.has(item) || (item.heldBytes === 0 && item.kind !== 'thumbnail')) void this.drop(item);
      else this.settle(item);
    }
    if (this.ledger.usedBytes > this.limitBytes) void this.trim();
  }

  /** A stream's spans, as found on disk when it was opened and kept up to date since. */
  spansOf(item: Item): Promise<Span[]> {
    return this.inTurn(() => this.loadSpans(item));
  }

  /** Counts a closed stream's folder again. */
  recount(item: Item): Promise<void> {
    return this.inTurn(async () => {
      if (this.isHeld(item) || !this.ledger.has(item)) return;
      this.spanLists.delete(item);
      await this.loadSpans(item);
      this.settle(item);
    });
  }

  /** Makes room for `diskBytes` more of a held item, and charges it. False where that much cannot be freed. */
  async reserve(item: Item, diskBytes: number): Promise<boolean> {
    await this.counted;
    return this.inTurn(async () => {
      if (!(await this.makeRoom(item, diskBytes))) return false;
      this.ledger.charge(item, diskBytes, 0);
      return true;
    });
  }

  /** Forgets a span at once, and frees its room once its file is gone. */
  dropSpan(item: Item, span: Span): Promise<void> {
    const spans = this.spanLists.get(item);
    if (!this.detach(item, span)) return Promise.resolve();
    return this.inTurn(async () => {
      // Where the item was erased or counted afresh meanwhile, this span's room is no longer charged.
      if (this.spanLists.get(item) === spans) await this.eraseSpan(item, span);
    });
  }

  /** Takes the item out of the index. What is in use goes on release; the rest goes now. */
  drop(item: Item): Promise<void> {
    this.ledger.delete(item);
    return this.isHeld(item) ? this.shed(item) : this.inTurn(() => this.erase(item));
  }

  /** Frees a held stream's idle spans. */
  shed(item: Item): Promise<void> {
    return this.inTurn(async () => {
      const idle = (this.spanLists.get(item) ?? []).filter((span) => span.users === 0 && this.detach(item, span));
      for (const span of idle) await this.eraseSpan(item, span);
    });
  }

  /** Evicts down to the limit, and resolves once all earlier removals are over. */
  trim(): Promise<void> {
    return this.inTurn(async () => {
      const { ledger } = this;
      while (ledger.usedBytes > this.limitBytes && (await this.evictAny(ledger.usedBytes - this.limitBytes)));
      const unviewedExcess = (): number => ledger.unviewedBytes - this.limitBytes * UNVIEWED_SHARE;
      while (unviewedExcess() > 0 && (await this.evictFrom(ledger.order().unviewed, unviewedExcess())));
    });
  }

  /** Room is made and files are removed one at a time, so that the count never runs ahead of the disk. */
  private inTurn<T>(work: () => Promise<T>): Promise<T> {
    const result = this.turn.then(work);
    this.turn = result.catch(() => undefined);
    return result;
  }

  private async makeRoom(item: Item, bytes: number): Promise<boolean> {
    const { ledger } = this;
    let immovable = bytes;
    for (const held of this.holds.keys()) if (isWhole(held)) immovable += held.diskBytes;
    if (immovable > this.limitBytes || (item.unviewed && bytes > this.limitBytes * UNVIEWED_SHARE)) return false;
    for (;;) {
      const limit = this.limitBytes;
      const excess = ledger.usedBytes + bytes - limit;
      const unviewedExcess = item.unviewed ? ledger.unviewedBytes + bytes - limit * UNVIEWED_SHARE : 0;
      const oversize = !isWhole(item) && (item.sizeBytes ?? 0) > limit;
      let freed: boolean;
      if (oversize && item.diskBytes + bytes > limit * OVERSIZE_STREAM_SHARE) freed = await this.evictSpan(item);
      else if (unviewedExcess > 0) freed = await this.evictFrom(ledger.order().unviewed, unviewedExcess);
      else if (excess <= 0) return true;
      // Within its share, one prefetch must not push out the one before it.
      else if (item.unviewed) freed = await this.evictFrom(ledger.order().viewed, excess);
      else freed = await this.evictAny(excess);
      if (!freed) return false;
    }
  }

  private async evictAny(wanted: number): Promise<boolean> {
    const { unviewed, viewed } = this.ledger.order();
    if ((await this.evictFrom(unviewed, wanted)) || (await this.evictFrom(viewed, wanted))) return true;
    const openStreams = Array.from(this.holds.keys()).filter((item) => !isWhole(item));
    for (const item of openStreams.sort((a, b) => b.diskBytes - a.diskBytes)) {
      if (await this.evictSpan(item)) return true;
    }
    return false;
  }

  /** Takes from the least recently used closed item. A long film goes a span at a time. */
  private async evictFrom(queue: Set<Item>, wanted: number): Promise<boolean> {
    for (const item of queue) {
      if (this.isHeld(item)) continue;
      const partly = !isWhole(item) && item.diskBytes > wanted && (await this.evictSpan(item));
      if (this.isHeld(item) || (partly && item.heldBytes > 0)) this.settle(item);
      else {
        this.ledger.delete(item);
        await this.erase(item);
      }
      return true;
    }
    return false;
  }

  private async evictSpan(item: Item): Promise<boolean> {
    const span = spanToEvict(item, await this.loadSpans(item));
    if (span && this.detach(item, span)) await this.eraseSpan(item, span);
    return span !== undefined;
  }

  private async loadSpans(item: Item): Promise<Span[]> {
    const known = this.spanLists.get(item);
    if (known) return known;
    const found = await this.platform.files.list(this.pathOf(item));
    const spans: Span[] = [];
    let diskBytes = found.length > 0 ? BLOCK_BYTES : 0;
    let heldBytes = 0;
    const named = found.map((file) => ({ file, ...rangeNamed(file.name) })).sort((a, b) => a.start - b.start);
    for (const { file, start, end: askedEnd } of named) {
      const length = file.sizeBytes;
      const end = start + length;
      const free = start >= (spans[spans.length - 1]?.end ?? 0);
      if (length > 0 && free && end <= askedEnd) {
        spans.push({
          name: file.name,
          start,
          length,
          end,
          diskBytes: toBlocks(length),
          usedAt: file.modifiedAt,
          users: 0,
        });
        diskBytes += toBlocks(length);
        heldBytes += length;
      } else await this.remove(`${this.pathOf(item)}/${file.name}`);
    }
    this.ledger.charge(item, diskBytes - item.diskBytes, heldBytes - item.heldBytes);
    this.spanLists.set(item, spans);
    return spans;
  }

  private detach(item: Item, span: Span): boolean {
    const spans = this.spanLists.get(item) ?? [];
    const index = spans.indexOf(span);
    if (index < 0) return false;
    spans.splice(index, 1);
    this.ledger.charge(item, 0, -span.length);
    return true;
  }

  private async eraseSpan(item: Item, span: Span): Promise<void> {
    await this.remove(this.pathOf(item, span));
    this.ledger.charge(item, -span.diskBytes, 0);
    span.diskBytes = 0;
  }

  private async erase(item: Item): Promise<void> {
    this.spanLists.delete(item);
    await this.remove(this.pathOf(item));
    this.ledger.charge(item, -item.diskBytes, -item.heldBytes);
  }

  /** A file that will not go is an orphan, which the next reconciliation tries again. */
  private remove(path: string): Promise<void> {
    return this.platform.files.remove(path).catch(() => undefined);
  }

  private settle(item: Item): void {
    if (!isWhole(item) && !this.isHeld(item)) item.settledAt = Date.now();
    this.ledger.changed(item);
  }
}
