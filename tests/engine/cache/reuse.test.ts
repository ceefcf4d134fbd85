import { appendFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { until } from '../../support/until';
import { bytesOf, diskUse, filesIn, KB, keep, MB, noise, play, view, worlds } from './support';

const start = worlds();
const film = noise(1, 6 * MB);
const photo = noise(2, 300 * KB);
const paper = noise(3, 500 * KB);
const files = { '/a/film.mp4': film, '/a/photo.jpg': photo, '/a/paper.pdf': paper };

test('a replayed film and a reopened PDF ask the device nothing, also after a restart', async () => {
  const world = await start(files);
  const entries = await world.list('/a');
  for (const entry of entries) expect((await view(world, entry)).equals(files[entry.path])).toBe(true);
  expect(world.device.fileBytes()).toBe(film.length + photo.length + paper.length);

  await world.restart();
  world.device.clearLog();
  for (const entry of entries) {
    expect(world.engine.content.mark(entry)).toBe('cached');
    expect((await view(world, entry)).equals(files[entry.path])).toBe(true);
  }
  expect(world.device.requests).toEqual([]);
  await until(() => world.engine.settings.state.getState().savedBytes === film.length + photo.length + paper.length);
  expect(world.engine.content.recents.getState().items.map((item) => item.entry.name)).toEqual([
    'photo.jpg',
    'paper.pdf',
    'film.mp4',
  ]);
});

test('a partly cached film plays what it has offline, says why it stopped, and goes on when the network is back', async () => {
  const long = noise(4, 40 * MB);
  const world = await start({ '/a/long.mkv': long });
  const entry = await world.entry('/a/long.mkv');
  await view(world, entry, { start: 0, end: MB });
  expect(world.engine.content.mark(entry)).toBe('partial');

  world.simulate.setNetwork('none');
  const opened = await world.engine.content.open(entry);
  const playing = play(opened.url);
  const problem = await until(() => opened.state.getState().problem);
  expect(problem.code).toBe('not-cached');
  world.simulate.setNetwork('wifi');
  expect((await playing).bytes.equals(long)).toBe(true);
  expect(opened.state.getState().problem).toBeNull();
});

test('readers of the same bytes share one fetch', async () => {
  const world = await start(files);
  const entries = await world.list('/a');
  const all = [...entries, ...entries, ...entries];
  const results = await Promise.all(all.map((entry) => view(world, entry)));
  results.forEach((bytes, index) => expect(bytes.equals(files[all[index].path])).toBe(true));
  expect(world.device.fileBytes()).toBe(film.length + photo.length + paper.length);
});

test('keeping a film offline reuses its cached bytes, and frees them', async () => {
  const world = await start(files);
  const entry = await world.entry('/a/film.mp4');
  await view(world, entry);
  world.device.clearLog();
  await keep(world, entry);
  expect(world.device.fileBytes()).toBe(0);
  expect(world.engine.content.mark(entry)).toBe('offline');
  await until(() => diskUse(world) === 0);
  expect((await view(world, entry, { start: 5, end: 3 * MB })).equals(film.subarray(5, 3 * MB))).toBe(true);
});

test('C3: after a purge, also mid-stream, the kept file opens, the viewed one is refetched, and the stream goes on', async () => {
  const long = noise(4, 40 * MB);
  const world = await start({ ...files, '/a/long.mp4': long });
  const [kept, viewed, streamed] = await Promise.all(
    ['paper.pdf', 'photo.jpg', 'long.mp4'].map((name) => world.entry(`/a/${name}`)),
  );
  await keep(world, kept);
  await view(world, viewed);

  let purged = false;
  const onData = (count) => {
    if (count > MB && !purged) world.purgeCache();
    purged ||= count > MB;
  };
  expect((await view(world, streamed, { onData })).equals(long)).toBe(true);
  await until(() => world.engine.content.mark(viewed) === 'none');
  expect((await view(world, viewed)).equals(photo)).toBe(true);
  world.simulate.setNetwork('none');
  expect((await view(world, kept)).equals(paper)).toBe(true);
});

test('C4: everything opens with no download after the data folder moves', async () => {
  const world = await start(files);
  const entries = await world.list('/a');
  await keep(world, entries[1]);
  for (const entry of entries) await view(world, entry);
  await world.restart({ move: true });
  world.device.clearLog();
  for (const entry of entries) expect((await view(world, entry)).equals(files[entry.path])).toBe(true);
  expect(world.device.requests).toEqual([]);
});

test('C5: clearing the cache stops no film and removes no offline item', async () => {
  const long = noise(4, 40 * MB);
  const world = await start({ ...files, '/a/long.mp4': long });
  const [kept, viewed, streamed] = await Promise.all(
    ['paper.pdf', 'photo.jpg', 'long.mp4'].map((name) => world.entry(`/a/${name}`)),
  );
  await keep(world, kept);
  await view(world, viewed);
  let clearing;
  const onData = (count) => (count > MB ? (clearing ??= world.engine.content.clear()) : undefined);
  expect((await view(world, streamed, { onData })).equals(long)).toBe(true);
  expect(world.engine.content.mark(viewed)).toBe('none');
  world.simulate.setNetwork('none');
  expect((await view(world, kept)).equals(paper)).toBe(true);
  await expect(view(world, viewed)).rejects.toMatchObject({ code: 'unreachable' });
});

test('C7: users of one device share no cached file, listing or recent item', async () => {
  const world = await start();
  const modifiedAt = new Date('2026-05-01T10:00:00Z');
  world.device.set({ sendsEtags: false });
  world.device.tree.put('/home/a.jpg', noise(1, 1000), { user: 'owner', modifiedAt });
  world.device.tree.put('/home/a.jpg', noise(2, 1000), { user: 'member', modifiedAt });
  const owners = await world.entry('/home/a.jpg');
  await view(world, owners);

  await world.switchUser('member');
  world.simulate.setNetwork('none');
  const members = { ...owners, user: 'member' };
  expect(await world.engine.listings.saved(world.place('/home'))).toBeNull();
  expect(world.engine.content.mark(members)).toBe('none');
  await expect(view(world, members)).rejects.toMatchObject({ code: 'unreachable' });
  expect(world.engine.content.recents.getState().items.map((item) => item.entry.user)).toEqual(['owner']);
  world.simulate.setNetwork('wifi');
  expect((await view(world, members)).equals(noise(2, 1000))).toBe(true);
});

test('C8: a start removes orphans, and treats short, long or missing files as misses', async () => {
  const world = await start(files);
  const entries = await world.list('/a');
  for (const entry of entries) await view(world, entry);
  const folder = join(world.platform.files.cacheDir, 'viewed');
  await world.restart({
    between() {
      const [first, second, third, ...rest] = filesIn(folder).filter((file) => /\/\d+-\d+$/.test(file));
      truncateSync(first, 100);
      rmSync(second);
      appendFileSync(third, 'damage');
      expect(rest).not.toEqual([]);
      truncateSync(
        filesIn(folder).find((file) => file.endsWith('.pdf')),
        7,
      );
      writeFileSync(join(folder, 'feedfacefeedface.jpg'), 'left by a kill');
    },
  });
  for (const entry of entries) expect((await view(world, entry)).equals(files[entry.path])).toBe(true);
  expect(diskUse(world)).toBe(film.length + photo.length + paper.length);
});

test('C10: a stream plays on, uncached, when the phone fills up; a document says so', async () => {
  const long = noise(4, 20 * MB);
  const world = await start({ ...files, '/a/long.mp4': long });
  const [streamed, document] = [await world.entry('/a/long.mp4'), await world.entry('/a/paper.pdf')];
  world.simulate.freeBytes = 3 * MB;
  expect((await view(world, streamed)).equals(long)).toBe(true);
  expect(diskUse(world)).toBeLessThanOrEqual(3 * MB);
  world.simulate.setDiskFull(true);
  await expect(view(world, document)).rejects.toThrow('Not enough space on phone');
});

test.each([
  ['deleted', (world) => rmSync(world.device.tree.diskPath('/a/film.mp4'))],
  ['forbidden', (world) => world.device.set({ forbidden: { owner: ['/a'] } })],
  ['half replaced', (world) => world.device.tree.put('/a/film.mp4', noise(9, MB))],
])('C11: an offline item still opens once it is %s on the device', async (_, change) => {
  const world = await start(files);
  await keep(world, await world.entry('/a/film.mp4'));
  change(world);
  await world.engine.listings.refresh(world.place('/a'));
  await world.restart();
  const [item] = world.engine.offline.state.getState().items;
  const opened = await world.engine.content.open(item.entry, { recheck: true });
  expect((await bytesOf(opened)).equals(film)).toBe(true);
});

test('C11: the kept copy opens where its newer version does not arrive', async () => {
  const world = await start(files);
  await keep(world, await world.entry('/a/paper.pdf'));
  world.device.tree.put('/a/paper.pdf', photo);
  const newer = await world.entry('/a/paper.pdf');
  world.device.set({ cutAfterBytes: 0 });
  expect((await view(world, newer)).equals(paper)).toBe(true);
  world.device.set({ cutAfterBytes: null });
  expect((await view(world, newer)).equals(photo)).toBe(true);
});

test('keeping a file with neither date nor ETag again fetches it again', async () => {
  const world = await start(files, { device: { sendsDates: false, sendsEtags: false } });
  const entry = await world.entry('/a/paper.pdf');
  await keep(world, entry);
  world.device.tree.put(entry.path, noise(9, paper.length));
  await keep(world, entry);
  expect((await view(world, entry)).equals(noise(9, paper.length))).toBe(true);
});

test('a kill right after a photo opened costs no second download', async () => {
  const world = await start(files);
  const entry = await world.entry('/a/photo.jpg');
  await world.engine.content.open(entry);
  await world.restart({ kill: true });
  expect((await view(world, entry)).equals(photo)).toBe(true);
  expect(world.device.fileBytes()).toBe(photo.length);
});

test('removing a row from the cache frees it and leaves the rest', async () => {
  const world = await start({ ...files, '/a/photo.jpg.jpg': paper });
  const entries = await world.list('/a');
  for (const entry of entries) await view(world, entry);
  await world.engine.content.remove(world.place('/a/photo.jpg'));
  expect(entries.map((entry) => world.engine.content.mark(entry))).toEqual(['cached', 'cached', 'none', 'cached']);
  await until(() => diskUse(world) === film.length + 2 * paper.length);
});

test('a film resumes where it was left, after a restart too', async () => {
  const world = await start(files);
  const entry = await world.entry('/a/film.mp4');
  await view(world, entry, { start: 0, end: 10 });
  world.engine.content.savePosition(entry, 42, 600);
  await world.restart();
  expect(world.engine.content.recents.getState().items[0].resume).toEqual({
    positionSeconds: 42,
    durationSeconds: 600,
  });
  world.engine.content.savePosition(entry, 599, 600);
  expect(world.engine.content.recents.getState().items[0].resume).toBeNull();
});
