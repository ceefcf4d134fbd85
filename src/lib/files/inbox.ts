import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';

import { toAppError } from '@/lib/errors';
import { Table } from '@/lib/storage/table';
import { copyIn, removeStrays } from '@/lib/transfers/outbox';
import type { OwnedFile, Transfers } from '@/lib/transfers/types';
import type { LocalFile, Platform } from '@/platform/types';

import { safeName } from './names';
import type { Inbox, InboxState } from './types';

const FOLDER = 'inbox';

export async function openInbox({
  platform,
  transfers,
}: {
  platform: Platform;
  transfers: Transfers;
}): Promise<Inbox & { close(): Promise<void> }> {
  const waiting = await Table.open<OwnedFile>(platform, 'inbox', (file) => file.id);
  // A queued file keeps its id and its place, so a kill during the hand-over neither loses nor doubles it.
  const queuedIds = new Set(transfers.state.getState().transfers.map((transfer) => transfer.id));
  for (const id of queuedIds) waiting.delete(id);
  await removeStrays(platform.files, FOLDER, (name) => queuedIds.has(name) || waiting.get(name) !== undefined);

  const state = createStore<InboxState>(() => ({ files: waiting.values(), error: null }));
  const turns = new PQueue({ concurrency: 1 });

  async function receive(shared: LocalFile[]): Promise<void> {
    let error: string | null = null;
    for (const file of shared) {
      try {
        waiting.put(await copyIn(platform, FOLDER, file));
        await waiting.flush();
      } catch (cause) {
        error = `${safeName(file.name)}: ${toAppError(cause).message}`;
      }
    }
    state.setState({ files: waiting.values(), error });
  }

  function empty(handOver: (files: OwnedFile[]) => Promise<unknown>): Promise<void> {
    return turns.add(async () => {
      const files = waiting.values();
      await handOver(files);
      for (const file of files) waiting.delete(file.id);
      state.setState({ files: [], error: null });
      await waiting.flush();
    });
  }

  const stopReceiving = platform.sharing.onShareIn((shared) => void turns.add(() => receive(shared)));

  return {
    state,
    uploadTo: (folder) => empty((files) => transfers.uploadOwned(files, folder, 'shareIn')),
    discard: () =>
      empty(async (files) => {
        for (const file of files) await platform.files.remove(`${platform.files.dataDir}/${file.localPath}`);
      }),
    async close() {
      stopReceiving();
      await turns.onIdle();
      await waiting.flush();
    },
  };
}
