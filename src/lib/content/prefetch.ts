import { placeKey, type Entry } from '@/lib/entry';
import type { OfflineShelf } from '@/lib/offline/types';

import type { Context } from './context';
import type { OpenFiles } from './open-files';

const KB = 1024;

/** How much is fetched before anyone asks. A larger photo waits for its turn on screen. */
export const PREFETCH = {
  wifi: { photoBytes: 32_768 * KB, trackBytes: 2048 * KB },
  cellular: { photoBytes: 4096 * KB, trackBytes: 256 * KB },
} as const;

const FILMS = 3;
const FILM_OPENING_BYTES = 1536 * KB;

/** On Wi-Fi, fetches the openings of the first few films, one after another, until the result is called. */
export function prefetchOpenings(
  context: Context,
  openFiles: OpenFiles,
  offline: OfflineShelf,
  visible: Entry[],
): () => void {
  const left = new AbortController();
  const run = async (): Promise<void> => {
    for (const entry of visible.filter((row) => row.kind === 'video').slice(0, FILMS)) {
      if (left.signal.aborted || context.onCellular()) return;
      const { sizeBytes } = entry;
      const item = context.cache.find(placeKey(entry), entry);
      if (!sizeBytes || offline.find(entry) || (item && !item.unviewed)) continue;
      const { file, release } = openFiles.stream({ ...entry, sizeBytes });
      // A tap leaves the folder and opens the film in one go; its piece under way must outlive that moment.
      const releaseSoon = (): void => void context.platform.sleep(0).then(release);
      left.signal.addEventListener('abort', releaseSoon);
      await file.prefetch(FILM_OPENING_BYTES, left.signal);
      left.signal.removeEventListener('abort', releaseSoon);
      release();
    }
  };
  void run();
  return () => left.abort();
}
