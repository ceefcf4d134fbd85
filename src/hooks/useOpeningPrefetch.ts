import { useState } from 'react';

import type { Entry } from '@/lib/entry';
import { getEngine } from '@/stores/engine';

/** Scrolling is at rest once the rows on screen have stayed the same for this long. */
const REST_MS = 400;

interface OpeningPrefetch {
  /** Prefetches until the result is called. */
  start(): () => void;
  show(visible: Entry[]): void;
}

function createOpeningPrefetch(): OpeningPrefetch {
  let rows: Entry[] = [];
  let started = false;
  let cancel = (): void => undefined;

  function schedule(): void {
    cancel();
    const timer = started
      ? setTimeout(() => (cancel = getEngine().content.prefetchOpenings(rows)), REST_MS)
      : undefined;
    cancel = () => clearTimeout(timer);
  }

  return {
    start() {
      started = true;
      schedule();
      return () => {
        started = false;
        schedule();
      };
    },
    show(visible) {
      rows = visible;
      schedule();
    },
  };
}

/** Has the openings of the films on screen fetched whenever scrolling rests. */
export function useOpeningPrefetch(): OpeningPrefetch {
  return useState(createOpeningPrefetch)[0];
}
