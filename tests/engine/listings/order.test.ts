import * as fc from 'fast-check';

import { fileEntry, FOLDER_TYPE } from '@/lib/entry';
import { mergeListing } from '@/lib/listings/merge';
import { arrange, inDefaultOrder } from '@/lib/listings/order';
import { decodePages, encodePages } from '@/lib/listings/pages';

const root = { deviceId: 'd', user: 'owner', path: '/' };
const file = (name, sizeBytes = 1, modifiedAt = 1, etag = null) =>
  fileEntry({ ...root, path: `/${name}` }, { sizeBytes, modifiedAt, etag });
const folder = (name, modifiedAt = 1) => ({ ...file(name, null, modifiedAt), ...FOLDER_TYPE });
const names = (entries) => entries.map(({ name }) => name);

test('the default order is folders first, then natural, ignoring case and accents', () => {
  const files = [
    '1e3',
    '2',
    '10',
    '99999999999999999998',
    '99999999999999999999',
    'a',
    'a 2',
    'A 010',
    'é1',
    'E2',
    'f',
    'Я',
  ];
  const entries = [...files.map((name) => file(name)), folder('Zoo'), folder('attic')].reverse();
  expect(names(inDefaultOrder(entries))).toEqual(['attic', 'Zoo', ...files]);
});

test('B3: names that differ only in form or case stay apart, in one order however they arrive', () => {
  const entries = ['ü.jpg'.normalize('NFC'), 'ü.jpg'.normalize('NFD'), 'U.jpg', 'u.jpg'].map((name) => file(name));
  expect(inDefaultOrder(entries)).toHaveLength(4);
  expect(inDefaultOrder([...entries].reverse())).toEqual(inDefaultOrder(entries));
});

test('arrange keeps folders first and unfiltered, ties by name, and unknown values last', () => {
  const entries = inDefaultOrder([
    folder('old', 1),
    folder('new', 9),
    file('a.jpg', 5, null),
    file('b.mp4', 9, 2),
    file('c.jpg', 5, 3),
    file('d.pdf', null, 1),
  ]);
  const show = (sort, descending, filter = 'all') => names(arrange(entries, { sort, descending, filter })).join(' ');
  expect(show('name', true)).toBe('old new d.pdf c.jpg b.mp4 a.jpg');
  expect(show('date', false)).toBe('old new d.pdf b.mp4 c.jpg a.jpg');
  expect(show('date', true)).toBe('new old c.jpg b.mp4 d.pdf a.jpg');
  expect(show('size', true)).toBe('new old b.mp4 a.jpg c.jpg d.pdf');
  expect(show('name', false, 'image')).toBe('new old a.jpg c.jpg');
  expect(show('name', false)).toBe('new old a.jpg b.mp4 c.jpg d.pdf');
});

test('a merge notices a removed, a retagged and a repeated entry', () => {
  const known = [file('a'), file('b')];
  expect(mergeListing(known, [file('b'), file('a')])).toBe(known);
  expect(names(mergeListing(known, [file('a'), file('a')]))).toEqual(['a']);
  expect(mergeListing(known, [file('a'), file('b', 1, 1, 'new')])[1].etag).toBe('new');
});

test('any listing comes back from its pages unchanged', () => {
  const name = fc.string({ unit: 'binary', minLength: 1 }).filter((text) => !text.includes('/'));
  const entry = fc.oneof(
    fc.tuple(name, fc.option(fc.maxSafeNat()), fc.option(fc.nat()), fc.option(fc.string())).map((row) => file(...row)),
    name.map((text) => folder(text)),
  );
  fc.assert(
    fc.property(fc.array(entry), (entries) => void expect(decodePages(root, encodePages(entries))).toEqual(entries)),
    { seed: 1 },
  );
});

test('no page reaches 1 MB, even with names that JSON inflates', () => {
  const entries = Array.from({ length: 3000 }, (_, index) => file('\x01'.repeat(250) + index));
  const pages = encodePages(entries);
  expect(Math.max(...pages.map((page) => Buffer.byteLength(page)))).toBeLessThan(1_000_000);
  expect(names(decodePages(root, pages))).toEqual(names(entries));
});
