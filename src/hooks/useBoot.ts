import { useEffect, useState } from 'react';

import { toAppError, type AppError } from '@/lib/errors';
import { bootEngine } from '@/stores/engine';

interface Boot {
  outcome: 'starting' | 'running' | AppError;
  retry(): void;
}

export function useBoot(): Boot {
  const [outcome, setOutcome] = useState<Boot['outcome']>('starting');
  useEffect(() => {
    if (outcome !== 'starting') return;
    bootEngine().then(
      ({ devices }) => {
        setOutcome('running');
        // Learns of moved addresses and an ended session. The Device list reports a failure when it is opened.
        if (devices.state.getState().activeId) devices.refresh().catch(() => undefined);
      },
      (error: unknown) => setOutcome(toAppError(error)),
    );
  }, [outcome]);
  return { outcome, retry: () => setOutcome('starting') };
}
