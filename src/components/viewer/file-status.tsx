import type { ReactElement } from 'react';
import { View } from 'react-native';

import { wayOnFrom } from '@/components/browser/folder-error';
import { formatSize } from '@/components/format';
import { Notice } from '@/components/ui/notice';
import { Progress } from '@/components/ui/progress';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import type { Entry } from '@/lib/entry';
import { isOutOfReach, type AppError } from '@/lib/errors';

export function Fetching({ entry, progress }: { entry: Entry; progress: number }): ReactElement {
  return (
    <View className="flex-1 items-center justify-center">
      {progress > 0 && entry.sizeBytes ? (
        <View className="w-48 gap-2 rounded-xl bg-background/85 p-4">
          <Progress label="Download progress" fraction={progress} />
          <Text variant="mono" tone="muted" className="text-center">
            {formatSize(progress * entry.sizeBytes)} of {formatSize(entry.sizeBytes)}
          </Text>
        </View>
      ) : (
        <Spinner size="large" />
      )}
    </View>
  );
}

export function Failed({
  entry,
  problem,
  onRetry,
}: {
  entry: Entry;
  problem: AppError;
  onRetry(): void;
}): ReactElement {
  const retry = { label: 'Try again', onPress: onRetry };
  const wayOn = wayOnFrom(problem, entry);
  const icon = problem.code === 'not-cached' || isOutOfReach(problem) ? 'no-network' : 'alert';
  return (
    <Notice tone="error" icon={icon} title={problem.message} action={wayOn ?? retry} secondaryAction={wayOn && retry} />
  );
}

export function Undecodable({ entry, onOpenWith }: { entry: Entry; onOpenWith(): void }): ReactElement {
  return (
    <Notice
      tone="error"
      icon={entry.kind}
      title={entry.kind === 'video' ? "This video can't be played here" : "This file can't be shown here"}
      message="It may be damaged, locked, or in a format that needs another app."
      action={{ label: 'Open with…', icon: 'open', onPress: onOpenWith }}
    />
  );
}
