import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { MenuRow, Sheet } from '@/components/ui/sheet';
import { useDeviceRefresh } from '@/hooks/useDeviceRefresh';
import { useActiveDevice, useDevices } from '@/hooks/useLogin';
import { openDevice } from '@/stores/connecting';

import { SEARCH_NETWORK } from './adding';
import { DeviceRow } from './device-row';

/** The header's device switcher. */
export function DeviceSheet({ onClose }: { onClose(): void }): ReactElement {
  const devices = useDevices();
  const active = useActiveDevice();
  const { error } = useDeviceRefresh();
  const closingFirst = (action: () => void) => (): void => {
    onClose();
    action();
  };
  return (
    <Sheet title="Devices" onClose={onClose}>
      {error && <Banner tone="error" message={error.message} />}
      {devices.map((device) => (
        <DeviceRow
          key={device.id}
          device={device}
          accessory={device === active ? 'check' : undefined}
          onPress={closingFirst(() => openDevice(device, () => router.navigate('/browse')))}
        />
      ))}
      <MenuRow icon="add" label="Add a device" onPress={closingFirst(SEARCH_NETWORK.onPress)} />
      <MenuRow
        icon="settings"
        label="Manage devices"
        onPress={closingFirst(() => router.navigate('/settings/devices'))}
      />
    </Sheet>
  );
}
