import type { Devices } from '@/lib/devices/types';
import { extensionOf, isStreamed, isVersioned, placeKey, sameVersion, type Entry } from '@/lib/entry';
import { AppError, hasCode, isWithdrawn, throwIfCancelled, toAppError } from '@/lib/errors';
import type { OfflineShelf } from '@/lib/offline/types';
import type { Playable, StreamServer } from '@/lib/stream/server';

import { createOpenState, type Context, type SizedEntry } from './context';
import type { Freshness } from './freshness';
import type { OpenFiles } from './open-files';
import { PREFETCH } from './prefetch';
import type { Recents } from './recents';
import type { Intent, Opened, OpenOptions } from './types';

const CHANGES_FOLLOWED = 2;

interface Parts {
  context: Context;
  devices: Devices;
  offline: OfflineShelf;
  openFiles: OpenFiles;
  freshness: Freshness;
  recents: Recents;
  server: StreamServer;
  onHit(): void;
}

/** Turns a tap into a URL: from the offline copy, from the cache, or from the device through the cache. */
export class Opener {
  constructor(private readonly parts: Parts) {}

  async open(asked: Entry, options: OpenOptions = {}): Promise<Opened> {
    const { intent = 'view', recheck, signal } = options;
    const { offline, freshness, recents } = this.parts;
    let opened: Opened | null = null;
    try {
      const entry = await this.choose(asked, intent);
      const kept = offline.find(entry);
      if (kept && sameVersion(kept.entry, entry))
        opened = await this.openKept(kept.entry, offline.pathOf(kept), intent);
      if (!opened) {
        const sized = await this.sized(entry);
        opened = await (isStreamed(entry) ? this.openStream(sized, intent) : this.openWhole(sized, options)).catch(
          async (error: unknown) => {
            // A newer version that does not arrive must not hide the kept one.
            const older =
              kept && !hasCode(error, 'cancelled') && (await this.openKept(kept.entry, offline.pathOf(kept), intent));
            if (!older) throw error;
            return older;
          },
        );
        if (recheck && intent === 'view') void freshness.recheck(opened.entry);
      }
      throwIfCancelled(signal);
    } catch (error) {
      opened?.release();
      throw toAppError(error);
    }
    if (intent === 'view') recents.viewed(opened.entry);
    return opened;
  }

  /** Where the listing gives no size, the cache or the device does. */
  async sized(entry: Entry): Promise<SizedEntry> {
    const { context, devices } = this.parts;
    const known = entry.sizeBytes ?? context.cache.find(placeKey(entry), entry)?.sizeBytes;
    return { ...entry, sizeBytes: known ?? (await (await devices.client(entry)).sizeOf(entry.path)) };
  }

  /** The version to open. The device is asked first only where the listing cannot decide. */
  private async choose(entry: Entry, intent: Intent): Promise<Entry> {
    const { context, offline, freshness } = this.parts;
    const kept = offline.find(entry);
    const item = context.cache.find(placeKey(entry), entry);
    if (kept) {
      if (sameVersion(kept.entry, entry) || item?.heldBytes === entry.sizeBytes) return entry;
      return freshness.stat(entry).catch(() => kept.entry);
    }
    if (!item || isVersioned(entry) || intent === 'queued' || context.cache.isHeld(item)) return entry;
    const now = await freshness.stat(entry).catch(toAppError);
    if (!(now instanceof AppError) || isWithdrawn(now)) void context.cache.drop(item);
    return now instanceof AppError ? entry : now;
  }

  private async openKept(entry: Entry, path: string, intent: Intent): Promise<Opened | null> {
    const { files, sockets } = this.parts.context.platform;
    const file = await files.stat(path);
    if (!file) return null;
    if (intent === 'view') this.parts.onHit();
    const state = createOpenState();
    if (!isStreamed(entry)) return { entry, url: files.urlOf(path), state, release: () => undefined };
    const send: Playable['send'] = (player, start, end) => sockets.writeFromFile(player, path, start, end - start, 0);
    const { url, withdraw } = await this.publish({ ...entry, sizeBytes: file.sizeBytes }, send);
    return { entry, url, state, release: withdraw };
  }

  private async openStream(entry: SizedEntry, intent: Intent): Promise<Opened> {
    const { context, openFiles } = this.parts;
    if (intent === 'queued') {
      const { url, withdraw } = await this.publish(entry, async (...request) => {
        const { file, release } = openFiles.stream(entry);
        context.cache.ledger.touch(file.item, true);
        await file.send(...request).finally(release);
      });
      return { entry, url, state: createOpenState(), release: withdraw };
    }

    const { file, release } = openFiles.stream(entry);
    const left = new AbortController();
    try {
      if (intent === 'next')
        void file.prefetch(PREFETCH[context.onCellular() ? 'cellular' : 'wifi'].trackBytes, left.signal);
      else {
        context.cache.ledger.touch(file.item, true);
        await file.view();
        if (file.item.heldBytes > 0) this.parts.onHit();
      }
      const { url, withdraw } = await this.publish(entry, (...request) => {
        context.cache.ledger.touch(file.item, true);
        return file.send(...request);
      });
      const leave = (): void => {
        if (intent === 'view' && !left.signal.aborted) context.cache.ledger.touch(file.item, true);
        left.abort();
        withdraw();
        release();
      };
      return { entry, url, state: file.state, release: leave };
    } catch (error) {
      left.abort();
      release();
      throw error;
    }
  }

  private async openWhole(entry: SizedEntry, options: OpenOptions, changes = 0): Promise<Opened> {
    const { context, openFiles, freshness } = this.parts;
    const { intent = 'view', signal, onProgress } = options;
    const { file, release } = openFiles.whole(entry);
    const hit = file.item.heldBytes === entry.sizeBytes;
    try {
      if (intent === 'view') context.cache.ledger.touch(file.item, true);
      else if (!hit && entry.sizeBytes > PREFETCH[context.onCellular() ? 'cellular' : 'wifi'].photoBytes) {
        throw new AppError('cancelled');
      }
      if (onProgress) file.progress.add(onProgress);
      const path = await file.load(intent === 'view', signal);
      if (hit && intent === 'view') this.parts.onHit();
      return { entry, url: context.platform.files.urlOf(path), state: file.state, release };
    } catch (error) {
      const successor = isWithdrawn(error) ? freshness.onStale(entry, error) : null;
      release();
      const next = await successor;
      if (!next || changes === CHANGES_FOLLOWED) throw error;
      return await this.openWhole(await this.sized(next), options, changes + 1);
    } finally {
      if (onProgress) file.progress.delete(onProgress);
    }
  }

  private publish({ sizeBytes, mime, name }: SizedEntry, send: Playable['send']): ReturnType<StreamServer['publish']> {
    return this.parts.server.publish({ sizeBytes, mime, send }, extensionOf(name));
  }
}
