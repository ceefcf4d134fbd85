import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useLossWarning } from '@/components/devices/losses';
import { ConfirmSheet } from '@/components/ui/sheet';
import { useDevices } from '@/hooks/useLogin';
import { getEngine } from '@/stores/engine';

import { SettingGroup, SettingRow } from './rows';

export function AccountGroup(): ReactElement | null {
  const { accounts } = getEngine();
  const account = useStore(accounts.state, (state) => state.account);
  const warning = useLossWarning(useDevices().filter(({ accountId }) => accountId !== null));
  const [asking, setAsking] = useState(false);

  if (!accounts.available) return null;
  if (!account) {
    return (
      <SettingGroup title="Account" footnote="An account lists your devices and reaches them away from home.">
        <SettingRow icon="user" label="Sign in" onPress={() => router.push('/onboarding')} />
      </SettingGroup>
    );
  }
  return (
    <SettingGroup title="Account">
      <SettingRow label="Signed in as" value={account.email} />
      <SettingRow action="danger" label="Sign out" onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title="Sign out?"
          message={`${warning}This account's devices are unlinked, and their passwords and cached files are erased here.`}
          confirmLabel="Sign out"
          onConfirm={() => accounts.signOut()}
          onClose={() => setAsking(false)}
        />
      )}
    </SettingGroup>
  );
}
