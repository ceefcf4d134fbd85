import { useCallback, useEffect, useState } from 'react';

import { toAppError, type AppError } from '@/lib/errors';
import { getEngine } from '@/stores/engine';

interface DeviceRefresh {
  /** Why the account's list could not be reloaded. */
  error: AppError | null;
  /** A refresh that the person asked for is under way. */
  refreshing: boolean;
  refresh(): void;
}

/** Checks the devices when a list of them appears, and again on request. */
export function useDeviceRefresh(): DeviceRefresh {
  const [state, setState] = useState<Omit<DeviceRefresh, 'refresh'>>({ error: null, refreshing: false });
  const load = useCallback(() => {
    void getEngine()
      .devices.refresh()
      .then(() => null, toAppError)
      .then((error) => setState({ error, refreshing: false }));
  }, []);
  useEffect(load, [load]);
  return {
    ...state,
    refresh() {
      setState({ error: null, refreshing: true });
      load();
    },
  };
}
