import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FolderPicker } from '@/components/devices/folder-picker';
import { leavePage, PageHeader } from '@/components/layout/page-header';
import { useLogin } from '@/hooks/useLogin';
import type { Place } from '@/lib/entry';
import { getEngine } from '@/stores/engine';

export function BackupFolder(): ReactElement {
  const { backup } = getEngine();
  const login = useLogin();
  const start = backup.state.getState().destination ?? (login && { ...login, path: '/' });
  const pick = async (destination: Place): Promise<void> => {
    await backup.configure({ destination });
    leavePage();
  };
  return (
    <View className="flex-1">
      <PageHeader title="Backup folder" />
      {start && <FolderPicker start={start} confirmLabel="Back up here" onPick={pick} />}
    </View>
  );
}
