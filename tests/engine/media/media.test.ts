import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { load as readExif } from 'exifreader';

import { labelledPhoto, labelOf } from '../../../tools/servers/minidlna-photos';
import { until } from '../../support/until';
import { startWorld } from '../../support/world';

const BLANK = Buffer.from([0xff, 0xd8, 0xff, 0xd9]);
const DATE = Date.UTC(2026, 0, 1);

let world;
afterEach(() => {
  jest.restoreAllMocks();
  return world.stop();
});

const put = (path, label, options = {}) =>
  world.device.tree.put(path, labelledPhoto(BLANK, label, options), { modifiedAt: DATE, ...options });
const watch = (path) => world.engine.media.watch(world.place(path));
const thumbnail = (entry, signal = new AbortController().signal) => world.engine.media.thumbnail(entry, signal);
const bytesAt = (url) => readFileSync(fileURLToPath(url));
const label = async (entry) => {
  const url = await thumbnail(entry);
  return url && labelOf(bytesAt(url));
};
const sent = (method) => world.device.requests.filter((request) => request.method === method);
const pictureRequests = () => sent('GET').filter(({ path }) => path.endsWith('.jpg'));
const answer = async ({ state }) =>
  (await until(() => state.getState().dlnaEnabled !== null && state.getState())).dlnaEnabled;

async function album(count) {
  for (let index = 0; index < count; index++) put(`/Photos/${index}.jpg`, `${index}.jpg`, { padding: index });
  const entries = await world.list('/Photos');
  watch('/Photos');
  return entries;
}

describe.each([
  ['from DLNA', true],
  ['read directly', false],
])('thumbnails %s', (_, dlna) => {
  beforeEach(async () => (world = await startWorld({ dlna })));

  test('C1: a photo replaced at the same size and date gets a new thumbnail under a new URL', async () => {
    put('/Photos/a.jpg', 'old');
    const before = await thumbnail(await world.entry('/Photos/a.jpg'));
    expect(labelOf(bytesAt(before))).toBe('old');
    put('/Photos/a.jpg', 'new');
    const entry = await world.entry('/Photos/a.jpg');
    expect(world.engine.media.cachedThumbnail(entry)).toBeNull();
    expect(await label(entry)).toBe('new');
    expect(await thumbnail(entry)).not.toBe(before);
  });

  test('C6: 2,500 thumbnails down and back up are each right, and fetched once', async () => {
    const entries = await album(2500);
    const screens = Array.from({ length: 250 }, (_, index) => entries.slice(index * 10, index * 10 + 14));
    for (const screen of [...screens, ...[...screens].reverse()]) {
      expect(await Promise.all(screen.map(label))).toEqual(screen.map(({ name }) => name));
    }
    expect(pictureRequests()).toHaveLength(2500);
  }, 180_000);

  test('they are there after a restart with no network', async () => {
    const [entry] = await album(1);
    await thumbnail(entry);
    world.simulate.setNetwork('none');
    await world.restart();
    expect(watch('/Photos').state.getState().dlnaEnabled).toBe(true);
    expect(await label(entry)).toBe('0.jpg');
  });

  test('rows share a fetch, few run at once, and rows that scrolled away are never fetched', async () => {
    const entries = await album(40);
    let open;
    const gate = new Promise((resolve) => (open = resolve));
    world.device.set({ intercept: ({ path }) => path.endsWith('.jpg') && gate });
    const scrolled = new AbortController();
    const gone = Promise.allSettled(entries.slice(0, 39).map((entry) => thumbnail(entry, scrolled.signal)));
    const staying = Promise.all([entries[20], entries[39], entries[39]].map(label));
    await until(() => pictureRequests().length === 6);
    scrolled.abort();
    expect(new Set((await gone).map(({ reason }) => reason.code))).toEqual(new Set(['cancelled']));
    open();
    expect(await staying).toEqual(['20.jpg', '39.jpg', '39.jpg']);
    expect(pictureRequests()).toHaveLength(8);
  });
});

describe('reading directly', () => {
  beforeEach(async () => (world = await startWorld()));

  test("takes one small read, and keeps the photo's orientation", async () => {
    put('/Photos/a.jpg', 'a', { padding: 5_000_000, orientation: 6 });
    const jpeg = bytesAt(await thumbnail(await world.entry('/Photos/a.jpg')));
    expect([labelOf(jpeg), readExif(jpeg).Orientation.value]).toEqual(['a', 6]);
    expect([sent('GET').length, world.device.fileBytes()]).toEqual([1, 66 * 1024]);
  });

  test.each([{ ignoreRange: true }, { maxRangeBytes: 50 }])('works on a server with %j', async (habit) => {
    world.device.set(habit);
    put('/Photos/a.jpg', 'a', { padding: 300 });
    expect(await label(await world.entry('/Photos/a.jpg'))).toBe('a');
  });

  test('asks once for a JPEG that has none, and never for other files', async () => {
    for (const [name, content] of [
      ['a.jpg', BLANK],
      ['b.jpg', 'text'],
      ['c.jpg', ''],
      ['d.png', 'x'],
      ['e.mp4', 'x'],
    ]) {
      world.device.tree.put(`/Photos/${name}`, content);
    }
    const entries = await world.list('/Photos');
    for (const entry of [...entries, ...entries]) expect(await thumbnail(entry)).toBeNull();
    expect(sent('GET').map(({ path }) => path)).toEqual(['/Photos/a.jpg', '/Photos/b.jpg']);
  });

  test.each([true, false])(
    "never stores a newer file's thumbnail under the old version (ETags: %s)",
    async (sendsEtags) => {
      world.device.set({ sendsEtags });
      put('/Photos/a.jpg', 'old');
      const entry = await world.entry('/Photos/a.jpg');
      put('/Photos/a.jpg', 'new', { modifiedAt: DATE + 60_000 });
      await expect(thumbnail(entry)).rejects.toMatchObject({ code: 'changed' });
    },
  );

  test("C7: a user never sees another's thumbnail", async () => {
    world.device.set({ sendsEtags: false });
    put('/home/a.jpg', 'own', { user: 'owner' });
    put('/home/a.jpg', 'mem', { user: 'member' });
    expect(await label(await world.entry('/home/a.jpg'))).toBe('own');
    await world.switchUser('member');
    const entry = await world.entry('/home/a.jpg');
    expect(world.engine.media.cachedThumbnail(entry)).toBeNull();
    expect(await label(entry)).toBe('mem');
  });
});

describe('a media server', () => {
  beforeEach(async () => (world = await startWorld({ dlna: true })));

  test('is asked per folder, and a refresh sees sharing switched', async () => {
    put('/Photos/a.jpg', 'a');
    put('/Archive/Photos/b.jpg', 'b', { padding: 9 });
    const views = ['/', '/Photos', '/Archive', '/Archive/Photos'].map(watch);
    expect(await Promise.all(views.map(answer))).toEqual([true, true, false, false]);
    expect(await label(await world.entry('/Archive/Photos/b.jpg'))).toBeNull();
    const entry = await world.entry('/Photos/a.jpg');
    expect(await label(entry)).toBe('a');

    world.device.set({ dlnaOff: ['/Photos'] });
    views.forEach((view) => view.refresh());
    await until(() => views.map(({ state }) => state.getState().dlnaEnabled).join() === 'true,false,true,true');
    expect(await label(entry)).toBeNull();
  });

  test('is no reason to ask for a forbidden share a second time', async () => {
    put('/Photos/a.jpg', 'a');
    world.device.set({ forbidden: { owner: ['/Archive'] }, dlnaOff: ['/Archive'] });
    world.device.tree.put('/Archive/Photos/c.jpg', BLANK);
    const { state } = world.engine.listings.watch(world.place('/Archive/Photos'));
    await until(() => state.getState().error);
    expect(await answer(watch('/Archive/Photos'))).toBe(false);
    expect(sent('PROPFIND').filter(({ path }) => path === '/Archive/Photos')).toHaveLength(1);
  });

  test('that hangs does not delay the listing', async () => {
    put('/Photos/a.jpg', 'a');
    world.device.set({ intercept: ({ service }) => service === 'dlna' });
    const view = watch('/Photos');
    expect(await world.list('/Photos')).toHaveLength(1);
    expect(view.state.getState().dlnaEnabled).toBeNull();
  });

  test.each([
    [401, ''],
    [502, ''],
    [200, '<html><body>Log in</body></html>'],
    [200, '<root><dev'],
  ])('that answers %i %j shares nothing, and is not pestered', async (status, body) => {
    world.device.set({ intercept: ({ service }, reply) => service === 'dlna' && !!reply.writeHead(status).end(body) });
    const entries = await album(5);
    for (const entry of entries) expect(await thumbnail(entry)).toBeNull();
    expect(await answer(watch('/Photos'))).toBe(false);
    expect(sent('GET')).toHaveLength(1);
    expect(await world.list('/Photos')).toHaveLength(5);
  });

  test('is read only where the rows on screen are, even when it returns short pages', async () => {
    world.device.set({ dlnaPageSize: 40 });
    const entries = await album(2000);
    const screen = entries.slice(1500, 1512);
    expect(await Promise.all(screen.map(label))).toEqual(screen.map(({ name }) => name));
    expect(sent('POST').length).toBeLessThan(10);
  });

  test('has files of one size told apart by title, and a tie gets no thumbnail', async () => {
    for (const name of ['a.jpg', 'b.jpg', 'twin.jpg', 'twin.jpeg']) put(`/Photos/${name}`, name[0]);
    put('/Photos/c.png', 'c');
    expect(await Promise.all((await world.list('/Photos')).map(label))).toEqual(['a', 'b', null, null, null]);
  });

  test('gives thumbnails to a file added while its folder is open', async () => {
    const [first] = await album(1);
    await thumbnail(first);
    put('/Photos/new.jpg', 'new', { padding: 50 });
    expect(await label(await world.entry('/Photos/new.jpg'))).toBe('new');
  });

  test("that rebuilds its index while the folder is open never supplies another photo's thumbnail", async () => {
    const entries = await album(10);
    await thumbnail(entries[0]);
    world.device.rebuildMediaIndex();
    const now = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => now() + 4000);
    expect(await Promise.all(entries.map(label))).toEqual(entries.map(({ name }) => name));
  });
});
