import type { DeviceClient } from '@/api/webdav/types';
import type { Content, CopyOptions } from '@/lib/content/types';
import type { Devices } from '@/lib/devices/types';
import type { Entry } from '@/lib/entry';
import { AppError, hasCode } from '@/lib/errors';
import type { Platform } from '@/platform/types';

const MAX_VERSIONS = 3;

export async function statIfPresent(client: DeviceClient, path: string, signal?: AbortSignal): Promise<Entry | null> {
  try {
    return await client.stat(path, signal);
  } catch (error) {
    if (hasCode(error, 'not-found')) return null;
    throw error;
  }
}

export async function deleteIfPresent(client: DeviceClient, path: string, isFolder: boolean): Promise<void> {
  try {
    await client.delete(path, isFolder);
  } catch (error) {
    if (!hasCode(error, 'not-found')) throw error;
  }
}

interface LatestCopyOptions extends CopyOptions {
  /** Awaited once `target` is gone and before any byte of the newer version is written. */
  onNewer?(entry: Entry): Promise<void>;
}

/** As `Content.copyTo`, but starts over where the file has changed. Returns the version copied. */
export async function copyLatest(
  { platform, devices, content }: { platform: Platform; devices: Devices; content: Content },
  asked: Entry,
  target: string,
  options: LatestCopyOptions = {},
): Promise<Entry> {
  let entry = asked;
  for (let version = 1; ; version++) {
    try {
      await content.copyTo(entry, target, options);
      return entry;
    } catch (error) {
      if (!hasCode(error, 'changed')) throw error;
      await platform.files.remove(target);
      if (version === MAX_VERSIONS) throw error;
    }
    entry = await (await devices.client(entry)).stat(entry.path, options.signal);
    if (entry.kind === 'folder') throw new AppError('not-found');
    await options.onNewer?.(entry);
  }
}
