import type { DeviceClient } from '@/api/webdav/types';
import type { Content } from '@/lib/content/types';
import type { Devices } from '@/lib/devices/types';
import { childOf, parentOf, type Place } from '@/lib/entry';
import { AppError, throwIfCancelled, toAppError } from '@/lib/errors';
import type { Listings } from '@/lib/listings/types';
import type { Transfers } from '@/lib/transfers/types';
import type { Platform } from '@/platform/types';

import { checkName, safeName } from './names';
import { copyLatest, deleteIfPresent, statIfPresent } from './remote';
import type { FileActions } from './types';

/** On Android the receiving app may still be reading after the share sheet has closed. */
const SHARED_COPY_LIFE_MS = 10 * 60_000;

interface Dependencies {
  platform: Platform;
  devices: Devices;
  listings: Listings;
  content: Content;
  transfers: Transfers;
}

export function createFileActions(dependencies: Dependencies): FileActions {
  const { platform, devices, listings, content, transfers } = dependencies;
  const sharedCopies = `${platform.files.dataDir}/shared-out`;
  // Whatever stays is removed at the next start.
  const discard = (folder: string): Promise<void> => platform.files.remove(folder).catch(() => undefined);
  const oldCopiesGone = discard(sharedCopies);

  /** Also refreshes after a failure, which may have been partial or have come from a stale row. */
  async function changeFolder(
    { deviceId, user }: Place,
    path: string,
    change: (client: DeviceClient) => Promise<void>,
  ): Promise<void> {
    const folder = { deviceId, user, path };
    try {
      await change(await devices.client(folder));
    } catch (error) {
      void listings.refresh(folder);
      throw error;
    }
    await listings.refresh(folder);
  }

  return {
    async createFolder(parent, name) {
      const path = childOf(parent.path, checkName(name));
      await changeFolder(parent, parent.path, async (client) => {
        // rclone reports success for a folder that exists.
        if (await statIfPresent(client, path)) throw new AppError('exists');
        await client.mkdir(path);
      });
    },

    async rename(entry, name) {
      if (name === entry.name) return;
      const folder = parentOf(entry.path);
      const path = childOf(folder, checkName(name));
      if (path === entry.path) return;
      await changeFolder(entry, folder, async (client) => {
        // A device that ignores case would find the item itself.
        const onlyCase = path.toLowerCase() === entry.path.toLowerCase();
        if (!onlyCase && (await statIfPresent(client, path))) throw new AppError('exists');
        await client.rename(entry.path, path, entry.kind === 'folder');
        await content.remove(entry);
      });
    },

    async countItems(folder) {
      return (await (await devices.client(folder)).list(folder.path)).length;
    },

    delete: (entry) =>
      changeFolder(entry, parentOf(entry.path), async (client) => {
        await deleteIfPresent(client, entry.path, entry.kind === 'folder');
        await content.remove(entry);
      }),

    async pickAndUpload(picker, folder) {
      const picked = await platform.pickers[picker]();
      return (await transfers.upload(picked, folder, 'manual')).length;
    },

    async shareOut(entry, options) {
      await oldCopiesGone;
      const folder = `${sharedCopies}/${platform.randomHex(8)}`;
      const copy = `${folder}/${safeName(entry.name)}`;
      try {
        await platform.files.makeFolder(folder);
        await copyLatest(dependencies, entry, copy, options);
        throwIfCancelled(options?.signal);
        await platform.sharing.shareOut(copy, entry.mime);
      } catch (error) {
        await discard(folder);
        throw toAppError(error);
      }
      void platform.sleep(SHARED_COPY_LIFE_MS).then(() => discard(folder));
    },
  };
}
