import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';

/** Goes back, or to the start where the page was opened by a link. */
export function leavePage(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface PageHeaderProps {
  title: string;
  subtitle?: string;
  /** `close` suits a page that slid up, and `none` one with nothing behind it. */
  leave?: 'back' | 'close' | 'none';
  onLeave?(): void;
  /** Controls at the right. */
  children?: ReactNode;
}

export function PageHeader({
  title,
  subtitle,
  leave = 'back',
  onLeave = leavePage,
  children,
}: PageHeaderProps): ReactElement {
  return (
    <View className="min-h-13 flex-row items-center gap-1 border-b border-border px-1">
      {leave === 'none' ? (
        <View className="w-2" />
      ) : (
        <IconButton icon={leave} label={leave === 'back' ? 'Back' : 'Close'} color="foreground" onPress={onLeave} />
      )}
      <View className="flex-1 py-1">
        <Text role="heading" variant={subtitle ? 'label' : 'title'} numberOfLines={1} ellipsizeMode="middle">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="mono" tone="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
