import type { ReactElement } from 'react';
import type { VariantProps } from 'tailwind-variants';

import { Icon, type IconName } from '../icon';
import { Pressable } from '../pressable';
import { Spinner } from '../spinner';
import { Text } from '../text';
import { BUTTON_INKS, buttonStyles } from './button.styles';

export interface ButtonProps extends VariantProps<typeof buttonStyles> {
  label: string;
  onPress(): void;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  busy,
  disabled,
  variant = 'primary',
  size = 'md',
  className,
}: ButtonProps): ReactElement {
  const { tone, color } = BUTTON_INKS[variant];
  return (
    <Pressable
      feedback="fade"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => busy || onPress()}
      className={buttonStyles({ variant, size, className })}
    >
      {busy ? <Spinner color={color} /> : icon && <Icon name={icon} color={color} />}
      <Text variant={size === 'sm' ? 'section' : 'label'} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
