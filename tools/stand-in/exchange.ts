import type { IncomingMessage, OutgoingHttpHeaders, ServerResponse } from 'node:http';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';

import type { Behaviour, LoggedRequest } from './behaviour';
import type { Tree } from './tree';

/** One request of a signed-in user, with what it takes to answer it. */
export interface Exchange {
  request: IncomingMessage;
  response: ServerResponse;
  logged: LoggedRequest;
  user: string;
  tree: Tree;
  behaviour: Behaviour;
  /** When the throttled link, which all exchanges share, is next free. */
  link: { freeAt: number };
}

type Chunks = AsyncIterable<Buffer> | Iterable<Buffer>;

const STALL_POLL_MS = 10;
const THROTTLED_PIECES_PER_SECOND = 50;

/** Lets a body through as the behaviour allows: throttled, and for a file's content also stalled or cut. */
export async function* paced(
  { behaviour, link, response }: Exchange,
  chunks: Chunks,
  isFile: boolean,
): AsyncGenerator<Buffer> {
  let passed = 0;
  const roomUnder = (limit: number | null): number => (isFile && limit !== null ? limit - passed : Infinity);
  for await (let rest of chunks) {
    while (rest.length > 0) {
      while (roomUnder(behaviour.stallAfterBytes) <= 0 && !response.destroyed) await sleep(STALL_POLL_MS);
      if (roomUnder(behaviour.cutAfterBytes) <= 0) {
        await new Promise((flushed) => response.socket?.end(() => flushed(null)));
        throw new Error('The connection was cut');
      }
      if (response.destroyed) throw new Error('The client hung up');

      const rate = behaviour.bytesPerSecond;
      const piece = rest.subarray(
        0,
        Math.min(
          roomUnder(behaviour.stallAfterBytes),
          roomUnder(behaviour.cutAfterBytes),
          Math.ceil((rate ?? Infinity) / THROTTLED_PIECES_PER_SECOND),
        ),
      );
      if (rate !== null) {
        link.freeAt = Math.max(link.freeAt, performance.now()) + (piece.length / rate) * 1000;
        await sleep(link.freeAt - performance.now());
      }
      passed += piece.length;
      rest = rest.subarray(piece.length);
      yield piece;
    }
  }
}

export function sendStatus(response: ServerResponse, status: number, headers: OutgoingHttpHeaders = {}): void {
  const challenge = status === 401 ? { 'WWW-Authenticate': 'Basic realm="Stand-in"' } : {};
  response.writeHead(status, { 'Content-Length': 0, ...challenge, ...headers }).end();
}

export async function sendXml(exchange: Exchange, status: number, xml: string): Promise<void> {
  const { request, response } = exchange;
  const plain = Buffer.from(`<?xml version="1.0" encoding="utf-8"?>\n${xml}`);
  const gzip = /\bgzip\b/.test(request.headers['accept-encoding'] ?? '');
  const body = gzip ? gzipSync(plain) : plain;
  response.writeHead(status, {
    'Content-Type': 'text/xml; charset="utf-8"',
    'Content-Length': body.length,
    ...(gzip && { 'Content-Encoding': 'gzip' }),
  });
  await pipeline(paced(exchange, [body], false), response);
}

export function escapeXml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

/** The decoded path below `base`, or null where the URL is outside it or climbs out of it. */
export function pathBelow(base: string, url: string): string | null {
  const encoded = `${url.replace(/^https?:\/\/[^/]+/, '').split('?')[0]}/`;
  if (!encoded.startsWith(base)) return null;
  try {
    const names = encoded.slice(base.length).split('/').filter(Boolean).map(decodeURIComponent);
    return names.some((name) => /^\.\.?$|[/\\\0]/.test(name)) ? null : `/${names.join('/')}`;
  } catch {
    return null;
  }
}
