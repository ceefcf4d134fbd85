import { createStore } from 'zustand/vanilla';

import { AppError } from '@/lib/errors';
import type { Observable } from '@/lib/observable';
import { Table } from '@/lib/storage/table';
import type { Platform } from '@/platform/types';

import { isBackup, viewOf, type BackupJob, type Job } from './job';
import type { Transfer } from './types';

const PROGRESS_INTERVAL_MS = 250;

/** The jobs: stored, and shown to the screens. Jobs are changed in place and then `put`. */
export interface Board {
  state: Observable<{ transfers: Transfer[] }>;
  get(id: string): Job | undefined;
  /** Oldest first. */
  all(): Job[];
  /** Oldest first. They are few, however long the queue is. */
  backups(): BackupJob[];
  put(job: Job): void;
  delete(job: Job): void;
  /** Shows every change so far. */
  publish(): void;
  /** Shows the job's progress soon, without storing it. */
  progressed(job: Job): void;
  settled(id: string): Promise<void>;
  flush(): Promise<void>;
}

export async function openBoard(platform: Platform): Promise<Board> {
  const table = await Table.open<Job>(platform, 'transfers', (job) => job.id);
  const stored = table.values().sort((a, b) => a.queuedAt - b.queuedAt);
  const jobs = new Map(stored.map((job) => [job.id, job]));
  const backups = new Map(stored.filter(isBackup).map((job) => [job.id, job]));
  const views = new Map(stored.map((job) => [job.id, viewOf(job)]));
  const state = createStore(() => ({ transfers: Array.from(views.values()) }));
  let changed = false;
  let progressDue = false;

  function show(job: Job): void {
    views.set(job.id, viewOf(job));
    changed = true;
  }

  function publish(): void {
    if (!changed) return;
    changed = false;
    state.setState({ transfers: Array.from(views.values()) });
  }

  return {
    state,
    publish,
    get: (id) => jobs.get(id),
    all: () => Array.from(jobs.values()),
    backups: () => Array.from(backups.values()),
    put(job) {
      jobs.set(job.id, job);
      if (isBackup(job)) backups.set(job.id, job);
      table.put(job);
      show(job);
    },
    delete({ id }) {
      jobs.delete(id);
      backups.delete(id);
      table.delete(id);
      changed = views.delete(id) || changed;
    },
    progressed(job) {
      show(job);
      if (progressDue) return;
      progressDue = true;
      void platform.sleep(PROGRESS_INTERVAL_MS).then(() => {
        progressDue = false;
        publish();
      });
    },
    settled: (id) =>
      new Promise((resolve, reject) => {
        const check = (): void => {
          const job = jobs.get(id);
          if (job?.state === 'queued' || job?.state === 'running') return;
          stop();
          if (job?.state === 'done') resolve();
          else if (!job || job.state === 'cancelled') reject(new AppError('cancelled'));
          else reject(new AppError(job.errorCode ?? 'unreachable', job.error ?? undefined));
        };
        const stop = state.subscribe(check);
        check();
      }),
    flush: () => table.flush(),
  };
}
