import { randomBytes } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  statSync,
  symlinkSync,
  truncateSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';

import { bytesOf, outcomeOf, PAST_4_GIB, scratchFolder, textOf, type Subject } from './subject';

export function describeFiles(subject: () => Subject) {
  describe('files', () => {
    const at = scratchFolder();
    let files;
    beforeEach(() => void ({ files } = subject()));

    test('makes nested folders, also twice and at once', async () => {
      await Promise.all(['a/b/c', 'a/b/d', 'a/b/c', 'a/b'].map((name) => files.makeFolder(at(name))));
      expect([statSync(at('a/b/c')).isDirectory(), statSync(at('a/b/d')).isDirectory()]).toEqual([true, true]);
    });

    test('lists names in any script, with sizes and dates', async () => {
      const names = ['a b+c#%.txt', 'line\nbreak', '写真 🎞.jpg'];
      for (const name of names) writeFileSync(at(name), 'four');
      mkdirSync(at('folder'));
      for (const name of [...names, 'folder']) utimesSync(at(name), 1_700_000_000, 1_700_000_000);
      const modifiedAt = 1_700_000_000_000;
      const listed = await files.list(at());
      expect(listed).toHaveLength(4);
      for (const name of names) expect(listed).toContainEqual({ name, sizeBytes: 4, modifiedAt, isFolder: false });
      expect(listed).toContainEqual({ name: 'folder', sizeBytes: 0, modifiedAt, isFolder: true });
      expect(await files.stat(at(names[2]))).toEqual({ name: names[2], sizeBytes: 4, modifiedAt, isFolder: false });
    });

    test('a missing path lists as empty, has no facts, cannot be read and may be removed', async () => {
      expect(await files.list(at('none'))).toEqual([]);
      expect(await files.stat(at('none'))).toBeNull();
      expect(await outcomeOf(files.read(at('none'), 0, 1))).toBe('file-missing');
      expect(await outcomeOf(files.move(at('none'), at('other')))).toBe('file-missing');
      expect(await outcomeOf(files.remove(at('none')))).toBe('resolved');
    });

    test('reads fewer bytes at the end of a file', async () => {
      writeFileSync(at('f'), '0123456789');
      const reads = await Promise.all([2, 8, 10, 50].map((offset) => files.read(at('f'), offset, 3)));
      expect(reads.map(textOf)).toEqual(['234', '89', '', '']);
    });

    test('writes never truncate, and take just the view that they are given', async () => {
      await files.write(at('f'), 0, bytesOf('abcdef'));
      await files.write(at('f'), 0, bytesOf('..X..').subarray(2, 3));
      await files.write(at('f'), 6, bytesOf('g'));
      await files.write(at('empty'), 0, new Uint8Array(0));
      expect([readFileSync(at('f'), 'utf8'), readFileSync(at('empty'), 'utf8')]).toEqual(['Xbcdefg', '']);
    });

    test('writes never leave a hole', async () => {
      writeFileSync(at('f'), 'ab');
      expect(await outcomeOf(files.write(at('f'), 3, bytesOf('x')))).toBe('file-missing');
      expect(await outcomeOf(files.write(at('new'), 1, bytesOf('x')))).toBe('file-missing');
      expect(await outcomeOf(files.write(at('no/folder'), 0, bytesOf('x')))).toBe('file-missing');
      expect(await outcomeOf(files.copyRange(at('f'), 0, 2, at('new'), 1))).toBe('file-missing');
      expect([readFileSync(at('f'), 'utf8'), existsSync(at('new'))]).toEqual(['ab', false]);
    });

    test('copies exactly a range, and nothing from a source that is too short', async () => {
      const source = randomBytes(3_000_000);
      writeFileSync(at('from'), source);
      writeFileSync(at('to'), 'head');
      await files.copyRange(at('from'), 7, 2_500_001, at('to'), 4);
      expect(readFileSync(at('to')).equals(Buffer.concat([Buffer.from('head'), source.subarray(7, 2_500_008)]))).toBe(
        true,
      );
      expect(await outcomeOf(files.copyRange(at('from'), 1, source.length, at('new'), 0))).toBe('file-missing');
      expect(existsSync(at('new'))).toBe(false);
    });

    test('S3: offsets pass 4 GiB', async () => {
      writeFileSync(at('sparse'), '');
      truncateSync(at('sparse'), PAST_4_GIB);
      await files.write(at('sparse'), PAST_4_GIB, bytesOf('far'));
      await files.copyRange(at('sparse'), PAST_4_GIB, 3, at('sparse'), PAST_4_GIB + 3);
      expect(textOf(await files.read(at('sparse'), PAST_4_GIB, 99))).toBe('farfar');
      expect((await files.stat(at('sparse'))).sizeBytes).toBe(PAST_4_GIB + 6);
    });

    test('a move replaces its target, and a removal takes a whole folder', async () => {
      mkdirSync(at('folder/inner'), { recursive: true });
      writeFileSync(at('folder/inner/old'), 'old');
      writeFileSync(at('new'), 'new');
      await files.move(at('new'), at('folder/inner/old'));
      expect([readFileSync(at('folder/inner/old'), 'utf8'), existsSync(at('new'))]).toEqual(['new', false]);
      await files.remove(at('folder'));
      expect(existsSync(at('folder'))).toBe(false);
    });

    (existsSync('/dev/full') ? test : test.skip)('C10: a full disk is told apart', async () => {
      symlinkSync('/dev/full', at('full'));
      expect(await outcomeOf(files.write(at('full'), 0, bytesOf('x')))).toBe('disk-full');
    });
  });
}
