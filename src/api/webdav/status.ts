import { AppError } from '@/lib/errors';

const REASONS: Record<number, string> = {
  413: 'The device does not accept a file this large.',
  414: 'This path is too long for the device.',
  423: 'This item is locked on the device.',
  429: 'The device is refusing requests for now. Try again later.',
  502: "The device's file service is not answering.",
  503: 'The device is busy or starting up. Try again later.',
  504: "The device's file service is not answering.",
};

/** What a status means, where the method gives it no meaning of its own. */
export function errorOfStatus(status: number): AppError {
  if (status === 401 || status === 403) return new AppError('forbidden');
  if (status === 404 || status === 410) return new AppError('not-found');
  if (status === 507) return new AppError('device-full');
  if (status >= 300 && status < 400) {
    return new AppError(
      'not-webdav',
      "This address redirects elsewhere, perhaps to a sign-in page. Use the device's WebDAV address.",
    );
  }
  return new AppError('device-error', REASONS[status] ?? `The device could not do this (HTTP ${status}).`);
}
