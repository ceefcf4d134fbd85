import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/screen';
import { MiniPlayer } from '@/components/player';

export default function SettingsLayout(): ReactElement {
  return (
    <Screen>
      <Stack screenOptions={{ headerShown: false, animation: 'slide_from_right' }} />
      <MiniPlayer />
    </Screen>
  );
}
