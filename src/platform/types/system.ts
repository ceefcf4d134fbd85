/** What the app needs from a phone, beyond sockets and files. */

export type Unsubscribe = () => void;

export interface KeyValues {
  keys(): Promise<string[]>;
  /** One result a key, in order. */
  getMany(keys: string[]): Promise<(string | null)[]>;
  /** Each pair is atomic; the batch is not. A null value removes the key. Keep a value under 1 MB. */
  setMany(pairs: [key: string, value: string | null][]): Promise<void>;
}

/** Keys hold only letters, digits, `.`, `-` and `_`. */
export interface Secrets {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Ethernet counts as Wi-Fi. A connection of unknown type counts as cellular. */
export type NetworkType = 'wifi' | 'cellular' | 'none';

export interface Network {
  type(): Promise<NetworkType>;
  /** Also fires on a move from one Wi-Fi network to another. */
  subscribe(listener: (type: NetworkType) => void): Unsubscribe;
}

export interface Lifecycle {
  subscribe(listener: (state: 'foreground' | 'background') => void): Unsubscribe;
  openSystemSettings(): Promise<void>;
}

export type PhotoAccess = 'granted' | 'limited' | 'denied' | 'undetermined';

export interface PhotoAsset {
  id: string;
  name: string;
  isVideo: boolean;
  /** The capture time. */
  createdAt: number;
  /** Changes when the asset is edited. */
  modifiedAt: number;
}

export interface LocalFile {
  name: string;
  /** Anything that `Files.importFile` takes. */
  source: string;
}

export interface PhotoLibrary {
  access(): Promise<PhotoAccess>;
  requestAccess(): Promise<PhotoAccess>;
  /** Metadata only: no file is read. */
  list(includeVideos: boolean): Promise<PhotoAsset[]>;
  /**
   * The asset's originals, each `source` a plain path: two for a Live Photo, otherwise one.
   * Null where an original is only in the cloud and `mayDownload` is false.
   */
  originals(assetId: string, mayDownload: boolean): Promise<LocalFile[] | null>;
}

/** Each returns nothing where the person cancels. */
export interface Pickers {
  photos(): Promise<LocalFile[]>;
  documents(): Promise<LocalFile[]>;
}

export interface Sharing {
  shareOut(path: string, mime: string): Promise<void>;
  /** Delivers files shared by other apps, including the share that started this one. */
  onShareIn(listener: (files: LocalFile[]) => void): Unsubscribe;
}

export interface FoundDevice {
  name: string;
  /** An HTTPS address, as a person would type it. */
  address: string;
}

export interface Discovery {
  /** Browses mDNS for WebDAV over TLS until unsubscribed. */
  search(onFound: (device: FoundDevice) => void, onError: (cause: 'denied' | 'failed') => void): Unsubscribe;
}

export interface BackgroundRuns {
  /** Sets what a run does. Called at each start, also at one that the system makes without a screen. */
  define(run: () => Promise<void>): void;
  setScheduled(scheduled: boolean): Promise<void>;
}

/** Set at build time. Without a pin, the system's trust applies. */
export interface AccountServiceSetting {
  address: string;
  pin: string | null;
}
