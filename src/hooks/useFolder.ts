import { useMemo, useSyncExternalStore } from 'react';

import type { Place } from '@/lib/entry';
import type { FolderState } from '@/lib/listings/types';
import type { SharingState } from '@/lib/media/types';
import { getEngine } from '@/stores/engine';

export interface Folder extends FolderState, SharingState {
  refresh(): Promise<void>;
}

/** Watches only while React is subscribed, so a render that is thrown away leaks nothing. */
function folderSource(place: Place): { subscribe(onChange: () => void): () => void; get(): Folder } {
  const { listings, media } = getEngine();
  let refreshSharing = (): void => undefined;
  const refresh = async (): Promise<void> => {
    refreshSharing();
    await listings.refresh(place);
  };
  let folder: Folder = { entries: null, refreshing: true, offline: false, error: null, dlnaEnabled: null, refresh };
  return {
    get: () => folder,
    subscribe(onChange) {
      const listing = listings.watch(place);
      const sharing = media.watch(place);
      const update = (): void => {
        folder = { ...listing.state.getState(), ...sharing.state.getState(), refresh };
        onChange();
      };
      const stops = [listing.state.subscribe(update), sharing.state.subscribe(update)];
      refreshSharing = () => sharing.refresh();
      update();
      return () => {
        stops.forEach((stop) => stop());
        sharing.release();
        listing.release();
      };
    },
  };
}

/** A folder's listing and its media sharing. `place` must keep its identity between renders. */
export function useFolder(place: Place): Folder {
  const source = useMemo(() => folderSource(place), [place]);
  return useSyncExternalStore(source.subscribe, source.get);
}
