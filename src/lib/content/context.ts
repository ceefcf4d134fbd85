import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Cache } from '@/lib/cache/cache';
import type { Item } from '@/lib/cache/item';
import type { Entry } from '@/lib/entry';
import type { AppError } from '@/lib/errors';
import type { Link } from '@/lib/stream/link';
import type { Source, Validated } from '@/lib/stream/source';
import type { Traffic } from '@/lib/traffic';
import type { Platform } from '@/platform/types';

import type { OpenState } from './types';

/** How often a fetch starts over because the system removed its file. A purge may come in several waves. */
export const PURGES_SURVIVED = 16;

export interface SizedEntry extends Entry {
  sizeBytes: number;
}

/** What the parts that move a file's bytes share. */
export interface Context {
  platform: Platform;
  cache: Cache;
  traffic: Traffic;
  /** Holds open documents that the cache has no room for. It is emptied at each start. */
  temporaryFolder: string;
  linkOf(deviceId: string): Link;
  sourceOf(entry: Entry, validated: Validated): Source;
  onCellular(): boolean;
  /** Counts bytes that reached a viewer with no download. */
  onSaved(bytes: number): void;
  /** A file that the index lists is missing. */
  onPurged(this: void): void;
  /** The device says that this version is changed, gone or forbidden. */
  onStale(entry: Entry, error: AppError): void;
}

/** One version of a file while anything has it open. */
export interface OpenFile {
  readonly entry: SizedEntry;
  readonly item: Item;
  readonly state: StoreApi<OpenState>;
  /** This version is out of date: serve no more of it. */
  expire(): void;
  /** Cancels its fetches, and resolves once they are over. The file may be used again afterwards. */
  rest(): Promise<void>;
  close(): void;
}

export function createOpenState(): StoreApi<OpenState> {
  return createStore<OpenState>(() => ({ problem: null, replacedBy: null }));
}
