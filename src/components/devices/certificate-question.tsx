import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useDevices } from '@/hooks/useLogin';
import type { Device, PresentedCertificate } from '@/lib/devices/types';

/** Four lines of eight bytes, as browsers and device consoles print it. */
function readable(fingerprint: string): string {
  return fingerprint
    .toUpperCase()
    .replace(/..(?!$)/g, '$&:')
    .replace(/(.{23}):/g, '$1\n');
}

function replacesPin({ role, url, fingerprint }: PresentedCertificate, devices: Device[]): boolean {
  return devices.some(
    ({ addresses: { [role]: known } }) => known?.url === url && known.trust && known.trust.pin !== fingerprint,
  );
}

interface CertificateQuestionProps {
  certificates: PresentedCertificate[];
  onTrust(): void;
  onCancel(): void;
}

/** The body of a sheet that shows each distinct fingerprint, and asks whether to pin it. */
export function CertificateQuestion({ certificates, onTrust, onCancel }: CertificateQuestionProps): ReactElement {
  const devices = useDevices();
  const changed = certificates.some((certificate) => replacesPin(certificate, devices));
  const fingerprints = Array.from(new Set(certificates.map(({ fingerprint }) => fingerprint)));
  return (
    <View className="gap-3 px-5">
      {changed && (
        <Banner
          inset
          tone="error"
          message="This is not the certificate that you trusted before. Unless it was replaced on the device, someone may be posing as it."
        />
      )}
      <Text variant="caption" tone="muted">
        Compare this SHA-256 fingerprint with the one in the device’s own settings. Your password is sent only once you
        trust it.
      </Text>
      {fingerprints.map((fingerprint) => {
        const same = certificates.filter((certificate) => certificate.fingerprint === fingerprint);
        return (
          <View key={fingerprint} className="gap-2 rounded-[10px] bg-subtle p-3">
            {same.map(({ role, url }) => (
              <Text key={role} variant="mono" tone="muted">
                {url}
              </Text>
            ))}
            <Text selectable testID="fingerprint" variant="mono" className="text-[16px] leading-[24px]">
              {readable(fingerprint)}
            </Text>
            <Text variant="caption" tone="muted">
              {same.every(({ systemTrusted }) => systemTrusted)
                ? 'Issued by an authority that this phone trusts.'
                : 'Self-signed or from an unknown authority, as is usual at home.'}
            </Text>
          </View>
        );
      })}
      <Button
        variant={changed ? 'danger' : 'primary'}
        label={changed ? 'Trust the new certificate' : 'Trust and connect'}
        onPress={onTrust}
        className="mt-1"
      />
      <Button variant="outline" label="Cancel" onPress={onCancel} />
    </View>
  );
}
