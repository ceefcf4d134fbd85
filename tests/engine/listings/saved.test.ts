import { fileEntry } from '@/lib/entry';
import { SavedListings } from '@/lib/listings/saved';

const place = (path) => ({ deviceId: 'd', user: 'owner', path });
const listing = (path, count, prefix = 'file') =>
  Array.from({ length: count }, (_, index) =>
    fileEntry(place(`${path}/${prefix}${index}`), { sizeBytes: index, modifiedAt: 1, etag: null }),
  );

/** Storage that stops taking writes after `writesLeft` of them, as at a kill. */
function storage(values = new Map()) {
  let stamps = values.size * 1000;
  const platform = {
    values,
    writesLeft: Infinity,
    sleep: (ms) => (ms === 0 ? Promise.resolve() : new Promise(() => {})),
    randomHex: () => String(stamps++),
    keyValues: {
      keys: async () => [...values.keys()],
      getMany: async (keys) => keys.map((key) => values.get(key) ?? null),
      async setMany(pairs) {
        for (const [key, value] of pairs) {
          if (platform.writesLeft-- <= 0) throw new Error('killed');
          if (value === null) values.delete(key);
          else values.set(key, value);
        }
      },
    },
  };
  return platform;
}

test('C8: a kill at any write leaves the old listing or the new one, and no orphan page', async () => {
  const [old, fresh] = [listing('/a', 7000, 'old'), listing('/a', 7000, 'new')];
  const outcomes = new Set();
  for (let writes = 0; writes < 9; writes++) {
    const platform = storage();
    const saved = await SavedListings.open(platform);
    await saved.save(place('/a'), old);
    await saved.flush();
    const keyCount = platform.values.size;
    platform.writesLeft = writes;
    await saved.save(place('/a'), fresh).catch(() => {});

    const again = await SavedListings.open(storage(platform.values));
    const loaded = await again.load(place('/a'));
    outcomes.add(loaded[0].name);
    expect(JSON.stringify(loaded)).toBe(JSON.stringify(loaded[0].name === 'old0' ? old : fresh));
    await again.sweep();
    expect(platform.values.size).toBe(keyCount);
  }
  expect([...outcomes]).toEqual(['old0', 'new0']);
});

test('past 2,000 folders, the least recently used goes', async () => {
  const saved = await SavedListings.open(storage());
  for (let index = 0; index < 2000; index++) await saved.save(place(`/${index}`), []);
  await saved.load(place('/0'));
  await saved.save(place('/one more'), []);
  expect(await Promise.all(['/0', '/1', '/2', '/one more'].map((path) => saved.load(place(path))))).toEqual([
    [],
    null,
    [],
    [],
  ]);
});

test('large listings are bounded by size too', async () => {
  const platform = storage();
  const saved = await SavedListings.open(platform);
  for (const path of ['/a', '/b', '/c']) await saved.save(place(path), listing(path, 10_000, 'x'.repeat(900)));
  expect([...platform.values.values()].reduce((sum, value) => sum + value.length, 0)).toBeLessThan(24_000_000);
  expect(await saved.load(place('/a'))).toBeNull();
  expect(await saved.load(place('/b'))).toHaveLength(10_000);
});

test('a damaged page is a miss', async () => {
  const platform = storage();
  const saved = await SavedListings.open(platform);
  await saved.save(place('/a'), listing('/a', 3));
  platform.values.set(
    [...platform.values.keys()].find((key) => key.startsWith('listing-page/')),
    '["cut',
  );
  expect(await saved.load(place('/a'))).toBeNull();
});
