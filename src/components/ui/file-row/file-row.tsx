import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Kind } from '@/lib/entry';

import { Icon } from '../icon';
import { Pressable } from '../pressable';
import { Text } from '../text';
import { KindIcon } from './kind-icon';

interface FileRowProps {
  name: string;
  kind: Kind;
  /** The second line. */
  detail?: string;
  /** Drawn before the second line, such as a cache mark. */
  mark?: ReactNode;
  /** Replaces the kind's icon, such as a 40 pt thumbnail. */
  leading?: ReactNode;
  /** Controls at the right, outside the row's own target. */
  trailing?: ReactNode;
  /** Drawn under the text, such as a progress bar. */
  children?: ReactNode;
  /** It cannot open now, but still answers a press with the reason. */
  dimmed?: boolean;
  /** What a screen reader says, where that is more than the row's text. */
  label?: string;
  onPress?(): void;
  onLongPress?(): void;
}

const MAIN = 'min-h-16 flex-1 flex-row items-center gap-3 py-2 pl-4 pr-2';

export function FileRow({
  name,
  kind,
  detail,
  mark,
  leading,
  trailing,
  children,
  dimmed,
  label,
  onPress,
  onLongPress,
}: FileRowProps): ReactElement {
  const body = (
    <>
      <View className={dimmed ? 'opacity-35' : undefined}>{leading ?? <KindIcon kind={kind} />}</View>
      <View className="flex-1 gap-0.5">
        <Text
          tone={dimmed ? 'muted' : 'default'}
          className={dimmed ? 'dark:opacity-75' : undefined}
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {name}
        </Text>
        {detail || mark ? (
          <View className="flex-row items-center gap-1.5">
            {mark}
            <Text variant="mono" tone="muted" numberOfLines={1} className="shrink">
              {detail}
            </Text>
          </View>
        ) : null}
        {children}
      </View>
      {kind === 'folder' && <Icon name="chevron-right" />}
    </>
  );
  return (
    <View className="flex-row items-center border-b border-border/60">
      {onPress ? (
        <Pressable aria-label={label} onPress={() => onPress()} onLongPress={onLongPress} className={MAIN}>
          {body}
        </Pressable>
      ) : (
        <View className={MAIN}>{body}</View>
      )}
      {trailing ? <View className="flex-row items-center pr-1">{trailing}</View> : null}
    </View>
  );
}
