import type { DeviceClient } from '@/api/webdav/types';
import { parentOf } from '@/lib/entry';
import { AppError, hasCode } from '@/lib/errors';
import { deleteIfPresent, statIfPresent } from '@/lib/files/remote';
import type { Platform } from '@/platform/types';

import { ownFileOf, scratchPathOf, type Attempt, type UploadJob } from './job';

const MIB = 2 ** 20;
/** Up to this size, starting over costs less than asking whether the device can resume. */
const WHOLE_BYTES = 4 * MIB;
/** Apache discards an aborted PUT that creates a file, but keeps what a ranged one added. */
const FIRST_PIECE_BYTES = MIB;
/** Well under Apache's 1 GiB limit on a request, and long enough to hide the round trips between pieces. */
const PIECE_BYTES = 128 * MIB;

export interface Upload {
  platform: Platform;
  client: DeviceClient;
  job: UploadJob;
  attempt: Attempt;
}

export function sourceOf({ platform, job }: Upload): string {
  return job.original?.path ?? ownFileOf(platform, job);
}

async function checkSource(upload: Upload): Promise<void> {
  const { original, totalBytes } = upload.job;
  const facts = await upload.platform.files.stat(sourceOf(upload));
  if (!facts) throw new AppError('source-missing');
  if (facts.sizeBytes !== totalBytes || (original && facts.modifiedAt !== original.modifiedAt)) {
    throw new AppError('source-missing', 'The file changed on the phone before it was sent.');
  }
}

async function sendPiece(upload: Upload, offset: number, length: number): Promise<void> {
  const { client, job, attempt } = upload;
  const staged = scratchPathOf(job, 'staged');
  await attempt.advance(offset);
  await client.write(
    staged,
    { path: sourceOf(upload), offset, length },
    {
      signal: attempt.signal,
      onSent: (sentBytes) => attempt.advance(offset + sentBytes),
      at: offset > 0 ? { offset, totalBytes: job.totalBytes } : undefined,
    },
  );
  await checkSource(upload);
}

/** Throws unless the staged file has this size. */
export async function checkStaged({ client, job, attempt }: Upload, sizeBytes: number): Promise<void> {
  const staged = scratchPathOf(job, 'staged');
  if ((await statIfPresent(client, staged, attempt.signal))?.sizeBytes === sizeBytes) return;
  await deleteIfPresent(client, staged, false);
  throw new AppError('device-error', 'The device did not store the whole file.');
}

/** They would keep the disk full. nginx leaves one of its own, under the staged name with a number added. */
async function deleteFragments({ client, job }: Upload): Promise<void> {
  const start = scratchPathOf(job, '');
  for (const path of await client.listScratch(parentOf(start))) {
    if (path.startsWith(start)) await deleteIfPresent(client, path, false);
  }
}

/** Sends the whole file to the job's scratch name. What arrived is still to be checked with `checkStaged`. */
export async function stage(
  upload: Upload,
  freeBytes: number | null,
  canResume: () => Promise<boolean>,
): Promise<void> {
  const { client, job, attempt } = upload;
  const { totalBytes } = job;
  const staged = scratchPathOf(job, 'staged');
  await checkSource(upload);
  const stagedBytes = job.step === 'none' ? 0 : ((await statIfPresent(client, staged, attempt.signal))?.sizeBytes ?? 0);
  if (freeBytes !== null && freeBytes < totalBytes - stagedBytes) throw new AppError('device-full');

  job.step = 'staging';
  await attempt.save();
  try {
    if (totalBytes <= WHOLE_BYTES || !(await canResume())) return await sendPiece(upload, 0, totalBytes);
    let offset = stagedBytes <= totalBytes ? stagedBytes : 0;
    while (offset < totalBytes) {
      const length = Math.min(offset === 0 ? FIRST_PIECE_BYTES : PIECE_BYTES, totalBytes - offset);
      await sendPiece(upload, offset, length);
      offset += length;
      // For the next piece, Apache would fill a missing file with zeros.
      if (offset < totalBytes) await checkStaged(upload, offset);
    }
  } catch (error) {
    if (hasCode(error, 'device-full')) {
      job.sentBytes = 0;
      // The failure to report is the full disk. What stays is tried again at the next failure.
      await deleteFragments(upload).catch(() => undefined);
    }
    throw error;
  }
}
