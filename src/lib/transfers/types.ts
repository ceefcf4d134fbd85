import type { Entry, Login, Place } from '@/lib/entry';
import type { ErrorCode } from '@/lib/errors';
import type { Observable } from '@/lib/observable';
import type { LocalFile, NetworkType } from '@/platform/types';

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
  /** Automatic retries used so far, at most 3. */
  attempts: number;
  /** When a failed transfer tries again by itself. */
  retryAt: number | null;
}

/** A copy in the data folder, which the system does not purge. */
export interface OwnedFile {
  id: string;
  name: string;
  sizeBytes: number;
  /** Relative to the data folder. */
  localPath: string;
}

/** A file of the photo library. It is sent from where it lies. */
export interface Original {
  assetId: string;
  hash: string;
  path: string;
  modifiedAt: number;
}

export interface BackupUpload {
  remote: Place;
  totalBytes: number;
  original: Original;
}

export interface QueuedBackup extends BackupUpload {
  id: string;
  state: TransferState;
  error: string | null;
  errorCode: ErrorCode | null;
}

export interface BackupRules {
  /** What this login's backup waits for on this network; null where it may run. */
  holdOn(login: Login, network: NetworkType): string | null;
  /** The device holds the file at `remote`, whether it was sent or found there. */
  onStored(upload: BackupUpload): Promise<void>;
}

/** The part of the queue that camera roll backup drives. */
interface BackupLane {
  /** Backup uploads wait until there are rules. Call it again when their answers change. */
  follow(rules: BackupRules): void;
  add(uploads: BackupUpload[]): void;
  /** All that are not done, across logins. */
  unfinished(): QueuedBackup[];
  /** Takes them out of the queue, with whatever they staged. */
  withdraw(ids: string[]): Promise<void>;
  /** Asks the system afresh, since a suspended app misses changes. */
  network(): Promise<NetworkType>;
}

export interface Transfers {
  /** Oldest first, across logins: filter by the current ones. */
  state: Observable<{ transfers: Transfer[] }>;
  /** Copies the files to the outbox and queues them. Returns their transfers' ids. */
  upload(files: LocalFile[], folder: Place, source: 'manual' | 'shareIn'): Promise<string[]>;
  /** Queues files under their own ids, and removes each once it is sent or cancelled. */
  uploadOwned(files: OwnedFile[], folder: Place, source: 'manual' | 'shareIn'): Promise<void>;
  backups: BackupLane;
  /** Queues a download for offline use. Returns its transfer's id. */
  keep(entry: Entry): Promise<string>;
  /** Resolves once it is done; rejects with the cause at its next failure, pause or cancellation. */
  settled(id: string): Promise<void>;
  /** For a failed transfer. A cancelled one is final. */
  retry(id: string): void;
  cancel(id: string): Promise<void>;
  clearCompleted(): Promise<void>;
  eraseDevice(deviceId: string): Promise<void>;
}
