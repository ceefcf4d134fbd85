import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Device } from '@/lib/devices/types';
import type { Login } from '@/lib/entry';
import { getEngine } from '@/stores/engine';

export function useDevices(): Device[] {
  return useStore(getEngine().devices.state, (state) => state.devices);
}

export function useActiveDevice(): Device | null {
  return useStore(
    getEngine().devices.state,
    ({ devices, activeId }) => devices.find(({ id }) => id === activeId) ?? null,
  );
}

/** The user signed in on the active device. The object stays the same until either changes. */
export function useLogin(): Login | null {
  const device = useActiveDevice();
  const deviceId = device?.id;
  const user = device?.user;
  return useMemo(() => (deviceId && user ? { deviceId, user } : null), [deviceId, user]);
}
