import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createBirpc } from 'birpc';
import { WebSocket } from 'ws';

import { IoError } from '@/platform/types';
import { REPLACED, RPC_OPTIONS, type HostCalls, type HostSettings } from '@/platform/web/protocol';

import { startPreview, type Preview } from '../../tools/preview/host';
import { until } from '../support/until';

let home: string;
let preview: Preview;
let origin: string;
let settings: HostSettings;

beforeEach(async () => {
  home = mkdtempSync(join(tmpdir(), 'homeshelf-preview-'));
  mkdirSync(join(home, 'bundle'));
  writeFileSync(join(home, 'bundle/index.html'), '<html><head></head></html>');
  writeFileSync(join(home, 'outside.txt'), 'not for the page');
  preview = await startPreview({ bundle: join(home, 'bundle'), dir: join(home, 'app') });
  origin = new URL(preview.url).origin;
  settings = JSON.parse(/>(\{.*\})</.exec(await (await fetch(`${origin}/any/route`)).text())![1]);
});

afterEach(async () => {
  await preview.close();
  rmSync(home, { recursive: true, force: true });
});

async function openPage(token = settings.token, from = origin) {
  const socket = new WebSocket(`${origin.replace('http', 'ws')}/_preview/calls`, token, { origin: from });
  socket.binaryType = 'arraybuffer';
  await once(socket, 'open');
  const heard: unknown[] = [];
  const host = createBirpc<HostCalls, object>(
    { notify: (_id: number, value: unknown) => heard.push(value) },
    { ...RPC_OPTIONS, post: (frame) => socket.send(frame), on: (receive) => socket.on('message', receive) },
  );
  return { socket, host, heard };
}

const control = (query: string, headers = { Origin: origin, Authorization: `Bearer ${settings.token}` }) =>
  fetch(`${origin}/_preview/controls?${query}`, { method: 'POST', headers });

test('bytes and error codes cross the socket intact', async () => {
  const { host } = await openPage();
  const path = join(settings.cacheDir, 'ü 100%.svg');
  await host.invoke('files', 'write', [path, 0, Uint8Array.of(0, 255, 7)]);
  expect(await host.invoke('files', 'read', [path, 1, 9])).toEqual(Uint8Array.of(255, 7));
  const error = await host.invoke('files', 'write', [path, 9, Uint8Array.of(1)]).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(IoError);
  expect(error).toMatchObject({ code: 'file-missing' });

  const served = await fetch(origin + settings.fileUrl + encodeURIComponent(path));
  expect(served.headers.get('content-security-policy')).toBe('sandbox');
  expect(new Uint8Array(await served.arrayBuffer())).toEqual(Uint8Array.of(0, 255, 7));
});

test('another token, origin or host name is refused', async () => {
  await expect(openPage('0'.repeat(32))).rejects.toThrow('403');
  await expect(openPage(settings.token, 'http://127.0.0.1:1')).rejects.toThrow('403');
  expect((await control('name=network&value=none', { Origin: origin, Authorization: 'Bearer 0' })).status).toBe(403);
  expect(preview.simulate.network).toBe('wifi');
  const [reply] = await once(get(origin, { headers: { Host: 'rebound.example' } }), 'response');
  expect(reply.resume().statusCode).toBe(403);
});

test('files are confined to the data folder', async () => {
  const { host } = await openPage();
  const outside = join(home, 'outside.txt');
  const inside = join(settings.dataDir, 'copy');
  for (const path of [
    outside,
    `${settings.dataDir}/../../outside.txt`,
    `${settings.dataDir}-other`,
    `file://${outside}`,
  ]) {
    await expect(host.invoke('files', 'remove', [path])).rejects.toThrow('outside');
    await expect(host.invoke('files', 'importFile', [path, inside])).rejects.toThrow('outside');
    await expect(host.shareOut(path, 'text/plain')).rejects.toThrow('outside');
    expect((await fetch(origin + settings.fileUrl + encodeURIComponent(path))).status).toBe(400);
  }
  expect((await fetch(`${origin}/..%2Foutside.txt`)).status).toBe(400);
  await expect(host.invoke('files', 'constructor', [])).rejects.toThrow('no call');
  expect(readFileSync(outside, 'utf8')).toBe('not for the page');
  expect(existsSync(inside)).toBe(false);
});

test('a new page takes the place of the old one, whose sockets close and whose data stays', async () => {
  const first = await openPage();
  await first.host.invoke('keyValues', 'setMany', [[['key', 'value']]]);
  const { port } = (await first.host.invoke('sockets', 'listen', [0])) as { port: number };
  const closed = once(first.socket, 'close');

  const second = await openPage();
  expect((await closed)[0]).toBe(REPLACED);
  await expect(once(connect(port, '127.0.0.1'), 'connect')).rejects.toThrow('ECONNREFUSED');
  expect(await second.host.invoke('keyValues', 'getMany', [['key']])).toEqual(['value']);
});

test('a damaged frame ends that page, and the host goes on', async () => {
  const { socket } = await openPage();
  socket.send('not a frame');
  await once(socket, 'close');
  expect(await (await openPage()).host.invoke('network', 'type', [])).toBe('wifi');
});

test("the control page's switches reach the page", async () => {
  const { host, heard } = await openPage();
  await host.subscribe(1, 'network');
  expect(await (await control('name=network&value=cellular')).json()).toMatchObject({ network: 'cellular' });
  await until(() => heard.length > 0);
  expect(heard).toEqual(['cellular']);
  expect((await control('name=network&value=radio')).status).toBe(400);
});
