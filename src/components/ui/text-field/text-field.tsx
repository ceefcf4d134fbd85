import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState, type ComponentRef, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { tv } from 'tailwind-variants';

import { useToken } from '@/styles/colors';

import { IconButton } from '../icon-button';
import { Text } from '../text';
import { InputInSheet } from './sheet-input';

const boxStyles = tv({
  base: 'flex-row items-center rounded-[10px] border border-outline bg-card',
  variants: { focused: { true: 'border-accent' }, invalid: { true: 'border-error' } },
});

export type TextFieldRef = ComponentRef<typeof TextInput>;

interface TextFieldProps extends Omit<TextInputProps, 'value' | 'onFocus' | 'onBlur'> {
  label: string;
  hint?: string;
  error?: string | null;
  ref?: Ref<TextFieldRef>;
}

/**
 * A labelled input, on a page or in a sheet. It takes `defaultValue` and keeps its own text:
 * a sheet draws a moment after its owner, which would make a controlled input's cursor jump.
 */
export function TextField({ label, hint, error, secureTextEntry, ...props }: TextFieldProps): ReactElement {
  const Input = useBottomSheetInternal(true) ? InputInSheet : TextInput;
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <View className="gap-1.5">
      <Text variant="section">{label}</Text>
      <View className={boxStyles({ focused, invalid: Boolean(error) })}>
        <Input
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          secureTextEntry={secureTextEntry && !revealed}
          placeholderTextColor={useToken('muted-foreground')}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          className="min-h-12 min-w-0 flex-1 px-3 font-sans text-[16px] text-foreground web:outline-none"
          {...props}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? 'eye-off' : 'eye'}
            label={revealed ? 'Hide what is typed' : 'Show what is typed'}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      {error ? (
        <Text role="alert" variant="caption" tone="error">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
