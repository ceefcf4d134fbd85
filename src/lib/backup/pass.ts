import { format } from 'date-fns/format';

import { childOf, parentOf, sameLogin, type Place } from '@/lib/entry';
import { AppError, isOutOfReach, toAppError } from '@/lib/errors';
import { safeName } from '@/lib/files/names';
import type { BackupUpload, QueuedBackup, Transfers } from '@/lib/transfers/types';
import type { PhotoAsset, Platform } from '@/platform/types';

import type { Ledger } from './ledger';

/** Assets are read and hashed only as the queue has room for them, so it stays this short. */
const QUEUED_AT_ONCE = 25;

export interface PassOptions {
  platform: Platform;
  transfers: Transfers;
  ledger: Ledger;
  destination: Place;
  includeVideos: boolean;
  since: number;
  /** The person asked for it, so failed and cancelled uploads get another try. */
  manual: boolean;
  mayUseNetwork(): Promise<boolean>;
  signal: AbortSignal;
}

/** One look at the library, whose new assets are then fed to the queue. */
export interface Pass {
  /** Whether `feed` has anything to do now. */
  canFeed(): boolean;
  /** Looks at one batch of assets at most. */
  feed(): Promise<void>;
  tally(): { pendingCount: number; backedUpCount: number; error: string | null };
}

function folderOf(destination: Place, asset: PhotoAsset): string {
  return childOf(destination.path, format(asset.createdAt, 'yyyy/MM'));
}

/** Withdraws uploads that no longer match the library or the settings, and revives those that deserve it. */
async function reconcile(options: PassOptions, queued: QueuedBackup[], pending: PhotoAsset[]): Promise<void> {
  const { transfers, ledger, destination, manual } = options;
  const queuedIds = new Set(queued.map(({ original }) => original.assetId));
  const assets = new Map(pending.filter(({ id }) => queuedIds.has(id)).map((asset) => [asset.id, asset]));
  const stale: string[] = [];
  for (const { id, state, errorCode, original, remote } of queued) {
    if (errorCode === 'source-missing') ledger.forgetHashes(original.assetId);
    const asset = assets.get(original.assetId);
    const isWanted =
      asset &&
      ledger.hashesOf(asset)?.includes(original.hash) &&
      parentOf(remote.path) === folderOf(destination, asset);
    if (!isWanted || (manual && state === 'cancelled')) stale.push(id);
    // An afternoon away from home must not end automatic backup.
    else if (errorCode && (manual || isOutOfReach(new AppError(errorCode)))) transfers.retry(id);
  }
  if (stale.length > 0) await transfers.backups.withdraw(stale);
}

export async function startPass(options: PassOptions): Promise<Pass> {
  const { platform, transfers, ledger, destination, signal } = options;
  const queued = (): QueuedBackup[] =>
    transfers.backups.unfinished().filter(({ remote }) => sameLogin(remote, destination));
  const isCovered = (hash: string): boolean =>
    ledger.isStored(hash) || queued().some(({ original }) => original.hash === hash);
  const hasRoom = (): boolean => queued().filter(({ state }) => state !== 'cancelled').length < QUEUED_AT_ONCE;

  // Less the two seconds to which some file systems round a date.
  const listedAt = Date.now() - 2000;
  const pending: PhotoAsset[] = [];
  let backedUpCount = 0;
  for (const asset of await platform.photos.list(options.includeVideos)) {
    if (ledger.isBackedUp(asset)) backedUpCount++;
    else if (asset.createdAt >= options.since) pending.push(asset);
  }
  // Taken from the end: photos before videos, the newest first.
  pending.sort((a, b) => Number(b.isVideo) - Number(a.isVideo) || a.createdAt - b.createdAt);
  await reconcile(options, queued(), pending);

  let pendingCount = pending.length;
  let underWay: PhotoAsset[] = [];
  let waitsForNetwork = false;
  let error: string | null = null;

  /** False where the original is in the cloud and may not be fetched now. */
  async function enqueue(asset: PhotoAsset, mayDownload: boolean): Promise<boolean> {
    const known = ledger.hashesOf(asset);
    if (known?.every(isCovered)) return true;
    const originals = await platform.photos.originals(asset.id, mayDownload);
    if (!originals) return false;
    if (originals.length === 0) throw new AppError('source-missing');
    const uploads: BackupUpload[] = [];
    for (const [index, { name, source }] of originals.entries()) {
      const facts = await platform.files.stat(source);
      if (!facts) throw new AppError('source-missing');
      // An edit since the library was listed does not show in `asset`, and the old hash must not be recorded for it.
      const hash = (facts.modifiedAt < listedAt && known?.[index]) || (await platform.files.sha256(source));
      uploads.push({
        remote: { ...destination, path: childOf(folderOf(destination, asset), safeName(name)) },
        totalBytes: facts.sizeBytes,
        original: { assetId: asset.id, hash, path: source, modifiedAt: facts.modifiedAt },
      });
    }
    ledger.noteHashes(
      asset,
      uploads.map(({ original }) => original.hash),
    );
    // After a kill, an upload without its asset's hashes would be withdrawn and started over.
    await ledger.flush();
    if (signal.aborted) return false;
    transfers.backups.add(uploads.filter(({ original }) => !isCovered(original.hash)));
    return true;
  }

  const canFeed = (): boolean => pending.length > 0 && !signal.aborted && !waitsForNetwork && hasRoom();

  return {
    canFeed,
    async feed() {
      let mayDownload = true;
      for (let count = 0; count < QUEUED_AT_ONCE && canFeed(); count++) {
        const asset = pending.pop() as PhotoAsset;
        try {
          mayDownload = await options.mayUseNetwork();
          if (await enqueue(asset, mayDownload)) underWay.push(asset);
        } catch (cause) {
          error = `${asset.name}: ${toAppError(cause).message}`;
        }
      }
      // The network's return starts a new pass.
      waitsForNetwork ||= !mayDownload;
    },
    tally() {
      const before = underWay.length;
      underWay = underWay.filter((asset) => !ledger.isBackedUp(asset));
      pendingCount -= before - underWay.length;
      backedUpCount += before - underWay.length;
      const failed = queued().find(({ state }) => state === 'failed');
      return { pendingCount, backedUpCount, error: failed?.error ?? error };
    },
  };
}
