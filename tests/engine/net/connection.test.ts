import { randomBytes } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createDeviceClient } from '@/api/webdav/client';
import { parseAddress } from '@/lib/net/address';
import { basicAuthorization } from '@/lib/net/auth';
import { createConnection } from '@/lib/net/connection';
import { inspectCertificate } from '@/lib/net/inspect';

import { createNodePlatform } from '../../../tools/node/platform';
import { PASSWORDS } from '../../../tools/stand-in/behaviour';
import { makeAuthority, makeIdentity } from '../../../tools/stand-in/certificates';
import { startDevice } from '../../../tools/stand-in/device';
import { listenOnLoopback } from '../../../tools/stand-in/listener';
import { startRelay } from '../../../tools/stand-in/relay';
import { until } from '../../support/until';
import { LOGIN, namesOf, readAll } from './scripted';

const FILM = randomBytes(3_000_000);
const WHOLE = { start: 0, end: FILM.length };
let authority, dir, platform, device, local, remote, running;

async function started(starting) {
  running.push(await starting);
  return running.at(-1);
}

function connect(servers, { trust = { pin: device.pin, system: false }, ...options } = {}) {
  const reached = [];
  const names = ['local', 'remote'];
  const connection = createConnection(platform, {
    routes: servers.map(({ address }, index) => ({ name: names[index], address: parseAddress(address), trust })),
    authorization: basicAuthorization('owner', PASSWORDS.owner),
    onReachability: (reachability) => reached.push(reachability),
    ...options,
  });
  return { connection, reached, client: createDeviceClient(connection, LOGIN, () => {}) };
}

const listsFilm = async (client) => expect(namesOf(await client.list('/'))).toEqual(['film.mp4']);

beforeAll(async () => void (authority = await makeAuthority()));

beforeEach(async () => {
  running = [];
  dir = mkdtempSync(join(tmpdir(), 'homeshelf-net-'));
  platform = await started(createNodePlatform({ dir, systemCa: authority.cert }));
  device = await started(startDevice());
  writeFileSync(join(device.tree.root, 'film.mp4'), FILM);
  local = await started(startRelay(device));
  remote = await started(startRelay(device));
});

afterEach(async () => {
  for (const part of running) await part.close();
  rmSync(dir, { recursive: true, force: true });
});

describe('trust', () => {
  test('S1: a certificate is learnt without a request, and a swapped one gets nothing', async () => {
    const certificate = await inspectCertificate(platform.sockets, parseAddress(device.address));
    expect(certificate).toEqual({ fingerprint: device.pin, systemTrusted: false });
    expect(device.requests).toEqual([]);
    const { client } = connect([device]);
    await listsFilm(client);
    device.clearLog();
    await device.swapCertificate();
    await expect(client.list('/')).rejects.toThrow('Connection not secure');
    await expect(client.mkdir('/New')).rejects.toThrow('Connection not secure');
    expect(device.requests).toEqual([]);
  });

  test('a stranger at the local address is sent nothing, and the remote route is used while there is one', async () => {
    const stranger = await started(startDevice());
    const { client, reached } = connect([stranger, remote]);
    await listsFilm(client);
    await remote.refuse();
    await expect(client.list('/')).rejects.toMatchObject({ code: 'not-secure' });
    expect(reached).toEqual(['remote', 'offline']);
    expect(stranger.requests).toEqual([]);
  });

  test('S10: a system-trusted successor is accepted and reported once, but only for the same name', async () => {
    const pin = await device.swapCertificate(await makeIdentity({ authority }));
    const onRenewed = jest.fn();
    const { client } = connect([device], { trust: { pin, system: true }, onRenewed });
    await listsFilm(client);
    const successor = await device.swapCertificate(await makeIdentity({ authority }));
    await Promise.all([listsFilm(client), listsFilm(client), listsFilm(client)]);
    expect(onRenewed.mock.calls).toEqual([['local', successor]]);
    await device.swapCertificate(await makeIdentity({ authority, names: ['other.test'] }));
    await expect(client.list('/')).rejects.toMatchObject({ code: 'not-secure' });
  });

  test('a self-signed pin never falls back to system trust', async () => {
    const { client } = connect([device]);
    await device.swapCertificate(await makeIdentity({ authority }));
    await expect(client.list('/')).rejects.toMatchObject({ code: 'not-secure' });
  });

  test('a plain-HTTP port is named, and sent no request', async () => {
    const handler = jest.fn();
    const { port } = await started(listenOnLoopback(createServer(handler)));
    const address = `127.0.0.1:${port}`;
    const refusal = { code: 'plain-http', message: expect.stringContaining(`Port ${port} answers with plain HTTP`) };
    await expect(connect([{ address }]).client.list('/')).rejects.toMatchObject(refusal);
    await expect(inspectCertificate(platform.sockets, parseAddress(address))).rejects.toMatchObject(refusal);
    expect(handler).not.toHaveBeenCalled();
  });
});

describe('routes', () => {
  test('the local route is preferred, and a route that is down is reported', async () => {
    const { connection, client, reached } = connect([local, remote]);
    await listsFilm(client);
    expect(remote.connections.total).toBe(0);
    await Promise.all([local.refuse(), remote.refuse()]);
    await expect(client.list('/')).rejects.toMatchObject({ code: 'unreachable' });
    await remote.refuse(false);
    expect(await connection.reach()).toBe('remote');
    await local.refuse(false);
    expect(await connection.reach()).toBe('local');
    expect(reached).toEqual(['local', 'offline', 'remote', 'local']);
  });

  test('S6: a local address that hangs gives way to the remote one, until the network changes', async () => {
    const dial = jest.spyOn(platform.sockets, 'connect');
    local.stall();
    const { connection, client, reached } = connect([local, remote]);
    await listsFilm(client);
    expect(dial.mock.calls[0]).toEqual(['127.0.0.1', local.port, expect.anything(), 2000]);
    await Promise.all([listsFilm(client), listsFilm(client)]);
    expect(local.connections.total).toBe(1);
    local.stall(false);
    connection.reset();
    await listsFilm(client);
    expect(reached).toEqual(['remote', 'local']);
  });

  test('S7: after a body stalls, the rest comes over the remote route without a wait for the local one', async () => {
    const { client, reached } = connect([local, remote]);
    device.set({ stallAfterBytes: 100_000 });
    const { body } = await client.read('/film.mp4', WHOLE);
    const file = join(dir, 'film');
    let start = await body.readToFile(file, 0, FILM.length);
    const copy = async () => {
      for (;;) start += await body.readToFile(file, start, FILM.length);
    };
    local.stall();
    await expect(copy()).rejects.toMatchObject({ code: 'interrupted' });
    device.set({ stallAfterBytes: null });
    const rest = await readAll((await client.read('/film.mp4', { ...WHOLE, start })).body);
    expect(Buffer.concat([readFileSync(file), rest]).equals(FILM)).toBe(true);
    expect(reached).toEqual(['local', 'remote']);
    expect(local.connections.total).toBe(1);
  });

  test('a stall away from home comes back to the remote route', async () => {
    local.stall();
    const { client } = connect([local, remote]);
    device.set({ stallAfterBytes: 1000 });
    await expect(readAll((await client.read('/film.mp4', WHOLE)).body)).rejects.toMatchObject({ code: 'interrupted' });
    device.set({ stallAfterBytes: null });
    expect((await readAll((await client.read('/film.mp4', WHOLE)).body)).equals(FILM)).toBe(true);
  });

  test('a route that goes silent is raced against the other', async () => {
    const { client, reached } = connect([local, remote]);
    await listsFilm(client);
    local.stall();
    await listsFilm(client);
    expect(reached).toEqual(['local', 'remote']);
  });

  test('a route that is serving is kept when it loses one race', async () => {
    const { client, reached } = connect([local, remote]);
    const { body } = await client.read('/film.mp4', WHOLE);
    device.set({ intercept: () => device.requests.length === 2 });
    let listed = false;
    const listing = listsFilm(client).finally(() => (listed = true));
    await until(async () => (await body.read(1)) && listed);
    await listing;
    expect(remote.connections.total).toBe(1);
    expect(reached).toEqual(['local']);
  });

  test('a slow first reply is waited for, and a change is never sent twice', async () => {
    const { client, reached } = connect([local, remote]);
    device.set({ delayMs: 4000 });
    await Promise.all([client.stat('/film.mp4'), client.mkdir('/New')]);
    expect(device.requests.map(({ method }) => method).sort()).toEqual(['MKCOL', 'PROPFIND', 'PROPFIND']);
    expect(reached).toEqual(['local']);
  });

  test('with one route, a silent connection is raced against a new one', async () => {
    const { client } = connect([device]);
    await listsFilm(client);
    device.set({ intercept: () => device.requests.length === 2 });
    await listsFilm(client);
    expect(device.connections.total).toBe(2);
  });

  test('a silent route that takes no new connection either is given up before the reply timeout', async () => {
    const { connection, client } = connect([local]);
    await listsFilm(client);
    local.stall();
    const request = connection.request({ method: 'GET', target: '', repeatable: true, replyTimeoutMs: 3_600_000 });
    await expect(request).rejects.toMatchObject({ code: 'unreachable' });
  });

  test('no reply in time is unreachable', async () => {
    device.set({ intercept: () => true });
    const request = connect([device]).connection.request({ method: 'GET', target: '', replyTimeoutMs: 50 });
    await expect(request).rejects.toMatchObject({ code: 'unreachable' });
  });

  test('a network change interrupts bodies and changes, and repeats a waiting read', async () => {
    const { connection, client } = connect([device]);
    const { body } = await client.read('/film.mp4', WHOLE);
    device.set({ intercept: () => true });
    const [listing, change] = [listsFilm(client), client.mkdir('/New').catch(({ code }) => code)];
    await until(() => device.requests.length >= 3);
    device.set({ intercept: null });
    connection.reset();
    await expect(readAll(body)).rejects.toMatchObject({ code: 'interrupted' });
    expect(await change).toBe('interrupted');
    await listing;
  });
});

describe('the pool', () => {
  test('a connection that the device closes as it is reused is retried', async () => {
    const { client } = connect([device]);
    await listsFilm(client);
    device.set({ intercept: (_, response) => device.requests.length === 2 && Boolean(response.destroy()) });
    await client.mkdir('/New');
    expect(namesOf(await client.list('/'))).toContain('New');
  });

  test('warm connections are opened, used, replaced and let go', async () => {
    const { connection, client } = connect([device]);
    const release = connection.keepWarm(3);
    await until(() => platform.simulate.counters.connections === 3);
    await Promise.all([listsFilm(client), listsFilm(client), listsFilm(client)]);
    expect(device.connections.total).toBe(3);
    device.dropConnections();
    await until(() => device.connections.total === 6);
    release();
    connection.close();
    await until(() => device.connections.open === 0);
    await expect(client.list('/')).rejects.toMatchObject({ code: 'interrupted' });
  });

  test('a request takes a freed connection where a new one is slow', async () => {
    const { client } = connect([device]);
    const { body } = await client.read('/film.mp4', WHOLE);
    jest.spyOn(platform.sockets, 'connect').mockReturnValue(new Promise(() => {}));
    await Promise.all([listsFilm(client), readAll(body)]);
    expect(device.connections.total).toBe(1);
  });

  test('an abort ends a waiting request and a stalled body, and closes their connections', async () => {
    const { client } = connect([device]);
    const abort = new AbortController();
    device.set({ stallAfterBytes: 1000, intercept: ({ method }) => method === 'PROPFIND' });
    const { body } = await client.read('/film.mp4', WHOLE, abort.signal);
    const outcomes = [readAll(body), client.list('/', abort.signal)].map((work) => work.catch(({ code }) => code));
    await until(() => device.requests.length >= 2);
    abort.abort();
    expect(await Promise.all(outcomes)).toEqual(['cancelled', 'cancelled']);
    await until(() => device.connections.open === 0);
  });
});

describe('uploads', () => {
  const source = (length = FILM.length) => ({ path: join(device.tree.root, 'film.mp4'), offset: 0, length });

  test.each([0, 1, FILM.length])('%i bytes are sent from the file, with progress', async (length) => {
    let sent = 0;
    await connect([device]).client.write('/copy', source(length), { onSent: (count) => void (sent = count) });
    expect(readFileSync(join(device.tree.root, 'copy')).equals(FILM.subarray(0, length))).toBe(true);
    expect(sent).toBe(length);
  });

  test('a refusal is heard while the upload is held back', async () => {
    const { client } = connect([device]);
    device.set({ intercept: (_, response) => Boolean(response.writeHead(507).end()) });
    await expect(client.write('/copy', source(), { onSent: () => new Promise(() => {}) })).rejects.toThrow(
      'Device full',
    );
    device.set({ intercept: null });
    await listsFilm(client);
  });

  test('a cut upload and a missing source each fail as what they are', async () => {
    const { client } = connect([device]);
    device.set({ cutAfterBytes: 1_000_000 });
    await expect(client.write('/copy', source())).rejects.toMatchObject({ code: 'interrupted' });
    const missing = { ...source(), path: join(dir, 'missing') };
    await expect(client.write('/copy', missing)).rejects.toMatchObject({ code: 'file-missing' });
  });
});
