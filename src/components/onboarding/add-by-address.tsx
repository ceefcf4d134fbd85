import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { CertificateQuestion } from '@/components/devices/certificate-question';
import { LoginFields } from '@/components/devices/login-fields';
import { FailureBanner } from '@/components/layout/failure-banner';
import { PageHeader } from '@/components/layout/page-header';
import { FormBody, Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { ConfirmSheet, Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useEnrolment } from '@/hooks/useEnrolment';
import { useForm } from '@/hooks/useForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { newDeviceForm } from '@/lib/devices/forms';
import { startOver } from '@/stores/navigation';

import { MediaChoice } from './media-choice';

export function AddByAddress(): ReactElement {
  const { name = '', address = '' } = useLocalSearchParams<{ name?: string; address?: string }>();
  const initial = {
    name: String(name),
    address: String(address),
    remoteAddress: '',
    mediaAddress: '',
    user: '',
    password: '',
  };
  const form = useForm(newDeviceForm, initial);
  const [usesServer, setUsesServer] = useState(false);
  const [submitted, setSubmitted] = useState(false);
  const guard = useLeaveGuard(JSON.stringify(form.values) !== JSON.stringify(initial));
  const enrolment = useEnrolment(() => {
    guard.lift();
    startOver('/browse');
  });

  const media = form.field('mediaAddress');
  const mediaMissing = usesServer && form.values.mediaAddress.trim() === '';
  const chooseMedia = (server: boolean): void => {
    setUsesServer(server);
    if (!server) media.onChangeText('');
  };
  const submit = (): void => {
    setSubmitted(true);
    if (form.validate() && !mediaMissing) enrolment.connect(form.values);
  };

  const footer = (
    <>
      <FailureBanner error={enrolment.error} />
      <Button label="Connect" busy={enrolment.busy} onPress={submit} />
    </>
  );

  return (
    <Screen>
      <PageHeader title="Add by address" />
      <FormBody footer={footer}>
        <TextField
          label="Address"
          inputMode="url"
          hint="The device's WebDAV address over HTTPS, such as nas.local:5006."
          {...form.field('address')}
        />
        <LoginFields form={form} onSubmit={submit} />
        <TextField label="Name (optional)" autoCapitalize="words" {...form.field('name')} />
        <TextField
          label="Remote address (optional)"
          inputMode="url"
          hint="Used away from home: a dynamic DNS name or a VPN address."
          {...form.field('remoteAddress')}
        />
        <MediaChoice usesServer={usesServer} onChange={chooseMedia} />
        {usesServer && (
          <TextField
            label="Media server address"
            inputMode="url"
            autoFocus
            {...media}
            error={submitted && mediaMissing ? 'Enter its address, or read media directly.' : media.error}
          />
        )}
      </FormBody>
      {enrolment.toConfirm && (
        <Sheet title="Trust this device?" onClose={enrolment.decline}>
          <CertificateQuestion
            certificates={enrolment.toConfirm}
            onTrust={enrolment.confirm}
            onCancel={enrolment.decline}
          />
        </Sheet>
      )}
      {guard.asking && (
        <ConfirmSheet
          title="Discard this device?"
          message="It has not been added, and what you typed will be lost."
          confirmLabel="Discard"
          onConfirm={guard.leave}
          onClose={guard.stay}
        />
      )}
    </Screen>
  );
}
