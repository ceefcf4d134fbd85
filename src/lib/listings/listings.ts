import type { Device, Devices } from '@/lib/devices/types';
import { childOf, isWithin, placeKey, sameLogin, type Entry, type Place } from '@/lib/entry';
import { Folder, type FolderContext } from '@/lib/listings/folder';
import { SavedListings } from '@/lib/listings/saved';
import type { ListingEvents, Listings } from '@/lib/listings/types';
import type { Traffic } from '@/lib/traffic';
import type { Platform } from '@/platform/types';

/** What stays in memory of folders that nobody is watching. */
const RECENT_FOLDERS = 24;
const RECENT_ENTRIES = 40_000;

interface ListingsOptions {
  platform: Platform;
  devices: Devices;
  traffic: Traffic;
  events: ListingEvents;
}

/** Whether this change of a device may let a failed listing succeed. */
function cameBack(before: Device | undefined, now: Device): boolean {
  if (!before || now.passwordRefused) return false;
  const reached = now.reachability === 'local' || now.reachability === 'remote';
  return (
    before.passwordRefused ||
    before.user !== now.user ||
    (before.notSecure && !now.notSecure) ||
    (reached && before.reachability !== now.reachability)
  );
}

/** Matches the folders below `parent` that its fresh listing no longer leads to. */
function vanishedFrom(parent: Place, entries: Entry[]): (folder: Place) => boolean {
  const prefix = childOf(parent.path, '');
  const names = new Set<string>();
  for (const entry of entries) {
    if (entry.kind !== 'folder') break;
    names.add(entry.name);
  }
  return (folder) =>
    folder.path.length > prefix.length &&
    folder.path.startsWith(prefix) &&
    sameLogin(folder, parent) &&
    !names.has(folder.path.slice(prefix.length).split('/', 1)[0] as string);
}

export async function openListings(options: ListingsOptions): Promise<Listings & { close(): Promise<void> }> {
  const { platform, devices, traffic, events } = options;
  const saved = await SavedListings.open(platform);
  /** Least recently used first. */
  const folders = new Map<string, Folder>();
  const matching = (matches: (place: Place) => boolean): Folder[] =>
    Array.from(folders.values()).filter((folder) => matches(folder.place));

  function forget(matches: (place: Place) => boolean, except: Place): void {
    // A failed removal is made up for when the folder is next listed.
    saved.remove(matches).catch(() => undefined);
    for (const folder of matching(matches)) if (folder.place !== except) void folder.forget();
  }

  const context: FolderContext = {
    platform,
    devices,
    traffic,
    saved,
    onListed(place, entries) {
      forget(vanishedFrom(place, entries), place);
      events.onListed(place, entries);
    },
    onLost(place) {
      forget((other) => sameLogin(other, place) && isWithin(other.path, place.path), place);
      events.onLost(place);
    },
  };

  function trimMemory(): void {
    const idle = Array.from(folders.values()).filter((folder) => folder.idle);
    let count = idle.length;
    let entries = idle.reduce((sum, folder) => sum + folder.size, 0);
    for (const folder of idle) {
      if (count <= RECENT_FOLDERS && entries <= RECENT_ENTRIES) break;
      folders.delete(placeKey(folder.place));
      count--;
      entries -= folder.size;
    }
  }

  function folderAt({ deviceId, user, path }: Place): Folder {
    const place = { deviceId, user, path };
    const key = placeKey(place);
    const folder = folders.get(key) ?? new Folder(place, context);
    folders.delete(key);
    trimMemory();
    folders.set(key, folder);
    return folder;
  }

  const revisitAll = (): void => folders.forEach((folder) => folder.revisit());
  const subscriptions = [
    platform.network.subscribe(revisitAll),
    platform.lifecycle.subscribe((state) => state === 'foreground' && revisitAll()),
    devices.state.subscribe((now, before) => {
      for (const device of now.devices) {
        const previous = before.devices.find(({ id }) => id === device.id);
        if (!cameBack(previous, device)) continue;
        for (const folder of matching((place) => place.deviceId === device.id)) folder.recover();
      }
    }),
  ];

  return {
    watch(place) {
      const folder = folderAt(place);
      return { state: folder.state, release: folder.watch() };
    },
    refresh: (place) => folderAt(place).refresh(),
    saved: (place) => folderAt(place).entries(),
    async eraseDevice(deviceId) {
      const onDevice = (place: Place): boolean => place.deviceId === deviceId;
      for (const folder of matching(onDevice)) {
        folders.delete(placeKey(folder.place));
        await folder.stop();
        await folder.forget();
      }
      await saved.remove(onDevice);
      await saved.sweep();
    },
    flush: () => saved.flush(),
    async close() {
      for (const unsubscribe of subscriptions) unsubscribe();
      await Promise.all(Array.from(folders.values(), (folder) => folder.stop()));
    },
  };
}
