import { once } from 'node:events';
import { createServer as createPlainServer } from 'node:net';
import { createServer as createTlsServer } from 'node:tls';

/** Servers on loopback for one test, closed after it. */
export function loopbackPeers() {
  const servers = [];
  const sockets = [];
  const track = (socket) => {
    sockets.push(socket.on('error', () => {}));
    return socket;
  };
  const start = async (server) => {
    servers.push(server.on('connection', track));
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return { server, port: server.address().port };
  };
  afterEach(() => {
    for (const socket of sockets.splice(0)) socket.destroy();
    for (const server of servers.splice(0)) server.close();
  });
  return {
    track,
    plain: (onSocket) => start(createPlainServer(onSocket)),
    tls: (options, onSocket = () => {}) => start(createTlsServer(options, onSocket).on('secureConnection', track)),
  };
}

export async function readToEnd(socket) {
  const chunks = [];
  await once(
    socket.on('data', (chunk) => chunks.push(chunk)),
    'close',
  ).catch(() => {});
  return Buffer.concat(chunks);
}
