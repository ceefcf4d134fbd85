import { useState } from 'react';

import type { NewDevice, PresentedCertificate } from '@/lib/devices/types';
import { getEngine } from '@/stores/engine';

import { useAction, type Action } from './useAction';

type Typed = Omit<NewDevice, 'certificates'>;

interface Enrolment extends Omit<Action, 'run'> {
  /** The certificates that wait for the person's word. No credential has been sent. */
  toConfirm: PresentedCertificate[] | null;
  connect(typed: Typed): void;
  confirm(): void;
  decline(): void;
}

/** Adds a device by address: fetch its certificates, ask, and only then try the login. */
export function useEnrolment(onAdded: () => void): Enrolment {
  const { devices } = getEngine();
  const { run, busy, error } = useAction();
  const [pending, setPending] = useState<NewDevice | null>(null);
  const [confirmed, setConfirmed] = useState<PresentedCertificate[]>([]);

  const add = async (device: NewDevice): Promise<void> => {
    await devices.add(device);
    onAdded();
  };
  const isConfirmed = ({ url, fingerprint }: PresentedCertificate): boolean =>
    confirmed.some((known) => known.url === url && known.fingerprint === fingerprint);

  return {
    busy,
    error,
    toConfirm: pending?.certificates ?? null,
    connect: (typed) =>
      void run(async () => {
        const device = { ...typed, certificates: await devices.inspect(typed) };
        // A second try, as after a mistyped password, does not ask again.
        if (device.certificates.every(isConfirmed)) await add(device);
        else setPending(device);
      }),
    confirm() {
      if (!pending) return;
      setConfirmed(pending.certificates);
      setPending(null);
      void run(() => add(pending));
    },
    decline: () => setPending(null),
  };
}
