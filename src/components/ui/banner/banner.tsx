import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';

import { Button } from '../button';
import { Icon, type IconName } from '../icon';
import { Text } from '../text';

const bannerStyles = tv({
  base: 'min-h-11 flex-row items-center gap-2.5',
  variants: {
    tone: { neutral: 'bg-subtle', info: 'bg-info/10', error: 'bg-error/10' },
    inset: { true: 'rounded-[10px] px-3', false: 'border-b border-border px-4' },
  },
});

const ICON_COLORS = { neutral: 'muted-foreground', info: 'info-ink', error: 'error-ink' } as const;

interface BannerProps {
  message: string;
  tone?: keyof typeof ICON_COLORS;
  icon?: IconName;
  action?: { label: string; onPress(): void };
  /** A rounded box within a form, instead of a strip across the screen. */
  inset?: boolean;
}

export function Banner({ message, tone = 'neutral', icon, action, inset = false }: BannerProps): ReactElement {
  const failed = tone === 'error';
  return (
    <View role={failed ? 'alert' : 'status'} aria-live="polite" className={bannerStyles({ tone, inset })}>
      <Icon name={icon ?? (failed ? 'alert' : 'info')} size={18} color={ICON_COLORS[tone]} />
      <Text variant="caption" className="flex-1 py-2.5">
        {message}
      </Text>
      {action && <Button variant="ghost" size="sm" className="-mr-3 max-w-[45%]" {...action} />}
    </View>
  );
}
