import { AppError, toAppError } from '@/lib/errors';
import { safeName } from '@/lib/files/names';
import type { Files, LocalFile, Platform } from '@/platform/types';

import type { OwnedFile } from './types';

/** Removes from a folder in the data folder what a kill left without an owner. */
export async function removeStrays(files: Files, folder: string, isOwned: (name: string) => boolean): Promise<void> {
  const path = `${files.dataDir}/${folder}`;
  for (const { name } of await files.list(path)) {
    if (!isOwned(name)) await files.remove(`${path}/${name}`);
  }
}

/** Copies a picked or shared file out of its temporary space. The copy is named after its id. */
export async function copyIn({ files, randomHex }: Platform, folder: string, file: LocalFile): Promise<OwnedFile> {
  const id = randomHex(8);
  const localPath = `${folder}/${id}`;
  const path = `${files.dataDir}/${localPath}`;
  try {
    await files.makeFolder(`${files.dataDir}/${folder}`);
    await files.importFile(file.source, path);
    const facts = await files.stat(path);
    if (!facts) throw new AppError('source-missing');
    if (facts.isFolder) throw new AppError('invalid-input', "A folder can't be uploaded. Pick the files in it.");
    return { id, name: safeName(file.name), sizeBytes: facts.sizeBytes, localPath };
  } catch (error) {
    await files.remove(path);
    throw toAppError(error);
  }
}
