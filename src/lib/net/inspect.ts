import type { Certificate, Sockets } from '@/platform/types';
import { dial } from './dial';
import type { Address } from './types';

const INSPECT_TIMEOUT_MS = 5000;

/** Learns the certificate that an address presents. It trusts nothing, so nothing can be sent. */
export async function inspectCertificate(sockets: Sockets, address: Address): Promise<Certificate> {
  const { fingerprint, systemTrusted } = await dial(sockets, address, { pin: null, system: false }, INSPECT_TIMEOUT_MS);
  return { fingerprint, systemTrusted };
}
