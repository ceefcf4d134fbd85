import { createHash } from 'node:crypto';
import { closeSync, createReadStream, mkdirSync, openSync, readSync, statSync } from 'node:fs';
import { copyFile, mkdir, readdir, rename, rm, stat, statfs } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { IoError, type FileFacts, type Files } from '@/platform/types';

import { Conditions } from './conditions';
import { openHolding, toFileError, writeAt } from './disk';

const COPY_BYTES = 1024 * 1024;
const STATS_A_TURN = 256;

async function guarded<T>(work: () => T | Promise<T>): Promise<T> {
  try {
    return await work();
  } catch (error) {
    throw toFileError(error);
  }
}

function factsOf(path: string): FileFacts | null {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats) return null;
  const isFolder = stats.isDirectory();
  return {
    name: basename(path),
    sizeBytes: isFolder ? 0 : stats.size,
    modifiedAt: Math.floor(stats.mtimeMs),
    isFolder,
  };
}

async function list(folder: string): Promise<FileFacts[]> {
  const names = await readdir(folder).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return [];
    throw error;
  });
  const children: FileFacts[] = [];
  for (const [index, name] of names.entries()) {
    if (index % STATS_A_TURN === STATS_A_TURN - 1) await nextTurn();
    const facts = factsOf(join(folder, name));
    if (facts) children.push(facts);
  }
  return children;
}

/** A phone's files, as the folders `cache` and `data` in `dir`. */
export function createNodeFiles(dir: string, conditions = new Conditions()): Files {
  const { counters } = conditions;
  const cacheDir = join(dir, 'cache');
  const dataDir = join(dir, 'data');
  for (const folder of [cacheDir, dataDir]) mkdirSync(folder, { recursive: true, mode: 0o700 });

  return {
    cacheDir,
    dataDir,
    makeFolder: (path) => guarded(async () => void (await mkdir(path, { recursive: true }))),
    list: (folder) => guarded(() => list(folder)),
    stat: (path) => guarded(() => factsOf(path)),
    read: (path, offset, length) =>
      guarded(() => {
        const bytes = new Uint8Array(Math.max(0, Math.min(length, statSync(path).size - offset)));
        const file = openSync(path, 'r');
        try {
          const count = readSync(file, bytes, 0, bytes.length, offset);
          counters.scriptBytes += count;
          return bytes.subarray(0, count);
        } finally {
          closeSync(file);
        }
      }),
    write: (path, offset, bytes) =>
      guarded(() => {
        writeAt(conditions, path, offset, [bytes]);
        counters.scriptBytes += bytes.length;
      }),
    copyRange: (from, fromOffset, length, to, toOffset) =>
      guarded(async () => {
        const source = openHolding(from, fromOffset + length);
        try {
          const piece = Buffer.allocUnsafe(Math.min(length, COPY_BYTES));
          let copied = 0;
          do {
            const wanted = Math.min(piece.length, length - copied);
            if (readSync(source, piece, 0, wanted, fromOffset + copied) < wanted) throw new IoError('file-missing');
            writeAt(conditions, to, toOffset + copied, [piece.subarray(0, wanted)]);
            counters.nativeBytes += wanted;
            copied += wanted;
            await nextTurn();
          } while (copied < length);
        } finally {
          closeSync(source);
        }
      }),
    importFile: (source, to) =>
      guarded(async () => {
        const path = source.startsWith('file:') ? fileURLToPath(source) : source;
        conditions.claimDisk((await stat(path)).size);
        await copyFile(path, to);
      }),
    move: (from, to) => guarded(() => rename(from, to)),
    remove: (path) => guarded(() => rm(path, { recursive: true, force: true, maxRetries: 3, retryDelay: 10 })),
    sha256: (path) =>
      guarded(async () => {
        counters.hashedFiles++;
        const hash = createHash('sha256');
        for await (const chunk of createReadStream(path, { highWaterMark: COPY_BYTES })) hash.update(chunk as Buffer);
        return hash.digest('hex');
      }),
    freeBytes: () =>
      guarded(async () => {
        const { bavail, bsize } = await statfs(dataDir);
        return conditions.freeBytes ?? bavail * bsize;
      }),
    urlOf: (path) => pathToFileURL(path).href,
  };
}
