import { rmSync, statSync } from 'node:fs';

import { hashOf, hashOfFile, MIB, noise, transferWorlds } from '../../support/transfers';
import { until } from '../../support/until';
import type { World, WorldOptions } from '../../support/world';

const { start, transfer, transfers, reaches, disk, onPhone } = transferWorlds();
const [first, second] = [noise('first', 6 * MIB), noise('second', 6 * MIB)];
const PATH = '/Share/film.mp4';
let world: World;

async function begin(options?: WorldOptions) {
  world = await start(options);
  world.device.tree.put(PATH, first, { modifiedAt: Date.UTC(2024, 0, 1) });
  return world.entry(PATH);
}
const keptHash = () => hashOfFile(world.engine.offline.pathOf(world.engine.offline.find(world.place(PATH))!));
const keep = async (entry) => world.engine.transfers.settled(await world.engine.transfers.keep(entry));
const partialReaches = (id: string, bytes: number) =>
  until(() => statSync(`${world.platform.files.dataDir}/transfers/${id}`).size >= bytes);

async function halfDownloaded(behaviour = {}) {
  const entry = await begin({ device: { stallAfterBytes: 2 * MIB, ...behaviour } });
  const id = await world.engine.transfers.keep(entry);
  await partialReaches(id, 2 * MIB);
  return id;
}

test('a kept file survives a purge, a moved data folder and its deletion on the device', async () => {
  const entry = await begin();
  await keep(entry);
  rmSync(disk('film.mp4'));
  await world.list('/Share');
  world.purgeCache();
  await world.restart({ kill: true, move: true });

  expect(keptHash()).toBe(hashOf(first));
  expect(world.engine.content.mark(entry)).toBe('offline');
  expect(onPhone('transfers')).toEqual([]);
});

test('asking twice downloads once', async () => {
  const entry = await begin();
  const ids = await Promise.all([world.engine.transfers.keep(entry), world.engine.transfers.keep(entry)]);
  expect(transfers()).toHaveLength(1);
  await world.engine.transfers.settled(ids[1]);
  await keep(entry);
  expect(world.device.fileBytes()).toBe(first.length);
});

test('a cached file can be kept with no network', async () => {
  await begin();
  world.device.tree.put('/Share/a.pdf', 'document');
  const entry = await world.entry('/Share/a.pdf');
  (await world.engine.content.open(entry)).release();
  world.simulate.setNetwork('none');
  await keep(entry);
  expect(hashOfFile(world.engine.offline.pathOf(world.engine.offline.find(entry)!))).toBe(hashOf('document'));
});

test('a download resumes after a kill', async () => {
  const id = await halfDownloaded();
  await world.restart({
    kill: true,
    between() {
      world.device.set({ stallAfterBytes: null });
      world.device.clearLog();
    },
  });
  await world.engine.transfers.settled(id);
  expect(keptHash()).toBe(hashOf(first));
  expect(world.device.fileBytes()).toBeLessThanOrEqual(4 * MIB);
});

test.each([
  ['with validators', {}],
  ['with neither date nor ETag', { sendsDates: false, sendsEtags: false }],
])('a file replaced during a pause is downloaded afresh, %s', async (_, behaviour) => {
  const id = await halfDownloaded(behaviour);
  world.simulate.setNetwork('none');
  world.device.tree.put(PATH, second);
  world.device.set({ stallAfterBytes: null });
  world.simulate.setNetwork('wifi');
  await reaches(id, 'done');
  expect(keptHash()).toBe(hashOf(second));
});

test('a newer version replaces the kept one only when asked, and only once whole', async () => {
  await keep(await begin());
  world.device.tree.put(PATH, second);
  const newer = await world.entry(PATH);
  expect(transfers()).toHaveLength(1);

  world.device.set({ stallAfterBytes: 2 * MIB });
  const id = await world.engine.transfers.keep(newer);
  await partialReaches(id, 2 * MIB);
  expect(keptHash()).toBe(hashOf(first));
  world.device.set({ stallAfterBytes: null });
  await reaches(id, 'done');
  expect(keptHash()).toBe(hashOf(second));
  expect(onPhone('offline')).toHaveLength(1);
});

test('a kill before the index is stored keeps the old version and leaves no orphan', async () => {
  let blocked: boolean | null = null;
  const adapt = (platform) => ({
    ...platform,
    keyValues: {
      ...platform.keyValues,
      setMany(pairs) {
        if (blocked === null || !pairs[0]?.[0].startsWith('offline/')) return platform.keyValues.setMany(pairs);
        blocked = true;
        return new Promise(() => {});
      },
    },
  });
  await keep(await begin({ adapt }));
  world.device.tree.put(PATH, second);
  blocked = false;
  await world.engine.transfers.keep(await world.entry(PATH));
  await until(() => blocked);
  await world.restart({
    kill: true,
    between() {
      blocked = null;
      world.simulate.setNetwork('none');
    },
  });
  expect(keptHash()).toBe(hashOf(first));
  expect(onPhone('offline')).toHaveLength(1);
});

test('too little room fails with "Not enough space on phone" before a byte is fetched', async () => {
  const entry = await begin();
  world.simulate.freeBytes = MIB;
  await expect(keep(entry)).rejects.toThrow('Not enough space on phone');
  expect(world.device.fileBytes()).toBe(0);
});

test('a phone that fills up halfway says so, and gets the room back', async () => {
  const id = await halfDownloaded();
  world.simulate.setDiskFull(true);
  world.device.set({ stallAfterBytes: null });
  expect((await reaches(id, 'failed')).error).toBe('Not enough space on phone');
  expect(onPhone('transfers')).toEqual([]);
  expect(world.engine.offline.state.getState().items).toEqual([]);
});

test('cancel removes the partial file', async () => {
  const id = await halfDownloaded();
  await world.engine.transfers.cancel(id);
  expect(transfer(id).state).toBe('cancelled');
  expect(onPhone('transfers')).toEqual([]);
});

test('removing a kept file frees it for good', async () => {
  const entry = await begin();
  await keep(entry);
  await world.engine.offline.remove([entry]);
  await world.restart({ kill: true });
  expect(world.engine.offline.state.getState().items).toEqual([]);
  expect(onPhone('offline')).toEqual([]);
});
