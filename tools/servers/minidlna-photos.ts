import { embedThumbnail } from '../stand-in/make-sample/exif';

interface PhotoOptions {
  /** Extra bytes at the end. A file's size is what joins it to a media server's item. */
  padding?: number;
  /** The Exif orientation, 1 to 8. */
  orientation?: number;
}

/** Gives `picture`, a small JPEG without Exif, an embedded thumbnail that `labelOf` can tell from all others. */
export function labelledPhoto(picture: Buffer, label: string, { padding = 0, orientation }: PhotoOptions = {}): Buffer {
  const comment = Buffer.from(`\0\0\0\0label:${label}\0`);
  comment.writeUInt16BE(0xfffe);
  comment.writeUInt16BE(comment.length - 2, 2);
  const thumbnail = Buffer.concat([picture.subarray(0, 2), comment, picture.subarray(2)]);
  return Buffer.concat([embedThumbnail(picture, thumbnail, orientation), Buffer.alloc(padding)]);
}

export function labelOf(thumbnail: Buffer): string | undefined {
  return /label:([^\0]*)/.exec(thumbnail.toString())?.[1];
}
