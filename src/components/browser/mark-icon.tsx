import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import type { Mark } from '@/lib/content/types';

const LOOKS = {
  partial: { name: 'partial', color: 'muted-foreground' },
  cached: { name: 'cached', color: 'success-ink' },
  offline: { name: 'offline-fill', color: 'accent-ink' },
} as const;

export function MarkIcon({ mark }: { mark: Exclude<Mark, 'none'> }): ReactElement {
  return <Icon size={14} {...LOOKS[mark]} />;
}
