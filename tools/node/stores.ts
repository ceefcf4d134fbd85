import { mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { IoError, type KeyValues, type Secrets } from '@/platform/types';

import type { Conditions } from './conditions';
import { toFileError } from './disk';

const SUFFIX = '.value';
/** What Android's async-storage can read back from one row. */
const MAX_VALUE_BYTES = 2 * 1024 * 1024;

/** Capitals are escaped too, for file systems that ignore case. A long key is spread over folders. */
function fileNameOf(key: string): string {
  const escaped = encodeURIComponent(key).replace(/%..|[^a-z0-9_-]/g, (found) =>
    found.length > 1 ? found : `%${found.charCodeAt(0).toString(16).toUpperCase()}`,
  );
  return escaped.replace(/.{200}(?=.)/g, '$&/') + SUFFIX;
}

/** One file a key, each replaced by an atomic rename. */
export function createKeyValues(folder: string, conditions?: Conditions): KeyValues {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const staged = join(folder, 'staged');

  const get = (key: string): string | null => {
    try {
      return readFileSync(join(folder, fileNameOf(key)), 'utf8');
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
      throw toFileError(error);
    }
  };
  const set = (key: string, value: string | null): void => {
    const path = join(folder, fileNameOf(key));
    if (value === null) return rmSync(path, { force: true });
    if (conditions?.storageFull) throw new IoError('disk-full');
    if (Buffer.byteLength(value) > MAX_VALUE_BYTES) throw new IoError('io', `The value of ${key} is over 2 MB.`);
    if (dirname(path) !== folder) mkdirSync(dirname(path), { recursive: true });
    writeFileSync(staged, value, { mode: 0o600 });
    renameSync(staged, path);
  };

  return {
    keys: async () =>
      readdirSync(folder, { recursive: true, encoding: 'utf8' })
        .filter((name) => name.endsWith(SUFFIX))
        .map((name) => decodeURIComponent(name.slice(0, -SUFFIX.length).replace(/[/\\]/g, ''))),
    getMany: async (keys) => keys.map(get),
    async setMany(pairs) {
      try {
        for (const [key, value] of pairs) set(key, value);
      } catch (error) {
        throw toFileError(error);
      }
    },
  };
}

/** Plain files that only their owner can read. It refuses the keys that a phone's secure store refuses. */
export function createSecrets(folder: string): Secrets {
  const store = createKeyValues(folder);
  const checked = (key: string): string => {
    if (!/^[\w.-]+$/.test(key))
      throw new IoError('io', 'A secret\'s key may hold only letters, digits, ".", "-" and "_".');
    return key;
  };
  return {
    get: async (key) => (await store.getMany([checked(key)]))[0] ?? null,
    set: async (key, value) => store.setMany([[checked(key), value]]),
    remove: async (key) => store.setMany([[checked(key), null]]),
  };
}
