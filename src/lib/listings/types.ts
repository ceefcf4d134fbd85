import type { Entry, Place } from '@/lib/entry';
import type { AppError } from '@/lib/errors';
import type { Observable } from '@/lib/observable';

export interface FolderState {
  /** In the default order. Null until a saved or fresh listing is at hand. An unchanged refresh keeps the array. */
  entries: Entry[] | null;
  refreshing: boolean;
  /** The device is out of reach, and `entries` is the saved listing. */
  offline: boolean;
  /** Why the last refresh failed. After `not-secure`, `forbidden` or `not-found`, `entries` is null. */
  error: AppError | null;
}

export interface FolderView {
  state: Observable<FolderState>;
  release(): void;
}

export interface Listings {
  /** Shows the saved listing, refreshes behind it, and again when the network or the login comes back. */
  watch(folder: Place): FolderView;
  /** Resolves with the outcome, which watchers see too. It never rejects. */
  refresh(folder: Place): Promise<FolderState>;
  saved(folder: Place): Promise<Entry[] | null>;
  eraseDevice(deviceId: string): Promise<void>;
  flush(): Promise<void>;
}

/** Tells the cache what the device said. */
export interface ListingEvents {
  onListed(folder: Place, entries: Entry[]): void;
  /** The folder is gone, or now forbidden. */
  onLost(folder: Place): void;
}
