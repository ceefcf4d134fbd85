import { memo, type ReactElement } from 'react';

import { formatDate, formatSize, joinFacts } from '@/components/format';
import { FileRow } from '@/components/ui/file-row';
import { IconButton } from '@/components/ui/icon-button';
import { useLacksSavedListing } from '@/hooks/useLacksSavedListing';
import { useMark } from '@/hooks/useMark';
import type { Entry } from '@/lib/entry';

import { MarkIcon } from './mark-icon';
import { Thumbnail } from './thumbnail';
import { MARK_LABELS } from './wording';

interface EntryRowProps {
  entry: Entry;
  offline: boolean;
  dlnaEnabled: boolean | null;
  onOpen(entry: Entry): void;
  onMenu(entry: Entry): void;
}

export const EntryRow = memo(function EntryRow({
  entry,
  offline,
  dlnaEnabled,
  onOpen,
  onMenu,
}: EntryRowProps): ReactElement {
  const { name, kind } = entry;
  const mark = useMark(entry);
  const unlisted = useLacksSavedListing(offline && kind === 'folder' ? entry : null);
  const outOfReach = kind === 'folder' ? unlisted : offline && mark === 'none';
  const unshared = kind === 'audio' && dlnaEnabled === false && (mark === 'none' || mark === 'partial');
  const obstacle = outOfReach ? 'Not available offline' : unshared ? 'Streaming is off' : null;
  const detail = joinFacts(formatSize(entry.sizeBytes), formatDate(entry.modifiedAt));
  return (
    <FileRow
      name={name}
      kind={kind}
      detail={detail}
      label={[name, detail, kind === 'folder' && 'Folder', MARK_LABELS[mark], obstacle].filter(Boolean).join(', ')}
      mark={mark === 'none' ? null : <MarkIcon mark={mark} />}
      leading={<Thumbnail entry={entry} mode={dlnaEnabled === false ? 'off' : offline ? 'cached' : 'fetch'} />}
      trailing={<IconButton icon="more" label={`More for ${name}`} onPress={() => onMenu(entry)} />}
      dimmed={obstacle !== null}
      onPress={() => onOpen(entry)}
      onLongPress={() => onMenu(entry)}
    />
  );
});
