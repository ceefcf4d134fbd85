import { strFromU8 } from 'fflate';
import { AppError } from '@/lib/errors';
import { isIoError, type Files } from '@/platform/types';
import { NO_BYTES } from './bytes';
import type { ReplyHead } from './head';
import type { Link, Pool } from './pool';
import type { Body, HttpRequest } from './types';

const STALL_TIMEOUT_MS = 30_000;
/** Reading this much to the end is cheaper than a new handshake. */
const DRAIN_BYTES = 16 * 1024;
const DRAIN_TIMEOUT_MS = 1000;
const CHUNK_LINE_READ_BYTES = 16;
const MAX_CHUNK_FRAMING_BYTES = 16 * 1024;

const badChunk = (): AppError => new AppError('malformed', 'The device sent a reply with broken chunks.');

function lengthOf(method: string, { status, headers }: ReplyHead): number | 'chunked' {
  if (method === 'HEAD' || status === 204 || status === 304) return 0;
  const coding = headers.get('transfer-encoding')?.toLowerCase() ?? 'identity';
  if (coding === 'chunked') return coding;
  if (coding !== 'identity') throw new AppError('malformed', 'The device used an unknown transfer coding.');
  return headers.has('content-length') ? parseInt(headers.get('content-length')!, 10) : Infinity;
}

export interface BodySource {
  pool: Pool;
  link: Link;
  head: ReplyHead;
  request: HttpRequest;
  files: Files;
  onStall(): void;
}

/** Owns the connection from the end of a reply's head to the end of its body. */
export class ReplyBody implements Body {
  /** Bytes left of the body or of its current chunk. Infinite where only a close ends it. */
  private left: number;
  private chunks: 'none' | 'first' | 'more';
  private timeoutMs: number;
  private readonly patience: number;
  private reading = false;
  private ended = false;
  /** Once set, every read throws it. */
  private failure: unknown = null;

  constructor(private readonly source: BodySource) {
    const { request, head, pool } = source;
    const length = lengthOf(request.method, head);
    this.left = length === 'chunked' ? 0 : length;
    this.chunks = length === 'chunked' ? 'first' : 'none';
    this.patience = pool.patience;
    this.timeoutMs = Math.min((request.stallTimeoutMs ?? Infinity) * this.patience, STALL_TIMEOUT_MS);
    if (length === 0) this.end(true);
    else request.signal?.addEventListener('abort', this.close);
  }

  read(maxBytes: number): Promise<Uint8Array> {
    return this.guarded(() => this.nextBytes(maxBytes));
  }

  readToFile(path: string, offset: number, maxBytes: number): Promise<number> {
    return this.guarded(async () => {
      if (!(await this.hasMore(CHUNK_LINE_READ_BYTES))) return 0;
      const { wire } = this.source.link;
      const wanted = Math.min(maxBytes, this.left);
      const early = wire.take(wanted);
      if (early.length === 0) {
        return this.advance(await wire.sockets.readToFile(wire.handle, path, offset, wanted, this.timeoutMs));
      }
      await this.source.files.write(path, offset, early);
      return this.advance(early.length);
    });
  }

  readonly close = (): void => {
    if (this.ended || this.failure) return;
    this.failure = new AppError('cancelled');
    this.source.pool.abandonedAt = Date.now();
    if (this.reading || this.left > DRAIN_BYTES) this.end(false);
    else void this.drain();
  };

  private async guarded<T>(read: () => Promise<T>): Promise<T> {
    if (this.failure) throw this.failure;
    this.reading = true;
    try {
      return await read();
    } catch (error) {
      const stalled = isIoError(error, 'timeout');
      if (stalled && !this.failure) {
        this.source.pool.patience = this.patience * 2;
        this.source.onStall();
      }
      this.failure ??= stalled || isIoError(error, 'closed') ? new AppError('interrupted') : error;
      this.end(false);
      throw this.failure;
    } finally {
      this.reading = false;
    }
  }

  private async nextBytes(maxBytes: number): Promise<Uint8Array> {
    if (!(await this.hasMore(maxBytes))) return NO_BYTES;
    const { wire } = this.source.link;
    if (wire.buffered === 0) {
      await wire.fill(this.chunks === 'none' ? Math.min(maxBytes, this.left) : maxBytes, this.timeoutMs);
    }
    const bytes = wire.take(Math.min(maxBytes, this.left));
    this.advance(bytes.length);
    return bytes;
  }

  /** Counts bytes that were read. None means that the stream ended. */
  private advance(count: number): number {
    if (count === 0 && this.left !== Infinity) throw new AppError('interrupted');
    this.source.pool.heardAt = Date.now();
    this.left -= count;
    if (count === 0) this.end(false);
    else if (this.left === 0 && this.chunks === 'none') this.end(true);
    return count;
  }

  /** Steps over the framing between chunks, where there is any. */
  private async hasMore(readBytes: number): Promise<boolean> {
    if (this.ended || this.left > 0) return !this.ended;
    let allowance = MAX_CHUNK_FRAMING_BYTES;
    const nextLine = async (): Promise<string> => {
      const { wire } = this.source.link;
      for (;;) {
        const line = wire.takeLine();
        if ((line ? line.length : wire.buffered) > allowance) throw badChunk();
        if (line) {
          allowance -= line.length;
          return strFromU8(line, true).trim();
        }
        if (!(await wire.fill(readBytes, this.timeoutMs))) throw new AppError('interrupted');
      }
    };
    if (this.chunks === 'more' && (await nextLine()) !== '') throw badChunk();
    this.chunks = 'more';
    const size = /^([\da-f]{1,16})\s*(?:;|$)/i.exec(await nextLine());
    if (!size) throw badChunk();
    this.left = parseInt(size[1]!, 16);
    if (this.left > 0) return true;
    while ((await nextLine()) !== '');
    this.end(true);
    return false;
  }

  private async drain(): Promise<void> {
    this.timeoutMs = DRAIN_TIMEOUT_MS;
    try {
      for (let drained = 0; !this.ended && drained + this.left <= DRAIN_BYTES;) {
        drained += (await this.nextBytes(DRAIN_BYTES)).length;
      }
    } catch {
      // Nobody wants these bytes, so a broken reply costs only its connection.
    }
    this.end(false);
  }

  private end(complete: boolean): void {
    if (this.ended) return;
    this.ended = true;
    const { pool, link, head, request } = this.source;
    request.signal?.removeEventListener('abort', this.close);
    if (complete) pool.patience = 1;
    if (complete && head.keepAlive && link.wire.buffered === 0) pool.release(link);
    else pool.discard(link);
  }
}
