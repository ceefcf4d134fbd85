import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { FailureBanner } from '@/components/layout/failure-banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useAction } from '@/hooks/useAction';
import { useForm } from '@/hooks/useForm';
import { loginForm } from '@/lib/devices/forms';
import type { Device } from '@/lib/devices/types';
import { AppError } from '@/lib/errors';
import { getEngine } from '@/stores/engine';

import { LoginFields } from './login-fields';

export interface PromptSheetProps {
  device: Device;
  onAnswered(): void;
  onClose(): void;
}

function reasonFor({ user, passwordRefused }: Device): string {
  if (passwordRefused) return 'The device no longer accepts the saved password.';
  return user
    ? `Now signed in as ${user}. Each user sees only their own files.`
    : 'Use your account on the device itself.';
}

export function LoginSheet({ device, onAnswered, onClose }: PromptSheetProps): ReactElement {
  const [opened] = useState(device);
  const form = useForm(loginForm, { user: opened.passwordRefused ? (opened.user ?? '') : '', password: '' });
  const { run, busy, error: failure } = useAction();
  const error = failure ?? (device.notSecure ? new AppError('not-secure') : null);

  const submit = (): void => {
    if (!form.validate()) return;
    void run(async () => {
      await getEngine().devices.logIn(device.id, form.values.user, form.values.password);
      onAnswered();
    });
  };
  const manage = (): void => {
    onClose();
    router.navigate('/settings/devices');
  };

  return (
    <Sheet form title={`Sign in to ${device.name}`} subtitle={reasonFor(opened)} onClose={onClose}>
      <LoginFields form={form} onSubmit={submit} />
      <FailureBanner error={error} />
      <Button label="Connect" busy={busy} onPress={submit} />
      {error?.code === 'not-secure' && <Button variant="outline" label="Manage devices" onPress={manage} />}
    </Sheet>
  );
}
