import { isVersioned, sameVersion } from '@/lib/entry';
import { AppError, hasCode, throwIfCancelled, toAppError } from '@/lib/errors';
import { copyLatest } from '@/lib/files/remote';

import { ownFileOf, WORK_FOLDER, type Attempt, type DownloadJob, type Services } from './job';

export async function download(services: Services, job: DownloadJob, attempt: Attempt): Promise<void> {
  const { platform, offline } = services;
  const { files } = platform;
  const partial = ownFileOf(platform, job);

  if (!isVersioned(job.entry)) {
    // Nothing would show that the bytes at hand belong to the file as it is now.
    await files.remove(partial);
  } else {
    const kept = offline.find(job.entry);
    if (kept && sameVersion(kept.entry, job.entry) && (await files.stat(offline.pathOf(kept)))) return;
  }

  job.sentBytes = (await files.stat(partial))?.sizeBytes ?? 0;
  if ((await files.freeBytes()) < job.totalBytes - job.sentBytes) throw new AppError('phone-full');

  try {
    await files.makeFolder(`${files.dataDir}/${WORK_FOLDER}`);
    await copyLatest(services, job.entry, partial, {
      fresh: true,
      signal: attempt.signal,
      onProgress: attempt.advance,
      async onNewer(entry) {
        job.entry = entry;
        job.totalBytes = entry.sizeBytes ?? 0;
        job.sentBytes = 0;
        await attempt.save();
      },
    });
  } catch (error) {
    if (hasCode(toAppError(error), 'phone-full')) {
      await files.remove(partial);
      job.sentBytes = 0;
    }
    throw error;
  }

  throwIfCancelled(attempt.signal);
  job.totalBytes = (await files.stat(partial))?.sizeBytes ?? 0;
  await offline.adopt({ ...job.entry, sizeBytes: job.totalBytes }, partial);
}
