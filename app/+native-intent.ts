import { isShareLink } from '@/platform/phone/share-link';

/** The root layout opens Share-in once the files are in the inbox, so a share's link leaves the screen as it is. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!isShareLink(path)) return path;
  return initial ? '/' : null;
}
