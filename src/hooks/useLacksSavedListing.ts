import { useEffect, useState } from 'react';

import type { Place } from '@/lib/entry';
import { getEngine } from '@/stores/engine';

/** True once a folder is known to have no saved listing. Null asks nothing. */
export function useLacksSavedListing(folder: Place | null): boolean {
  const [lacking, setLacking] = useState<Place | null>(null);
  useEffect(() => {
    if (!folder) return;
    let current = true;
    const settle = (saved: unknown): void => void (current && setLacking(saved ? null : folder));
    getEngine()
      .listings.saved(folder)
      .then(settle, () => settle(null));
    return () => {
      current = false;
    };
  }, [folder]);
  return folder !== null && lacking === folder;
}
