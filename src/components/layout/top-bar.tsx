import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { DeviceSheet } from '@/components/devices/device-sheet';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useActiveDevice } from '@/hooks/useLogin';
import { useTransferActivity } from '@/hooks/useOwn';

import { CacheRing } from './cache-ring';

const TABS = [
  { route: 'browse', label: 'Browse', icon: 'folder' },
  { route: 'recent', label: 'Recent', icon: 'recent' },
  { route: 'offline', label: 'Offline', icon: 'offline' },
  { route: 'transfers', label: 'Transfers', icon: 'transfers' },
] as const;

/** Below this width, seven 44 pt targets leave no room for the device's name. */
const NAME_NEEDS_WIDTH = 370;

export function TopBar({ activeRoute }: { activeRoute: string | undefined }): ReactElement {
  const device = useActiveDevice();
  const activity = useTransferActivity();
  const [choosing, setChoosing] = useState(false);
  const { width } = useWindowDimensions();
  return (
    <View className="h-13 flex-row items-center border-b border-border px-1">
      <Pressable
        aria-label={`Device: ${device?.name ?? ''}`}
        onPress={() => setChoosing(true)}
        className="shrink flex-row items-center gap-1.5 rounded-[10px] pl-3 pr-1"
      >
        <Icon name="device" color="foreground" />
        {width >= NAME_NEEDS_WIDTH && (
          <Text variant="section" numberOfLines={1} maxFontSizeMultiplier={1.3} className="shrink">
            {device?.name}
          </Text>
        )}
      </Pressable>
      <CacheRing />
      <View role="tablist" className="ml-auto flex-row">
        {TABS.map(({ route, label, icon }) => {
          const selected = route === activeRoute;
          const dot = route === 'transfers' ? activity : null;
          return (
            <Pressable
              key={route}
              role="tab"
              aria-selected={selected}
              aria-label={dot ? `${label}, some ${dot}` : label}
              onPress={() => router.navigate(`/${route}`)}
              className="h-13 flex-row items-center justify-center gap-2 sm:px-3"
            >
              <Icon name={icon} size={22} color={selected ? 'foreground' : 'muted-foreground'} />
              <Text
                variant="section"
                tone={selected ? 'default' : 'muted'}
                maxFontSizeMultiplier={1.2}
                className="hidden md:flex"
              >
                {label}
              </Text>
              {dot && (
                <View
                  className={`absolute right-1 top-2.5 size-2 rounded-full ${dot === 'failed' ? 'bg-error' : 'bg-accent'}`}
                />
              )}
              {selected && <View className="absolute inset-x-2 bottom-0 h-0.5 rounded-full bg-accent" />}
            </Pressable>
          );
        })}
      </View>
      <IconButton icon="settings" label="Settings" onPress={() => router.navigate('/settings')} />
      {choosing && <DeviceSheet onClose={() => setChoosing(false)} />}
    </View>
  );
}
