import { useSyncExternalStore } from 'react';

import type { Mark } from '@/lib/content/types';
import type { Entry } from '@/lib/entry';
import { getEngine } from '@/stores/engine';

function subscribe(onChange: () => void): () => void {
  const { content, offline } = getEngine();
  const stops = [content.usage.subscribe(onChange), offline.state.subscribe(onChange)];
  return () => stops.forEach((stop) => stop());
}

/** How much of a file is on the phone. */
export function useMark(entry: Entry): Mark {
  return useSyncExternalStore(subscribe, () => (entry.kind === 'folder' ? 'none' : getEngine().content.mark(entry)));
}
