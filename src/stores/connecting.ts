import { createStore } from 'zustand/vanilla';

import type { Device } from '@/lib/devices/types';

import { getEngine } from './engine';
import { showFailure } from './toast';

/** A question about a device, asked in a sheet above whatever screen is open. */
export interface DevicePrompt {
  about: 'certificate' | 'login';
  deviceId: string;
  onAnswered?(): void;
}

export const connecting = createStore<{ prompt: DevicePrompt | null }>(() => ({ prompt: null }));

export function closePrompt(): void {
  connecting.setState({ prompt: null });
}

export function askTrust(deviceId: string, onAnswered?: () => void): void {
  connecting.setState({ prompt: { about: 'certificate', deviceId, onAnswered } });
}

function awaitsTrust({ user, addresses }: Device): boolean {
  if (user === null) return Object.values(addresses).some(({ trust }) => trust === null);
  return !addresses.local?.trust && !addresses.remote?.trust;
}

/** Asks for the device's user name and password, after its certificate where that is not confirmed yet. */
export function askLogin(deviceId: string, onAnswered?: () => void): void {
  const ask = (): void => connecting.setState({ prompt: { about: 'login', deviceId, onAnswered } });
  const device = getEngine()
    .devices.state.getState()
    .devices.find(({ id }) => id === deviceId);
  if (device && awaitsTrust(device)) askTrust(deviceId, ask);
  else ask();
}

/** Makes this the active device, first asking for a login where none is stored. */
export function openDevice(device: Device, onOpened: () => void): void {
  const select = (): void => void getEngine().devices.select(device.id).then(onOpened, showFailure);
  if (device.user === null || device.passwordRefused) askLogin(device.id, select);
  else select();
}
