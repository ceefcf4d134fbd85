import type { Place } from '@/lib/entry';
import type { Observable } from '@/lib/observable';
import type { PhotoAccess } from '@/platform/types';

export interface BackupConfig {
  enabled: boolean;
  destination: Place | null;
  network: 'wifi' | 'wifiCellular';
  includeVideos: boolean;
}

/** That of the user now signed in: another user's backup neither shows nor runs. */
export interface BackupState extends BackupConfig {
  /** It was enabled before, so "include existing" is not asked again. */
  everEnabled: boolean;
  access: PhotoAccess;
  running: boolean;
  lastRunAt: number | null;
  pendingCount: number;
  backedUpCount: number;
  error: string | null;
}

export interface Backup {
  state: Observable<BackupState>;
  configure(change: Partial<Omit<BackupConfig, 'enabled'>>): Promise<void>;
  /** Needs a destination. Asks for photo access, and stays off where it is denied. */
  enable(includeExisting: boolean): Promise<void>;
  disable(): Promise<void>;
  /** One pass over the library. Resolves once what is new has been queued. */
  run(): Promise<void>;
  eraseDevice(deviceId: string): Promise<void>;
}
