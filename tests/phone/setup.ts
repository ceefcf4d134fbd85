import { NativeModules } from 'react-native';

import { natives, shutDown } from './system';

const core = require('expo-modules-core');
for (const finder of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const findMock = core[finder];
  core[finder] = (name) => (name in natives ? natives[name] : findMock(name));
}
NativeModules.RNZeroconf = { scan: jest.fn(), stop: jest.fn() };

jest.mock('expo-file-system', () => require('./file-system'));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: require('../../app.config').default() },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

afterAll(shutDown);
