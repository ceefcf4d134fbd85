import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { Pressable as NativePressable, type PressableProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';

const pressableStyles = tv({
  base: 'min-h-11 min-w-11',
  variants: {
    feedback: { fill: 'active:bg-subtle', fade: 'active:opacity-70' },
    disabled: { true: 'opacity-45' },
  },
  defaultVariants: { feedback: 'fill' },
});

type Props = PressableProps & Pick<VariantProps<typeof pressableStyles>, 'feedback'>;

/** The base of every control: a 44 pt target that shows a press and answers with a light tick. */
export function Pressable({ feedback, className, onPress, ...props }: Props): ReactElement {
  return (
    <NativePressable
      role="button"
      className={pressableStyles({ feedback, disabled: Boolean(props.disabled), className })}
      onPress={(event) => {
        // A phone without a haptic engine rejects, and the press must still count.
        selectionAsync().catch(() => undefined);
        onPress?.(event);
      }}
      {...props}
    />
  );
}
