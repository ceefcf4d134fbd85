import { writeFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import { Traffic } from '@/lib/traffic';
import { openTransfers } from '@/lib/transfers/transfers';

import { hashOf, hashOfFile, MIB, noise, transferWorlds } from '../../support/transfers';
import { until } from '../../support/until';

const { start, upload, transfer, transfers, reaches, disk, onDevice, onPhone, stagedBytes, requests } =
  transferWorlds();
const film = noise('film', 12 * MIB);
const refusePuts = ({ method }, response) => method === 'PUT' && !!response.writeHead(503).end();

/** Holds each sleep of 9 s or more until the test ends it. */
function heldSleeps() {
  const held: { ms: number; end(): void }[] = [];
  const adapt = (platform) => ({
    ...platform,
    sleep: (ms) => (ms < 9000 ? platform.sleep(ms) : new Promise<void>((end) => held.push({ ms, end }))),
  });
  return { held, adapt };
}

test('a failure is retried after 10 s, 60 s and 5 min, and then only by hand', async () => {
  const { held, adapt } = heldSleeps();
  const world = await start({ adapt, device: { intercept: refusePuts } });
  const id = await upload('a.txt', 'x');
  for (const [attempts, delay] of [10_000, 60_000, 300_000].entries()) {
    await until(() => transfer(id).state === 'failed' && transfer(id).attempts === attempts);
    expect(transfer(id).retryAt).not.toBeNull();
    expect(requests('PUT')).toHaveLength(attempts + 1);
    const due = held.splice(0).filter(({ ms }) => ms === delay);
    expect(due).not.toEqual([]);
    for (const { end } of due) end();
  }
  await until(() => transfer(id).state === 'failed' && transfer(id).attempts === 3);
  expect(transfer(id).retryAt).toBeNull();
  expect(requests('PUT')).toHaveLength(4);

  world.device.set({ intercept: null });
  await world.restart();
  expect(transfer(id).state).toBe('failed');
  world.engine.transfers.retry(id);
  await world.engine.transfers.settled(id);
  expect(onDevice()).toEqual(['a.txt']);
});

test('a due retry survives a restart', async () => {
  let restarted = false;
  const adapt = (platform) => ({
    ...platform,
    sleep: (ms) => platform.sleep(restarted && ms <= 10_000 ? Math.min(ms, 1000) : ms),
  });
  const world = await start({ adapt, device: { intercept: refusePuts } });
  const id = await upload('a.txt', 'x');
  await reaches(id, 'failed');
  world.device.set({ intercept: null });
  restarted = true;
  await world.restart();
  expect((await reaches(id, 'done')).attempts).toBe(1);
});

test('a forbidden folder is not retried by itself', async () => {
  const world = await start({ user: 'member' });
  world.device.tree.put('/Private/a.txt', 'x');
  const id = await upload('b.txt', 'x', '/Private');
  expect(await reaches(id, 'failed')).toMatchObject({ error: "Your account can't access this folder", retryAt: null });
});

test('a refused password holds the queue until the next login', async () => {
  const world = await start();
  world.device.set({ passwords: { owner: 'changed' } });
  const first = await upload('a.txt', 'x');
  await reaches(first, 'paused');
  world.device.clearLog();
  const second = await upload('b.txt', 'x');
  expect(transfer(second)).toMatchObject({ state: 'paused', error: 'Waiting for sign-in to the device' });
  expect(requests('PUT')).toEqual([]);

  await world.switchUser('owner');
  await until(() => onDevice().join() === 'a.txt,b.txt');
});

test('losing the network pauses, and its return resumes at no cost in attempts', async () => {
  const world = await start({ device: { stallAfterBytes: 2 * MIB } });
  const id = await upload('film.mp4', film);
  await until(() => stagedBytes() >= 3 * MIB);
  world.simulate.setNetwork('none');
  expect(transfer(id)).toMatchObject({ state: 'paused', error: 'Waiting for a network' });
  await expect(world.engine.transfers.settled(id)).rejects.toThrow('Waiting for a network');

  world.device.set({ stallAfterBytes: null });
  world.simulate.setNetwork('cellular');
  expect((await reaches(id, 'done')).attempts).toBe(0);
  expect(hashOfFile(disk('film.mp4'))).toBe(hashOf(film));
});

test('a move from Wi-Fi to cellular is no failure', async () => {
  const world = await start({ device: { stallAfterBytes: 2 * MIB } });
  const id = await upload('film.mp4', film);
  await until(() => stagedBytes() >= 3 * MIB);
  const settled = world.engine.transfers.settled(id);
  world.simulate.setNetwork('cellular');
  world.device.set({ stallAfterBytes: null });
  await settled;
  expect(hashOfFile(disk('film.mp4'))).toBe(hashOf(film));
});

test.each([
  ['six small ones', [7, 1, 6, 5, 4, 3, 2], [1, 6, 5, 4, 3, 2]],
  ['three over 1 MiB', [MIB + 4, MIB + 1, MIB + 3, MIB + 2, 9], [MIB + 1, MIB + 3, MIB + 2, 9]],
])('the smallest files start first, %s at a time', async (_, sizes, started) => {
  const world = await start();
  world.simulate.setNetwork('none');
  for (const size of sizes) await upload(`${size}.bin`, noise('n', size));
  world.simulate.setNetwork('wifi');
  const running = transfers().filter(({ state }) => state === 'running');
  expect(running.map(({ totalBytes }) => totalBytes)).toEqual(started);
  await until(() => transfers().every(({ state }) => state === 'done'));
});

test('an upload holds back while something on screen needs the link, and can be cancelled meanwhile', async () => {
  const world = await start();
  const { platform, devices, content, offline } = world.engine;
  await (world.engine.transfers as any).close();
  const traffic = new Traffic();
  const queue = await openTransfers({ platform, devices, content, offline, traffic, onUploaded() {} });
  let release;
  void traffic.urgently(() => new Promise((resolve) => (release = resolve)));
  const files = ['a.txt', 'b.txt'].map((name) => world.simulate.file({ name, bytes: name }));
  const [first, second] = await queue.upload(files, world.place('/Share'), 'manual');
  await until(() => requests('PROPFIND').filter(({ status }) => status === 207).length >= 2);
  await sleep(200);
  await queue.cancel(second);
  expect(requests('PUT')).toEqual([]);

  release();
  await queue.settled(first);
  expect(onDevice()).toEqual(['a.txt']);
});

test("another user's upload waits for that user", async () => {
  const world = await start();
  world.simulate.setNetwork('none');
  const id = await upload('a.txt', 'x');
  world.device.set({ stallAfterBytes: 0 });
  world.simulate.setNetwork('wifi');
  await world.switchUser('member');
  expect(transfer(id).state).toBe('paused');

  world.device.set({ stallAfterBytes: null });
  await world.switchUser('owner');
  await reaches(id, 'done');
  expect(new Set(requests('PUT').map(({ user }) => user))).toEqual(new Set(['owner']));
});

test('clear completed keeps what is unfinished, in order and across a kill, and strays are removed', async () => {
  const world = await start();
  await world.engine.transfers.settled(await upload('done.txt', 'x'));
  world.simulate.setNetwork('none');
  const [first, cancelled, last] = [await upload('1', '1'), await upload('2', '2'), await upload('3', '3')];
  await world.engine.transfers.cancel(cancelled);
  await world.engine.transfers.clearCompleted();
  writeFileSync(`${world.platform.files.dataDir}/transfers/stray`, 'x');
  await world.restart({ kill: true });

  expect(transfers().map(({ id }) => id)).toEqual([first, last]);
  expect(onPhone('transfers')).toEqual([first, last].sort());
});

test('unlinking a device erases its queue and outbox', async () => {
  const world = await start({ device: { stallAfterBytes: 2 * MIB } });
  await upload('film.mp4', film);
  await until(() => stagedBytes() > 0);
  await world.engine.devices.unlink(world.login.deviceId);
  expect(transfers()).toEqual([]);
  expect(onPhone('transfers')).toEqual([]);
});
