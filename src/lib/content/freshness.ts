import type { Cache } from '@/lib/cache/cache';
import type { Devices } from '@/lib/devices/types';
import { isWithin, placeKey, sameLogin, sameVersion, type Entry, type Place } from '@/lib/entry';
import { AppError, hasCode, isWithdrawn, toAppError } from '@/lib/errors';
import type { ListingEvents } from '@/lib/listings/types';

import type { OpenFile } from './context';
import type { OpenFiles } from './open-files';
import type { Recents } from './recents';

interface Parts {
  cache: Cache;
  devices: Devices;
  openFiles: OpenFiles;
  recents: Recents;
  /** Asks for the file's folder to be listed again. */
  onStale(file: Place): void;
}

/** What the keys of everything below a folder start with. */
const keyPrefixOf = (folder: Place): string => placeKey(folder) + (folder.path === '/' ? '' : '/');

/** Drops from the cache, from Recent and from the viewer what the device no longer offers. */
export class Freshness implements ListingEvents {
  private readonly expired = new WeakSet<OpenFile>();

  constructor(private readonly parts: Parts) {}

  onListed(folder: Place, entries: Entry[]): void {
    const prefix = keyPrefixOf(folder);
    let byName: Map<string, Entry> | undefined;
    /** The file with this key as now listed; null where it is gone; undefined where this listing does not say. */
    const listed = (key: string): Entry | null | undefined => {
      if (!key.startsWith(prefix)) return undefined;
      byName ??= new Map(entries.map((entry) => [entry.name, entry]));
      // A thumbnail's key is its file's with a slash after it.
      const [name = '', below] = key.slice(prefix.length).split('/', 2);
      const child = byName.get(name);
      if (child?.kind === 'folder') return below ? undefined : null;
      return child && !below ? child : null;
    };
    this.revise(listed, new AppError('not-found'));
  }

  onLost(folder: Place): void {
    const prefix = keyPrefixOf(folder);
    this.revise(
      (key) => (key.startsWith(prefix) ? null : undefined),
      new AppError('not-found', 'This file is no longer available on the device.'),
    );
  }

  /** Asks the device about a file that opened from the cache. Out of reach, the cached copy stands. */
  async recheck(entry: Entry): Promise<void> {
    const now = await this.stat(entry).catch(toAppError);
    if (now instanceof AppError ? isWithdrawn(now) : !sameVersion(now, entry)) this.withdraw(entry, now);
  }

  /** A read found this version changed, gone or forbidden. Resolves with its successor, where there is one. */
  async onStale(entry: Entry, error: AppError): Promise<Entry | null> {
    const files = this.filesOf(entry).filter((file) => !this.expired.has(file));
    for (const file of files) this.expire(file);
    const now = hasCode(error, 'changed') ? await this.stat(entry).catch(toAppError) : error;
    // Where replies differ but the listing does not, reloading by itself could go on for ever.
    const outcome = now instanceof AppError || !sameVersion(now, entry) ? now : error;
    if (files.length > 0) this.withdraw(entry, outcome, files);
    return outcome instanceof AppError ? null : outcome;
  }

  /** Forgets a file, or all below a folder, but leaves what is open playing. */
  async remove(place: Place): Promise<void> {
    const { cache, recents } = this.parts;
    const [key, prefix] = [placeKey(place), keyPrefixOf(place)];
    recents.revise((entry) => (sameLogin(entry, place) && isWithin(entry.path, place.path) ? null : entry));
    const items = cache.ledger.all().filter((item) => item.key === key || item.key.startsWith(prefix));
    await Promise.all(items.map((item) => cache.drop(item)));
  }

  async stat(entry: Entry): Promise<Entry> {
    return (await this.parts.devices.client(entry)).stat(entry.path);
  }

  private withdraw(entry: Entry, outcome: Entry | AppError, files = this.filesOf(entry)): void {
    const key = placeKey(entry);
    for (const file of files) this.tell(file, outcome);
    if (!(outcome instanceof AppError)) this.parts.recents.revise((old) => (placeKey(old) === key ? outcome : old));
    else if (hasCode(outcome, 'not-found', 'forbidden')) void this.remove(entry);
    this.parts.onStale(entry);
  }

  private revise(listed: (key: string) => Entry | null | undefined, gone: AppError): void {
    const { cache, openFiles, recents } = this.parts;
    for (const file of openFiles.all()) {
      const now = listed(file.item.key);
      if (now === null || (now && !sameVersion(now, file.entry))) this.tell(file, now ?? gone);
    }
    for (const item of cache.ledger.all()) {
      const now = listed(item.key);
      if (now === null || (now && !sameVersion(now, item))) void cache.drop(item);
    }
    recents.revise((entry) => {
      const now = listed(placeKey(entry));
      return now === undefined ? entry : now;
    });
  }

  private tell(file: OpenFile, outcome: Entry | AppError): void {
    this.expire(file);
    const { problem, replacedBy } = file.state.getState();
    if (replacedBy) return;
    if (!(outcome instanceof AppError)) file.state.setState({ problem: null, replacedBy: outcome });
    else if (!isWithdrawn(problem)) file.state.setState({ problem: outcome });
  }

  private expire(file: OpenFile): void {
    this.expired.add(file);
    file.expire();
    void this.parts.cache.drop(file.item);
  }

  private filesOf(entry: Entry): OpenFile[] {
    const key = placeKey(entry);
    return this.parts.openFiles.all().filter((file) => file.item.key === key && sameVersion(file.entry, entry));
  }
}
