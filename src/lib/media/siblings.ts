import type { MediaItem } from '@/api/dlna/didl';
import type { Entry, Kind } from '@/lib/entry';

export function sizeKey({ kind, sizeBytes }: { kind: Kind; sizeBytes: number | null }): string {
  return `${kind} ${sizeBytes}`;
}

export function sameTitle(a: string, b: string): boolean {
  return a === b || a.trim().normalize('NFC') === b.trim().normalize('NFC');
}

/** Without tags, an item's title is its file's name, mostly without the extension. */
function isTitleOf(title: string, { name }: Entry): boolean {
  return sameTitle(title, name.slice(0, name.lastIndexOf('.'))) || sameTitle(title, name);
}

function isLikelyIndexed({ kind, mime }: Entry): boolean {
  return kind === 'folder' || kind === 'video' || kind === 'audio' || mime === 'image/jpeg';
}

/** A folder's files, as needed to join them to a media server's items. */
export class Siblings {
  private readonly bySize = new Map<string, Entry[]>();
  /** In the order that a media server most likely uses: by character code. */
  private readonly indexedNames: string[] = [];

  constructor(readonly entries: Entry[]) {
    for (const entry of entries) {
      if (isLikelyIndexed(entry)) this.indexedNames.push(entry.name);
      const key = sizeKey(entry);
      const group = this.bySize.get(key);
      if (group) group.push(entry);
      else this.bySize.set(key, [entry]);
    }
    this.indexedNames.sort();
  }

  /** Roughly where the server lists this file, from 0 to 1. */
  positionOf({ name }: Entry): number {
    let [low, high] = [0, this.indexedNames.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((this.indexedNames[middle] as string) < name) low = middle + 1;
      else high = middle;
    }
    return (low + 0.5) / Math.max(this.indexedNames.length, low + 1);
  }

  /** Which of the items of this file's kind and size is the file. A tie that titles cannot settle is no match. */
  pick<Item extends MediaItem>(entry: Entry, sameSize: Item[]): Item | null {
    const files = this.bySize.get(sizeKey(entry)) ?? [];
    const isAlone = files.length === 1 && files[0]?.name === entry.name;
    if (isAlone && sameSize.length === 1) return sameSize[0] as Item;
    const [item, rival] = sameSize.filter(({ title }) => isTitleOf(title, entry));
    if (!item || rival) return null;
    return files.some((file) => file.name !== entry.name && isTitleOf(item.title, file)) ? null : item;
  }

  /** Whether most of these items are in this folder. */
  holdsMostOf(items: MediaItem[]): boolean {
    const folders = new Set(this.entries.filter(({ kind }) => kind === 'folder').map(({ name }) => name));
    const held = items.filter((item) =>
      item.kind === 'folder' ? folders.has(item.title) : this.bySize.has(sizeKey(item)),
    );
    return held.length * 2 > items.length;
  }
}
