import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

const NAME_WIDTHS = ['55%', '40%', '68%', '48%'] as const;

/** Stands in for file rows while they load. */
export function SkeletonRows({ count = 8 }: { count?: number }): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)), [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={pulse} accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className="h-16 flex-row items-center gap-3 px-4">
          <View className="size-10 rounded-lg bg-muted" />
          <View className="flex-1 gap-2">
            <View className="h-3.5 rounded bg-muted" style={{ width: NAME_WIDTHS[index % NAME_WIDTHS.length] }} />
            <View className="h-2.5 w-1/4 rounded bg-muted" />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}
