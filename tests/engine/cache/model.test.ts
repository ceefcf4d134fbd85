import * as fc from 'fast-check';

import { until } from '../../support/until';
import { startWorld } from '../../support/world';
import { bytesOf, diskUse, KB, noise, play } from './support';

const PATHS = ['/f/a.mp4', '/f/b.mkv', '/f/c.mp3', '/f/d.jpg', '/f/e.pdf'];
const LIMITS = [300 * KB, 1000 * KB, 4000 * KB];

const file = fc.nat(PATHS.length - 1);
const share = fc.nat(97).map((part) => part / 97);
const step = fc.oneof(
  {
    weight: 8,
    arbitrary: fc.record({ do: fc.constant('read'), file, from: share, length: share, wait: fc.boolean() }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ do: fc.constant('replace'), file, size: fc.nat(1500 * KB), sameSize: fc.boolean() }),
  },
  { weight: 2, arbitrary: fc.record({ do: fc.constant('prefetch'), file }) },
  { weight: 1, arbitrary: fc.record({ do: fc.constant('limit'), limit: fc.constantFrom(...LIMITS) }) },
  { weight: 5, arbitrary: fc.record({ do: fc.constantFrom('list', 'clear', 'purge', 'crash', 'flush') }) },
);

/** The model is each version's bytes, and the limit. Reads that are not waited for overlap the steps after them. */
async function run(steps) {
  let limit = LIMITS[1];
  let watching = true;
  let world;
  const faults = [];
  const adapt = (platform) => ({
    ...platform,
    sockets: {
      ...platform.sockets,
      async readToFile(...args) {
        const count = await platform.sockets.readToFile(...args);
        if (watching && diskUse(world) > limit)
          faults.push(`${diskUse(world)} bytes on disk, over the limit of ${limit}`);
        return count;
      },
    },
  });
  world = await startWorld({ cacheLimitBytes: limit, adapt });

  const versions = new Map();
  const current = new Map();
  const put = (path, size) => {
    const modifiedAt = 1_700_000_000_000 + versions.size * 1000;
    const bytes = noise(versions.size, size);
    versions.set(modifiedAt, bytes);
    current.set(path, bytes);
    world.device.tree.put(path, bytes, { modifiedAt });
  };
  PATHS.forEach((path, index) => put(path, (1400 - 300 * index) * KB));
  let entries = await world.list('/f');
  let underWay = [];
  let purges = 0;

  async function read({ file: index, from, length }) {
    const purgesBefore = purges;
    const opened = await world.engine.content.open(entries[index]);
    const expected = versions.get(opened.entry.modifiedAt);
    if (opened.url.startsWith('file:')) {
      const bytes = await bytesOf(opened).catch((error) => (purges > purgesBefore ? expected : Promise.reject(error)));
      if (!bytes.equals(expected)) faults.push(`wrong bytes in ${opened.entry.name}`);
    } else if (expected.length > 0) {
      const start = Math.floor(from * (expected.length - 1));
      const end = start + 1 + Math.floor(length * (expected.length - 1 - start));
      const crashes = world.engine;
      const { bytes } = await play(opened.url, { start, end }).catch(() => ({ bytes: Buffer.alloc(0) }));
      if (!bytes.equals(expected.subarray(start, start + bytes.length)))
        faults.push(`wrong bytes in ${opened.entry.name}`);
      const excused = expected !== current.get(opened.entry.path) || underWay.killed === crashes;
      if (bytes.length < end - start && !excused) faults.push(`${opened.entry.name} stopped short`);
    }
    opened.release();
  }

  const settle = () => Promise.all(underWay.splice(0));
  try {
    for (const next of steps) {
      if (next.do === 'read') {
        const reading = read(next).catch((error) => faults.push(String(error)));
        underWay.push(reading);
        await (next.wait ? reading : world.platform.sleep(2));
      } else if (next.do === 'prefetch') {
        const opening = world.engine.content.open(entries[next.file], { intent: 'next' });
        underWay.push(
          opening.then(
            (opened) => world.platform.sleep(10).then(opened.release),
            () => undefined,
          ),
        );
      } else if (next.do === 'replace') {
        put(PATHS[next.file], next.sameSize ? current.get(PATHS[next.file]).length : next.size);
      } else if (next.do === 'limit') {
        watching = false;
        await world.engine.settings.setCacheLimit((limit = next.limit));
        await settle();
        await until(() => diskUse(world) <= limit);
        watching = true;
      } else if (next.do === 'crash') {
        underWay = Object.assign([], { killed: world.engine });
        await world.restart({ kill: true });
      } else if (next.do === 'purge') {
        purges++;
        world.purgeCache();
      } else if (next.do === 'list') entries = await world.list('/f');
      else await world.engine.content[next.do]();
    }
    await settle();
    expect(faults).toEqual([]);

    // Nothing is left behind that the index does not know of.
    await world.restart({ kill: true });
    await world.engine.content.clear();
    expect(diskUse(world)).toBe(0);
    expect(world.engine.content.usage.getState().usedBytes).toBe(0);
  } finally {
    await world.stop();
  }
}

test('whatever happens, every byte served is right and the limit holds', async () => {
  const [seed, numRuns] = [Number(process.env.MODEL_SEED ?? 2027), Number(process.env.MODEL_RUNS ?? 20)];
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 50 }), run), {
    seed,
    numRuns,
    endOnFailure: true,
  });
}, 300_000);
