import { placeKey, type Place } from '@/lib/entry';
import { Table } from '@/lib/storage/table';
import type { Platform } from '@/platform/types';

const MAX_ANSWERS = 2000;

interface Row extends Place {
  shared: boolean;
  answeredAt: number;
}

/** Whether the media server shared a folder when it was last asked. */
export interface SavedAnswers {
  get(folder: Place): boolean | null;
  set(folder: Place, shared: boolean): void;
  eraseDevice(deviceId: string): Promise<void>;
  flush(): Promise<void>;
}

export async function openSavedAnswers(platform: Platform): Promise<SavedAnswers> {
  const table = await Table.open<Row>(platform, 'sharing', placeKey);
  return {
    get: (folder) => table.get(placeKey(folder))?.shared ?? null,
    set({ deviceId, user, path }, shared) {
      table.put({ deviceId, user, path, shared, answeredAt: Date.now() });
      if (table.size <= MAX_ANSWERS) return;
      table.delete(placeKey(table.values().reduce((a, b) => (b.answeredAt < a.answeredAt ? b : a))));
    },
    eraseDevice(deviceId) {
      for (const row of table.values()) if (row.deviceId === deviceId) table.delete(placeKey(row));
      return table.flush();
    },
    flush: () => table.flush(),
  };
}
