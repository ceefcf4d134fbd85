import { placeKey, type Entry, type Place } from '@/lib/entry';
import { decodePages, encodePages } from '@/lib/listings/pages';
import { Table } from '@/lib/storage/table';
import type { Platform } from '@/platform/types';

const MAX_FOLDERS = 2000;
const MAX_CHARS = 24_000_000;
const PAGE_PREFIX = 'listing-page/';

interface Row extends Place {
  /** Each save has pages of its own, so a kill leaves the old listing or the new one, never a mix. */
  stamp: string;
  pages: number;
  chars: number;
  usedAt: number;
}

function pageKeys({ stamp, pages }: Row): string[] {
  return Array.from({ length: pages }, (_, page) => `${PAGE_PREFIX}${stamp}/${page}`);
}

/** The last good listing of each folder and login, bounded by least recent use. */
export class SavedListings {
  private writes: Promise<unknown> = Promise.resolve();
  private lastUse = 0;
  private swept = false;

  private constructor(
    private readonly platform: Platform,
    private readonly index: Table<Row>,
  ) {}

  static async open(platform: Platform): Promise<SavedListings> {
    return new SavedListings(platform, await Table.open<Row>(platform, 'listings', placeKey));
  }

  /** Null also where the listing is damaged: the next refresh replaces it. */
  async load(folder: Place): Promise<Entry[] | null> {
    await this.writes;
    const row = this.index.get(placeKey(folder));
    if (!row) return null;
    this.touch(folder);
    try {
      const pages = await this.platform.keyValues.getMany(pageKeys(row));
      return pages.includes(null) ? null : decodePages(folder, pages as string[]);
    } catch {
      return null;
    }
  }

  /** Counts as a use. False where the folder has no saved listing. */
  touch(folder: Place): boolean {
    const row = this.index.get(placeKey(folder));
    if (!row) return false;
    row.usedAt = this.nextUse();
    this.index.put(row);
    return true;
  }

  save({ deviceId, user, path }: Place, entries: Entry[]): Promise<void> {
    return this.inTurn(async () => {
      // Lets the screen draw the entries before they are encoded.
      await this.platform.sleep(0);
      await this.sweepOnce();
      const pages = encodePages(entries);
      const chars = pages.reduce((sum, page) => sum + page.length, 0);
      const stamp = this.platform.randomHex(8);
      const row: Row = { deviceId, user, path, stamp, pages: pages.length, chars, usedAt: this.nextUse() };
      const previous = this.index.get(placeKey(row));
      if (chars > MAX_CHARS) return this.drop(previous ? [previous] : []);
      await this.drop(this.crowdedOutBy(row, previous));
      await this.platform.keyValues.setMany(pageKeys(row).map((key, page) => [key, pages[page] as string]));
      this.index.put(row);
      if (!previous) return;
      await this.index.flush();
      await this.removeKeys(pageKeys(previous));
    });
  }

  remove(matches: (folder: Place) => boolean): Promise<void> {
    return this.inTurn(() => this.drop(this.index.values().filter(matches)));
  }

  /** Removes pages that a kill or a failed write left without a row. */
  sweep(): Promise<void> {
    return this.inTurn(() => {
      this.swept = false;
      return this.sweepOnce();
    });
  }

  flush(): Promise<void> {
    return this.inTurn(() => this.index.flush());
  }

  private inTurn(write: () => Promise<void>): Promise<void> {
    const done = this.writes.then(write);
    this.writes = done.catch(() => (this.swept = false));
    return done;
  }

  private nextUse(): number {
    this.lastUse = Math.max(Date.now(), this.lastUse + 1);
    return this.lastUse;
  }

  private crowdedOutBy(row: Row, previous: Row | undefined): Row[] {
    const others = this.index.values().filter((other) => other !== previous);
    let chars = others.reduce((sum, other) => sum + other.chars, row.chars);
    if (chars <= MAX_CHARS && others.length < MAX_FOLDERS) return [];
    others.sort((a, b) => b.usedAt - a.usedAt);
    const oldest: Row[] = [];
    while (chars > MAX_CHARS || others.length >= MAX_FOLDERS) {
      const victim = others.pop() as Row;
      oldest.push(victim);
      chars -= victim.chars;
    }
    return oldest;
  }

  private async drop(rows: Row[]): Promise<void> {
    if (rows.length === 0) return;
    for (const row of rows) this.index.delete(placeKey(row));
    await this.removeKeys(rows.flatMap(pageKeys));
    await this.index.flush();
  }

  private async sweepOnce(): Promise<void> {
    if (this.swept) return;
    const used = new Set(this.index.values().flatMap(pageKeys));
    const keys = await this.platform.keyValues.keys();
    await this.removeKeys(keys.filter((key) => key.startsWith(PAGE_PREFIX) && !used.has(key)));
    this.swept = true;
  }

  private async removeKeys(keys: string[]): Promise<void> {
    if (keys.length > 0) await this.platform.keyValues.setMany(keys.map((key) => [key, null]));
  }
}
