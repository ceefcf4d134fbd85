import { useRef, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useAction } from '@/hooks/useAction';
import { checkName } from '@/lib/files/names';

interface NameSheetProps {
  title: string;
  submitLabel: string;
  initialName?: string;
  onSubmit(name: string): Promise<void>;
  onClose(): void;
}

/** Asks for a name. On a failure it stays open, with the text as typed. */
export function NameSheet({ title, submitLabel, initialName = '', onSubmit, onClose }: NameSheetProps): ReactElement {
  const typed = useRef(initialName);
  const { run, busy, error } = useAction();
  const submit = (): void =>
    void run(async () => {
      if (!initialName || typed.current !== initialName) await onSubmit(checkName(typed.current));
      onClose();
    });
  return (
    <Sheet form title={title} onClose={onClose}>
      <TextField
        label="Name"
        autoFocus
        defaultValue={initialName}
        error={error?.message}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={(text) => (typed.current = text)}
        onSubmitEditing={submit}
      />
      <Button label={submitLabel} busy={busy} onPress={submit} />
    </Sheet>
  );
}
