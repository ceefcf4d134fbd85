import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import type { VariantProps } from 'tailwind-variants';

import { textStyles } from './text.styles';

export function Text({
  variant,
  tone,
  className,
  ...props
}: TextProps & VariantProps<typeof textStyles>): ReactElement {
  return <NativeText className={textStyles({ variant, tone, className })} {...props} />;
}
