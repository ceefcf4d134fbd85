import { once } from 'node:events';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { createServer } from 'node:https';
import type { AddressInfo, Server, Socket } from 'node:net';

import { makeIdentity, type Identity } from './certificates';

export interface Listener {
  port: number;
  /** `total` counts every connection accepted so far. */
  connections: { open: number; total: number };
  dropConnections(): void;
  /** Closes the port and its connections, or opens the same port again. */
  refuse(refusing?: boolean): Promise<void>;
  close(): Promise<void>;
}

export interface TlsListener extends Listener {
  /** That of the certificate now presented. */
  pin: string;
  /** Presents a new self-signed certificate, or the given one, and returns its pin. Open connections are dropped. */
  swapCertificate(identity?: Identity): Promise<string>;
}

export interface TlsOptions {
  /** A free one unless given. */
  port?: number;
  /** Self-signed unless given. */
  identity?: Identity;
}

export async function listenOnLoopback(server: Server, wantedPort = 0): Promise<Listener> {
  const sockets = new Set<Socket>();
  const connections = { open: 0, total: 0 };
  server.on('connection', (socket: Socket) => {
    connections.total++;
    connections.open = sockets.add(socket).size;
    socket.on('close', () => {
      sockets.delete(socket);
      connections.open = sockets.size;
    });
  });
  await once(server.listen(wantedPort, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  const dropConnections = (): void => sockets.forEach((socket) => socket.destroy());
  const close = async (): Promise<void> => {
    const closed = new Promise((resolve) => server.close(resolve));
    dropConnections();
    await closed;
  };
  const refuse = async (refusing = true): Promise<void> => {
    if (refusing) await close();
    else if (!server.listening) await once(server.listen(port, '127.0.0.1'), 'listening');
  };
  return { port, connections, dropConnections, refuse, close };
}

/** A handler that throws, as it does when its client hangs up, ends that connection. */
export async function listenWithTls(
  handle: (request: IncomingMessage, response: ServerResponse) => Promise<void>,
  options: TlsOptions,
): Promise<TlsListener> {
  const { key, cert, pin } = options.identity ?? (await makeIdentity());
  const server = createServer({ key, cert, keepAliveTimeout: 60_000, requestTimeout: 0 }, (request, response) => {
    handle(request, response).catch(() => response.destroy());
  });
  const listener: TlsListener = {
    ...(await listenOnLoopback(server, options.port)),
    pin,
    async swapCertificate(identity) {
      const next = identity ?? (await makeIdentity());
      server.setSecureContext({ key: next.key, cert: next.cert });
      listener.dropConnections();
      listener.pin = next.pin;
      return next.pin;
    },
  };
  return listener;
}
