import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

/** The strip at the top of a tab: its name, a summary, and controls at the right. */
export function TabHeading({
  title,
  summary,
  children,
}: {
  title: string;
  summary?: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center border-b border-border py-1.5 pl-4 pr-1">
      <View className="flex-1">
        <Text role="heading" variant="label">
          {title}
        </Text>
        {summary ? (
          <Text variant="mono" tone="muted">
            {summary}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

/** The label above a group of rows. */
export function GroupHeading({ title, summary }: { title: string; summary?: string }): ReactElement {
  return (
    <View className="flex-row items-baseline justify-between gap-3 px-4 pb-1.5 pt-5">
      <Text role="heading" variant="section" tone="muted" className="shrink">
        {title}
      </Text>
      {summary ? (
        <Text variant="mono" tone="muted">
          {summary}
        </Text>
      ) : null}
    </View>
  );
}
