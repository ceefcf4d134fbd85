import { router } from 'expo-router';
import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { useStore } from 'zustand';

import { formatSize } from '@/components/format';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { getEngine } from '@/stores/engine';
import { useToken } from '@/styles/colors';

const RING = { cx: 10, cy: 10, r: 8, fill: 'none', strokeWidth: 2.5 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
/** A cache that holds anything shows at least this much of the ring. */
const LEAST_FRACTION = 0.04;

export function CacheRing(): ReactElement {
  const { content, settings } = getEngine();
  const used = useStore(content.usage, (usage) => usage.usedBytes);
  const limit = useStore(settings.state, (state) => state.cacheLimitBytes);
  const [track, accent] = [useToken('border'), useToken('accent')];
  const arc = Math.min(1, Math.max(LEAST_FRACTION, used / limit)) * CIRCUMFERENCE;
  return (
    <Pressable
      aria-label={`Cache: ${formatSize(used)} of ${formatSize(limit)}`}
      onPress={() => router.navigate('/settings')}
      className="flex-row items-center gap-2 rounded-[10px] px-3"
    >
      <Svg width={20} height={20} viewBox="0 0 20 20" aria-hidden>
        <Circle {...RING} stroke={track} />
        {used > 0 && (
          <Circle
            {...RING}
            stroke={accent}
            strokeLinecap="round"
            strokeDasharray={[arc, CIRCUMFERENCE]}
            transform="rotate(-90 10 10)"
          />
        )}
      </Svg>
      <Text variant="mono" tone="muted" className="hidden sm:flex">
        {formatSize(used)}
      </Text>
    </Pressable>
  );
}
