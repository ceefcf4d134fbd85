import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ListCell } from '@/components/layout/list-cell';
import { NameSheet } from '@/components/browser/name-sheet';
import { FailureBanner } from '@/components/layout/failure-banner';
import { ActionBar } from '@/components/layout/screen';
import { SettingRow } from '@/components/settings/rows';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { FileRow } from '@/components/ui/file-row';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { MenuRow, Sheet } from '@/components/ui/sheet';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/useAction';
import { useFolder, type Folder } from '@/hooks/useFolder';
import { useDevices } from '@/hooks/useLogin';
import type { Device } from '@/lib/devices/types';
import { parentOf, type Place } from '@/lib/entry';
import { askLogin } from '@/stores/connecting';
import { getEngine } from '@/stores/engine';

function Subfolders({ folder, onOpen }: { folder: Folder; onOpen(path: string): void }): ReactElement {
  const { entries, error, refresh } = folder;
  if (!entries && !error)
    return (
      <View className="flex-1 overflow-hidden">
        <SkeletonRows count={4} />
      </View>
    );
  if (!entries)
    return (
      <Notice
        tone="error"
        icon="alert"
        title={error?.message ?? ''}
        secondaryAction={{ label: 'Try again', onPress: refresh }}
      />
    );
  const folders = entries.filter(({ kind }) => kind === 'folder');
  if (folders.length === 0)
    return <Notice icon="folder" title="No folders inside" message="Choose this folder, or make a new one." />;
  return (
    <FlashList
      CellRendererComponent={ListCell}
      data={folders}
      keyExtractor={({ path }) => path}
      renderItem={({ item }) => <FileRow kind="folder" name={item.name} onPress={() => onOpen(item.path)} />}
    />
  );
}

interface FolderPickerProps {
  start: Place;
  confirmLabel: string;
  /** The picker shows why this rejects. */
  onPick(folder: Place): Promise<void>;
}

/** Picks a device and a folder on it. The root cannot be picked, since most devices refuse files above a share. */
export function FolderPicker({ start, confirmLabel, onPick }: FolderPickerProps): ReactElement {
  const [place, setPlace] = useState(start);
  const [sheet, setSheet] = useState<'device' | 'new-folder' | null>(null);
  const devices = useDevices();
  const folder = useFolder(place);
  const { run, busy, error } = useAction();
  const atRoot = place.path === '/';
  const open = (path: string): void => setPlace({ ...place, path });

  const chooseDevice = ({ id, user, passwordRefused }: Device): void => {
    const enter = (): void => {
      const now = getEngine()
        .devices.state.getState()
        .devices.find((device) => device.id === id);
      if (now?.user) setPlace({ deviceId: id, user: now.user, path: '/' });
    };
    setSheet(null);
    if (user && !passwordRefused) enter();
    else askLogin(id, enter);
  };

  return (
    <View className="flex-1">
      <SettingRow
        icon="device"
        label="Device"
        value={devices.find(({ id }) => id === place.deviceId)?.name}
        onPress={() => setSheet('device')}
      />
      <View className="flex-row items-center gap-1 border-b border-border px-1">
        <IconButton
          icon="arrow-up"
          label="Up one folder"
          disabled={atRoot}
          onPress={() => open(parentOf(place.path))}
        />
        <Text variant="mono" numberOfLines={1} ellipsizeMode="head" className="flex-1">
          {atRoot ? 'Shares' : place.path}
        </Text>
        <IconButton
          icon="folder-add"
          label="New folder"
          disabled={atRoot || !folder.entries || folder.offline}
          onPress={() => setSheet('new-folder')}
        />
      </View>
      {folder.offline && <Banner icon="no-network" message="Offline" />}
      <Subfolders key={place.path} folder={folder} onOpen={open} />
      <ActionBar>
        <FailureBanner error={error} />
        {atRoot && (
          <Text variant="caption" tone="muted" className="text-center">
            Open a share to choose a folder.
          </Text>
        )}
        <Button
          label={confirmLabel}
          busy={busy}
          disabled={atRoot || !folder.entries}
          onPress={() => run(() => onPick(place))}
        />
      </ActionBar>
      {sheet === 'device' && (
        <Sheet title="Device" onClose={() => setSheet(null)}>
          {devices.map((device) => (
            <MenuRow
              key={device.id}
              icon="device"
              label={device.name}
              detail={device.user ?? 'Not signed in'}
              selected={device.id === place.deviceId}
              onPress={() => chooseDevice(device)}
            />
          ))}
        </Sheet>
      )}
      {sheet === 'new-folder' && (
        <NameSheet
          title="New folder"
          submitLabel="Create"
          onSubmit={(name) => getEngine().fileActions.createFolder(place, name)}
          onClose={() => setSheet(null)}
        />
      )}
    </View>
  );
}
