import * as fc from 'fast-check';

import { openSettings } from '@/lib/settings/settings';
import { checkFormat } from '@/lib/storage/record';
import { Table } from '@/lib/storage/table';

function memory(stored = new Map()) {
  const keyValues = {
    full: false,
    keys: async () => [...stored.keys()],
    getMany: async (keys) => keys.map((key) => stored.get(key) ?? null),
    async setMany(pairs) {
      if (keyValues.full) throw new Error('full');
      for (const [key, value] of pairs) void (value === null ? stored.delete(key) : stored.set(key, value));
    },
  };
  const open = () => Table.open({ keyValues, sleep: () => new Promise(() => {}) }, 'rows', (row) => row.key);
  return { stored, keyValues, open };
}

const sorted = (rows) => [...rows].sort((a, b) => Number(a.key) - Number(b.key));

test('a table reopens with what was put and not deleted', async () => {
  const change = fc.record({ key: fc.nat(400).map(String), value: fc.option(fc.string(), { freq: 3 }) });
  const runs = fc.array(fc.array(change, { maxLength: 600, size: 'max' }), { minLength: 1, maxLength: 4 });
  const property = fc.asyncProperty(runs, async (changesByRun) => {
    const { open } = memory();
    const model = new Map();
    for (const changes of changesByRun) {
      const table = await open();
      for (const { key, value } of changes) {
        if (value === null) void (table.delete(key), model.delete(key));
        else void (table.put({ key, value }), model.set(key, { key, value }));
      }
      await table.flush();
    }
    expect(sorted((await open()).values())).toEqual(sorted(model.values()));
  });
  await fc.assert(property, { seed: 11, numRuns: 25 });
});

test('changes that a full disk refused are stored by the next flush', async () => {
  const { keyValues, open } = memory();
  const table = await open();
  table.put({ key: '1' });
  keyValues.full = true;
  await expect(table.flush()).rejects.toThrow('full');
  keyValues.full = false;
  await table.flush();
  expect((await open()).values()).toEqual([{ key: '1' }]);
});

test('a damaged page is passed over and kept', async () => {
  const { stored, open } = memory(
    new Map([
      ['rows/0', '[{"key":"1"}]'],
      ['rows/1', '[{"ke'],
    ]),
  );
  const table = await open();
  for (let key = 2; key <= 300; key++) table.put({ key: String(key) });
  await table.flush();
  expect((await open()).size).toBe(300);
  expect(stored.get('rows/1')).toBe('[{"ke');
});

test('new storage is stamped, and that of a later release is refused untouched', async () => {
  const { stored, keyValues } = memory();
  await checkFormat(keyValues);
  expect(stored.get('format')).toBe('1');
  stored.set('format', '2');
  await expect(checkFormat(keyValues)).rejects.toMatchObject({ code: 'newer-data' });
  expect(stored.get('format')).toBe('2');
});

test('the analytics opt-out erases the usage counts and stops them', async () => {
  const { keyValues } = memory();
  const settings = await openSettings(keyValues);
  settings.countUsage(1, 500);
  await settings.flush();
  expect((await openSettings(keyValues)).state.getState()).toMatchObject({
    cacheHits: 1,
    savedBytes: 500,
    cacheLimitBytes: 1e9,
  });
  await settings.setAnalyticsOptOut(true);
  settings.countUsage(1, 500);
  await settings.flush();
  expect((await openSettings(keyValues)).state.getState()).toMatchObject({ cacheHits: 0, savedBytes: 0 });
});
