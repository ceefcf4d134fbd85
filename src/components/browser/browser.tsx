import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, type ReactElement } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { useLogin } from '@/hooks/useLogin';
import { parentOf, placeKey, type Login } from '@/lib/entry';
import { browsing, openFolder, openPath } from '@/stores/browsing';

import { FolderView } from './folder-view';

const EDGE_WIDTH = 24;
const SWIPE_DISTANCE = 60;

function LoginBrowser({ login }: { login: Login }): ReactElement {
  const path = useStore(browsing, (state) => openPath(state, login));
  const place = useMemo(() => ({ ...login, path }), [login, path]);
  const goUp = useCallback(() => openFolder(login, parentOf(path)), [login, path]);

  // Back goes up a folder: by Android's button or gesture, and elsewhere by a swipe from the left edge.
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || path === '/') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        goUp();
        return true;
      });
      return () => subscription.remove();
    }, [path, goUp]),
  );
  const edgeSwipe = usePanGesture({
    enabled: Platform.OS !== 'android' && path !== '/',
    runOnJS: true,
    hitSlop: { left: 0, width: EDGE_WIDTH },
    activeOffsetX: 16,
    failOffsetY: [-16, 16],
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && translationX > SWIPE_DISTANCE) goUp();
    },
  });

  return (
    <GestureDetector gesture={edgeSwipe} touchAction="pan-y">
      <View className="flex-1" collapsable={false}>
        <FolderView key={placeKey(place)} place={place} />
      </View>
    </GestureDetector>
  );
}

export function Browser(): ReactElement | null {
  const login = useLogin();
  return login && <LoginBrowser login={login} />;
}
