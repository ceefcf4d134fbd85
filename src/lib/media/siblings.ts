import type { MediaItem } from '@/api/dlna/didl';
import type { Entry, Kind } from '@/lib/entry';

export function sizeKey({ kind, sizeBytes }: { kind: Kind; sizeBytes: number | null }): string {
  return `${kind} ${sizeBytes}`;
}

export function plainTitle(title: string): string {
  return /[^ -~]/.test(title) ? title.trim().normalize('NFC') : title.trim();
}

/** Without tags, an item's title is its file's name, mostly without the extension. */
function titlesOf({ name }: Entry): string[] {
  return [plainTitle(name.slice(0, name.lastIndexOf('.'))), plainTitle(name)];
}

function isLikelyIndexed({ kind, mime }: Entry): boolean {
  return kind === 'folder' || kind === 'video' || kind === 'audio' || mime === 'image/jpeg';
}

/** A folder's files, as needed to join them to a media server's items. */
export class Siblings {
  private readonly bySize = new Map<string, Entry[]>();
  /** For each kind and size that has come up: how many of its files could have each title. */
  private readonly titleCounts = new Map<string, Map<string, number>>();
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
    const titles = titlesOf(entry);
    const [item, rival] = sameSize.filter(({ title }) => titles.includes(plainTitle(title)));
    if (!item || rival) return null;
    return (this.countTitles(sizeKey(entry)).get(plainTitle(item.title)) ?? 0) > 1 ? null : item;
  }

  /** Whether most of these items are in this folder. */
  holdsMostOf(items: MediaItem[]): boolean {
    const folders = new Set(this.entries.filter(({ kind }) => kind === 'folder').map(({ name }) => name));
    const held = items.filter((item) =>
      item.kind === 'folder' ? folders.has(item.title) : this.bySize.has(sizeKey(item)),
    );
    return held.length * 2 > items.length;
  }

  private countTitles(key: string): Map<string, number> {
    let counts = this.titleCounts.get(key);
    if (!counts) {
      counts = new Map();
      for (const title of (this.bySize.get(key) ?? []).flatMap(titlesOf))
        counts.set(title, (counts.get(title) ?? 0) + 1);
      this.titleCounts.set(key, counts);
    }
    return counts;
  }
}
