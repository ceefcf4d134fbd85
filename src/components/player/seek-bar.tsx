import { useRef, useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { useStore } from 'zustand';

import { formatDuration } from '@/components/format';
import { Text } from '@/components/ui/text';
import { music, seekMusic } from '@/stores/music';

const STEP_SECONDS = 10;
const STEPS = [{ name: 'increment' }, { name: 'decrement' }];

export function SeekBar(): ReactElement {
  const position = useStore(music, (state) => state.positionSeconds);
  const duration = useStore(music, (state) => state.durationSeconds);
  const [dragged, setDragged] = useState<number | null>(null);
  const track = useRef({ left: 0, width: 1 });
  const shown = Math.min(dragged ?? position, duration);
  const percent = `${duration > 0 ? (100 * shown) / duration : 0}%` as const;

  const within = (seconds: number): number => Math.min(duration, Math.max(0, seconds));
  const secondsAt = ({ nativeEvent }: GestureResponderEvent): number =>
    within(((nativeEvent.pageX - track.current.left) / track.current.width) * duration);

  return (
    <View>
      <View
        accessible
        role="slider"
        aria-label="Position"
        aria-valuemin={0}
        aria-valuemax={Math.round(duration)}
        aria-valuenow={Math.round(shown)}
        aria-valuetext={`${formatDuration(shown)} of ${formatDuration(duration)}`}
        accessibilityActions={STEPS}
        onAccessibilityAction={({ nativeEvent }) =>
          seekMusic(within(position + (nativeEvent.actionName === 'increment' ? STEP_SECONDS : -STEP_SECONDS)))
        }
        onLayout={({ nativeEvent }) => (track.current.width = nativeEvent.layout.width)}
        onStartShouldSetResponder={() => duration > 0}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => {
          track.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
          setDragged(secondsAt(event));
          // Keeps Android's scroll view from taking over the drag.
          return true;
        }}
        onResponderMove={(event) => setDragged(secondsAt(event))}
        onResponderRelease={(event) => {
          seekMusic(secondsAt(event));
          setDragged(null);
        }}
        onResponderTerminate={() => setDragged(null)}
        className="h-11 justify-center"
      >
        <View className="h-1 justify-center rounded-full bg-muted" style={{ pointerEvents: 'none' }}>
          <View className="h-1 rounded-full bg-accent" style={{ width: percent }} />
          <View
            className={`absolute rounded-full bg-accent ${dragged === null ? '-ml-2 size-4' : '-ml-3 size-6'}`}
            style={{ left: percent }}
          />
        </View>
      </View>
      <View className="-mt-2 flex-row justify-between" style={{ pointerEvents: 'none' }} aria-hidden>
        <Text variant="mono" tone="muted">
          {formatDuration(shown)}
        </Text>
        <Text variant="mono" tone="muted">
          {formatDuration(duration)}
        </Text>
      </View>
    </View>
  );
}
