import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { GroupHeading } from '@/components/layout/list-headings';
import { Icon, type IconName } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { MenuRow, Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Toggle } from '@/components/ui/toggle';

const ROW = 'min-h-12 flex-row items-center gap-3 border-b border-border/60 px-4 py-2';

export function SettingGroup({
  title,
  footnote,
  children,
}: {
  title: string;
  footnote?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View>
      <GroupHeading title={title} />
      <View className="border-t border-border/60 bg-card">{children}</View>
      {footnote ? (
        <Text variant="caption" tone="muted" className="px-4 pt-2">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

interface SettingRowProps {
  label: string;
  icon?: IconName;
  value?: string;
  /** Without it, the row only shows its value. */
  onPress?(): void;
  /** The row does something, instead of leading somewhere. */
  action?: 'plain' | 'danger';
}

export function SettingRow({ label, icon, value, onPress, action }: SettingRowProps): ReactElement {
  const tone = action === 'danger' ? 'error' : action ? 'accent' : 'default';
  const body = (
    <>
      {icon && <Icon name={icon} color={tone === 'default' ? undefined : `${tone}-ink`} />}
      <Text tone={tone} className={value ? 'max-w-[65%]' : 'flex-1'}>
        {label}
      </Text>
      {value ? (
        <Text tone="muted" numberOfLines={1} ellipsizeMode="middle" className="flex-1 text-right">
          {value}
        </Text>
      ) : null}
      {onPress && !action && (
        <View className="-mx-1.5">
          <Icon name="chevron-right" />
        </View>
      )}
    </>
  );
  return onPress ? (
    <Pressable onPress={() => onPress()} className={ROW}>
      {body}
    </Pressable>
  ) : (
    <View accessible className={ROW}>
      {body}
    </View>
  );
}

export function SwitchRow({
  label,
  on,
  onChange,
}: {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
}): ReactElement {
  return (
    <Pressable role="switch" aria-checked={on} aria-label={label} onPress={() => onChange(!on)} className={ROW}>
      <Text className="flex-1">{label}</Text>
      <Toggle on={on} />
    </Pressable>
  );
}

interface ChoiceRowProps<Value> {
  label: string;
  value: Value;
  choices: readonly Value[];
  describe(value: Value): string;
  onChange(value: Value): void;
}

/** A row that opens its choices in a sheet. */
export function ChoiceRow<Value>({ label, value, choices, describe, onChange }: ChoiceRowProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const choose = (choice: Value): void => {
    setOpen(false);
    onChange(choice);
  };
  return (
    <>
      <SettingRow label={label} value={describe(value)} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          {choices.map((choice) => (
            <MenuRow
              key={describe(choice)}
              label={describe(choice)}
              selected={choice === value}
              onPress={() => choose(choice)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
