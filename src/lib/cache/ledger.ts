import { createStore } from 'zustand/vanilla';

import type { CacheUsage, UsageKind } from '@/lib/content/types';
import { Table } from '@/lib/storage/table';
import type { Platform } from '@/platform/types';

import type { Item } from './item';

const PUBLISH_DELAY_MS = 200;

interface Order {
  viewed: Set<Item>;
  unviewed: Set<Item>;
}

/** The cache's index: which items there are, what they take, and in which order they were used. */
export class Ledger {
  usedBytes = 0;
  unviewedBytes = 0;
  private readonly byKind: Record<UsageKind, number> = { image: 0, video: 0, audio: 0, document: 0, thumbnail: 0 };
  readonly usage = createStore<CacheUsage>(() => ({ usedBytes: 0, byKind: { ...this.byKind } }));
  private sorted: Order | null = null;
  private clock = 0;
  private publishDue = false;

  private constructor(
    private readonly table: Table<Item>,
    private readonly sleep: Platform['sleep'],
  ) {
    for (const item of table.values()) {
      this.count(item, item.diskBytes);
      if (item.usedAt > this.clock) this.clock = item.usedAt;
    }
    this.publish();
  }

  static async open(platform: Pick<Platform, 'keyValues' | 'sleep'>): Promise<Ledger> {
    return new Ledger(await Table.open<Item>(platform, 'cache', (item) => item.key), platform.sleep);
  }

  /** Least recently used first. It is sorted at first need, off the start-up path. */
  order(): Order {
    if (!this.sorted) {
      const items = this.table.values().sort((a, b) => a.usedAt - b.usedAt);
      this.sorted = {
        viewed: new Set(items.filter((item) => !item.unviewed)),
        unviewed: new Set(items.filter((item) => item.unviewed)),
      };
    }
    return this.sorted;
  }

  /** The time, but never the same twice and never going back. */
  tick(): number {
    this.clock = Math.max(this.clock + 1, Date.now());
    return this.clock;
  }

  get(key: string): Item | undefined {
    return this.table.get(key);
  }

  has(item: Item): boolean {
    return this.table.get(item.key) === item;
  }

  all(): Item[] {
    return this.table.values();
  }

  add(item: Item): void {
    this.table.put(item);
    this.touch(item, false);
  }

  /** Takes it out of the index. Its bytes count until they are charged back. */
  delete(item: Item): void {
    if (!this.has(item)) return;
    this.table.delete(item.key);
    this.queueOf(item)?.delete(item);
    this.publishSoon();
  }

  touch(item: Item, viewed: boolean): void {
    this.queueOf(item)?.delete(item);
    if (viewed && item.unviewed) {
      this.unviewedBytes -= item.diskBytes;
      item.unviewed = undefined;
    }
    item.usedAt = this.tick();
    if (this.has(item)) this.queueOf(item)?.add(item);
    this.changed(item);
  }

  charge(item: Item, diskBytes: number, heldBytes: number): void {
    item.diskBytes += diskBytes;
    item.heldBytes += heldBytes;
    this.count(item, diskBytes);
    this.changed(item);
    this.publishSoon();
  }

  changed(item: Item): void {
    if (this.has(item)) this.table.put(item);
  }

  flush(): Promise<void> {
    return this.table.flush();
  }

  publish(): void {
    this.usage.setState({ usedBytes: this.usedBytes, byKind: { ...this.byKind } });
  }

  private queueOf(item: Item): Set<Item> | undefined {
    return item.unviewed ? this.sorted?.unviewed : this.sorted?.viewed;
  }

  private count(item: Item, diskBytes: number): void {
    this.usedBytes += diskBytes;
    this.byKind[item.kind] += diskBytes;
    if (item.unviewed) this.unviewedBytes += diskBytes;
  }

  private publishSoon(): void {
    if (this.publishDue) return;
    this.publishDue = true;
    void this.sleep(PUBLISH_DELAY_MS).then(() => {
      this.publishDue = false;
      this.publish();
    });
  }
}
