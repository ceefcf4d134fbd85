import { useRef, type ReactElement } from 'react';

import { FailureBanner } from '@/components/layout/failure-banner';
import { Button } from '@/components/ui/button';
import { TextField, type TextFieldRef } from '@/components/ui/text-field';
import { useAction } from '@/hooks/useAction';
import { useForm } from '@/hooks/useForm';
import { signInForm } from '@/lib/devices/forms';
import { getEngine } from '@/stores/engine';
import { startOver } from '@/stores/navigation';

export function AccountForm(): ReactElement {
  const form = useForm(signInForm, { email: '', password: '' });
  const { run, busy, error } = useAction();
  const password = useRef<TextFieldRef>(null);

  const submit = (): void => {
    if (!form.validate()) return;
    void run(async () => {
      await getEngine().accounts.signIn(form.values.email, form.values.password);
      startOver('/onboarding/devices');
    });
  };

  return (
    <>
      <TextField
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => password.current?.focus()}
        {...form.field('email')}
      />
      <TextField
        ref={password}
        label="Password"
        secureTextEntry
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
        {...form.field('password')}
      />
      <FailureBanner error={error} />
      <Button label="Sign in" busy={busy} onPress={submit} className="mt-2" />
    </>
  );
}
