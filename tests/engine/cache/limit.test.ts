import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { until } from '../../support/until';
import { bytesOf, diskUse, KB, keep, MB, noise, play, view, worlds } from './support';

const start = worlds();
const photos = (count, size) =>
  Object.fromEntries(Array.from({ length: count }, (_, i) => [`/p/${i}.jpg`, noise(i, size)]));
const marks = (world, entries) => entries.map((entry) => world.engine.content.mark(entry)[0]).join('');

test('C2: a 300 MB stream stays within half of a 100 MB limit, and spares a photo', async () => {
  const limit = 100_000_000;
  const world = await start(photos(1, MB), { cacheLimitBytes: limit });
  const [head, tail] = [noise(1, MB), noise(2, MB)];
  world.device.tree.putSparse('/v/big.mp4', 300 * MB, [
    [0, head],
    [299 * MB, tail],
  ]);
  const photo = await world.entry('/p/0.jpg');
  await view(world, photo);

  const entry = await world.entry('/v/big.mp4');
  let [most, sampledAt] = [0, 0];
  const onData = (count) => {
    if (count - sampledAt > MB) [most, sampledAt] = [Math.max(most, diskUse(world)), count];
  };
  const bytes = await view(world, entry, { onData });
  expect(bytes.length).toBe(300 * MB);
  expect(bytes.subarray(299 * MB).equals(tail)).toBe(true);
  expect(most).toBeLessThanOrEqual(limit / 2 + MB);
  expect(world.engine.content.mark(photo)).toBe('cached');

  world.simulate.setNetwork('none');
  expect((await view(world, entry, { start: 0, end: 256 * KB })).equals(head.subarray(0, 256 * KB))).toBe(true);
  expect((await view(world, entry, { start: 290 * MB })).length).toBe(10 * MB);
});

test('eviction is by least recent access, across a restart, and leaves pinned items alone', async () => {
  const world = await start(photos(6, MB), { cacheLimitBytes: 3 * MB });
  const entries = await world.list('/p');
  await keep(world, entries[5]);
  for (const index of [0, 1, 2, 0]) await view(world, entries[index]);
  await world.restart();
  await view(world, entries[3]);
  expect(marks(world, entries)).toBe('cnccno');
  await view(world, entries[4]);
  expect(marks(world, entries)).toBe('cnncco');
});

test('lowering the limit trims at once, apart from an open document, which goes on close', async () => {
  const world = await start(photos(3, MB));
  const entries = await world.list('/p');
  const opened = await world.engine.content.open(entries[0]);
  for (const entry of entries.slice(1)) await view(world, entry);
  await world.engine.settings.setCacheLimit(MB / 2);
  await until(() => diskUse(world) === MB);
  expect((await bytesOf(opened)).equals(noise(0, MB))).toBe(true);
  opened.release();
  await until(() => diskUse(world) === 0);
});

test('a document that cannot fit gets a temporary copy, and evicts nothing', async () => {
  const world = await start({ ...photos(1, MB), '/d/big.pdf': noise(7, 5 * MB) }, { cacheLimitBytes: 3 * MB });
  await view(world, await world.entry('/p/0.jpg'));
  const opened = await world.engine.content.open(await world.entry('/d/big.pdf'));
  expect((await bytesOf(opened)).equals(noise(7, 5 * MB))).toBe(true);
  expect(diskUse(world)).toBe(MB);
  opened.release();
  await until(() => !existsSync(fileURLToPath(opened.url)));
});

test('an old film gives up only as much as is needed, and its opening last', async () => {
  const film = noise(1, 8 * MB);
  const world = await start({ ...photos(1, 3 * MB), '/v/x.mp4': film }, { cacheLimitBytes: 9 * MB });
  const entry = await world.entry('/v/x.mp4');
  await view(world, entry);
  await view(world, await world.entry('/p/0.jpg'));
  expect(diskUse(world)).toBeGreaterThan(8 * MB);
  expect(diskUse(world)).toBeLessThanOrEqual(9 * MB);
  world.simulate.setNetwork('none');
  expect((await view(world, entry, { start: 0, end: 512 * KB })).equals(film.subarray(0, 512 * KB))).toBe(true);
});

describe('prefetch', () => {
  const prefetch = async (world, entry) => (await world.engine.content.open(entry, { intent: 'next' })).release();

  test('works in a full cache, holds a tenth of it at most, and is evicted first', async () => {
    const world = await start(photos(25, 100 * KB), { cacheLimitBytes: 2000 * KB });
    const entries = await world.list('/p');
    for (const entry of entries.slice(0, 20)) await view(world, entry);
    for (const entry of entries.slice(20, 23)) await prefetch(world, entry);
    expect(marks(world, entries)).toBe(`nn${'c'.repeat(18)}nccnn`);
    await view(world, entries[24]);
    expect(marks(world, entries)).toBe(`nn${'c'.repeat(18)}nncnc`);
    expect(world.engine.content.recents.getState().items).toHaveLength(21);
  });

  test('waits for what is on screen, and is raised by a tap', async () => {
    const world = await start(photos(2, MB));
    const [shown, next] = await world.list('/p');
    world.device.set({ stallAfterBytes: KB });
    const showing = view(world, shown);
    await until(() => world.device.fileBytes(shown.path) > 0);
    const ahead = prefetch(world, next);
    await world.platform.sleep(200);
    expect(world.device.fileBytes(next.path)).toBe(0);
    const tapped = view(world, next);
    await until(() => world.device.fileBytes(next.path) > 0);
    world.device.set({ stallAfterBytes: null });
    await Promise.all([showing, ahead, tapped]);
    expect(world.device.fileBytes(next.path)).toBe(MB);
  });

  test('readies the first three films on Wi-Fi, and none on cellular', async () => {
    const films = Object.fromEntries([0, 1, 2, 3].map((i) => [`/v/${i}.mkv`, noise(i, 4 * MB)]));
    const world = await start(films);
    const entries = await world.list('/v');
    world.simulate.setNetwork('cellular');
    world.engine.content.prefetchOpenings(entries);
    await world.platform.sleep(200);
    expect(world.device.fileBytes()).toBe(0);

    world.simulate.setNetwork('wifi');
    world.engine.content.prefetchOpenings(entries);
    await until(() => diskUse(world) === 3 * 1536 * KB);
    expect(world.device.fileBytes('/v/3.mkv')).toBe(0);
    world.simulate.setNetwork('none');
    const opened = await world.engine.content.open(entries[2]);
    expect((await play(opened.url, { start: 0, end: MB })).bytes.equals(noise(2, MB))).toBe(true);
  });

  test('does not count as data saved', async () => {
    const world = await start({ ...photos(1, MB), '/p/1.mkv': noise(1, MB) });
    const entries = await world.list('/p');
    await prefetch(world, entries[0]);
    world.engine.content.prefetchOpenings(entries);
    await until(() => diskUse(world) === 2 * MB);
    await world.restart();
    for (const entry of entries) await view(world, entry);
    expect(world.engine.settings.state.getState().savedBytes).toBe(0);
  });

  test('stops when the person leaves', async () => {
    const world = await start({ '/v/0.mkv': noise(0, 4 * MB), '/v/1.mkv': noise(1, 4 * MB) });
    const entries = await world.list('/v');
    world.device.set({ stallAfterBytes: KB });
    const stop = world.engine.content.prefetchOpenings(entries);
    const [request] = await until(() => world.device.fileBytes() > 0 && world.device.requests.slice(-1));
    stop();
    await until(() => request.status !== null);
    world.device.set({ stallAfterBytes: null });
    await world.platform.sleep(200);
    expect(world.device.fileBytes()).toBe(KB);
  });

  test.each([
    ['wifi', 2 * MB],
    ['cellular', 256 * KB],
  ])('takes the start of the next track on %s', async (network, bytes) => {
    const world = await start({ '/m/2.mp3': noise(0, 5 * MB) });
    const entry = await world.entry('/m/2.mp3');
    world.simulate.setNetwork(network);
    await world.engine.content.open(entry, { intent: 'next' });
    await until(() => diskUse(world) === bytes);
    await world.platform.sleep(100);
    expect(world.device.fileBytes()).toBe(bytes);
  });
});
