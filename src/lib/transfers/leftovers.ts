import PQueue from 'p-queue';

import { placeKey, type Place } from '@/lib/entry';
import { hasCode } from '@/lib/errors';
import { deleteIfPresent } from '@/lib/files/remote';
import { Table } from '@/lib/storage/table';

import { scratchPathOf, type Services, type UploadJob } from './job';

/** A server may hold an aborted upload's file locked for a moment. */
const SECOND_TRY_MS = 2000;

/** Scratch files of abandoned uploads. They are remembered until the device can be told to delete them. */
export interface Leftovers {
  add(job: UploadJob): Promise<void>;
  sweep(): void;
  eraseDevice(deviceId: string): Promise<void>;
  close(): Promise<void>;
}

export async function openLeftovers({ platform, devices }: Services): Promise<Leftovers> {
  const places = await Table.open<Place>(platform, 'transfer-leftovers', placeKey);
  const sweeps = new PQueue({ concurrency: 1 });
  let closed = false;

  async function deleteAll(): Promise<void> {
    const failedDevices = new Set<string>();
    for (const place of places.values()) {
      if (closed) return;
      if (failedDevices.has(place.deviceId) || !devices.isCurrent(place)) continue;
      try {
        await deleteIfPresent(await devices.client(place), place.path, false);
        places.delete(placeKey(place));
      } catch (error) {
        if (hasCode(error, 'forbidden')) places.delete(placeKey(place));
        else if (!hasCode(error, 'device-error')) failedDevices.add(place.deviceId);
      }
    }
  }

  function sweep(): void {
    if (places.size > 0 && sweeps.size === 0) void sweeps.add(deleteAll);
  }

  return {
    sweep,
    async add(job) {
      for (const role of ['staged', 'probe'] as const) places.put({ ...job.remote, path: scratchPathOf(job, role) });
      sweep();
      void platform.sleep(SECOND_TRY_MS).then(sweep);
      await places.flush();
    },
    eraseDevice(deviceId) {
      for (const place of places.values()) if (place.deviceId === deviceId) places.delete(placeKey(place));
      return places.flush();
    },
    close() {
      closed = true;
      return places.flush();
    },
  };
}
