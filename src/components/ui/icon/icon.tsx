import type { ReactElement } from 'react';

import { useToken, type ColorToken } from '@/styles/colors';

import { GLYPHS, type IconName } from './glyphs';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'muted-foreground' }: IconProps): ReactElement {
  const Glyph = GLYPHS[name];
  return <Glyph width={size} height={size} fill={useToken(color)} style={{ flexShrink: 0 }} aria-hidden />;
}
