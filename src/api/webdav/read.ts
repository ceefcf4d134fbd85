import { parse as parseContentRange } from 'content-range';
import { AppError } from '@/lib/errors';
import { contentCodingOf } from '@/lib/net/decode';
import type { HttpReply } from '@/lib/net/types';
import { parseDate } from './dates';
import { targetOf, type Session } from './session';
import { errorOfStatus } from './status';
import type { ByteRange, ReadReply } from './types';
import { parseByteCount, parseEtag } from './values';

const STALL_TIMEOUT_MS = 3000;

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

export async function readRange(
  session: Session,
  path: string,
  range: ByteRange,
  signal?: AbortSignal,
): Promise<ReadReply> {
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
    signal,
  });
  if (reply.status === 416) {
    // Some servers refuse every range of an empty file.
    if (range.start === 0 && range.end > 0) return readRange(session, path, { start: 0, end: 0 }, signal);
    throw new AppError('changed');
  }
  if (reply.status >= 300) throw errorOfStatus(reply.status);
  const extent = extentOf(reply, range);
  if (!extent) {
    reply.body.close();
    throw new AppError('malformed', 'The device sent other bytes than were asked for.');
  }
  const { start, end, sizeBytes } = extent;
  const modifiedAt = parseDate(reply.headers.get('last-modified'));
  return {
    start,
    end,
    version: { sizeBytes, modifiedAt, etag: parseEtag(reply.headers.get('etag')) },
    body: reply.body,
  };
}
