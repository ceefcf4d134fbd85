import { FlashList, type FlashListRef, type ListRenderItem, type ViewToken } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';

import { ListCell } from '@/components/layout/list-cell';
import { useOpeningPrefetch } from '@/hooks/useOpeningPrefetch';
import type { Entry, Place } from '@/lib/entry';
import { markScroll, scrollMarkOf } from '@/stores/browsing';
import { useToken } from '@/styles/colors';

import { EntryRow } from './entry-row';

const VIEWABILITY = { itemVisiblePercentThreshold: 50, minimumViewTime: 0 };
/** FlashList otherwise fills its first screen in several passes, each with its own layout. */
const FIRST_PASS = { initialDrawBatchSize: 12 };
const FILLS_SCREEN = { flexGrow: 1 };

const keyOf = (entry: Entry): string => entry.path;
const typeOf = (entry: Entry): string => (entry.kind === 'folder' ? 'folder' : 'file');

/** Where the list stood when this folder was last left. */
function startOf(place: Place, rows: Entry[]): { index: number; viewOffset: number } | undefined {
  const mark = scrollMarkOf(place);
  const index = mark ? rows.findIndex((row) => row.path === mark.path) : -1;
  return mark && index >= 0 ? { index, viewOffset: mark.offset } : undefined;
}

interface EntryListProps {
  place: Place;
  rows: Entry[];
  offline: boolean;
  dlnaEnabled: boolean | null;
  empty: ReactElement;
  onRefresh(): Promise<void>;
  onOpen(entry: Entry): void;
  onMenu(entry: Entry): void;
}

export function EntryList(props: EntryListProps): ReactElement {
  const { place, rows, offline, dlnaEnabled, empty, onRefresh, onOpen, onMenu } = props;
  const list = useRef<FlashListRef<Entry>>(null);
  const [start] = useState(() => startOf(place, rows));
  const [pulled, setPulled] = useState(false);
  const [scrolled, setScrolled] = useState(start !== undefined && start.index + start.viewOffset > 0);
  const prefetch = useOpeningPrefetch();
  const spinnerColor = useToken('accent');
  const spinnerGround = useToken('card');

  useFocusEffect(useCallback(() => (offline ? undefined : prefetch.start()), [prefetch, offline]));

  const renderItem = useCallback<ListRenderItem<Entry>>(
    ({ item }) => <EntryRow entry={item} offline={offline} dlnaEnabled={dlnaEnabled} onOpen={onOpen} onMenu={onMenu} />,
    [offline, dlnaEnabled, onOpen, onMenu],
  );
  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Entry>[] }) => prefetch.show(viewableItems.map(({ item }) => item)),
    [prefetch],
  );

  function onScroll(): void {
    if (!list.current) return;
    const top = list.current.getAbsoluteLastScrollOffset();
    const index = list.current.getFirstVisibleIndex();
    const [row, layout] = [rows[index], list.current.getLayout(index)];
    if (row && layout) markScroll(place, { path: row.path, offset: Math.max(0, top - layout.y) });
    setScrolled(top > 0);
  }

  function pull(): void {
    setPulled(true);
    void onRefresh().then(() => setPulled(false));
  }

  return (
    <FlashList
      CellRendererComponent={ListCell}
      ref={list}
      testID="entries"
      data={rows}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={typeOf}
      overrideProps={FIRST_PASS}
      initialScrollIndex={start?.index}
      initialScrollIndexParams={start}
      // Rows hold still through a refresh, except at the very top, where a new first row should be seen.
      maintainVisibleContentPosition={{ disabled: !scrolled }}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={onViewableItemsChanged}
      onScroll={onScroll}
      refreshControl={
        <RefreshControl
          refreshing={pulled}
          onRefresh={pull}
          tintColor={spinnerColor}
          colors={[spinnerColor]}
          progressBackgroundColor={spinnerGround}
        />
      }
      ListEmptyComponent={empty}
      ListEmptyComponentStyle={FILLS_SCREEN}
      contentContainerStyle={rows.length === 0 ? FILLS_SCREEN : undefined}
    />
  );
}
