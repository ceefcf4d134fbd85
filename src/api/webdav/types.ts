import type { Entry, Version } from '@/lib/entry';
import type { Body, FileSlice, SendOptions } from '@/lib/net/types';

/** `end` is exclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

/**
 * What the device really sent, which may differ from what was asked: a shorter range, or, from a server that
 * ignores Range, the whole file. `version.sizeBytes` is the file's total length, where the reply states it.
 * Where the reply has neither an ETag nor a date to rely on, the version is the one that the device lists just then.
 */
export interface ReadReply {
  start: number;
  /** Null where the whole file comes with no stated length. */
  end: number | null;
  version: Version;
  body: Body;
}

export interface Capacity {
  capacityBytes: number | null;
  freeBytes: number | null;
}

interface WriteOptions extends SendOptions {
  /** Sends the slice as a ranged PUT at this offset. Some servers destroy the file instead: probe first. */
  at?: { offset: number; totalBytes: number };
}

/**
 * One user's view of one device. Paths are decoded, as in `Place`.
 * Beyond a connection's errors, calls throw `login-refused`, `forbidden`, `not-found`, `exists`, `device-full`,
 * `not-webdav` and `device-error`.
 */
export interface DeviceClient {
  /** In the device's order, without the folder itself, vendors' housekeeping folders and staged uploads. */
  list(path: string, signal?: AbortSignal): Promise<Entry[]>;
  /** Paths of the scratch files in a folder, which `list` hides. nginx lists no name that starts with a dot. */
  listScratch(folder: string): Promise<string[]>;
  stat(path: string, signal?: AbortSignal): Promise<Entry>;
  /** The body may stall for 3 s. A range past the file's end throws `changed`. */
  read(path: string, range: ByteRange, signal?: AbortSignal): Promise<ReadReply>;
  /** For a file that is listed without a size. From a device that states it nowhere, this reads the whole file. */
  sizeOf(path: string): Promise<number>;
  /** A bare PUT, which replaces what is there. */
  write(path: string, source: FileSlice | Uint8Array, options?: WriteOptions): Promise<void>;
  /** Throws `exists` where the server says that the name is taken. */
  mkdir(path: string): Promise<void>;
  /** Never overwrites: throws `exists`. */
  rename(from: string, to: string, isFolder: boolean): Promise<void>;
  delete(path: string, isFolder: boolean): Promise<void>;
  capacity(path?: string): Promise<Capacity>;
  keepWarm(count: number): () => void;
}
