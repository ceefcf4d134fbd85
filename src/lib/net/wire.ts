import { isIoError, type Handle, type Sockets } from '@/platform/types';
import { joinBytes, NO_BYTES } from './bytes';

const LINE_FEED = 10;

/** The reading side of a socket, with the bytes that have arrived and are not used yet. */
export class Wire {
  private buffer = NO_BYTES;
  private reading: Promise<boolean> | null = null;

  constructor(
    readonly sockets: Sockets,
    readonly handle: Handle,
  ) {}

  get buffered(): number {
    return this.buffer.length;
  }

  /** Buffers what arrives next. False at the end of the stream. A read that is under way is joined, not doubled. */
  fill(maxBytes: number, timeoutMs: number): Promise<boolean> {
    return (this.reading ??= this.readMore(maxBytes, timeoutMs));
  }

  /** As `fill`, but null where the time passed. */
  async poll(maxBytes: number, timeoutMs: number): Promise<boolean | null> {
    try {
      return await this.fill(maxBytes, timeoutMs);
    } catch (error) {
      if (isIoError(error, 'timeout')) return null;
      throw error;
    }
  }

  take(maxBytes: number): Uint8Array {
    const taken = this.buffer.subarray(0, maxBytes);
    this.buffer = this.buffer.subarray(taken.length);
    return taken;
  }

  /** The next line with its ending, or null until all of it has arrived. */
  takeLine(): Uint8Array | null {
    const end = this.buffer.indexOf(LINE_FEED);
    return end < 0 ? null : this.take(end + 1);
  }

  private async readMore(maxBytes: number, timeoutMs: number): Promise<boolean> {
    try {
      const bytes = await this.sockets.read(this.handle, maxBytes, timeoutMs);
      this.buffer = this.buffer.length > 0 ? joinBytes([this.buffer, bytes]) : bytes;
      return bytes.length > 0;
    } finally {
      this.reading = null;
    }
  }
}
