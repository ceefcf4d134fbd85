import { childOf, FOLDER_TYPE, typeOfFile, type Entry, type Place } from '@/lib/entry';

/** A character takes at most six bytes as JSON, so a page stays under 1 MB. */
const PAGE_CHARS = 150_000;
const NUMBER_CHARS = 40;

/** Four cells an entry: name, size (`false` for a folder), date and ETag. */
type Cell = string | number | false | null;

export function encodePages(entries: Entry[]): string[] {
  const pages: string[] = [];
  let cells: Cell[] = [];
  let chars = 0;
  for (const { name, kind, sizeBytes, modifiedAt, etag } of entries) {
    const entryChars = name.length + (etag?.length ?? 0) + NUMBER_CHARS;
    if (chars + entryChars > PAGE_CHARS) {
      pages.push(JSON.stringify(cells));
      cells = [];
      chars = 0;
    }
    cells.push(name, kind === 'folder' ? false : sizeBytes, modifiedAt, etag);
    chars += entryChars;
  }
  pages.push(JSON.stringify(cells));
  return pages;
}

export function decodePages({ deviceId, user, path }: Place, pages: string[]): Entry[] {
  const prefix = childOf(path, '');
  const entries: Entry[] = [];
  for (const page of pages) {
    const cells = JSON.parse(page) as Cell[];
    for (let at = 0; at < cells.length; at += 4) {
      const name = cells[at] as string;
      const size = cells[at + 1] as number | false | null;
      const type = size === false ? FOLDER_TYPE : typeOfFile(name);
      entries.push({
        deviceId,
        user,
        path: prefix + name,
        name,
        kind: type.kind,
        mime: type.mime,
        sizeBytes: size === false ? null : size,
        modifiedAt: cells[at + 2] as number | null,
        etag: cells[at + 3] as string | null,
      });
    }
  }
  return entries;
}
