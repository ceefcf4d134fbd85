import { existsSync } from 'node:fs';

import type { Page } from 'playwright-core';

import { listed } from '../../tools/stand-in/account';
import { PASSWORDS } from '../../tools/stand-in/behaviour';
import { startDevice } from '../../tools/stand-in/device';
import { until } from '../support/until';
import { BUILD_TIMEOUT_MS, buildApp, startApp, type App, type AppOptions } from './support/app';
import { browseTo, button, chooseFromMenu, connectDevice, openTab, row, shown, signIn } from './support/steps';

let app: App;
let page: Page;

beforeAll(buildApp, BUILD_TIMEOUT_MS);
afterEach(async () => {
  await app.close();
  expect(app.pageErrors).toEqual([]);
});

async function start(options?: AppOptions) {
  app = await startApp(options);
  page = app.page;
}

const sheet = () => page.getByRole('dialog');
const field = (name: string) => page.getByRole('textbox', { name, exact: true });
const heading = (name: string) => page.getByRole('heading', { name, exact: true });
const alert = (text: string) => page.getByRole('alert').filter({ hasText: text }).first();
const fingerprint = async () => (await page.getByTestId('fingerprint').innerText()).replace(/[:\s]/g, '').toLowerCase();

async function fillAddress(address: string, password: string = PASSWORDS.owner) {
  await button(page, 'Use on local network only').click();
  await button(page, 'Add by address').click();
  await field('Address').fill(address);
  await field('User name').fill('owner');
  await field('Password').fill(password);
}

async function manageDevice(choice: string) {
  await button(page, 'Settings').click();
  await row(page, 'Manage devices').click();
  await row(page, 'Living room').click();
  await button(sheet(), choice).click();
}

async function keepPhoto() {
  await browseTo(page, 'Photos');
  await chooseFromMenu(page, 'Alpine dawn.jpg', 'Download for offline');
  await openTab(page, 'Offline');
  await button(page, 'Remove Alpine dawn.jpg').waitFor();
}

describe('Add by address', () => {
  test('shows the fingerprint before any request, then opens the device, also after a restart', async () => {
    await start({ accountService: false });
    await page.getByText('This build has no account service').waitFor();
    await fillAddress(` ${app.device.address.replace('https', 'HTTPS')} `);
    await field('Name (optional)').fill('書斎');
    await button(page, 'Connect').click();
    expect(await fingerprint()).toBe(app.device.pin);
    expect(app.device.requests).toEqual([]);

    await button(sheet(), 'Trust and connect').click();
    await row(page, 'Photos').waitFor();
    await page.goto(app.preview.url);
    await button(page, 'Device: 書斎').waitFor();
    await row(page, 'Photos').waitFor();
  });

  test('refuses plain HTTP and a missing media server beside their fields', async () => {
    await start();
    await fillAddress(app.device.address.replace('https', 'http'));
    await page.getByRole('radio', { name: 'Use a media server' }).click();
    await button(page, 'Connect').click();
    await alert('This address uses plain HTTP').waitFor();
    await alert('Enter its address').waitFor();
    expect(app.device.requests).toEqual([]);

    await field('Address').fill(app.device.address);
    await field('Media server address').fill(app.device.mediaAddress);
    await button(page, 'Connect').click();
    await button(sheet(), 'Trust and connect').click();
    await row(page, 'Archive').click();
    await shown(page, 'Thumbnails and music streaming need media sharing on this folder.').waitFor();
  });

  test('keeps the form after a wrong password, and does not ask about the certificate twice', async () => {
    await start();
    await fillAddress(app.device.address, 'wrong');
    await button(page, 'Connect').click();
    await button(sheet(), 'Trust and connect').click();
    await alert('The device refused this user name or password.').waitFor();
    expect(await field('Address').inputValue()).toBe(app.device.address);

    await field('Password').fill(PASSWORDS.owner);
    await button(page, 'Connect').click();
    await row(page, 'Photos').waitFor();
  });

  test('a second device is added from Settings, and the header switches between the two', async () => {
    await start();
    const second = await startDevice();
    try {
      second.tree.put('/Backups/list.txt', 'text');
      await browseTo(page);
      await button(page, 'Settings').click();
      await row(page, 'Manage devices').click();
      await button(page, 'Add by address').click();
      await field('Address').fill(second.address);
      await field('User name').fill('owner');
      await field('Password').fill(PASSWORDS.owner);
      await button(page, 'Connect').click();
      await button(sheet(), 'Trust and connect').click();
      await row(page, 'Backups').waitFor();
      await row(page, 'Device:').click();
      await row(sheet(), 'Living room').click();
      await row(page, 'Photos').waitFor();
    } finally {
      await second.close();
    }
  });

  test('S9: a denied local network links to system settings, and the search resumes on return', async () => {
    await start();
    app.simulate.localNetworkDenied = true;
    await button(page, 'Use on local network only').click();
    await button(page, 'Open settings').click();
    await until(() => app.simulate.settingsOpened === 1);
    app.simulate.localNetworkDenied = false;
    app.simulate.setLifecycle('foreground');
    await row(page, 'Living room').click();
    expect(await field('Address').inputValue()).toBe(app.local.address);
  });
});

describe('the account', () => {
  test('an unreachable service is named, and what was typed stays', async () => {
    await start();
    await app.account.refuse();
    await signIn(page);
    await alert("Can't reach the account service").waitFor();
    expect(await field('E-mail').inputValue()).toBe('owner@example.com');
  });

  test('an account without devices offers the local search', async () => {
    await start();
    app.account.set({ devices: [] });
    await signIn(page);
    await heading('No devices linked to this account').waitFor();
    await button(page, 'Search local network').click();
    await row(page, 'Living room').waitFor();
  });

  test('someone who began locally can sign in from Settings', async () => {
    await start();
    await button(page, 'Use on local network only').click();
    await heading('Local network').waitFor();
    await page.goto(app.preview.url);
    await heading('No devices yet').waitFor();
    await button(page, 'Settings').click();
    await button(page, 'Sign in').click();
    await signIn(page);
    await connectDevice(page);
    await row(page, 'Photos').waitFor();
  });

  test('an expired token leads back to Sign-in, which still opens offline items', async () => {
    await start();
    await keepPhoto();
    app.account.expireTokens();
    await row(page, 'Device:').click();
    await shown(page, 'Your session has expired. Sign in again.').waitFor();
    app.simulate.setNetwork('none');
    await button(page, 'Offline library').click();
    await row(page, 'Alpine dawn.jpg').click();
    await page.waitForURL(/viewer/);
    await page.waitForFunction(() => [...document.images].some((image) => image.naturalWidth > 600));
  });

  test('signing out says what would go, and leaves nothing to come back to', async () => {
    await start();
    await keepPhoto();
    await button(page, 'Settings').click();
    await button(page, 'Sign out').click();
    await sheet().getByText('1 offline item will be deleted').waitFor();
    await button(sheet(), 'Sign out').click();
    await button(page, 'Use on local network only').waitFor();
    expect(await button(page, 'Offline library').count()).toBe(0);
    expect(await button(page, 'Close').count()).toBe(0);

    await browseTo(page);
    await openTab(page, 'Offline');
    await heading('Nothing kept offline').waitFor();
  });
});

describe('a device', () => {
  test('a wrong password stays in the sheet, and the right one then opens the shares', async () => {
    await start();
    await signIn(page);
    await row(page, 'Living room').click();
    await field('User name').fill('owner');
    await field('Password').fill('wrong');
    await button(sheet(), 'Connect').click();
    await alert('The device refused this user name or password.').waitFor();
    await field('Password').fill(PASSWORDS.owner);
    await button(sheet(), 'Connect').click();
    await row(page, 'Photos').waitFor();
  });

  test('one that the service gives no pin for is confirmed before its login', async () => {
    await start();
    app.account.set({ devices: [listed(app.device, { certificateSha256: undefined })] });
    await signIn(page);
    await row(page, 'Living room').click();
    expect(await fingerprint()).toBe(app.device.pin);
    await button(sheet(), 'Trust and connect').click();
    await field('User name').waitFor();
    expect(app.device.requests).toEqual([]);
  });

  test('a changed password is asked for once', async () => {
    await start();
    await browseTo(page);
    app.device.set({ passwords: { owner: 'changed' } });
    await row(page, 'Photos').click();
    await sheet().getByText('no longer accepts the saved password').waitFor();
    await button(sheet(), 'Close').click();
    app.device.clearLog();
    await openTab(page, 'Recent');
    await openTab(page, 'Browse');
    expect(await sheet().count()).toBe(0);
    expect(app.device.requests).toEqual([]);

    await row(page, 'Device:').click();
    await row(sheet(), 'Living room').click();
    expect(await field('User name').inputValue()).toBe('owner');
    await field('Password').fill('changed');
    await button(sheet(), 'Connect').click();
    await row(page, 'Alpine dawn.jpg').waitFor();
  });

  test('a changed certificate is trusted only through the review', async () => {
    await start();
    await browseTo(page);
    const pin = await app.device.swapCertificate();
    app.device.clearLog();
    await row(page, 'Photos').click();
    await alert('Connection not secure').waitFor();

    await manageDevice('Review certificate');
    await alert('not the certificate that you trusted before').waitFor();
    expect(await fingerprint()).toBe(pin);
    expect(app.device.requests).toEqual([]);
    await button(sheet(), 'Trust the new certificate').click();
    await button(page, 'Back').click();
    await button(page, 'Close').click();
    await row(page, 'Alpine dawn.jpg').waitFor();
  });

  test("C7: after a switch of user, the first one's offline items and transfers do not show", async () => {
    await start();
    await keepPhoto();
    await manageDevice('Switch user');
    await field('User name').fill('member');
    await field('Password').fill(PASSWORDS.member);
    await button(sheet(), 'Connect').click();
    await button(page, 'Back').click();
    await button(page, 'Close').click();
    await heading('Nothing kept offline').waitFor();
    await openTab(page, 'Transfers');
    await heading('No transfers').waitFor();
  });

  test('unlinking asks first, and ends at the Device list', async () => {
    await start();
    await keepPhoto();
    await manageDevice('Unlink');
    await sheet().getByText('1 offline item will be deleted').waitFor();
    await button(sheet(), 'Unlink').click();
    await sheet().waitFor({ state: 'detached' });
    await button(page, 'Back').click();
    await button(page, 'Close').click();
    await heading('No devices linked to this account').waitFor();
    expect(existsSync(app.device.tree.diskPath('/Photos/Alpine dawn.jpg'))).toBe(true);
  });
});

describe('Settings', () => {
  test('the limit and the opt-out last, and Clear cache empties the cache', async () => {
    await start();
    await browseTo(page, 'Documents', 'Trail guide.pdf');
    await page.locator('canvas').first().waitFor();
    await button(page, 'Back').click();
    await row(page, 'Cache:').click();
    await page.getByTestId('cache-used').getByText(/kB/).waitFor();
    await row(page, 'Cache limit').click();
    await page.getByRole('radio', { name: '250 MB' }).click();
    await page.getByRole('switch', { name: 'Opt out of analytics' }).click();
    await shown(page, 'Data saved').waitFor({ state: 'detached' });
    await button(page, 'Clear cache').click();
    await button(sheet(), 'Clear cache').click();
    await shown(page, '0 B of 250 MB used').waitFor();

    await page.reload();
    await shown(page, '0 B of 250 MB used').waitFor();
    expect(await page.getByRole('switch', { name: 'Opt out of analytics' }).isChecked()).toBe(true);
    await button(page, 'Close').click();
    await row(page, 'Photos').waitFor();
  });

  test('backup stays off where photo access is denied, and links to system settings', async () => {
    await start();
    app.simulate.photos.answer = 'denied';
    await browseTo(page);
    await button(page, 'Settings').click();
    await row(page, 'Camera roll backup').click();
    const toggle = page.getByRole('switch', { name: 'Back up camera roll' });
    await toggle.click();
    await row(page, 'Uploads').click();
    await button(page, 'New folder').click();
    await field('Name').fill('Phone');
    await button(sheet(), 'Create').click();
    await row(page, 'Phone').click();
    await button(page, 'Back up here').click();
    await row(sheet(), 'Only new').click();
    await button(page, 'Open settings').click();
    await until(() => app.simulate.settingsOpened === 1);
    expect(await toggle.isChecked()).toBe(false);
    await shown(page, '/Uploads/Phone').waitFor();
  });
});

test('a shared file waits through sign-in, and is discarded only after a question', async () => {
  await start();
  app.simulate.shareIn([{ name: 'Tickets.pdf', bytes: new Uint8Array(100) }]);
  await signIn(page);
  await connectDevice(page);
  await shown(page, 'Tickets.pdf').waitFor();
  await button(page, 'Close').click();
  await button(sheet(), 'Cancel').click();
  await button(page, 'Close').click();
  await button(sheet(), 'Discard').click();
  await openTab(page, 'Transfers');
  await heading('No transfers').waitFor();
});

test('Remove all empties the Offline library', async () => {
  await start();
  await keepPhoto();
  await button(page, 'Remove all').click();
  await button(sheet(), 'Remove').click();
  await heading('Nothing kept offline').waitFor();
});
