import PQueue from 'p-queue';

import { createContentDirectory, type ContentDirectory } from '@/api/dlna/client';
import type { ThumbnailCache } from '@/lib/content/types';
import type { Device, Devices } from '@/lib/devices/types';
import { isStreamed, parentOf, placeKey, type Entry, type Place } from '@/lib/entry';
import { AppError, throwIfCancelled } from '@/lib/errors';
import type { Listings } from '@/lib/listings/types';
import { openSavedAnswers } from '@/lib/media/answers';
import { isJpeg, readEmbeddedThumbnail } from '@/lib/media/embedded';
import { SharedFetches } from '@/lib/media/fetches';
import { Share, THUMBNAILS_AT_ONCE, type ShareContext } from '@/lib/media/share';
import type { Media } from '@/lib/media/types';
import type { Connection } from '@/lib/net/types';
import type { Traffic } from '@/lib/traffic';
import type { Platform } from '@/platform/types';

/** How many folders that nobody watches stay in memory. */
const RECENT_SHARES = 8;

interface MediaOptions {
  platform: Platform;
  devices: Devices;
  traffic: Traffic;
  listings: Listings;
  thumbnails: ThumbnailCache;
}

function folderOf({ deviceId, user, path }: Entry): Place {
  return { deviceId, user, path: parentOf(path) };
}

/** Changes whenever the media server may answer differently, or accept a login that it refused. */
function setupOf(device: Device | undefined): string {
  return JSON.stringify([device?.addresses.media, device?.readsMediaDirectly, device?.user, device?.passwordRefused]);
}

export async function openMedia(options: MediaOptions): Promise<Media & { close(): Promise<void> }> {
  const { platform, devices, traffic, listings, thumbnails } = options;
  const answers = await openSavedAnswers(platform);
  /** Least recently used first. */
  const shares = new Map<string, Share>();
  const directories = new Map<string, { connection: Connection; directory: ContentDirectory }>();
  const fetches = new SharedFetches<string | null>();
  const downloads = new PQueue({ concurrency: THUMBNAILS_AT_ONCE });
  let closed = false;

  function settled({ deviceId }: Place): boolean | null {
    const device = devices.state.getState().devices.find(({ id }) => id === deviceId);
    if (device?.readsMediaDirectly) return true;
    return device?.addresses.media?.trust ? null : false;
  }

  async function directoryOf(folder: Place): Promise<ContentDirectory> {
    const connection = await devices.mediaConnection(folder);
    if (!connection) throw new AppError('not-found');
    const known = directories.get(folder.deviceId);
    if (known?.connection === connection) return known.directory;
    const directory = createContentDirectory(connection);
    directories.set(folder.deviceId, { connection, directory });
    return directory;
  }

  const context: ShareContext = { listings, answers, settled, directoryOf };

  function shareAt({ deviceId, user, path }: Place): Share {
    const place = { deviceId, user, path };
    const key = placeKey(place);
    const share = shares.get(key) ?? new Share(place, context);
    shares.delete(key);
    const idle = Array.from(shares.values()).filter(({ watched }) => !watched);
    for (const old of idle.slice(0, -RECENT_SHARES)) shares.delete(placeKey(old.place));
    shares.set(key, share);
    return share;
  }

  function cachedThumbnail(entry: Entry): string | null {
    const folder = folderOf(entry);
    return (settled(folder) ?? answers.get(folder)) === false ? null : (thumbnails.find(entry) ?? null);
  }

  async function fetchThumbnail(entry: Entry, checkWanted: () => void): Promise<string | null> {
    const download = (fetch: () => Promise<Uint8Array | null>): Promise<Uint8Array | null> =>
      downloads.add(async () => {
        checkWanted();
        return traffic.urgently(fetch);
      });
    const keep = (jpeg: Uint8Array | null): Promise<string | null> | null =>
      closed || !devices.isCurrent(entry) ? null : thumbnails.put(entry, jpeg);

    if (settled(entry)) {
      if (entry.mime !== 'image/jpeg' || thumbnails.find(entry) === null) return null;
      return keep(await download(async () => readEmbeddedThumbnail(await devices.client(entry), entry)));
    }
    const source = await shareAt(folderOf(entry)).locate(entry, checkWanted);
    if (!source) return null;
    const cached = thumbnails.find(entry);
    if (cached) return cached;
    const picture = await download(() => source.directory.picture(source.target));
    // That a media server has none is not stored: it may not have indexed the file yet.
    return picture && isJpeg(picture) ? keep(picture) : null;
  }

  function sharesOn(deviceId: string): Share[] {
    return Array.from(shares.values()).filter(({ place }) => place.deviceId === deviceId);
  }

  const unsubscribe = devices.state.subscribe((now, before) => {
    for (const device of now.devices) {
      const previous = before.devices.find(({ id }) => id === device.id);
      if (previous === device) continue;
      if (setupOf(previous) !== setupOf(device)) {
        directories.delete(device.id);
        for (const share of sharesOn(device.id)) {
          if (share.watched) void share.ask();
          else shares.delete(placeKey(share.place));
        }
      } else if (previous?.reachability !== device.reachability && ['local', 'remote'].includes(device.reachability)) {
        for (const share of sharesOn(device.id)) share.recover();
      }
    }
  });

  return {
    watch(folder) {
      const share = shareAt(folder);
      const refresh = (): void => {
        directories.delete(folder.deviceId);
        void share.ask();
      };
      return { state: share.state, release: share.watch(), refresh };
    },
    cachedThumbnail,
    async thumbnail(entry, signal) {
      throwIfCancelled(signal);
      if (settled(entry) === false || (entry.kind !== 'image' && !isStreamed(entry))) return null;
      const key = [placeKey(entry), entry.sizeBytes, entry.modifiedAt, entry.etag].join('\n');
      return cachedThumbnail(entry) ?? fetches.join(key, signal, (checkWanted) => fetchThumbnail(entry, checkWanted));
    },
    async eraseDevice(deviceId) {
      directories.delete(deviceId);
      for (const share of sharesOn(deviceId)) {
        share.stop();
        shares.delete(placeKey(share.place));
      }
      await answers.eraseDevice(deviceId);
    },
    async close() {
      closed = true;
      unsubscribe();
      shares.forEach((share) => share.stop());
      // An answer that cannot be stored is asked for again.
      await answers.flush().catch(() => undefined);
    },
  };
}
