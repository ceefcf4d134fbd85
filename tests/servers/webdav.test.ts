import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { createServer } from 'node:tls';
import { fileURLToPath } from 'node:url';

import { createDeviceClient } from '@/api/webdav/client';
import { startEngine } from '@/lib/engine';
import { parseAddress } from '@/lib/net/address';
import { basicAuthorization } from '@/lib/net/auth';
import { createConnection } from '@/lib/net/connection';

import { createNodePlatform } from '../../tools/node/platform';
import { startApache, startNginx, startRclone } from '../../tools/servers';
import { freePort } from '../../tools/servers/daemon';
import { PASSWORDS } from '../../tools/stand-in/behaviour';
import { makeIdentity } from '../../tools/stand-in/certificates';
import { listenOnLoopback } from '../../tools/stand-in/listener';
import { namesOf, readAll } from '../engine/net/scripted';

const AWKWARD = [
  'a+b.txt',
  'a b.txt',
  'Pack #1.mp4',
  'v%20.txt',
  '100%.pdf',
  'a&b;c.jpg',
  "it's [1]?.txt",
  '日本😀.txt',
];
const NORMAL_FORMS = ['u\u0308.jpg', '\u00fc.jpg'];
const SPAN = 1024 * 1024;
const SIZES = [0, 1, ...[SPAN / 4, SPAN, 4 * SPAN].flatMap((size) => [size - 1, size, size + 1])];
const FILM = randomBytes(12_000_000);
const FILES = {
  '/Media/film.mp4': FILM,
  '/Media/track.mp3': randomBytes(300_000),
  '/Media/photo.jpg': randomBytes(200_000),
  '/Media/paper.pdf': randomBytes(100_000),
  '/Media/@eaDir/thumb.jpg': 'housekeeping',
  '/Private/secret.txt': 'secret',
  '/Work/kept.txt': 'kept',
  ...Object.fromEntries(SIZES.map((size) => [`/Sizes/${size}.mp4`, FILM.subarray(0, size)])),
  ...Object.fromEntries([...AWKWARD, ...NORMAL_FORMS].map((name) => [`/d#&+% ü/${name}`, name])),
  ...Object.fromEntries(AWKWARD.map((name) => [`/Rename/${name}`, name])),
};

/** The lines that give a server a second, plain port, as it has behind a TLS proxy. */
const PLAIN_PORT = {
  Apache: (port) => [`Listen 127.0.0.1:${port} http`, `<VirtualHost 127.0.0.1:${port}>\nSSLEngine off\n</VirtualHost>`],
  nginx: (port) => [`listen 127.0.0.1:${port};`],
};

describe.each([
  ['Apache', startApache],
  ['nginx', startNginx],
  ['rclone', startRclone],
])('%s', (name, start) => {
  let home, root, server, plainPort, platform, client;
  const onDisk = (path) => readFileSync(join(root, path));

  function clientOf(user, password = PASSWORDS[user], { address, pin } = server, onLoginRefused = () => {}) {
    const routes = [{ name: 'local', address: parseAddress(address), trust: { pin, system: false } }];
    const connection = createConnection(platform, { routes, authorization: basicAuthorization(user, password) });
    return createDeviceClient(connection, { deviceId: name, user }, onLoginRefused);
  }

  beforeAll(async () => {
    home = mkdtempSync(join(tmpdir(), 'homeshelf-webdav-'));
    root = join(home, 'root');
    for (const [path, content] of Object.entries(FILES)) {
      mkdirSync(dirname(join(root, path)), { recursive: true });
      writeFileSync(join(root, path), content);
    }
    plainPort = await freePort();
    server = await start({ root, extra: PLAIN_PORT[name]?.(plainPort) });
    platform = createNodePlatform({ dir: join(home, 'client') });
    client = clientOf('owner');
  });

  afterAll(async () => {
    await platform?.close();
    await server?.close();
    rmSync(home, { recursive: true, force: true });
  });

  test('lists shares and files, and stat agrees', async () => {
    expect(await client.list('/')).toContainEqual(expect.objectContaining({ path: '/Media', kind: 'folder' }));
    const entries = await client.list('/Media');
    expect(namesOf(entries).sort()).toEqual(['film.mp4', 'paper.pdf', 'photo.jpg', 'track.mp3']);
    const film = await client.stat('/Media/film.mp4');
    const modifiedAt = Math.floor(statSync(join(root, film.path)).mtimeMs / 1000) * 1000;
    expect(film).toMatchObject({ kind: 'video', sizeBytes: FILM.length, modifiedAt });
    expect(entries).toContainEqual(film);
    expect(await client.stat('/Media')).toMatchObject({ kind: 'folder', sizeBytes: null });
    expect(await client.capacity()).toEqual({ capacityBytes: null, freeBytes: null });
    await expect(client.list('/Missing')).rejects.toMatchObject({ code: 'not-found' });
    await expect(client.stat('/Media/missing')).rejects.toMatchObject({ code: 'not-found' });
  });

  test('reads ranges of the version that it lists', async () => {
    const { sizeBytes, modifiedAt, etag } = await client.stat('/Media/film.mp4');
    const reply = await client.read('/Media/film.mp4', { start: 11_000_001, end: 13_000_000 });
    expect(reply).toMatchObject({ start: 11_000_001, end: FILM.length, version: { sizeBytes, modifiedAt } });
    expect([null, reply.version.etag]).toContain(etag);
    expect((await readAll(reply.body)).equals(FILM.subarray(11_000_001))).toBe(true);
    await expect(client.read('/Media/film.mp4', { start: 13e6, end: 14e6 })).rejects.toMatchObject({ code: 'changed' });
    expect(await client.read('/Sizes/0.mp4', { start: 0, end: SPAN })).toMatchObject({ start: 0, end: 0 });
  });

  test('writes, makes, renames and deletes, and overwrites nothing', async () => {
    await client.mkdir('/Work/New');
    await client.write('/Work/New/a.bin', { path: join(root, '/Media/film.mp4'), offset: 5, length: 2_000_000 });
    await client.write('/Work/New/b.bin', new Uint8Array([1, 2]));
    await expect(client.rename('/Work/New/a.bin', '/Work/kept.txt', false)).rejects.toMatchObject({ code: 'exists' });
    await expect(client.rename('/Work/New', '/Work/kept.txt', true)).rejects.toMatchObject({ code: 'exists' });
    await expect(client.rename('/Work/kept.txt', '/Work/New', false)).rejects.toMatchObject({ code: 'exists' });
    await expect(client.rename('/Work/none', '/Work/other', false)).rejects.toMatchObject({ code: 'not-found' });
    await expect(client.mkdir('/Work/kept.txt')).rejects.toMatchObject({ code: 'exists' });
    await expect(client.mkdir('/Missing/New')).rejects.toMatchObject({ code: 'not-found' });
    await client.rename('/Work/New', '/Work/Moved', true);
    expect(onDisk('/Work/Moved/a.bin').equals(FILM.subarray(5, 2_000_005))).toBe(true);
    await client.delete('/Work/Moved/a.bin', false);
    expect(namesOf(await client.list('/Work/Moved'))).toEqual(['b.bin']);
    await client.delete('/Work/Moved', true);
    await expect(client.delete('/Work/Moved', true)).rejects.toMatchObject({ code: 'not-found' });
    expect([existsSync(join(root, '/Work/Moved')), `${onDisk('/Work/kept.txt')}`]).toEqual([false, 'kept']);
  });

  test('B2: awkward names rename with their own bytes', async () => {
    for (const file of AWKWARD) {
      await client.rename(`/Rename/${file}`, `/Rename/2 ${file}`, false);
      expect(`${onDisk(`/Rename/2 ${file}`)}`).toBe(file);
    }
  });

  test('a wrong password is a refused login', async () => {
    const onLoginRefused = jest.fn();
    await expect(clientOf('owner', 'wrong', server, onLoginRefused).list('/Media')).rejects.toMatchObject({
      code: 'login-refused',
    });
    expect(onLoginRefused).toHaveBeenCalledTimes(1);
  });

  if (name !== 'rclone') {
    test('a share that refuses a member is forbidden, and the login stays good', async () => {
      const onLoginRefused = jest.fn();
      const member = clientOf('member', undefined, server, onLoginRefused);
      const forbidden = { code: 'forbidden' };
      await expect(member.list('/Private')).rejects.toMatchObject(forbidden);
      await expect(member.read('/Private/secret.txt', { start: 0, end: 6 })).rejects.toMatchObject(forbidden);
      const upload = { path: join(root, '/Media/film.mp4'), offset: 0, length: FILM.length };
      await expect(member.write('/Private/film.mp4', upload)).rejects.toMatchObject(forbidden);
      expect(await member.list('/Media')).toHaveLength(4);
      expect(onLoginRefused).not.toHaveBeenCalled();
    });

    test('stat and rename work behind a TLS proxy', async () => {
      const { key, cert, pin } = await makeIdentity();
      const proxy = await listenOnLoopback(
        createServer({ key, cert }, (outer) => {
          const inner = connect(plainPort, '127.0.0.1');
          outer.pipe(inner).pipe(outer);
          for (const side of [outer, inner]) side.on('error', () => {}).on('close', () => inner.destroy());
        }),
      );
      try {
        const proxied = clientOf('owner', undefined, { address: `127.0.0.1:${proxy.port}/dav`, pin });
        await proxied.mkdir('/Work/Before');
        await proxied.rename('/Work/Before', '/Work/After', true);
        expect(await proxied.stat('/Work/After')).toMatchObject({ kind: 'folder' });
      } finally {
        await proxy.close();
      }
    });
  }

  describe('through the whole engine', () => {
    let phone, engine, login;
    const list = async (path) => (await engine.listings.refresh({ ...login, path })).entries;

    async function view(entry, headers = {}) {
      const opened = await engine.content.open(entry);
      try {
        if (opened.url.startsWith('file:')) return readFileSync(fileURLToPath(opened.url));
        const response = await fetch(opened.url, { headers });
        expect(response.ok).toBe(true);
        return Buffer.from(await response.arrayBuffer());
      } finally {
        opened.release();
      }
    }

    beforeAll(async () => {
      phone = createNodePlatform({ dir: join(home, 'phone') });
      engine = await startEngine(phone);
      const form = { address: ` ${server.address.slice(0, -1).replace('https', 'HTTPS')} ` };
      const certificates = await engine.devices.inspect(form);
      expect(certificates).toMatchObject([{ fingerprint: server.pin, systemTrusted: false }]);
      const { id } = await engine.devices.add({ ...form, user: 'owner', password: PASSWORDS.owner, certificates });
      login = { deviceId: id, user: 'owner' };
    });

    afterAll(async () => {
      await engine?.close();
      await phone.close();
    });

    test('a film seeks', async () => {
      const film = (await list('/Media')).find(({ kind }) => kind === 'video');
      for (const start of [9_000_001, 17, 11_999_000]) {
        const bytes = await view(film, { Range: `bytes=${start}-${start + 699_999}` });
        expect(bytes.equals(FILM.subarray(start, start + 700_000))).toBe(true);
      }
    });

    test('B2, B3: every name opens with its own bytes', async () => {
      const entries = await list('/d#&+% ü');
      expect(namesOf(entries).sort()).toEqual([...AWKWARD, ...NORMAL_FORMS].sort());
      for (const entry of [...entries, ...entries]) expect(`${await view(entry)}`).toBe(entry.name);
    });

    test('S4: sizes around the span give exact bytes', async () => {
      const entries = await list('/Sizes');
      expect(entries.map(({ sizeBytes }) => sizeBytes)).toEqual(SIZES);
      for (const entry of entries) expect((await view(entry)).equals(FILES[entry.path])).toBe(true);
    });

    test('S1: MP4, MP3, JPEG and PDF open; after a key swap nothing loads', async () => {
      const entries = await list('/Media');
      expect(entries).toHaveLength(4);
      for (const entry of entries) expect((await view(entry)).equals(FILES[entry.path])).toBe(true);
      const [unseen] = await list('/Private');

      await server.close();
      server = await start({ root, port: server.port });
      const sent = jest.spyOn(phone.sockets, 'write');
      const { error, entries: shown } = await engine.listings.refresh({ ...login, path: '/Work' });
      expect([error.message, shown]).toEqual(['Connection not secure', null]);
      await expect(view(unseen)).rejects.toMatchObject({ code: 'not-secure' });
      expect(sent).not.toHaveBeenCalled();
    });
  });
});
