import type { Entry, Place } from '@/lib/entry';
import type { AppError } from '@/lib/errors';
import type { Observable } from '@/lib/observable';

/**
 * - `view`: on screen or playing. It is fetched first, and shows under Recent.
 * - `next`: likely to be viewed next. It is prefetched while nothing on screen needs the link.
 * - `queued`: only a stream URL for a playlist; nothing is fetched until a player asks.
 *
 * Opens of one file share their fetches, so to raise an intent, open the file again.
 */
export type Intent = 'view' | 'next' | 'queued';

export interface OpenOptions {
  /** `view` unless given. */
  intent?: Intent;
  /** The entry is not from a fresh listing, as under Recent: check it behind the viewer. */
  recheck?: boolean;
  signal?: AbortSignal;
  /** For files that are fetched whole. */
  onProgress?(fraction: number): void;
}

export interface OpenState {
  /** Why the player will get no more bytes. It clears once bytes flow again. */
  problem: AppError | null;
  /** The file changed on the device: release this, and open that. */
  replacedBy: Entry | null;
}

export interface Opened {
  /** The version that was opened, which may be newer than the one asked for. */
  entry: Entry;
  /** A loopback stream URL for video and audio, otherwise a local file's URL. It differs between versions. */
  url: string;
  state: Observable<OpenState>;
  release(): void;
}

export type Mark = 'none' | 'partial' | 'cached' | 'offline';
export type UsageKind = 'image' | 'video' | 'audio' | 'document' | 'thumbnail';

/** Published a few times a second at most. Any change may also change marks. */
export interface CacheUsage {
  usedBytes: number;
  byKind: Record<UsageKind, number>;
}

export interface RecentItem {
  entry: Entry;
  viewedAt: number;
  resume: { positionSeconds: number; durationSeconds: number } | null;
}

export interface CopyOptions {
  /** Uses no local bytes of a file that has neither date nor ETag. */
  fresh?: boolean;
  signal?: AbortSignal;
  /** Awaited between pieces with the bytes now in the target, so it can also hold the download back. */
  onProgress?(copiedBytes: number): void | Promise<void>;
}

export interface ThumbnailCache {
  /** The URL; null where this version is known to have none; undefined on a miss. */
  find(entry: Entry): string | null | undefined;
  /** Stores a JPEG, or the fact that there is none. Returns what `find` now would. */
  put(entry: Entry, jpeg: Uint8Array | null): Promise<string | null>;
  /** The file failed to load, as after a purge. */
  drop(entry: Entry): void;
}

export interface Content {
  usage: Observable<CacheUsage>;
  /** Newest first, across logins: filter by the current one. */
  recents: Observable<{ items: RecentItem[] }>;
  thumbnails: ThumbnailCache;
  /** Resolves at once for a stream, and once the file is whole for anything else. */
  open(entry: Entry, options?: OpenOptions): Promise<Opened>;
  mark(entry: Entry): Mark;
  /** Call once scrolling rests, with the rows on screen. Prefetches film openings until the result is called. */
  prefetchOpenings(visible: Entry[]): () => void;
  /** Keeps connections ready for a tap while a folder with media is open, until the result is called. */
  keepWarm(folder: Place): () => void;
  savePosition(entry: Entry, positionSeconds: number, durationSeconds: number): void;
  /**
   * Makes `target` a whole copy of this version, from offline and cached bytes where there are any.
   * It continues a partial `target`, which must be of the same version. Throws `changed` where the device's differs.
   */
  copyTo(entry: Entry, target: string, options?: CopyOptions): Promise<void>;
  /** Drops a file or a folder's files from the cache and from Recent. Offline items stay. */
  remove(place: Place): Promise<void>;
  /** Empties the cache and Recent. What is open stays open. */
  clear(): Promise<void>;
}
