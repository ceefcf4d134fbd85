import { createCipheriv } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { get } from 'node:http';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { startWorld } from '../../support/world';

export const KB = 1024;
export const MB = 1024 * KB;

/** Bytes that differ for every seed and at every offset. */
export function noise(seed, size) {
  const key = Buffer.alloc(16);
  key.writeUInt32BE(seed);
  return createCipheriv('aes-128-ctr', key, Buffer.alloc(16)).update(Buffer.alloc(size));
}

/** Reads a stream URL as a player does. `onData` gets the count so far, and may hold the read back. */
export function play(url, { start, end, onData, method = 'GET' } = {}) {
  const headers = start === undefined ? {} : { range: `bytes=${start}-${end === undefined ? '' : end - 1}` };
  return new Promise((resolve, reject) => {
    get(url, { headers, method, agent: false }, async (response) => {
      const chunks = [];
      let count = 0;
      try {
        for await (const chunk of response) {
          chunks.push(chunk);
          if ((await onData?.((count += chunk.length))) === 'hang up') break;
        }
      } catch {
        // A cut reply shows as `whole: false`.
      }
      const { statusCode: status, headers: got, complete: whole } = response;
      resolve({ status, headers: got, whole, bytes: Buffer.concat(chunks) });
    }).on('error', reject);
  });
}

export async function bytesOf(opened, range) {
  return opened.url.startsWith('file:')
    ? readFileSync(fileURLToPath(opened.url))
    : (await play(opened.url, range)).bytes;
}

/** Opens, reads and closes. */
export async function view(world, entry, range) {
  const opened = await world.engine.content.open(entry);
  return bytesOf(opened, range).finally(() => opened.release());
}

export function filesIn(folder) {
  try {
    return readdirSync(folder, { withFileTypes: true }).flatMap((child) =>
      child.isDirectory() ? filesIn(join(folder, child.name)) : [join(folder, child.name)],
    );
  } catch {
    return [];
  }
}

export const diskUse = (world) =>
  filesIn(world.platform.files.cacheDir).reduce(
    (sum, file) => sum + (statSync(file, { throwIfNoEntry: false })?.size ?? 0),
    0,
  );

/** Gives each test of the file its own world, stopped afterwards. */
export function worlds() {
  const started = [];
  afterEach(() => Promise.all(started.splice(0).map((world) => world.stop())));
  return async (files = {}, options = {}) => {
    const world = await startWorld(options);
    started.push(world);
    for (const [path, bytes] of Object.entries(files)) world.device.tree.put(path, bytes);
    return world;
  };
}

export async function keep(world, entry) {
  await world.engine.transfers.settled(await world.engine.transfers.keep(entry));
}
