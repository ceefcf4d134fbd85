import { Gunzip } from 'fflate';
import { AppError } from '@/lib/errors';
import { joinBytes, NO_BYTES } from './bytes';
import type { HttpReply } from './types';

/** Each read is about one frame's work on a phone. */
const PLAIN_READ_BYTES = 256 * 1024;
const GZIP_READ_BYTES = 16 * 1024;
/** Deflate expands at most a thousandfold, so one step yields at most 4 MB. */
const GZIP_STEP_BYTES = 4096;
/** Deflate can also yield nothing for ever. */
const GZIP_OVERHEAD_BYTES = 64 * 1024;

type Encoded = Pick<HttpReply, 'headers' | 'body'>;
type Sink = (bytes: Uint8Array) => void;

const badGzip = (): AppError => new AppError('malformed', 'The device sent compressed data that is damaged.');

async function gunzip({ body }: Encoded, sink: Sink): Promise<void> {
  const output: Uint8Array[] = [];
  const inflater = new Gunzip((bytes) => output.push(bytes));
  let read = 0;
  let produced = 0;
  let memberStart = 0;
  let tail = NO_BYTES;
  inflater.onmember = () => (memberStart = output.reduce((total, bytes) => total + bytes.length, produced));
  const step = (bytes: Uint8Array): void => {
    try {
      inflater.push(bytes, bytes.length === 0);
    } catch {
      throw badGzip();
    }
    for (const piece of output.splice(0)) {
      produced += piece.length;
      sink(piece);
    }
  };
  for (let bytes = await body.read(GZIP_READ_BYTES); bytes.length > 0; bytes = await body.read(GZIP_READ_BYTES)) {
    for (let at = 0; at < bytes.length; at += GZIP_STEP_BYTES) step(bytes.subarray(at, at + GZIP_STEP_BYTES));
    tail = joinBytes([tail, bytes.subarray(-4)]).subarray(-4);
    read += bytes.length;
    if (read > 2 * produced + GZIP_OVERHEAD_BYTES) throw badGzip();
  }
  if (read === 0) return;
  step(NO_BYTES);
  // The stream ends with its length, which fflate does not check.
  if (tail.reduceRight((length, byte) => length * 256 + byte, 0) !== produced - memberStart) throw badGzip();
}

export function contentCodingOf({ headers }: Pick<HttpReply, 'headers'>): string {
  return headers.get('content-encoding')?.toLowerCase() || 'identity';
}

/** Hands the body to `sink` as it arrives, with gzip undone. Throws `too-large` past `maxBytes` of result. */
export async function decodeBody(reply: Encoded, maxBytes: number, sink: Sink): Promise<void> {
  const { headers, body } = reply;
  const coding = contentCodingOf(reply);
  let total = 0;
  const limited: Sink = (bytes) => {
    total += bytes.length;
    if (total > maxBytes) throw new AppError('too-large');
    sink(bytes);
  };
  try {
    if (coding === 'gzip' || coding === 'x-gzip') return await gunzip(reply, limited);
    if (coding !== 'identity') throw new AppError('malformed', 'The device used an unknown compression.');
    if (Number(headers.get('content-length')) > maxBytes) throw new AppError('too-large');
    for (let bytes = await body.read(PLAIN_READ_BYTES); bytes.length > 0; bytes = await body.read(PLAIN_READ_BYTES)) {
      limited(bytes);
    }
  } finally {
    body.close();
  }
}

export async function wholeBody(reply: Encoded, maxBytes: number): Promise<Uint8Array> {
  const pieces: Uint8Array[] = [];
  await decodeBody(reply, maxBytes, (bytes) => pieces.push(bytes));
  return joinBytes(pieces);
}
