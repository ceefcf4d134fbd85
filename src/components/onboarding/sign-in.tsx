import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { leavePage } from '@/components/layout/page-header';
import { FormBody, Screen } from '@/components/layout/screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useOwnOfflineItems } from '@/hooks/useOwn';
import { useStage } from '@/hooks/useStage';
import { AppError } from '@/lib/errors';
import { getEngine } from '@/stores/engine';
import { startOver } from '@/stores/navigation';
import { showFailure } from '@/stores/toast';

import { AccountForm } from './account-form';
import { Logo } from './logo';

async function continueLocally(): Promise<void> {
  const { accounts, devices } = getEngine();
  await accounts.continueLocally();
  if (devices.state.getState().devices.length > 0) startOver('/onboarding/devices');
  else router.push('/onboarding/search');
}

export function SignIn(): ReactElement {
  const { accounts } = getEngine();
  const expired = useStore(accounts.state, (state) => state.expired);
  const hasOfflineItems = useOwnOfflineItems().length > 0;
  const [openedFromSettings] = useState(useStage() !== 'sign-in');
  return (
    <Screen>
      {openedFromSettings && <IconButton icon="close" label="Close" onPress={leavePage} className="m-1" />}
      <FormBody centred>
        <View className="items-center gap-2 pb-4">
          <Logo />
          <Text role="heading" variant="display" className="pt-3">
            Homeshelf
          </Text>
          <Text tone="muted" className="text-center">
            Your films, photos, music and papers, from your own storage device.
          </Text>
        </View>
        {expired && <Banner inset tone="info" message={new AppError('session-expired').message} />}
        {accounts.available && <AccountForm />}
        <Button
          variant={accounts.available ? 'outline' : 'primary'}
          label="Use on local network only"
          onPress={() => continueLocally().catch(showFailure)}
        />
        {!accounts.available && (
          <Text variant="caption" tone="muted" className="text-center">
            This build has no account service, so there is no sign-in. To reach a device from outside, give it a remote
            address when you add it.
          </Text>
        )}
        {hasOfflineItems && (
          <Button
            variant="ghost"
            icon="offline"
            label="Offline library"
            onPress={() => router.push('/onboarding/offline')}
          />
        )}
      </FormBody>
    </Screen>
  );
}
