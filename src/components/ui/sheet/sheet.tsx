import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../icon-button';
import { Text } from '../text';
import { useOpenSheets } from './sheet-host';

const MAX_WIDTH = 560;
const SPRING = { damping: 40, stiffness: 420, mass: 1, overshootClamping: true };

interface SheetProps {
  title: string;
  subtitle?: string;
  /** It was dismissed: stop rendering it. */
  onClose(): void;
  /** For forms: adds side padding, and a stray tap or swipe no longer discards what was typed. */
  form?: boolean;
  children: ReactNode;
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} className="pointer-events-none rounded-t-[26px] bg-card" />;
}

function Grabber(): ReactElement {
  return <View className="mb-1 mt-2 h-1 w-9 self-center rounded-full bg-border" />;
}

function backdropThat(pressBehavior: 'close' | 'none'): (props: BottomSheetBackdropProps) => ReactElement {
  return function Backdrop(props) {
    return (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.4}
        pressBehavior={pressBehavior}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
      />
    );
  };
}
const ClosingBackdrop = backdropThat('close');
const FixedBackdrop = backdropThat('none');

/** Open for as long as it is rendered. Its children are drawn outside the navigator, so they use `router`, not its hooks. */
export function Sheet({ title, subtitle, onClose, form = false, children }: SheetProps): ReactElement {
  const sheet = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();

  useEffect(() => {
    Keyboard.dismiss();
    useOpenSheets.setState(({ count }) => ({ count: count + 1 }));
    return () => useOpenSheets.setState(({ count }) => ({ count: count - 1 }));
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      sheet.current?.close();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <View role="dialog" aria-modal aria-label={title} onAccessibilityEscape={onClose} className="absolute inset-0">
        <BottomSheet
          ref={sheet}
          onClose={onClose}
          enablePanDownToClose={!form}
          enableContentPanningGesture={!form}
          animationConfigs={SPRING}
          topInset={insets.top}
          maxDynamicContentSize={height - insets.top - 32}
          keyboardBlurBehavior="restore"
          backdropComponent={form ? FixedBackdrop : ClosingBackdrop}
          backgroundComponent={Background}
          handleComponent={Grabber}
          style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View className="flex-row items-start gap-2 pb-2 pl-5 pr-2">
              <View className="flex-1 pt-2.5">
                <Text role="heading" variant="title" numberOfLines={4}>
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="caption" tone="muted">
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
            <View className={form ? 'gap-4 px-5 pt-2' : undefined} style={{ paddingBottom: insets.bottom + 16 }}>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
}
