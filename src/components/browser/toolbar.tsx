import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { formatCount } from '@/components/format';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { MenuRow, Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { Place } from '@/lib/entry';
import type { SortKey, TypeFilter } from '@/lib/listings/order';
import { browsing, rearrange } from '@/stores/browsing';
import { getEngine } from '@/stores/engine';
import { showFailure, showToast } from '@/stores/toast';

import { NameSheet } from './name-sheet';

const SORT_LABELS: Record<SortKey, string> = { name: 'Name', date: 'Date', size: 'Size' };
const ORDERS: { sort: SortKey; descending: boolean; label: string }[] = [
  { sort: 'name', descending: false, label: 'Name, A to Z' },
  { sort: 'name', descending: true, label: 'Name, Z to A' },
  { sort: 'date', descending: true, label: 'Date, newest first' },
  { sort: 'date', descending: false, label: 'Date, oldest first' },
  { sort: 'size', descending: true, label: 'Size, largest first' },
  { sort: 'size', descending: false, label: 'Size, smallest first' },
];
export const FILTER_LABELS: Record<TypeFilter, string> = {
  all: 'All',
  image: 'Photos',
  video: 'Videos',
  audio: 'Music',
  document: 'Documents',
};

interface ChoiceProps {
  icon: IconName;
  label: string;
  value: string;
  active?: boolean;
  onPress(): void;
}

function Choice({ icon, label, value, active, onPress }: ChoiceProps): ReactElement {
  return (
    <Pressable
      aria-label={label}
      onPress={onPress}
      className="shrink flex-row items-center gap-1.5 rounded-[10px] px-3"
    >
      <Icon name={icon} size={16} color={active ? 'accent-ink' : 'muted-foreground'} />
      <Text variant="section" tone={active ? 'accent' : 'muted'} numberOfLines={1} className="shrink">
        {value}
      </Text>
    </Pressable>
  );
}

async function upload(picker: 'photos' | 'documents', folder: Place): Promise<void> {
  const count = await getEngine().fileActions.pickAndUpload(picker, folder);
  if (count > 0) showToast(`${formatCount(count, 'file')} added to Transfers`);
}

interface ToolbarProps {
  place: Place;
  /** How many rows show. Null while the folder loads. */
  count: number | null;
  writable: boolean;
}

export function Toolbar({ place, count, writable }: ToolbarProps): ReactElement {
  const { sort, descending, filter } = useStore(browsing, (state) => state.arrangement);
  const [sheet, setSheet] = useState<'sort' | 'filter' | 'upload' | 'folder' | null>(null);
  const order = ORDERS.find((option) => option.sort === sort && option.descending === descending);
  const close = (): void => setSheet(null);
  const closeAnd = (action: () => unknown) => (): void => {
    close();
    action();
  };

  return (
    <View className="min-h-11 flex-row items-center border-b border-border px-1">
      <Choice
        icon={descending ? 'arrow-down' : 'arrow-up'}
        label={`Sort: ${order?.label}`}
        value={SORT_LABELS[sort]}
        onPress={() => setSheet('sort')}
      />
      <Choice
        icon="filter"
        label={`Filter: ${FILTER_LABELS[filter]}`}
        value={FILTER_LABELS[filter]}
        active={filter !== 'all'}
        onPress={() => setSheet('filter')}
      />
      <View className="min-w-0 flex-1 items-end overflow-hidden">
        {count ? (
          <Text variant="mono" tone="muted" numberOfLines={1} className="hidden max-w-full pr-3 min-[380px]:flex">
            {formatCount(count, 'item')}
          </Text>
        ) : null}
      </View>
      {writable && (
        <>
          <IconButton icon="folder-add" label="New folder" onPress={() => setSheet('folder')} />
          <IconButton icon="upload" label="Upload" onPress={() => setSheet('upload')} />
        </>
      )}

      {sheet === 'sort' && (
        <Sheet title="Sort by" onClose={close}>
          {ORDERS.map((option) => (
            <MenuRow
              key={option.label}
              label={option.label}
              selected={option === order}
              onPress={closeAnd(() => rearrange({ sort: option.sort, descending: option.descending }))}
            />
          ))}
        </Sheet>
      )}
      {sheet === 'filter' && (
        <Sheet title="Show" onClose={close}>
          {(Object.keys(FILTER_LABELS) as TypeFilter[]).map((option) => (
            <MenuRow
              key={option}
              icon={option === 'all' ? 'folder' : option}
              label={FILTER_LABELS[option]}
              selected={option === filter}
              onPress={closeAnd(() => rearrange({ filter: option }))}
            />
          ))}
        </Sheet>
      )}
      {sheet === 'upload' && (
        <Sheet title="Upload to this folder" onClose={close}>
          <MenuRow
            icon="image"
            label="Photos and videos"
            onPress={closeAnd(() => upload('photos', place).catch(showFailure))}
          />
          <MenuRow icon="other" label="Files" onPress={closeAnd(() => upload('documents', place).catch(showFailure))} />
        </Sheet>
      )}
      {sheet === 'folder' && (
        <NameSheet
          title="New folder"
          submitLabel="Create"
          onSubmit={(name) => getEngine().fileActions.createFolder(place, name)}
          onClose={close}
        />
      )}
    </View>
  );
}
