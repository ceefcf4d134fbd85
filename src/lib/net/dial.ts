import { AppError } from '@/lib/errors';
import { isIoError, type Connected, type Sockets, type Trust } from '@/platform/types';
import type { Address } from './types';

/** `Sockets.connect`, with its failures put as the person should read them. */
export async function dial(sockets: Sockets, address: Address, trust: Trust, timeoutMs: number): Promise<Connected> {
  try {
    return await sockets.connect(address.host, address.port, trust, timeoutMs);
  } catch (error) {
    if (isIoError(error, 'local-network-denied')) throw new AppError('local-network-denied');
    if (isIoError(error, 'not-tls')) {
      throw new AppError(
        'plain-http',
        `Port ${address.port} answers with plain HTTP or an outdated TLS. Use the device's HTTPS port.`,
      );
    }
    throw isIoError(error) ? new AppError('unreachable') : error;
  }
}
