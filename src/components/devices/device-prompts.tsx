import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useActiveDevice, useDevices } from '@/hooks/useLogin';
import { askLogin, closePrompt, connecting } from '@/stores/connecting';

import { CertificateSheet } from './certificate-sheet';
import { LoginSheet } from './login-sheet';

/** Draws the open question about a device. A refused password is asked for once; closing the sheet leaves it be. */
export function DevicePrompts(): ReactElement | null {
  const prompt = useStore(connecting, (state) => state.prompt);
  const device = useDevices().find(({ id }) => id === prompt?.deviceId);
  const active = useActiveDevice();
  const refusedId = active?.passwordRefused ? active.id : null;

  useEffect(() => {
    if (refusedId && !connecting.getState().prompt) askLogin(refusedId);
  }, [refusedId]);
  useEffect(() => closePrompt, []);

  if (!prompt || !device) return null;
  const PromptSheet = prompt.about === 'login' ? LoginSheet : CertificateSheet;
  const onAnswered = (): void => {
    // A slow answer may arrive after its sheet was closed.
    if (connecting.getState().prompt !== prompt) return;
    closePrompt();
    prompt.onAnswered?.();
  };
  return <PromptSheet key={device.id} device={device} onAnswered={onAnswered} onClose={closePrompt} />;
}
