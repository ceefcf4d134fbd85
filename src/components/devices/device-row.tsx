import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatSize, joinFacts } from '@/components/format';
import { Icon, type IconName } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Progress } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import type { Device } from '@/lib/devices/types';
import { AppError } from '@/lib/errors';

const REACHABILITY = {
  local: { label: 'Local', dot: 'bg-success' },
  remote: { label: 'Remote', dot: 'bg-info' },
  offline: { label: 'Offline', dot: 'bg-outline' },
  checking: { label: 'Checking…', dot: 'bg-muted' },
};

function problemOf({ notSecure, passwordRefused }: Device): string | null {
  if (notSecure) return new AppError('not-secure').message;
  return passwordRefused ? 'Password needed' : null;
}

function spaceOf({ freeBytes, capacityBytes }: Device): string {
  if (freeBytes === null) return 'Free space: Unknown';
  return `${formatSize(freeBytes)} free${capacityBytes ? ` of ${formatSize(capacityBytes)}` : ''}`;
}

export function DeviceTile(): ReactElement {
  return (
    <View className="size-10 items-center justify-center rounded-lg bg-subtle">
      <Icon name="device" color="accent" />
    </View>
  );
}

interface DeviceRowProps {
  device: Device;
  onPress(): void;
  /** The icon at the right. */
  accessory?: IconName;
}

export function DeviceRow({ device, onPress, accessory = 'chevron-right' }: DeviceRowProps): ReactElement {
  const { name, model, user, freeBytes, capacityBytes } = device;
  const problem = problemOf(device);
  const reach = REACHABILITY[device.reachability];
  return (
    <Pressable onPress={onPress} className="flex-row items-center gap-3 border-b border-border/60 px-4 py-3">
      <DeviceTile />
      <View className="flex-1 gap-1">
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        <View className="flex-row gap-1.5">
          <View className={`mt-1.5 size-2 rounded-full ${problem ? 'bg-error' : reach.dot}`} />
          <Text variant="caption" tone={problem ? 'error' : 'muted'} className="shrink">
            {problem ?? joinFacts(reach.label, model, user)}
          </Text>
        </View>
        {capacityBytes && freeBytes !== null ? (
          <View aria-hidden className="pt-1">
            <Progress muted label="Space used" fraction={1 - freeBytes / capacityBytes} />
          </View>
        ) : null}
        <Text variant="mono" tone="muted">
          {spaceOf(device)}
        </Text>
      </View>
      <Icon name={accessory} color={accessory === 'check' ? 'accent-ink' : undefined} />
    </Pressable>
  );
}
