import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { ADD_BY_ADDRESS } from '@/components/devices/adding';
import { DeviceTile } from '@/components/devices/device-row';
import { PageHeader } from '@/components/layout/page-header';
import { ActionBar, Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { FileRow } from '@/components/ui/file-row';
import { Notice } from '@/components/ui/notice';
import { Spinner } from '@/components/ui/spinner';
import { useDiscovery } from '@/hooks/useDiscovery';
import { OPEN_SYSTEM_SETTINGS } from '@/stores/system';

const NOTHING_FOUND = {
  searching: { title: 'Searching…', message: 'Looking for storage devices on this Wi-Fi network.' },
  quiet: {
    title: 'No devices found',
    message:
      'Check that WebDAV over HTTPS is on, and that the phone is on the same network. Many devices do not announce themselves: add those by address.',
  },
  denied: {
    title: 'Local network access is off',
    message: 'Homeshelf needs it to find and reach a device at home. Allow it in system settings.',
  },
  failed: { title: "Couldn't search this network", message: 'Try again, or add the device by its address.' },
};

export function LocalSearch(): ReactElement {
  const { found, status, restart } = useDiscovery();
  const wayOn = status === 'denied' ? OPEN_SYSTEM_SETTINGS : { label: 'Search again', onPress: restart };
  return (
    <Screen>
      <PageHeader title="Local network">
        {status === 'searching' && (
          <View className="px-3">
            <Spinner label="Searching" />
          </View>
        )}
      </PageHeader>
      {found.length === 0 ? (
        <Notice
          icon="wifi"
          tone={status === 'denied' || status === 'failed' ? 'error' : 'neutral'}
          {...NOTHING_FOUND[status]}
          action={status === 'searching' ? undefined : wayOn}
        />
      ) : (
        <ScrollView>
          {found.map(({ name, address }) => (
            <FileRow
              key={address}
              kind="folder"
              leading={<DeviceTile />}
              name={name}
              detail={address}
              onPress={() => router.push({ pathname: '/onboarding/address', params: { name, address } })}
            />
          ))}
        </ScrollView>
      )}
      <ActionBar>
        <Button variant="outline" {...ADD_BY_ADDRESS} />
      </ActionBar>
    </Screen>
  );
}
