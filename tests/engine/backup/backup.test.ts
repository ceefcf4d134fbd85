import { rmSync } from 'node:fs';

import { hashOf, hashOfFile, MIB, noise, transferWorlds } from '../../support/transfers';
import { until } from '../../support/until';
import type { World, WorldOptions } from '../../support/world';

const { start, transfers, disk, onDevice, textOf, stagedBytes, requests } = transferWorlds();
const MARCH = new Date(2024, 2, 15).getTime();
let world: World;

const status = () => world.engine.backup.state.getState();
const shoot = (name: string, bytes: string | Uint8Array, more = {}) =>
  world.simulate.photos.add({ name, bytes, createdAt: MARCH, ...more });
const rests = (backedUpCount: number, pendingCount = 0) =>
  until(() => !status().running && status().backedUpCount === backedUpCount && status().pendingCount === pendingCount);
const names = () => onDevice().map((path) => path.split('/').at(-1));

async function begin(options?: WorldOptions) {
  world = await start(options);
  await world.engine.backup.configure({ destination: world.place('/Share') });
}

test('files land in YYYY/MM by capture date, and "Back up now" uploads and hashes nothing twice', async () => {
  await begin();
  shoot('a.jpg', 'a');
  shoot('b.mov', 'b', { createdAt: new Date(2023, 11, 31, 23, 59).getTime() });
  await world.engine.backup.enable(true);
  await rests(2);
  expect(onDevice()).toEqual(['2023/12/b.mov', '2024/03/a.jpg']);
  expect(status().lastRunAt).not.toBeNull();

  await world.restart();
  world.device.clearLog();
  await world.engine.backup.run();
  await rests(2);
  expect(requests('PUT')).toEqual([]);
  expect(world.simulate.counters.hashedFiles).toBe(2);
});

test('without "include existing" only later assets go, on foreground, and videos only if asked', async () => {
  await begin();
  shoot('old.jpg', 'old');
  await world.engine.backup.configure({ includeVideos: false });
  await world.engine.backup.enable(false);
  await rests(0);
  shoot('new.jpg', 'new', { createdAt: Date.now() });
  shoot('new.mov', 'clip', { createdAt: Date.now() });
  world.simulate.setLifecycle('foreground');
  await rests(1);
  expect(names()).toEqual(['new.jpg']);

  await world.engine.backup.configure({ includeVideos: true });
  await rests(2);
  expect(names()).toEqual(['new.jpg', 'new.mov']);
});

test('denied access keeps backup off, and so does a missing folder choice', async () => {
  world = await start();
  await expect(world.engine.backup.enable(true)).rejects.toThrow('Choose a folder');
  await world.engine.backup.configure({ destination: world.place('/Share') });
  world.simulate.photos.answer = 'denied';
  await world.engine.backup.enable(true);
  expect(status()).toMatchObject({ enabled: false, everEnabled: false, access: 'denied' });
  expect(world.simulate.backgroundScheduled).toBe(false);
});

test('with Wi-Fi only, two photos stay paused on cellular and complete on Wi-Fi', async () => {
  await begin();
  world.simulate.setNetwork('cellular');
  shoot('a.jpg', 'a');
  shoot('b.jpg', 'b');
  await world.engine.backup.enable(true);
  await rests(0, 2);
  await world.restart({ kill: true });
  await world.engine.backup.run();
  expect(transfers().map(({ state, error }) => [state, error])).toEqual(Array(2).fill(['paused', 'Waiting for Wi-Fi']));
  expect(requests('PUT')).toEqual([]);

  world.simulate.setNetwork('wifi');
  await rests(2);
  expect(names()).toEqual(['a.jpg', 'b.jpg']);
});

test('leaving Wi-Fi stops a running backup, and allowing cellular resumes it', async () => {
  await begin({ device: { stallAfterBytes: 2 * MIB } });
  const clip = noise('clip', 8 * MIB);
  shoot('a.mov', clip);
  await world.engine.backup.enable(true);
  await until(() => stagedBytes() >= 3 * MIB);
  world.simulate.setNetwork('cellular');
  expect(transfers()).toMatchObject([{ state: 'paused', error: 'Waiting for Wi-Fi' }]);

  world.device.set({ stallAfterBytes: null });
  await world.engine.backup.configure({ network: 'wifiCellular' });
  await rests(1);
  expect(hashOfFile(disk('2024/03/a.mov'))).toBe(hashOf(clip));
});

test('T1: a backup killed halfway carries on with its one staged copy', async () => {
  await begin({ device: { stallAfterBytes: 2 * MIB } });
  shoot('a.mov', noise('clip', 8 * MIB));
  await world.engine.backup.enable(true);
  await until(() => stagedBytes() >= 3 * MIB);
  const staged = onDevice();
  await world.restart({ kill: true });
  await world.engine.backup.run();
  await until(() => stagedBytes() >= 5 * MIB);
  expect(onDevice()).toEqual(staged);

  world.device.set({ stallAfterBytes: null });
  await rests(1);
  expect(names()).toEqual(['a.mov']);
});

test('T2: two different IMG_0001.JPG are both kept, and an identical third is not uploaded', async () => {
  await begin();
  for (const bytes of ['one', 'two', 'two']) shoot('IMG_0001.JPG', bytes);
  await world.engine.backup.enable(true);
  await rests(3);
  expect(names()).toEqual(['IMG_0001-1.JPG', 'IMG_0001.JPG']);
  expect(onDevice().map(textOf).sort()).toEqual(['one', 'two']);
});

test('T3: a reinstall makes no copies, and never skips a different photo of the same size', async () => {
  await begin();
  shoot('a.jpg', 'one');
  shoot('a.jpg', 'two');
  shoot('b.jpg', 'six');
  await world.engine.backup.enable(true);
  await rests(3);

  await world.restart({ between: () => rmSync(world.dir, { recursive: true }) });
  const form = { address: world.device.address };
  const certificates = await world.engine.devices.inspect(form);
  const password = world.device.behaviour.passwords.owner;
  const { id } = await world.engine.devices.add({ ...form, certificates, user: 'owner', password });
  shoot('b.jpg', 'ten');
  world.device.clearLog();
  await world.engine.backup.configure({ destination: { deviceId: id, user: 'owner', path: '/Share' } });
  await world.engine.backup.enable(true);
  await rests(4);

  expect(names()).toEqual(['a-1.jpg', 'a.jpg', 'b-1.jpg', 'b.jpg']);
  expect(textOf('2024/03/b-1.jpg')).toBe('ten');
  expect(requests('PUT')).toHaveLength(1);
});

test('T4: an original in the cloud stays pending on cellular, and is fetched on Wi-Fi', async () => {
  await begin();
  world.simulate.setNetwork('cellular');
  shoot('a.jpg', 'original', { cloudOnly: true });
  await world.engine.backup.enable(true);
  await rests(0, 1);
  expect(world.simulate.photos.counters.cloudDownloads).toBe(0);

  world.simulate.setNetwork('wifi');
  await rests(1);
  expect(textOf('2024/03/a.jpg')).toBe('original');
});

test('T5: a Live Photo counts only once its video has landed too', async () => {
  await begin({ device: { freeBytes: 100 } });
  shoot('a.heic', 'still', { liveVideo: { name: 'a.mov', bytes: noise('clip', 1000) } });
  await world.engine.backup.enable(true);
  await until(() => names().includes('a.heic') && status().error === 'Device full');
  await rests(0, 1);

  world.device.set({ freeBytes: 10_000 });
  await world.engine.backup.run();
  await rests(1);
  expect(names()).toEqual(['a.heic', 'a.mov']);
  expect(status().error).toBeNull();
});

test('T6: access limited to 2 of 100 uploads those two, and says so', async () => {
  await begin();
  const ids = Array.from({ length: 100 }, (_, index) => shoot(`${index}.jpg`, `${index}`));
  Object.assign(world.simulate.photos, { answer: 'limited', selection: [ids[3], ids[7]] });
  await world.engine.backup.enable(true);
  await rests(2);
  expect(names()).toEqual(['3.jpg', '7.jpg']);
  expect(status().access).toBe('limited');
});

test("T7: the first user's backup neither shows nor runs for another, and goes on at their return", async () => {
  await begin();
  world.simulate.setNetwork('cellular');
  shoot('a.jpg', 'a');
  await world.engine.backup.enable(true);
  await rests(0, 1);

  await world.switchUser('member');
  shoot('b.jpg', 'b');
  world.simulate.setNetwork('wifi');
  await world.engine.backup.run();
  await rests(0, 0);
  expect(status()).toMatchObject({ enabled: false, destination: null, everEnabled: false, lastRunAt: null });
  expect(transfers().map(({ state }) => state)).toEqual(['paused']);
  expect(requests('PUT')).toEqual([]);

  await world.switchUser('owner');
  await rests(2);
  expect(new Set(requests('PUT').map(({ user }) => user))).toEqual(new Set(['owner']));
});

test('an edited photo is backed up beside its first version', async () => {
  await begin();
  const id = shoot('a.jpg', 'first');
  await world.engine.backup.enable(true);
  await rests(1);
  world.simulate.photos.edit(id, 'edited');
  await world.engine.backup.run();
  await rests(1);
  expect(onDevice().map(textOf)).toEqual(['edited', 'first']);
});

test('a photo edited or deleted while it waits is not sent as it was', async () => {
  await begin();
  world.simulate.setNetwork('cellular');
  const [edited, deleted] = [shoot('a.jpg', 'first'), shoot('b.jpg', 'b')];
  await world.engine.backup.enable(true);
  await rests(0, 2);
  world.simulate.photos.edit(edited, 'edited');
  world.simulate.photos.remove(deleted);
  await world.engine.backup.run();
  world.simulate.setNetwork('wifi');
  await rests(1);
  expect(onDevice().map(textOf)).toEqual(['edited']);
});

test('a background run resolves only once its uploads are done, however many batches that takes', async () => {
  await begin();
  await world.engine.backup.enable(true);
  await rests(0);
  for (let index = 0; index < 120; index++) shoot(`${index}.jpg`, `${index}`);
  expect(await world.simulate.runInBackground()).toBe(true);
  expect(onDevice()).toHaveLength(120);
  expect(status()).toMatchObject({ backedUpCount: 120, pendingCount: 0 });
  expect(transfers().length).toBeLessThanOrEqual(100);
});

test('a background run does not use cellular when the change came while the app was suspended', async () => {
  await begin();
  await world.engine.backup.enable(true);
  await rests(0);
  shoot('a.jpg', 'a');
  world.simulate.network = 'cellular';
  await world.simulate.runInBackground();
  expect(transfers()).toMatchObject([{ state: 'paused' }]);
});

test('turning backup off empties its queue and stops background runs', async () => {
  await begin({ device: { stallAfterBytes: 2 * MIB } });
  shoot('a.mov', noise('clip', 8 * MIB));
  await world.engine.backup.enable(true);
  await until(() => stagedBytes() > 0);
  await world.engine.backup.disable();
  expect(transfers()).toEqual([]);
  expect(world.simulate.backgroundScheduled).toBe(false);
  await until(() => onDevice().length === 0);
});

test('a cancelled backup waits for "Back up now"', async () => {
  await begin();
  world.simulate.setNetwork('cellular');
  shoot('a.jpg', 'a');
  await world.engine.backup.enable(true);
  await rests(0, 1);
  await world.engine.transfers.cancel(transfers()[0].id);
  world.simulate.setNetwork('wifi');
  await world.simulate.runInBackground();
  expect(onDevice()).toEqual([]);

  await world.engine.backup.run();
  await rests(1);
});

test('unlinking the device erases its backup settings and records', async () => {
  await begin();
  shoot('a.jpg', 'a');
  await world.engine.backup.enable(true);
  await rests(1);
  await world.engine.devices.unlink(world.login.deviceId);
  await world.restart();
  expect(status()).toMatchObject({ enabled: false, destination: null, backedUpCount: 0 });
  expect((await world.platform.keyValues.keys()).filter((key) => key.startsWith('backup/'))).toEqual([]);
  expect(world.simulate.backgroundScheduled).toBe(false);
});
