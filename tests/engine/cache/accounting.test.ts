import { Cache } from '@/lib/cache/cache';
import { Ledger } from '@/lib/cache/ledger';

import { KB, MB, noise, worlds } from './support';

const start = worlds();

test.each(['drop', 'recount'])(
  'a span found missing just after a %s of its film is discounted once',
  async (action) => {
    const { platform } = await start();
    const ledger = await Ledger.open(platform);
    const cache = new Cache(platform, ledger, MB);
    const item = cache.create('film', { sizeBytes: MB, modifiedAt: 1, etag: null }, 'video');
    await platform.files.makeFolder(cache.pathOf(item));
    await platform.files.write(`${cache.pathOf(item)}/0-8192`, 0, noise(1, 8 * KB));
    cache.hold(item);
    const [span] = await cache.spansOf(item);
    cache.release(item);
    await platform.files.remove(cache.pathOf(item));

    await Promise.all([cache[action](item), cache.dropSpan(item, span)]);
    expect([ledger.usedBytes, item.heldBytes]).toEqual([0, 0]);
  },
);
