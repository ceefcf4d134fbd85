import { strFromU8, strToU8 } from 'fflate';
import { AppError } from '@/lib/errors';

/** The value of an Authorization header, in UTF-8 (RFC 7617). */
export function basicAuthorization(user: string, password: string): string {
  if (user.includes(':')) throw new AppError('invalid-input', "A user name can't hold a colon.");
  return `Basic ${btoa(strFromU8(strToU8(`${user}:${password}`), true))}`;
}
