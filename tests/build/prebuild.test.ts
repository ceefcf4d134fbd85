import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { ROOT, runTool } from './expo';

const MODULE = 'modules/pinned-socket';
let dir, config;

beforeAll(async () => {
  dir = mkdtempSync(join(tmpdir(), 'homeshelf-prebuild-'));
  for (const name of ['package.json', 'app.config.ts', 'assets', 'modules'])
    cpSync(join(ROOT, name), join(dir, name), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(dir, 'node_modules'));
  await runTool('expo', ['prebuild', '--no-install'], dir);
  // Introspection parses the generated manifest and plists.
  config = JSON.parse(await runTool('expo', ['config', '--type', 'introspect', '--json'], dir));
}, 300_000);

afterAll(() => rmSync(dir, { recursive: true }));

const read = (path) => readFileSync(join(dir, path), 'utf8');
const autolinking = async (...args) => JSON.parse(await runTool('expo-modules-autolinking', [...args, '--json'], dir));

describe('Android', () => {
  const manifest = () => read('android/app/src/main/AndroidManifest.xml');
  const permissions = (removed) =>
    [...manifest().matchAll(/<uses-permission android:name="android\.permission\.(\w+)"([^>]*)>/g)]
      .filter(([, , rest]) => rest.includes('tools:node="remove"') === removed)
      .map(([, name]) => name);

  test('asks only for the permissions that it uses', () => {
    expect(permissions(false)).toEqual([
      'ACCESS_MEDIA_LOCATION',
      'CHANGE_WIFI_MULTICAST_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'VIBRATE',
    ]);
    expect(permissions(true)).toEqual([
      'CAMERA',
      'DOWNLOAD_WITHOUT_NOTIFICATION',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  const rules = (attribute) =>
    read(
      `${MODULE}/android/src/main/res/xml/${new RegExp(`android:${attribute}="@xml/(\\w+)"`).exec(manifest())[1]}.xml`,
    );

  test('allows cleartext to 127.0.0.1 alone', () => {
    expect(rules('networkSecurityConfig')).toContain('<base-config cleartextTrafficPermitted="false" />');
    expect(rules('networkSecurityConfig').match(/[^>]+(?=<\/domain>)/g)).toEqual(['127.0.0.1']);
    expect(manifest()).not.toContain('usesCleartextTraffic');
  });

  test('keeps app data out of backups and phone transfers', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
    for (const domain of ['file', 'database', 'sharedpref'])
      expect(rules('dataExtractionRules').split(`<exclude domain="${domain}"`)).toHaveLength(3);
  });

  test('takes shared files, plays in the background and has room for its records', () => {
    expect(manifest()).toMatch(/action\.SEND"\/>\s*<data android:mimeType="\*\/\*"/);
    expect(manifest()).toMatch(/action\.SEND_MULTIPLE"\/>\s*<data android:mimeType="\*\/\*"/);
    expect(manifest()).toMatch(/AudioControlsService"[^>]*foregroundServiceType="mediaPlayback"/);
    expect(read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=256$/m);
  });

  test('links the module', async () => {
    const { modules } = await autolinking('resolve', '--platform', 'android');
    const [{ classifier }] = modules.find(({ packageName }) => packageName === 'pinned-socket').projects[0].modules;
    expect(read(`${MODULE}/android/src/main/java/${classifier.replaceAll('.', '/')}.kt`)).toContain(
      'Name("PinnedSocket")',
    );
  });
});

describe('iOS', () => {
  test('explains only the permissions that it uses', () => {
    expect(read('ios/Homeshelf/Info.plist').match(/NS\w+UsageDescription/g)).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('finds devices, plays and backs up in the background, and allows no cleartext beyond the local network', () => {
    const plist = config.ios.infoPlist;
    expect(plist.NSBonjourServices).toContain('_webdavs._tcp');
    expect(plist.UIBackgroundModes).toEqual(expect.arrayContaining(['audio', 'processing']));
    expect(plist.BGTaskSchedulerPermittedIdentifiers).toEqual(['com.expo.modules.backgroundtask.processing']);
    expect(plist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true });
    expect(read('ios/Homeshelf.xcodeproj/project.pbxproj')).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  });

  test('has a share extension for files, in the same app group', () => {
    for (const target of ['Homeshelf', 'ShareExtension'])
      expect(read(`ios/${target}/${target}.entitlements`)).toContain(`group.${config.ios.bundleIdentifier}`);
    expect(read('ios/ShareExtension/ShareExtension-Info.plist')).toContain(
      'NSExtensionActivationSupportsFileWithMaxCount',
    );
  });

  test('links the module', async () => {
    const { modules } = await autolinking('resolve', '--platform', 'apple');
    const linked = modules.find(({ packageName }) => packageName === 'pinned-socket');
    expect(existsSync(join(linked.pods[0].podspecDir, `${linked.pods[0].podName}.podspec`))).toBe(true);
    expect(read(`${MODULE}/ios/${linked.modules[0].class}.swift`)).toContain('Name("PinnedSocket")');
  });
});

test.each(['android', 'ios'])('%s links the React Native libraries, and no package twice', async (platform) => {
  const { dependencies } = await autolinking('react-native-config', '--platform', platform);
  expect(Object.keys(dependencies)).toEqual(
    expect.arrayContaining([
      '@react-native-async-storage/async-storage',
      'react-native-blob-util',
      'react-native-pdf',
      'react-native-zeroconf',
    ]),
  );
  expect(await runTool('expo-modules-autolinking', ['verify', '--platform', platform], dir)).toContain(
    'Everything is fine',
  );
});

describe('the account service', () => {
  const configure = async (address, pin = '') =>
    JSON.parse(
      await runTool('expo', ['config', '--json'], dir, {
        HOMESHELF_ACCOUNT_SERVICE: address,
        HOMESHELF_ACCOUNT_PIN: pin,
      }),
    ).extra.accountService;

  test('is absent unless the build names one', async () => {
    expect(await configure('')).toBeUndefined();
  });

  test('takes a pin as openssl prints it', async () => {
    expect(await configure(' https://127.0.0.1:8443/ ', Array(32).fill('AB').join(':'))).toEqual({
      address: 'https://127.0.0.1:8443/',
      pin: 'ab'.repeat(32),
    });
  });

  test('fails the build where it is plain HTTP or its pin is damaged', async () => {
    await expect(configure('http://127.0.0.1/')).rejects.toThrow('must start with https://');
    await expect(configure('https://127.0.0.1/', 'abc')).rejects.toThrow('64 hex digits');
  });
});
