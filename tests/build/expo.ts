import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const ROOT = join(__dirname, '../..');

/** Runs one of the project's own command-line tools offline, and returns its output. */
export async function runTool(name: string, args: string[], cwd = ROOT, settings = {}) {
  const env = { ...process.env, NODE_ENV: undefined, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  return (await promisify(execFile)(join(ROOT, 'node_modules/.bin', name), args, { cwd, env, maxBuffer: 2 ** 26 }))
    .stdout;
}
