import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { useToken } from '@/styles/colors';

/** Shows a switch's state. The row around it takes the press, so that the whole row is the target. */
export function Toggle({ on }: { on: boolean }): ReactElement {
  const trackColor = { true: useToken('accent'), false: useToken('outline') };
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch value={on} trackColor={trackColor} thumbColor="white" />
    </View>
  );
}
