import { tv } from 'tailwind-variants';

export const textStyles = tv({
  // A name in a right-to-left script still lines up with the rows around it.
  base: 'text-left',
  variants: {
    variant: {
      display: 'font-sans-semibold text-[26px] leading-[32px]',
      title: 'font-sans-semibold text-[18px] leading-[24px]',
      label: 'font-sans-medium text-[16px] leading-[22px]',
      body: 'font-sans text-[16px] leading-[22px]',
      section: 'font-sans-medium text-[14px] leading-[20px]',
      caption: 'font-sans text-[14px] leading-[20px]',
      mono: 'font-mono text-[13px] leading-[18px]',
    },
    tone: {
      default: 'text-foreground',
      muted: 'text-muted-foreground',
      accent: 'text-accent-ink',
      error: 'text-error-ink',
      success: 'text-success-ink',
      onAccent: 'text-on-accent',
      inverse: 'text-background',
    },
  },
  defaultVariants: { variant: 'body', tone: 'default' },
});
