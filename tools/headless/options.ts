import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import * as v from 'valibot';

import type { NewDevice } from '@/lib/devices/types';
import { formatAddress, parseAddress } from '@/lib/net/address';

export const USAGE =
  'Usage: DEVICE_PASSWORD=… npm run -s headless -- --address URL [--remote URL] --user NAME --pin SHA256_HEX --data DIR [--limit BYTES]';

export interface Options {
  device: NewDevice;
  dir: string;
  cacheLimitBytes: number | undefined;
}

const TEXT = { type: 'string' } as const;
const given = v.object(
  {
    address: v.string(),
    remote: v.optional(v.string()),
    user: v.string(),
    pin: v.pipe(
      v.string(),
      v.transform((pin) => pin.replace(/[\s:]/g, '').toLowerCase()),
      v.regex(/^[\da-f]{64}$/, "--pin takes the certificate's SHA-256, as 64 hex digits."),
    ),
    data: v.pipe(v.string(), v.nonEmpty('--data takes a folder.')),
    limit: v.optional(
      v.pipe(v.string(), v.regex(/^[1-9]\d{0,14}$/, '--limit takes a number of bytes.'), v.transform(Number)),
    ),
  },
  (issue) => `--${v.getDotPath(issue) ?? issue.expected.replaceAll('"', '')} is missing.`,
);

/** npm runs a script in the project's root; a relative path is meant from where the command was typed. */
export function localPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}

export function readOptions(): Options {
  const { values } = parseArgs({
    options: { address: TEXT, remote: TEXT, user: TEXT, pin: TEXT, data: TEXT, limit: TEXT },
  });
  const { address, remote, user, pin, data, limit } = v.parse(given, values);
  const password = process.env.DEVICE_PASSWORD;
  if (!password) throw new Error('DEVICE_PASSWORD is not set.');
  const url = formatAddress(parseAddress(address));
  return {
    device: {
      address,
      remoteAddress: remote,
      user,
      password,
      certificates: [{ role: 'local', url, fingerprint: pin, systemTrusted: false }],
    },
    dir: localPath(data),
    cacheLimitBytes: limit,
  };
}
