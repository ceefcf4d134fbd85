import { useLayoutEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * Every FlashList's cell. A layout event can arrive after its row is gone, and FlashList throws on an index past the
 * end of a list that shrank, so the event goes only to the cell's present row.
 */
export function ListCell({ onLayout, ...props }: ComponentProps<typeof View>): ReactElement {
  const present = useRef<ViewProps['onLayout']>(undefined);
  useLayoutEffect(() => {
    present.current = onLayout;
    return () => {
      present.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => present.current?.(event)} />;
}
