import { useFonts } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Notice } from '@/components/ui/notice';
import { SheetHost } from '@/components/ui/sheet';
import { ToastHost } from '@/components/ui/toast';
import { useBoot } from '@/hooks/useBoot';
import { useToken } from '@/styles/colors';
import { FONTS } from '@/styles/fonts';

import { RootNavigator } from './root-navigator';
import { Screen } from './screen';

/** Holds the splash until the fonts and the engine are ready. */
export function AppRoot(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const { outcome, retry } = useBoot();
  const backgroundColor = useToken('background');
  const waiting = outcome === 'starting' || !(fontsLoaded || fontError);

  useEffect(() => {
    if (!waiting) hide();
  }, [waiting]);

  if (waiting) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor }}>
      <StatusBar style="auto" />
      {outcome === 'running' ? (
        <SheetHost>
          <RootNavigator />
        </SheetHost>
      ) : (
        <Screen>
          <Notice
            tone="error"
            icon="alert"
            title="Homeshelf couldn't start"
            message={outcome.message}
            action={{ label: 'Try again', onPress: retry }}
          />
        </Screen>
      )}
      <ToastHost />
    </GestureHandlerRootView>
  );
}
