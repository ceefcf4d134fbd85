import type { DeviceClient } from '@/api/webdav/types';
import { hasCode } from '@/lib/errors';
import { deleteIfPresent } from '@/lib/files/remote';

const SAMPLE = Uint8Array.of(1, 2, 3, 4, 5);
const SPLIT = 3;

async function holdsSample(client: DeviceClient, path: string, signal: AbortSignal): Promise<boolean> {
  if ((await client.stat(path, signal)).sizeBytes !== SAMPLE.length) return false;
  const { body } = await client.read(path, { start: 0, end: SAMPLE.length }, signal);
  try {
    const found: number[] = [];
    while (found.length < SAMPLE.length) {
      const bytes = await body.read(SAMPLE.length);
      if (bytes.length === 0) break;
      found.push(...bytes);
    }
    return found.join() === SAMPLE.join();
  } finally {
    body.close();
  }
}

/** Whether a ranged PUT extends a file. Only the result counts: rclone reports success and keeps just the fragment. */
export async function probeResume(client: DeviceClient, scratchPath: string, signal: AbortSignal): Promise<boolean> {
  await client.write(scratchPath, SAMPLE.slice(0, SPLIT), { signal });
  let resumes = false;
  try {
    await client.write(scratchPath, SAMPLE.slice(SPLIT), { signal, at: { offset: SPLIT, totalBytes: SAMPLE.length } });
    resumes = await holdsSample(client, scratchPath, signal);
  } catch (error) {
    if (!hasCode(error, 'device-error', 'not-webdav', 'forbidden', 'exists', 'changed')) throw error;
  }
  await deleteIfPresent(client, scratchPath, false);
  return resumes;
}
