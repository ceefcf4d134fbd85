import '@shopify/flash-list/jestSetup';

import { globSync, readFileSync } from 'node:fs';

import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';

import { bootEngine } from '@/stores/engine';

import { startDevice } from '../../tools/stand-in/device';
import { phone, shareIn } from './system';

// Metro compiles the styles. Their look, and the sheets, are tested in Chromium.
jest.mock('@/styles/index.css', () => ({}));
jest.mock('uniwind', () => ({
  useCSSVariable: () => '#000000',
  useUniwind: () => ({ theme: 'light' }),
  withUniwind: (component) => component,
  ScopedTheme: ({ children }) => children,
}));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...jest.requireActual('@gorhom/bottom-sheet/mock') }));
jest.mock('react-native-blob-util', () => ({ fs: { dirs: { CacheDir: '/none' }, unlink: async () => {} } }));

const WAIT = { timeout: 30_000 };
const PAGES = {
  '/onboarding/devices': 'Devices',
  '/onboarding/search': 'Local network',
  '/onboarding/address': 'Add by address',
  '/onboarding/offline': 'Nothing kept offline',
  '/settings': 'Settings',
  '/settings/backup': 'Camera roll backup',
  '/settings/backup-folder': 'Backup folder',
  '/settings/devices': 'Manage devices',
  '/offline': 'Nothing kept offline',
  '/transfers': 'No transfers',
  '/recent': 'Nothing viewed yet',
};

let device, engine;

beforeAll(async () => {
  device = await startDevice({ sample: true });
  engine = await bootEngine();
});

afterAll(() => device.close());

// The first screen compiles the whole app.
jest.setTimeout(300_000);

test('every route renders on the phone adapters, from sign-in to an upload', async () => {
  const app = await renderRouter('./app');
  jest.useRealTimers();
  const visited = new Set();
  const arrive = async (path, text) => {
    await waitFor(() => expect(app.getPathname()).toBe(path), WAIT);
    if (text) await screen.findAllByText(text, {}, WAIT);
    visited.add(path);
  };
  const press = async (name) => fireEvent.press(await screen.findByRole('button', { name, disabled: false }, WAIT));
  const back = () => act(() => router.back());

  await arrive('/onboarding', /local network/);
  await press(/local network/);
  await arrive('/onboarding/search');
  await act(async () => {
    const form = { address: device.address, user: 'owner', password: device.behaviour.passwords.owner };
    await engine.devices.add({ ...form, certificates: await engine.devices.inspect(form) });
  });
  for (const [path, text] of Object.entries(PAGES)) {
    await act(() => router.navigate(path));
    await arrive(path, text);
  }
  await act(() => router.navigate('/no/such/page'));
  await arrive('/browse', 'Photos');

  const open = async (...names) => {
    for (const name of names) await press(new RegExp(`^${name}`));
  };
  const findView = (matches) => waitFor(() => screen.container.queryAll(({ props }) => matches(props))[0].props, WAIT);

  await open('Photos', 'Alpine dawn');
  await arrive('/viewer');
  await screen.findByTestId('photo', {}, WAIT);
  await back();

  await open('Go to Shares', 'Documents', 'Trail guide');
  const pdf = await findView((props) => props.path?.endsWith('.pdf'));
  expect([readFileSync(pdf.path, 'latin1').slice(0, 5), pdf.trustAllCerts]).toEqual(['%PDF-', false]);
  await back();

  await open('Go to Shares', 'Videos', 'A day in the valley');
  await findView((props) => props.nativeControls === true);
  await back();

  await open('Go to Shares', 'Music', 'Quiet Hours', '01 First Light');
  await arrive('/player', '01 First Light');
  await waitFor(() => expect(phone.playlists[0].setActiveForLockScreen).toHaveBeenCalled(), WAIT);
  expect(phone.playlists[0].sources.map(({ uri }) => uri)).toEqual(
    Array(3).fill(expect.stringMatching(/^http:\/\/127\.0\.0\.1:\d+\/.+\.mp3$/)),
  );
  await back();

  await act(() => shareIn('Ticket.pdf', 'ticket'));
  await arrive('/share-in', 'Upload to your device');
  await open('Uploads', 'Upload here');
  await arrive('/transfers', /^Uploaded to \/Uploads/);
  expect(readFileSync(device.tree.diskPath('/Uploads/Ticket.pdf'), 'utf8')).toBe('ticket');

  const routes = globSync('**/[a-z]*.tsx', { cwd: 'app' }).map((file) =>
    `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, ''),
  );
  expect([...visited].sort()).toEqual(routes.filter(Boolean).sort());
});
