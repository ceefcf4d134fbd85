import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import * as fc from 'fast-check';

import { childNamed, escapeXml, firstNamed, parseXml } from '@/api/xml';
import { AppError } from '@/lib/errors';
import { SCRATCH_PREFIX } from '@/lib/files/names';

import { chunked, http, multistatus, namesOf, resource, scripted, SEEDED } from './scripted';

const capture = (name) => readFileSync(join(__dirname, 'captures', `${name}.xml`));
const list = (xml, path = '/A', options = {}) => scripted(http(207, {}, xml), options).client.list(path);
const listCapture = (xml, splits) => list(xml, '/Public/awkward', { basePath: '/', splits });
const SELF = resource('/dav/A/', '<D:resourcetype><D:collection/></D:resourcetype>');
const splitting = fc.array(fc.integer({ min: 1, max: 400 }), { minLength: 1, maxLength: 8 });
const files = (count) => Array.from({ length: count }, (_, index) => resource(`/dav/A/${index}.jpg`)).join('');

const UNUSUAL = `\ufeff<?xml version='1.0'?><!DOCTYPE multistatus><!-- <response> -->
<multistatus xmlns="DAV:" xmlns:D="urn:other" note='a > b'>
  <response>
    <propstat>
      <status> HTTP/1.1 404 Not Found </status>
      <prop><getetag>stale</getetag></prop>
    </propstat>
    <propstat>
      <status>HTTP/1.1 200 OK</status>
      <prop>
        <D:getcontentlength>99</D:getcontentlength>
        <x:getcontentlength xmlns:x="DAV:"> 1<!-- > -->2 </x:getcontentlength >
        <D:wrap><collection/><href>/dav/A/decoy</href></D:wrap>
        <getetag>W/&quot;e&#x31;&#50;&quot;</getetag>
        <getlastmodified>2027-01-06T07:00:00+01:00</getlastmodified>
      </prop>
    </propstat>
    <href>
      /dav/A/<![CDATA[日本&amp;<]]>&amp;😀.pdf
    </href>
  </response>
  <response><href>/dav/A</href><propstat><prop><resourcetype><collection/></resourcetype></prop></propstat></response>
  <responsedescription>done</responsedescription>
</multistatus>\r\n`;

describe('real replies', () => {
  test('B2, B3: Apache, nginx and rclone give the same folder', async () => {
    const facts = async (server) =>
      (await listCapture(capture(`${server}-listing`)))
        .map(({ path, kind, sizeBytes, modifiedAt }) => ({ path, kind, sizeBytes, modifiedAt }))
        .sort((a, b) => (a.path < b.path ? -1 : 1));
    const apache = await facts('apache');
    expect(apache).toContainEqual({
      path: "/Public/awkward/it's (1) [x],=@.txt",
      kind: 'document',
      sizeBytes: 19,
      modifiedAt: Date.UTC(2027, 0, 6, 6, 19, 48),
    });
    const names = apache.map(({ path }) => path.slice('/Public/awkward/'.length));
    expect(names).toEqual(expect.arrayContaining([' lead.txt', 'onlynfd-e\u0301.txt']));
    expect(names.filter((name) => /^$|recycle|eaDir/.test(name))).toEqual([]);
    // nginx leaves out names that start with a dot.
    expect(await facts('nginx')).toEqual(apache.filter(({ path }) => !path.includes('/.')));
    expect(await facts('rclone')).toEqual(apache);
  });

  test.each(['apache', 'nginx'])('%s reports no quota', async (server) => {
    const { client } = scripted(http(207, {}, capture(`${server}-quota`)));
    expect(await client.capacity()).toEqual({ capacityBytes: null, freeBytes: null });
  });

  test("minidlna's reply holds a second document", () => {
    const didl = parseXml(firstNamed(parseXml(capture('minidlna-browse').toString()), 'Result').text);
    const item = childNamed(didl, 'item');
    expect(childNamed(item, 'title').namespace).toBe('http://purl.org/dc/elements/1.1/');
    expect(childNamed(item, 'res').attributes.get('size')).toMatch(/^\d+$/);
  });
});

describe('XML is read as XML', () => {
  test('namespaces, CDATA, comments, white space and any order', async () => {
    expect(await list(UNUSUAL)).toMatchObject([
      {
        path: '/A/日本&amp;<&😀.pdf',
        kind: 'document',
        sizeBytes: 12,
        etag: 'e12',
        modifiedAt: Date.UTC(2027, 0, 6, 6),
      },
    ]);
  });

  test('any text survives escaping', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), fc.string(), (wide, plain) => {
        const text = wide + plain;
        const element = parseXml(`<a b="${escapeXml(text)}">${escapeXml(text)}</a>`);
        expect([element.text, element.attributes.get('b')]).toEqual([text, text]);
      }),
      SEEDED,
    );
  });

  test('the result is the same however the bytes are split', async () => {
    const [unusual, apache] = [await list(UNUSUAL), await listCapture(capture('apache-listing'))];
    expect(await list(UNUSUAL, '/A', { splits: [1] })).toEqual(unusual);
    await fc.assert(
      fc.asyncProperty(splitting, async (splits) => {
        expect(await list(UNUSUAL, '/A', { splits })).toEqual(unusual);
        expect(await listCapture(capture('apache-listing'), splits)).toEqual(apache);
      }),
      { ...SEEDED, numRuns: 50 },
    );
  });

  test('damaged markup gives a typed error or the right listing', async () => {
    const xml = capture('apache-listing').toString();
    const right = await listCapture(xml);
    const tags = [...xml.matchAll(/<\/?[\w:]+>/g)];
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...tags),
        fc.nat(),
        fc.constantFrom('', ...'<>/ x"&!?'),
        async (tag, nth, other) => {
          const at = tag.index + (nth % tag[0].length);
          const outcome = await listCapture(xml.slice(0, at) + other + xml.slice(at + 1)).catch((error) => error);
          if (outcome instanceof AppError) expect(outcome.code).toBe('malformed');
          else expect(outcome).toEqual(right);
        },
      ),
      { ...SEEDED, numRuns: 500 },
    );
  });

  test.each(['<a><b></a></b>', '<a/><a/>', '<a/>text', '<a b=c/>', '<a>&#x110000;</a>', '</a>', ''])(
    '%j is malformed',
    (xml) => expect(() => parseXml(xml)).toThrow(expect.objectContaining({ code: 'malformed' })),
  );
});

describe('hrefs', () => {
  test.each([
    ['absolute, on another host', '/A', ['http://elsewhere.test:80/dav/A/', 'HTTPS://elsewhere.test/dav/A/x']],
    ['with the folder last, and without its slash', '/A', ['/dav/A/x', '/dav/A']],
    ['without the folder', '/A', ['/dav/A/x']],
    ['relative', '/A', ['./', 'x']],
    ['in another case and normal form', '/Ü', ['/DAV/u%cc%88/', '/DAV/u%cc%88/x']],
    ['with doubled slashes', '/A', ['/dav//A/', '/dav//A/x']],
    ['behind a proxy that adds the base', '/A', ['/A/', '/A/x']],
    ['of the root, behind that proxy', '/', ['/', '/x']],
    ['deeper than asked, and repeated', '/A', ['/dav/A/', '/dav/A/x/', '/dav/A/x/y', '/dav/A/x/']],
    ['that climb out', '/A', ['/dav/A/', '/dav/A/%2e%2e/', '/dav/A/..%2fB', '/dav/A/x']],
    ['of housekeeping', '/A', ['/dav/A/@eaDir/', '/dav/A/.@__thumb/', `/dav/A/${SCRATCH_PREFIX}1`, '/dav/A/x']],
  ])('%s', async (_, path, hrefs) => {
    const entries = await list(multistatus(...hrefs.map((href) => resource(href))), path);
    expect(entries).toMatchObject([{ name: 'x', path: path === '/' ? '/x' : `${path}/x` }]);
  });

  test('of the root, behind a proxy that strips the base', async () => {
    const xml = multistatus(resource('/inner/'), resource('/inner/x'));
    expect(namesOf(await list(xml, '/', { basePath: '/' }))).toEqual(['x']);
  });

  test('an empty folder is empty', async () => {
    expect(await list(multistatus(SELF))).toEqual([]);
  });

  test('B4: a missing date, size or ETag is null', async () => {
    const xml = multistatus(SELF, resource('/dav/A/x', '<D:getetag/><D:getlastmodified/><D:getcontentlength/>'));
    expect(await list(xml)).toMatchObject([{ sizeBytes: null, modifiedAt: null, etag: null }]);
  });

  const failed = (href, status) =>
    `<D:response><D:href>${href}</D:href><D:status>HTTP/1.1 ${status} No</D:status></D:response>`;

  test('a forbidden member is listed, and a vanished one is not', async () => {
    const xml = multistatus(SELF, failed('/dav/A/locked/', 403), failed('/dav/A/gone', 404));
    expect(namesOf(await list(xml))).toEqual(['locked']);
  });

  test.each([
    ['no resource', multistatus(), 'malformed'],
    ['another folder', multistatus(resource('/dav/B/'), resource('/dav/B/x')), 'malformed'],
    ['a stranger among the members', multistatus(SELF, resource('/dav/B/x')), 'malformed'],
    ['a file', multistatus(resource('/dav/A', '<D:getcontentlength>5</D:getcontentlength>')), 'not-found'],
    ['a refusal inside', multistatus(failed('/dav/A/', 403)), 'forbidden'],
    ['a list that the device cut short', multistatus(files(2), failed('/dav/A/', 507)), 'too-large'],
  ])('a reply about %s never shows as a listing', async (_, xml, code) => {
    await expect(list(xml)).rejects.toMatchObject({ code });
  });
});

describe('B1: long listings', () => {
  test('20,000 entries that trickle in over 70 s load', async () => {
    let now = Date.now();
    const start = now;
    const clock = jest.spyOn(Date, 'now').mockImplementation(() => now);
    const reply = http(207, { 'Transfer-Encoding': 'chunked' }, chunked(multistatus(SELF, files(20_000)), 8000));
    const { client } = scripted(reply, { splits: [20_000], onRead: () => (now += 600) });
    expect(await client.list('/A').finally(() => clock.mockRestore())).toHaveLength(20_000);
    expect(now - start).toBeGreaterThan(70_000);
  });

  test('one that is cut anywhere fails, even where HTTP cannot tell', () => {
    const xml = multistatus(SELF, files(20));
    return fc.assert(
      fc.asyncProperty(fc.nat(xml.length - 1), async (length) => {
        const { client } = scripted(http(207, { 'Content-Length': null }, xml.slice(0, length)), { hangsUp: true });
        await expect(client.list('/A')).rejects.toMatchObject({ code: 'malformed' });
      }),
      SEEDED,
    );
  });
});

describe('limits', () => {
  const zipped = (xml) => scripted(http(207, { 'Content-Encoding': 'gzip' }, gzipSync(xml, { level: 1 })));
  const bare = (count) =>
    Array.from({ length: count }, (_, index) => `<D:response><D:href>/dav/A/${index}</D:href></D:response>`).join('');

  test('a folder may hold 250,000 entries and no more', async () => {
    expect((await zipped(multistatus(SELF, bare(250_000))).client.list('/A')).length).toBe(250_000);
    await expect(zipped(multistatus(SELF, bare(250_001))).client.list('/A')).rejects.toThrow(/250,000/);
  });

  test.each([
    ['white space', ' '],
    ['elements', '<x/>'],
    ['nesting', '<x>'],
  ])('a compressed bomb of %s is refused after its first bytes', async (_, filler) => {
    const { client, seen } = zipped(multistatus(SELF, filler.repeat(30e6 / filler.length)));
    await expect(client.list('/A')).rejects.toMatchObject({ code: 'too-large' });
    expect(seen.scriptBytes).toBeLessThan(20_000);
  });

  test('a declared entity is never expanded', async () => {
    const xml = multistatus(SELF, resource('/dav/A/&a;')).replace('?>', '?><!DOCTYPE x [<!ENTITY a "b">]>');
    await expect(list(xml)).rejects.toThrow(/declares its own entities/);
  });
});

test('a listing in UTF-16 is refused, not shown as empty', async () => {
  const bytes = Buffer.from(`\ufeff${multistatus(SELF, resource('/dav/A/a.txt'))}`, 'utf16le');
  await expect(list(bytes)).rejects.toMatchObject({ code: 'malformed' });
});

test('a response that names several resources lists each', async () => {
  const locked =
    '<D:response><D:href>/dav/A/a/</D:href><D:href>/dav/A/b/</D:href>' +
    '<D:status>HTTP/1.1 403 Forbidden</D:status></D:response>';
  expect(namesOf(await list(multistatus(SELF, locked)))).toEqual(['a', 'b']);
});
