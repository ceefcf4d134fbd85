import { useState } from 'react';
import type { GenericSchema } from 'valibot';

import { formErrors } from '@/lib/devices/forms';

interface FieldProps {
  defaultValue: string;
  error: string | undefined;
  onChangeText(text: string): void;
}

export interface Form<Field extends string> {
  values: Record<Field, string>;
  /** Props for the field's `TextField`. */
  field(name: Field): FieldProps;
  /** Shows each field's error, and tells whether there are none. */
  validate(): boolean;
}

/** Text fields checked by the engine's own schema. Errors appear at the first submit and clear as they are mended. */
export function useForm<Field extends string>(schema: GenericSchema, initial: Record<Field, string>): Form<Field> {
  const [values, setValues] = useState(initial);
  const [submitted, setSubmitted] = useState(false);
  const errors: Partial<Record<string, string>> = formErrors(schema, values);
  return {
    values,
    field: (name) => ({
      defaultValue: initial[name],
      error: submitted ? errors[name] : undefined,
      onChangeText: (text) => setValues((before) => ({ ...before, [name]: text })),
    }),
    validate() {
      setSubmitted(true);
      return Object.keys(errors).length === 0;
    },
  };
}
