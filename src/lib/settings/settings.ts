import { createStore } from 'zustand/vanilla';

import type { Observable } from '@/lib/observable';
import { readRecord, writeRecord } from '@/lib/storage/record';
import type { KeyValues } from '@/platform/types';

const MB = 1_000_000;
export const CACHE_LIMIT_CHOICES: readonly number[] = [100 * MB, 250 * MB, 500 * MB, 1000 * MB, 2000 * MB, 5000 * MB];

export interface SettingsState {
  cacheLimitBytes: number;
  analyticsOptOut: boolean;
  /** Usage counts. They never leave the phone, and the opt-out erases and stops them. */
  cacheHits: number;
  savedBytes: number;
}

export interface Settings {
  state: Observable<SettingsState>;
  setCacheLimit(bytes: number): Promise<void>;
  setAnalyticsOptOut(optOut: boolean): Promise<void>;
  /** Counts are stored at the next `flush`. */
  countUsage(hits: number, savedBytes: number): void;
  flush(): Promise<void>;
}

const DEFAULTS: SettingsState = { cacheLimitBytes: 1000 * MB, analyticsOptOut: false, cacheHits: 0, savedBytes: 0 };

export async function openSettings(keyValues: KeyValues): Promise<Settings> {
  const stored = await readRecord<SettingsState>(keyValues, 'settings');
  const state = createStore<SettingsState>(() => ({ ...DEFAULTS, ...stored }));
  const save = async (change: Partial<SettingsState>): Promise<void> => {
    state.setState(change);
    await writeRecord(keyValues, 'settings', state.getState());
  };
  return {
    state,
    setCacheLimit: (cacheLimitBytes) => save({ cacheLimitBytes }),
    setAnalyticsOptOut: (analyticsOptOut) =>
      save(analyticsOptOut ? { analyticsOptOut, cacheHits: 0, savedBytes: 0 } : { analyticsOptOut }),
    countUsage(hits, savedBytes) {
      const now = state.getState();
      if (!now.analyticsOptOut)
        state.setState({ cacheHits: now.cacheHits + hits, savedBytes: now.savedBytes + savedBytes });
    },
    flush: () => save({}),
  };
}
