import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { Page } from 'playwright-core';

import { sampleFile } from '../../tools/preview/demo-phone';
import { WRONG_PASSWORD } from '../../tools/stand-in/account';
import { until } from '../support/until';
import { BUILD_TIMEOUT_MS, buildApp, startApp, type App } from './support/app';
import {
  browseTo,
  button,
  chooseFromMenu,
  connectDevice,
  openTab,
  playback,
  playsOn,
  row,
  shown,
  signIn,
  upload,
} from './support/steps';

const FILM = 'A day in the valley.mp4';
const DLNA_BANNER = 'Thumbnails and music streaming need media sharing on this folder.';

let app: App;
let page: Page;

jest.setTimeout(120_000);
beforeAll(buildApp, BUILD_TIMEOUT_MS);

beforeEach(async () => {
  app = await startApp();
  page = app.page;
});

afterEach(async () => {
  await app.close();
  expect(app.pageErrors).toEqual([]);
});

const onDevice = (path: string) => readFileSync(app.device.tree.diskPath(path));
const requestsOf = (method: string) => app.device.requests.filter((request) => request.method === method);
const readsOf = (path: string) => requestsOf('GET').filter((request) => request.path === path);

async function turnOnBackup() {
  await browseTo(page);
  await button(page, 'Settings').click();
  await row(page, 'Camera roll backup').click();
  await page.getByRole('switch', { name: 'Back up camera roll' }).click();
  await row(page, 'Uploads').click();
  await button(page, 'Back up here').click();
  await row(page, 'Include existing').click();
  await page.getByRole('switch', { name: 'Back up camera roll', checked: true }).waitFor();
}

function takePhoto(name: string, sample: string) {
  app.simulate.photos.add({ name, bytes: sampleFile(sample), createdAt: Date.UTC(2026, 4, 15, 12) });
}

describe('acceptance', () => {
  test('1. Sign-in failure', async () => {
    await signIn(page, 'owner', 'not the password');
    await shown(page, WRONG_PASSWORD).waitFor();
    expect(await page.getByText('Living room').count()).toBe(0);
    expect(app.account.requests).toEqual(['POST /sessions']);
  });

  test('2. Folder listing', async () => {
    const modifiedAt = Date.UTC(2024, 5, 15, 12);
    app.device.tree.put('/Uploads/part 10.txt', 'x'.repeat(3_000), { modifiedAt });
    app.device.tree.put('/Uploads/Part 2.txt', 'x'.repeat(20_000), { modifiedAt });
    app.device.tree.put('/Uploads/agenda.txt', 'x'.repeat(1_500_000), { modifiedAt });
    await browseTo(page, 'Uploads');
    const tops = [];
    for (const [name, size] of [
      ['agenda.txt', '1.5 MB'],
      ['Part 2.txt', '20 kB'],
      ['part 10.txt', '3 kB'],
    ]) {
      const text = (await row(page, name).innerText()).replace(/\s+/g, ' ');
      expect(text).toContain(size);
      expect(text).toMatch(/Jun.*2024/);
      tops.push((await row(page, name).boundingBox())!.y);
    }
    expect(tops[0]).toBeLessThan(tops[1]);
    expect(tops[1]).toBeLessThan(tops[2]);
  });

  test('3. Upload and delete', async () => {
    const photo = sampleFile('alpine-dawn.jpg');
    await browseTo(page, 'Uploads');
    await upload(page, 'Photos and videos', 'Holiday.jpg', photo);
    await row(page, 'Holiday.jpg').waitFor();
    expect(onDevice('/Uploads/Holiday.jpg').equals(photo)).toBe(true);

    await chooseFromMenu(page, 'Holiday.jpg', 'Delete');
    const question = page.getByRole('dialog', { name: /^Delete/ });
    await question.waitFor();
    expect(app.device.tree.names('/Uploads')).toEqual(['Holiday.jpg']);
    await button(question, 'Delete').click();
    await until(() => app.device.tree.names('/Uploads').length === 0);
    await shown(page, 'Holiday.jpg').waitFor({ state: 'detached' });
  });

  test('4. Thumbnails need DLNA', async () => {
    await browseTo(page, 'Photos');
    await row(page, 'Alpine dawn.jpg').getByTestId('thumbnail').waitFor();
    expect(await shown(page, DLNA_BANNER).count()).toBe(0);
    await button(page, 'Up one folder').click();

    await row(page, 'Archive').click();
    await shown(page, DLNA_BANNER).waitFor();
    await row(page, 'Old harbour.jpg').getByTestId('kind-image').waitFor();
    expect(await page.getByTestId('thumbnail').filter({ visible: true }).count()).toBe(0);
    await row(page, 'Practice tape.mp3').click();
    await shown(page, 'Streaming is off for this folder').waitFor();
    expect(await playback(page)).toBeNull();
    expect(readsOf('/Archive/Practice tape.mp3')).toEqual([]);
  });

  test('5. Music streaming', async () => {
    await browseTo(page, 'Music', 'Quiet Hours');
    await row(page, '01 First Light.mp3').click();
    const first = await playsOn(page);
    expect(await page.getByTestId('now-playing').innerText()).toContain('First Light');

    await button(page, 'Next track').first().click();
    const second = await playsOn(page, ({ src }) => src !== first.src);
    await page.getByTestId('now-playing').filter({ hasText: 'Slow River' }).waitFor();
    const played = Buffer.from(await (await fetch(second.src)).arrayBuffer());
    expect(played.equals(onDevice('/Music/Quiet Hours/02 Slow River.mp3'))).toBe(true);
  });

  test('6. Offline download', async () => {
    await browseTo(page, 'Videos');
    await chooseFromMenu(page, FILM, 'Download for offline');
    await page.getByRole('button', { name: /^A day in the valley.*Kept offline/ }).waitFor();

    app.simulate.setNetwork('none');
    await page.reload();
    app.device.clearLog();
    await openTab(page, 'Offline');
    await shown(page, 'Offline library').waitFor();
    await row(page, FILM).click();
    await playsOn(page);
    expect(app.device.requests).toEqual([]);
  });

  test('7. Cache reuse', async () => {
    const path = '/Documents/Trail guide.pdf';
    await browseTo(page, 'Documents');
    await row(page, 'Trail guide.pdf').click();
    await page.getByTestId('pdf-page').first().waitFor();
    expect(app.device.fileBytes(path)).toBe(onDevice(path).length);
    await button(page, 'Back').click();
    await page.getByTestId('pdf-page').first().waitFor({ state: 'detached' });

    // With the device answering nothing, the page can only show if no round trip is waited for.
    app.device.clearLog();
    app.device.set({ intercept: () => true });
    await row(page, 'Trail guide.pdf').click();
    await page.getByTestId('pdf-page').first().waitFor();
    expect(readsOf(path)).toEqual([]);
  });

  test('8. Wi-Fi-only backup', async () => {
    await turnOnBackup();
    await shown(page, 'Wi-Fi only').waitFor();
    await button(page, 'Back').click();
    await button(page, 'Close').click();
    await openTab(page, 'Transfers');

    app.simulate.setNetwork('cellular');
    app.simulate.setLifecycle('background');
    takePhoto('IMG_0001.JPG', 'alpine-dawn.jpg');
    takePhoto('IMG_0002.JPG', 'desert-dunes.jpg');
    app.simulate.setLifecycle('foreground');
    await until(async () => (await shown(page, /^Paused.*Waiting for Wi-Fi$/).count()) === 2);
    expect(await app.simulate.runInBackground()).toBe(true);
    expect(await shown(page, /^Paused/).count()).toBe(2);
    expect(requestsOf('PUT')).toEqual([]);

    app.simulate.setNetwork('wifi');
    await until(async () => (await shown(page, 'Backed up to /Uploads/2026/05').count()) === 2);
    expect(onDevice('/Uploads/2026/05/IMG_0001.JPG').equals(sampleFile('alpine-dawn.jpg'))).toBe(true);
    expect(onDevice('/Uploads/2026/05/IMG_0002.JPG').equals(sampleFile('desert-dunes.jpg'))).toBe(true);
  });

  test('9. No duplicate backup', async () => {
    const count = (label: string, value: number) =>
      shown(page, label).locator('..').getByText(`${value}`, { exact: true });
    takePhoto('IMG_0001.JPG', 'alpine-dawn.jpg');
    await turnOnBackup();
    await count('Backed up', 1).waitFor();

    app.device.clearLog();
    const passes = jest.spyOn(app.simulate.photos.library, 'list');
    await button(page, 'Back up now').click();
    await until(() => passes.mock.calls.length > 0);
    // A background run returns only once the queue is empty, so any upload would have happened by then.
    expect(await app.simulate.runInBackground()).toBe(true);
    await count('Pending', 0).waitFor();
    await count('Backed up', 1).waitFor();
    expect(requestsOf('PUT')).toEqual([]);
    expect(app.device.tree.names('/Uploads/2026/05')).toEqual(['IMG_0001.JPG']);
  });

  test('10. Device full', async () => {
    app.device.set({ freeBytes: 1_000_000 });
    await browseTo(page, 'Uploads');
    await upload(page, 'Files', 'Archive.zip', randomBytes(5_000_000));
    await openTab(page, 'Transfers');
    await button(page, 'Retry Archive.zip').waitFor();
    await shown(page, /^Device full/)
      .first()
      .waitFor();
    expect(app.device.tree.names('/Uploads')).toEqual([]);
  });

  test('11. Share in', async () => {
    const bytes = sampleFile('guide.pdf');
    await browseTo(page);
    app.simulate.shareIn([{ name: 'Ticket.pdf', bytes }]);
    await shown(page, 'Upload to your device').waitFor();
    await row(page, 'Uploads').click();
    await button(page, 'Upload here').click();
    await page.getByRole('tab', { name: 'Transfers', selected: true }).waitFor();
    await shown(page, 'Uploaded to /Uploads').waitFor();
    await shown(page, 'Ticket.pdf').waitFor();
    expect(onDevice('/Uploads/Ticket.pdf').equals(bytes)).toBe(true);
  });

  test('12. Certificate pinning', async () => {
    await browseTo(page);
    await app.device.swapCertificate();
    app.device.clearLog();
    await row(page, 'Photos').click();
    await shown(page, 'Connection not secure').first().waitFor();
    expect(await page.getByText('Alpine dawn.jpg').count()).toBe(0);
    expect(app.device.requests).toEqual([]);
  });

  test('12. Certificate pinning, before the first login', async () => {
    await signIn(page);
    await row(page, 'Living room').filter({ hasText: 'Local' }).waitFor();
    await app.device.swapCertificate();
    await connectDevice(page);
    await page.getByRole('dialog').getByText('Connection not secure').waitFor();
    expect(app.device.requests).toEqual([]);
  });
});

describe('playback', () => {
  test('a film advances and seeks, and its replay after a restart fetches nothing', async () => {
    const path = `/Videos/${FILM}`;
    await browseTo(page, 'Videos');
    await row(page, FILM).click();
    const { duration } = await playsOn(page);
    // The controls are the browser's own, which a test cannot reach.
    await page.locator('video').evaluate((video: HTMLVideoElement, to) => (video.currentTime = to), duration * 0.7);
    await playsOn(page, ({ position }) => position >= duration * 0.7);
    await button(page, 'Back').click();
    await page.getByRole('button', { name: /^A day in the valley.*, Cached/ }).waitFor();

    app.simulate.setLifecycle('background');
    await openTab(page, 'Recent');
    await row(page, FILM).waitFor();
    await page.reload();
    app.device.clearLog();
    await row(page, FILM).click();
    const resumed = await playsOn(page, ({ position }) => position > duration * 0.6);
    expect(resumed.duration).toBe(duration);
    expect(readsOf(path)).toEqual([]);
  });

  test('a track advances and seeks', async () => {
    await browseTo(page, 'Music', 'Quiet Hours');
    await row(page, '01 First Light.mp3').click();
    const { src, duration } = await playsOn(page);
    const slider = page.getByRole('slider', { name: 'Position' });
    const shownPosition = async () => Number(await slider.getAttribute('aria-valuenow'));
    await until(async () => (await shownPosition()) > 0);

    // Paused, so that only a seek can move it.
    await button(page, 'Pause').first().click();
    await until(async () => (await playback(page)) === null);
    const { width, height } = (await slider.boundingBox())!;
    await slider.click({ position: { x: width * 0.6, y: height / 2 } });
    await button(page, 'Play').first().click();
    const { position } = await playsOn(page, (now) => now.src === src);
    expect(position).toBeGreaterThan(duration * 0.55);
    await until(async () => (await shownPosition()) > duration * 0.55);
  });
});
