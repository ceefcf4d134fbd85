import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';

import { IoError } from '@/platform/types';

/** A listening socket on 127.0.0.1, whose connections wait for `accept`. */
export class Listener {
  private readonly server = createServer({ allowHalfOpen: true, pauseOnConnect: true });
  private readonly arrived: Socket[] = [];
  private readonly acceptors: { resolve(socket: Socket): void; reject(error: IoError): void }[] = [];

  /** Resolves with the port. */
  async open(port: number): Promise<number> {
    this.server.on('connection', (socket) => {
      // A reset before `accept` shows at the first read.
      socket.on('error', () => undefined);
      const acceptor = this.acceptors.shift();
      if (acceptor) acceptor.resolve(socket);
      else this.arrived.push(socket);
    });
    try {
      await once(this.server.listen(port, '127.0.0.1'), 'listening');
    } catch (error) {
      throw new IoError('io', (error as Error).message);
    }
    return (this.server.address() as AddressInfo).port;
  }

  accept(): Promise<Socket> {
    const socket = this.arrived.shift();
    return socket
      ? Promise.resolve(socket)
      : new Promise((resolve, reject) => this.acceptors.push({ resolve, reject }));
  }

  close(): void {
    this.server.close();
    for (const socket of this.arrived.splice(0)) socket.destroy();
    for (const { reject } of this.acceptors.splice(0)) reject(new IoError('closed'));
  }
}
