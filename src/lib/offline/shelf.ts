import { createStore } from 'zustand/vanilla';

import { extensionOf, placeKey } from '@/lib/entry';
import { Table } from '@/lib/storage/table';
import type { Platform } from '@/platform/types';

import type { OfflineItem, OfflineShelf } from './types';

const FOLDER = 'offline';

export async function openOfflineShelf(platform: Platform): Promise<OfflineShelf> {
  const { files } = platform;
  const [items, changing] = await Promise.all([
    Table.open<OfflineItem>(platform, 'offline', (item) => placeKey(item.entry)),
    // Files on their way in or out. After a kill only these may be removed: absence from the index proves nothing.
    Table.open<string>(platform, 'offline-changing', (localPath) => localPath),
  ]);
  const state = createStore(() => ({ items: items.values() }));
  const absolute = (localPath: string): string => `${files.dataDir}/${localPath}`;

  async function settle(touched: string[], isListed: (localPath: string) => boolean): Promise<void> {
    for (const localPath of touched) {
      if (!isListed(localPath)) await files.remove(absolute(localPath));
      changing.delete(localPath);
    }
    await changing.flush();
  }

  async function remove(leaving: OfflineItem[]): Promise<void> {
    // Files go first, so that removing works on a phone too full to save the index.
    for (const item of leaving) {
      await files.remove(absolute(item.localPath));
      if (items.get(placeKey(item.entry)) === item) items.delete(placeKey(item.entry));
    }
    state.setState({ items: items.values() });
    await items.flush();
  }

  // What cannot be removed now stays noted for the next start.
  if (changing.size > 0) {
    const listed = new Set(items.values().map((item) => item.localPath));
    await settle(changing.values(), (path) => listed.has(path)).catch(() => undefined);
  }

  return {
    state,
    find: (place) => items.get(placeKey(place)),
    pathOf: (item) => absolute(item.localPath),
    async adopt(entry, wholeFile) {
      const localPath = `${FOLDER}/${platform.randomHex(8)}.${extensionOf(entry.name) || 'bin'}`;
      const previous = items.get(placeKey(entry));
      const touched = previous ? [localPath, previous.localPath] : [localPath];
      for (const path of touched) changing.put(path);
      await changing.flush();
      await files.makeFolder(absolute(FOLDER));
      await files.move(wholeFile, absolute(localPath));
      items.put({ entry, localPath, downloadedAt: Date.now() });
      state.setState({ items: items.values() });
      await items.flush();
      await settle(touched, (path) => path === items.get(placeKey(entry))?.localPath);
    },
    remove: (places) => remove(places.flatMap((place) => items.get(placeKey(place)) ?? [])),
    eraseDevice: (deviceId) => remove(items.values().filter((item) => item.entry.deviceId === deviceId)),
  };
}
