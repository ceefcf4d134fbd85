import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { Notice } from '@/components/ui/notice';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useFolder, type Folder } from '@/hooks/useFolder';
import { isStreamed, type Entry, type Place } from '@/lib/entry';
import { AppError } from '@/lib/errors';
import { arrange } from '@/lib/listings/order';
import { browsing, openFolder, rearrange } from '@/stores/browsing';
import { getEngine } from '@/stores/engine';
import { openEntry } from '@/stores/opening';
import { showFailure } from '@/stores/toast';

import { Breadcrumb } from './breadcrumb';
import { EntryList } from './entry-list';
import { EntryMenu } from './entry-menu';
import { FolderError, wayOnFrom } from './folder-error';
import { FILTER_LABELS, Toolbar } from './toolbar';
import { SHARING_NEEDED } from './wording';

/** A saved listing arrives sooner than this, and should not wait for a skeleton to be drawn. */
const SKELETON_DELAY_MS = 120;
const NO_ENTRIES: Entry[] = [];

const isMedia = (entry: Entry): boolean => entry.kind === 'image' || isStreamed(entry);

function Banners({
  folder,
  place,
  showSharing,
}: {
  folder: Folder;
  place: Place;
  showSharing: boolean;
}): ReactElement | null {
  const { error, offline } = folder;
  const action = wayOnFrom(error, place) ?? { label: 'Try again', onPress: () => void folder.refresh() };
  if (offline) return <Banner icon="no-network" message="Offline" action={action} />;
  if (error) return <Banner tone="error" message={error.message} action={action} />;
  return showSharing && folder.dlnaEnabled === false ? <Banner tone="info" message={SHARING_NEEDED} /> : null;
}

function EmptyFolder({ place, hidden, writable }: { place: Place; hidden: boolean; writable: boolean }): ReactElement {
  const filter = useStore(browsing, (state) => state.arrangement.filter);
  if (hidden) {
    const action = { label: 'Show all', onPress: () => rearrange({ filter: 'all' }) };
    return <Notice icon="filter" title={`No ${FILTER_LABELS[filter].toLowerCase()} here`} secondaryAction={action} />;
  }
  if (place.path === '/') {
    return (
      <Notice icon="device" title="No shares" message="Give this account access to a shared folder on the device." />
    );
  }
  const message = writable ? 'Upload files or add a folder with the buttons above.' : undefined;
  return <Notice icon="folder" title="This folder is empty" message={message} />;
}

function LoadingRows(): ReactElement {
  const [due, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View className="flex-1 overflow-hidden">{due && <SkeletonRows />}</View>;
}

/** One folder, for as long as it is the open one. */
export function FolderView({ place }: { place: Place }): ReactElement {
  const folder = useFolder(place);
  const { entries, offline, error } = folder;
  const arrangement = useStore(browsing, (state) => state.arrangement);
  const rows = useMemo(() => (entries ? arrange(entries, arrangement) : NO_ENTRIES), [entries, arrangement]);
  const hasMedia = useMemo(() => entries?.some(isMedia) ?? false, [entries]);
  const [menuEntry, setMenuEntry] = useState<Entry | null>(null);
  const writable = place.path !== '/' && entries !== null && !offline;

  useFocusEffect(
    useCallback(
      () => (hasMedia && !offline ? getEngine().content.keepWarm(place) : undefined),
      [hasMedia, offline, place],
    ),
  );

  const open = useCallback(
    (entry: Entry): void => {
      if (entry.kind === 'folder') return openFolder(entry, entry.path);
      if (!offline) return openEntry(entry, rows);
      const isHere = (row: Entry): boolean => row.kind === entry.kind && getEngine().content.mark(row) !== 'none';
      if (isHere(entry)) openEntry(entry, rows.filter(isHere));
      else showFailure(new AppError('not-cached', "This file isn't on the phone, and the device can't be reached."));
    },
    [rows, offline],
  );

  return (
    <View className="flex-1">
      <Breadcrumb place={place} refreshing={folder.refreshing} onRefresh={() => void folder.refresh()} />
      {(entries || !error) && <Toolbar place={place} count={entries && rows.length} writable={writable} />}
      {entries && <Banners folder={folder} place={place} showSharing={place.path !== '/' || hasMedia} />}
      {entries ? (
        <EntryList
          key={Object.values(arrangement).join()}
          place={place}
          rows={rows}
          offline={offline}
          dlnaEnabled={folder.dlnaEnabled}
          empty={<EmptyFolder place={place} hidden={entries.length > 0} writable={writable} />}
          onRefresh={folder.refresh}
          onOpen={open}
          onMenu={setMenuEntry}
        />
      ) : error ? (
        <FolderError place={place} error={error} busy={folder.refreshing} onRetry={() => void folder.refresh()} />
      ) : (
        <LoadingRows />
      )}
      {menuEntry && <EntryMenu entry={menuEntry} offline={offline} onOpen={open} onClose={() => setMenuEntry(null)} />}
    </View>
  );
}
