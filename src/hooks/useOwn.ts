import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Login } from '@/lib/entry';
import type { OfflineItem } from '@/lib/offline/types';
import type { Transfer } from '@/lib/transfers/types';
import { getEngine } from '@/stores/engine';

/** Tells what belongs to the users now signed in, on any device. */
function useIsOwn(): (login: Login) => boolean {
  const users = useStore(
    getEngine().devices.state,
    useShallow(({ devices }) => Object.fromEntries(devices.map(({ id, user }) => [id, user]))),
  );
  return useMemo(
    () =>
      ({ deviceId, user }) =>
        users[deviceId] === user,
    [users],
  );
}

export function useOwnOfflineItems(): OfflineItem[] {
  const items = useStore(getEngine().offline.state, (state) => state.items);
  const isOwn = useIsOwn();
  return useMemo(() => items.filter(({ entry }) => isOwn(entry)), [items, isOwn]);
}

export function useOwnTransfers(): Transfer[] {
  const transfers = useStore(getEngine().transfers.state, (state) => state.transfers);
  const isOwn = useIsOwn();
  return useMemo(() => transfers.filter(({ remote }) => isOwn(remote)), [transfers, isOwn]);
}

/** What the Transfers tab's dot shows. */
export function useTransferActivity(): 'running' | 'failed' | null {
  const isOwn = useIsOwn();
  return useStore(getEngine().transfers.state, ({ transfers }) => {
    const any = (wanted: Transfer['state']): boolean =>
      transfers.some(({ state, remote }) => state === wanted && isOwn(remote));
    return any('running') ? 'running' : any('failed') ? 'failed' : null;
  });
}
