// Stand-ins for the native halves of Expo's packages, written from their Swift and Kotlin.
// Each package's own JavaScript runs on top of them.
import { randomFillSync } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { Platform } from 'react-native';

import { createNodePlatform } from '../../tools/node/platform';
import { pinnedSocketOver } from './pinned-socket';

export const isIos = Platform.OS === 'ios';

/** With a space, as on a simulator, so that a path and its URI differ. */
export const home = mkdtempSync(join(tmpdir(), 'homeshelf phone-'));
export const twin = createNodePlatform({ dir: home });
mkdirSync(join(home, 'AppGroup'));

export function putFile(name, content = name) {
  writeFileSync(join(home, name), content);
  return pathToFileURL(join(home, name)).href;
}

export async function shutDown() {
  await twin.close();
  rmSync(home, { recursive: true, force: true });
}

export const phone = {
  network: { type: 'WIFI', isConnected: true },
  ipAddress: '127.0.0.1',
  permission: { status: 'undetermined', accessPrivileges: 'none' },
  assets: [],
  /** What a `content:` URI reads from. */
  providers: new Map(),
  secrets: new Map(),
  tasks: new Set(),
  playlists: [],
  freeBytes: 2 ** 40,
  launchUrl: null,
};

const { NativeModule, SharedObject } = globalThis.expo;
const nativeModule = (members) => Object.assign(new NativeModule(), { __expo_module_name__: 'StandIn' }, members);

function assetWith(id) {
  const asset = phone.assets.find((candidate) => candidate.id === id);
  const download = (result) => {
    asset.downloaded ||= asset.inCloud;
    return result;
  };
  return {
    id,
    getFilename: async () => asset.filename,
    getMediaType: async () => asset.mediaType,
    getCreationTime: async () => asset.creationTime,
    getModificationTime: async () => asset.modificationTime,
    getMediaSubtypes: async () => (asset.clip ? ['livePhoto'] : []),
    getIsInCloud: async () => asset.mediaType === 'image' && Boolean(asset.inCloud),
    getUri: async (options) =>
      download(putFile(asset.filename, options?.version === 'original' ? 'original' : 'edited')),
    getLivePhotoVideoUri: async () => download(putFile(`${Math.random()}.MOV`, asset.clip)),
  };
}

class Query {
  within(field, values) {
    this.matches = (asset) => values.includes(asset[field]);
  }
  exeForMetadata = async () => phone.assets.filter(this.matches);
}

class AudioPlaylist extends SharedObject {
  constructor(sources) {
    super();
    Object.assign(this, { sources, currentIndex: 0 });
    for (const name of ['play', 'pause', 'next', 'skipTo', 'clear', 'destroy', 'release', 'setActiveForLockScreen'])
      this[name] = jest.fn();
    phone.playlists.push(this);
  }
}

export const natives = {
  ExpoGo: null,
  PinnedSocket: { ...pinnedSocketOver(twin), ...(isIos && { excludeFromBackup: jest.fn(async () => {}) }) },
  ExpoCrypto: nativeModule({ getRandomValues: randomFillSync }),
  ExpoLinking: nativeModule({ getLinkingURL: () => phone.launchUrl }),
  ExpoNetwork: nativeModule({
    getNetworkStateAsync: async () => phone.network,
    getIpAddressAsync: async () => phone.ipAddress,
  }),
  ExpoSecureStore: nativeModule({
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: async (key) => phone.secrets.get(key)?.value ?? null,
    setValueWithKeyAsync: async (value, key, options) => void phone.secrets.set(key, { value, ...options }),
    deleteValueWithKeyAsync: async (key) => void phone.secrets.delete(key),
  }),
  ExpoTaskManager: nativeModule({
    EVENT_NAME: 'TaskManager.executeTask',
    isTaskRegisteredAsync: async (name) => phone.tasks.has(name),
    notifyTaskFinishedAsync: jest.fn(async () => {}),
  }),
  ExpoBackgroundTask: nativeModule({
    getStatusAsync: async () => 2,
    registerTaskAsync: async (name) => void phone.tasks.add(name),
    unregisterTaskAsync: async (name) => void phone.tasks.delete(name),
  }),
  ExpoMediaLibraryNext: nativeModule({
    getPermissionsAsync: async () => phone.permission,
    requestPermissionsAsync: jest.fn(async () => phone.permission),
    Query,
    Asset: function Asset(id) {
      return assetWith(id);
    },
  }),
  ExponentImagePicker: nativeModule({ launchImageLibraryAsync: jest.fn() }),
  ExpoDocumentPicker: nativeModule({ getDocumentAsync: jest.fn() }),
  ExpoSharing: nativeModule({ shareAsync: jest.fn(async () => {}) }),
  ExpoShareIntentModule: nativeModule({ getShareIntent: jest.fn(async () => {}), clearShareIntent: jest.fn() }),
  ExpoAudio: nativeModule({
    AudioPlayer: class {},
    AudioRecorder: class {},
    AudioPlaylist,
    setAudioModeAsync: async () => {},
  }),
};

/** Emits a share in the form that expo-share-intent gives it on this phone. */
export function shareIn(name, content) {
  const copy = putFile(isIos ? `AppGroup/${Math.random()}` : `cache/${name}`, content);
  const contentUri = `content://other.app/${phone.providers.size}`;
  phone.providers.set(contentUri, putFile(`provided-${phone.providers.size}`, content));
  const value = isIos
    ? JSON.stringify({ files: [{ path: copy, fileName: name }], type: 'file' })
    : { files: [{ contentUri, filePath: join(home, 'cache', name), fileName: name }, ['type', 'file']] };
  natives.ExpoShareIntentModule.emit('onChange', { value });
}
