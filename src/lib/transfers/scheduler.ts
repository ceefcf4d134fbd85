import { AppError, hasCode, isOutOfReach, throwIfCancelled, toAppError } from '@/lib/errors';
import type { Traffic } from '@/lib/traffic';
import type { Platform } from '@/platform/types';

import type { Board } from './board';
import { isBackup, isOver, type Attempt, type Job } from './job';
import type { TransferState } from './types';

const RETRY_DELAYS_MS = [10_000, 60_000, 300_000];
/** Small files spend their time on round trips, so more of them run at once. Large ones always leave them a place. */
const PLACES = [
  { fromBytes: 0, count: 6 },
  { fromBytes: 2 ** 20 + 1, count: 3 },
  { fromBytes: 32 * 2 ** 20 + 1, count: 2 },
];

interface Dependencies {
  platform: Platform;
  traffic: Traffic;
  board: Board;
  /** What the job waits for; null where it may run. */
  holdOn(job: Job): string | null;
  perform(job: Job, attempt: Attempt): Promise<void>;
  /** The job is done or cancelled, and no longer running. */
  onOver(job: Job): Promise<void>;
}

/** Moves jobs between states. */
export interface Scheduler {
  /** Takes up what the last run of the app left. Nothing runs before this. */
  start(): void;
  /** Pauses, resumes and starts jobs as conditions now allow, and publishes the result. */
  review(): void;
  /** As `review`, for these jobs alone. */
  admit(jobs: Job[]): void;
  /** Whether a job that runs, or waits only for a place, passes the test. */
  expects(test: (job: Job) => boolean): boolean;
  /** The network changed, or the app was suspended: connections lost to that cost no attempt. */
  disturb(): void;
  retry(job: Job): void;
  cancel(jobs: Job[]): Promise<void>;
  close(): Promise<void>;
}

/** Trying again would not help, or could get the phone banned by the device. */
function needsPerson(error: AppError): boolean {
  return hasCode(error, 'login-refused', 'login-needed', 'forbidden', 'not-secure', 'not-found', 'source-missing');
}

/** What the person asked for goes before backup, and small files before large ones. */
function byUrgency(a: Job, b: Job): number {
  return Number(isBackup(a)) - Number(isBackup(b)) || a.totalBytes - b.totalBytes;
}

/** Keeps `line` in order of urgency, and equals in order of arrival. */
function lineUp(line: Job[], job: Job): void {
  let low = 0;
  for (let high = line.length; low < high;) {
    const middle = (low + high) >> 1;
    if (byUrgency(line[middle] as Job, job) <= 0) low = middle + 1;
    else high = middle;
  }
  line.splice(low, 0, job);
}

export function createScheduler({ platform, traffic, board, holdOn, perform, onOver }: Dependencies): Scheduler {
  const running = new Map<Job, { controller: AbortController; ended: Promise<void> }>();
  /** The queued jobs, kept between reviews so that the end of one job does not cost a look at all the others. */
  let line: Job[] = [];
  let active = false;
  let closed = false;
  let disturbances = 0;

  function enter(job: Job, state: TransferState, cause: AppError | string | null = null): void {
    job.state = state;
    job.error = cause instanceof AppError ? cause.message : cause;
    job.errorCode = cause instanceof AppError ? cause.code : null;
    job.retryAt = null;
    board.put(job);
  }

  function retryAfter(job: Job, delayMs: number): void {
    const retryAt = Date.now() + delayMs;
    job.retryAt = retryAt;
    board.put(job);
    void platform.sleep(delayMs).then(() => {
      if (closed || job.retryAt !== retryAt) return;
      job.attempts++;
      enter(job, 'queued');
      admit([job]);
    });
  }

  function attemptOf(job: Job, signal: AbortSignal): Attempt {
    let wake = (): void => undefined;
    signal.addEventListener('abort', () => wake());
    return {
      signal,
      async advance(sentBytes) {
        throwIfCancelled(signal);
        job.sentBytes = sentBytes;
        board.progressed(job);
        if (!traffic.busy) return;
        await new Promise<void>((resolve) => {
          wake = resolve;
          void traffic.idle().then(resolve);
        });
        throwIfCancelled(signal);
      },
      save() {
        board.put(job);
        return board.flush();
      },
    };
  }

  async function run(job: Job, signal: AbortSignal): Promise<void> {
    const disturbancesBefore = disturbances;
    // Lets `launch` finish first: the job's first steps may cause another review.
    await Promise.resolve();
    try {
      await perform(job, attemptOf(job, signal));
      // Also where a cancel came too late: the file is in place.
      job.sentBytes = job.totalBytes;
      enter(job, 'done');
    } catch (cause) {
      const error = toAppError(cause);
      if (job.state !== 'running') return;
      if (signal.aborted || (isOutOfReach(error) && disturbances !== disturbancesBefore)) return enter(job, 'queued');
      enter(job, 'failed', error);
      const delayMs = RETRY_DELAYS_MS[job.attempts];
      if (delayMs !== undefined && !needsPerson(error)) retryAfter(job, delayMs);
    }
  }

  function launch(job: Job): void {
    const controller = new AbortController();
    enter(job, 'running');
    const ended = run(job, controller.signal).then(async () => {
      // A file that cannot be removed now is removed at the next start.
      if (isOver(job)) await onOver(job).catch(() => undefined);
      running.delete(job);
      admit([job]);
    });
    running.set(job, { controller, ended });
  }

  function hasPlace(sizeBytes: number): boolean {
    const sizes = Array.from(running.keys(), (job) => job.totalBytes);
    return PLACES.every(
      ({ fromBytes, count }) => sizeBytes < fromBytes || sizes.filter((size) => size >= fromBytes).length < count,
    );
  }

  function fillPlaces(): void {
    let refusedBytes = Infinity;
    for (let index = 0; index < line.length && (refusedBytes < Infinity || hasPlace(0));) {
      const job = line[index] as Job;
      if (job.totalBytes < refusedBytes && hasPlace(job.totalBytes)) {
        line.splice(index, 1);
        if (job.state === 'queued' && !running.has(job)) launch(job);
      } else {
        refusedBytes = Math.min(refusedBytes, job.totalBytes);
        index++;
      }
    }
  }

  function admit(jobs: Job[]): void {
    for (const job of jobs) {
      if (isOver(job) || job.state === 'failed') continue;
      const hold = holdOn(job);
      if (hold !== null) {
        if (job.state !== 'paused' || job.error !== hold) enter(job, 'paused', hold);
        running.get(job)?.controller.abort();
      } else {
        if (job.state === 'paused') enter(job, 'queued');
        if (!running.has(job)) lineUp(line, job);
      }
    }
    if (active) fillPlaces();
    board.publish();
  }

  function review(): void {
    line = [];
    admit(board.all());
  }

  for (const job of board.all()) if (job.state === 'running') enter(job, 'queued');
  board.publish();

  return {
    review,
    admit,
    expects: (test) =>
      Array.from(running.keys()).some((job) => job.state === 'running' && test(job)) ||
      line.some((job) => job.state === 'queued' && test(job)),
    start() {
      if (closed) return;
      active = true;
      for (const job of board.all()) if (job.retryAt !== null) retryAfter(job, Math.max(0, job.retryAt - Date.now()));
      review();
    },
    disturb() {
      disturbances++;
      // A socket can fail before the system reports the change that cut it.
      for (const job of board.all()) {
        if (job.retryAt !== null && job.errorCode && isOutOfReach(new AppError(job.errorCode))) enter(job, 'queued');
      }
    },
    retry(job) {
      if (job.state !== 'failed') return;
      job.attempts = 0;
      enter(job, 'queued');
      admit([job]);
    },
    async cancel(jobs) {
      const ending = jobs
        .filter((job) => !isOver(job))
        .map((job) => {
          enter(job, 'cancelled');
          const current = running.get(job);
          current?.controller.abort();
          return current?.ended ?? onOver(job);
        });
      board.publish();
      await Promise.all([...ending, ...jobs.map((job) => running.get(job)?.ended)]);
    },
    async close() {
      closed = true;
      active = false;
      const current = Array.from(running.values());
      for (const { controller } of current) controller.abort();
      await Promise.all(current.map(({ ended }) => ended));
    },
  };
}
