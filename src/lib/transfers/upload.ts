import PQueue from 'p-queue';

import { childOf, parentOf, type Entry } from '@/lib/entry';
import { AppError, hasCode, throwIfCancelled } from '@/lib/errors';
import { numberedName } from '@/lib/files/names';
import { deleteIfPresent, statIfPresent } from '@/lib/files/remote';

import { scratchPathOf, WORK_FOLDER, type Attempt, type Services, type UploadJob } from './job';
import { probeResume } from './probe';
import { sourceOf, stage, type Upload } from './staging';

const MAX_CLASHES = 10_000;

function candidatePath(job: UploadJob, number: number): string {
  if (number > MAX_CLASHES) throw new AppError('exists', 'The folder holds too many files with this name.');
  return childOf(parentOf(job.remote.path), numberedName(job.name, number));
}

async function makeFolders(upload: Upload, path: string): Promise<void> {
  if (path === '/' || (await statIfPresent(upload.client, path, upload.attempt.signal))) return;
  await makeFolders(upload, parentOf(path));
  await upload.client.mkdir(path).catch((error: unknown) => {
    if (!hasCode(error, 'exists')) throw error;
  });
}

/** False where the name is taken. */
async function moveIfFree({ client, job, attempt }: Upload, path: string): Promise<boolean> {
  if (await statIfPresent(client, path, attempt.signal)) return false;
  job.remote = { ...job.remote, path };
  job.step = 'moving';
  await attempt.save();
  throwIfCancelled(attempt.signal);
  try {
    await client.rename(scratchPathOf(job, 'staged'), path, false);
    return true;
  } catch (error) {
    if (hasCode(error, 'exists')) return false;
    throw error;
  }
}

/** Returns the function that makes one try of an upload. */
export function createUploader(services: Services): (job: UploadJob, attempt: Attempt) => Promise<void> {
  const { platform, devices, content } = services;
  const { files } = platform;
  const resumesByDevice = new Map<string, boolean>();
  // Servers check a name and take it in two steps, so two uploads must not do that at once.
  const namingByDevice = new Map<string, PQueue>();

  function inTurn<T>({ job }: Upload, work: () => Promise<T>): Promise<T> {
    const turns = namingByDevice.get(job.remote.deviceId) ?? new PQueue({ concurrency: 1 });
    namingByDevice.set(job.remote.deviceId, turns);
    return turns.add(work);
  }

  async function canResume({ client, job, attempt }: Upload): Promise<boolean> {
    const probe = scratchPathOf(job, 'probe');
    const known = resumesByDevice.get(job.remote.deviceId);
    // A kill may have cut this job's own probe short.
    if (known !== undefined) await deleteIfPresent(client, probe, false);
    const resumes = known ?? (await probeResume(client, probe, attempt.signal));
    resumesByDevice.set(job.remote.deviceId, resumes);
    return resumes;
  }

  async function hasSameBytes(upload: Upload, entry: Entry | null): Promise<boolean> {
    const { job, attempt } = upload;
    if (!entry || entry.kind === 'folder' || entry.sizeBytes !== job.totalBytes) return false;
    const folder = `${files.dataDir}/${WORK_FOLDER}`;
    const copy = `${folder}/${job.id}.compare`;
    try {
      await files.makeFolder(folder);
      await content.copyTo(entry, copy, { signal: attempt.signal, onProgress: () => attempt.advance(0) });
      return (await files.sha256(copy)) === (job.original?.hash ?? (await files.sha256(sourceOf(upload))));
    } finally {
      await files.remove(copy);
    }
  }

  /** A backup from before a reinstall may hold the file already, under its name or a numbered one. */
  async function findEarlierBackup(upload: Upload): Promise<string | null> {
    for (let number = 0; ; number++) {
      const path = candidatePath(upload.job, number);
      const entry = await statIfPresent(upload.client, path, upload.attempt.signal);
      if (!entry) return null;
      if (await hasSameBytes(upload, entry)) return path;
    }
  }

  /** The app may have been killed, or the reply lost, after the device carried out the move. */
  async function hasLanded(upload: Upload): Promise<boolean> {
    const { client, job, attempt } = upload;
    if (job.step !== 'moving' || (await statIfPresent(client, scratchPathOf(job, 'staged'), attempt.signal)))
      return false;
    return hasSameBytes(upload, await statIfPresent(client, job.remote.path, attempt.signal));
  }

  return async (job, attempt) => {
    const upload = { platform, client: await devices.client(job.remote), job, attempt };
    const folder = parentOf(job.remote.path);
    if (await hasLanded(upload)) {
      job.step = 'none';
      return;
    }
    if (job.original) {
      await inTurn(upload, () => makeFolders(upload, folder));
      const path = await findEarlierBackup(upload);
      if (path !== null) {
        job.remote = { ...job.remote, path };
        return;
      }
    } else if (!(await statIfPresent(upload.client, folder, attempt.signal))) {
      throw new AppError('not-found', 'The folder is no longer on the device.');
    }
    await stage(upload, () => canResume(upload));
    await inTurn(upload, async () => {
      let number = 0;
      while (!(await moveIfFree(upload, candidatePath(job, number)))) number++;
    });
    job.step = 'none';
  };
}
