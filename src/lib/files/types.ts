import type { CopyOptions } from '@/lib/content/types';
import type { Entry, Place } from '@/lib/entry';
import type { Observable } from '@/lib/observable';

/** Each change refreshes its folder's listing, and none overwrites anything. */
export interface FileActions {
  createFolder(parent: Place, name: string): Promise<void>;
  rename(entry: Entry, name: string): Promise<void>;
  /** How many items a folder holds directly, asked afresh. */
  countItems(folder: Place): Promise<number>;
  delete(entry: Entry): Promise<void>;
  /** Opens a picker and queues what was picked. Returns how many files that was. */
  pickAndUpload(picker: 'photos' | 'documents', folder: Place): Promise<number>;
  /** Hands a copy, under the file's real name, to the system's share sheet. */
  shareOut(entry: Entry, options?: CopyOptions): Promise<void>;
}

export interface InboxState {
  /** Already copied out of the sender's temporary space. They wait through sign-in and restarts. */
  files: { name: string; sizeBytes: number }[];
  /** Why a shared file could not be taken in. */
  error: string | null;
}

/** Files that other apps shared to this one. */
export interface Inbox {
  state: Observable<InboxState>;
  uploadTo(folder: Place): Promise<void>;
  discard(): Promise<void>;
}
