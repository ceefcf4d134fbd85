import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { PASSWORDS } from '../../tools/stand-in/behaviour';
import { startDevice, type StandInDevice } from '../../tools/stand-in/device';
import { startRelay } from '../../tools/stand-in/relay';

const FILM = randomBytes(3_000_000);
const PDF = randomBytes(200_000);
const DATE = new Date('2026-03-07T09:30:00Z');

let device: StandInDevice;
let home: string;
let cleanUps: (() => unknown)[];

beforeEach(async () => {
  home = mkdtempSync(join(tmpdir(), 'homeshelf-headless-'));
  cleanUps = [];
  device = await startDevice();
  device.tree.put('/Share/film 10.mp4', FILM, { modifiedAt: DATE });
  device.tree.put('/Share/Film 2 #ü.pdf', PDF, { modifiedAt: DATE });
  device.tree.put('/Share/zoo/a.txt', 'a');
});

afterEach(async () => {
  for (const cleanUp of cleanUps) await cleanUp();
  await device.close();
  rmSync(home, { recursive: true, force: true });
});

function run(changes: Record<string, string | null> = {}, password: string = PASSWORDS.owner) {
  const options = { address: device.address, user: 'owner', pin: device.pin, data: join(home, 'data'), ...changes };
  const args = Object.entries(options).flatMap(([name, value]) => (value === null ? [] : [`--${name}`, value]));
  const child = spawn(process.execPath, ['--import', 'tsx', 'tools/headless/main.ts', ...args], {
    cwd: join(__dirname, '../..'),
    env: { ...process.env, DEVICE_PASSWORD: password },
    stdio: ['pipe', 'pipe', 'ignore'],
  });
  const exited = once(child, 'exit').then(([code]) => code);
  cleanUps.push(() => child.kill() && exited);
  const lines = createInterface({ input: child.stdout })[Symbol.asyncIterator]();
  const reply = async () => JSON.parse((await lines.next()).value);
  const say = (line: string) => (child.stdin.write(`${line}\n`), reply());
  return {
    reply,
    say,
    ask: (...words: string[]) => say(JSON.stringify(words)),
    end: () => (child.stdin.end(), exited),
    exited,
  };
}

async function bytesAt({ url }: { url: string }) {
  return url.startsWith('file:') ? readFileSync(new URL(url)) : Buffer.from(await (await fetch(url)).arrayBuffer());
}

function filesIn(folder: string) {
  const paths = readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((name) => join(folder, name));
  return paths.filter((path) => statSync(path).isFile());
}

test('lists and opens, then does both from the cache in a later run with the device gone', async () => {
  const first = run();
  const listing = await first.ask('list', '/Share/');
  expect(listing).toEqual({
    ok: true,
    offline: false,
    entries: [
      { name: 'zoo', kind: 'folder', sizeBytes: null, modifiedAt: expect.any(String) },
      { name: 'Film 2 #ü.pdf', kind: 'document', sizeBytes: PDF.length, modifiedAt: DATE.toISOString() },
      { name: 'film 10.mp4', kind: 'video', sizeBytes: FILM.length, modifiedAt: DATE.toISOString() },
    ],
  });
  expect(device.fileBytes()).toBe(0);
  const film = await first.ask('open', '/Share/film 10.mp4');
  expect(film.url).toMatch(/^http:\/\/127\.0\.0\.1:\d+\/.+\.mp4$/);
  expect((await bytesAt(film)).equals(FILM)).toBe(true);
  expect((await bytesAt(await first.ask('open', '/Share/Film 2 #ü.pdf'))).equals(PDF)).toBe(true);
  expect(await first.end()).toBe(0);
  expect(filesIn(home).filter((path) => readFileSync(path).includes(PASSWORDS.owner))).toEqual([]);

  await device.refuse();
  const second = run();
  expect((await bytesAt(await second.ask('open', '/Share/film 10.mp4'))).equals(FILM)).toBe(true);
  expect((await bytesAt(await second.ask('open', '/Share/Film 2 #ü.pdf'))).equals(PDF)).toBe(true);
  expect(await second.ask('list', '/Share')).toEqual({ ...listing, offline: true });
  expect(await second.ask('list', '/Share/zoo')).toEqual({ ok: false, error: "Can't reach the device" });
  expect(await second.end()).toBe(0);
});

test('a kept file outlasts a cleared cache and its deletion on the device', async () => {
  const driver = run();
  expect(await driver.ask('keep', '/Share/Film 2 #ü.pdf')).toEqual({ ok: true });
  await driver.ask('open', '/Share/zoo/a.txt');
  rmSync(device.tree.diskPath('/Share/Film 2 #ü.pdf'));
  expect((await driver.ask('list', '/Share')).entries).toHaveLength(2);
  expect((await bytesAt(await driver.ask('open', '/Share/Film 2 #ü.pdf'))).equals(PDF)).toBe(true);
  expect(await driver.ask('clear')).toEqual({ ok: true });
  expect(await driver.end()).toBe(0);
  expect(filesIn(join(home, 'data/cache'))).toEqual([]);

  await device.refuse();
  expect((await bytesAt(await run().ask('open', '/Share/Film 2 #ü.pdf'))).equals(PDF)).toBe(true);
});

test('uploads over the remote address, and reports a full device', async () => {
  const local = await startRelay(device);
  await local.refuse();
  const file = join(home, 'new film.mp4');
  writeFileSync(file, FILM);
  const driver = run({ address: local.address, remote: device.address });
  expect(await driver.ask('upload', file, '/Share')).toEqual({ ok: true });
  expect(readFileSync(device.tree.diskPath('/Share/new film.mp4')).equals(FILM)).toBe(true);
  device.set({ freeBytes: 1_000_000 });
  expect(await driver.ask('upload', file, '/Share/zoo')).toEqual({ ok: false, error: 'Device full' });
  expect(await driver.end()).toBe(0);
});

test('--limit bounds the cache', async () => {
  const long = randomBytes(30_000_000);
  device.tree.put('/Share/long.mp4', long);
  const driver = run({ limit: '10000000' });
  expect((await bytesAt(await driver.ask('open', '/Share/long.mp4'))).equals(long)).toBe(true);
  await driver.end();
  const used = filesIn(join(home, 'data/cache')).reduce((sum, path) => sum + statSync(path).size, 0);
  expect(used).toBeGreaterThan(0);
  expect(used).toBeLessThanOrEqual(10_000_000);
});

test('answers bad lines with their cause, and goes on', async () => {
  const driver = run();
  for (const line of ['list /', '{}', '["list"]', '["open", 3]', '["erase", "/"]']) {
    expect(await driver.say(line)).toEqual({ ok: false, error: expect.stringContaining('Expected one of') });
  }
  expect((await driver.ask('list', '/Share/..')).error).toBe('A path cannot hold "." or "..".');
  expect((await driver.ask('open', '/Share/zoo')).error).toBe('This is a folder, not a file.');
  expect((await driver.ask('open', '/Share/none.jpg')).error).toBe('This item is no longer on the device.');
  expect((await driver.ask('upload', join(home, 'none'), '/Share')).error).toBe('The file is no longer on the phone.');
  expect((await driver.ask('list', '/')).ok).toBe(true);
});

test('a wrong pin sends nothing, and a wrong password is named', async () => {
  const stranger = run({ pin: 'ab'.repeat(32) });
  expect(await stranger.ask('list', '/')).toEqual({ ok: false, error: 'Connection not secure' });
  await stranger.end();
  expect(device.requests).toEqual([]);

  const wrong = run({}, 'wrong');
  expect(await wrong.ask('list', '/')).toEqual({ ok: false, error: 'The device refused this user name or password.' });
  await wrong.end();
  expect((await run().ask('list', '/')).ok).toBe(true);
});

test.each([
  [{ pin: null }, '--pin is missing.'],
  [{ pin: 'abc' }, '64 hex digits'],
  [{ limit: '1 GB' }, '--limit takes a number of bytes.'],
  [{ address: 'http://127.0.0.1:1/' }, 'plain HTTP'],
])('refuses the options %j', async (changes, message) => {
  const driver = run(changes);
  expect(await driver.reply()).toEqual({ ok: false, error: expect.stringContaining(message) });
  expect(await driver.exited).toBe(2);
});
