const [SHORT, LONG] = [3, 4];
const TIFF_HEADER = Buffer.from('II*\0\x08\0\0\0', 'latin1');

type Field = [tag: number, type: number, value: number];

const directoryBytes = (fieldCount: number): number => 2 + fieldCount * 12 + 4;

function directory(fields: Field[], nextOffset: number): Buffer {
  const bytes = Buffer.alloc(directoryBytes(fields.length));
  bytes.writeUInt16LE(fields.length);
  fields.forEach(([tag, type, value], index) => {
    const at = 2 + index * 12;
    bytes.writeUInt16LE(tag, at);
    bytes.writeUInt16LE(type, at + 2);
    bytes.writeUInt32LE(1, at + 4);
    bytes.writeUInt32LE(value, at + 8);
  });
  bytes.writeUInt32LE(nextOffset, bytes.length - 4);
  return bytes;
}

/** Adds an EXIF segment that holds the thumbnail, as a camera does. */
export function embedThumbnail(photo: Buffer, thumbnail: Buffer, orientation = 1): Buffer {
  const second = TIFF_HEADER.length + directoryBytes(1);
  const rotation: Field = [0x0112, SHORT, orientation];
  const jpegCompression: Field = [0x0103, SHORT, 6];
  const offset: Field = [0x0201, LONG, second + directoryBytes(3)];
  const length: Field = [0x0202, LONG, thumbnail.length];
  const exif = Buffer.concat([
    Buffer.from('Exif\0\0'),
    TIFF_HEADER,
    directory([rotation], second),
    directory([jpegCompression, offset, length], 0),
    thumbnail,
  ]);
  const marker = Buffer.from([0xff, 0xe1, 0, 0]);
  marker.writeUInt16BE(exif.length + 2, 2);
  return Buffer.concat([photo.subarray(0, 2), marker, exif, photo.subarray(2)]);
}
