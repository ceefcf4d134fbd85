import type { FileFacts, Platform } from '@/platform/types';

import type { Cache } from './cache';
import { isWhole, toBlocks, type Item } from './item';

/** File times are coarser than the clock, so a folder changed this close to its last count is counted again. */
const CLOCK_SLACK_MS = 2000;
const ITEMS_A_FRAME = 2000;

type Disk = Pick<Platform, 'files' | 'sleep'>;

async function reconcileItem(cache: Cache, item: Item, file: FileFacts | undefined): Promise<void> {
  if (!isWhole(item)) {
    if (file && file.modifiedAt > (item.settledAt ?? 0) - CLOCK_SLACK_MS) await cache.recount(item);
    if ((!file || item.heldBytes === 0) && !cache.isHeld(item)) await cache.drop(item);
  } else if (!file || item.kind === 'thumbnail' || file.sizeBytes > (item.sizeBytes ?? 0)) {
    await cache.drop(item);
  } else {
    cache.ledger.charge(item, toBlocks(file.sizeBytes) - item.diskBytes, file.sizeBytes - item.heldBytes);
  }
}

async function reconcile(platform: Disk, cache: Cache): Promise<void> {
  const startedAt = cache.ledger.tick();
  await platform.files.makeFolder(cache.folder);
  const unclaimed = new Map<string, FileFacts>();
  for (const file of await platform.files.list(cache.folder)) unclaimed.set(file.name, file);

  let seen = 0;
  for (const item of cache.liveItems()) {
    if (++seen % ITEMS_A_FRAME === 0) await platform.sleep(0);
    const name = item.id + (item.suffix ?? '');
    const file = unclaimed.get(name);
    unclaimed.delete(name);
    const intact = isWhole(item) && (file?.sizeBytes ?? 0) === item.heldBytes;
    if (intact || cache.wasHeldSince(item, startedAt) || !cache.ledger.has(item)) continue;
    await reconcileItem(cache, item, file);
  }
  for (const name of unclaimed.keys()) await platform.files.remove(`${cache.folder}/${name}`);
  cache.ledger.order();
  await cache.trim();
}

/** Makes the index agree with the disk after a kill or a purge. Items in use look after themselves. */
export class Reconciler {
  private last: Promise<void> = Promise.resolve();
  private waiting = false;

  constructor(
    private readonly disk: Disk,
    private readonly cache: Cache,
  ) {}

  /** Calls made during a pass share one more. A pass that the disk fails is left to the next. */
  run(): Promise<void> {
    if (!this.waiting) {
      this.waiting = true;
      this.last = this.last.then(async () => {
        await this.disk.sleep(0);
        this.waiting = false;
        await reconcile(this.disk, this.cache).catch(() => undefined);
      });
    }
    return this.last;
  }

  idle(): Promise<void> {
    return this.last;
  }
}
