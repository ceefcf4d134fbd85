import { useRef, type ReactElement } from 'react';

import { TextField, type TextFieldRef } from '@/components/ui/text-field';
import type { Form } from '@/hooks/useForm';

interface LoginFieldsProps {
  form: Form<'user' | 'password'>;
  onSubmit(): void;
}

/** The user name and password of an account on the device itself. */
export function LoginFields({ form, onSubmit }: LoginFieldsProps): ReactElement {
  const password = useRef<TextFieldRef>(null);
  return (
    <>
      <TextField
        label="User name"
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => password.current?.focus()}
        {...form.field('user')}
      />
      <TextField
        ref={password}
        label="Password"
        secureTextEntry
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={onSubmit}
        {...form.field('password')}
      />
    </>
  );
}
