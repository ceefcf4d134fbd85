import { createHash } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PASSWORDS } from '../stand-in/behaviour';
import { makeIdentity } from '../stand-in/certificates';
import type { TlsOptions } from '../stand-in/listener';
import { freePort } from './daemon';

export interface ServerOptions extends TlsOptions {
  /** The folder to serve. */
  root: string;
  /** More lines for the server's configuration, or more arguments for rclone. */
  extra?: string[];
}

/** A real WebDAV server with the stand-in's users. Apache and nginx refuse `member` the private share, with 401. */
export interface WebdavServer {
  /** `https://127.0.0.1:PORT/dav/` */
  address: string;
  port: number;
  pin: string;
  close(): Promise<void>;
}

/** A temporary folder for one server's configuration, and the files that are already in it. */
export interface Site {
  dir: string;
  port: number;
  keyFile: string;
  certFile: string;
  /** In htpasswd format. */
  usersFile: string;
  ownerOnlyFile: string;
  write(name: string, content: string): string;
}

export const IS_ROOT = process.getuid?.() === 0;

function htpasswd(users: (keyof typeof PASSWORDS)[]): string {
  return users.map((user) => `${user}:{SHA}${createHash('sha1').update(PASSWORDS[user]).digest('base64')}\n`).join('');
}

export async function serveSite(
  options: TlsOptions,
  start: (site: Site) => Promise<() => Promise<void>>,
): Promise<WebdavServer> {
  const { key, cert, pin } = options.identity ?? (await makeIdentity());
  const port = options.port ?? (await freePort());
  const dir = mkdtempSync(join(tmpdir(), 'homeshelf-server-'));
  const removeDir = (): void => rmSync(dir, { recursive: true, force: true });
  const write = (name: string, content: string): string => {
    writeFileSync(join(dir, name), content);
    return join(dir, name);
  };
  const stop = await start({
    dir,
    port,
    write,
    keyFile: write('key.pem', key),
    certFile: write('cert.pem', cert),
    usersFile: write('users', htpasswd(['owner', 'member'])),
    ownerOnlyFile: write('owner-only', htpasswd(['owner'])),
  }).catch((error: unknown) => {
    removeDir();
    throw error;
  });
  return { address: `https://127.0.0.1:${port}/dav/`, port, pin, close: () => stop().finally(removeDir) };
}
