import { basename } from 'node:path';

import * as v from 'valibot';

import type { Opened } from '@/lib/content/types';
import type { Engine } from '@/lib/engine';
import { isStreamed, parentOf, type Entry, type Login, type Place } from '@/lib/entry';
import { AppError, toAppError } from '@/lib/errors';

import { localPath } from './options';

const command = v.union([
  v.strictTuple([v.picklist(['list', 'open', 'keep']), v.string()]),
  v.strictTuple([v.literal('upload'), v.string(), v.string()]),
  v.strictTuple([v.literal('clear')]),
]);

const NOT_A_COMMAND =
  'Expected one of ["list", folder], ["open", path], ["keep", path], ["upload", localFile, folder] or ["clear"].';

/** Does what the screens do, one line at a time. */
export class Driver {
  private opened: Opened | null = null;
  private stopWarming: (() => void) | null = null;

  constructor(
    private readonly engine: Engine,
    private readonly login: Login,
  ) {}

  async answer(line: string): Promise<object> {
    try {
      return { ok: true, ...(await this.run(line)) };
    } catch (error) {
      return { ok: false, error: toAppError(error).message };
    }
  }

  close(): void {
    this.opened?.release();
    this.stopWarming?.();
  }

  private async run(line: string): Promise<object | void> {
    const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), command), line);
    if (!parsed.success) throw new AppError('invalid-input', NOT_A_COMMAND);
    const words = parsed.output;
    const { content, transfers } = this.engine;
    switch (words[0]) {
      case 'list':
        return this.list(this.placeAt(words[1]));
      case 'open':
        return this.open(this.placeAt(words[1]));
      case 'keep':
        return transfers.settled(await transfers.keep(await this.fileAt(this.placeAt(words[1]))));
      case 'upload':
        return this.upload(localPath(words[1]), this.placeAt(words[2]));
      case 'clear':
        return content.clear();
    }
  }

  private placeAt(typed: string): Place {
    const names = typed.split('/').filter(Boolean);
    if (names.includes('.') || names.includes('..'))
      throw new AppError('invalid-input', 'A path cannot hold "." or "..".');
    return { ...this.login, path: `/${names.join('/')}` };
  }

  private async refresh(folder: Place): Promise<{ entries: Entry[]; offline: boolean }> {
    const { entries, offline, error } = await this.engine.listings.refresh(folder);
    if (!entries || (error && !offline)) throw error ?? new AppError('unreachable');
    return { entries, offline };
  }

  private async list(folder: Place): Promise<object> {
    const { entries, offline } = await this.refresh(folder);
    const stopPrevious = this.stopWarming;
    this.stopWarming = !offline && entries.some(isStreamed) ? this.engine.content.keepWarm(folder) : null;
    stopPrevious?.();
    return {
      offline,
      entries: entries.map(({ name, kind, sizeBytes, modifiedAt }) => ({
        name,
        kind,
        sizeBytes,
        modifiedAt: modifiedAt === null ? null : new Date(modifiedAt).toISOString(),
      })),
    };
  }

  /** The row that a person would tap: in the last listing, a fresh one, or the Offline library. */
  private async fileAt(place: Place): Promise<Entry> {
    const folder = { ...place, path: parentOf(place.path) };
    const isWanted = (entry: Entry): boolean => entry.path === place.path;
    try {
      let row = (await this.engine.listings.saved(folder))?.find(isWanted);
      if (!row) {
        const { entries, offline } = await this.refresh(folder);
        row = entries.find(isWanted);
        if (!row) throw new AppError(offline ? 'unreachable' : 'not-found');
      }
      if (row.kind === 'folder') throw new AppError('invalid-input', 'This is a folder, not a file.');
      return row;
    } catch (error) {
      const kept = this.engine.offline.find(place);
      if (!kept) throw error;
      return kept.entry;
    }
  }

  private async open(place: Place): Promise<object> {
    this.opened?.release();
    this.opened = null;
    this.opened = await this.engine.content.open(await this.fileAt(place));
    return { url: this.opened.url };
  }

  private async upload(source: string, folder: Place): Promise<void> {
    const { transfers } = this.engine;
    const ids = await transfers.upload([{ name: basename(source), source }], folder, 'manual');
    await Promise.all(ids.map((id) => transfers.settled(id)));
  }
}
