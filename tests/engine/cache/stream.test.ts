import { layoutOf } from '@/lib/stream/layout';
import { Link } from '@/lib/stream/link';

import { until } from '../../support/until';
import { KB, MB, noise, play, view, worlds } from './support';

const start = worlds();
const ranges = (world) =>
  world.device.requests.filter((request) => request.method === 'GET').map((request) => request.headers.range);

function box(type, size) {
  const head = Buffer.alloc(16);
  head.writeUInt32BE(size < 2 ** 32 ? size : 1);
  head.write(type, 4);
  if (size >= 2 ** 32) head.writeBigUInt64BE(BigInt(size), 8);
  return head;
}

test('S2: a tap on a 200 MB MP4 fetches its head and exactly its index, before the player asks', async () => {
  const world = await start();
  const [size, index] = [200 * MB, noise(1, 300 * KB)];
  const indexAt = size - index.length;
  world.device.tree.putSparse('/v/x.mp4', size, [
    [0, box('ftyp', 16)],
    [16, box('mdat', indexAt - 16)],
    [indexAt, index],
  ]);
  const opened = await world.engine.content.open(await world.entry('/v/x.mp4'));
  await until(() => world.device.fileBytes() === 16 + 512 * KB + index.length);
  expect(ranges(world).some((range) => range.startsWith(`bytes=${indexAt}-`))).toBe(true);
  expect((await play(opened.url, { start: indexAt })).bytes.equals(index)).toBe(true);
  await play(opened.url, { start: 32, end: 200 * KB });
  expect(world.device.fileBytes()).toBeLessThan(3_000_000);
});

test("an MP4's index is fetched before more frames, even while a player waits for those", async () => {
  const world = await start({}, { device: { bytesPerSecond: 4_000_000 } });
  const indexAt = 48 * MB;
  world.device.tree.putSparse('/v/x.mp4', 50 * MB, [
    [0, box('ftyp', 16)],
    [16, box('mdat', indexAt - 16)],
  ]);
  await view(world, await world.entry('/v/x.mp4'), { start: 0, end: 300 * KB });
  const inIndex = ranges(world).map((range) => Number(/\d+/.exec(range)) >= indexAt);
  expect(inIndex.slice(1, inIndex.lastIndexOf(true))).not.toContain(false);
  expect(inIndex.at(-1)).toBe(false);
});

test('S3: a seek in a 5 GB file asks from that very offset, also past 4 GiB', async () => {
  const world = await start();
  const size = 5_000_000_000;
  const offsets = [size * 0.15 + 1, 2 ** 32 + 12_345];
  world.device.tree.putSparse(
    '/v/x.mkv',
    size,
    offsets.map((offset, i) => [offset, noise(i, 100 * KB)]),
  );
  const opened = await world.engine.content.open(await world.entry('/v/x.mkv'));
  await until(() => world.device.fileBytes() === 512 * KB);
  for (const [i, offset] of offsets.entries()) {
    world.device.clearLog();
    const { bytes, headers } = await play(opened.url, { start: offset, end: offset + 100 * KB });
    expect(bytes.equals(noise(i, 100 * KB))).toBe(true);
    expect(headers['content-range']).toBe(`bytes ${offset}-${offset + 100 * KB - 1}/${size}`);
    expect(ranges(world)[0]).toMatch(new RegExp(`^bytes=${offset}-`));
  }
});

test('a seek far into a request that hangs gets a request of its own', async () => {
  const film = noise(1, 32 * MB);
  const world = await start({ '/v/x.mkv': film });
  const opened = await world.engine.content.open(await world.entry('/v/x.mkv'));
  const link = jest.spyOn(Link.prototype, 'pieceBytes', 'get').mockReturnValue(4 * MB);
  const window = jest.spyOn(Link.prototype, 'windowBytes', 'get').mockReturnValue(100 * KB);
  world.device.set({ intercept: ({ headers }) => headers.range?.startsWith(`bytes=${8 * MB}-`) });
  const first = play(opened.url, { start: 8 * MB, end: 8 * MB + 1 });
  await until(() => ranges(world).includes(`bytes=${8 * MB}-${12 * MB - 1}`));
  const { bytes } = await play(opened.url, { start: 11 * MB, end: 11 * MB + KB });
  expect(bytes.equals(film.subarray(11 * MB, 11 * MB + KB))).toBe(true);
  opened.release();
  await first;
  for (const spy of [link, window]) spy.mockRestore();
});

test('S4: sizes at the edges of a request give exact bytes and no 416', async () => {
  const sizes = [0, 1, ...[256 * KB, 512 * KB, MB].flatMap((size) => [size - 1, size, size + 1])];
  const files = Object.fromEntries(
    sizes.flatMap((size) => ['mp4', 'pdf'].map((type) => [`/s/${size}.${type}`, noise(size, size)])),
  );
  const world = await start(files);
  for (const entry of await world.list('/s'))
    expect((await view(world, entry, { start: 0 })).equals(files[entry.path])).toBe(true);
  expect(world.device.requests.filter((request) => request.status === 416)).toEqual([]);
});

test('S5: a server that ignores Range gives right bytes at every offset, without a download for each piece', async () => {
  const film = noise(1, 24 * MB);
  const world = await start({ '/v/x.mp4': film }, { device: { ignoreRange: true } });
  const opened = await world.engine.content.open(await world.entry('/v/x.mp4'));
  for (const offset of [20 * MB + 1, 3 * MB - 7, film.length - 5]) {
    const { bytes } = await play(opened.url, { start: offset, end: offset + 5 });
    expect(bytes).toEqual(film.subarray(offset, offset + 5));
  }
  world.device.clearLog();
  expect((await play(opened.url)).bytes.equals(film)).toBe(true);
  expect(ranges(world).length).toBeLessThanOrEqual(3);
});

test('with Range ignored and the phone full, a paused player does not hold up a seek', async () => {
  const film = noise(1, 48 * MB);
  const world = await start({ '/v/x.mp4': film }, { device: { ignoreRange: true } });
  const entry = await world.entry('/v/x.mp4');
  world.simulate.setDiskFull(true);
  const opened = await world.engine.content.open(entry);
  let sought;
  const seek = () => (sought ??= world.platform.sleep(500).then(() => play(opened.url, { start: 47 * MB })));
  await play(opened.url, { onData: () => seek().then(() => 'hang up') });
  expect((await sought).bytes.equals(film.subarray(47 * MB))).toBe(true);
});

test.each([
  ['sends shorter ranges than asked', { maxRangeBytes: 70_001 }],
  ['cuts every reply', { cutAfterBytes: 100_000 }],
])('a server that %s still gives the whole file', async (_, device) => {
  const bytes = noise(1, 2 * MB);
  const world = await start({ '/v/x.mp4': bytes, '/v/x.pdf': bytes }, { device });
  for (const entry of await world.list('/v')) expect((await view(world, entry)).equals(bytes)).toBe(true);
});

test('S7: a film goes on over the remote route when the local one stalls', async () => {
  const film = noise(1, 48 * MB);
  const world = await start({ '/v/x.mp4': film }, { routes: true });
  const bytes = await view(world, await world.entry('/v/x.mp4'), { onData: () => void world.routes.local.stall() });
  expect(bytes.equals(film)).toBe(true);
  expect(world.engine.devices.state.getState().devices[0].reachability).toBe('remote');
});

test('a film goes on when the phone moves from Wi-Fi to cellular', async () => {
  const film = noise(1, 48 * MB);
  const world = await start({ '/v/x.mp4': film });
  const onData = () => void (world.simulate.network === 'wifi' && world.simulate.setNetwork('cellular'));
  expect((await view(world, await world.entry('/v/x.mp4'), { onData })).equals(film)).toBe(true);
});

test('S8: the next track plays from its old URL after the listener is closed', async () => {
  const world = await start({ '/m/1.mp3': noise(1, MB), '/m/2.mp3': noise(2, MB) });
  const queue = await Promise.all(
    (await world.list('/m')).map((entry) => world.engine.content.open(entry, { intent: 'queued' })),
  );
  expect(world.device.fileBytes()).toBe(0);
  expect((await play(queue[0].url, { onData: () => world.simulate.dropListeners() })).whole).toBe(true);
  expect((await until(() => play(queue[1].url))).bytes.equals(noise(2, MB))).toBe(true);
});

test('the stream server answers only GET and HEAD, for an open item, under its token', async () => {
  const world = await start({ '/v/secret name.mp4': noise(1, 100) });
  const opened = await world.engine.content.open(await world.entry('/v/secret name.mp4'));
  expect(opened.url).toMatch(/^http:\/\/127\.0\.0\.1:\d+\/[0-9a-f]{32}\/\d+\.mp4$/);
  expect(await play(opened.url, { method: 'HEAD' })).toMatchObject({
    status: 200,
    headers: { 'content-length': '100' },
  });
  expect((await play(opened.url, { method: 'DELETE' })).status).toBe(405);
  expect((await play(opened.url, { start: 100 })).status).toBe(416);
  expect((await play(opened.url.replace(/[0-9a-f]{32}/, '0'.repeat(32)))).status).toBe(404);
  opened.release();
  expect((await play(opened.url)).status).toBe(404);
});

test('under 1% of a stream passes through JavaScript', async () => {
  const world = await start({ '/v/x.mp4': noise(1, 16 * MB) });
  const entry = await world.entry('/v/x.mp4');
  const before = world.simulate.counters.scriptBytes;
  await view(world, entry);
  expect(world.simulate.counters.scriptBytes - before).toBeLessThan(0.01 * 16 * MB);
});

describe('layout', () => {
  test('an MP4 with its index first needs no tail', () => {
    expect(layoutOf(Buffer.concat([box('ftyp', 16), box('moov', 9000)]), MB)).toEqual({ framesAt: 9016, tail: null });
  });

  test('an MP4 past 4 GiB has its index after its frames', () => {
    const { tail } = layoutOf(Buffer.concat([box('ftyp', 16), box('mdat', 5e9)]), 5e9 + 1016);
    expect(tail).toEqual({ start: 5e9 + 16, end: 5e9 + 1016 });
  });

  test('Matroska names its cues in the seek head', () => {
    const head = Buffer.from(
      '1a45dfa380' + '1853806701ffffffffffffff' + '114d9b7490' + '4dbb8d' + '53ab841c53bb6b' + '53ac830f0000',
      'hex',
    );
    expect(layoutOf(head, MB).tail).toEqual({ start: 17 + 0x0f0000, end: MB });
  });

  test('any other start gives ranges within the file', () => {
    for (let seed = 0; seed < 500; seed++) {
      const head = Buffer.concat([
        Buffer.from(['', '1a45dfa38018538067', '000000106674797000'][seed % 3], 'hex'),
        noise(seed, seed),
      ]);
      const { framesAt, tail } = layoutOf(head, MB);
      expect(Math.max(framesAt, tail?.start ?? 0, tail?.end ?? 0)).toBeLessThanOrEqual(MB);
    }
  });
});
