import { createInterface } from 'node:readline';

import { startEngine } from '@/lib/engine';
import type { Secrets } from '@/platform/types';

import { createNodePlatform } from '../node/platform';
import { Driver } from './driver';
import { readOptions, USAGE } from './options';

/** The password comes with each run, so it is never written to the data folder. */
function secretsInMemory(): Secrets {
  const values = new Map<string, string>();
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  };
}

function print(reply: object): void {
  process.stdout.write(`${JSON.stringify(reply)}\n`);
}

async function main(): Promise<void> {
  const { device, dir, cacheLimitBytes } = readOptions();
  const platform = createNodePlatform({ dir });
  try {
    const engine = await startEngine({ ...platform, secrets: secretsInMemory() });
    const { id, user } = await engine.devices.enrol(device);
    if (cacheLimitBytes) await engine.settings.setCacheLimit(cacheLimitBytes);

    const driver = new Driver(engine, { deviceId: id, user: user ?? device.user });
    for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
      if (line.trim()) print(await driver.answer(line));
    }
    driver.close();
    await engine.close();
  } finally {
    await platform.close();
  }
}

main().catch((error: Error) => {
  print({ ok: false, error: error.message });
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 2;
});
