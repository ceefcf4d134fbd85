import { router } from 'expo-router';

import type { Entry } from '@/lib/entry';

import { pauseMusic } from './music';
import { requestTrack } from './trackRequest';
import { startViewing } from './viewing';

/**
 * Opens a file in the viewer or the music player. Fetching starts here, at the tap, before the screen is drawn.
 * `siblings` are the rows around it, in order: photos to swipe between, or tracks to queue.
 */
export function openEntry(entry: Entry, siblings: Entry[], { recheck = false }: { recheck?: boolean } = {}): void {
  if (entry.kind === 'audio') {
    requestTrack({ entry, siblings, recheck });
    router.navigate('/player');
    return;
  }
  if (entry.kind === 'video') pauseMusic();
  startViewing(entry, siblings, recheck);
  router.navigate('/viewer');
}
