import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { formatSize } from '@/components/format';
import { Text } from '@/components/ui/text';
import type { UsageKind } from '@/lib/content/types';
import { getEngine } from '@/stores/engine';

const KINDS: { kind: UsageKind; label: string; fill: string }[] = [
  { kind: 'video', label: 'Videos', fill: 'bg-error' },
  { kind: 'image', label: 'Photos', fill: 'bg-success' },
  { kind: 'audio', label: 'Music', fill: 'bg-info' },
  { kind: 'document', label: 'Documents', fill: 'bg-foreground' },
  { kind: 'thumbnail', label: 'Thumbnails', fill: 'bg-accent' },
];

/** The cache's use against its limit, split by kind. */
export function CacheUsageChart({ limit }: { limit: number }): ReactElement {
  const { usedBytes, byKind } = useStore(getEngine().content.usage);
  return (
    <View className="gap-3 border-b border-border/60 p-4">
      <Text testID="cache-used" tone="muted">
        <Text variant="title">{formatSize(usedBytes)}</Text> of {formatSize(limit)} used
      </Text>
      <View className="h-2.5 flex-row gap-px overflow-hidden rounded-full bg-muted">
        {KINDS.filter(({ kind }) => byKind[kind] > 0).map(({ kind, fill }) => (
          <View key={kind} className={`min-w-1 shrink ${fill}`} style={{ width: `${(100 * byKind[kind]) / limit}%` }} />
        ))}
      </View>
      <View className="gap-1.5">
        {KINDS.map(({ kind, label, fill }) => (
          <View key={kind} accessible className="flex-row items-center gap-2">
            <View className={`size-2 rounded-full ${fill}`} />
            <Text variant="caption" className="flex-1">
              {label}
            </Text>
            <Text variant="mono" tone="muted">
              {formatSize(byKind[kind])}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
