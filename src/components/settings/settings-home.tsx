import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { formatCount, formatSize } from '@/components/format';
import { PageHeader } from '@/components/layout/page-header';
import { ConfirmSheet } from '@/components/ui/sheet';
import { useDevices, useLogin } from '@/hooks/useLogin';
import { CACHE_LIMIT_CHOICES } from '@/lib/settings/settings';
import { getEngine } from '@/stores/engine';
import { showFailure } from '@/stores/toast';

import { AccountGroup } from './account-group';
import { CacheUsageChart } from './cache-usage';
import { ChoiceRow, SettingGroup, SettingRow, SwitchRow } from './rows';

export function SettingsHome(): ReactElement {
  const { settings, content, backup } = getEngine();
  const { cacheLimitBytes, analyticsOptOut, cacheHits, savedBytes } = useStore(settings.state);
  const backingUp = useStore(backup.state, (state) => state.enabled);
  const devices = useDevices();
  const login = useLogin();
  const [clearing, setClearing] = useState(false);
  return (
    <View className="flex-1">
      <PageHeader title="Settings" leave="close" />
      <ScrollView contentContainerClassName="pb-8">
        <SettingGroup
          title="Cache"
          footnote="What you view is kept here, so it reopens at once and without a network. The oldest goes first. Offline items do not count."
        >
          <CacheUsageChart limit={cacheLimitBytes} />
          <ChoiceRow<number>
            label="Cache limit"
            value={cacheLimitBytes}
            choices={CACHE_LIMIT_CHOICES}
            describe={formatSize}
            onChange={(bytes) => settings.setCacheLimit(bytes).catch(showFailure)}
          />
          {!analyticsOptOut && <SettingRow label="Data saved" value={formatSize(savedBytes)} />}
          {!analyticsOptOut && <SettingRow label="Opened from cache" value={formatCount(cacheHits, 'time')} />}
          <SettingRow action="plain" label="Clear cache" onPress={() => setClearing(true)} />
        </SettingGroup>
        <SettingGroup title="Devices">
          {login && (
            <SettingRow
              icon="backup"
              label="Camera roll backup"
              value={backingUp ? 'On' : 'Off'}
              onPress={() => router.push('/settings/backup')}
            />
          )}
          <SettingRow
            icon="device"
            label="Manage devices"
            value={formatCount(devices.length)}
            onPress={() => router.push('/settings/devices')}
          />
        </SettingGroup>
        <SettingGroup
          title="Privacy"
          footnote="Homeshelf sends no analytics anywhere. It only counts cache hits and data saved, on this phone. Opting out stops those counts and erases them."
        >
          <SwitchRow
            label="Opt out of analytics"
            on={analyticsOptOut}
            onChange={(on) => settings.setAnalyticsOptOut(on).catch(showFailure)}
          />
        </SettingGroup>
        <AccountGroup />
      </ScrollView>
      {clearing && (
        <ConfirmSheet
          title="Clear the cache?"
          message="Cached files and the Recent list are removed from this phone. Offline items stay."
          confirmLabel="Clear cache"
          onConfirm={() => content.clear()}
          onClose={() => setClearing(false)}
        />
      )}
    </View>
  );
}
