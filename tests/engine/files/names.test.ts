import * as fc from 'fast-check';

import { checkName, numberedName, safeName } from '@/lib/files/names';

test.each([' Holiday 2024 ', '写真.jpg', '.profile', 'a'.repeat(255), '🎉'.repeat(63)])('accepts %j', (name) => {
  expect(checkName(name)).toBe(name.trim());
});

test.each([
  ...Array.from('/\\:*?"<>|', (character) => [`a${character}b`, "can't contain / \\ :"]),
  ['  ', 'Enter a name'],
  ['..', "can't be used"],
  ['a\nb', 'control characters'],
  ['a\ud800', 'control characters'],
  ['a'.repeat(256), 'at most 255 characters'],
  ['写'.repeat(86), '255 bytes'],
  ['~homeshelf-notes', "can't start with"],
])('refuses %j', (name, cause) => {
  expect(() => checkName(name)).toThrow(cause);
});

test.each([
  ['IMG_0001.JPG', 'IMG_0001-2.JPG'],
  ['README', 'README-2'],
  ['.profile', '.profile-2'],
  [`${'a'.repeat(251)}.jpg`, `${'a'.repeat(249)}-2.jpg`],
])('numbers %j', (name, expected) => {
  expect(numberedName(name, 2)).toBe(expected);
});

test('any name can be mended and numbered into a valid one, and a valid one is left alone', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 120, size: 'max' }),
    fc.constantFrom('.', ' ', '/', '~homeshelf-', '\ud800'),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 5 }), fc.nat(10_000), (pieces, number) => {
      const mended = safeName(pieces.join(''));
      expect(checkName(mended)).toBe(mended);
      expect(safeName(mended)).toBe(mended);
      expect(() => checkName(numberedName(mended, number))).not.toThrow();
    }),
    { seed: 5, numRuns: 500 },
  );
});
