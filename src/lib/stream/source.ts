import type { DeviceClient, ReadReply } from '@/api/webdav/types';
import { sameVersion, type Entry, type Version } from '@/lib/entry';
import { AppError, hasCode, throwIfCancelled } from '@/lib/errors';
import type { Body } from '@/lib/net/types';

import type { Link } from './link';

/** Takes up to `maxBytes` from the body, which is at `offset` in the file, and returns the count. */
export type Sink = (body: Body, offset: number, maxBytes: number) => Promise<number>;

/** Where the name that the device gives this version is kept between reads. */
export interface Validated {
  validator?: string;
}

interface Reading {
  reply: ReadReply;
  offset: number;
  abort: AbortController;
}

const RESUMES_WITHOUT_PROGRESS = 3;
const SKIP_BYTES = 256 * 1024;

const validatorOf = ({ etag, modifiedAt }: Version): string => etag ?? String(modifiedAt ?? '');

function contradicts(listed: Version, sent: Version): boolean {
  if (listed.etag !== null && sent.etag !== null && listed.etag !== sent.etag) return true;
  return listed.modifiedAt !== null && sent.modifiedAt !== null && listed.modifiedAt !== sent.modifiedAt;
}

/** Reads one version of one file from its device. It hands on no byte of another version: that throws `changed`. */
export class Source {
  private ignoresRanges = false;
  /** From a device that ignores Range: the whole file's reply, kept where the last read left it. */
  private parked: Reading | null = null;
  private turn: Promise<unknown> = Promise.resolve();
  private closed = false;

  constructor(
    private readonly entry: Entry,
    private readonly client: () => Promise<DeviceClient>,
    private readonly link: Link,
    private readonly validated: Validated,
  ) {}

  /** Passes `start` to `end` through the sink, resuming after a short reply, a stall or a change of route. */
  pull(start: number, end: number, sink: Sink, signal?: AbortSignal): Promise<void> {
    if (!this.ignoresRanges) return this.pullNow(start, end, sink, signal);
    const result = this.turn.then(() => this.pullNow(start, end, sink, signal));
    this.turn = result.catch(() => undefined);
    return result;
  }

  close(): void {
    this.closed = true;
    this.park(null);
  }

  private async pullNow(start: number, end: number, sink: Sink, signal?: AbortSignal): Promise<void> {
    let offset = start;
    let failures = 0;
    const advance: Sink = async (body, at, maxBytes) => {
      const count = await sink(body, at, maxBytes);
      offset += count;
      if (count > 0) failures = 0;
      return count;
    };
    while (offset < end) {
      throwIfCancelled(signal);
      try {
        await this.readOnce(offset, end, advance, signal);
      } catch (error) {
        throwIfCancelled(signal);
        if (!hasCode(error, 'interrupted') || ++failures >= RESUMES_WITHOUT_PROGRESS) throw error;
      }
    }
  }

  private async readOnce(start: number, end: number, sink: Sink, signal?: AbortSignal): Promise<void> {
    let reading = this.parked && this.parked.offset <= start ? this.parked : null;
    if (reading) this.parked = null;
    const abort = reading?.abort ?? new AbortController();
    const cancel = (): void => abort.abort();
    signal?.addEventListener('abort', cancel);
    const timing = this.link.measure();
    try {
      if (!reading) {
        const client = await this.client();
        const reply = await client.read(this.entry.path, { start, end }, abort.signal);
        timing.replied();
        reading = { reply, offset: reply.start, abort };
        await this.check(client, reply, start);
      }
      const { body, end: sentEnd } = reading.reply;
      const replyEnd = sentEnd ?? this.entry.sizeBytes ?? end;
      if (reading.offset < start || replyEnd > end) this.ignoresRanges = true;
      for (const stop = Math.min(end, replyEnd); reading.offset < stop;) {
        const count =
          reading.offset < start
            ? (await body.read(Math.min(start - reading.offset, SKIP_BYTES))).length
            : await sink(body, reading.offset, stop - reading.offset);
        if (count === 0) throw new AppError('interrupted');
        timing.received(count);
        reading.offset += count;
      }
      if (reading.offset < replyEnd && !this.closed) {
        this.park(reading);
        reading = null;
      }
    } finally {
      reading?.reply.body.close();
      signal?.removeEventListener('abort', cancel);
      timing.ended();
    }
  }

  private async check(client: DeviceClient, reply: ReadReply, start: number): Promise<void> {
    const { entry, validated } = this;
    const sent = reply.version;
    if (sent.sizeBytes !== null && sent.sizeBytes !== entry.sizeBytes) throw new AppError('changed');
    if (reply.start > start || (reply.end !== null && reply.end <= start)) {
      throw new AppError('malformed', 'The device sent another part of the file than was asked for.');
    }
    // Some servers name a version one way in listings and another way in replies, so the listing's word decides.
    if (validated.validator === undefined && contradicts(entry, sent)) {
      // The reply is given up and asked for again, since the device may allow no second connection.
      reply.body.close();
      if (!sameVersion(entry, await client.stat(entry.path))) throw new AppError('changed');
      validated.validator ??= validatorOf(sent);
      throw new AppError('interrupted');
    }
    validated.validator ??= validatorOf(sent);
    if (validated.validator !== validatorOf(sent)) throw new AppError('changed');
  }

  private park(reading: Reading | null): void {
    this.parked?.reply.body.close();
    this.parked = reading;
  }
}
