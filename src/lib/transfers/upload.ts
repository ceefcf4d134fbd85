import { parentOf, type Entry } from '@/lib/entry';
import { AppError, hasCode, throwIfCancelled } from '@/lib/errors';
import { deleteIfPresent, statIfPresent } from '@/lib/files/remote';

import { scratchPathOf, WORK_FOLDER, type Attempt, type Services, type UploadJob } from './job';
import { candidatePath, Naming } from './naming';
import { probeResume } from './probe';
import { checkStaged, sourceOf, stage, type Upload } from './staging';

/** Returns the function that makes one try of an upload. */
export function createUploader(services: Services): (job: UploadJob, attempt: Attempt) => Promise<void> {
  const { platform, devices, content } = services;
  const { files } = platform;
  const resumesByDevice = new Map<string, boolean>();
  const naming = new Naming();
  let underWay = 0;

  async function makeFolders(upload: Upload, path: string): Promise<void> {
    if (path === '/') return;
    await naming.inTurn(upload.job, path, async () => {
      if (await statIfPresent(upload.client, path, upload.attempt.signal)) return;
      await makeFolders(upload, parentOf(path));
      await upload.client.mkdir(path).catch((error: unknown) => {
        if (!hasCode(error, 'exists')) throw error;
      });
    });
  }

  /** One request shows both that the folder is there and how much room it has. A backup makes its own folders. */
  async function freeBytesInFolder(upload: Upload): Promise<number | null> {
    const { client, job, attempt } = upload;
    const folder = parentOf(job.remote.path);
    try {
      return (await client.capacity(folder)).freeBytes;
    } catch (error) {
      // Some devices answer "forbidden" for what is missing, which a `stat` tells apart.
      if (!hasCode(error, 'not-found', 'forbidden')) throw error;
    }
    if (job.original) await makeFolders(upload, folder);
    else if (!(await statIfPresent(client, folder, attempt.signal))) {
      throw new AppError('not-found', 'The folder is no longer on the device.');
    }
    return (await client.capacity(folder)).freeBytes;
  }

  async function canResume({ client, job, attempt }: Upload, isFirstTry: boolean): Promise<boolean> {
    const probe = scratchPathOf(job, 'probe');
    const known = resumesByDevice.get(job.remote.deviceId);
    // A kill may have cut this job's own probe short.
    if (known !== undefined && !isFirstTry) await deleteIfPresent(client, probe, false);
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

  /** False where the name is taken. */
  async function moveIfFree(upload: Upload, path: string): Promise<boolean> {
    const { client, job, attempt } = upload;
    const [other] = await Promise.all([
      statIfPresent(client, path, attempt.signal),
      checkStaged(upload, job.totalBytes),
    ]);
    if (other) return false;
    job.remote = { ...job.remote, path };
    job.step = 'moving';
    await attempt.save();
    throwIfCancelled(attempt.signal);
    try {
      await client.rename(scratchPathOf(job, 'staged'), path, false);
      return true;
    } catch (error) {
      // A request is sent again where its connection closed without a word, so the refusal may be of a second move.
      if (hasCode(error, 'exists', 'not-found') && (await hasLanded(upload))) return true;
      if (hasCode(error, 'exists')) return false;
      throw error;
    }
  }

  async function send(job: UploadJob, attempt: Attempt): Promise<void> {
    const upload = { platform, client: await devices.client(job.remote), job, attempt };
    const isFirstTry = job.step === 'none';
    if (await hasLanded(upload)) {
      job.step = 'none';
      return;
    }
    const freeBytes = await freeBytesInFolder(upload);
    if (job.original) {
      const path = await findEarlierBackup(upload);
      if (path !== null) {
        job.remote = { ...job.remote, path };
        return;
      }
    }
    await stage(upload, freeBytes, () => canResume(upload, isFirstTry));
    await naming.claim(job, (path) => moveIfFree(upload, path));
    job.step = 'none';
  }

  return (job, attempt) => {
    underWay++;
    return send(job, attempt).finally(() => {
      if (--underWay === 0) naming.forget();
    });
  };
}
