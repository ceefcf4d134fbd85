import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/screen';
import { TopBar } from '@/components/layout/top-bar';
import { MiniPlayer } from '@/components/player';

export default function TabsLayout(): ReactElement {
  return (
    <Screen>
      <Tabs
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
        tabBar={({ state }) => <TopBar activeRoute={state.routes[state.index]?.name} />}
      >
        <Tabs.Screen name="browse" />
        <Tabs.Screen name="recent" />
        <Tabs.Screen name="offline" />
        <Tabs.Screen name="transfers" />
      </Tabs>
      <MiniPlayer />
    </Screen>
  );
}
