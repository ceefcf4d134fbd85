import { PortalProvider } from '@gorhom/portal';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

export const useOpenSheets = create(() => ({ count: 0 }));

/** Draws sheets above the navigator, and hides what they cover from screen readers. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const covered = useOpenSheets((state) => state.count > 0);
  return (
    <PortalProvider>
      <View className="flex-1" collapsable={false} aria-hidden={covered}>
        {children}
      </View>
    </PortalProvider>
  );
}
