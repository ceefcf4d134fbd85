import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { ButtonProps } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { parentOf, type Login, type Place } from '@/lib/entry';
import { hasCode, isOutOfReach, type AppError, type ErrorCode } from '@/lib/errors';
import { openFolder } from '@/stores/browsing';
import { askLogin } from '@/stores/connecting';
import { getEngine } from '@/stores/engine';
import { showFailure } from '@/stores/toast';

const EXPLANATIONS: Partial<Record<ErrorCode, { icon: IconName; message: string }>> = {
  'not-secure': {
    icon: 'lock',
    message: "The device's certificate is not the one you accepted, so nothing was sent to it.",
  },
  forbidden: { icon: 'lock', message: "The device's owner can give your account access." },
  unreachable: {
    icon: 'no-network',
    message: 'This folder has no saved listing. Check that the device is on and the phone is connected.',
  },
};

/** What mends this failure, where trying again would not. */
export function wayOnFrom(error: AppError | null, login: Login): ButtonProps | undefined {
  switch (error?.code) {
    case 'not-secure':
      return { label: 'Review certificate', onPress: () => router.navigate('/settings/devices') };
    case 'local-network-denied':
      return {
        label: 'Open system settings',
        onPress: () => void getEngine().platform.lifecycle.openSystemSettings().catch(showFailure),
      };
    case 'login-needed':
    case 'login-refused':
      return { label: 'Sign in to the device', onPress: () => askLogin(login.deviceId) };
    default:
      return undefined;
  }
}

interface FolderErrorProps {
  place: Place;
  error: AppError;
  busy: boolean;
  onRetry(): void;
}

/** A folder with no listing to show. */
export function FolderError({ place, error, busy, onRetry }: FolderErrorProps): ReactElement {
  const retry = { label: 'Try again', busy, onPress: onRetry };
  const goUp = { label: 'Go back', onPress: () => openFolder(place, parentOf(place.path)) };
  const library = { label: 'Open Offline library', onPress: () => router.navigate('/offline') };
  const leaves = place.path !== '/' && hasCode(error, 'forbidden', 'not-found');
  const wayOn = leaves ? goUp : wayOnFrom(error, place);
  return (
    <Notice
      tone="error"
      icon="alert"
      title={error.message}
      {...EXPLANATIONS[error.code]}
      action={wayOn ?? retry}
      secondaryAction={wayOn ? retry : isOutOfReach(error) ? library : undefined}
    />
  );
}
