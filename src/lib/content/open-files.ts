import type { Item } from '@/lib/cache/item';
import { extensionOf, placeKey } from '@/lib/entry';
import { StreamedFile } from '@/lib/stream/streamed-file';

import type { Context, OpenFile, SizedEntry } from './context';
import { WholeFile } from './whole-file';

export interface Lease<File extends OpenFile> {
  file: File;
  release(this: void): void;
}

interface Use {
  file: OpenFile;
  leases: number;
}

/** One object for each open version of a file, so that all who open it share its fetches. */
export class OpenFiles {
  private readonly uses = new Map<Item, Use>();

  constructor(private readonly context: Context) {}

  stream(entry: SizedEntry): Lease<StreamedFile> {
    return this.lease(entry, undefined, (item) => new StreamedFile(this.context, entry, item));
  }

  whole(entry: SizedEntry): Lease<WholeFile> {
    const extension = extensionOf(entry.name);
    return this.lease(entry, extension && `.${extension}`, (item) => new WholeFile(this.context, entry, item));
  }

  all(): OpenFile[] {
    return Array.from(this.uses.values(), (use) => use.file);
  }

  async close(): Promise<void> {
    await Promise.all(this.all().map((file) => file.rest()));
    for (const use of this.uses.values()) this.finish(use);
  }

  private lease<File extends OpenFile>(
    entry: SizedEntry,
    suffix: string | undefined,
    open: (item: Item) => File,
  ): Lease<File> {
    const { cache } = this.context;
    const key = placeKey(entry);
    const kind = entry.kind === 'image' || entry.kind === 'video' || entry.kind === 'audio' ? entry.kind : 'document';
    let item = cache.find(key, entry);
    if (!item) {
      item = cache.create(key, entry, kind, suffix);
      // Once the index knows the item, a kill loses none of its bytes: the next start finds them on disk.
      cache.ledger.flush().catch(() => undefined);
    }
    const known = this.uses.get(item);
    if (!known) cache.hold(item);
    const use = known ?? { file: open(item), leases: 0 };
    this.uses.set(item, use);
    use.leases++;
    let released = false;
    return {
      file: use.file as File,
      release: () => {
        if (released) return;
        released = true;
        if (--use.leases > 0) return;
        void use.file.rest().then(() => use.leases === 0 && this.finish(use));
      },
    };
  }

  private finish(use: Use): void {
    const { file } = use;
    if (this.uses.get(file.item) !== use) return;
    this.uses.delete(file.item);
    file.close();
    this.context.cache.release(file.item);
  }
}
