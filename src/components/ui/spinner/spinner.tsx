import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useToken, type ColorToken } from '@/styles/colors';

interface SpinnerProps {
  label?: string;
  color?: ColorToken;
  size?: 'small' | 'large';
}

export function Spinner({ label = 'Loading', color = 'muted-foreground', size = 'small' }: SpinnerProps): ReactElement {
  return <ActivityIndicator aria-label={label} color={useToken(color)} size={size} />;
}
