import { useEffect, useState, type ReactElement } from 'react';

import { formatCount, formatDate, formatSize, joinFacts } from '@/components/format';
import { ConfirmSheet, MenuRow, Sheet } from '@/components/ui/sheet';
import { useMark } from '@/hooks/useMark';
import { parentOf, sameVersion, type Entry } from '@/lib/entry';
import { toAppError } from '@/lib/errors';
import { getEngine } from '@/stores/engine';
import { showFailure, showToast } from '@/stores/toast';

import { DetailsSheet } from './details-sheet';
import { NameSheet } from './name-sheet';
import { ShareOut } from './share-out';

interface StepProps {
  entry: Entry;
  onClose(): void;
}

function DeleteSheet({ entry, onClose }: StepProps): ReactElement {
  const { fileActions } = getEngine();
  const isFolder = entry.kind === 'folder';
  const [count, setCount] = useState<number | { failure: string } | null>(null);
  useEffect(() => {
    if (isFolder)
      fileActions.countItems(entry).then(setCount, (error) => setCount({ failure: toAppError(error).message }));
  }, [fileActions, entry, isFolder]);

  const warning = "will be deleted from the device. This can't be undone.";
  let message = `This file ${warning}`;
  if (typeof count === 'number') {
    message =
      count === 0
        ? `This empty folder ${warning}`
        : `This folder and the ${formatCount(count, 'item')} inside it ${warning}`;
  } else if (isFolder) message = count?.failure ?? 'Counting what is inside…';

  return (
    <ConfirmSheet
      title={`Delete “${entry.name}”?`}
      message={message}
      confirmLabel="Delete"
      disabled={isFolder && typeof count !== 'number'}
      onConfirm={() => fileActions.delete(entry)}
      onClose={onClose}
    />
  );
}

interface EntryMenuProps extends StepProps {
  /** Nothing on the device can be changed or fetched. */
  offline: boolean;
  /** Under Recent, where the file is outside its folder: the menu leads there instead of changing it. */
  onShowFolder?(): void;
  onOpen(entry: Entry): void;
}

/** A row's menu, and the sheets that it leads to. */
export function EntryMenu({ entry, offline, onShowFolder, onOpen, onClose }: EntryMenuProps): ReactElement {
  const { content, fileActions, offline: shelf, transfers } = getEngine();
  const [step, setStep] = useState<'rename' | 'delete' | 'details' | 'share' | null>(null);
  const mark = useMark(entry);

  if (step === 'delete') return <DeleteSheet entry={entry} onClose={onClose} />;
  if (step === 'details') return <DetailsSheet entry={entry} onClose={onClose} />;
  if (step === 'share') return <ShareOut entry={entry} onDone={onClose} />;
  if (step === 'rename') {
    const rename = (name: string): Promise<void> => fileActions.rename(entry, name);
    return (
      <NameSheet title="Rename" submitLabel="Rename" initialName={entry.name} onSubmit={rename} onClose={onClose} />
    );
  }

  const isFile = entry.kind !== 'folder';
  const kept = shelf.find(entry);
  const fetchable = !offline || mark === 'cached' || mark === 'offline';
  // Devices refuse to rename or delete a share.
  const changeable = !offline && !onShowFolder && parentOf(entry.path) !== '/';
  const finish = (action: () => unknown, done?: string) => (): void => {
    onClose();
    Promise.resolve(action()).then(() => done && showToast(done), showFailure);
  };

  return (
    <Sheet
      title={entry.name}
      subtitle={joinFacts(formatSize(entry.sizeBytes), formatDate(entry.modifiedAt))}
      onClose={onClose}
    >
      <MenuRow icon="open" label="Open" onPress={finish(() => onOpen(entry))} />
      {onShowFolder && <MenuRow icon="folder" label="Show in folder" onPress={finish(onShowFolder)} />}
      {isFile && !(kept && sameVersion(kept.entry, entry)) && (
        <MenuRow
          icon="offline"
          label={kept ? 'Update offline copy' : 'Download for offline'}
          onPress={finish(() => transfers.keep(entry), 'Download added to Transfers')}
        />
      )}
      {isFile && <MenuRow icon="share" label="Share" disabled={!fetchable} onPress={() => setStep('share')} />}
      {changeable && <MenuRow icon="rename" label="Rename" onPress={() => setStep('rename')} />}
      <MenuRow icon="info" label="Details" onPress={() => setStep('details')} />
      {(mark === 'cached' || mark === 'partial' || onShowFolder) && (
        <MenuRow
          icon="eraser"
          label={onShowFolder ? 'Remove from Recent and cache' : 'Remove from cache'}
          onPress={finish(() => content.remove(entry), 'Removed')}
        />
      )}
      {changeable && <MenuRow danger icon="delete" label="Delete" onPress={() => setStep('delete')} />}
    </Sheet>
  );
}
