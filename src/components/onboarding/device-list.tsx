import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { ADD_BY_ADDRESS, SEARCH_NETWORK } from '@/components/devices/adding';
import { DeviceRow } from '@/components/devices/device-row';
import { PageHeader } from '@/components/layout/page-header';
import { Screen } from '@/components/layout/screen';
import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { MenuRow } from '@/components/ui/sheet';
import { useDeviceRefresh } from '@/hooks/useDeviceRefresh';
import { useDevices } from '@/hooks/useLogin';
import { AppError } from '@/lib/errors';
import { openDevice } from '@/stores/connecting';
import { getEngine } from '@/stores/engine';
import { startOver } from '@/stores/navigation';
import { OPEN_SYSTEM_SETTINGS } from '@/stores/system';
import { useToken } from '@/styles/colors';

export function DeviceList(): ReactElement {
  const devices = useDevices();
  const account = useStore(getEngine().accounts.state, (state) => state.account);
  const { error, refreshing, refresh } = useDeviceRefresh();
  const accent = useToken('accent');
  return (
    <Screen>
      <PageHeader title="Devices" subtitle={account?.email} leave="none">
        <IconButton icon="refresh" label="Refresh" disabled={refreshing} onPress={refresh} />
        <IconButton icon="settings" label="Settings" onPress={() => router.navigate('/settings')} />
      </PageHeader>
      {error && <Banner tone="error" message={error.message} action={{ label: 'Try again', onPress: refresh }} />}
      {devices.some((device) => device.localNetworkDenied) && (
        <Banner tone="error" message={new AppError('local-network-denied').message} action={OPEN_SYSTEM_SETTINGS} />
      )}
      {devices.length === 0 ? (
        <Notice
          icon="device"
          title={account ? 'No devices linked to this account' : 'No devices yet'}
          message="Look for a storage device on this network, or type its address."
          action={SEARCH_NETWORK}
          secondaryAction={ADD_BY_ADDRESS}
        />
      ) : (
        <ScrollView
          refreshControl={
            <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={accent} colors={[accent]} />
          }
        >
          {devices.map((device) => (
            <DeviceRow key={device.id} device={device} onPress={() => openDevice(device, () => startOver('/browse'))} />
          ))}
          <View className="py-2">
            <MenuRow {...SEARCH_NETWORK} />
            <MenuRow {...ADD_BY_ADDRESS} />
          </View>
        </ScrollView>
      )}
    </Screen>
  );
}
