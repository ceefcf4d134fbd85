import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import type { AppError } from '@/lib/errors';
import { OPEN_SYSTEM_SETTINGS } from '@/stores/system';

/** Why a form's action failed, with the way to system settings where that is the cure. */
export function FailureBanner({ error }: { error: AppError | null }): ReactElement | null {
  if (!error) return null;
  return (
    <Banner
      inset
      tone="error"
      message={error.message}
      action={error.code === 'local-network-denied' ? OPEN_SYSTEM_SETTINGS : undefined}
    />
  );
}
