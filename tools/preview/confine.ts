import { isAbsolute, resolve, sep } from 'node:path';

import { IoError } from '@/platform/types';

/** Returns the path, normalised, if it lies in one of the folders. Nothing that a page can do makes a link. */
export function confine(path: unknown, folders: string[]): string {
  const resolved = typeof path === 'string' && isAbsolute(path) ? resolve(path) : '';
  if (folders.some((folder) => resolved === folder || resolved.startsWith(folder + sep))) return resolved;
  throw new IoError('io', "This path is outside the preview's data folder.");
}
