import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { requireProgram } from './programs';

const PORT = 8200;
const SCAN_TIMEOUT_MS = 180_000;

/**
 * Runs inside the namespace: starts minidlna, and leads a Unix socket, which crosses namespaces, to its port.
 * It ends minidlna when its standard input closes, so nothing outlives the process that started it.
 */
const BRIDGE = `
  const [ip, minidlnad, dir] = process.argv.slice(1);
  const { execFileSync, spawn } = require('node:child_process');
  const net = require('node:net');
  execFileSync(ip, ['link', 'set', 'lo', 'up']);
  const server = spawn(minidlnad, ['-S', '-f', dir + '/minidlna.conf', '-P', dir + '/pid'], {
    stdio: ['ignore', 1, 2],
    detached: true,
  });
  server.on('exit', () => process.exit());
  process.stdin.resume().on('end', () => process.kill(-server.pid, 'SIGKILL'));
  net.createServer({ allowHalfOpen: true }, (client) => {
    const upstream = net.connect({ port: ${PORT}, host: '127.0.0.1', noDelay: true });
    client.on('error', () => upstream.destroy()).pipe(upstream).on('error', () => client.destroy()).pipe(client);
  }).listen({ path: dir + '/socket', readableAll: true, writableAll: true });
`;

export interface Minidlna {
  /** Apache's `ProxyPass` target for it. */
  proxyTarget: string;
  close(): Promise<void>;
}

/** minidlna multicasts and listens on every interface, so it gets a network namespace with nothing but loopback. */
export async function startMinidlna(mediaDirs: string[]): Promise<Minidlna> {
  const [unshare, ip, minidlnad] = [requireProgram('unshare'), requireProgram('ip'), requireProgram('minidlnad')];
  const dir = mkdtempSync(join(tmpdir(), 'homeshelf-minidlna-'));
  chmodSync(dir, 0o755);
  const settings = [
    ...mediaDirs.map((folder) => `media_dir=${folder}`),
    `port=${PORT}`,
    'network_interface=lo',
    `db_dir=${dir}`,
    `log_dir=${dir}`,
    'log_level=general,scanner=warn',
    'inotify=no',
    'album_art_names=cover.jpg',
  ];
  writeFileSync(join(dir, 'minidlna.conf'), settings.join('\n') + '\n');

  const child = spawn(unshare, ['--map-root-user', '--net', process.execPath, '-e', BRIDGE, ip, minidlnad, dir]);
  const exited = once(child, 'exit');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk: Buffer) => (output += chunk));
  const close = async (): Promise<void> => {
    child.stdin.end();
    await exited;
    rmSync(dir, { recursive: true, force: true });
  };

  const logPath = join(dir, 'minidlna.log');
  const log = (): string => output + (existsSync(logPath) ? readFileSync(logPath, 'utf8') : '');
  const deadline = performance.now() + SCAN_TIMEOUT_MS;
  while (!log().includes('Finished parsing playlists')) {
    if (child.exitCode !== null || performance.now() > deadline) {
      const reason = log();
      await close();
      throw new Error(`minidlna did not finish its scan in a new user and network namespace:\n${reason}`);
    }
    await sleep(50);
  }
  return { proxyTarget: `unix:${dir}/socket|http://127.0.0.1:${PORT}/`, close };
}
