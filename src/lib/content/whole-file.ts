import { toBlocks, type Item } from '@/lib/cache/item';
import { AppError, hasCode, throwIfCancelled } from '@/lib/errors';
import type { Sink, Source } from '@/lib/stream/source';
import { isIoError } from '@/platform/types';

import { createOpenState, PURGES_SURVIVED, type Context, type OpenFile, type SizedEntry } from './context';

/** A photo or document: one file, fetched whole and shared by all who open it. */
export class WholeFile implements OpenFile {
  readonly state = createOpenState();
  readonly progress = new Set<(fraction: number) => void>();
  private readonly source: Source;
  private running: Promise<string> | null = null;
  private abort = new AbortController();
  private urgent = false;
  /** Its bytes were fetched for this view, now or by a prefetch, so they saved no data. */
  private downloaded: boolean;
  private hurry = (): void => undefined;
  private temporaryPath: string | null = null;

  constructor(
    private readonly context: Context,
    readonly entry: SizedEntry,
    readonly item: Item,
  ) {
    this.source = context.sourceOf(entry, item);
    this.downloaded = item.unviewed === true;
  }

  /** Resolves with the file's path once it is whole. */
  async load(urgent: boolean, signal: AbortSignal | undefined): Promise<string> {
    const firstView = urgent && !this.urgent;
    if (firstView) {
      this.urgent = true;
      this.hurry();
    }
    const joined = this.running !== null;
    this.running ??= this.run().finally(() => (this.running = null));
    try {
      const path = await unlessAborted(this.running, signal);
      if (firstView && !this.downloaded) this.context.onSaved(this.entry.sizeBytes);
      return path;
    } catch (error) {
      // The fetch that this call joined was given up by those who started it.
      if (joined && hasCode(error, 'cancelled') && !signal?.aborted) return this.load(urgent, signal);
      throw error;
    }
  }

  expire(): void {
    // What is on screen stays readable until its viewer reloads, and a fetch finds the change by itself.
  }

  async rest(): Promise<void> {
    this.abort.abort();
    this.hurry();
    await this.running?.catch(() => undefined);
  }

  close(): void {
    this.source.close();
    if (this.temporaryPath) this.context.platform.files.remove(this.temporaryPath).catch(() => undefined);
  }

  private async run(): Promise<string> {
    const { signal } = (this.abort = new AbortController());
    for (let purges = 0; ; purges++) {
      try {
        return await this.complete(signal);
      } catch (error) {
        if (!isIoError(error, 'file-missing') || purges === PURGES_SURVIVED) throw error;
      }
    }
  }

  private async complete(signal: AbortSignal): Promise<string> {
    const { item, context } = this;
    const { cache, temporaryFolder } = context;
    const { files } = context.platform;
    const { sizeBytes } = this.entry;
    let path = this.temporaryPath ?? cache.pathOf(item);
    const file = await files.stat(path);
    let held = file && file.sizeBytes <= sizeBytes ? file.sizeBytes : 0;
    if (!this.temporaryPath) {
      if (held < item.heldBytes) context.onPurged();
      cache.ledger.charge(item, Math.max(toBlocks(held) - item.diskBytes, 0), held - item.heldBytes);
    }
    if (file?.sizeBytes === sizeBytes) return path;
    if (file && held === 0) await files.remove(path);

    if (!this.temporaryPath && !(await cache.reserve(item, toBlocks(sizeBytes) - item.diskBytes))) {
      if (!this.urgent) throw new AppError('cancelled');
      path = this.temporaryPath = `${temporaryFolder}/${item.id}${item.suffix}`;
      held = 0;
    }
    await files.makeFolder(this.temporaryPath ? temporaryFolder : cache.folder);
    if (sizeBytes === 0) await files.write(path, 0, new Uint8Array());

    this.downloaded = true;
    const sink: Sink = async (body, offset, maxBytes) => {
      const count = await body.readToFile(path, offset, maxBytes);
      held += count;
      if (!this.temporaryPath) cache.ledger.charge(item, 0, count);
      for (const listener of this.progress) listener(held / sizeBytes);
      return count;
    };
    while (held < sizeBytes) {
      throwIfCancelled(signal);
      if (this.urgent) await context.traffic.urgently(() => this.source.pull(held, sizeBytes, sink, signal));
      else if (context.traffic.busy)
        await new Promise<void>((resume) => void context.traffic.idle().then((this.hurry = resume)));
      else await this.source.pull(held, Math.min(held + this.prefetchPieceBytes, sizeBytes), sink, signal);
    }
    return path;
  }

  /** A prefetch asks in pieces, so that it gives way within one of them. */
  private get prefetchPieceBytes(): number {
    return 2 * this.context.linkOf(this.entry.deviceId).pieceBytes;
  }
}

function unlessAborted<T>(work: Promise<T>, signal: AbortSignal | undefined): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancel = (): void => reject(new AppError('cancelled'));
    if (signal?.aborted) cancel();
    signal?.addEventListener('abort', cancel);
    void work.then(resolve, reject).finally(() => signal?.removeEventListener('abort', cancel));
  });
}
