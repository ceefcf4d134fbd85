import type { ReactElement } from 'react';
import { tv, type VariantProps } from 'tailwind-variants';

import type { ColorToken } from '@/styles/colors';

import { Icon, type IconName } from '../icon';
import { Pressable } from '../pressable';

const iconButtonStyles = tv({
  base: 'items-center justify-center',
  variants: {
    variant: { plain: 'rounded-[10px]', primary: 'rounded-full bg-accent' },
    size: { md: 'size-11', lg: 'size-16' },
  },
});

interface IconButtonProps extends VariantProps<typeof iconButtonStyles> {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorToken;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  disabled,
  variant = 'plain',
  size = 'md',
  className,
}: IconButtonProps): ReactElement {
  const filled = variant === 'primary';
  return (
    <Pressable
      aria-label={label}
      feedback={filled ? 'fade' : 'fill'}
      disabled={disabled}
      onPress={() => onPress()}
      className={iconButtonStyles({ variant, size, className })}
    >
      <Icon name={icon} size={size === 'lg' ? 30 : 22} color={filled ? 'on-accent' : color} />
    </Pressable>
  );
}
