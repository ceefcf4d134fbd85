import { openBackup } from '@/lib/backup/backup';
import type { Backup } from '@/lib/backup/types';
import { openContent } from '@/lib/content/content';
import type { Content } from '@/lib/content/types';
import { openDevices } from '@/lib/devices/devices';
import type { Accounts, Devices } from '@/lib/devices/types';
import { parentOf, type Place } from '@/lib/entry';
import { createFileActions } from '@/lib/files/actions';
import { openInbox } from '@/lib/files/inbox';
import type { FileActions, Inbox } from '@/lib/files/types';
import { openListings } from '@/lib/listings/listings';
import type { Listings } from '@/lib/listings/types';
import { openMedia } from '@/lib/media/media';
import type { Media } from '@/lib/media/types';
import { openOfflineShelf } from '@/lib/offline/shelf';
import type { OfflineShelf } from '@/lib/offline/types';
import { openSettings, type Settings } from '@/lib/settings/settings';
import { checkFormat } from '@/lib/storage/record';
import { Traffic } from '@/lib/traffic';
import { openTransfers } from '@/lib/transfers/transfers';
import type { Transfers } from '@/lib/transfers/types';
import type { Platform } from '@/platform/types';

/** Everything that the app does, apart from drawing. The phone, the preview and the headless driver all run it. */
export interface Engine {
  platform: Platform;
  settings: Settings;
  accounts: Accounts;
  devices: Devices;
  listings: Listings;
  media: Media;
  content: Content;
  offline: OfflineShelf;
  transfers: Transfers;
  backup: Backup;
  fileActions: FileActions;
  inbox: Inbox;
  /** Stops all work and stores what is pending. */
  close(): Promise<void>;
}

export async function startEngine(platform: Platform): Promise<Engine> {
  await checkFormat(platform.keyValues);
  const traffic = new Traffic();
  const refreshParent = (file: Place): void => void listings.refresh({ ...file, path: parentOf(file.path) });
  const onUnlink = async (deviceId: string): Promise<void> => {
    for (const owner of [backup, transfers, offline, media, listings, content]) await owner.eraseDevice(deviceId);
  };

  const [settings, offline, { accounts, devices, close: closeDevices }] = await Promise.all([
    openSettings(platform.keyValues),
    openOfflineShelf(platform),
    openDevices({ platform, onUnlink }),
  ]);
  const content = await openContent({ platform, settings, devices, offline, traffic, onStale: refreshParent });
  const listings = await openListings({ platform, devices, traffic, events: content });
  const [media, transfers] = await Promise.all([
    openMedia({ platform, devices, traffic, listings, thumbnails: content.thumbnails }),
    openTransfers({ platform, devices, traffic, content, offline, onUploaded: refreshParent }),
  ]);
  const [backup, inbox] = await Promise.all([
    openBackup({ platform, devices, transfers }),
    openInbox({ platform, transfers }),
  ]);
  const fileActions = createFileActions({ platform, devices, listings, content, transfers });

  const flush = (): Promise<unknown> => Promise.allSettled([content.flush(), listings.flush(), settings.flush()]);
  const stopWatching = platform.lifecycle.subscribe((state) => {
    if (state === 'background') void flush();
  });

  return {
    platform,
    settings,
    accounts,
    devices,
    listings,
    media,
    content,
    offline,
    transfers,
    backup,
    fileActions,
    inbox,
    async close() {
      stopWatching();
      for (const part of [inbox, backup, transfers, media, listings, content]) await part.close();
      closeDevices();
      await flush();
    },
  };
}
