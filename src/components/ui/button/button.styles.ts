import { tv } from 'tailwind-variants';

export const buttonStyles = tv({
  base: 'flex-row items-center justify-center gap-2 rounded-[10px] py-2',
  variants: {
    variant: {
      primary: 'bg-accent',
      outline: 'border border-border bg-card',
      ghost: '',
      danger: 'bg-error-ink',
    },
    size: { md: 'min-h-12 px-5', sm: 'px-3' },
  },
});

/** What is drawn on each variant. */
export const BUTTON_INKS = {
  primary: { tone: 'onAccent', color: 'on-accent' },
  outline: { tone: 'default', color: 'foreground' },
  ghost: { tone: 'accent', color: 'accent-ink' },
  danger: { tone: 'inverse', color: 'background' },
} as const;
