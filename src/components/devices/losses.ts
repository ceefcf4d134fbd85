import { useStore } from 'zustand';

import { formatCount } from '@/components/format';
import type { Device } from '@/lib/devices/types';
import type { Login } from '@/lib/entry';
import { getEngine } from '@/stores/engine';

/** A warning about what unlinking these devices would delete from the phone, for all their users. Blank if nothing. */
export function useLossWarning(devices: Device[]): string {
  const { offline, transfers } = getEngine();
  const affected = ({ deviceId }: Login): boolean => devices.some(({ id }) => id === deviceId);
  const kept = useStore(offline.state, ({ items }) => items.filter(({ entry }) => affected(entry)).length);
  const unsent = useStore(
    transfers.state,
    (queue) =>
      queue.transfers.filter(
        ({ direction, state, remote }) =>
          direction === 'upload' && state !== 'done' && state !== 'cancelled' && affected(remote),
      ).length,
  );
  const losses = [
    kept > 0 && formatCount(kept, 'offline item'),
    unsent > 0 && formatCount(unsent, 'unsent upload'),
  ].filter(Boolean);
  return losses.length > 0 ? `${losses.join(' and ')} will be deleted from this phone. ` : '';
}
