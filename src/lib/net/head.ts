import { strFromU8 } from 'fflate';
import { HTTPParser, type OnHeadersCompleteParser } from 'http-parser-js';
import { AppError } from '@/lib/errors';
import type { Handle, Sockets } from '@/platform/types';
import { Wire } from './wire';

/** Heads are read in pieces this small so that hardly any of the body after them enters JavaScript. */
export const HEAD_READ_BYTES = 700;
const MAX_HEAD_BYTES = 64 * 1024;
const STOP_AFTER_HEAD = 2;

type Parser = InstanceType<typeof HTTPParser>;
type Parsed = Parameters<OnHeadersCompleteParser>[0];

export interface ReplyHead {
  status: number;
  /** Names are lower-case. Repeated headers are joined with commas. */
  headers: Map<string, string>;
  keepAlive: boolean;
}

export interface RequestHead {
  method: string;
  target: string;
  headers: Map<string, string>;
}

function headerMap(pairs: string[]): Map<string, string> {
  const headers = new Map<string, string>();
  for (let index = 0; index < pairs.length; index += 2) {
    const name = pairs[index]!.toLowerCase();
    const value = pairs[index + 1]!;
    const earlier = headers.get(name);
    headers.set(name, earlier === undefined || earlier === value ? value : `${earlier}, ${value}`);
  }
  return headers;
}

function parseLine(parser: Parser, line: Uint8Array): void {
  const text = strFromU8(line, true);
  // The parser takes quadratic time over a line of nothing but blanks.
  if (text.trim() === '' && text.length > 2) return;
  // It expects a Buffer, of which it uses only this method.
  const chunk = Object.assign(line, { toString: (_: string, from: number, to: number) => text.slice(from, to) });
  if (typeof parser.execute(chunk as Parameters<Parser['execute']>[0]) !== 'number') {
    throw new AppError('malformed', 'The device sent a reply that is not valid HTTP.');
  }
}

/** `fill` buffers more of the wire. Null where the stream ends first. Interim (1xx) replies are passed over. */
async function readHead(
  wire: Wire,
  type: 'REQUEST' | 'RESPONSE',
  fill: () => Promise<boolean>,
): Promise<Parsed | null> {
  const parser = new HTTPParser(type);
  let head = null as Parsed | null;
  let size = 0;
  parser[HTTPParser.kOnHeadersComplete] = (parsed) => {
    if (type === 'REQUEST' || parsed.statusCode >= 200) head = parsed;
    return STOP_AFTER_HEAD;
  };
  while (!head) {
    const line = wire.takeLine();
    if (size + (line ? line.length : wire.buffered) > MAX_HEAD_BYTES) {
      throw new AppError('too-large', 'The device sent more than 64 KB of headers.');
    }
    if (line) {
      size += line.length;
      parseLine(parser, line);
    } else if (!(await fill())) return null;
  }
  return head;
}

export async function readReplyHead(wire: Wire, fill: () => Promise<boolean>): Promise<ReplyHead | null> {
  const head = await readHead(wire, 'RESPONSE', fill);
  return head && { status: head.statusCode, headers: headerMap(head.headers), keepAlive: head.shouldKeepAlive };
}

/** Null at the end of the stream. Whatever was sent behind the head is dropped. */
export async function readRequestHead(
  sockets: Sockets,
  handle: Handle,
  timeoutMs: number,
): Promise<RequestHead | null> {
  const wire = new Wire(sockets, handle);
  const head = await readHead(wire, 'REQUEST', () => wire.fill(4096, timeoutMs));
  return head && { method: HTTPParser.methods[head.method]!, target: head.url, headers: headerMap(head.headers) };
}
