import { childOf, nameOf, parentOf, placeKey, type Place } from '@/lib/entry';
import { AppError, throwIfCancelled } from '@/lib/errors';
import type { Traffic } from '@/lib/traffic';
import type { NetworkType } from '@/platform/types';

import { openBoard } from './board';
import { download } from './download';
import { isBackup, isOver, newJob, ownFileOf, WORK_FOLDER, type Job, type Services } from './job';
import { openLeftovers } from './leftovers';
import { copyIn, removeStrays } from './outbox';
import { createScheduler } from './scheduler';
import type { BackupRules, OwnedFile, Transfers } from './types';
import { createUploader } from './upload';

/** A first backup would otherwise leave a row for every photo. */
const DONE_BACKUPS_SHOWN = 100;
const BATCH_REFRESH_MS = 3000;

interface Dependencies extends Services {
  traffic: Traffic;
  onUploaded(file: Place): void;
}

export async function openTransfers(services: Dependencies): Promise<Transfers & { close(): Promise<void> }> {
  const { platform, devices, content, traffic, onUploaded } = services;
  const [board, leftovers] = await Promise.all([openBoard(platform), openLeftovers(services)]);
  await removeStrays(platform.files, WORK_FOLDER, (name) => {
    const job = board.get(name);
    return job !== undefined && !isOver(job);
  });
  let network = await platform.network.type();
  let networkReports = 0;
  let backupRules: BackupRules | null = null;
  const upload = createUploader(services);
  const refreshesDue = new Set<string>();
  /** By the file that they fetch. */
  const downloads = new Map<string, Job>();
  for (const job of board.all())
    if (job.direction === 'download' && !isOver(job)) downloads.set(placeKey(job.remote), job);

  function holdOn(job: Job): string | null {
    const device = devices.state.getState().devices.find(({ id }) => id === job.remote.deviceId);
    if (!devices.isCurrent(job.remote) || device?.passwordRefused) return 'Waiting for sign-in to the device';
    if (isBackup(job)) return backupRules ? backupRules.holdOn(job.remote, network) : 'Waiting for backup to start';
    if (network !== 'none' || (job.direction === 'download' && content.mark(job.entry) === 'cached')) return null;
    return 'Waiting for a network';
  }

  /** A batch refreshes its folder's listing now and then, and at once after its last file. */
  function announce({ remote }: Job): void {
    const folder = parentOf(remote.path);
    const key = placeKey({ ...remote, path: folder });
    if (!scheduler.expects((other) => parentOf(other.remote.path) === folder)) {
      refreshesDue.delete(key);
      onUploaded(remote);
    } else if (!refreshesDue.has(key)) {
      refreshesDue.add(key);
      void platform.sleep(BATCH_REFRESH_MS).then(() => refreshesDue.delete(key) && onUploaded(remote));
    }
  }

  async function onOver(job: Job): Promise<void> {
    if (downloads.get(placeKey(job.remote)) === job) downloads.delete(placeKey(job.remote));
    if (job.direction === 'upload' && job.state === 'done') announce(job);
    if (job.direction === 'upload' && job.step !== 'none') await leftovers.add(job);
    if (isBackup(job)) {
      const done = board.backups().filter((other) => other.state === 'done');
      for (const old of done.slice(0, -DONE_BACKUPS_SHOWN)) board.delete(old);
      return;
    }
    try {
      // Stored first, or a kill would leave a queued job without its file.
      await board.flush();
    } finally {
      await platform.files.remove(ownFileOf(platform, job));
    }
  }

  const scheduler = createScheduler({
    platform,
    traffic,
    board,
    holdOn,
    onOver,
    async perform(job, attempt) {
      if (job.direction === 'download') return download(services, job, attempt);
      // A suspended app misses changes, and a timer or a broken socket can start a job before it hears of them.
      if (isBackup(job)) await readNetwork();
      throwIfCancelled(attempt.signal);
      await upload(job, attempt);
      if (isBackup(job)) await backupRules?.onStored(job);
    },
  });

  function onNetwork(type: NetworkType): void {
    network = type;
    networkReports++;
    scheduler.disturb();
    scheduler.review();
    if (type !== 'none') leftovers.sweep();
  }

  async function readNetwork(): Promise<NetworkType> {
    const reportsBefore = networkReports;
    const type = await platform.network.type();
    // A change reported meanwhile is newer than this answer.
    if (type !== network && networkReports === reportsBefore) onNetwork(type);
    return network;
  }

  async function enqueue(jobs: Job[]): Promise<void> {
    for (const job of jobs) board.put(job);
    try {
      await board.flush();
    } finally {
      scheduler.admit(jobs);
    }
  }

  async function drop(jobs: Job[]): Promise<void> {
    await scheduler.cancel(jobs);
    for (const job of jobs) board.delete(job);
    board.publish();
    await board.flush();
  }

  const uploadOwned: Transfers['uploadOwned'] = (files, folder, source) =>
    enqueue(
      files
        .filter(({ id }) => !board.get(id))
        .map(({ id, name, sizeBytes, localPath }) => ({
          ...newJob(id, source, { ...folder, path: childOf(folder.path, name) }, sizeBytes),
          direction: 'upload',
          localPath,
          name,
          original: null,
          step: 'none',
        })),
    );

  const subscriptions = [
    platform.network.subscribe(onNetwork),
    platform.lifecycle.subscribe((state) => {
      if (state === 'foreground') return void platform.network.type().then(onNetwork);
      scheduler.disturb();
      scheduler.review();
    }),
    devices.state.subscribe((now, before) => {
      scheduler.review();
      const reached = ({ devices: list }: typeof now): string =>
        list.map(({ user, reachability }) => (reachability === 'local' || reachability === 'remote') && user).join();
      if (reached(now) !== reached(before)) leftovers.sweep();
    }),
  ];
  void platform.sleep(0).then(() => {
    scheduler.start();
    leftovers.sweep();
  });

  return {
    state: board.state,
    settled: board.settled,
    uploadOwned,

    async upload(files, folder, source) {
      const copies: OwnedFile[] = [];
      try {
        for (const file of files) copies.push(await copyIn(platform, WORK_FOLDER, file));
      } catch (error) {
        for (const copy of copies) await platform.files.remove(`${platform.files.dataDir}/${copy.localPath}`);
        throw error;
      }
      await uploadOwned(copies, folder, source);
      return copies.map(({ id }) => id);
    },

    async keep(entry) {
      if (entry.kind === 'folder') throw new AppError('invalid-input', 'Only files can be kept offline.');
      const key = placeKey(entry);
      const earlier = downloads.get(key);
      if (earlier && !isOver(earlier)) {
        scheduler.retry(earlier);
        return earlier.id;
      }
      const id = platform.randomHex(8);
      const job: Job = { ...newJob(id, 'manual', entry, entry.sizeBytes ?? 0), direction: 'download', entry };
      downloads.set(key, job);
      await enqueue([job]);
      return id;
    },

    backups: {
      follow(rules) {
        backupRules = rules;
        scheduler.review();
      },
      add(uploads) {
        const jobs = uploads.map(({ remote, totalBytes, original }): Job => ({
          ...newJob(platform.randomHex(8), 'backup', remote, totalBytes),
          direction: 'upload',
          name: nameOf(remote.path),
          original,
          step: 'none',
        }));
        for (const job of jobs) board.put(job);
        scheduler.admit(jobs);
      },
      unfinished: () => board.backups().filter((job) => job.state !== 'done'),
      withdraw: (ids) => drop(ids.flatMap((id) => board.get(id) ?? [])),
      network: readNetwork,
    },

    retry(id) {
      const job = board.get(id);
      if (job) scheduler.retry(job);
    },
    async cancel(id) {
      const job = board.get(id);
      if (job) await scheduler.cancel([job]);
    },
    clearCompleted: () => drop(board.all().filter(isOver)),
    async eraseDevice(deviceId) {
      await drop(board.all().filter((job) => job.remote.deviceId === deviceId));
      await leftovers.eraseDevice(deviceId);
    },
    async close() {
      for (const unsubscribe of subscriptions) unsubscribe();
      await scheduler.close();
      refreshesDue.clear();
      await Promise.allSettled([board.flush(), leftovers.close()]);
    },
  };
}
