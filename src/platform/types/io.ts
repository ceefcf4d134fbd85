/** Sockets and files. Paths are plain and absolute. Offsets may pass 4 GiB. */

export type Handle = number;

export type IoCode =
  /** The deadline passed. After a read timeout the socket is still usable. */
  | 'timeout'
  /** No connection could be made: refused, no route, or an unknown name. */
  | 'unreachable'
  /** The peer answered, but not with TLS 1.2 or later. */
  | 'not-tls'
  /** The person denied the local-network permission (iOS). */
  | 'local-network-denied'
  /** The peer reset the socket, or `close` aborted the call. */
  | 'closed'
  | 'disk-full'
  /** The file or its folder is missing, or the file is shorter than the call needs. */
  | 'file-missing'
  /** Any other file or listener failure. */
  | 'io';

export class IoError extends Error {
  constructor(
    readonly code: IoCode,
    message: string = code,
  ) {
    super(message);
    this.name = 'IoError';
  }
}

export function isIoError(error: unknown, code?: IoCode): error is IoError {
  return error instanceof IoError && (code === undefined || error.code === code);
}

export interface Trust {
  /** Lower-case hex SHA-256 of the leaf certificate's DER. */
  pin: string | null;
  /** Also accept a chain that the system trusts for this host name. */
  system: boolean;
}

export interface Certificate {
  fingerprint: string;
  systemTrusted: boolean;
}

/**
 * `handle` is null where the certificate was refused; nothing was sent to that peer.
 * `systemTrusted` need not be evaluated where the pin matched.
 */
export interface Connected extends Certificate {
  handle: Handle | null;
}

/**
 * A `timeoutMs` of 0 means no deadline. Otherwise it bounds the time without progress.
 * One read and one write may be pending on a handle together.
 */
export interface Sockets {
  /** `host` is a name or a bare IP address, without brackets. */
  connect(host: string, port: number, trust: Trust, timeoutMs: number): Promise<Connected>;
  /** Listens on 127.0.0.1. Port 0 picks a free one. */
  listen(port: number): Promise<{ handle: Handle; port: number }>;
  accept(listener: Handle): Promise<Handle>;
  /** What has arrived, up to `maxBytes`. Empty at the end of the stream. */
  read(handle: Handle, maxBytes: number, timeoutMs: number): Promise<Uint8Array>;
  write(handle: Handle, bytes: Uint8Array, timeoutMs: number): Promise<void>;
  /**
   * Writes what has arrived, up to `length` bytes, at `offset`, and returns the count: 0 at the end of the stream.
   * It creates the file at offset 0 and never truncates. It never leaves a hole either: an offset past the file's
   * end fails with `file-missing`, so a file's length always tells which bytes it holds.
   * Where the file cannot be written, the bytes are lost: close the connection.
   */
  readToFile(handle: Handle, path: string, offset: number, length: number, timeoutMs: number): Promise<number>;
  /** Sends exactly that range. A file too short for it fails with `file-missing` before anything is sent. */
  writeFromFile(handle: Handle, path: string, offset: number, length: number, timeoutMs: number): Promise<void>;
  /** Aborts pending calls with `closed`. Bytes already written still go out. Closing twice is harmless. */
  close(handle: Handle): Promise<void>;
}

export interface FileFacts {
  name: string;
  sizeBytes: number;
  modifiedAt: number;
  isFolder: boolean;
}

export interface Files {
  /** The system may purge it at any time. */
  readonly cacheDir: string;
  /** Never purged, and left out of system backups. It moves between app updates, so store paths relative to it. */
  readonly dataDir: string;
  /** Creates parents too. An existing folder is fine. */
  makeFolder(path: string): Promise<void>;
  /** Direct children. Empty for a missing folder. */
  list(folder: string): Promise<FileFacts[]>;
  stat(path: string): Promise<FileFacts | null>;
  /** Up to `length` bytes; fewer at the file's end. */
  read(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Follows the rules of `Sockets.readToFile`: creates at offset 0, never truncates, never leaves a hole. */
  write(path: string, offset: number, bytes: Uint8Array): Promise<void>;
  /** Copies exactly that range outside JavaScript. The target follows the rules of `write`. */
  copyRange(from: string, fromOffset: number, length: number, to: string, toOffset: number): Promise<void>;
  /** Copies a picked or shared file, given as a path, a `file:` URI or a `content:` URI. */
  importFile(source: string, to: string): Promise<void>;
  /** Replaces the target. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file, or a folder with all in it. A missing one is fine. */
  remove(path: string): Promise<void>;
  /** Lower-case hex, streamed. */
  sha256(path: string): Promise<string>;
  freeBytes(): Promise<number>;
  /** The URL under which an image or PDF view loads this file. */
  urlOf(path: string): string;
}
