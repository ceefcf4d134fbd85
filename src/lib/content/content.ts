import { Cache } from '@/lib/cache/cache';
import { isWhole } from '@/lib/cache/item';
import { Ledger } from '@/lib/cache/ledger';
import { Reconciler } from '@/lib/cache/reconcile';
import { createThumbnailCache } from '@/lib/cache/thumbnails';
import type { Devices } from '@/lib/devices/types';
import { placeKey, sameVersion, type Entry, type Place } from '@/lib/entry';
import { toAppError } from '@/lib/errors';
import type { ListingEvents } from '@/lib/listings/types';
import type { OfflineShelf } from '@/lib/offline/types';
import type { Settings } from '@/lib/settings/settings';
import { Link } from '@/lib/stream/link';
import { StreamServer } from '@/lib/stream/server';
import { Source } from '@/lib/stream/source';
import type { Traffic } from '@/lib/traffic';
import type { Platform } from '@/platform/types';

import type { Context } from './context';
import { copyTo } from './copy';
import { Freshness } from './freshness';
import { OpenFiles } from './open-files';
import { Opener } from './opener';
import { prefetchOpenings } from './prefetch';
import { openRecents } from './recents';
import type { Content, Mark } from './types';

const WARM_CONNECTIONS = 4;

interface Dependencies {
  platform: Platform;
  settings: Settings;
  devices: Devices;
  offline: OfflineShelf;
  traffic: Traffic;
  /** A file turned out to differ from its listing. */
  onStale(this: void, file: Place): void;
}

interface ContentService extends Content, ListingEvents {
  eraseDevice(deviceId: string): Promise<void>;
  flush(): Promise<void>;
  close(): Promise<void>;
}

/** Puts the cache, the stream server and Recent together. */
export async function openContent({
  platform,
  settings,
  devices,
  offline,
  traffic,
  onStale,
}: Dependencies): Promise<ContentService> {
  const temporaryFolder = `${platform.files.dataDir}/temporary`;
  const [ledger, recents, firstNetwork] = await Promise.all([
    Ledger.open(platform),
    openRecents(platform),
    platform.network.type(),
    platform.files.remove(temporaryFolder),
  ]);
  let network = firstNetwork;
  const cache = new Cache(platform, ledger, settings.state.getState().cacheLimitBytes);
  const reconciler = new Reconciler(platform, cache);
  cache.counted = reconciler.run();

  const links = new Map<string, Link>();
  const context: Context = {
    platform,
    cache,
    traffic,
    temporaryFolder,
    linkOf: (deviceId) => links.get(deviceId) ?? (links.set(deviceId, new Link()).get(deviceId) as Link),
    sourceOf: (entry, validated) =>
      new Source(entry, () => devices.client(entry), context.linkOf(entry.deviceId), validated),
    onCellular: () => network !== 'wifi',
    onSaved: (bytes) => settings.countUsage(0, bytes),
    onPurged: () => void reconciler.run(),
    onStale: (entry, error) => void freshness.onStale(entry, error),
  };
  const server = new StreamServer(platform);
  const openFiles = new OpenFiles(context);
  const freshness = new Freshness({ cache, devices, openFiles, recents, onStale });
  const onHit = (): void => settings.countUsage(1, 0);
  const opener = new Opener({ context, devices, offline, openFiles, freshness, recents, server, onHit });

  const subscriptions = [
    platform.network.subscribe((type) => {
      network = type;
      links.clear();
    }),
    platform.lifecycle.subscribe((state) => {
      if (state !== 'foreground') return;
      void server.revive();
      void reconciler.run();
    }),
    settings.state.subscribe(({ cacheLimitBytes }) => {
      if (cacheLimitBytes === cache.limitBytes) return;
      cache.limitBytes = cacheLimitBytes;
      void cache.trim();
    }),
    // What is kept offline needs no second copy in the cache.
    offline.state.subscribe(({ items }) => {
      for (const { entry } of items) {
        const item = cache.find(placeKey(entry), entry);
        if (item) void cache.drop(item);
      }
    }),
  ];

  function mark(entry: Entry): Mark {
    const kept = offline.find(entry);
    if (kept && sameVersion(kept.entry, entry)) return 'offline';
    const item = cache.find(placeKey(entry), entry);
    if (item && item.heldBytes === item.sizeBytes) return 'cached';
    // An older offline copy still opens. A prefetched opening or part of a document is nothing to show.
    if (kept) return 'offline';
    return item && item.heldBytes > 0 && !item.unviewed && !isWhole(item) ? 'partial' : 'none';
  }

  async function settle(work: Promise<unknown>): Promise<void> {
    await work;
    ledger.publish();
    await flush();
  }

  async function flush(): Promise<void> {
    await Promise.all([ledger.flush(), recents.flush()]);
  }

  return {
    usage: ledger.usage,
    recents: recents.state,
    thumbnails: createThumbnailCache(platform.files, cache, context.onPurged),
    open: (entry, options) => opener.open(entry, options),
    mark,
    prefetchOpenings: (visible) => prefetchOpenings(context, openFiles, offline, visible),
    keepWarm(folder) {
      const warming = devices.client(folder).then(
        (client) => client.keepWarm(WARM_CONNECTIONS),
        () => undefined,
      );
      return () => void warming.then((stop) => stop?.());
    },
    savePosition: recents.savePosition,
    async copyTo(entry, target, options = {}) {
      try {
        await copyTo(context, offline, await opener.sized(entry), target, options);
      } catch (error) {
        throw toAppError(error);
      }
    },
    remove: (place) => settle(freshness.remove(place)),
    async clear() {
      await cache.counted;
      recents.revise(() => null);
      const playing = new Set(openFiles.all().map((file) => file.item));
      await settle(
        Promise.all(
          ledger.all().map((item) => (playing.has(item) && !isWhole(item) ? cache.shed(item) : cache.drop(item))),
        ),
      );
    },
    onListed: (folder, entries) => freshness.onListed(folder, entries),
    onLost: (folder) => freshness.onLost(folder),
    eraseDevice(deviceId) {
      recents.revise((entry) => (entry.deviceId === deviceId ? null : entry));
      const items = ledger.all().filter((item) => item.key.startsWith(`${deviceId}\n`));
      return settle(Promise.all(items.map((item) => cache.drop(item))));
    },
    flush,
    async close() {
      for (const unsubscribe of subscriptions) unsubscribe();
      await server.close();
      await openFiles.close();
      await reconciler.idle();
      await cache.trim();
    },
  };
}
