import type { UsageKind } from '@/lib/content/types';
import type { Version } from '@/lib/entry';

/**
 * One version of one file, as the index stores it.
 *
 * Its id is never used again, and its files only grow at their ends. So a file's name and length always say which
 * bytes it holds, however stale the index is.
 */
export interface Item extends Version {
  id: string;
  key: string;
  kind: UsageKind;
  /** The extension of its one whole file, with the dot. Absent for a stream, which has a folder of spans. */
  suffix?: string;
  /** The file's bytes that are here. */
  heldBytes: number;
  /** What counts against the limit: whole blocks, with room reserved for writes under way. */
  diskBytes: number;
  usedAt: number;
  /** Prefetched, and not viewed since. */
  unviewed?: true;
  /** What the device's first range reply called this version. */
  validator?: string;
  /** When a stream's counts last matched its folder. Absent while it is open. */
  settledAt?: number;
  /** A player cannot start without what lies before the first offset and after the second. */
  edges?: [headEnd: number, tailStart: number];
}

/** A run of a stream's bytes in one file, named `START-END` after the range that was asked for. */
export interface Span {
  name: string;
  start: number;
  length: number;
  /** Where it will end once its fetch is over. */
  end: number;
  diskBytes: number;
  usedAt: number;
  /** Reads and writes under way, which keep it from eviction. */
  users: number;
}

export const BLOCK_BYTES = 4096;

export function toBlocks(bytes: number): number {
  return Math.ceil(bytes / BLOCK_BYTES) * BLOCK_BYTES;
}

/** Empty for a name that is no span's. */
export function rangeNamed(name: string): { start: number; end: number } {
  const [, start = 0, end = 0] = /^(\d+)-(\d+)$/.exec(name) ?? [];
  return { start: Number(start), end: Number(end) };
}

export function isWhole(item: Item): boolean {
  return item.suffix !== undefined;
}

/** The position of the first span that ends after `offset`. Spans are sorted and never overlap. */
export function spanIndexAfter(spans: Pick<Span, 'end'>[], offset: number): number {
  let low = 0;
  let high = spans.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((spans[middle] as Span).end > offset) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The first run at or after `offset` that is neither here nor being fetched. It is empty at `limit`. */
export function firstGap(spans: Span[], offset: number, limit: number): { start: number; end: number } {
  let start = offset;
  for (let index = spanIndexAfter(spans, offset); start < limit; index++) {
    const span = spans[index];
    if (!span || span.start > start) return { start, end: Math.min(span?.start ?? limit, limit) };
    start = span.end;
  }
  return { start: limit, end: limit };
}

/** The least recently used idle span. Head and tail go last, and the resume point is the most recently used. */
export function spanToEvict(item: Item, spans: Span[]): Span | undefined {
  const [headEnd, tailStart] = item.edges ?? [1, Infinity];
  let middle: Span | undefined;
  let edge: Span | undefined;
  for (const span of spans) {
    if (span.users > 0) continue;
    if (span.start < headEnd || span.end > tailStart) edge = span;
    else if (!middle || span.usedAt < middle.usedAt) middle = span;
  }
  return middle ?? edge;
}
