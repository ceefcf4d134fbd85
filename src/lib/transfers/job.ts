import type { Content } from '@/lib/content/types';
import type { Devices } from '@/lib/devices/types';
import { childOf, parentOf, type Entry, type Place } from '@/lib/entry';
import type { ErrorCode } from '@/lib/errors';
import { SCRATCH_PREFIX } from '@/lib/files/names';
import type { OfflineShelf } from '@/lib/offline/types';
import type { Platform } from '@/platform/types';

import type { Original, Transfer } from './types';

/** Holds the outbox and partial downloads, in the data folder. */
export const WORK_FOLDER = 'transfers';

interface JobBase extends Transfer {
  queuedAt: number;
  errorCode: ErrorCode | null;
  /** The job's own file, relative to the data folder: an upload's copy, or a partial download. */
  localPath: string;
}

export interface DownloadJob extends JobBase {
  direction: 'download';
  /** The version that the partial file belongs to. */
  entry: Entry;
}

export interface UploadJob extends JobBase {
  direction: 'upload';
  /** The name before any clash. */
  name: string;
  /** For a backup, which is sent from here and has no copy of its own. */
  original: Original | null;
  /** Stored before the step is taken, so that the next start knows what may be on the device. */
  step: 'none' | 'staging' | 'moving';
}

export type BackupJob = UploadJob & { original: Original };

/** A transfer, with what it takes to carry on after a kill. */
export type Job = DownloadJob | UploadJob;

export interface Services {
  platform: Platform;
  devices: Devices;
  content: Content;
  offline: OfflineShelf;
}

/** What the queue hands to one try of a job. */
export interface Attempt {
  signal: AbortSignal;
  /** Reports progress, then waits while something on screen needs the link. */
  advance(this: void, sentBytes: number): Promise<void>;
  /** Resolves once the job, as it is now, would survive a kill. */
  save(): Promise<void>;
}

export function newJob(
  id: string,
  source: Transfer['source'],
  { deviceId, user, path }: Place,
  totalBytes: number,
): Omit<JobBase, 'direction'> {
  return {
    id,
    source,
    remote: { deviceId, user, path },
    totalBytes,
    sentBytes: 0,
    state: 'queued',
    error: null,
    errorCode: null,
    attempts: 0,
    retryAt: null,
    queuedAt: Date.now(),
    localPath: `${WORK_FOLDER}/${id}`,
  };
}

export function viewOf(job: Job): Transfer {
  const { id, direction, source, remote, totalBytes, sentBytes, state, error, attempts, retryAt } = job;
  return { id, direction, source, remote, totalBytes, sentBytes, state, error, attempts, retryAt };
}

export function isOver(job: Job): boolean {
  return job.state === 'done' || job.state === 'cancelled';
}

export function isBackup(job: Job): job is BackupJob {
  return job.source === 'backup';
}

export function ownFileOf(platform: Platform, job: Job): string {
  return `${platform.files.dataDir}/${job.localPath}`;
}

/** The same on every try, so that kills leave one copy at most. Without a role, what all of them start with. */
export function scratchPathOf(job: UploadJob, role: 'staged' | 'probe' | ''): string {
  return childOf(parentOf(job.remote.path), `${SCRATCH_PREFIX}${job.id}.${role}`);
}
