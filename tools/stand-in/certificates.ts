import { randomUUID, X509Certificate } from 'node:crypto';
import { isIP } from 'node:net';

import { generate } from 'selfsigned';

/** A PEM key and certificate. `pin` is the lower-case hex SHA-256 of the certificate's DER. */
export interface Identity {
  key: string;
  cert: string;
  pin: string;
}

export interface IdentityOptions {
  /** Signs the certificate. Without one it is self-signed. */
  authority?: Identity;
  /** Host names and IP addresses. `localhost` and 127.0.0.1 unless given. */
  names?: string[];
}

const HOUR_MS = 3_600_000;

async function issue(commonName: string, options: Parameters<typeof generate>[1]): Promise<Identity> {
  const { private: key, cert } = await generate([{ name: 'commonName', value: commonName }], {
    keyType: 'ec',
    algorithm: 'sha256',
    notBeforeDate: new Date(Date.now() - HOUR_MS),
    ...options,
  });
  return { key, cert, pin: new X509Certificate(cert).fingerprint256.replaceAll(':', '').toLowerCase() };
}

/** A certificate authority. Hand its `cert` to a client as the system's trust. */
export function makeAuthority(): Promise<Identity> {
  return issue(`Homeshelf test authority ${randomUUID()}`, {
    extensions: [
      { name: 'basicConstraints', cA: true, critical: true },
      { name: 'keyUsage', keyCertSign: true, critical: true },
    ],
  });
}

/** A server certificate with a new key. */
export function makeIdentity({
  authority,
  names = ['localhost', '127.0.0.1'],
}: IdentityOptions = {}): Promise<Identity> {
  return issue('Homeshelf stand-in', {
    ca: authority,
    extensions: [
      { name: 'basicConstraints', cA: false },
      { name: 'keyUsage', digitalSignature: true, critical: true },
      { name: 'extKeyUsage', serverAuth: true },
      {
        name: 'subjectAltName',
        altNames: names.map((name) => (isIP(name) ? { type: 7, ip: name } : { type: 2, value: name })),
      },
    ],
  });
}
