import { load as readExif } from 'exifreader';

import type { DeviceClient } from '@/api/webdav/types';
import { sameVersion, type Entry } from '@/lib/entry';
import { AppError } from '@/lib/errors';

/** The Exif segment holds at most 64 KiB, and only a small JFIF segment may come before it. */
const HEAD_BYTES = 66 * 1024;

export function isJpeg(bytes: Uint8Array): boolean {
  return bytes[0] === 0xff && bytes[1] === 0xd8;
}

async function readHead(client: DeviceClient, entry: Entry): Promise<Uint8Array> {
  const head = new Uint8Array(Math.min(entry.sizeBytes ?? HEAD_BYTES, HEAD_BYTES));
  let filled = 0;
  while (filled < head.length) {
    const { start, version, body } = await client.read(entry.path, { start: filled, end: head.length });
    let at = start;
    try {
      while (at < head.length) {
        const bytes = await body.read(head.length - at);
        if (bytes.length === 0) break;
        head.set(bytes, at);
        at += bytes.length;
      }
    } finally {
      body.close();
    }
    // Some servers name a version one way in listings and another way in replies, so the listing's word decides.
    // It is asked only now, since the device may allow no connection beside the reply's.
    if (!sameVersion(entry, version) && !sameVersion(entry, await client.stat(entry.path))) {
      throw new AppError('changed');
    }
    if (at <= filled || at === version.sizeBytes) return head.slice(0, Math.max(at, filled));
    filled = at;
  }
  return head;
}

/** An embedded thumbnail lies as the sensor did. This gives it an Exif segment with the photo's orientation alone. */
function withOrientation(jpeg: Uint8Array, orientation: number): Uint8Array {
  const segment = [0xff, 0xe1, 0, 34, 0x45, 0x78, 0x69, 0x66, 0, 0];
  const tiffHeader = [0x4d, 0x4d, 0, 42, 0, 0, 0, 8];
  const directory = [0, 1, 0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, 0, 0, 0, 0];
  const opening = [0xff, 0xd8, ...segment, ...tiffHeader, ...directory];
  const turned = new Uint8Array(opening.length + jpeg.length - 2);
  turned.set(opening);
  turned.set(jpeg.subarray(2), opening.length);
  return turned;
}

function thumbnailIn(head: Uint8Array): Uint8Array | null {
  try {
    const { thumbnail, exif } = readExif(head.buffer as ArrayBuffer, {
      expanded: true,
      includeTags: { exif: ['Orientation'], thumbnail: true },
    });
    const jpeg = new Uint8Array((thumbnail?.image as ArrayBuffer | undefined) ?? []);
    const orientation = exif?.Orientation?.value ?? 1;
    if (!isJpeg(jpeg)) return null;
    return orientation > 1 && orientation <= 8 ? withOrientation(jpeg, orientation) : jpeg;
  } catch {
    return null;
  }
}

/** A JPEG's own thumbnail, from one small range read. Null where it has none. */
export async function readEmbeddedThumbnail(client: DeviceClient, entry: Entry): Promise<Uint8Array | null> {
  return thumbnailIn(await readHead(client, entry));
}
