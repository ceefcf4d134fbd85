import type { Mark } from '@/lib/content/types';

export const SHARING_NEEDED = 'Thumbnails and music streaming need media sharing on this folder.';

export const MARK_LABELS: Record<Mark, string | null> = {
  none: null,
  partial: 'Partly cached',
  cached: 'Cached',
  offline: 'Kept offline',
};
