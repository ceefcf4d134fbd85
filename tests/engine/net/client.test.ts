import { SCRATCH_PREFIX } from '@/lib/files/names';

import { chunked, http, multistatus, readAll, resource, scripted } from './scripted';

const FOLDER = (href) => http(207, {}, multistatus(resource(href, '<D:resourcetype><D:collection/></D:resourcetype>')));
const BASIC = { 'WWW-Authenticate': 'Basic realm="device"' };
const lineOf = (request) => request.slice(0, request.indexOf(' HTTP/'));
/** Answers by request line, and 404 otherwise. */
const device = (replies) => scripted((request) => replies[lineOf(request)] ?? http(404));
const quota = (free, used) =>
  http(
    207,
    {},
    multistatus(
      resource(
        '/dav/',
        `<D:quota-available-bytes>${free}</D:quota-available-bytes><D:quota-used-bytes>${used}</D:quota-used-bytes>`,
      ),
    ),
  );

describe('something that is not WebDAV', () => {
  test.each([
    ['a login page', http(200, {}, '<!DOCTYPE html><html><meta charset=utf-8><form>'), /web page/],
    ['JSON', http(200, {}, '{"error":119}'), /web page/],
    ['an empty page', http(200), /web page/],
    ['a redirect', http(302, { Location: 'https://elsewhere.test/login/' }), /redirects/],
    ['a plain web server', http(405), /No WebDAV server/],
    ['a wrong path', http(404), /port and path/],
    ['Digest only', http(401, { 'WWW-Authenticate': 'Digest realm="a, Basic b", nonce="1"' }), /only Digest/],
  ])('%s is named', async (_, reply, message) => {
    const { client, seen } = scripted(reply);
    await expect(client.list('/')).rejects.toMatchObject({
      code: 'not-webdav',
      message: expect.stringMatching(message),
    });
    expect([seen.requests.length, seen.refusals]).toEqual([1, 0]);
  });
});

describe('401', () => {
  test('on a share, while the root accepts the login, is forbidden', async () => {
    const { client, seen } = device({ 'PROPFIND /dav/': FOLDER('/dav/'), 'PROPFIND /dav/P/x': http(401, BASIC) });
    await expect(client.stat('/P/x')).rejects.toThrow("Your account can't access this folder");
    expect(seen.requests.map(lineOf)).toEqual(['PROPFIND /dav/P/x', 'PROPFIND /dav/']);
    expect(seen.refusals).toBe(0);
  });

  test('everywhere is a refused login, checked once for requests made together', async () => {
    const { client, seen } = scripted(http(401, { 'WWW-Authenticate': 'Digest realm="a", Basic realm="a"' }));
    const outcomes = await Promise.all(['/A', '/B', '/C'].map((path) => client.list(path).catch(({ code }) => code)));
    expect(outcomes).toEqual(Array(3).fill('login-refused'));
    expect(seen.requests).toHaveLength(4);
    expect(seen.refusals).toBeGreaterThan(0);
  });
});

test("a folder's redirect to its slash stays on the pinned address", async () => {
  const moved = http(301, { Location: 'http://elsewhere.test/inner/A/' });
  const { client, seen } = device({ 'PROPFIND /dav/A': moved, 'PROPFIND /dav/A/': FOLDER('/dav/A/') });
  expect(await client.stat('/A')).toMatchObject({ path: '/A', name: 'A', kind: 'folder' });
  expect(seen.requests.join()).not.toContain('elsewhere');
});

test('a 403 for a missing file is told from a forbidden one', async () => {
  const listing = http(207, {}, multistatus(resource('/dav/A/'), resource('/dav/A/locked')));
  const { client } = scripted((request) => (lineOf(request) === 'PROPFIND /dav/A/' ? listing : http(403)));
  await expect(client.stat('/A/missing')).rejects.toMatchObject({ code: 'not-found' });
  await expect(client.read('/A/locked', { start: 0, end: 1 })).rejects.toMatchObject({ code: 'forbidden' });
});

test('scratch files are listed apart', async () => {
  const { client } = scripted(http(207, {}, multistatus(resource(`/dav/A/${SCRATCH_PREFIX}1`), resource('/dav/A/x'))));
  expect(await client.list('/A')).toMatchObject([{ name: 'x' }]);
  expect(await client.listScratch('/A')).toEqual([`/A/${SCRATCH_PREFIX}1`]);
});

test('a path cannot climb out of the base, and the root cannot be deleted', async () => {
  const { client, seen } = scripted(http(204));
  await expect(client.list('/A/../..')).rejects.toMatchObject({ code: 'invalid-input' });
  await expect(client.delete('/', true)).rejects.toMatchObject({ code: 'forbidden' });
  expect(seen.requests).toEqual([]);
});

test.each([
  [30, 70, { freeBytes: 30, capacityBytes: 100 }],
  [-3, 70, { freeBytes: null, capacityBytes: null }],
  [0, '', { freeBytes: 0, capacityBytes: null }],
])('a quota of %j free and %j used', async (free, used, capacity) => {
  expect(await scripted(quota(free, used)).client.capacity()).toEqual(capacity);
});

describe('read', () => {
  const partial = (range, body, headers = {}) => http(206, { 'Content-Range': range, ETag: 'v1', ...headers }, body);
  const read = (reply, start = 10, end = 20) => scripted(reply).client.read('/a', { start, end });

  test('asks for the exact bytes, uncompressed, past 4 GiB', async () => {
    const headers = { ETag: 'W/"v1"', 'Last-Modified': 'Thu, 01 Jan 1970 00:00:05 GMT' };
    const { client, seen } = scripted(partial('bytes 5000000000-5000000001/6000000000', 'ab', headers));
    const reply = await client.read('/a+b #1.mp4', { start: 5e9, end: 5e9 + 2 });
    expect(reply).toMatchObject({
      start: 5e9,
      end: 5e9 + 2,
      version: { sizeBytes: 6e9, modifiedAt: 5000, etag: 'v1' },
    });
    expect(`${await readAll(reply.body)}`).toBe('ab');
    expect(seen.requests[0]).toMatch(
      /^GET \/dav\/a%2Bb%20%231\.mp4 [^]*identity\r\nRange: bytes=5000000000-5000000001\r/,
    );
  });

  test.each([
    ['a shorter range', partial('bytes 10-11/99', 'ab'), { start: 10, end: 12, version: { sizeBytes: 99 } }],
    ['an unknown total', partial('bytes 10-11/*', 'ab'), { start: 10, end: 12, version: { sizeBytes: null } }],
    ['S5: the whole file', http(200, { ETag: 'v1' }, 'abc'), { start: 0, end: 3, version: { sizeBytes: 3 } }],
    ['the whole file, unsized', http(200, { 'Transfer-Encoding': 'chunked', ETag: 'v1' }), { start: 0, end: null }],
  ])('reports %s', async (_, reply, expected) => {
    expect(await read(reply)).toMatchObject(expected);
  });

  test.each([
    ['a later range', partial('bytes 11-12/99', 'ab'), 'malformed'],
    ['a length that contradicts the range', partial('bytes 10-19/99', 'ab'), 'malformed'],
    ['a range past its own total', partial('bytes 10-11/11', 'ab'), 'malformed'],
    ['no range', http(206, {}, 'ab'), 'malformed'],
    ['compressed bytes', partial('bytes 10-11/99', 'ab', { 'Content-Encoding': 'gzip' }), 'malformed'],
    ['416', http(416), 'changed'],
    ['a redirect', http(302, { Location: '/dav/login' }), 'not-webdav'],
  ])('refuses %s', async (_, reply, code) => {
    await expect(read(reply)).rejects.toMatchObject({ code });
  });

  test('S4: an empty file reads as empty where its range is refused', async () => {
    const reply = await read((request) => http(request.includes('Range:') ? 416 : 200, { ETag: 'v1' }), 0, 100);
    expect(reply).toMatchObject({ start: 0, end: 0, version: { sizeBytes: 0 } });
  });
});

describe('sizeOf', () => {
  const ranged = (total) => http(206, { 'Content-Range': `bytes 0-0/${total}` }, 'a');
  const unsized = http(200, { 'Transfer-Encoding': 'chunked' }, chunked('abcde', 2));

  test.each([
    ["a range's total", ranged(5), null],
    ["the whole file's length", ranged('*'), http(200, {}, 'abcde')],
    ['counting', unsized, unsized],
  ])('finds the size by %s', async (_, toRange, toWhole) => {
    const { client } = scripted((request) => (request.includes('Range:') ? toRange : toWhole));
    expect(await client.sizeOf('/a')).toBe(5);
  });
});

describe('changes', () => {
  const PROBE = `/dav/A/${SCRATCH_PREFIX}space-probe`;
  const nginxError = http(500, { Server: 'nginx' });
  const takesEmpty = { [`PUT ${PROBE}`]: http(201), [`DELETE ${PROBE}`]: http(204) };

  test.each([
    ['507', http(507), {}, 'device-full'],
    ["nginx's 500, where an empty file fits", nginxError, takesEmpty, 'device-full'],
    ["nginx's 500, where nothing can be written", nginxError, { [`PUT ${PROBE}`]: nginxError }, 'device-error'],
    ["rclone's 405", http(405), takesEmpty, 'device-full'],
    ["another server's 500", http(500), takesEmpty, 'device-error'],
    ['413 with too little quota', http(413), { 'PROPFIND /dav/A/': quota(2, 9) }, 'device-full'],
    ['413 with enough', http(413), { 'PROPFIND /dav/A/': quota(99, 9) }, 'device-error'],
    ['409', http(409), {}, 'not-found'],
  ])('a PUT answered with %s', async (_, reply, others, code) => {
    const { client } = device({ 'PUT /dav/A/x': reply, ...others });
    await expect(client.write('/A/x', new Uint8Array(5))).rejects.toMatchObject({ code });
  });

  test.each([
    ['Apache', 502, 'http://device.test:5006/dav/b/'],
    ['nginx', 400, '/dav/b/'],
  ])('rename finds and remembers the Destination that %s takes behind a proxy', async (_, status, destination) => {
    const wanted = `Destination: ${destination}\r\nOverwrite: F\r\n`;
    const { client, seen } = scripted((request) => http(request.includes(wanted) ? 201 : status));
    await client.rename('/a', '/b', true);
    seen.requests.length = 0;
    await client.rename('/a', '/b', true);
    expect(seen.requests.map(lineOf)).toEqual(['MOVE /dav/a/']);
  });

  test('a 405 for a folder that is not there means that it may not be made', async () => {
    await expect(device({ 'MKCOL /dav/A/': http(405) }).client.mkdir('/A')).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('a delete that partly failed is a failure', async () => {
    const locked = '<D:response><D:href>/dav/A/x</D:href><D:status>HTTP/1.1 423 Locked</D:status></D:response>';
    await expect(scripted(http(207, {}, multistatus(locked))).client.delete('/A', true)).rejects.toThrow(/locked/);
  });
});
