import { randomUUID } from 'node:crypto';
import fs, { type BigIntStats } from 'node:fs';
import { dirname, join } from 'node:path';

import { isWithin } from '@/lib/entry';

const HOME = '/home';
/** The device's own folders, which no client sees: users' homes, cover art, and uploads under way. */
const INTERNAL = { homes: '.homes', art: '.art', incoming: '.incoming' };

export interface PutOptions {
  /** Whose `/home` is meant. The owner's unless given. */
  user?: string;
  modifiedAt?: Date | number;
}

/** The device's files, in a folder on disk. Each user has a `/home` of their own. */
export class Tree {
  constructor(readonly root: string) {}

  diskPath(path: string, user = 'owner'): string {
    return isWithin(path, HOME)
      ? join(this.root, INTERNAL.homes, user, path.slice(HOME.length))
      : join(this.root, path);
  }

  /** Where the media server looks for a film's or a track's picture. */
  artPath(path: string): string {
    return join(this.root, INTERNAL.art, `${path}.jpg`);
  }

  putArt(path: string, jpeg: Uint8Array): void {
    this.put(`/${INTERNAL.art}${path}.jpg`, jpeg);
  }

  isInternal(path: string): boolean {
    return Object.values(INTERNAL).some((name) => isWithin(path, `/${name}`));
  }

  stat(path: string, user?: string): BigIntStats | undefined {
    return fs.statSync(this.diskPath(path, user), { bigint: true, throwIfNoEntry: false });
  }

  names(folder: string, user?: string): string[] {
    const names = fs.readdirSync(this.diskPath(folder, user));
    if (folder !== '/') return names;
    const shares = names.filter((name) => !this.isInternal(`/${name}`));
    return this.stat(HOME, user) ? [...shares, HOME.slice(1)] : shares;
  }

  /** A new name on the same disk, for a file that is then moved into place. */
  stagingPath(): string {
    const folder = join(this.root, INTERNAL.incoming);
    fs.mkdirSync(folder, { recursive: true });
    return join(folder, randomUUID());
  }

  /** Writes or replaces a file, making its folders. Its ETag changes even where size and date stay. */
  put(path: string, content: Uint8Array | string, options: PutOptions = {}): void {
    this.putSparse(path, Buffer.byteLength(content), [[0, content]], options);
  }

  /** A file of zeros that takes no disk space, apart from the given pieces. */
  putSparse(
    path: string,
    sizeBytes: number,
    pieces: [offset: number, content: Uint8Array | string][] = [],
    { user, modifiedAt }: PutOptions = {},
  ): void {
    const staged = this.stagingPath();
    const file = fs.openSync(staged, 'w');
    fs.ftruncateSync(file, sizeBytes);
    for (const [offset, content] of pieces) fs.writevSync(file, [Buffer.from(content)], offset);
    if (modifiedAt !== undefined) fs.futimesSync(file, new Date(modifiedAt), new Date(modifiedAt));
    fs.closeSync(file);
    const target = this.diskPath(path, user);
    fs.mkdirSync(dirname(target), { recursive: true });
    fs.renameSync(staged, target);
  }
}
