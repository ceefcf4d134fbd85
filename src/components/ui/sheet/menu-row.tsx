import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../icon';
import { Pressable } from '../pressable';
import { Text } from '../text';

interface MenuRowProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  detail?: string;
  /** Makes the row one of several choices. */
  selected?: boolean;
  danger?: boolean;
  disabled?: boolean;
}

export function MenuRow({ label, onPress, icon, detail, selected, danger, disabled }: MenuRowProps): ReactElement {
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      className="min-h-12 flex-row items-center gap-3.5 px-5 py-2"
    >
      {icon && <Icon name={icon} color={danger ? 'error-ink' : 'muted-foreground'} />}
      <View className="flex-1">
        <Text variant={selected ? 'label' : 'body'} tone={danger ? 'error' : 'default'}>
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {selected && <Icon name="check" color="accent-ink" />}
    </Pressable>
  );
}
