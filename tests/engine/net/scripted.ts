import { createDeviceClient } from '@/api/webdav/client';
import { createConnection } from '@/lib/net/connection';
import { IoError } from '@/platform/types';

export const LOGIN = { deviceId: 'device', user: 'owner' };
export const SEEDED = { seed: 20270106, numRuns: 200 };

export function http(status, headers = {}, body: string | Uint8Array = '') {
  const bytes = Buffer.from(body);
  const all = 'Transfer-Encoding' in headers ? headers : { 'Content-Length': bytes.length, ...headers };
  const lines = Object.entries(all).filter(([, value]) => value !== null);
  const head = [`HTTP/1.1 ${status} Status`, ...lines.map(([name, value]) => `${name}: ${value}`), '', ''];
  return Buffer.concat([Buffer.from(head.join('\r\n')), bytes]);
}

export function chunked(body, size = 100) {
  const bytes = Buffer.from(body);
  const parts = [];
  for (let at = 0; at < bytes.length; at += size) {
    const piece = bytes.subarray(at, at + size);
    parts.push(Buffer.from(`${piece.length.toString(16)}\r\n`), piece, Buffer.from('\r\n'));
  }
  return Buffer.concat([...parts, Buffer.from('0\r\n\r\n')]);
}

export const resource = (href, properties = '') =>
  `<D:response><D:href>${href}</D:href><D:propstat><D:prop>${properties}</D:prop>` +
  '<D:status>HTTP/1.1 200 OK</D:status></D:propstat></D:response>';

export const multistatus = (...resources) =>
  `<?xml version="1.0"?><D:multistatus xmlns:D="DAV:">${resources.join('')}</D:multistatus>`;

/**
 * A connection and a client over sockets in memory, so that a test decides every byte and how it is split.
 * `answer` is a reply's bytes, or a function of the request's text that returns them.
 */
export function scripted(answer, { splits = [Infinity], hangsUp = false, basePath = '/dav/', onRead = () => {} } = {}) {
  const peers = new Map();
  const seen = {
    requests: [],
    handles: [],
    connects: 0,
    closes: 0,
    scriptBytes: 0,
    refusals: 0,
    file: Buffer.alloc(0),
  };
  let reads = 0;

  async function take(handle, maxBytes) {
    const peer = peers.get(handle);
    while (!peer.closed && !peer.ended && peer.inbox.length === 0) await new Promise((wake) => (peer.wake = wake));
    if (peer.closed) throw new IoError('closed');
    onRead();
    const bytes = new Uint8Array(peer.inbox.subarray(0, Math.min(maxBytes, splits[reads++ % splits.length])));
    peer.inbox = peer.inbox.subarray(bytes.length);
    return bytes;
  }

  async function store(_path, offset, bytes) {
    seen.file = Buffer.concat([seen.file.subarray(0, offset), bytes]);
  }

  const sockets = {
    async connect() {
      peers.set(++seen.connects, { inbox: Buffer.alloc(0) });
      return { handle: seen.connects, fingerprint: 'pin', systemTrusted: false };
    },
    async write(handle, bytes) {
      const request = Buffer.from(bytes).toString();
      seen.requests.push(request);
      seen.handles.push(handle);
      const inbox = Buffer.from(typeof answer === 'function' ? answer(request) : answer);
      Object.assign(peers.get(handle), { inbox, ended: hangsUp }).wake?.();
    },
    async read(handle, maxBytes) {
      const bytes = await take(handle, maxBytes);
      seen.scriptBytes += bytes.length;
      return bytes;
    },
    async readToFile(handle, path, offset, length) {
      const bytes = await take(handle, length);
      await store(path, offset, bytes);
      return bytes.length;
    },
    async close(handle) {
      seen.closes++;
      Object.assign(peers.get(handle), { closed: true }).wake?.();
    },
  };
  const address = { host: 'device.test', port: 5006, basePath };
  const connection = createConnection(
    { sockets, files: { write: store }, sleep: () => new Promise(() => {}) },
    { routes: [{ name: 'local', address, trust: { pin: 'pin', system: false } }], authorization: 'Basic c2VjcmV0' },
  );
  return { seen, connection, client: createDeviceClient(connection, LOGIN, () => seen.refusals++) };
}

export async function readAll(body) {
  const pieces = [];
  for (let bytes = await body.read(65536); bytes.length > 0; bytes = await body.read(65536)) pieces.push(bytes);
  return Buffer.concat(pieces);
}

export const namesOf = (entries) => entries.map((entry) => entry.name);
