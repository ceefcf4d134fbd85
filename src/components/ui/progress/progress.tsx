import { Root } from '@rn-primitives/progress';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ProgressProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  /** For work that is standing still, and for amounts. */
  muted?: boolean;
}

export function Progress({ fraction, label, muted }: ProgressProps): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <Root value={percent} aria-label={label}>
      <View className="h-1 overflow-hidden rounded-full bg-muted">
        <View
          className={`h-full rounded-full ${muted ? 'bg-outline' : 'bg-accent'}`}
          style={{ width: `${percent}%` }}
        />
      </View>
    </Root>
  );
}
