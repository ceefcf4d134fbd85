import type { Entry, Place } from '@/lib/entry';
import type { Observable } from '@/lib/observable';
import type { LocalFile } from '@/platform/types';

export type TransferState = 'queued' | 'running' | 'paused' | 'failed' | 'done' | 'cancelled';

export interface Transfer {
  id: string;
  direction: 'upload' | 'download';
  source: 'manual' | 'backup' | 'shareIn';
  /** The file on the device. A name clash changes an upload's path. */
  remote: Place;
  totalBytes: number;
  sentBytes: number;
  state: TransferState;
  /** Why it failed, or what it waits for, such as "Waiting for Wi-Fi". */
  error: string | null;
  attempts: number;
  /** When a failed transfer tries again by itself. */
  retryAt: number | null;
}

export interface Transfers {
  /** Oldest first, across logins: filter by the current ones. */
  state: Observable<{ transfers: Transfer[] }>;
  /** Copies the files to the outbox and queues them. Returns their transfers' ids. */
  upload(files: LocalFile[], folder: Place, source: 'manual' | 'shareIn'): Promise<string[]>;
  /** Queues a download for offline use. Returns its transfer's id. */
  keep(entry: Entry): Promise<string>;
  /** Resolves once it is done; rejects with the cause at its next failure, pause or cancellation. */
  settled(id: string): Promise<void>;
  retry(id: string): void;
  cancel(id: string): Promise<void>;
  clearCompleted(): Promise<void>;
  eraseDevice(deviceId: string): Promise<void>;
}
