import { parse as parseContentRange } from 'content-range';
import { isVersioned, type Version } from '@/lib/entry';
import { AppError, hasCode } from '@/lib/errors';
import { contentCodingOf } from '@/lib/net/decode';
import type { HttpReply } from '@/lib/net/types';
import { parseDate } from './dates';
import { targetOf, type Session } from './session';
import { errorOfStatus } from './status';
import type { ByteRange, DeviceClient } from './types';
import { parseByteCount, parseEtag } from './values';

const STALL_TIMEOUT_MS = 3000;
const BUSY_DELAYS_MS = [50, 150, 300, 500, 1000, 1000, 1000];
/** Dates are in whole seconds, and a reply's two may be stamped on either side of a tick. */
const SAME_MOMENT_MS = 2000;
const COUNT_BYTES = 256 * 1024;

type VersionName = Omit<Version, 'sizeBytes'>;

interface Extent {
  start: number;
  end: number | null;
  sizeBytes: number | null;
}

/** Null where the reply does not say which of the file's bytes it holds, or contradicts itself. */
function extentOf(reply: HttpReply, asked: ByteRange): Extent | null {
  const { status, headers } = reply;
  if (contentCodingOf(reply) !== 'identity') return null;
  const length = headers.has('transfer-encoding') ? null : parseByteCount(headers.get('content-length'));
  const stated = headers.get('content-range');
  if (status === 200 && !stated) return { start: 0, end: length, sizeBytes: length };
  const range = parseContentRange(stated ?? '');
  if (!range || range.unit.toLowerCase() !== 'bytes') return null;
  const { start, end: last, size = null } = range;
  if (typeof start !== 'number' || typeof last !== 'number') return null;
  const end = last + 1;
  const isSound =
    start <= asked.start && end > asked.start && end <= (size ?? end) && end - start === (length ?? end - start);
  return isSound ? { start, end, sizeBytes: size } : null;
}

/** Null where the reply names no version, or only dates it with the present time, as some servers always do. */
function nameIn({ headers }: HttpReply): VersionName | null {
  const etag = parseEtag(headers.get('etag'));
  const modifiedAt = parseDate(headers.get('last-modified'));
  const repliedAt = parseDate(headers.get('date')) ?? Date.now();
  const isDated = modifiedAt !== null && Math.abs(repliedAt - modifiedAt) > SAME_MOMENT_MS;
  return etag !== null || isDated ? { etag, modifiedAt } : null;
}

/** An empty range asks for the whole file. */
async function requestRange(
  session: Session,
  path: string,
  range: ByteRange,
  signal?: AbortSignal,
): Promise<Extent & { reply: HttpReply }> {
  const last = Number.isFinite(range.end) ? Math.max(range.start, range.end - 1) : '';
  // Without `identity`, Apache would take the range from the compressed bytes.
  const headers: Record<string, string> = { 'Accept-Encoding': 'identity' };
  if (range.end > 0) headers.Range = `bytes=${range.start}-${last}`;
  const reply = await session.send({
    method: 'GET',
    target: targetOf(path, false),
    headers,
    repeatable: true,
    stallTimeoutMs: STALL_TIMEOUT_MS,
    busyDelaysMs: BUSY_DELAYS_MS,
    signal,
  });
  if (reply.status === 416) {
    // Some servers refuse every range of an empty file.
    if (range.start === 0 && range.end > 0) return requestRange(session, path, { start: 0, end: 0 }, signal);
    throw new AppError('changed');
  }
  if (reply.status >= 300) throw errorOfStatus(reply.status);
  const extent = extentOf(reply, range);
  if (!extent) {
    reply.body.close();
    throw new AppError('malformed', 'The device sent other bytes than were asked for.');
  }
  return { ...extent, reply };
}

/** Reads ranges, each with its version. Where a reply does not name one, the device's listing is asked. */
export function createRangeReader(session: Session, stat: DeviceClient['stat']): DeviceClient['read'] {
  /** The device allows no connection beside an open reply's, so its listing is asked beforehand. */
  let asksFirst = false;
  /** The last file that had no version in the listing either. */
  let unversioned: string | null = null;

  return async function read(path, range, signal) {
    const before = asksFirst && path !== unversioned ? await stat(path, signal) : null;
    const { start, end, sizeBytes, reply } = await requestRange(session, path, range, signal);
    let name = nameIn(reply);
    if (!name && path !== unversioned) {
      try {
        const listed = before ?? (await stat(path, signal));
        if (!isVersioned(listed)) unversioned = path;
        // A file that was only just written is named by its date alone once that has aged.
        name = { etag: reply.headers.has('last-modified') ? null : listed.etag, modifiedAt: listed.modifiedAt };
      } catch (error) {
        reply.body.close();
        if (!hasCode(error, 'unreachable')) throw error;
        asksFirst = true;
        return read(path, range, signal);
      }
    }
    return { start, end, version: { sizeBytes, modifiedAt: null, etag: null, ...name }, body: reply.body };
  };
}

export async function readSize(session: Session, path: string): Promise<number> {
  const first = await requestRange(session, path, { start: 0, end: 1 });
  first.reply.body.close();
  if (first.sizeBytes !== null) return first.sizeBytes;
  const { sizeBytes, reply } = await requestRange(session, path, { start: 0, end: 0 });
  try {
    if (sizeBytes !== null) return sizeBytes;
    for (let counted = 0; ;) {
      const { length } = await reply.body.read(COUNT_BYTES);
      if (length === 0) return counted;
      counted += length;
    }
  } finally {
    reply.body.close();
  }
}
