import { createCipheriv, createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';

import { until } from './until';
import { startWorld, type World, type WorldOptions } from './world';

export const MIB = 2 ** 20;

/** Bytes that never repeat, so a misplaced piece changes the hash. */
export function noise(seed: string, length: number) {
  const key = createHash('md5').update(seed).digest();
  return createCipheriv('aes-128-ctr', key, key).update(Buffer.alloc(length));
}

export const hashOf = (bytes: Uint8Array | string) => createHash('sha256').update(bytes).digest('hex');
export const hashOfFile = (path: string) => hashOf(readFileSync(path));

/** Every file below a folder on disk, hidden ones included, as sorted relative paths. */
export function filesUnder(folder: string) {
  if (!existsSync(folder)) return [];
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => relative(folder, join(entry.parentPath, entry.name)))
    .sort();
}

/** Gives each test of a file a world whose device has an empty `/Share`, with shorthands for transfers. */
export function transferWorlds() {
  let world: World;
  afterEach(() => world?.stop());
  const transfers = () => world.engine.transfers.state.getState().transfers;
  const transfer = (id: string) => transfers().find((one) => one.id === id)!;
  const disk = (path: string) => world.device.tree.diskPath(`/Share/${path}`);

  return {
    transfers,
    transfer,
    disk,
    async start(options?: WorldOptions) {
      world = await startWorld(options);
      await world.engine.fileActions.createFolder(world.place('/'), 'Share');
      world.device.clearLog();
      return world;
    },
    async upload(name: string, bytes: Uint8Array | string, folder = '/Share') {
      const file = world.simulate.file({ name, bytes });
      const [id] = await world.engine.transfers.upload([file], world.place(folder), 'manual');
      return id;
    },
    reaches: (id: string, state: string) => until(() => transfer(id).state === state && transfer(id)),
    onDevice: () => filesUnder(disk('')),
    textOf: (path: string) => readFileSync(disk(path), 'utf8'),
    stagedBytes: () =>
      filesUnder(disk(''))
        .filter((path) => path.endsWith('.staged'))
        .reduce((sum, path) => sum + statSync(disk(path)).size, 0),
    onPhone: (folder: string) => filesUnder(join(world.platform.files.dataDir, folder)),
    requests: (method: string) => world.device.requests.filter((request) => request.method === method),
  };
}
