import { rmSync } from 'node:fs';

import { until } from '../../support/until';
import { bytesOf, diskUse, KB, MB, noise, play, view, worlds } from './support';

const start = worlds();
const [before, after] = [noise(1, 200 * KB), noise(2, 200 * KB)];
const may = new Date('2026-05-01T10:00:00Z');

test.each([
  ['a new date', new Date('2026-06-01T10:00:00Z'), false],
  ['only a new ETag', may, true],
])(
  'C1: an image replaced at the same size, with %s, is refetched under a new URL',
  async (_, modifiedAt, sendsEtags) => {
    const world = await start({}, { device: { sendsEtags } });
    world.device.tree.put('/a/x.jpg', before, { modifiedAt: may });
    const first = await world.engine.content.open(await world.entry('/a/x.jpg'));
    world.device.tree.put('/a/x.jpg', after, { modifiedAt });
    const entry = await world.entry('/a/x.jpg');
    expect(await until(() => first.state.getState().replacedBy)).toEqual(entry);
    first.release();

    const second = await world.engine.content.open(entry);
    expect(second.url).not.toBe(first.url);
    expect((await bytesOf(second)).equals(after)).toBe(true);
    await until(() => diskUse(world) === after.length);
  },
);

test('a file that changed after it was listed opens as it is now', async () => {
  const world = await start({ '/a/x.pdf': before });
  const stale = await world.entry('/a/x.pdf');
  world.device.tree.put('/a/x.pdf', noise(3, 777));
  const opened = await world.engine.content.open(stale);
  expect(opened.entry.sizeBytes).toBe(777);
  expect((await bytesOf(opened)).equals(noise(3, 777))).toBe(true);
});

test.each([true, false])('C9: a film replaced mid-stream never joins two versions (ETags: %s)', async (sendsEtags) => {
  const [old, fresh] = [noise(1, 48 * MB), noise(2, 48 * MB)];
  const world = await start({}, { device: { sendsEtags } });
  world.device.tree.put('/a/x.mp4', old, { modifiedAt: may });
  const opened = await world.engine.content.open(await world.entry('/a/x.mp4'));
  let replaced = false;
  const { bytes, whole } = await play(opened.url, {
    onData() {
      if (!replaced) world.device.tree.put('/a/x.mp4', fresh, sendsEtags ? { modifiedAt: may } : {});
      replaced = true;
    },
  });
  expect(whole).toBe(false);
  expect(bytes.equals(old.subarray(0, bytes.length))).toBe(true);
  const successor = await until(() => opened.state.getState().replacedBy);
  opened.release();
  await until(() => diskUse(world) === 0);
  expect((await view(world, successor)).equals(fresh)).toBe(true);
});

test.each([
  ['is deleted', '/a/b', (world) => rmSync(world.device.tree.diskPath('/a/b/x.jpg'))],
  ['loses its folder', '/a', (world) => rmSync(world.device.tree.diskPath('/a/b'), { recursive: true })],
  ['is forbidden', '/a', (world) => world.device.set({ forbidden: { owner: ['/a'] } })],
])('a cached file that %s is dropped at the next listing', async (_, folder, change) => {
  const world = await start({ '/a/b/x.jpg': before, '/ab/y.jpg': after });
  const [gone, other] = [await world.entry('/a/b/x.jpg'), await world.entry('/ab/y.jpg')];
  for (const entry of [gone, other]) await view(world, entry);
  await world.list('/');
  expect(world.engine.content.mark(gone)).toBe('cached');
  change(world);
  await world.engine.listings.refresh(world.place(folder));
  await until(() => diskUse(world) === after.length);
  expect(world.engine.content.recents.getState().items.map((item) => item.entry)).toEqual([other]);
});

test('an item opened from Recent shows at once and is checked behind the viewer', async () => {
  const world = await start({ '/a/x.jpg': before });
  const entry = await world.entry('/a/x.jpg');
  await view(world, entry);
  world.device.tree.put('/a/x.jpg', after);
  world.device.set({ delayMs: 60_000 });
  const opened = await world.engine.content.open(entry, { recheck: true });
  expect((await bytesOf(opened)).equals(before)).toBe(true);
  world.device.set({ delayMs: 0 });
  expect((await view(world, await until(() => opened.state.getState().replacedBy))).equals(after)).toBe(true);
});

test('a file with neither date nor ETag is refetched online, and opens from the cache offline', async () => {
  const world = await start({ '/a/x.jpg': before }, { device: { sendsDates: false, sendsEtags: false } });
  const entry = await world.entry('/a/x.jpg');
  await view(world, entry);
  world.device.tree.put('/a/x.jpg', after);
  expect((await view(world, entry)).equals(after)).toBe(true);
  world.simulate.setNetwork('none');
  expect((await view(world, entry)).equals(after)).toBe(true);
});

test('a server that spells its ETag another way in replies is asked once, with no reply left open', async () => {
  const world = await start({ '/a/x.pdf': before });
  const entry = await world.entry('/a/x.pdf');
  world.device.clearLog();
  world.device.set({
    intercept: ({ method }, response) =>
      method === 'GET' &&
      Boolean(response.writeHead(200, { ETag: '"other"', 'Content-Length': before.length }).end(before)),
  });
  expect((await view(world, entry)).equals(before)).toBe(true);
  expect(world.device.requests.map(({ method }) => method)).toEqual(['GET', 'PROPFIND', 'GET']);
});

test('a reply for other offsets than were asked is refused', async () => {
  const world = await start({ '/a/x.pdf': before });
  const entry = await world.entry('/a/x.pdf');
  world.device.set({
    intercept(logged, response) {
      response
        .writeHead(206, { 'Content-Range': `bytes 10-19/${before.length}`, 'Content-Length': 10 })
        .end(before.subarray(10, 20));
      return true;
    },
  });
  await expect(view(world, entry)).rejects.toMatchObject({ code: 'malformed' });
});
