import type { BrowsePage, ContentDirectory } from '@/api/dlna/client';
import type { MediaItem } from '@/api/dlna/didl';
import type { Entry } from '@/lib/entry';
import { AppError } from '@/lib/errors';
import { sizeKey, type Siblings } from '@/lib/media/siblings';

export const BLOCK_ITEMS = 64;
/** A rebuilt index gives old URLs to other photos, so a URL is used only this long after it was listed. */
const URL_LIFE_MS = 3000;
/** The guessed block and its neighbours go ahead of any search through the rest. */
const LIKELY_BLOCKS = 3;

interface Listed extends MediaItem {
  block: number;
  listedAt: number;
}

/** The items of one media-server folder, fetched a block at a time, starting where the wanted file should be. */
export class Container {
  private readonly blocks = new Map<number, Listed[]>();
  private readonly loading = new Map<number, Promise<void>>();
  private readonly bySize = new Map<string, Set<Listed>>();
  private readonly total: number;

  constructor(
    private readonly directory: ContentDirectory,
    private readonly id: string,
    readonly firstPage: BrowsePage,
  ) {
    this.total = firstPage.total;
    if (firstPage.items.length >= Math.min(BLOCK_ITEMS, this.total)) this.store(0, firstPage.items);
  }

  /**
   * The file's thumbnail, as a request target, or null. `checkWanted` throws to end the search.
   * Throws `changed` where the server's index is no longer the one that this was read from.
   */
  async thumbnailOf(entry: Entry, siblings: Siblings, checkWanted: () => void): Promise<string | null> {
    const match = (): Listed | null => siblings.pick(entry, Array.from(this.bySize.get(sizeKey(entry)) ?? []));
    const count = Math.ceil(this.total / BLOCK_ITEMS);
    const guess = Math.floor((siblings.positionOf(entry) * this.total) / BLOCK_ITEMS);
    let item = match();
    for (let step = 0; !item && step < 2 * count; step++) {
      const block = guess + (step % 2 === 0 ? -step / 2 : (step + 1) / 2);
      if (block < 0 || block >= count || this.blocks.has(block)) continue;
      checkWanted();
      await this.load(block, step < LIKELY_BLOCKS);
      item = match();
    }
    if (!item?.thumbnail || Date.now() - item.listedAt < URL_LIFE_MS) return item?.thumbnail ?? null;
    checkWanted();
    await this.load(item.block, true);
    const again = match();
    if (!again) throw new AppError('changed');
    return again.thumbnail;
  }

  private load(block: number, urgent: boolean): Promise<void> {
    let loading = this.loading.get(block);
    if (!loading) {
      loading = this.fetch(block, urgent).finally(() => this.loading.delete(block));
      this.loading.set(block, loading);
    }
    return loading;
  }

  private async fetch(block: number, urgent: boolean): Promise<void> {
    const start = block * BLOCK_ITEMS;
    const wanted = Math.min(BLOCK_ITEMS, this.total - start);
    const items: MediaItem[] = [];
    while (items.length < wanted) {
      const range = { start: start + items.length, count: wanted - items.length };
      const page = await this.directory.browse(this.id, { ...range, urgent });
      if (page?.total !== this.total) throw new AppError('changed');
      if (page.items.length === 0) break;
      items.push(...page.items.slice(0, range.count));
    }
    this.store(block, items);
  }

  private store(block: number, items: MediaItem[]): void {
    for (const old of this.blocks.get(block) ?? []) this.bySize.get(sizeKey(old))?.delete(old);
    const listedAt = Date.now();
    const listed = items.slice(0, BLOCK_ITEMS).map((item) => ({ ...item, block, listedAt }));
    this.blocks.set(block, listed);
    for (const item of listed)
      this.bySize.set(sizeKey(item), (this.bySize.get(sizeKey(item)) ?? new Set<Listed>()).add(item));
  }
}
