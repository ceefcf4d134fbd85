import { mkdtempSync, rmSync } from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { defaultBehaviour, type Behaviour, type LoggedRequest } from './behaviour';
import { DLNA_BASE, MediaServer } from './dlna';
import { pathBelow, sendStatus } from './exchange';
import { listenWithTls, type TlsListener, type TlsOptions } from './listener';
import { copySample } from './sample-tree';
import { Tree } from './tree';
import { DAV_BASE, serveWebdav } from './webdav';

export interface DeviceOptions extends TlsOptions, Partial<Behaviour> {
  /** The folder to serve. Without one, a temporary folder that `close` removes. */
  root?: string;
  /** Copies the sample tree into the folder first. */
  sample?: boolean;
}

export interface StandInDevice extends TlsListener {
  /** `https://127.0.0.1:PORT/dav/` */
  address: string;
  /** `https://127.0.0.1:PORT/dlna/`, behind the same certificate and logins. */
  mediaAddress: string;
  tree: Tree;
  behaviour: Behaviour;
  /** Oldest first. */
  requests: LoggedRequest[];
  set(change: Partial<Behaviour>): void;
  /** Bytes of file content in the logged replies, for one path or for all. */
  fileBytes(path?: string): number;
  clearLog(): void;
  /** Changes the media server's ids, as a rescan does. */
  rebuildMediaIndex(): void;
}

function credentialsOf({ headers }: IncomingMessage): { user: string | null; password?: string } {
  const encoded = /^Basic (.+)/i.exec(headers.authorization ?? '')?.[1] ?? '';
  const [, user = null, password] = /^([^:]*):(.*)$/s.exec(Buffer.from(encoded, 'base64').toString()) ?? [];
  return { user, password };
}

function locate(url: string): Pick<LoggedRequest, 'service' | 'path'> {
  const [dav, dlna] = [pathBelow(DAV_BASE, url), pathBelow(DLNA_BASE, url)];
  return { service: dav ? 'dav' : dlna ? 'dlna' : 'none', path: dav ?? dlna ?? url };
}

/** A storage device on loopback: WebDAV and DLNA over TLS, for the users `owner` and `member`. */
export async function startDevice({
  root,
  sample,
  port,
  identity,
  ...changes
}: DeviceOptions = {}): Promise<StandInDevice> {
  const tree = new Tree(root ?? mkdtempSync(join(tmpdir(), 'homeshelf-device-')));
  if (sample) copySample(tree);
  const behaviour = { ...defaultBehaviour(), ...changes };
  const requests: LoggedRequest[] = [];
  const media = new MediaServer();
  const link = { freeAt: 0 };

  async function handle(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { method = '', url = '', headers } = request;
    const { user, password } = credentialsOf(request);
    const logged: LoggedRequest = { method, url, ...locate(url), headers, user, status: null, fileBytes: 0 };
    requests.push(logged);
    response.on('close', () => (logged.status = response.statusCode));

    const due = performance.now();
    while (performance.now() < due + behaviour.delayMs && !response.destroyed) await sleep(5);
    if (response.destroyed || (await behaviour.intercept?.(logged, response, request))) return;
    if (behaviour.refuseWith !== null) return sendStatus(response, behaviour.refuseWith);
    if (logged.service === 'none') return sendStatus(response, 404);
    if (user === null || behaviour.passwords[user] !== password) return sendStatus(response, 401);

    const exchange = { request, response, logged, user, tree, behaviour, link };
    await (logged.service === 'dav' ? serveWebdav(exchange) : media.serve(exchange));
  }

  const listener = await listenWithTls(handle, { port, identity });
  const origin = `https://127.0.0.1:${listener.port}`;
  const stopListening = listener.close;
  return Object.assign(listener, {
    address: origin + DAV_BASE,
    mediaAddress: origin + DLNA_BASE,
    tree,
    behaviour,
    requests,
    set: (change: Partial<Behaviour>) => void Object.assign(behaviour, change),
    fileBytes: (path?: string) =>
      requests.reduce((sum, logged) => sum + (path === undefined || logged.path === path ? logged.fileBytes : 0), 0),
    clearLog: () => void requests.splice(0),
    rebuildMediaIndex: () => media.rebuild(),
    async close() {
      await stopListening();
      if (!root) rmSync(tree.root, { recursive: true, force: true });
    },
  });
}
