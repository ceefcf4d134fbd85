import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useUniwind } from 'uniwind';

import { DevicePrompts } from '@/components/devices/device-prompts';
import { MusicHost } from '@/components/player';
import { ShareInWatcher } from '@/components/share-in/share-in-watcher';
import { useStage } from '@/hooks/useStage';
import { useToken } from '@/styles/colors';

const SLIDE_UP = { animation: 'slide_from_bottom', animationDuration: 250, gestureEnabled: false } as const;
const FADE = { animation: 'fade', animationDuration: 150 } as const;

/** No screen is a native modal, which would cover the sheets and toasts. */
export function RootNavigator(): ReactElement {
  const stage = useStage();
  const base = useUniwind().theme === 'dark' ? DarkTheme : DefaultTheme;
  const background = useToken('background');
  const theme = useMemo(() => ({ ...base, colors: { ...base.colors, background } }), [base, background]);
  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={{ headerShown: false, animation: 'slide_from_right' }}>
        <Stack.Screen name="index" options={{ animation: 'none' }} />
        <Stack.Screen name="onboarding/index" options={FADE} />
        <Stack.Screen name="onboarding/offline" />
        <Stack.Protected guard={stage !== 'sign-in'} redirectTo="onboarding/index">
          <Stack.Screen name="onboarding/devices" options={FADE} />
          <Stack.Screen name="onboarding/search" />
          <Stack.Screen name="onboarding/address" />
          <Stack.Screen name="settings" options={SLIDE_UP} />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'ready'} redirectTo="onboarding/devices">
          <Stack.Screen name="(tabs)" options={FADE} />
          <Stack.Screen name="share-in" options={SLIDE_UP} />
        </Stack.Protected>
        <Stack.Screen name="viewer" options={FADE} />
        <Stack.Screen name="player" options={SLIDE_UP} />
      </Stack>
      <MusicHost />
      {stage !== 'sign-in' && <DevicePrompts />}
      {stage === 'ready' && <ShareInWatcher />}
    </ThemeProvider>
  );
}
