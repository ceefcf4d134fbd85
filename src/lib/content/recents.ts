import { createStore } from 'zustand/vanilla';

import { placeKey, sameVersion, type Entry } from '@/lib/entry';
import type { Observable } from '@/lib/observable';
import { Table } from '@/lib/storage/table';
import type { Platform } from '@/platform/types';

import type { RecentItem } from './types';

const MOST_ITEMS = 300;
/** This close to either end, a film starts over. */
const EDGE_SECONDS = 3;

export interface Recents {
  state: Observable<{ items: RecentItem[] }>;
  viewed(entry: Entry): void;
  savePosition(this: void, entry: Entry, positionSeconds: number, durationSeconds: number): void;
  /** `revise` returns an item's entry as it now is, or null to forget the item. */
  revise(revise: (entry: Entry) => Entry | null): void;
  flush(): Promise<void>;
}

export async function openRecents(platform: Platform): Promise<Recents> {
  const table = await Table.open<RecentItem>(platform, 'recents', (item) => placeKey(item.entry));
  const newestFirst = (): RecentItem[] => table.values().sort((a, b) => b.viewedAt - a.viewedAt);
  const state = createStore(() => ({ items: newestFirst() }));
  const publish = (): void => state.setState({ items: newestFirst() });

  return {
    state,
    viewed(entry) {
      const { items } = state.getState();
      const previous = table.get(placeKey(entry));
      const resume = previous && sameVersion(previous.entry, entry) ? previous.resume : null;
      const item = { entry, viewedAt: Math.max(Date.now(), (items[0]?.viewedAt ?? 0) + 1), resume };
      const older = items.filter((other) => other !== previous);
      for (const oldest of older.splice(MOST_ITEMS - 1)) table.delete(placeKey(oldest.entry));
      table.put(item);
      state.setState({ items: [item, ...older] });
    },
    savePosition(entry, positionSeconds, durationSeconds) {
      const item = table.get(placeKey(entry));
      if (!item || !sameVersion(item.entry, entry)) return;
      const midway = positionSeconds > EDGE_SECONDS && positionSeconds < durationSeconds - EDGE_SECONDS;
      table.put({ ...item, resume: midway ? { positionSeconds, durationSeconds } : null });
      publish();
    },
    revise(revise) {
      let changed = false;
      for (const item of table.values()) {
        const entry = revise(item.entry);
        if (entry && sameVersion(entry, item.entry)) continue;
        if (entry) table.put({ ...item, entry, resume: null });
        else table.delete(placeKey(item.entry));
        changed = true;
      }
      if (changed) publish();
    },
    flush: () => table.flush(),
  };
}
