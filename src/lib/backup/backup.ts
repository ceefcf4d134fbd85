import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Devices } from '@/lib/devices/types';
import { sameLogin, type Login } from '@/lib/entry';
import { AppError, toAppError } from '@/lib/errors';
import type { BackupRules, Transfers } from '@/lib/transfers/types';
import type { NetworkType, PhotoAccess, Platform } from '@/platform/types';

import { createLedgers } from './ledger';
import { startPass, type Pass } from './pass';
import { openProfiles, type Profile } from './profiles';
import type { Backup, BackupState } from './types';

/** Lets the first screen draw before a large library is read. */
const FIRST_PASS_DELAY_MS = 1000;

interface Dependencies {
  platform: Platform;
  devices: Devices;
  transfers: Transfers;
}

const canRead = (access: PhotoAccess): boolean => access === 'granted' || access === 'limited';

export async function openBackup({
  platform,
  devices,
  transfers,
}: Dependencies): Promise<Backup & { close(): Promise<void> }> {
  const lane = transfers.backups;
  const profiles = await openProfiles(platform.keyValues, devices);
  const ledgers = createLedgers(platform);
  const turns = new PQueue({ concurrency: 1 });
  let access = await platform.photos.access();
  let pass: Pass | null = null;
  let passControl = new AbortController();
  let shownDestination = profiles.current().destination;
  let error: string | null = null;
  let working = 0;
  let closed = false;

  function describe(): BackupState {
    const { since, ...profile } = profiles.current();
    const sending = lane.unfinished().some(({ state }) => state === 'queued' || state === 'running');
    return { ...profile, everEnabled: since !== null, access, running: working > 0 || sending, error };
  }
  const state = createStore<BackupState>(describe);

  /** Publishes the state, and tops the queue up. */
  function update(): void {
    if (closed) return;
    if (profiles.current().destination !== shownDestination) return switchProfile();
    if (pass) {
      const { error: passError, ...counts } = pass.tally();
      profiles.change(counts);
      error = passError;
      if (working === 0 && pass.canFeed()) return void work(async () => pass?.feed());
    }
    const next = describe();
    if (!shallow(next, state.getState())) state.setState(next);
  }

  /** Never rejects: a failure shows in the state. */
  async function work(task: () => Promise<void>): Promise<void> {
    working++;
    update();
    try {
      await turns.add(task);
    } catch (cause) {
      pass = null;
      error = toAppError(cause).message;
    }
    working--;
    update();
  }

  function holdOn(login: Login, network: NetworkType): string | null {
    const { enabled, destination, network: mode } = profiles.current();
    if (!enabled || !destination || !sameLogin(destination, login)) return 'Backup is off';
    if (mode === 'wifi') return network === 'wifi' ? null : 'Waiting for Wi-Fi';
    return network === 'none' ? 'Waiting for a network' : null;
  }

  const rules: BackupRules = {
    holdOn,
    async onStored({ remote, original: { assetId, hash } }) {
      (await ledgers.of(remote)).record({ assetId, assetHash: hash, remotePath: remote.path, uploadedAt: Date.now() });
    },
  };

  function endPass(): void {
    passControl.abort();
    passControl = new AbortController();
    pass = null;
    error = null;
  }

  function run(manual: boolean): Promise<void> {
    const { signal } = passControl;
    return work(async () => {
      access = await platform.photos.access();
      const { enabled, destination, includeVideos, since } = profiles.current();
      if (signal.aborted || closed || !enabled || !destination || since === null) return;
      if (!canRead(access)) throw new AppError('invalid-input', 'Photo access is off. Allow it in system settings.');
      const mayUseNetwork = async (): Promise<boolean> => holdOn(destination, await lane.network()) === null;
      await lane.network();
      const ledger = await ledgers.of(destination);
      const options = { platform, transfers, ledger, destination, includeVideos, since, manual, mayUseNetwork, signal };
      const started = await startPass(options);
      if (signal.aborted) return;
      pass = started;
      profiles.change({ lastRunAt: Date.now() });
      update();
      await started.feed();
      await profiles.save();
    });
  }

  async function runInBackground(): Promise<void> {
    await run(false);
    await new Promise<void>((resolve) => {
      if (!state.getState().running) return resolve();
      const stop = state.subscribe(({ running }) => {
        if (running) return;
        stop();
        resolve();
      });
    });
    await Promise.all([ledgers.flush(), profiles.save()]);
  }

  async function apply(change: Partial<Profile>): Promise<void> {
    const before = profiles.current().destination;
    endPass();
    profiles.change(change);
    const { enabled, destination } = profiles.current();
    shownDestination = destination;
    lane.follow(rules);
    update();
    await profiles.save();
    if (before && !(enabled && destination && sameLogin(before, destination))) {
      await lane.withdraw(lane.unfinished().flatMap(({ id, remote }) => (sameLogin(remote, before) ? id : [])));
    }
    await schedule();
    if (enabled) void run(false);
  }

  function schedule(): Promise<void> {
    return platform.background.setScheduled(profiles.current().enabled);
  }

  /** Another person signed in, or the destination's device was unlinked. */
  function switchProfile(): void {
    shownDestination = profiles.current().destination;
    endPass();
    lane.follow(rules);
    void work(schedule);
    void run(false);
  }

  lane.follow(rules);
  platform.background.define(runInBackground);
  const subscriptions = [
    transfers.state.subscribe(update),
    devices.state.subscribe(update),
    platform.network.subscribe((type) => void (type !== 'none' && run(false))),
    platform.lifecycle.subscribe((now) => void (now === 'foreground' && run(false))),
  ];
  void platform.sleep(FIRST_PASS_DELAY_MS).then(() => {
    if (!closed && !pass && profiles.current().enabled) void run(false);
  });

  return {
    state,
    configure({ destination, ...change }) {
      if (destination === undefined) return apply(change);
      if (destination === null) return apply({ ...change, destination, enabled: false });
      return apply({
        ...change,
        destination: { deviceId: destination.deviceId, user: destination.user, path: destination.path },
      });
    },
    async enable(includeExisting) {
      if (!profiles.current().destination) throw new AppError('invalid-input', 'Choose a folder for the backup first.');
      const askedAt = Date.now();
      access = await platform.photos.requestAccess();
      if (!canRead(access)) return update();
      await apply({
        enabled: true,
        since: includeExisting ? Number.MIN_SAFE_INTEGER : (profiles.current().since ?? askedAt),
      });
    },
    disable: () => apply({ enabled: false, pendingCount: 0 }),
    run: () => run(true),
    async eraseDevice(deviceId) {
      profiles.eraseDevice(deviceId);
      update();
      await lane.withdraw(lane.unfinished().flatMap(({ id, remote }) => (remote.deviceId === deviceId ? id : [])));
      await Promise.all([profiles.save(), ledgers.eraseDevice(deviceId)]);
    },
    async close() {
      closed = true;
      for (const unsubscribe of subscriptions) unsubscribe();
      endPass();
      await turns.onIdle();
      state.setState({ running: false });
      await Promise.allSettled([ledgers.flush(), profiles.save()]);
    },
  };
}
