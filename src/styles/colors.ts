import { useCSSVariable } from 'uniwind';

type Hue = 'accent' | 'error' | 'success' | 'info';

export type ColorToken =
  | 'background'
  | 'card'
  | 'foreground'
  | 'muted-foreground'
  | 'muted'
  | 'subtle'
  | 'border'
  | 'outline'
  | 'on-accent'
  | Hue
  | `${Hue}-ink`;

/** A theme colour, for the few props that take no class. */
export function useToken(token: ColorToken): string {
  return String(useCSSVariable(`--color-${token}`));
}
