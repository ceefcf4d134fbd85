import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  existsSync,
  globSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { isFile } from './pages';

const ROOT = resolve(__dirname, '../..');
const BUNDLES = join(ROOT, '.homeshelf', 'bundles');
const LOCK = join(ROOT, '.homeshelf', 'bundle.lock');
const SOURCES = ['{app,src,public,assets}/**', 'index.ts', '{app,metro,babel}.config.*', 'package-lock.json'];
/** An older bundle may still be served by a running preview. */
const KEPT_BUNDLES = 12;

function hashOfSources(): string {
  const hash = createHash('sha256');
  for (const name of globSync(SOURCES, { cwd: ROOT }).sort()) {
    const path = join(ROOT, name);
    // Metro writes declaration files as it builds.
    if (isFile(path) && !name.endsWith('.d.ts')) hash.update(`${name}\0`).update(readFileSync(path));
  }
  return hash.digest('hex').slice(0, 16);
}

/** Newest first. */
function builtBundles(): string[] {
  return readdirSync(BUNDLES)
    .map((name) => join(BUNDLES, name))
    .sort((a, b) => statSync(b).mtimeMs - statSync(a).mtimeMs);
}

function isLockAbandoned(): boolean {
  try {
    process.kill(Number(readFileSync(LOCK, 'utf8')) || process.pid, 0);
    return false;
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'ESRCH';
  }
}

async function takeLock(): Promise<void> {
  for (;;) {
    try {
      return writeFileSync(LOCK, String(process.pid), { flag: 'wx' });
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error;
    }
    if (isLockAbandoned()) rmSync(LOCK, { force: true });
    else await sleep(250);
  }
}

async function exportTo(target: string): Promise<void> {
  const staged = join(ROOT, '.homeshelf', 'bundle.staged');
  const command = [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', staged];
  try {
    await promisify(execFile)(process.execPath, command, {
      cwd: ROOT,
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
      maxBuffer: Infinity,
    });
  } catch (error) {
    const { stdout, stderr } = error as { stdout: string; stderr: string };
    throw new Error(`The web export failed.\n${stdout}${stderr}`);
  }
  renameSync(staged, target);
}

/**
 * The folder of a web export of the current sources. It is built once, however many processes ask.
 * With `PREVIEW_BUNDLE=last`, the newest export does, even if sources have changed since.
 */
export async function ensureBundle(onBuild?: () => void): Promise<string> {
  mkdirSync(BUNDLES, { recursive: true });
  const last = process.env.PREVIEW_BUNDLE === 'last' && builtBundles()[0];
  if (last) return last;
  const bundle = join(BUNDLES, hashOfSources());
  if (existsSync(bundle)) return bundle;

  onBuild?.();
  await takeLock();
  try {
    // Sources may have changed, or been built, during the wait.
    const current = join(BUNDLES, hashOfSources());
    if (!existsSync(current)) await exportTo(current);
    for (const old of builtBundles().slice(KEPT_BUNDLES)) if (old !== current) rmSync(old, { recursive: true });
    return current;
  } finally {
    rmSync(LOCK, { force: true });
  }
}
