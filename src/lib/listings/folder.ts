import { createStore } from 'zustand/vanilla';

import type { Devices } from '@/lib/devices/types';
import type { Entry, Place } from '@/lib/entry';
import { hasCode, isOutOfReach, throwIfCancelled, toAppError } from '@/lib/errors';
import { mergeListing } from '@/lib/listings/merge';
import type { SavedListings } from '@/lib/listings/saved';
import type { FolderState } from '@/lib/listings/types';
import type { Traffic } from '@/lib/traffic';
import type { Platform } from '@/platform/types';

/** The first tries come soon, since iOS fails connections while its local-network prompt is up. */
const RETRY_DELAYS_MS = [1000, 2000, 4000, 8000, 15_000];
const SLOW_RETRY_MS = 30_000;

export interface FolderContext {
  platform: Platform;
  devices: Devices;
  traffic: Traffic;
  saved: SavedListings;
  onListed(folder: Place, entries: Entry[]): void;
  onLost(folder: Place): void;
}

interface Fetch {
  controller: AbortController;
  /** Once sent, its answer may predate a change that a later caller knows of. */
  sent: boolean;
  /** A caller awaits it, so it goes on without a watcher. */
  awaited: boolean;
  outcome: Promise<FolderState>;
}

/** One folder of one login: what is known of it, and the refreshes under way. */
export class Folder {
  readonly state = createStore<FolderState>(() => ({ entries: null, refreshing: false, offline: false, error: null }));
  private known: Entry[] | null = null;
  private isSaved = true;
  private readonly loaded: Promise<void>;
  /** The running fetch, then at most one live one that waits for it. */
  private readonly fetches: Fetch[] = [];
  private watchers = 0;
  private failures = 0;
  private retryTurn = 0;

  constructor(
    readonly place: Place,
    private readonly context: FolderContext,
  ) {
    this.loaded = context.saved.load(place).then((entries) => {
      this.known = entries;
      if (entries && !this.distrusted()) this.state.setState({ entries });
    });
  }

  get watched(): boolean {
    return this.watchers > 0;
  }

  get idle(): boolean {
    return this.watchers === 0 && this.fetches.length === 0;
  }

  get size(): number {
    return this.known?.length ?? 0;
  }

  async entries(): Promise<Entry[] | null> {
    await this.loaded;
    return this.known;
  }

  watch(): () => void {
    if (this.watchers++ === 0) {
      this.failures = 0;
      this.state.setState({ entries: this.distrusted() ? null : this.known, error: null });
    }
    if (!this.liveFetch()) this.revisit();
    this.state.setState({ refreshing: this.liveFetch() !== undefined });
    let released = false;
    return () => {
      if (released) return;
      released = true;
      if (--this.watchers > 0) return;
      for (const fetch of this.fetches) if (!fetch.awaited) fetch.controller.abort();
    };
  }

  refresh(): Promise<FolderState> {
    const fetch = this.nextFetch();
    fetch.awaited = true;
    this.state.setState({ refreshing: true });
    return fetch.outcome;
  }

  /** Refreshes a watched folder without showing it. A refused folder is left alone: devices ban repeated failures. */
  revisit(): void {
    if (this.watched && !hasCode(this.state.getState().error, 'forbidden')) this.nextFetch();
  }

  /** Revisits a folder that failed, unless a try is already under way. */
  recover(): void {
    if (this.state.getState().error && !this.liveFetch()) this.revisit();
  }

  /** Forgets the entries, as when a folder above this one is gone. */
  async forget(): Promise<void> {
    await this.loaded;
    this.known = null;
    this.state.setState({ entries: null, offline: false });
    this.revisit();
  }

  async stop(): Promise<void> {
    this.watchers = 0;
    for (const fetch of this.fetches) fetch.controller.abort();
    await Promise.all(this.fetches.map((fetch) => fetch.outcome));
  }

  private distrusted(): boolean {
    const { devices } = this.context.devices.state.getState();
    return devices.some((device) => device.id === this.place.deviceId && device.notSecure);
  }

  private liveFetch(): Fetch | undefined {
    const last = this.fetches[this.fetches.length - 1];
    return last?.controller.signal.aborted ? undefined : last;
  }

  /** A fetch that has not been sent yet, shared by all who ask until it is. */
  private nextFetch(): Fetch {
    const live = this.liveFetch();
    if (live && !live.sent) return live;
    const before = this.fetches[this.fetches.length - 1]?.outcome;
    const fetch: Fetch = {
      controller: new AbortController(),
      sent: false,
      awaited: false,
      outcome: Promise.resolve(before).then(() => this.run(fetch)),
    };
    this.fetches.push(fetch);
    return fetch;
  }

  private async run(fetch: Fetch): Promise<FolderState> {
    const { devices, traffic } = this.context;
    const { signal } = fetch.controller;
    let outcome: Partial<FolderState> = {};
    try {
      const fresh = await traffic.urgently(async () => {
        throwIfCancelled(signal);
        const client = await devices.client(this.place);
        fetch.sent = true;
        return client.list(this.place.path, signal);
      });
      await this.loaded;
      throwIfCancelled(signal);
      outcome = this.accept(fresh);
    } catch (error) {
      await this.loaded;
      if (!signal.aborted) outcome = this.fail(error);
    }
    this.fetches.shift();
    this.state.setState({ ...outcome, refreshing: this.state.getState().refreshing && this.liveFetch() !== undefined });
    if (isOutOfReach(outcome.error)) void this.retryLater();
    return this.state.getState();
  }

  private accept(fresh: Entry[]): Partial<FolderState> {
    const { saved } = this.context;
    const entries = mergeListing(this.known, fresh);
    if (entries !== this.known || !this.isSaved || !saved.touch(this.place)) {
      this.isSaved = true;
      // On a full disk the listing still shows, and the next refresh saves it.
      saved.save(this.place, entries).catch(() => (this.isSaved = false));
    }
    this.known = entries;
    this.failures = 0;
    this.context.onListed(this.place, entries);
    return { entries, offline: false, error: null };
  }

  private fail(cause: unknown): Partial<FolderState> {
    const error = toAppError(cause);
    if (error.code === 'forbidden' || error.code === 'not-found') {
      this.known = null;
      this.context.onLost(this.place);
    }
    const entries = error.code === 'not-secure' ? null : this.known;
    return { entries, error, offline: entries !== null && isOutOfReach(error) };
  }

  private async retryLater(): Promise<void> {
    if (!this.watched) return;
    const turn = ++this.retryTurn;
    await this.context.platform.sleep(RETRY_DELAYS_MS[this.failures++] ?? SLOW_RETRY_MS);
    if (turn === this.retryTurn && isOutOfReach(this.state.getState().error)) this.recover();
  }
}
