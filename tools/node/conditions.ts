import { IoError, type NetworkType } from '@/platform/types';

/** What the simulated phone imposes on sockets and files, and what they count in return. */
export class Conditions {
  network: NetworkType = 'wifi';
  localNetworkDenied = false;
  /** How many more bytes may be written to files. Null leaves that to the real disk. */
  freeBytes: number | null = null;
  /** Writes to the key-value store fail, as they can on a full disk. */
  storageFull = false;

  readonly counters = {
    /** Bytes that a phone would carry through JavaScript: `read` and `write`, of sockets and of files. */
    scriptBytes: 0,
    /** Bytes that stay native: `readToFile`, `writeFromFile` and `copyRange`. */
    nativeBytes: 0,
    /** Bytes that arrived over TLS, headers included. */
    receivedBytes: 0,
    /** TLS connections that were accepted. */
    connections: 0,
    /** Calls of `sha256`. */
    hashedFiles: 0,
  };

  claimDisk(bytes: number): void {
    if (this.freeBytes === null) return;
    if (bytes > this.freeBytes) throw new IoError('disk-full');
    this.freeBytes -= bytes;
  }
}
