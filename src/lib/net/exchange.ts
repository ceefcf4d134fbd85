import { strToU8 } from 'fflate';
import { AppError } from '@/lib/errors';
import { isIoError } from '@/platform/types';
import { authorityOf } from './address';
import { joinBytes } from './bytes';
import { HEAD_READ_BYTES, readReplyHead, type ReplyHead } from './head';
import type { Address, FileSlice, HttpRequest } from './types';
import type { Wire } from './wire';

const REPLY_TIMEOUT_MS = 30_000;
const WRITE_TIMEOUT_MS = 30_000;
const SILENCE_MS = 2000;
const UPLOAD_PIECE_BYTES = 512 * 1024;

function fileOf({ body }: HttpRequest): FileSlice | null {
  return body && 'path' in body ? body : null;
}

/** The head, followed by the body unless that is a file. */
export function encodeRequest(request: HttpRequest, address: Address, authorization?: string): Uint8Array {
  const { method, target, body } = request;
  const headers: Record<string, string> = {
    Host: authorityOf(address),
    'User-Agent': 'Homeshelf',
    ...(authorization && { Authorization: authorization }),
    ...(body && { 'Content-Length': String(body.length) }),
    ...(typeof request.headers === 'function' ? request.headers(address) : request.headers),
  };
  const lines = [`${method} ${address.basePath}${target} HTTP/1.1`];
  for (const name in headers) lines.push(`${name}: ${headers[name]}`);
  if (/[^!-~]/.test(target) || /[\0\r\n]/.test(lines.join(''))) {
    throw new AppError('invalid-input', "The request holds a character that HTTP can't carry.");
  }
  const head = strToU8(`${lines.join('\r\n')}\r\n\r\n`);
  return body && !('path' in body) ? joinBytes([head, body]) : head;
}

/** One request on one connection, up to the end of the reply's head. */
export class Exchange {
  /** Nothing came back and no upload was under way, as when the device had closed the connection beforehand. */
  untouched = true;
  private sentAt: number | null = null;
  private over = false;

  /** `onSilence` is called whenever 2 s pass without a reply, and may throw to give up. */
  constructor(
    private readonly wire: Wire,
    private readonly request: HttpRequest,
    private readonly onSilence: () => void,
  ) {}

  /** Sends and listens together, since a device may refuse an upload long before its end. */
  async run(encoded: Uint8Array): Promise<ReplyHead> {
    const sending = this.send(encoded);
    const receiving = readReplyHead(this.wire, () => this.listen());
    const sent = sending.catch((error: unknown) => {
      // A device that stops reading may have said why.
      if (!isIoError(error, 'closed')) throw error;
    });
    try {
      const head = await Promise.race([receiving, sent.then(() => receiving)]);
      if (!head) throw new AppError('interrupted');
      if (head.status < 300 || !fileOf(this.request)) await (head.status < 300 ? sending : sent);
      return this.sentAt === null ? { ...head, keepAlive: false } : head;
    } catch (error) {
      if (isIoError(error, 'closed')) throw new AppError('interrupted');
      throw isIoError(error, 'timeout') ? new AppError('unreachable') : error;
    } finally {
      this.over = true;
    }
  }

  private async send(encoded: Uint8Array): Promise<void> {
    const { sockets, handle } = this.wire;
    const file = fileOf(this.request);
    await sockets.write(handle, encoded, WRITE_TIMEOUT_MS);
    for (let sent = 0; file && sent < file.length;) {
      if (this.over) return;
      if (sent > 0) this.untouched = false;
      const length = Math.min(UPLOAD_PIECE_BYTES, file.length - sent);
      await sockets.writeFromFile(handle, file.path, file.offset + sent, length, WRITE_TIMEOUT_MS);
      sent += length;
      if (!this.over) await this.request.onSent?.(sent);
    }
    this.sentAt = Date.now();
  }

  /** Waits in short native reads, so that no timer is needed and none is left behind. */
  private async listen(): Promise<boolean> {
    const timeoutMs = this.request.replyTimeoutMs ?? REPLY_TIMEOUT_MS;
    for (;;) {
      const waited = this.sentAt === null ? 0 : Date.now() - this.sentAt;
      if (waited >= timeoutMs) throw new AppError('unreachable');
      if (waited >= SILENCE_MS) this.onSilence();
      const wait = Math.min(SILENCE_MS - (waited % SILENCE_MS), timeoutMs - waited);
      const more = await this.wire.poll(HEAD_READ_BYTES, wait);
      if (more) this.untouched = false;
      if (more !== null) return more;
    }
  }
}
