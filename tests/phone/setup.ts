import { NativeModules } from 'react-native';

import { natives, shutDown } from './system';

const core = jest.requireMock('expo-modules-core');
for (const finder of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const findMock = core[finder];
  core[finder] = (name) => (name in natives ? natives[name] : findMock(name));
}
NativeModules.RNZeroconf = { scan: jest.fn(), stop: jest.fn() };

jest.mock('expo-file-system', () => jest.requireActual('./file-system'));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: jest.requireActual('../../app.config').default() },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

afterAll(shutDown);
