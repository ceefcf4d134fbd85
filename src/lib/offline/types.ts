import type { Entry, Place } from '@/lib/entry';
import type { Observable } from '@/lib/observable';

export interface OfflineItem {
  entry: Entry;
  /** Relative to the data folder. It ends in the file's extension, and differs between versions. */
  localPath: string;
  downloadedAt: number;
}

/** Files kept offline. They may be the last copy, so only the person removes one. */
export interface OfflineShelf {
  /** Across logins: filter by the current ones. */
  state: Observable<{ items: OfflineItem[] }>;
  /** The kept copy at this place, whatever its version. */
  find(place: Place): OfflineItem | undefined;
  pathOf(item: OfflineItem): string;
  /** Takes over a whole downloaded file, replacing an older version. */
  adopt(entry: Entry, wholeFile: string): Promise<void>;
  remove(places: Place[]): Promise<void>;
  eraseDevice(deviceId: string): Promise<void>;
}
