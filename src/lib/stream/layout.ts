import type { ByteRange } from '@/api/webdav/types';

/** This much of a file's start says where its index is. */
export const LAYOUT_BYTES = 4096;

/** Where a container keeps what a player reads before, or to seek among, its frames. */
export interface Layout {
  /** Where the frames begin, after any leading index. */
  framesAt: number;
  /** An index at the file's end. */
  tail: ByteRange | null;
  /** No frame can be shown without the tail. */
  needsTail?: true;
}

const MATROSKA = { header: 0x1a45dfa3, segment: 0x18538067, seekHead: 0x114d9b74, cues: 0x1c53bb6b };
const SEEK = { entry: 0x4dbb, id: 0x53ab, position: 0x53ac };

function uint(bytes: Uint8Array, at: number, length: number): number {
  return bytes.subarray(at, at + length).reduce((value, byte) => value * 256 + byte, 0);
}

const boxType = (bytes: Uint8Array, at: number): string => String.fromCharCode(...bytes.subarray(at + 4, at + 8));

function mp4Layout(head: Uint8Array, sizeBytes: number): Layout | null {
  for (let at = 0; at + 16 <= head.length;) {
    const short = uint(head, at, 4);
    const length = short === 1 ? uint(head, at + 8, 8) : short;
    const end = at + length;
    if (length < 8 || end > sizeBytes) break;
    if (boxType(head, at) === 'moov') return { framesAt: end, tail: null };
    if (boxType(head, at) === 'mdat') return { framesAt: at, tail: { start: end, end: sizeBytes }, needsTail: true };
    at = end;
  }
  return null;
}

interface Element extends ByteRange {
  id: number;
}

function elementsIn(head: Uint8Array, { start, end }: ByteRange): Element[] {
  const widthAt = (at: number): number => Math.clz32(head[at] ?? 0) - 23;
  const elements: Element[] = [];
  for (let at = start; at < Math.min(end, head.length);) {
    const sizeAt = at + widthAt(at);
    const width = widthAt(sizeAt);
    const size = ((head[sizeAt] ?? 0) & (0xff >> width)) * 256 ** (width - 1) + uint(head, sizeAt + 1, width - 1);
    elements.push({ id: uint(head, at, sizeAt - at), start: sizeAt + width, end: sizeAt + width + size });
    at = sizeAt + width + size;
  }
  return elements;
}

function matroskaLayout(head: Uint8Array, sizeBytes: number): Layout | null {
  const child = (parent: ByteRange, id: number): Element | undefined =>
    elementsIn(head, parent).find((e) => e.id === id);
  const valueOf = (element?: Element): number => (element ? uint(head, element.start, element.end - element.start) : 0);
  const segment = child({ start: 0, end: head.length }, MATROSKA.segment);
  const seekHead = segment && child(segment, MATROSKA.seekHead);
  if (!segment || !seekHead) return null;
  const cues = elementsIn(head, seekHead).find(
    (e) => e.id === SEEK.entry && valueOf(child(e, SEEK.id)) === MATROSKA.cues,
  );
  const start = segment.start + (cues ? valueOf(child(cues, SEEK.position)) : 0);
  return start > sizeBytes / 2 && start < sizeBytes ? { framesAt: 0, tail: { start, end: sizeBytes } } : null;
}

/** Reads MP4, QuickTime and Matroska. Any other file is taken to play from its start. */
export function layoutOf(head: Uint8Array, sizeBytes: number): Layout {
  const read = uint(head, 0, 4) === MATROSKA.header ? matroskaLayout : mp4Layout;
  return read(head, sizeBytes) ?? { framesAt: 0, tail: null };
}
