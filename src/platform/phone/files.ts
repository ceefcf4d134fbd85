import { File, Paths } from 'expo-file-system';

import { IoError, type Files } from '@/platform/types';

import { filesOver, type PinnedSocketCalls } from './calls';
import { pathOfUri, uriOfPath } from './uri';

/** Libraries keep files of their own in both system folders, which the engine's clean-ups must not see. */
const OWN_FOLDER = 'homeshelf';

/** For each picked or shared source, the copy that a library made for this app. It goes once it is imported. */
export type Leftovers = Map<string, string>;

/** expo-file-system gives one code for every cause, so the cause is read off the disk. */
function explain(error: Error, source: File, neededBytes: () => number): never {
  if (!source.exists) throw new IoError('file-missing', error.message);
  throw new IoError(Paths.availableDiskSpace < neededBytes() ? 'disk-full' : 'io', error.message);
}

export async function openFiles(native: PinnedSocketCalls, leftovers: Leftovers): Promise<Files> {
  const ranged = filesOver(native);
  const cacheDir = `${pathOfUri(Paths.cache.uri)}/${OWN_FOLDER}`;
  const dataDir = `${pathOfUri(Paths.document.uri)}/${OWN_FOLDER}`;
  await Promise.all([ranged.makeFolder(cacheDir), ranged.makeFolder(dataDir)]);
  await native.excludeFromBackup?.(dataDir);

  return {
    ...ranged,
    cacheDir,
    dataDir,
    async importFile(source, to) {
      const path = source.startsWith('file:') ? pathOfUri(source) : source;
      const file = new File(path.startsWith('/') ? uriOfPath(path) : source);
      await file.copy(new File(uriOfPath(to)), { overwrite: true }).catch(async (error: Error) => {
        await ranged.remove(to);
        explain(error, file, () => file.size);
      });
      const leftover = leftovers.get(source);
      leftovers.delete(source);
      if (leftover) await ranged.remove(leftover).catch(() => {});
    },
    async sha256(path) {
      const file = new File(uriOfPath(path));
      return file.digest('SHA-256').catch((error: Error) => explain(error, file, () => 0));
    },
    freeBytes: async () => Paths.availableDiskSpace,
    urlOf: uriOfPath,
  };
}
