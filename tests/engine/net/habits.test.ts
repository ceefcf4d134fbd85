import { randomBytes } from 'node:crypto';
import { readFileSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { IoError } from '@/platform/types';

import { startWorld } from '../../support/world';
import { readAll } from './scripted';

const FILE = randomBytes(600_000);
const START = { start: 0, end: 300_000 };
let world, client;

function put(seconds) {
  const path = join(world.device.tree.root, 'a.jpg');
  writeFileSync(path, FILE);
  utimesSync(path, seconds, seconds);
}

async function start(options = {}) {
  world = await startWorld(options);
  put(1000);
  client = await world.engine.devices.client(world.login);
}

/** Answers reads of the start with these headers in place of the device's own. */
function replyWith(headers) {
  world.device.set({
    intercept({ method }, response) {
      if (method !== 'GET') return false;
      const range = `bytes 0-${START.end - 1}/${FILE.length}`;
      response.writeHead(206, { 'Content-Range': range, ...headers() }).end(FILE.subarray(0, START.end));
      return true;
    },
  });
}

async function readVersion() {
  const { version, body } = await client.read('/a.jpg', START);
  expect((await readAll(body)).length).toBe(START.end);
  return version;
}

afterEach(() => world.stop());

test.each([
  ['name no version', () => ({})],
  ['are dated with the present time', () => ({ 'Last-Modified': new Date().toUTCString() })],
])('C9: replies that %s take their version from the listing', async (_, headers) => {
  await start();
  replyWith(headers);
  expect((await readVersion()).modifiedAt).toBe(1_000_000);
  put(2000);
  expect((await readVersion()).modifiedAt).toBe(2_000_000);
});

test('the version is also learnt where the device allows no second connection', async () => {
  await start();
  await client.stat('/a.jpg');
  const { sockets } = world.platform;
  const connect = sockets.connect.bind(sockets);
  const close = jest.spyOn(sockets, 'close');
  let open = 1;
  jest.spyOn(sockets, 'connect').mockImplementation(async (...address) => {
    if (open > close.mock.calls.length) throw new IoError('unreachable');
    open++;
    return connect(...address);
  });
  replyWith(() => ({}));
  expect((await readVersion()).modifiedAt).toBe(1_000_000);
});

test('a read that meets a busy device is repeated, and a lasting refusal is reported', async () => {
  await start();
  const statuses = [503, 429];
  world.device.set({
    intercept: ({ method }, response) =>
      method === 'GET' && statuses.length > 0 && Boolean(response.writeHead(statuses.pop()).end()),
  });
  expect((await readVersion()).modifiedAt).toBe(1_000_000);
  expect(statuses).toEqual([]);
  world.device.set({ intercept: null, refuseWith: 503 });
  await expect(readVersion()).rejects.toThrow('The device is busy');
});

test('a photo opens from a device whose every body starts 4 s after its head', async () => {
  await start();
  world.device.set({
    intercept({ method }, response) {
      if (method !== 'GET') return false;
      response.writeHead(200, { 'Content-Length': FILE.length }).flushHeaders();
      const timer = setTimeout(() => response.end(FILE), 4000);
      response.on('close', () => clearTimeout(timer));
      return true;
    },
  });
  const { url, release } = await world.engine.content.open(await world.entry('/a.jpg'));
  expect(readFileSync(fileURLToPath(url)).equals(FILE)).toBe(true);
  release();
});
