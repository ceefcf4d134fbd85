import { nameOf, parentOf, type Entry, type Login } from '@/lib/entry';
import { AppError, hasCode } from '@/lib/errors';
import { SCRATCH_PREFIX } from '@/lib/files/names';
import type { Connection } from '@/lib/net/types';
import { createChanges } from './changes';
import { readEntry, readListing, readResource } from './listing';
import { createRangeReader, readSize } from './read';
import { Session, ShareRefusal, targetOf } from './session';
import type { Capacity, DeviceClient } from './types';
import { parseByteCount } from './values';

const isScratch = ({ name, kind }: Entry): boolean => name.startsWith(SCRATCH_PREFIX) && kind !== 'folder';

/** `onLoginRefused` is called when the device refuses the password itself, as opposed to one share. */
export function createDeviceClient(connection: Connection, login: Login, onLoginRefused: () => void): DeviceClient {
  const session = new Session(connection, onLoginRefused);
  const { deviceId, user } = login;

  async function listAll(path: string, signal?: AbortSignal): Promise<Entry[]> {
    const reply = await session.propfind({ target: targetOf(path, true), depth: 1, query: 'entry', signal });
    return readListing(reply, { deviceId, user, path });
  }

  /** Asustor answers 403 for a file that is missing. Its folder's listing tells the two apart. */
  async function explain(error: unknown, path: string, signal?: AbortSignal): Promise<never> {
    if (hasCode(error, 'forbidden') && !(error instanceof ShareRefusal) && parentOf(path) !== '/') {
      const siblings = await listAll(parentOf(path), signal);
      if (!siblings.some(({ name }) => name === nameOf(path))) throw new AppError('not-found');
    }
    throw error;
  }

  async function stat(path: string, signal?: AbortSignal): Promise<Entry> {
    const reply = await session
      .propfind({ target: targetOf(path, false), depth: 0, query: 'entry', signal })
      .catch((error: unknown) => explain(error, path, signal));
    return readEntry(reply, { deviceId, user, path });
  }

  async function capacity(path = '/'): Promise<Capacity> {
    const reply = await session.propfind({ target: targetOf(path, true), depth: 0, query: 'quota' });
    const { quotaFree, quotaUsed } = await readResource(reply);
    const freeBytes = parseByteCount(quotaFree);
    const usedBytes = parseByteCount(quotaUsed);
    return { freeBytes, capacityBytes: freeBytes === null || usedBytes === null ? null : freeBytes + usedBytes };
  }

  const readRange = createRangeReader(session, stat);

  return {
    list: async (path, signal) => (await listAll(path, signal)).filter((entry) => !isScratch(entry)),
    listScratch: async (folder) => (await listAll(folder)).filter(isScratch).map(({ path }) => path),
    stat,
    capacity,
    read: (path, range, signal) =>
      readRange(path, range, signal).catch((error: unknown) => explain(error, path, signal)),
    sizeOf: (path) => readSize(session, path).catch((error: unknown) => explain(error, path)),
    ...createChanges(session, { stat, capacity }),
    keepWarm: (count) => connection.keepWarm(count),
  };
}
