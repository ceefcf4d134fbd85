import type { Entry, Place } from '@/lib/entry';
import type { Observable } from '@/lib/observable';

export interface SharingState {
  /** Whether thumbnails and music streaming are on. The last saved answer while one is pending; null with none. */
  dlnaEnabled: boolean | null;
}

export interface Media {
  /** Asks the media server behind the listing. */
  watch(folder: Place): { state: Observable<SharingState>; refresh(): void; release(): void };
  /** The URL of a thumbnail that is already cached. */
  cachedThumbnail(entry: Entry): string | null;
  /** The URL of the thumbnail, fetched if need be; null where there is none. Abort when the row scrolls away. */
  thumbnail(entry: Entry, signal: AbortSignal): Promise<string | null>;
  eraseDevice(deviceId: string): Promise<void>;
}
