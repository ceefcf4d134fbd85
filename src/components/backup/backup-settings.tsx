import { router, useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { formatAgo, formatCount } from '@/components/format';
import { PageHeader } from '@/components/layout/page-header';
import { ChoiceRow, SettingGroup, SettingRow, SwitchRow } from '@/components/settings/rows';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { MenuRow, Sheet } from '@/components/ui/sheet';
import { useAction } from '@/hooks/useAction';
import { useDevices } from '@/hooks/useLogin';
import type { BackupState } from '@/lib/backup/types';
import { getEngine } from '@/stores/engine';
import { OPEN_SYSTEM_SETTINGS } from '@/stores/system';
import { showFailure } from '@/stores/toast';

const NETWORKS = { wifi: 'Wi-Fi only', wifiCellular: 'Wi-Fi + cellular' };

const chooseFolder = (): void => router.push('/settings/backup-folder');

function BackupBanners({ access, error }: BackupState): ReactElement {
  if (access === 'denied') {
    return (
      <Banner
        tone="error"
        message="Photo access is off. Allow it in system settings to back up."
        action={OPEN_SYSTEM_SETTINGS}
      />
    );
  }
  return (
    <>
      {access === 'limited' && (
        <Banner
          tone="info"
          message="Photo access is limited, so only the photos that you selected are backed up."
          action={OPEN_SYSTEM_SETTINGS}
        />
      )}
      {error ? <Banner tone="error" message={error} /> : null}
    </>
  );
}

export function BackupSettings(): ReactElement {
  const { backup } = getEngine();
  const state = useStore(backup.state);
  const { enabled, everEnabled, destination, lastRunAt } = state;
  const device = useDevices().find(({ id }) => id === destination?.deviceId);
  const focused = useIsFocused();
  const manualRun = useAction();
  /** The switch was pressed, and waits for a folder and for the choice of where to start. */
  const [starting, setStarting] = useState(false);

  const enable = (includeExisting: boolean): void => {
    setStarting(false);
    backup.enable(includeExisting).catch(showFailure);
  };
  const toggle = (on: boolean): void => {
    if (!on) return void backup.disable().catch(showFailure);
    if (destination && everEnabled) return enable(false);
    setStarting(true);
    if (!destination) chooseFolder();
  };

  return (
    <View className="flex-1">
      <PageHeader title="Camera roll backup" />
      <BackupBanners {...state} />
      <ScrollView contentContainerClassName="pb-8">
        <SettingGroup
          title="Backup"
          footnote="Photos are filed by year and month. Backup runs while Homeshelf is open, and in the background when the system allows."
        >
          <SwitchRow label="Back up camera roll" on={enabled} onChange={toggle} />
          <SettingRow label="Device" value={device?.name ?? 'Choose'} onPress={chooseFolder} />
          <SettingRow label="Folder" value={destination?.path ?? 'Choose'} onPress={chooseFolder} />
          <ChoiceRow
            label="Network"
            value={state.network}
            choices={['wifi', 'wifiCellular'] as const}
            describe={(network) => NETWORKS[network]}
            onChange={(network) => backup.configure({ network }).catch(showFailure)}
          />
          <SwitchRow
            label="Include videos"
            on={state.includeVideos}
            onChange={(includeVideos) => backup.configure({ includeVideos }).catch(showFailure)}
          />
        </SettingGroup>
        <SettingGroup title="Status">
          <SettingRow
            label="Last run"
            value={state.running ? 'Running' : lastRunAt === null ? 'Never' : formatAgo(lastRunAt)}
          />
          <SettingRow label="Pending" value={formatCount(state.pendingCount)} />
          <SettingRow label="Backed up" value={formatCount(state.backedUpCount)} />
        </SettingGroup>
        <Button
          label="Back up now"
          icon="backup"
          disabled={!enabled}
          busy={manualRun.busy}
          onPress={() => manualRun.run(() => backup.run())}
          className="mx-4 mt-5"
        />
      </ScrollView>
      {starting && destination && focused && (
        <Sheet title="What should be backed up?" onClose={() => setStarting(false)}>
          <MenuRow
            icon="image"
            label="Include existing"
            detail="Everything in the camera roll, and all that is added."
            onPress={() => enable(true)}
          />
          <MenuRow icon="add" label="Only new" detail="What is added from now on." onPress={() => enable(false)} />
        </Sheet>
      )}
    </View>
  );
}
