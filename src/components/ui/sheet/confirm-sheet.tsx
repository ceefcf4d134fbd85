import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '@/hooks/useAction';

import { Banner } from '../banner';
import { Button } from '../button';
import { Text } from '../text';
import { Sheet } from './sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** The sheet closes once this resolves, and shows why it rejects. */
  onConfirm(): Promise<unknown> | void;
  onClose(): void;
  /** Holds the confirmation back, as while the message is still being worked out. */
  disabled?: boolean;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  disabled,
}: ConfirmSheetProps): ReactElement {
  const { run, busy, error } = useAction();
  const confirm = async (): Promise<void> => {
    await onConfirm();
    onClose();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <View className="gap-3 px-5">
        <Text tone="muted" className="pb-2">
          {message}
        </Text>
        {error && <Banner inset tone="error" message={error.message} />}
        <Button variant="danger" label={confirmLabel} busy={busy} disabled={disabled} onPress={() => run(confirm)} />
        <Button variant="outline" label="Cancel" onPress={onClose} />
      </View>
    </Sheet>
  );
}
