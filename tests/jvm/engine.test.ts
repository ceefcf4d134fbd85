import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { filesOver, socketsOver } from '@/platform/phone/calls';

import { requireProgram } from '../../tools/servers/programs';
import { until } from '../support/until';
import { startWorld } from '../support/world';
import { COMPILE_MS, startKotlinModule } from './module';

let kotlin, world;

beforeEach(async () => {
  kotlin = await startKotlinModule();
  const { native } = kotlin;
  world = await startWorld({
    device: { sample: true },
    adapt: (node) => ({
      ...node,
      sockets: socketsOver(native),
      files: { ...node.files, ...filesOver(native) },
      sleep: (ms) => native.sleep(ms),
    }),
  });
}, COMPILE_MS);

afterEach(async () => {
  await world.engine.close();
  await kotlin.stop();
  await world.stop();
});

const open = async (path) => world.engine.content.open(await world.entry(path));
const fetchBytes = async (url, headers = {}) => Buffer.from(await (await fetch(url, { headers })).arrayBuffer());

async function frameHashes(input, ...seek) {
  const command = ['-v', 'error', ...seek, '-i', input, '-map', '0:v', '-frames:v', '60', '-f', 'framemd5', '-'];
  return (await promisify(execFile)(requireProgram('ffmpeg'), command)).stdout;
}

test('a player decodes and seeks a film to the same frames as from disk', async () => {
  const path = '/Videos/A day in the valley.mp4';
  const { url } = await open(path);
  for (const seek of [[], ['-ss', '8']]) {
    const frames = await frameHashes(url, ...seek);
    expect(frames).toMatch(/^0, /m);
    expect(frames).toBe(await frameHashes(world.device.tree.diskPath(path), ...seek));
  }
});

test('a stream stays out of JavaScript, and replays from the cache after a restart', async () => {
  const film = randomBytes(64 * 2 ** 20);
  world.device.tree.put('/Videos/big.mkv', film);
  const first = await open('/Videos/big.mkv');
  const before = kotlin.crossed.bytes;
  expect((await fetchBytes(first.url)).equals(film)).toBe(true);
  expect(kotlin.crossed.bytes - before).toBeLessThan(film.length / 100);
  first.release();

  await world.restart();
  world.device.clearLog();
  expect((await fetchBytes((await open('/Videos/big.mkv')).url)).equals(film)).toBe(true);
  expect(world.device.fileBytes()).toBe(0);
});

test('S3: a seek past 4 GiB gives the right bytes', async () => {
  const offset = 2 ** 32 + 12_345;
  world.device.tree.putSparse('/Videos/huge.mkv', 5 * 2 ** 30, [[offset, 'far away']]);
  const { url } = await open('/Videos/huge.mkv');
  expect(String(await fetchBytes(url, { range: `bytes=${offset}-${offset + 7}` }))).toBe('far away');
});

test('C3: a stream goes on when the system deletes the cache folder', async () => {
  const film = randomBytes(48 * 2 ** 20);
  world.device.tree.put('/Videos/purged.mkv', film);
  const chunks = [];
  for await (const chunk of (await fetch((await open('/Videos/purged.mkv')).url)).body) {
    if (chunks.push(chunk) === 20)
      await filesOver(kotlin.native)
        .remove(world.platform.files.cacheDir)
        .catch(() => {});
  }
  expect(Buffer.concat(chunks).equals(film)).toBe(true);
});

test('S1: a document opens, and after the key is swapped nothing is sent', async () => {
  const path = '/Documents/Trail guide.pdf';
  const { url } = await open(path);
  expect(readFileSync(fileURLToPath(url)).equals(readFileSync(world.device.tree.diskPath(path)))).toBe(true);
  await world.device.swapCertificate();
  world.device.clearLog();
  await expect(world.list('/Photos')).rejects.toThrow('Connection not secure');
  expect(world.device.requests).toEqual([]);
});

test('an upload arrives whole', async () => {
  const bytes = randomBytes(9_000_001);
  const source = join(world.dir, 'picked.bin');
  writeFileSync(source, bytes);
  await world.engine.transfers.upload([{ name: 'picked.bin', source }], world.place('/Uploads'), 'manual');
  await until(() => readFileSync(world.device.tree.diskPath('/Uploads/picked.bin')).equals(bytes));
  expect((await world.list('/Uploads')).map(({ name }) => name)).toEqual(['picked.bin']);
});
