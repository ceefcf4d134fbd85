import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = process.env.HOMESHELF_APP_ID || 'app.homeshelf.client';
const LIGHT_GROUND = '#f8f7f3';
const DARK_GROUND = '#151313';
const PHOTOS_REASON = 'Homeshelf backs up and uploads your photos and videos to your own storage device.';
const MAX_SHARED_FILES = 500;

function accountService(): { address: string; pin?: string } | undefined {
  const address = process.env.HOMESHELF_ACCOUNT_SERVICE?.trim();
  const pin = process.env.HOMESHELF_ACCOUNT_PIN?.replace(/[\s:]/g, '').toLowerCase() || undefined;
  if (!address) return undefined;
  if (!/^https:\/\//i.test(address)) throw new Error('HOMESHELF_ACCOUNT_SERVICE must start with https://');
  if (pin && !/^[0-9a-f]{64}$/.test(pin)) throw new Error('HOMESHELF_ACCOUNT_PIN must be a SHA-256, as 64 hex digits');
  return { address, pin };
}

export default (): ExpoConfig => ({
  name: 'Homeshelf',
  slug: 'homeshelf',
  version,
  scheme: 'homeshelf',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#d97d2f' },
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { typedRoutes: true },
  extra: { accountService: accountService() },
  plugins: [
    'expo-router',
    './modules/pinned-socket/app.plugin.js',
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 96,
        backgroundColor: LIGHT_GROUND,
        dark: { backgroundColor: DARK_GROUND },
      },
    ],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true }],
    ['expo-image-picker', { photosPermission: PHOTOS_REASON, cameraPermission: false, microphonePermission: false }],
    [
      'expo-media-library',
      {
        photosPermission: PHOTOS_REASON,
        savePhotosPermission: false,
        granularPermissions: ['photo', 'video'],
        // Without it, Android strips the location from each photo that is backed up.
        isAccessMediaLocationEnabled: true,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    'expo-background-task',
    [
      'expo-share-intent',
      {
        iosActivationRules: {
          NSExtensionActivationSupportsImageWithMaxCount: MAX_SHARED_FILES,
          NSExtensionActivationSupportsMovieWithMaxCount: MAX_SHARED_FILES,
          NSExtensionActivationSupportsFileWithMaxCount: MAX_SHARED_FILES,
        },
        androidIntentFilters: ['*/*'],
        androidMultiIntentFilters: ['*/*'],
      },
    ],
  ],
});
