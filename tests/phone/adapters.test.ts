import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

import { loadPlatform } from '@/platform';

import { redirectSystemPath } from '../../app/+native-intent';
import { until } from '../support/until';
import { home, isIos, natives, phone, putFile, shareIn } from './system';

const SHARE_LINK = 'homeshelf://dataUrl=homeshelfShareKey?nonce=1#file';
const onIos = isIos ? test : () => {};
const onAndroid = isIos ? () => {} : test;
const read = (path) => readFileSync(path, 'utf8');

let platform;
beforeAll(async () => void (platform = await loadPlatform()));

function collect(subscribe) {
  const seen = [];
  const stop = subscribe((value) => seen.push(value));
  return { seen, stop };
}

function setAppState(state) {
  for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
}

describe('files', () => {
  test('live in folders of their own, given as plain paths', () => {
    const { cacheDir, dataDir } = platform.files;
    expect([cacheDir, dataDir]).toEqual([join(home, 'cache/homeshelf'), join(home, 'data/homeshelf')]);
    expect([existsSync(cacheDir), existsSync(dataDir)]).toEqual([true, true]);
    if (isIos) expect(natives.PinnedSocket.excludeFromBackup).toHaveBeenCalledWith(dataDir);
  });

  test('B2: any name is imported, hashed and shared out', async () => {
    const name = '100% [a|b] #1?ü.pdf';
    const target = `${platform.files.dataDir}/${name}`;
    for (const source of [putFile(name, 'text'), join(home, name)]) await platform.files.importFile(source, target);
    expect(await platform.files.sha256(target)).toBe(createHash('sha256').update('text').digest('hex'));
    await platform.sharing.shareOut(target, 'application/pdf');
    const [url, options] = natives.ExpoSharing.shareAsync.mock.lastCall;
    expect([fileURLToPath(url), options.mimeType]).toEqual([target, 'application/pdf']);
    expect(existsSync(join(home, name))).toBe(true);
  });

  test('a failed import names its cause, and leaves no part behind', async () => {
    const target = `${platform.files.dataDir}/failed`;
    await expect(platform.files.importFile(`${home}/none`, target)).rejects.toMatchObject({ code: 'file-missing' });
    await expect(platform.files.sha256(`${home}/none`)).rejects.toMatchObject({ code: 'file-missing' });
    const room = jest.replaceProperty(phone, 'freeBytes', 1);
    await expect(platform.files.importFile(putFile('large'), target)).rejects.toMatchObject({ code: 'disk-full' });
    room.restore();
    expect(existsSync(target)).toBe(false);
  });
});

test('records are written, removed and read in order, also in an empty batch', async () => {
  const { keyValues } = platform;
  await keyValues.setMany([]);
  await keyValues.setMany([
    ['a', '1'],
    ['b', '2'],
    ['c', null],
    ['c', '3'],
  ]);
  await keyValues.setMany([['a', null]]);
  expect(await keyValues.getMany(['c', 'a', 'b'])).toEqual(['3', null, '2']);
  expect(await keyValues.getMany([])).toEqual([]);
  expect((await keyValues.keys()).sort()).toEqual(['b', 'c']);
});

test('secrets stay on this phone, and are readable while it is locked', async () => {
  await platform.secrets.set('device.1', 'password');
  expect(phone.secrets.get('device.1').keychainAccessible).toBe(
    natives.ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  );
  expect(await platform.secrets.get('device.1')).toBe('password');
  await platform.secrets.remove('device.1');
  expect(await platform.secrets.get('device.1')).toBeNull();
});

test('random bytes never come from Math.random', () => {
  const random = jest.spyOn(Math, 'random');
  const [first, second] = [platform.randomHex(16), platform.randomHex(16)];
  expect(random).not.toHaveBeenCalled();
  random.mockRestore();
  expect(first).toMatch(/^[0-9a-f]{32}$/);
  expect(first).not.toBe(second);
});

test('a change of network is reported, and a change of signal strength is not', async () => {
  const { seen, stop } = collect(platform.network.subscribe);
  const change = async (type, ipAddress) => {
    await platform.sleep(1);
    Object.assign(phone, { network: { type, isConnected: type !== 'UNKNOWN' && type !== 'NONE' }, ipAddress });
    natives.ExpoNetwork.emit('onNetworkStateChanged', phone.network);
  };
  await change('WIFI', '127.0.0.1');
  await change('WIFI', '127.0.0.2');
  await change('WIFI', '127.0.0.2');
  for (const type of ['UNKNOWN', 'ETHERNET', 'NONE']) await change(type, '127.0.0.3');
  await until(() => seen.includes('none'));
  stop();
  expect(seen).toEqual(['wifi', 'cellular', 'wifi', 'none']);
  expect(await platform.network.type()).toBe('none');
});

test('a passing interruption is not the background', () => {
  const { seen, stop } = collect(platform.lifecycle.subscribe);
  ['inactive', 'background', 'active'].forEach(setAppState);
  stop();
  expect(seen).toEqual(['background', 'foreground']);
});

test('a background start waits for the engine to define its run', async () => {
  await platform.background.setScheduled(true);
  const [taskName] = phone.tasks;
  const { notifyTaskFinishedAsync: finished, EVENT_NAME } = natives.ExpoTaskManager;
  natives.ExpoTaskManager.emit(EVENT_NAME, { executionInfo: { taskName, eventId: 'first' } });
  await platform.sleep(20);
  expect(finished).not.toHaveBeenCalled();

  const run = jest.fn(async () => {});
  platform.background.define(run);
  await until(() => finished.mock.lastCall);
  expect(run).toHaveBeenCalledTimes(1);
  expect(finished).toHaveBeenCalledWith(taskName, { eventId: 'first', result: 1 });
  await platform.background.setScheduled(false);
  expect(phone.tasks.size).toBe(0);
});

describe('photos', () => {
  const asset = (id, more) => ({
    id,
    filename: `${id}.HEIC`,
    mediaType: 'image',
    creationTime: 5,
    modificationTime: 7,
    ...more,
  });

  test('T6: limited access is told from full access', async () => {
    expect(await platform.photos.access()).toBe('undetermined');
    phone.permission = { status: 'granted', accessPrivileges: 'limited' };
    expect(await platform.photos.requestAccess()).toBe('limited');
    phone.permission = { status: 'granted', accessPrivileges: 'all' };
    expect(await platform.photos.access()).toBe('granted');
  });

  test('lists videos on request, and dates a picture that has no capture time', async () => {
    phone.assets = [
      asset('a', { creationTime: null }),
      asset('b', { mediaType: 'video' }),
      asset('c', { mediaType: 'audio' }),
    ];
    expect(await platform.photos.list(false)).toEqual([
      { id: 'a', name: 'a.HEIC', isVideo: false, createdAt: 7, modifiedAt: 7 },
    ]);
    expect((await platform.photos.list(true)).map(({ isVideo }) => isVideo)).toEqual([false, true]);
  });

  test('gives the unedited file, as a path', async () => {
    phone.assets = [asset('a')];
    const [{ name, source }, ...others] = await platform.photos.originals('a', false);
    expect([name, read(source), others]).toEqual(['a.HEIC', 'original', []]);
  });

  onIos('T4: nothing is fetched from iCloud unless that is allowed', async () => {
    phone.assets = [
      asset('still', { inCloud: true }),
      asset('video', { inCloud: true, mediaType: 'video' }),
      asset('live', { clip: 'clip' }),
      asset('edited', { creationTime: 0, modificationTime: 86_400_000 }),
    ];
    for (const { id } of phone.assets) expect(await platform.photos.originals(id, false)).toBeNull();
    expect(phone.assets.filter(({ downloaded }) => downloaded)).toEqual([]);
    expect(await platform.photos.originals('still', true)).toHaveLength(1);
  });

  onIos('T5: a Live Photo has two parts, and the copies of its video are bounded', async () => {
    phone.assets = Array.from({ length: 140 }, (_, index) => asset(`IMG_${index}`, { clip: `clip ${index}` }));
    for (const { id } of phone.assets) await platform.photos.originals(id, true);
    const [, clip] = await platform.photos.originals('IMG_139', true);
    expect([clip.name, read(clip.source)]).toEqual(['IMG_139.MOV', 'clip 139']);
    expect(await platform.files.list(join(clip.source, '..'))).toHaveLength(128);
    expect((await platform.files.list(home)).filter(({ name }) => name.endsWith('.MOV'))).toEqual([]);
  });
});

test('pickers keep the original bytes and name, and their copy goes once it is imported', async () => {
  const { launchImageLibraryAsync } = natives.ExponentImagePicker;
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: putFile('cache/1.heic', 'photo'), fileName: 'IMG_1.heic' }],
  });
  const [{ name, source }] = await platform.pickers.photos();
  expect(launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
    quality: 1,
    preferredAssetRepresentationMode: 'current',
  });
  await platform.files.importFile(source, `${home}/picked`);
  expect([name, read(`${home}/picked`), existsSync(`${home}/cache/1.heic`)]).toEqual(['IMG_1.heic', 'photo', false]);

  natives.ExpoDocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await platform.pickers.documents()).toEqual([]);
});

describe('share-in', () => {
  const { getShareIntent, clearShareIntent } = natives.ExpoShareIntentModule;
  beforeEach(() => getShareIntent.mockClear());

  test('T2: two files of one name keep their own bytes, and shared text is ignored', async () => {
    const { seen, stop } = collect(platform.sharing.onShareIn);
    shareIn('a.jpg', 'first');
    shareIn('a.jpg', 'second');
    natives.ExpoShareIntentModule.emit('onChange', { value: isIos ? '{"text":"hello"}' : { text: 'hello' } });
    stop();
    const imported = [];
    for (const [{ name, source }] of seen) {
      await platform.files.importFile(source, `${home}/shared`);
      imported.push(`${name} ${read(`${home}/shared`)}`);
    }
    expect(imported).toEqual(['a.jpg first', 'a.jpg second']);
    expect(existsSync(`${home}/cache/a.jpg`)).toBe(false);
    expect(await platform.files.list(`${home}/AppGroup`)).toEqual([]);
    expect(clearShareIntent).toHaveBeenCalledWith('homeshelfShareKey');
  });

  onIos('asks for the share that started the app, and for no other link', () => {
    for (phone.launchUrl of ['homeshelf://browse', 'homeshelf://dataUrl=x', SHARE_LINK])
      collect(platform.sharing.onShareIn).stop();
    expect(getShareIntent.mock.calls).toEqual([[SHARE_LINK]]);
  });

  onAndroid('asks at the start, and when a new activity comes to the front', () => {
    AppState.addEventListener.mockClear();
    const { stop } = collect(platform.sharing.onShareIn);
    setAppState('active');
    stop();
    expect(getShareIntent).toHaveBeenCalledTimes(2);
  });

  onAndroid("takes no `file:` URI, which could name one of the app's own files", () => {
    const { seen, stop } = collect(platform.sharing.onShareIn);
    natives.ExpoShareIntentModule.emit('onChange', {
      value: { files: [{ contentUri: putFile('data/private'), fileName: 'a' }] },
    });
    stop();
    expect(seen).toEqual([]);
  });

  test("the share extension's link opens no screen of its own", () => {
    expect(redirectSystemPath({ path: SHARE_LINK, initial: true })).toBe('/');
    expect(redirectSystemPath({ path: SHARE_LINK, initial: false })).toBeNull();
    expect(redirectSystemPath({ path: 'homeshelf://transfers', initial: false })).toBe('homeshelf://transfers');
  });
});

test('S9: discovery gives addresses, tells a denial from a failure, and stops', () => {
  const [found, errors] = [[], []];
  const stop = platform.discovery.search(
    (device) => found.push(device),
    (cause) => errors.push(cause),
  );
  expect(NativeModules.RNZeroconf.scan.mock.lastCall.slice(0, 2)).toEqual(['webdavs', 'tcp']);
  const service = {
    name: 'Shelf',
    host: 'shelf.local.',
    port: 5006,
    addresses: ['::1', '127.0.0.1'],
    txt: { path: 'dav' },
  };
  DeviceEventEmitter.emit('RNZeroconfResolved', service);
  for (const text of [
    'NSNetServicesErrorCode = "-72007"',
    'Resolving service failed with code: 0',
    'NSNetServicesErrorCode = "-65570"',
    'Other',
  ]) {
    DeviceEventEmitter.emit('RNZeroconfError', text);
  }
  stop();
  DeviceEventEmitter.emit('RNZeroconfResolved', service);
  expect(found).toEqual([{ name: 'Shelf', address: `https://${isIos ? 'shelf.local' : '127.0.0.1'}:5006/dav` }]);
  expect(errors).toEqual(['denied', 'failed']);
  expect(NativeModules.RNZeroconf.stop).toHaveBeenCalledTimes(1);
});
