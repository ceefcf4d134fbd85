import type { Socket } from 'node:net';

import { IoError } from '@/platform/types';

/** Reading stops once this much is waiting, so a slow consumer holds the sender back. */
const INBOX_BYTES = 256 * 1024;

type Settle = (error?: IoError) => void;

/** One open socket, read and written by calls that block, with deadlines. */
export class Channel {
  private chunks: Buffer[] = [];
  private waitingBytes = 0;
  private ended = false;
  private failure: IoError | null = null;
  private reader: Settle | null = null;
  private wakeDue = false;
  private readonly pending = new Set<Settle>();

  constructor(readonly socket: Socket) {
    socket.setNoDelay(true);
    socket.on('data', (chunk: Buffer) => {
      this.chunks.push(chunk);
      this.waitingBytes += chunk.length;
      if (this.waitingBytes >= INBOX_BYTES) socket.pause();
      this.wakeReader();
    });
    socket.on('end', () => {
      this.ended = true;
      this.wakeReader();
    });
    socket.on('error', (error) => {
      this.failure ??= new IoError('closed', error.message);
      this.wakeReader();
    });
  }

  /** What has arrived, up to `maxBytes`. Nothing at the end of the stream. */
  async take(maxBytes: number, timeoutMs: number): Promise<Buffer[]> {
    while (this.waitingBytes === 0) {
      if (this.failure) throw this.failure;
      if (this.ended) return [];
      await this.block(timeoutMs, (settle) => (this.reader = settle));
    }
    const taken: Buffer[] = [];
    const left: Buffer[] = [];
    let count = 0;
    for (const chunk of this.chunks) {
      const share = Math.min(chunk.length, maxBytes - count);
      if (share > 0) taken.push(chunk.subarray(0, share));
      if (share < chunk.length) left.push(chunk.subarray(share));
      count += share;
    }
    this.chunks = left;
    this.waitingBytes -= count;
    if (this.waitingBytes < INBOX_BYTES) this.socket.resume();
    return taken;
  }

  /** Resolves once the system has taken the bytes. */
  async send(bytes: Uint8Array, timeoutMs: number): Promise<void> {
    if (this.failure) throw this.failure;
    await this.block(timeoutMs, (settle) =>
      this.socket.write(bytes, (error) => settle(error ? new IoError('closed', error.message) : undefined)),
    );
  }

  close(): void {
    this.failure = new IoError('closed');
    this.chunks = [];
    this.waitingBytes = 0;
    for (const settle of this.pending) settle(this.failure);
    this.socket.destroy();
  }

  /** Waits for the end of this turn of the event loop, so that one call takes every TLS record of a burst. */
  private wakeReader(): void {
    if (this.wakeDue || !this.reader) return;
    this.wakeDue = true;
    setImmediate(() => {
      this.wakeDue = false;
      this.reader?.();
    });
  }

  private block(timeoutMs: number, start: (settle: Settle) => void): Promise<void> {
    return new Promise((resolve, reject) => {
      const settle: Settle = (error) => {
        clearTimeout(timer);
        this.pending.delete(settle);
        if (this.reader === settle) this.reader = null;
        if (error) reject(error);
        else resolve();
      };
      const timer = timeoutMs > 0 ? setTimeout(() => settle(new IoError('timeout')), timeoutMs) : undefined;
      this.pending.add(settle);
      start(settle);
    });
  }
}
