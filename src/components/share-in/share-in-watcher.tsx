import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useOpenSheets } from '@/components/ui/sheet';
import { AppError } from '@/lib/errors';
import { getEngine } from '@/stores/engine';
import { showFailure } from '@/stores/toast';

/** Screens that are about to navigate by themselves, and Share-in itself. */
const NOT_FROM = /^\/($|onboarding|share-in)/;

/** Opens Share-in while shared files are waiting, and says so where none of them could be taken in. */
export function ShareInWatcher(): null {
  const inbox = useStore(getEngine().inbox.state);
  const pathname = usePathname();
  // An open sheet would stay on top of Share-in, and may hold typed text, so it is answered first.
  const sheetOpen = useOpenSheets((state) => state.count > 0);
  const shouldOpen = inbox.files.length > 0 && !sheetOpen && !NOT_FROM.test(pathname);

  useEffect(() => {
    if (shouldOpen) router.navigate('/share-in');
  }, [shouldOpen]);
  useEffect(() => {
    if (inbox.error && inbox.files.length === 0) showFailure(new AppError('unexpected', inbox.error));
  }, [inbox]);
  return null;
}
