import * as v from 'valibot';

import { AppError, toAppError } from '@/lib/errors';
import { formatAddress, parseAddress } from '@/lib/net/address';

const NO_CONTROL_CHARACTERS = /^[^\0-\x1f\x7f]*$/;

/** Comes out normalised. Blank stays blank. */
const anyAddress = v.pipe(
  v.string(),
  v.trim(),
  v.rawTransform(({ dataset, addIssue, NEVER }) => {
    try {
      return dataset.value === '' ? '' : formatAddress(parseAddress(dataset.value));
    } catch (error) {
      addIssue({ message: toAppError(error).message });
      return NEVER;
    }
  }),
);

const password = v.pipe(v.string(), v.nonEmpty('Enter the password.'));

export const signInForm = v.object({
  email: v.pipe(
    v.string(),
    v.trim(),
    v.toLowerCase(),
    v.nonEmpty('Enter your e-mail address.'),
    v.regex(/^[^\s@]+@[^\s@]+$/, 'This is not an e-mail address.'),
  ),
  password,
});

export const loginForm = v.object({
  user: v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty('Enter the user name.'),
    v.excludes(':', 'A user name cannot hold a colon.'),
    v.regex(NO_CONTROL_CHARACTERS, 'A user name cannot hold line breaks or control characters.'),
  ),
  password,
});

export const addressForm = v.object({
  address: v.pipe(anyAddress, v.nonEmpty("Enter the device's address.")),
  remoteAddress: v.optional(anyAddress, ''),
  mediaAddress: v.optional(anyAddress, ''),
});

/** A blank `mediaAddress` means "Read media directly". */
export const newDeviceForm = v.object({
  name: v.optional(v.pipe(v.string(), v.trim(), v.maxLength(100, 'A name can have at most 100 characters.')), ''),
  ...addressForm.entries,
  ...loginForm.entries,
});

/** The first error of each field that has one. Empty for a valid form. */
export function formErrors<Form extends v.GenericSchema>(
  form: Form,
  values: v.InferInput<Form>,
): Partial<Record<keyof v.InferInput<Form>, string>> {
  const { issues = [] } = v.safeParse(form, values, { abortPipeEarly: true });
  return Object.fromEntries(issues.map((issue) => [v.getDotPath(issue), issue.message]));
}

/** The cleaned values. Throws `invalid-input` with the first error. */
export function readForm<Form extends v.GenericSchema>(form: Form, values: v.InferInput<Form>): v.InferOutput<Form> {
  const result = v.safeParse(form, values, { abortEarly: true });
  if (!result.success) throw new AppError('invalid-input', result.issues[0].message);
  return result.output;
}
