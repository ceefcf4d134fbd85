import { requireNativeModule } from 'expo';
import Constants from 'expo-constants';
import { getRandomValues } from 'expo-crypto';

import { background } from './phone/background';
import { socketsOver, type PinnedSocketCalls } from './phone/calls';
import { discovery } from './phone/discovery';
import { openFiles, type Leftovers } from './phone/files';
import { lifecycle } from './phone/lifecycle';
import { network } from './phone/network';
import { createPhotoLibrary } from './phone/photos';
import { createPickers } from './phone/pickers';
import { createSharing } from './phone/sharing';
import { keyValues, secrets } from './phone/stores';
import type { Platform } from './types';

export async function loadPlatform(): Promise<Platform> {
  const native = requireNativeModule<PinnedSocketCalls>('PinnedSocket');
  const leftovers: Leftovers = new Map();
  const files = await openFiles(native, leftovers);
  const account = Constants.expoConfig?.extra?.accountService as { address: string; pin?: string } | undefined;

  return {
    sockets: socketsOver(native),
    files,
    keyValues,
    secrets,
    network,
    lifecycle,
    photos: createPhotoLibrary(files),
    pickers: createPickers(leftovers),
    sharing: createSharing(leftovers),
    discovery,
    background,
    accountService: account ? { address: account.address, pin: account.pin ?? null } : null,
    sleep: (ms) => native.sleep(ms),
    // Not `getRandomBytes`, which falls back to `Math.random` in a development build.
    randomHex: (byteCount) =>
      Array.from(getRandomValues(new Uint8Array(byteCount)), (byte) => byte.toString(16).padStart(2, '0')).join(''),
  };
}
