import { spanIndexAfter, isWhole, type Item, type Span } from '@/lib/cache/item';
import { isVersioned, placeKey, sameVersion } from '@/lib/entry';
import { throwIfCancelled } from '@/lib/errors';
import type { OfflineShelf } from '@/lib/offline/types';
import type { Sink } from '@/lib/stream/source';
import { isIoError } from '@/platform/types';

import type { Context, SizedEntry } from './context';
import type { CopyOptions } from './types';

const COPY_BYTES = 16 * 1024 * 1024;

/** A run of the file's bytes that is already on the phone. */
interface Local extends Pick<Span, 'start' | 'end'> {
  path: string;
  cached: boolean;
}

async function cachedRuns({ cache }: Context, item: Item): Promise<Local[]> {
  if (isWhole(item)) return [{ start: 0, end: item.heldBytes, path: cache.pathOf(item), cached: true }];
  return (await cache.spansOf(item))
    .filter((span) => span.length > 0)
    .map((span) => ({
      start: span.start,
      end: span.start + span.length,
      path: cache.pathOf(item, span),
      cached: true,
    }));
}

export async function copyTo(
  context: Context,
  offline: OfflineShelf,
  entry: SizedEntry,
  target: string,
  { fresh, signal, onProgress }: CopyOptions,
): Promise<void> {
  const { cache, platform } = context;
  const { sizeBytes } = entry;
  const found = cache.find(placeKey(entry), entry);
  const item = found && (isVersioned(entry) || (!fresh && cache.isHeld(found))) ? found : undefined;
  const source = context.sourceOf(entry, item ?? {});
  if (item) cache.hold(item);
  try {
    const kept = offline.find(entry);
    let runs: Local[] = [];
    if (kept && sameVersion(kept.entry, entry) && (isVersioned(entry) || !fresh))
      runs = [{ start: 0, end: sizeBytes, path: offline.pathOf(kept), cached: false }];
    else if (item) runs = await cachedRuns(context, item);

    let copied = (await platform.files.stat(target))?.sizeBytes ?? 0;
    if (copied > sizeBytes) {
      await platform.files.remove(target);
      copied = 0;
    }
    if (copied === 0) await platform.files.write(target, 0, new Uint8Array());
    const sink: Sink = async (body, offset, maxBytes) => {
      const count = await body.readToFile(target, offset, maxBytes);
      copied += count;
      await onProgress?.(copied);
      return count;
    };

    while (copied < sizeBytes) {
      throwIfCancelled(signal);
      const run = runs[spanIndexAfter(runs, copied)];
      if (!run || run.start > copied) {
        await source.pull(copied, run?.start ?? sizeBytes, sink, signal);
        continue;
      }
      const length = Math.min(run.end - copied, COPY_BYTES);
      try {
        await platform.files.copyRange(run.path, copied - run.start, length, target, copied);
      } catch (error) {
        if (!isIoError(error, 'file-missing')) throw error;
        // Evicted or purged since: the device has it.
        runs = runs.filter((other) => other !== run);
        continue;
      }
      copied += length;
      if (run.cached) context.onSaved(length);
      await onProgress?.(copied);
    }
  } finally {
    source.close();
    if (item) cache.release(item);
  }
}
