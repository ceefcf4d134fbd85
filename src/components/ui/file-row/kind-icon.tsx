import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Kind } from '@/lib/entry';
import type { ColorToken } from '@/styles/colors';

import { Icon } from '../icon';

const KIND_COLORS: Record<Kind, ColorToken> = {
  folder: 'accent',
  image: 'success',
  video: 'error',
  audio: 'info',
  document: 'foreground',
  other: 'muted-foreground',
};

/** A 40 pt tile, the size of a row's thumbnail. */
export function KindIcon({ kind }: { kind: Kind }): ReactElement {
  return (
    <View testID={`kind-${kind}`} className="size-10 items-center justify-center rounded-lg bg-subtle">
      <Icon name={kind} color={KIND_COLORS[kind]} />
    </View>
  );
}
