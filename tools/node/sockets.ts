import { closeSync, readSync } from 'node:fs';
import { isIP } from 'node:net';
import { connect, createSecureContext, TLSSocket } from 'node:tls';

import { IoError, type Connected, type Handle, type Sockets } from '@/platform/types';

import { Channel } from './channel';
import { Conditions } from './conditions';
import { openHolding, toFileError, writeAt } from './disk';
import { Listener } from './listener';

/** A write's deadline starts anew with each piece. */
const PIECE_BYTES = 256 * 1024;

export interface NodeSockets extends Sockets {
  /** Cuts every TLS connection, as the loss of a network does. Loopback ones go on. */
  cutNetwork(): void;
  /** Closes every listener, as iOS does while an app is suspended. */
  dropListeners(): void;
  closeAll(): void;
}

export interface SocketOptions {
  /** PEM certificates that stand for the system's roots. Node's own unless given. */
  systemCa?: string;
  conditions?: Conditions;
}

function handshake(socket: TLSSocket, timeoutMs: number): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return new Promise<void>((resolve, reject) => {
    let reached = false;
    if (timeoutMs > 0) timer = setTimeout(() => socket.destroy(new IoError('timeout')), timeoutMs);
    socket.once('connect', () => (reached = true));
    socket.once('secureConnect', resolve);
    socket.on('error', (error: NodeJS.ErrnoException) => {
      if (error instanceof IoError) reject(error);
      else if (!reached) reject(new IoError('unreachable', error.message));
      else reject(new IoError(/^(ECONNRESET|EPIPE)$/.test(error.code ?? '') ? 'closed' : 'not-tls', error.message));
    });
  }).finally(() => clearTimeout(timer));
}

/** The twin of the native module, on node:tls. It never offers a session, so none is resumed. */
export function createNodeSockets({ systemCa, conditions = new Conditions() }: SocketOptions = {}): NodeSockets {
  const secureContext = createSecureContext({ ca: systemCa, minVersion: 'TLSv1.2' });
  const { counters } = conditions;
  const open = new Map<Handle, Channel | Listener>();
  const connecting = new Set<TLSSocket>();
  let lastHandle = 0;

  const register = (item: Channel | Listener): Handle => {
    open.set(++lastHandle, item);
    return lastHandle;
  };
  const channelOf = (handle: Handle): Channel => {
    const item = open.get(handle);
    if (item instanceof Channel) return item;
    throw new IoError('closed');
  };
  const closeWhere = (matches: (item: Channel | Listener) => boolean): void => {
    for (const [handle, item] of open) {
      if (!matches(item)) continue;
      open.delete(handle);
      item.close();
    }
  };
  const cutNetwork = (): void => {
    for (const socket of connecting) socket.destroy(new IoError('unreachable'));
    closeWhere((item) => item instanceof Channel && item.socket instanceof TLSSocket);
  };

  return {
    async connect(host, port, trust, timeoutMs): Promise<Connected> {
      if (conditions.network === 'none') throw new IoError('unreachable', 'The phone has no network.');
      if (conditions.localNetworkDenied) throw new IoError('local-network-denied');
      const servername = isIP(host) ? undefined : host;
      const socket = connect({ host, port, servername, secureContext, rejectUnauthorized: false }).setNoDelay(true);
      connecting.add(socket);
      await handshake(socket, timeoutMs).finally(() => connecting.delete(socket));
      const fingerprint = (socket.getPeerX509Certificate()?.fingerprint256 ?? '').replaceAll(':', '').toLowerCase();
      const systemTrusted = socket.authorized;
      if (fingerprint !== trust.pin && !(trust.system && systemTrusted)) {
        socket.destroy();
        return { handle: null, fingerprint, systemTrusted };
      }
      counters.connections++;
      socket.on('data', (chunk: Buffer) => (counters.receivedBytes += chunk.length));
      return { handle: register(new Channel(socket)), fingerprint, systemTrusted };
    },

    async listen(port) {
      const listener = new Listener();
      return { port: await listener.open(port), handle: register(listener) };
    },

    async accept(handle) {
      const listener = open.get(handle);
      if (!(listener instanceof Listener)) throw new IoError('closed');
      const socket = await listener.accept();
      const channel = new Channel(socket.resume());
      if (socket.destroyed) channel.close();
      return register(channel);
    },

    async read(handle, maxBytes, timeoutMs) {
      // Copied, so that callers get a plain array of their own, as on a phone.
      const bytes = new Uint8Array(Buffer.concat(await channelOf(handle).take(maxBytes, timeoutMs)));
      counters.scriptBytes += bytes.length;
      return bytes;
    },

    async write(handle, bytes, timeoutMs) {
      const channel = channelOf(handle);
      counters.scriptBytes += bytes.length;
      for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
        await channel.send(bytes.subarray(at, at + PIECE_BYTES), timeoutMs);
      }
    },

    async readToFile(handle, path, offset, length, timeoutMs) {
      try {
        const chunks = await channelOf(handle).take(length, timeoutMs);
        // As on a phone, bytes that cannot be written are lost.
        const count = chunks.length > 0 ? writeAt(conditions, path, offset, chunks) : 0;
        counters.nativeBytes += count;
        return count;
      } catch (error) {
        throw toFileError(error);
      }
    },

    async writeFromFile(handle, path, offset, length, timeoutMs) {
      const channel = channelOf(handle);
      let file: number | undefined;
      try {
        file = openHolding(path, offset + length);
        const piece = Buffer.allocUnsafe(Math.min(length, PIECE_BYTES));
        for (let sent = 0; sent < length;) {
          const count = readSync(file, piece, 0, Math.min(piece.length, length - sent), offset + sent);
          if (count === 0) throw new IoError('io', `The file shrank while it was being sent: ${path}`);
          await channel.send(piece.subarray(0, count), timeoutMs);
          counters.nativeBytes += count;
          sent += count;
        }
      } catch (error) {
        throw toFileError(error);
      } finally {
        if (file !== undefined) closeSync(file);
      }
    },

    async close(handle) {
      open.get(handle)?.close();
      open.delete(handle);
    },

    cutNetwork,
    dropListeners: () => closeWhere((item) => item instanceof Listener),
    closeAll() {
      cutNetwork();
      closeWhere(() => true);
    },
  };
}
