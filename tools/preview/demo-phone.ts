import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { startStandIns, type StandIns } from '../stand-in/demo';
import type { DeviceOptions } from '../stand-in/device';
import { SAMPLE_DIR } from '../stand-in/sample-tree';
import { startPreview, type Preview, type PreviewOptions } from './host';

export interface Demo extends StandIns {
  preview: Preview;
}

export function sampleFile(name: string): Buffer {
  return readFileSync(join(SAMPLE_DIR, name));
}

/** The stand-ins, and a preview whose account service and discovery lead to them. */
export async function startDemo(options: PreviewOptions, device?: DeviceOptions): Promise<Demo> {
  const standIns = await startStandIns(device);
  const { account, local } = standIns;
  const preview = await startPreview({
    accountService: { address: account.address, pin: account.pin },
    ...options,
  }).catch(async (error: unknown) => {
    await standIns.close();
    throw error;
  });
  preview.simulate.announce({ name: 'Living room', address: local.address });
  return {
    ...standIns,
    preview,
    async close() {
      await preview.close();
      await standIns.close();
    },
  };
}
