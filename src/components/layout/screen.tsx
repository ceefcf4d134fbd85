import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  /** Uses a tablet's whole width, as for a photo. */
  wide?: boolean;
  children: ReactNode;
}

/** The frame of a route or a navigator: clear of the system's bars, and centred and capped on tablets. */
export function Screen({ wide, children }: ScreenProps): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 items-center bg-background"
      style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
    >
      <View className={wide ? 'w-full flex-1' : 'w-full max-w-3xl flex-1'}>{children}</View>
    </View>
  );
}

interface FormBodyProps {
  centred?: boolean;
  /** Stays in view below the fields. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrolling column of fields, directly within `Screen`, that stays above the keyboard. */
export function FormBody({ centred, footer, children }: FormBodyProps): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={useSafeAreaInsets().top} className="flex-1">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={`grow items-center p-5 ${centred ? 'justify-center' : ''}`}
      >
        <View className="w-full max-w-md gap-4">{children}</View>
      </ScrollView>
      {footer ? <ActionBar>{footer}</ActionBar> : null}
    </KeyboardAvoidingView>
  );
}

/** Holds a screen's main action at its foot. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="items-center border-t border-border px-5 py-3">
      <View className="w-full max-w-md gap-3">{children}</View>
    </View>
  );
}
