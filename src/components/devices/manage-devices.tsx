import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { PageHeader } from '@/components/layout/page-header';
import { SettingGroup, SettingRow } from '@/components/settings/rows';
import { Banner } from '@/components/ui/banner';
import { ConfirmSheet, MenuRow, Sheet } from '@/components/ui/sheet';
import { useDeviceRefresh } from '@/hooks/useDeviceRefresh';
import { useDevices } from '@/hooks/useLogin';
import { listAddresses } from '@/lib/devices/certificates';
import type { AddressRole, Device } from '@/lib/devices/types';
import { askLogin, askTrust } from '@/stores/connecting';
import { getEngine } from '@/stores/engine';

import { ADD_BY_ADDRESS, SEARCH_NETWORK } from './adding';
import { DeviceRow } from './device-row';
import { useLossWarning } from './losses';

const ROLE_LABELS: Record<AddressRole, string> = { local: 'Local', remote: 'Remote', media: 'Media server' };

function UnlinkSheet({ device, onClose }: { device: Device; onClose(): void }): ReactElement {
  return (
    <ConfirmSheet
      title={`Unlink ${device.name}?`}
      message={`${useLossWarning([device])}Its password and cached files are erased here. Nothing changes on the device itself.`}
      confirmLabel="Unlink"
      onConfirm={() => getEngine().devices.unlink(device.id)}
      onClose={onClose}
    />
  );
}

export function ManageDevices(): ReactElement {
  const devices = useDevices();
  const { error } = useDeviceRefresh();
  const [menuFor, setMenuFor] = useState<Device | null>(null);
  const [unlinking, setUnlinking] = useState<Device | null>(null);
  const fromMenu = (action: () => void) => (): void => {
    setMenuFor(null);
    action();
  };
  return (
    <View className="flex-1">
      <PageHeader title="Manage devices" />
      {error && <Banner tone="error" message={error.message} />}
      <ScrollView contentContainerClassName="pb-8">
        {devices.map((device) => (
          <DeviceRow key={device.id} device={device} accessory="more" onPress={() => setMenuFor(device)} />
        ))}
        <SettingGroup title="Add a device">
          <SettingRow {...SEARCH_NETWORK} />
          <SettingRow {...ADD_BY_ADDRESS} />
        </SettingGroup>
      </ScrollView>
      {menuFor && (
        <Sheet
          title={menuFor.name}
          subtitle={listAddresses(menuFor.addresses)
            .map(({ role, url }) => `${ROLE_LABELS[role]}: ${url}`)
            .join('\n')}
          onClose={() => setMenuFor(null)}
        >
          <MenuRow
            icon="user"
            label={menuFor.user && !menuFor.passwordRefused ? 'Switch user' : 'Sign in'}
            onPress={fromMenu(() => askLogin(menuFor.id))}
          />
          <MenuRow icon="shield" label="Review certificate" onPress={fromMenu(() => askTrust(menuFor.id))} />
          <MenuRow danger icon="unlink" label="Unlink" onPress={fromMenu(() => setUnlinking(menuFor))} />
        </Sheet>
      )}
      {unlinking && <UnlinkSheet device={unlinking} onClose={() => setUnlinking(null)} />}
    </View>
  );
}
