import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { FailureBanner } from '@/components/layout/failure-banner';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Spinner } from '@/components/ui/spinner';
import type { PresentedCertificate } from '@/lib/devices/types';
import { AppError, toAppError } from '@/lib/errors';
import { getEngine } from '@/stores/engine';

import { CertificateQuestion } from './certificate-question';
import type { PromptSheetProps } from './login-sheet';

/** Fetches what the device presents now, for first use or for a deliberate review. */
export function CertificateSheet({ device, onAnswered, onClose }: PromptSheetProps): ReactElement {
  const { devices } = getEngine();
  const [result, setResult] = useState<PresentedCertificate[] | AppError | null>(null);
  const fail = (error: unknown): void => setResult(toAppError(error));

  useEffect(() => {
    if (result === null) devices.review(device.id).then(setResult, fail);
  }, [devices, device.id, result]);

  if (Array.isArray(result) && result.length > 0) {
    return (
      <Sheet title={`Trust ${device.name}?`} onClose={onClose}>
        <CertificateQuestion
          certificates={result}
          onTrust={() => devices.trust(device.id, result).then(onAnswered, fail)}
          onCancel={onClose}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={`Certificate of ${device.name}`} onClose={onClose}>
      <View className="min-h-28 justify-center gap-4 px-5">
        {result === null ? (
          <Spinner label="Fetching the certificate" />
        ) : result instanceof AppError ? (
          <>
            <FailureBanner error={result} />
            <Button label="Try again" onPress={() => setResult(null)} />
          </>
        ) : (
          <>
            <Banner inset icon="shield" message="The device presents the certificate that you trust." />
            <Button label="Done" onPress={onAnswered} />
          </>
        )}
      </View>
    </Sheet>
  );
}
