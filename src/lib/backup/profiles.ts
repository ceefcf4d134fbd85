import type { Devices } from '@/lib/devices/types';
import { sameLogin } from '@/lib/entry';
import { readRecord, writeRecord } from '@/lib/storage/record';
import type { KeyValues } from '@/platform/types';

import type { BackupConfig } from './types';

const KEY = 'backup-profiles';

export interface Profile extends BackupConfig {
  /** Assets captured from then on are backed up. Null until backup is first enabled. */
  since: number | null;
  lastRunAt: number | null;
  pendingCount: number;
  backedUpCount: number;
}

/** One person's backup settings each, told apart by the login of their destination. */
export interface Profiles {
  current(): Profile;
  /** Changes the current profile at once; `save` stores it. */
  change(change: Partial<Profile>): void;
  eraseDevice(deviceId: string): void;
  save(): Promise<void>;
}

const BLANK: Profile = {
  enabled: false,
  destination: null,
  network: 'wifi',
  includeVideos: true,
  since: null,
  lastRunAt: null,
  pendingCount: 0,
  backedUpCount: 0,
};

export async function openProfiles(keyValues: KeyValues, devices: Devices): Promise<Profiles> {
  // Last changed first. One without a destination belongs to nobody yet.
  let profiles = (await readRecord<Profile[]>(keyValues, KEY)) ?? [];
  const current = (): Profile =>
    profiles.find(({ destination }) => destination && devices.isCurrent(destination)) ??
    profiles.find(({ destination }) => !destination) ??
    BLANK;

  return {
    current,
    change(change) {
      const before = current();
      const after = { ...before, ...change };
      const isReplaced = (other: Profile): boolean =>
        other === before ||
        (other.destination && after.destination
          ? sameLogin(other.destination, after.destination)
          : other.destination === after.destination);
      profiles = [after, ...profiles.filter((other) => !isReplaced(other))];
    },
    eraseDevice(deviceId) {
      profiles = profiles.filter(({ destination }) => destination?.deviceId !== deviceId);
    },
    save: () => writeRecord(keyValues, KEY, profiles),
  };
}
