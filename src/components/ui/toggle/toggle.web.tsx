import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Drawn, since the web's Switch would be a second control inside its row. */
export function Toggle({ on }: { on: boolean }): ReactElement {
  return (
    <View className={`w-12 rounded-full p-0.5 ${on ? 'items-end bg-accent' : 'items-start bg-outline'}`}>
      <View className="size-6 rounded-full bg-white" />
    </View>
  );
}
