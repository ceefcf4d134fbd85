import { PASSWORDS } from '../../tools/stand-in/behaviour';
import type { App } from './support/app';
import { openTab, signIn } from './support/steps';

const LONG_NAME = '家族のアルバム and the long way round the ridge on the last morning (1 of 2).pdf';

/** Walks from a fresh install through every screen and kind of sheet, and calls `visit` on each. */
export async function tour({ page, device, simulate }: App, visit: (screen: string) => Promise<void>) {
  const press = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).first().click();
  const fill = (name: string, text: string) => page.getByRole('textbox', { name, exact: true }).fill(text);
  const see = async (screen: string, text: string | RegExp) => {
    await page.getByText(text).filter({ visible: true }).first().waitFor();
    await visit(screen);
  };
  const keep = async (name: string) => {
    await press(new RegExp(`^More.*${name}`));
    await press('Download for offline');
  };
  const openShare = async (name: string) => {
    await press('Go to Shares');
    await press(new RegExp(`^${name}`));
  };

  await see('sign-in', 'Homeshelf');
  await press('Sign in');
  await see('sign-in-errors', 'Enter the password.');
  await press('Use on local network only');
  simulate.announce({ name: 'Домашнее хранилище в кабинете на втором этаже', address: device.address });
  await see('search', 'Домашнее');
  await press(/^Домашнее/);
  await fill('User name', 'owner');
  await fill('Password', PASSWORDS.owner);
  await see('address', 'Read media directly');
  await press('Connect');
  await see('fingerprint', 'Trust and connect');
  await press('Cancel');
  await press('Back');
  await see('discard', 'Discard this device?');
  await press('Discard');
  await page.getByRole('heading', { name: 'Local network' }).waitFor();
  await press('Back');

  await signIn(page);
  await see('devices', 'Local ·');
  await press(/^Living room/);
  await fill('User name', 'owner');
  await fill('Password', PASSWORDS.owner);
  await see('device-login', 'Sign in to Living room');
  await press('Connect');
  await see('shares', 'Videos');
  await openTab(page, 'Recent');
  await visit('recent-empty');
  await openTab(page, 'Offline');
  await see('offline-empty', 'Nothing kept offline');
  await openTab(page, 'Transfers');
  await see('transfers-empty', 'No transfers');

  await openTab(page, 'Browse');
  await press(/^Photos/);
  await see('browser', 'Alpine dawn');
  await press(/^More.*Alpine dawn/);
  await see('row-menu', 'Download for offline');
  await press('Download for offline');
  await press(/^Lake at dusk/);
  await page.waitForURL(/viewer/);
  await visit('photo');
  await press(/^(Back|Close)$/);
  await press(/^Trips/);
  await see('browser-names', '富士山の朝');
  await keep('The long way');
  await keep('富士山の朝');
  await openShare('Videos');
  await keep('A day in the valley');
  await press(/^A day in the valley/);
  await page.waitForFunction(() => (document.querySelector('video')?.currentTime ?? 0) > 1);
  await visit('film');
  await press(/^(Back|Close)$/);
  await openShare('Documents');
  await press(/^Trail guide/);
  await page.locator('canvas').first().waitFor();
  await visit('pdf');
  await press(/^(Back|Close)$/);
  await openShare('Music');
  await press(/^Quiet Hours/);
  await press(/^01 First Light/);
  await press('Pause');
  await visit('player');
  await press(/^(Back|Close)/);
  await openTab(page, 'Recent');
  await see('recent', 'Trail guide');
  await openTab(page, 'Offline');
  await see('offline', '4 items');
  await press(/^Device:/);
  await see('device-sheet', 'Add a device');
  await press('Close');

  await press('Settings');
  await see('settings', 'Cache limit');
  await press(/^Cache limit/);
  await see('cache-limit', '250 MB');
  await press('Close');
  await press(/^Manage devices/);
  await see('manage', 'Add a device');
  await press(/^Living room/);
  await see('manage-menu', 'Review certificate');
  await press('Unlink');
  await see('unlink', '4 offline items');
  await press('Cancel');
  await press('Back');
  await press(/^Camera roll backup/);
  await see('backup-off', 'Last run');
  await page.getByRole('switch', { name: 'Back up camera roll' }).click();
  await see('backup-folder', 'Uploads');
  await press('Uploads');
  await press('Back up here');
  await see('backup-start', 'Include existing');
  simulate.setNetwork('cellular');
  await press(/^Include existing/);
  await see('backup', 'Just now');
  await press('Back');
  await page.getByRole('heading', { name: 'Settings' }).waitFor();
  await press('Close');

  device.set({ freeBytes: 1_000_000, stallAfterBytes: 400_000 });
  simulate.shareIn([
    { name: LONG_NAME, bytes: new Uint8Array(5_000_000) },
    { name: 'Tickets.pdf', bytes: new Uint8Array(900_000) },
  ]);
  await press('Uploads');
  await see('share-in', 'No folders inside');
  await press('Upload here');
  await see('transfers', 'Device full');
}
