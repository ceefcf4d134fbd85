import { randomBytes, timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { dirname, join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { WebSocketServer, type WebSocket } from 'ws';

import { HOST_PATH, REPLACED, type HostSettings } from '@/platform/web/protocol';

import { Phone } from '../node/phone';
import { createNodePlatform, type NodePlatformOptions } from '../node/platform';
import { confine } from './confine';
import { CONTROLS, statusOf } from './controls';
import { isFile, sendFile, sendPage, sendText } from './pages';
import { serveCalls } from './session';

const PDFJS_PATH = `${HOST_PATH}/pdfjs/`;
/** A file from the device may be HTML or SVG, and must not run as the app. */
const FOREIGN_FILE = { 'Content-Security-Policy': 'sandbox', 'Cache-Control': 'no-store' };

export interface PreviewOptions extends Omit<NodePlatformOptions, 'phone'> {
  /** The folder of a web export. */
  bundle: string;
  /** A free one unless given. */
  port?: number;
  /** Lines for the control page, such as the demo login. */
  notes?: string[];
}

export interface Preview {
  /** The app alone. */
  url: string;
  /** The app beside the control page. */
  controlsUrl: string;
  simulate: Phone;
  close(): Promise<void>;
}

function isSecret(given: string | undefined, secret: string): boolean {
  const [a, b] = [Buffer.from(given ?? ''), Buffer.from(secret)];
  return a.length === b.length && timingSafeEqual(a, b);
}

/** Serves the web export on loopback, and is the phone for the one page that has it open. */
export async function startPreview({ bundle, port = 0, notes = [], ...options }: PreviewOptions): Promise<Preview> {
  const dir = resolve(options.dir);
  const [cacheDir, dataDir, otherApps] = [join(dir, 'cache'), join(dir, 'data'), join(dir, 'other-apps')];
  const folders = [cacheDir, dataDir, otherApps];
  await rm(otherApps, { recursive: true, force: true });
  const phone = new Phone(otherApps);
  const token = randomBytes(16).toString('hex');
  // A key of its own, since this one stands in URLs.
  const fileUrl = `${HOST_PATH}/files/${randomBytes(16).toString('hex')}/`;
  const settings: HostSettings = { token, fileUrl, cacheDir, dataDir, accountService: options.accountService ?? null };
  const pdfjs = dirname(require.resolve('pdfjs-dist/package.json'));

  /** Another name for this address would be DNS rebinding. */
  const isForUs = ({ headers, socket }: IncomingMessage): boolean =>
    headers.host === `127.0.0.1:${socket.localPort}` || headers.host === `localhost:${socket.localPort}`;
  const isFromOurPage = (request: IncomingMessage, given: string | undefined): boolean =>
    isForUs(request) && request.headers.origin === `http://${request.headers.host}` && isSecret(given, token);

  async function act(
    request: IncomingMessage,
    response: ServerResponse,
    { pathname, searchParams }: URL,
  ): Promise<void> {
    if (!isFromOurPage(request, request.headers.authorization?.replace('Bearer ', ''))) {
      return sendText(response, 403, 'This page belongs to another preview. Reload it.');
    }
    if (pathname === `${HOST_PATH}/picked`) {
      const { source } = phone.file({ name: '', bytes: '' });
      await pipeline(request, createWriteStream(source));
      return sendText(response, 200, JSON.stringify(source), 'application/json');
    }
    const control = pathname === `${HOST_PATH}/controls` && CONTROLS.get(searchParams.get('name') ?? '');
    if (!control) return sendText(response, 404, 'No such control.');
    await control(phone, searchParams.get('value') ?? '', request);
    sendText(response, 200, JSON.stringify(statusOf(phone)), 'application/json');
  }

  async function respond(request: IncomingMessage, response: ServerResponse): Promise<void> {
    if (!isForUs(request)) return sendText(response, 403, 'The preview answers only as 127.0.0.1 or localhost.');
    response.setHeader('X-Content-Type-Options', 'nosniff');
    const url = new URL(request.url ?? '/', 'http://127.0.0.1');
    if (request.method === 'POST') return act(request, response, url);
    const path = decodeURIComponent(url.pathname);
    if (path.startsWith(fileUrl)) return sendFile(response, confine(path.slice(fileUrl.length), folders), FOREIGN_FILE);
    if (path.startsWith(PDFJS_PATH))
      return sendFile(response, confine(join(pdfjs, path.slice(PDFJS_PATH.length)), [pdfjs]));
    if (path === HOST_PATH) return sendPage(response, join(__dirname, 'controls.html'), { token, notes });
    if (path.startsWith(HOST_PATH)) return sendText(response, 404, 'No such file.');
    const asset = confine(join(bundle, path), [bundle]);
    if (path !== '/index.html' && isFile(asset)) return sendFile(response, asset);
    return sendPage(response, join(bundle, 'index.html'), settings);
  }

  const server = createServer((request, response) => {
    respond(request, response).catch((error: Error) =>
      response.headersSent ? response.destroy() : sendText(response, 400, error.message),
    );
  });

  let page: WebSocket | undefined;
  let endRun = async (): Promise<void> => undefined;
  let turn = Promise.resolve();
  const sockets = new WebSocketServer({ noServer: true });
  server.on('upgrade', (request, stream, head) => {
    stream.on('error', () => stream.destroy());
    if (!isFromOurPage(request, request.headers['sec-websocket-protocol'])) {
      return void stream.end('HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n');
    }
    // One page at a time: two engines must never share the folder.
    turn = turn.then(async () => {
      page?.close(REPLACED);
      await endRun();
      sockets.handleUpgrade(request, stream, head, (socket) => {
        const platform = createNodePlatform({ ...options, phone });
        page = socket;
        endRun = platform.close;
        socket.on('error', () => socket.terminate()).on('close', platform.close);
        serveCalls(socket, platform, folders);
      });
    });
  });

  await once(server.listen(port, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: `${origin}/`,
    controlsUrl: origin + HOST_PATH,
    simulate: phone,
    async close() {
      server.close();
      server.closeAllConnections();
      await turn;
      for (const socket of sockets.clients) socket.terminate();
      await endRun();
    },
  };
}
