import type { ThumbnailCache } from '@/lib/content/types';
import { placeKey, type Entry } from '@/lib/entry';
import { isIoError, type Files } from '@/platform/types';

import type { Cache } from './cache';
import { toBlocks, type Item } from './item';

/** No path ends in a slash, so this key is no file's, yet it lies within its file's place. */
const THUMBNAIL_KEY_END = '/';

const keyOf = (entry: Entry): string => placeKey(entry) + THUMBNAIL_KEY_END;

export function createThumbnailCache(files: Files, cache: Cache, onPurged: () => void): ThumbnailCache {
  const urlOf = (item: Item): string | null => (item.heldBytes > 0 ? files.urlOf(cache.pathOf(item)) : null);

  return {
    find(entry) {
      const item = cache.find(keyOf(entry), entry);
      // An item that takes no room yet is still being written.
      if (!item || item.diskBytes === 0 || cache.isHeld(item)) return undefined;
      cache.ledger.touch(item, true);
      return urlOf(item);
    },

    async put(entry, jpeg) {
      const item = cache.create(keyOf(entry), entry, 'thumbnail', '.jpg');
      cache.hold(item);
      cache.ledger.touch(item, true);
      try {
        // Knowing that there is none takes a block too, so that such notes are bounded by the limit.
        if (!(await cache.reserve(item, toBlocks(jpeg?.length || 1)))) cache.ledger.delete(item);
        else if (jpeg) {
          await files.makeFolder(cache.folder);
          await files.write(cache.pathOf(item), 0, jpeg);
          cache.ledger.charge(item, 0, jpeg.length);
        }
        return urlOf(item);
      } catch (error) {
        cache.ledger.delete(item);
        if (isIoError(error)) return null;
        throw error;
      } finally {
        cache.release(item);
      }
    },

    drop(entry) {
      const item = cache.find(keyOf(entry), entry);
      if (!item) return;
      void files.stat(cache.pathOf(item)).then((file) => file ?? onPurged());
      void cache.drop(item);
    },
  };
}
