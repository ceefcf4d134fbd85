import type { Login } from '@/lib/entry';
import { Table } from '@/lib/storage/table';
import type { PhotoAsset, Platform } from '@/platform/types';

interface BackupRecord {
  assetId: string;
  assetHash: string;
  remotePath: string;
  uploadedAt: number;
}

/** Spares an unchanged asset from being hashed again. A Live Photo has two hashes. */
interface HashedAsset {
  id: string;
  modifiedAt: number;
  hashes: string[];
}

/** What one login has backed up. */
export interface Ledger {
  /** Undefined where the asset is new or has changed. */
  hashesOf(asset: PhotoAsset): string[] | undefined;
  noteHashes(asset: PhotoAsset, hashes: string[]): void;
  forgetHashes(assetId: string): void;
  isStored(hash: string): boolean;
  /** Every part of it is on the device. */
  isBackedUp(asset: PhotoAsset): boolean;
  record(record: BackupRecord): void;
  flush(): Promise<unknown>;
}

export interface Ledgers {
  /** Loaded on first use, which keeps a large library off the start-up path. */
  of(login: Login): Promise<Ledger>;
  flush(): Promise<void>;
  eraseDevice(deviceId: string): Promise<void>;
}

const prefixOf = (deviceId: string): string => `backup/${encodeURIComponent(deviceId)}/`;

async function openLedger(platform: Platform, name: string): Promise<Ledger> {
  const [records, hashed] = await Promise.all([
    Table.open<BackupRecord>(platform, `${name}/records`, (record) => record.assetHash),
    Table.open<HashedAsset>(platform, `${name}/assets`, (asset) => asset.id),
  ]);
  const isStored = (hash: string): boolean => records.get(hash) !== undefined;
  const hashesOf = (asset: PhotoAsset): string[] | undefined => {
    const known = hashed.get(asset.id);
    return known?.modifiedAt === asset.modifiedAt ? known.hashes : undefined;
  };
  return {
    hashesOf,
    isStored,
    noteHashes: ({ id, modifiedAt }, hashes) => hashed.put({ id, modifiedAt, hashes }),
    forgetHashes: (assetId) => hashed.delete(assetId),
    isBackedUp: (asset) => hashesOf(asset)?.every(isStored) ?? false,
    record: (record) => records.put(record),
    flush: () => Promise.all([records.flush(), hashed.flush()]),
  };
}

export function createLedgers(platform: Platform): Ledgers {
  const open = new Map<string, Promise<Ledger>>();

  async function flush(): Promise<void> {
    for (const ledger of open.values()) await (await ledger).flush();
  }

  return {
    flush,
    of({ deviceId, user }) {
      const name = prefixOf(deviceId) + encodeURIComponent(user);
      const ledger = open.get(name) ?? openLedger(platform, name);
      open.set(name, ledger);
      return ledger;
    },
    async eraseDevice(deviceId) {
      const isErased = (key: string): boolean => key.startsWith(prefixOf(deviceId));
      await flush();
      for (const name of Array.from(open.keys()).filter(isErased)) open.delete(name);
      const keys = (await platform.keyValues.keys()).filter(isErased);
      await platform.keyValues.setMany(keys.map((key) => [key, null]));
    },
  };
}
