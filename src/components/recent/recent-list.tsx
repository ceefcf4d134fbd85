import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ListCell } from '@/components/layout/list-cell';
import { EntryMenu } from '@/components/browser/entry-menu';
import { MarkIcon } from '@/components/browser/mark-icon';
import { Thumbnail } from '@/components/browser/thumbnail';
import { MARK_LABELS } from '@/components/browser/wording';
import { formatAgo, formatDuration, formatSize, joinFacts } from '@/components/format';
import { TabHeading } from '@/components/layout/list-headings';
import { FileRow } from '@/components/ui/file-row';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Progress } from '@/components/ui/progress';
import { useActiveDevice, useLogin } from '@/hooks/useLogin';
import { useMark } from '@/hooks/useMark';
import type { RecentItem } from '@/lib/content/types';
import { parentOf, sameLogin, type Entry } from '@/lib/entry';
import { openFolder } from '@/stores/browsing';
import { getEngine } from '@/stores/engine';
import { openEntry } from '@/stores/opening';

/** The newest item comes in at the top, where it should be seen. */
const FOLLOWS_TOP = { disabled: true };

interface RecentRowProps {
  item: RecentItem;
  offline: boolean;
  onOpen(entry: Entry): void;
  onMenu(entry: Entry): void;
}

function RecentRow({ item: { entry, viewedAt, resume }, offline, onOpen, onMenu }: RecentRowProps): ReactElement {
  const mark = useMark(entry);
  const detail = resume
    ? `Resume at ${formatDuration(resume.positionSeconds)} of ${formatDuration(resume.durationSeconds)}`
    : joinFacts(formatAgo(viewedAt), formatSize(entry.sizeBytes));
  return (
    <FileRow
      name={entry.name}
      kind={entry.kind}
      detail={detail}
      label={[entry.name, detail, MARK_LABELS[mark]].filter(Boolean).join(', ')}
      mark={mark === 'none' ? null : <MarkIcon mark={mark} />}
      leading={<Thumbnail entry={entry} mode="cached" />}
      trailing={<IconButton icon="more" label={`More for ${entry.name}`} onPress={() => onMenu(entry)} />}
      dimmed={offline && mark === 'none'}
      onPress={() => onOpen(entry)}
      onLongPress={() => onMenu(entry)}
    >
      {resume && (
        <View className="pt-1" aria-hidden>
          <Progress label="Watched" fraction={resume.positionSeconds / resume.durationSeconds} />
        </View>
      )}
    </FileRow>
  );
}

export function RecentList(): ReactElement {
  const login = useLogin();
  const offline = useActiveDevice()?.reachability === 'offline';
  const all = useStore(getEngine().content.recents, (state) => state.items);
  const items = useMemo(() => all.filter(({ entry }) => login && sameLogin(entry, login)), [all, login]);
  const [menuEntry, setMenuEntry] = useState<Entry | null>(null);

  const open = (entry: Entry): void =>
    openEntry(
      entry,
      items.map((item) => item.entry),
      { recheck: true },
    );
  const showFolder = (entry: Entry): void => {
    openFolder(entry, parentOf(entry.path));
    router.navigate('/browse');
  };

  return (
    <View className="flex-1">
      {items.length === 0 ? (
        <Notice
          icon="recent"
          title="Nothing viewed yet"
          message="What you open shows up here, and reopens from the phone without another download."
          action={{ label: 'Browse files', onPress: () => router.navigate('/browse') }}
        />
      ) : (
        <FlashList
          CellRendererComponent={ListCell}
          data={items}
          ListHeaderComponent={<TabHeading title="Recent" />}
          keyExtractor={({ entry }) => entry.path}
          maintainVisibleContentPosition={FOLLOWS_TOP}
          renderItem={({ item }) => <RecentRow item={item} offline={offline} onOpen={open} onMenu={setMenuEntry} />}
        />
      )}
      {menuEntry && (
        <EntryMenu
          entry={menuEntry}
          offline={offline}
          onOpen={open}
          onShowFolder={() => showFolder(menuEntry)}
          onClose={() => setMenuEntry(null)}
        />
      )}
    </View>
  );
}
