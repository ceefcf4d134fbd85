import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { hideToast, toasts } from '@/stores/toast';

import { Icon } from '../icon';
import { Text } from '../text';

const CLEAR_OF_MINI_PLAYER = 80;

/** Shows the latest `showToast` or `showFailure`. Mounted once, above everything else; touches pass through it. */
export function ToastHost(): ReactElement | null {
  const toast = useStore(toasts, (state) => state.current);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hideToast, toast.failed ? 7000 : 3000);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View
      className="absolute inset-x-4 items-center"
      style={{ bottom: insets.bottom + CLEAR_OF_MINI_PLAYER, pointerEvents: 'none' }}
    >
      <View
        role={toast.failed ? 'alert' : 'status'}
        className="max-w-full flex-row items-center gap-2.5 rounded-xl bg-foreground px-4 py-3"
      >
        <Icon name={toast.failed ? 'alert' : 'check'} size={18} color="background" />
        <Text variant="caption" tone="inverse" className="shrink">
          {toast.text}
        </Text>
      </View>
    </View>
  );
}
