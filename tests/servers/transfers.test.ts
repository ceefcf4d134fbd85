import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, statfsSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { startApache, startNginx, startRclone } from '../../tools/servers';
import { requireProgram } from '../../tools/servers/programs';
import { IS_ROOT } from '../../tools/servers/site';
import { PASSWORDS } from '../../tools/stand-in/behaviour';
import { filesUnder, hashOf, hashOfFile, MIB, noise } from '../support/transfers';
import { until } from '../support/until';
import { startWorld } from '../support/world';

const film = noise('film', 24 * MIB);
const cleanUps: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

/** A real server whose `/Share` holds `old.txt`, and a phone that is logged in to it. */
async function setUp(startServer, { diskBytes = 0, extra = [] as string[] } = {}) {
  const root = mkdtempSync(join(tmpdir(), 'homeshelf-transfers-'));
  cleanUps.push(() => rmSync(root, { recursive: true }));
  if (diskBytes > 0) {
    if (!IS_ROOT) throw new Error('This test mounts a small tmpfs, so it needs root.');
    execFileSync(requireProgram('mount', 'mount (Debian)'), ['-t', 'tmpfs', '-o', `size=${diskBytes}`, 'tmpfs', root]);
    cleanUps.push(() => execFileSync(requireProgram('umount', 'mount (Debian)'), ['--lazy', root]));
  }
  const disk = (path = '') => join(root, 'Share', path);
  mkdirSync(disk());
  writeFileSync(disk('old.txt'), 'old');
  const server = await startServer({ root, extra });
  cleanUps.push(() => server.close());

  // Once `sentBytes` reaches `hangAt`, the phone sends no more until the connection is closed.
  const link = { sentBytes: 0, hangAt: Infinity, hanging: false };
  const world = await startWorld({
    adapt: (platform) => {
      const onClose = new Map<number, () => void>();
      return {
        ...platform,
        sockets: {
          ...platform.sockets,
          async writeFromFile(handle, path, offset, length, timeoutMs) {
            link.hanging = link.sentBytes >= link.hangAt;
            if (link.hanging) await new Promise<void>((resume) => onClose.set(handle, resume));
            await platform.sockets.writeFromFile(handle, path, offset, length, timeoutMs);
            link.sentBytes += length;
          },
          close: (handle) => platform.sockets.close(handle).then(() => onClose.get(handle)?.()),
        },
      };
    },
  });
  cleanUps.push(() => world.stop());
  const form = { address: server.address };
  const certificates = await world.engine.devices.inspect(form);
  const { id } = await world.engine.devices.add({ ...form, certificates, user: 'owner', password: PASSWORDS.owner });
  world.login = { deviceId: id, user: 'owner' };

  const queue = async (name: string, bytes: Uint8Array | string) =>
    (await world.engine.transfers.upload([world.simulate.file({ name, bytes })], world.place('/Share'), 'manual'))[0];
  return {
    world,
    link,
    root,
    disk,
    queue,
    upload: async (name: string, bytes: Uint8Array | string) =>
      world.engine.transfers.settled(await queue(name, bytes)),
    files: () => filesUnder(disk()),
    texts: () => Object.fromEntries(filesUnder(disk()).map((path) => [path, readFileSync(disk(path), 'utf8')])),
  };
}

describe.each([
  { name: 'Apache', start: startApache, resumes: true },
  { name: 'nginx', start: startNginx, resumes: false },
  { name: 'rclone', start: startRclone, resumes: false },
])('$name', ({ start, resumes }) => {
  test('uploads land under their own names, and clashes are numbered', async () => {
    const { upload, texts } = await setUp(start);
    const names = ['a+b.txt', 'a b.txt', 'Pack #1.mp4', 'v%20.txt', '100%.pdf', 'a&b;c.jpg', '写真.jpg'];
    await Promise.all(names.map((name) => upload(name, name)));
    await upload('empty', '');
    await Promise.all([upload('old.txt', 'one'), upload('old.txt', 'two')]);

    const { 'old-1.txt': first, 'old-2.txt': second, ...rest } = texts();
    expect([first, second].sort()).toEqual(['one', 'two']);
    expect(rest).toEqual({ ...Object.fromEntries(names.map((name) => [name, name])), empty: '', 'old.txt': 'old' });
  });

  test(`T1: after three kills an upload ${resumes ? 'resumes' : 'starts over'}, with one staged copy at most`, async () => {
    const { world, link, queue, files, disk } = await setUp(start);
    link.hangAt = 6 * MIB;
    const id = await queue('film.mp4', film);
    // rclone may still hold the killed request's lock. The queue would try again after 10 s.
    const stateNow = () => {
      const { state, error } = world.engine.transfers.state.getState().transfers[0];
      if (state === 'failed' && error.includes('locked')) world.engine.transfers.retry(id);
      return state;
    };
    for (const nextHang of [12 * MIB, 18 * MIB, Infinity]) {
      await until(() => stateNow() && link.hanging);
      await world.restart({
        kill: true,
        async between() {
          await until(
            () =>
              files()
                .filter((name) => name !== `~homeshelf-${id}.staged`)
                .join() === 'old.txt',
          );
          Object.assign(link, { hangAt: nextHang, hanging: false });
        },
      });
    }
    await until(() => stateNow() === 'done');

    expect(files()).toEqual(['film.mp4', 'old.txt']);
    expect(hashOfFile(disk('film.mp4'))).toBe(hashOf(film));
    expect(link.sentBytes < film.length + 18 * MIB).toBe(resumes);
  });

  test('a cancelled upload is never listed, and leaves nothing', async () => {
    const { world, link, queue, files } = await setUp(start);
    link.hangAt = 6 * MIB;
    const id = await queue('film.mp4', film);
    await until(() => link.hanging);
    expect((await world.list('/Share')).map(({ name }) => name)).toEqual(['old.txt']);
    await world.engine.transfers.cancel(id);
    await until(() => files().join() === 'old.txt');
  });

  test('new folder, rename and delete overwrite nothing', async () => {
    const { world, upload, texts } = await setUp(start);
    const actions = world.engine.fileActions;
    await upload('a #1.txt', 'new');
    await actions.createFolder(world.place('/Share'), 'Trips');
    const [file, folder] = [await world.entry('/Share/a #1.txt'), await world.entry('/Share/Trips')];
    for (const taken of ['Trips', 'old.txt']) {
      await expect(actions.createFolder(world.place('/Share'), taken)).rejects.toThrow('already exists');
      await expect(actions.rename(file, taken)).rejects.toThrow('already exists');
    }
    await expect(actions.rename(folder, 'old.txt')).rejects.toThrow('already exists');
    await actions.rename(file, '100% ü.txt');
    expect(texts()).toEqual({ '100% ü.txt': 'new', 'old.txt': 'old' });

    await actions.createFolder(folder, 'Rome');
    await actions.rename(folder, 'Trips & more');
    const renamed = await world.entry('/Share/Trips & more');
    expect(await actions.countItems(renamed)).toBe(1);
    await actions.delete(renamed);
    await actions.delete(await world.entry('/Share/100% ü.txt'));
    expect((await world.list('/Share')).map(({ name }) => name)).toEqual(['old.txt']);
    expect(texts()).toEqual({ 'old.txt': 'old' });
  });

  test('a full disk gives "Device full", keeps the old file and gets its room back', async () => {
    const { upload, files, texts, root } = await setUp(start, { diskBytes: 4 * MIB });
    const freeBlocks = statfsSync(root).bfree;
    await expect(upload('old.txt', film)).rejects.toThrow('Device full');
    await until(() => files().length === 1 && statfsSync(root).bfree === freeBlocks);
    await upload('small.txt', 'small');
    expect(texts()).toEqual({ 'old.txt': 'old', 'small.txt': 'small' });
  });

  test('T2, T3: backup makes its folders, numbers a clash, and finds its own files again', async () => {
    const { world, texts } = await setUp(start);
    const createdAt = new Date(2024, 2, 15).getTime();
    for (const bytes of ['one', 'two']) world.simulate.photos.add({ name: 'IMG.JPG', bytes, createdAt });
    const backUp = async () => {
      await world.engine.backup.configure({ destination: world.place('/Share') });
      await world.engine.backup.enable(true);
      await until(() => world.engine.backup.state.getState().backedUpCount === 2);
    };
    await backUp();
    const before = texts();
    expect(Object.keys(before)).toEqual(['2024/03/IMG-1.JPG', '2024/03/IMG.JPG', 'old.txt']);

    await world.engine.backup.eraseDevice(world.login.deviceId);
    expect(world.engine.backup.state.getState().backedUpCount).toBe(0);
    await backUp();
    expect(texts()).toEqual(before);
  });

  test('a file just uploaded downloads for offline use', async () => {
    const { world, upload } = await setUp(start);
    await upload('film.mp4', film);
    const entry = await world.entry('/Share/film.mp4');
    await world.engine.transfers.settled(await world.engine.transfers.keep(entry));
    expect(hashOfFile(world.engine.offline.pathOf(world.engine.offline.find(entry)!))).toBe(hashOf(film));
  });
});

test("a file over Apache's request limit passes in pieces", async () => {
  const { upload, disk } = await setUp(startApache, { extra: [`LimitRequestBody ${130 * MIB}`] });
  const large = noise('large', 140 * MIB);
  await upload('large.bin', large);
  expect(hashOfFile(disk('large.bin'))).toBe(hashOf(large));
});
