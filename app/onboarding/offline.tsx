import type { ReactElement } from 'react';

import { PageHeader } from '@/components/layout/page-header';
import { Screen } from '@/components/layout/screen';
import { OfflineLibrary } from '@/components/offline/offline-library';
import { MiniPlayer } from '@/components/player';

/** The Offline library for someone who is not signed in. */
export default function SignedOutLibrary(): ReactElement {
  return (
    <Screen>
      <PageHeader title="Homeshelf" />
      <OfflineLibrary />
      <MiniPlayer />
    </Screen>
  );
}
