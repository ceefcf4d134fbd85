import { readFileSync } from 'node:fs';
import { request } from 'node:https';
import { buffer } from 'node:stream/consumers';

import { ACCOUNTS, startAccountService } from '../../tools/stand-in/account';
import { PASSWORDS } from '../../tools/stand-in/behaviour';
import { makeAuthority, makeIdentity } from '../../tools/stand-in/certificates';
import { startDevice } from '../../tools/stand-in/device';
import { startRelay } from '../../tools/stand-in/relay';
import { copySample } from '../../tools/stand-in/sample-tree';

let authority, device;

function send(url, { user = 'owner', body = undefined, ...options } = {}) {
  return new Promise<any>((resolve, reject) =>
    request(url, { ca: authority.cert, agent: false, auth: `${user}:${PASSWORDS[user]}`, ...options }, resolve)
      .on('error', reject)
      .end(body),
  );
}

async function call(url, options = {}) {
  const reply = await send(url, options);
  const bytes = await buffer(reply);
  return { status: reply.statusCode, headers: reply.headers, bytes, text: bytes.toString() };
}

async function until(condition) {
  while (!condition()) await new Promise((resolve) => setTimeout(resolve, 10));
}

const browse = (id) =>
  call(`${device.mediaAddress}ctl/ContentDir`, { method: 'POST', body: `<ObjectID>${id}</ObjectID>` });

beforeEach(async () => {
  authority = await makeAuthority();
  device = await startDevice({ identity: await makeIdentity({ authority }) });
});
afterEach(() => device.close());

test('the stand-in device serves a range past 4 GiB and counts its bytes', async () => {
  device.tree.putSparse('/big.mp4', 5e9, [[4.5e9, 'marker']]);
  const reply = await call(`${device.address}big.mp4`, { headers: { Range: 'bytes=4500000000-4500000005' } });
  expect(reply).toMatchObject({ status: 206, text: 'marker' });
  expect(device.fileBytes('/big.mp4')).toBe(6);
});

test('it keeps users apart, and clients inside its folder', async () => {
  for (const user of ['owner', 'member']) device.tree.put('/home/a.txt', user, { user });
  device.tree.put('/Private/b.txt', 'secret');
  expect((await call(`${device.address}home/a.txt`, { user: 'member' })).text).toBe('member');
  for (const path of ['/dav/Private/b.txt', '/dav/.homes/owner/a.txt'])
    expect((await call(device.address, { user: 'member', path })).status).toBe(403);
  expect((await call(device.address, { user: 'member', path: '/dav/home/%2e%2e/owner/a.txt' })).status).toBe(404);
  expect((await call(device.address, { user: 'stranger' })).status).toBe(401);
});

test('it resumes a ranged PUT, refuses one that does not fit, and does not move over a file', async () => {
  const put = (name, body, headers = {}) => call(device.address + name, { method: 'PUT', body, headers });
  await put('a', 'abc');
  await put('a', 'def', { 'Content-Range': 'bytes 3-5/6' });
  await put('b', 'kept');
  const headers = { Destination: `${device.address}b`, Overwrite: 'F' };
  expect((await call(`${device.address}a`, { method: 'MOVE', headers })).status).toBe(412);
  expect(readFileSync(device.tree.diskPath('/a'), 'utf8')).toBe('abcdef');
  device.set({ freeBytes: 2 });
  expect((await put('c', 'abc')).status).toBe(507);
});

test('it stalls a body until told to go on, and cuts one', async () => {
  device.tree.put('/a', Buffer.alloc(200_000, 7));
  device.set({ stallAfterBytes: 1000 });
  const stalled = call(`${device.address}a`);
  await until(() => device.fileBytes() > 0);
  expect(device.fileBytes()).toBe(1000);
  device.set({ stallAfterBytes: null });
  expect((await stalled).bytes.length).toBe(200_000);
  device.set({ cutAfterBytes: 1000 });
  await expect(call(`${device.address}a`)).rejects.toThrow('aborted');
});

test('a replaced file gets a new ETag at the same size and date', async () => {
  const etags = new Set();
  for (const content of ['one', 'two', 'six']) {
    device.tree.put('/a', content, { modifiedAt: 1e12 });
    etags.add((await call(`${device.address}a`)).headers.etag);
  }
  expect(etags.size).toBe(3);
});

test('its media server shares folder by folder', async () => {
  device.tree.put('/Photos/a.jpg', 'photo');
  device.tree.put('/Archive/b.jpg', 'other');
  const top = (await browse('64')).text;
  expect(top).not.toContain('Archive');
  const id = /container id="([^"]+)"/.exec(top)[1];
  const thumbnail = /Thumbnails\/\d+\.jpg/.exec((await browse(id)).text)[0];
  expect((await call(device.mediaAddress + thumbnail)).text).toBe('photo');
  device.set({ dlnaOff: ['/Photos'] });
  expect((await browse(id)).text).toContain('701');
});

test('the relay passes TLS through, stalls and refuses', async () => {
  device.tree.put('/a', Buffer.alloc(3_000_000));
  const relay = await startRelay(device);
  relay.stall();
  const held = call(`${relay.address}a`);
  await until(() => relay.connections.open === 1);
  expect(relay.bytes.toDevice).toBe(0);
  relay.stall(false);
  expect((await held).bytes.length).toBe(3_000_000);
  await relay.refuse();
  await expect(call(`${relay.address}a`)).rejects.toThrow('ECONNREFUSED');
  await relay.refuse(false);
  await device.swapCertificate();
  await expect(call(`${relay.address}a`)).rejects.toThrow('self-signed');
  await relay.close();
});

test('the account service lists devices until the token expires', async () => {
  const service = await startAccountService({ identity: await makeIdentity({ authority }) });
  const signIn = (login) => call(`${service.address}sessions`, { method: 'POST', body: JSON.stringify(login) });
  expect((await signIn({ ...ACCOUNTS.owner, password: 'wrong' })).status).toBe(401);
  const headers = { Authorization: `Bearer ${JSON.parse((await signIn(ACCOUNTS.owner)).text).token}` };
  expect((await call(`${service.address}devices`, { headers })).text).toBe('{"devices":[]}');
  service.expireTokens();
  expect((await call(`${service.address}devices`, { headers })).status).toBe(401);
  await service.close();
});

test("the sample's photos give the media server their embedded thumbnails", async () => {
  copySample(device.tree);
  const id = /container id="([^"]+)"[^/]*Photos/.exec((await browse('64')).text)[1];
  const { bytes } = await call(device.mediaAddress + /Thumbnails\/\d+\.jpg/.exec((await browse(id)).text)[0]);
  expect(bytes.subarray(0, 2).toString('hex')).toBe('ffd8');
  expect(bytes.length).toBeLessThan(10_000);
});
