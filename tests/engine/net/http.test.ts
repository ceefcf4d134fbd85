import { gzipSync } from 'node:zlib';

import * as fc from 'fast-check';

import { AppError } from '@/lib/errors';
import { readRequestHead } from '@/lib/net/head';

import { chunked, http, readAll, scripted, SEEDED } from './scripted';

const GET = { method: 'GET', target: 'a', repeatable: true };
const CHUNKED = { 'Transfer-Encoding': 'chunked' };
const GZIP = { 'Content-Encoding': 'gzip' };
const splitting = fc.array(fc.integer({ min: 1, max: 300 }), { minLength: 1, maxLength: 8 });
const content = fc.uint8Array({ maxLength: 1500, size: 'max' });

const FRAMINGS = {
  sized: (body) => http(200, {}, body),
  chunked: (body) => http(200, CHUNKED, chunked(body)),
  closing: (body) => http(200, { 'Content-Length': null }, body),
  interim: (body) => Buffer.concat([Buffer.from('HTTP/1.1 100 Continue\r\n\r\n'), http(200, {}, body)]),
  gzip: (body) => http(200, GZIP, gzipSync(body)),
  chunkedGzip: (body) => http(200, { ...CHUNKED, ...GZIP }, chunked(gzipSync(body), 37)),
  twoGzipMembers: (body) => http(200, GZIP, Buffer.concat([gzipSync(body.slice(0, 9)), gzipSync(body.slice(9))])),
};

async function fetchBytes(reply, options = {}, maxBytes = 1e6) {
  const { connection } = scripted(reply, { hangsUp: true, ...options });
  return Buffer.from(await (await connection.request(GET)).bytes(maxBytes));
}

describe('however the bytes are split', () => {
  test.each(Object.keys(FRAMINGS))('a %s body is the same', (framing) =>
    fc.assert(
      fc.asyncProperty(content, splitting, async (body, splits) => {
        expect((await fetchBytes(FRAMINGS[framing](body), { splits })).equals(body)).toBe(true);
      }),
      { ...SEEDED, numRuns: 60 },
    ),
  );

  test.each(['sized', 'chunked', 'closing'])('a %s body reaches a file intact', (framing) =>
    fc.assert(
      fc.asyncProperty(content, splitting, fc.integer({ min: 1, max: 900 }), async (bytes, splits, step) => {
        const { connection, seen } = scripted(FRAMINGS[framing](bytes), { splits, hangsUp: true });
        const { body } = await connection.request(GET);
        for (let count = 1; count > 0;) count = await body.readToFile('/file', seen.file.length, step);
        expect(seen.file.equals(bytes)).toBe(true);
      }),
      { ...SEEDED, numRuns: 60 },
    ),
  );

  test("a player's request is the same", () =>
    fc.assert(
      fc.asyncProperty(splitting, async (splits) => {
        let rest = Buffer.from('GET /token/1.mp4 HTTP/1.1\r\nHost: 127.0.0.1\r\nRANGE:  bytes=5- \r\n\r\n');
        let reads = 0;
        const read = async () => {
          const bytes = new Uint8Array(rest.subarray(0, splits[reads++ % splits.length]));
          rest = rest.subarray(bytes.length);
          return bytes;
        };
        const headers = new Map(Object.entries({ host: '127.0.0.1', range: 'bytes=5-' }));
        expect(await readRequestHead({ read }, 1, 0)).toEqual({ method: 'GET', target: '/token/1.mp4', headers });
        expect(await readRequestHead({ read }, 1, 0)).toBeNull();
      }),
      SEEDED,
    ));
});

describe('damage', () => {
  const body = Buffer.from('0123456789'.repeat(40));
  const replies = fc.constantFrom('sized', 'chunked', 'gzip', 'chunkedGzip').map((name) => FRAMINGS[name](body));

  test('a reply that is cut anywhere fails', () =>
    fc.assert(
      fc.asyncProperty(replies, fc.nat(), splitting, async (reply, at, splits) => {
        await expect(fetchBytes(reply.subarray(0, at % reply.length), { splits })).rejects.toMatchObject({
          code: 'interrupted',
        });
      }),
      SEEDED,
    ));

  test('a changed byte gives a reply or a typed error, never a hang', () =>
    fc.assert(
      fc.asyncProperty(replies, fc.nat(), fc.nat(255), splitting, async (reply, at, byte, splits) => {
        reply[at % reply.length] = byte;
        const outcome = await fetchBytes(reply, { splits }).catch((error) => error);
        expect(outcome instanceof AppError || Buffer.isBuffer(outcome)).toBe(true);
      }),
      { ...SEEDED, numRuns: 1000 },
    ));

  test.each([
    ['another protocol', 'SSH-2.0-OpenSSH\r\n'],
    ['two lengths', 'HTTP/1.1 200 OK\r\nContent-Length: 1\r\nContent-Length: 2\r\n\r\nab'],
    ['a negative length', http(200, { 'Content-Length': -1 })],
    ['a chunk that overruns', http(200, CHUNKED, '1\r\nab\r\n0\r\n\r\n')],
    ['an endless chunk line', http(200, CHUNKED, `1;${'x'.repeat(100_000)}`)],
    ['an unknown transfer coding', http(200, { 'Transfer-Encoding': 'compress' })],
    ['an unknown compression', http(200, { 'Content-Encoding': 'br' }, 'x')],
    ['text that claims to be gzip', http(200, GZIP, 'this is not compressed at all')],
    ['gzip without its end', http(200, GZIP, gzipSync(body).subarray(0, -3))],
  ])('%s is malformed', async (_, reply) => {
    await expect(fetchBytes(reply)).rejects.toMatchObject({ code: 'malformed' });
  });
});

describe('limits', () => {
  test.each([
    ['one header', `HTTP/1.1 200 OK\r\nX: ${'x'.repeat(1e6)}`],
    ['many headers', `HTTP/1.1 200 OK\r\n${'X: y\r\n'.repeat(1e5)}`],
    ['interim replies', 'HTTP/1.1 102 Processing\r\n\r\n'.repeat(1e4)],
    ['a stated length', http(200, {}, Buffer.alloc(2e6))],
    ['a gzip bomb', http(200, GZIP, gzipSync(Buffer.alloc(200e6)))],
  ])('%s past the limit is refused early', async (_, reply) => {
    const { connection, seen } = scripted(reply);
    await expect(connection.request(GET).then((it) => it.bytes(1e6))).rejects.toMatchObject({ code: 'too-large' });
    expect(seen.scriptBytes).toBeLessThan(70_000);
    expect(seen.closes).toBe(1);
  });
});

describe('requests and reuse', () => {
  test('a head and a small body go in one write', async () => {
    const { connection, seen } = scripted(http(204));
    await connection.request({ method: 'POST', target: 'x?y=1', body: new TextEncoder().encode('ü') });
    expect(seen.requests).toEqual([
      expect.stringMatching(/^POST \/dav\/x\?y=1 HTTP\/1\.1\r\nHost: device\.test:5006\r\n/),
    ]);
    expect(seen.requests[0]).toMatch(/Content-Length: 2\r\n\r\nü$/);
  });

  test.each([{ target: 'a b' }, { headers: { X: 'a\r\nY: b' } }])('%j is never sent', async (bad) => {
    const { connection, seen } = scripted(http(200));
    await expect(connection.request({ ...GET, ...bad })).rejects.toMatchObject({ code: 'invalid-input' });
    expect(seen.requests).toEqual([]);
  });

  test.each([
    ['a sized reply', http(200, {}, 'ok'), 1],
    ['chunks with extensions and a trailer', http(200, CHUNKED, '2;a=b\r\nok\r\n0\r\nX: y\r\n\r\n'), 1],
    ['bare line feeds', 'HTTP/1.1 200\nContent-Length: 2\n\nok', 1],
    ['Connection: close', http(200, { Connection: 'close' }, 'ok'), 3],
    ['HTTP/1.0', 'HTTP/1.0 200 OK\r\nContent-Length: 2\r\n\r\nok', 3],
    ['bytes past the end', http(200, { 'Content-Length': 2 }, 'okHTTP/1.1 200 OK\r\n\r\n'), 3],
  ])('three requests after %s', async (_, reply, connects) => {
    const { connection, seen } = scripted(reply);
    for (let count = 0; count < 3; count++) expect(`${await readAll((await connection.request(GET)).body)}`).toBe('ok');
    expect(seen.connects).toBe(connects);
  });

  test.each([
    [5000, 0],
    [500_000, 1],
  ])('closing a body with %i bytes left closes %i connections', async (size, closes) => {
    const { connection, seen } = scripted(http(200, {}, Buffer.alloc(size)));
    const { body } = await connection.request(GET);
    body.close();
    await expect(body.read(1)).rejects.toMatchObject({ code: 'cancelled' });
    await new Promise(setImmediate);
    await connection.request(GET);
    expect([seen.closes, seen.connects]).toEqual([closes, closes + 1]);
  });

  test('under 1% of a 256 KB range enters JavaScript', async () => {
    const { connection, seen } = scripted(http(206, {}, Buffer.alloc(262_144)));
    const { body } = await connection.request(GET);
    while (await body.readToFile('/file', seen.file.length, 262_144));
    expect(seen.file).toHaveLength(262_144);
    expect(seen.scriptBytes).toBeLessThan(2621);
  });

  test('the connection that was used last is used next, and busy ones have no cap', async () => {
    const { connection, seen } = scripted(http(200, {}, 'ok'));
    const replies = await Promise.all(Array.from({ length: 40 }, () => connection.request(GET)));
    expect(seen.connects).toBe(40);
    for (const { body } of replies) await readAll(body);
    await readAll((await connection.request(GET)).body);
    expect(seen.handles.at(-1)).toBe(seen.handles[39]);
    connection.close();
    expect(seen.closes).toBe(40);
  });
});
