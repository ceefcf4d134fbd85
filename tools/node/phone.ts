import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { copyFile, mkdir } from 'node:fs/promises';
import { basename, join } from 'node:path';

import type { FoundDevice, LocalFile, NetworkType, Platform, Unsubscribe } from '@/platform/types';

import { CameraRoll, type SimulatedFile } from './camera-roll';
import { Conditions } from './conditions';
import { toFileError } from './disk';
import type { NodeSockets } from './sockets';

type PhoneEvent = 'network' | 'lifecycle' | 'share' | 'found' | 'cut' | 'dropListeners';
type SystemServices = Pick<
  Platform,
  'network' | 'lifecycle' | 'photos' | 'pickers' | 'sharing' | 'discovery' | 'background'
>;

export interface SharedOut {
  name: string;
  mime: string;
  /** The receiving app's own copy. */
  path: string;
}

/** The phone around the app, and the person who holds it. It outlives each run of the app. */
export class Phone extends Conditions {
  readonly photos = new CameraRoll((file) => this.file(file));
  readonly sharedOut: SharedOut[] = [];
  backgroundScheduled = false;
  settingsOpened = 0;
  private readonly events = new EventEmitter().setMaxListeners(0);
  private readonly announced: FoundDevice[] = [];
  private readonly picks: LocalFile[][] = [];
  private readonly unclaimedShares: LocalFile[][] = [];
  private backgroundRun: (() => Promise<void>) | null = null;

  /** `folder` holds the files of other apps: the camera roll, picks and shares. */
  constructor(private readonly folder: string) {
    super();
  }

  /** `none` is airplane mode. A change of type cuts every TLS connection; the same type is a move to another network. */
  setNetwork(type: NetworkType): void {
    const changed = type !== this.network;
    this.network = type;
    this.events.emit('network', type);
    if (changed) this.events.emit('cut');
  }

  setLifecycle(state: 'foreground' | 'background'): void {
    this.events.emit('lifecycle', state);
  }

  setDiskFull(full: boolean): void {
    this.freeBytes = full ? 0 : null;
  }

  dropListeners(): void {
    this.events.emit('dropListeners');
  }

  /** Writes a file that another app owns. */
  file({ name, bytes }: SimulatedFile): LocalFile {
    mkdirSync(this.folder, { recursive: true });
    const source = join(this.folder, randomUUID());
    writeFileSync(source, bytes);
    return { name, source };
  }

  /** What the person chooses in the next picker. A picker with nothing queued is cancelled. */
  pick(files: SimulatedFile[]): void {
    this.picks.push(files.map((file) => this.file(file)));
  }

  /** Shares files to the app. Where it is not running, they start its next run. */
  shareIn(files: SimulatedFile[]): LocalFile[] {
    const shared = files.map((file) => this.file(file));
    if (!this.events.emit('share', shared)) this.unclaimedShares.push(shared);
    return shared;
  }

  /** Makes a device answer discovery from now on. */
  announce(device: FoundDevice): void {
    this.announced.push(device);
    this.events.emit('found', device);
  }

  /** Runs the app's background task, where it has scheduled one. Says whether it did. */
  async runInBackground(): Promise<boolean> {
    if (!this.backgroundScheduled || !this.backgroundRun) return false;
    await this.backgroundRun();
    return true;
  }

  /** The system's services for one run of the app, which `ended` ends. */
  serve(sockets: Pick<NodeSockets, 'cutNetwork' | 'dropListeners'>, ended: AbortSignal): SystemServices {
    const subscriptions = new Set<Unsubscribe>();
    const on = <T>(event: PhoneEvent, listener: (value: T) => void): Unsubscribe => {
      const stop = (): void => {
        subscriptions.delete(stop);
        this.events.off(event, listener);
      };
      if (!ended.aborted) this.events.on(event, listener);
      subscriptions.add(stop);
      return stop;
    };
    ended.addEventListener('abort', () => {
      for (const stop of subscriptions) stop();
      this.backgroundRun = null;
    });
    on('cut', sockets.cutNetwork);
    on('dropListeners', sockets.dropListeners);
    const pick = async (): Promise<LocalFile[]> => this.picks.shift() ?? [];

    return {
      network: { type: async () => this.network, subscribe: (listener) => on('network', listener) },
      lifecycle: {
        subscribe: (listener) => on('lifecycle', listener),
        openSystemSettings: async () => void this.settingsOpened++,
      },
      photos: this.photos.library,
      pickers: { photos: pick, documents: pick },
      sharing: {
        shareOut: (path, mime) => this.receive(path, mime),
        onShareIn: (listener) => {
          for (const files of this.unclaimedShares.splice(0)) queueMicrotask(() => listener(files));
          return on('share', listener);
        },
      },
      discovery: {
        search: (onFound, onError) => {
          const denied = this.localNetworkDenied;
          const known = [...this.announced];
          queueMicrotask(() => (denied ? onError('denied') : known.forEach((device) => onFound(device))));
          return denied ? () => undefined : on('found', onFound);
        },
      },
      background: {
        define: (run) => void (this.backgroundRun = run),
        setScheduled: async (scheduled) => void (this.backgroundScheduled = scheduled),
      },
    };
  }

  private async receive(original: string, mime: string): Promise<void> {
    const path = join(this.folder, randomUUID());
    try {
      await mkdir(this.folder, { recursive: true });
      await copyFile(original, path);
    } catch (error) {
      throw toFileError(error);
    }
    this.sharedOut.push({ name: basename(original), mime, path });
  }
}
