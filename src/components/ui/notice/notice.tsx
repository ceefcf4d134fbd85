import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Button, type ButtonProps } from '../button';
import { Icon, type IconName } from '../icon';
import { Text } from '../text';

interface NoticeProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: 'neutral' | 'error';
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

/** An empty or failed state that says what to do next. It fills the space that it is given. */
export function Notice({ icon, title, message, tone = 'neutral', action, secondaryAction }: NoticeProps): ReactElement {
  const failed = tone === 'error';
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center px-8 py-10">
      <View className={`mb-4 size-14 items-center justify-center rounded-xl ${failed ? 'bg-error/10' : 'bg-subtle'}`}>
        <Icon name={icon} size={26} color={failed ? 'error-ink' : 'muted-foreground'} />
      </View>
      <View role={failed ? 'alert' : undefined} className="w-full max-w-80 gap-1.5">
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text variant="caption" tone="muted" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {(action || secondaryAction) && (
        <View className="mt-6 w-full max-w-64 gap-3">
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="outline" {...secondaryAction} />}
        </View>
      )}
    </ScrollView>
  );
}
