import { isIoError } from '@/platform/types';

const MESSAGES = {
  'not-secure': 'Connection not secure',
  forbidden: "Your account can't access this folder",
  'device-full': 'Device full',
  'phone-full': 'Not enough space on phone',
  'account-unreachable': "Can't reach the account service",
  'account-refused': 'The account service refused the sign-in.',
  'session-expired': 'Your session has expired. Sign in again.',
  unreachable: "Can't reach the device",
  interrupted: 'The connection to the device was interrupted.',
  'local-network-denied': 'Homeshelf is not allowed on the local network. Allow it in system settings.',
  'login-refused': 'The device refused this user name or password.',
  'login-needed': 'Sign in to this device first.',
  'plain-http': 'This address uses plain HTTP. Homeshelf connects only over HTTPS.',
  'not-webdav': 'This address does not answer as a WebDAV server.',
  malformed: 'The device sent a reply that could not be read.',
  'too-large': 'The device sent a reply that is too large.',
  'device-error': 'The device could not do this.',
  'not-found': 'This item is no longer on the device.',
  exists: 'An item with this name already exists.',
  changed: 'This file has changed on the device.',
  'not-cached': "The rest of this file isn't on the phone, and the device can't be reached.",
  'source-missing': 'The file is no longer on the phone.',
  'invalid-input': 'This value is not valid.',
  'newer-data': 'This data was saved by a newer Homeshelf. Update the app to open it.',
  cancelled: 'Cancelled',
  unexpected: 'Something went wrong.',
} as const;

export type ErrorCode = keyof typeof MESSAGES;

/** A failure whose `message` is fit to show. Pass a message where the cause can be named more exactly. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string = MESSAGES[code],
  ) {
    super(message);
    this.name = 'AppError';
  }
}

export function hasCode(error: unknown, ...codes: ErrorCode[]): error is AppError {
  return error instanceof AppError && codes.includes(error.code);
}

/** The device gave no answer, so what is saved on the phone stands in for it. */
export function isOutOfReach(error: unknown): error is AppError {
  return hasCode(error, 'unreachable', 'interrupted', 'local-network-denied');
}

/** The device no longer offers this version of a file. */
export function isWithdrawn(error: unknown): error is AppError {
  return hasCode(error, 'changed', 'not-found', 'forbidden');
}

export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  if (isIoError(error, 'disk-full')) return new AppError('phone-full');
  if (isIoError(error, 'file-missing')) return new AppError('source-missing');
  return new AppError('unexpected', `Something went wrong: ${error instanceof Error ? error.message : String(error)}`);
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AppError('cancelled');
}
