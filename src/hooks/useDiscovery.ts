import { useEffect, useState } from 'react';

import type { FoundDevice } from '@/platform/types';
import { getEngine } from '@/stores/engine';

/** Devices answer within a moment, so after this long the screen stops promising one. The search goes on. */
const PATIENCE_MS = 6000;

interface Search {
  found: FoundDevice[];
  status: 'searching' | 'quiet' | 'denied' | 'failed';
}

const FRESH: Search = { found: [], status: 'searching' };

/** Browses the local network while the screen is open, and afresh on a return from system settings. */
export function useDiscovery(): Search & { restart(): void } {
  const [search, setSearch] = useState(FRESH);
  const [round, setRound] = useState(0);

  useEffect(() => {
    const timer = setTimeout(
      () => setSearch((now) => (now.status === 'searching' ? { ...now, status: 'quiet' } : now)),
      PATIENCE_MS,
    );
    const stop = getEngine().platform.discovery.search(
      (device) =>
        setSearch((now) =>
          now.found.some(({ address }) => address === device.address) ? now : { ...now, found: [...now.found, device] },
        ),
      (status) => setSearch((now) => ({ ...now, status })),
    );
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [round]);

  const restart = (): void => {
    setSearch(FRESH);
    setRound((before) => before + 1);
  };
  useEffect(() => getEngine().platform.lifecycle.subscribe((state) => state === 'foreground' && restart()), []);
  return { ...search, restart };
}
