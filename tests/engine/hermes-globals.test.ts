import { randomBytes } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createContext, runInContext } from 'node:vm';

import { build } from 'esbuild';

import { createNodePlatform } from '../../tools/node/platform';
import { startDevice } from '../../tools/stand-in/device';
import { until } from '../support/until';

/** A bare realm has no Node or browser globals. These are the built-ins that Hermes lacks or has only in part. */
const REMOVE_BUILT_INS = `
  for (const name of ['Intl', 'WebAssembly', 'SharedArrayBuffer', 'Atomics', 'FinalizationRegistry', 'eval']) delete globalThis[name];
  for (const name of ['map', 'filter', 'take', 'drop', 'flatMap', 'reduce', 'toArray', 'forEach', 'some', 'every', 'find']) delete Iterator.prototype[name];
  for (const name of ['union', 'intersection', 'difference', 'isSubsetOf', 'isSupersetOf', 'isDisjointFrom']) delete Set.prototype[name];
  delete globalThis.Iterator; delete Array.fromAsync; delete Object.groupBy; delete Map.groupBy; delete RegExp.escape;
  delete Array.prototype.toSorted; delete String.prototype.localeCompare; delete String.prototype.isWellFormed;
  delete String.prototype.toWellFormed; delete Promise.try; delete ArrayBuffer.prototype.transfer;`;

/** What React Native adds and the engine may use. Timers are left out, as Android stops them in the background. */
const PHONE_GLOBALS = {
  AbortController,
  AbortSignal,
  TextEncoder,
  TextDecoder,
  atob,
  btoa,
  queueMicrotask,
  performance,
};

async function loadEngine() {
  const { outputFiles } = await build({
    stdin: {
      contents: "export { startEngine } from '@/lib/engine'; export { IoError } from '@/platform/types';",
      resolveDir: join(__dirname, '../..'),
    },
    bundle: true,
    write: false,
    platform: 'browser',
    globalName: 'app',
    format: 'iife',
  });
  const realm = createContext({ ...PHONE_GLOBALS });
  runInContext(REMOVE_BUILT_INS, realm);
  return runInContext(`${outputFiles[0].text}; ({ ...app, Uint8Array })`, realm);
}

/** Hands a service's bytes and errors over as objects of the engine's own realm. */
function intoRealm(service, realm) {
  const cross = (result) =>
    result?.then?.(
      (value) => (ArrayBuffer.isView(value) ? new realm.Uint8Array(value) : value),
      (error) => Promise.reject(new realm.IoError(error.code, error.message)),
    ) ?? result;
  const wrap = (member) => (typeof member === 'function' ? (...values) => cross(member(...values)) : member);
  return Object.fromEntries(Object.entries(service).map(([name, member]) => [name, wrap(member)]));
}

let dir, device, platform, engine, login;

beforeAll(async () => {
  dir = mkdtempSync(join(tmpdir(), 'homeshelf-hermes-'));
  device = await startDevice({ sample: true });
  platform = createNodePlatform({ dir });
  const realm = await loadEngine();
  engine = await realm.startEngine({
    ...platform,
    sockets: intoRealm(platform.sockets, realm),
    files: intoRealm(platform.files, realm),
  });
  const form = { address: device.address, user: 'owner', password: device.behaviour.passwords.owner };
  const { id } = await engine.devices.add({ ...form, certificates: await engine.devices.inspect(form) });
  login = { deviceId: id, user: 'owner' };
});

afterAll(async () => {
  await platform.close();
  await device.close();
  rmSync(dir, { recursive: true });
});

async function list(path) {
  const { entries, error } = await engine.listings.refresh({ ...login, path });
  if (error) throw error;
  return entries;
}

test('lists names in any script', async () => {
  const names = (await list('/Photos/Trips')).map(({ name }) => name);
  expect([...names].sort()).toEqual(device.tree.names('/Photos/Trips').sort());
});

test('streams a film and opens a document', async () => {
  const film = randomBytes(6_000_001);
  device.tree.put('/Films/one.mp4', film);
  const { url } = await engine.content.open((await list('/Films'))[0]);
  const reply = await fetch(url, { headers: { range: 'bytes=1000-' } });
  expect(Buffer.from(await reply.arrayBuffer()).equals(film.subarray(1000))).toBe(true);

  const guide = (await list('/Documents')).find(({ name }) => name.endsWith('.pdf'));
  const copy = readFileSync(fileURLToPath((await engine.content.open(guide)).url));
  expect(copy.equals(readFileSync(device.tree.diskPath(guide.path)))).toBe(true);
});

test('uploads a file', async () => {
  const source = device.tree.diskPath('/Documents/Trail guide.pdf');
  await engine.transfers.upload([{ name: 'Путеводитель.pdf', source }], { ...login, path: '/Uploads' }, 'manual');
  const arrived = await until(() => readFileSync(device.tree.diskPath('/Uploads/Путеводитель.pdf')));
  expect(arrived.equals(readFileSync(source))).toBe(true);
});
