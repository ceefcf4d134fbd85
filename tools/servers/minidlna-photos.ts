interface PhotoOptions {
  /** Extra bytes at the end. A file's size is what joins it to a media server's item. */
  padding?: number;
  /** The Exif orientation, 1 to 8. */
  orientation?: number;
}

function segment(marker: number, content: Buffer): Buffer {
  const head = Buffer.from([0xff, marker, 0, 0]);
  head.writeUInt16BE(content.length + 2, 2);
  return Buffer.concat([head, content]);
}

function afterStart(jpeg: Buffer, inserted: Buffer): Buffer {
  return Buffer.concat([jpeg.subarray(0, 2), inserted, jpeg.subarray(2)]);
}

/** A big-endian TIFF directory of single numbers. */
function directory(fields: [tag: number, bytes: 2 | 4, value: number][], next: number): Buffer {
  const table = Buffer.alloc(6 + 12 * fields.length);
  table.writeUInt16BE(fields.length);
  fields.forEach(([tag, bytes, value], index) => {
    const at = 2 + 12 * index;
    table.writeUInt16BE(tag, at);
    table.writeUInt16BE(bytes === 2 ? 3 : 4, at + 2);
    table.writeUInt32BE(1, at + 4);
    table.writeUIntBE(value, at + 8, bytes);
  });
  table.writeUInt32BE(next, table.length - 4);
  return table;
}

/** Gives `picture`, a small JPEG without Exif, an embedded thumbnail that `labelOf` can tell from all others. */
export function labelledPhoto(
  picture: Buffer,
  label: string,
  { padding = 0, orientation = 1 }: PhotoOptions = {},
): Buffer {
  const thumbnail = afterStart(picture, segment(0xfe, Buffer.from(`label<${label}>`)));
  const [thumbnailDirectoryAt, thumbnailAt] = [26, 68];
  const exif = Buffer.concat([
    Buffer.from('Exif\0\0MM\0*\0\0\0\x08', 'latin1'),
    directory([[0x0112, 2, orientation]], thumbnailDirectoryAt),
    directory(
      [
        [0x0103, 2, 6],
        [0x0201, 4, thumbnailAt],
        [0x0202, 4, thumbnail.length],
      ],
      0,
    ),
    thumbnail,
  ]);
  return Buffer.concat([afterStart(picture, segment(0xe1, exif)), Buffer.alloc(padding)]);
}

export function labelOf(thumbnail: Buffer): string | undefined {
  return /label<(.*?)>/.exec(thumbnail.toString())?.[1];
}
