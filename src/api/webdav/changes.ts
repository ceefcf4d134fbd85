import { childOf, parentOf } from '@/lib/entry';
import { AppError, hasCode } from '@/lib/errors';
import { SCRATCH_PREFIX } from '@/lib/files/names';
import { authorityOf } from '@/lib/net/address';
import { NO_BYTES } from '@/lib/net/bytes';
import type { Address, HttpReply, HttpRequest } from '@/lib/net/types';
import { readMultistatus } from './multistatus';
import { targetOf, type Session } from './session';
import { errorOfStatus } from './status';
import type { DeviceClient } from './types';

/** Deleting a tree, or flushing a large upload to disk, can take a device minutes. */
const CHANGE_TIMEOUT_MS = 120_000;
const SPACE_PROBE_NAME = `${SCRATCH_PREFIX}space-probe`;

/** What comes before the path in a Destination. Behind a TLS proxy, Apache needs the second and nginx the third. */
const DESTINATION_ORIGINS: ((address: Address) => string)[] = [
  (address) => `https://${authorityOf(address)}`,
  (address) => `http://${authorityOf(address)}`,
  () => '',
];

type Changes = Pick<DeviceClient, 'write' | 'mkdir' | 'rename' | 'delete'>;

/** nginx and rclone have no status for a full disk. They use these, which they also give for other failures. */
function mayMeanFull({ status, headers }: HttpReply): boolean {
  return status === 405 || (status === 500 && /nginx|openresty/i.test(headers.get('server') ?? ''));
}

export function createChanges(session: Session, reader: Pick<DeviceClient, 'stat' | 'capacity'>): Changes {
  let workingOrigin = DESTINATION_ORIGINS[0]!;

  async function change(request: HttpRequest): Promise<HttpReply> {
    if (request.target === '') throw new AppError('forbidden');
    const reply = await session.send({ ...request, replyTimeoutMs: CHANGE_TIMEOUT_MS });
    if (reply.status === 207) {
      await readMultistatus(reply, ({ status }) => {
        if (status >= 300 && status !== 404) throw errorOfStatus(status);
      });
    }
    reply.body.close();
    return reply;
  }

  function requireSuccess({ status }: HttpReply): void {
    // 409: the folder that it should go into is missing.
    if (status >= 300) throw errorOfStatus(status === 409 ? 404 : status);
  }

  async function exists(path: string): Promise<boolean> {
    try {
      await reader.stat(path);
      return true;
    } catch (error) {
      if (hasCode(error, 'not-found')) return false;
      throw error;
    }
  }

  /** A folder that takes an empty file, having refused one with content, lacks nothing but space. */
  async function takesEmptyFile(folder: string): Promise<boolean> {
    const target = targetOf(childOf(folder, SPACE_PROBE_NAME), false);
    if ((await change({ method: 'PUT', target, body: NO_BYTES })).status >= 300) return false;
    await change({ method: 'DELETE', target });
    return true;
  }

  async function lacksSpace(reply: HttpReply, folder: string, length: number): Promise<boolean> {
    if (reply.status === 413) return ((await reader.capacity(folder)).freeBytes ?? Infinity) < length;
    return length > 0 && mayMeanFull(reply) && takesEmptyFile(folder);
  }

  return {
    async write(path, body, { at, signal, onSent } = {}) {
      const headers: Record<string, string> = { 'Content-Type': 'application/octet-stream' };
      if (at) headers['Content-Range'] = `bytes ${at.offset}-${at.offset + body.length - 1}/${at.totalBytes}`;
      const reply = await change({ method: 'PUT', target: targetOf(path, false), headers, body, signal, onSent });
      if (await lacksSpace(reply, parentOf(path), body.length)) throw new AppError('device-full');
      requireSuccess(reply);
    },

    async mkdir(path) {
      const reply = await change({ method: 'MKCOL', target: targetOf(path, true) });
      // 405 is also the answer where folders can't be made at all, as above a share.
      if (reply.status === 405) throw new AppError((await exists(path)) ? 'exists' : 'forbidden');
      if (reply.status >= 400 && reply.status !== 403 && (await exists(path))) throw new AppError('exists');
      requireSuccess(reply);
    },

    async rename(from, to, isFolder) {
      const destination = targetOf(to, isFolder);
      const move = (origin: (address: Address) => string): Promise<HttpReply> =>
        change({
          method: 'MOVE',
          target: targetOf(from, isFolder),
          headers: (address) => ({ Destination: origin(address) + address.basePath + destination, Overwrite: 'F' }),
        });
      let reply = await move(workingOrigin);
      for (const origin of DESTINATION_ORIGINS.filter((other) => other !== workingOrigin)) {
        if (reply.status !== 400 && reply.status !== 502) break;
        reply = await move(origin);
        if (reply.status < 300) workingOrigin = origin;
      }
      if (reply.status < 300) return;
      if (reply.status === 412) throw new AppError('exists');
      // Servers disagree on the status for a missing source, and for a name that is taken by another kind of item.
      if (!(await exists(from))) throw new AppError('not-found');
      if (await exists(to)) throw new AppError('exists');
      requireSuccess(reply);
    },

    async delete(path, isFolder) {
      const { status } = await change({ method: 'DELETE', target: targetOf(path, isFolder) });
      if (status >= 300) throw errorOfStatus(status);
    },
  };
}
