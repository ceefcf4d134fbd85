import type { Page } from 'playwright-core';

import { sampleFile } from '../../tools/preview/demo-phone';
import { until } from '../support/until';
import { appForEachTest } from './support/each-app';
import { browseTo, button, playback, playsOn, row, shown } from './support/steps';

const app = appForEachTest();

/** The sample tracks are told apart by their lengths: 40, 44 and 48 seconds, and a little more. */
const playsTrack = (page: Page, number: number) =>
  playsOn(page, ({ duration }) => Math.floor(duration / 4) === 9 + number);

async function seekTo(page: Page, fraction: number) {
  const slider = page.getByRole('slider', { name: 'Position' });
  const { width, height } = (await slider.boundingBox())!;
  await slider.click({ position: { x: width * fraction, y: height / 2 } });
}

test('the queue seeks, advances by itself, goes back, and carries on in the mini-player', async () => {
  const { page } = app();
  await browseTo(page, 'Music', 'Quiet Hours', '02 Slow River');
  await playsTrack(page, 2);
  await seekTo(page, 0.5);
  await playsOn(page, ({ position }) => position > 22);
  await seekTo(page, 0.98);
  await playsTrack(page, 3);
  expect(await page.getByTestId('now-playing').textContent()).toBe('03 Evening Bells');
  await button(page, 'Skip to 1: 01 First Light').click();
  await playsTrack(page, 1);

  await button(page, 'Close').click();
  const mini = page.getByTestId('mini-player');
  await button(mini, 'Pause').click();
  await until(async () => (await playback(page)) === null);
  await button(mini, 'Next track').click();
  await playsTrack(page, 2);
  await button(mini, 'Stop music').click();
  await mini.waitFor({ state: 'detached' });
  expect(await playback(page)).toBeNull();
});

test('after the last track, Play starts the queue again', async () => {
  const { page } = app();
  await browseTo(page, 'Music', 'Quiet Hours', '03 Evening Bells');
  await playsTrack(page, 3);
  await seekTo(page, 0.99);
  await button(page, 'Play').last().click();
  await playsTrack(page, 1);
});

test("S8: the queue plays on after the stream server's listener is closed", async () => {
  const { page, simulate } = app();
  await browseTo(page, 'Music', 'Quiet Hours', '01 First Light');
  await playsTrack(page, 1);
  simulate.dropListeners();
  await seekTo(page, 0.98);
  await playsTrack(page, 2);
  // The browser had already loaded track 2, so only track 3 needs the listener again.
  await button(page, 'Next track').last().click();
  expect((await playsTrack(page, 3)).position).toBeLessThan(20);
});

test('with media sharing off a track does not stream, but plays once downloaded', async () => {
  const { page, device } = app();
  await browseTo(page, 'Archive', 'Practice tape');
  await shown(page, 'Streaming is off for this folder').waitFor();
  expect(device.fileBytes()).toBe(0);
  await button(page, 'Download and play').click();
  await playsOn(page);
  await button(page, 'Close').click();
  await page.getByRole('button', { name: /^Practice tape.*Kept offline$/ }).waitFor();
});

test('a damaged track says so, and the next one plays', async () => {
  const { page, device } = app();
  device.tree.put('/Music/Quiet Hours/00 Damaged.mp3', Buffer.alloc(50_000));
  await browseTo(page, 'Music', 'Quiet Hours', '00 Damaged');
  await button(page, 'Open with…').waitFor();
  await button(page, 'Next track').last().click();
  await playsTrack(page, 1);
  expect(await page.getByRole('alert').count()).toBe(0);
});

test('a track that changed since its listing plays in its new version', async () => {
  const { page, device } = app();
  await browseTo(page, 'Music', 'Quiet Hours');
  await row(page, '01 First Light').waitFor();
  device.tree.put('/Music/Quiet Hours/01 First Light.mp3', sampleFile('track-3.mp3'));
  await row(page, '01 First Light').click();
  await playsTrack(page, 3);
  expect(await page.getByTestId('now-playing').textContent()).toBe('01 First Light');
});

test('the music stops when its device is unlinked', async () => {
  const { page } = app();
  await browseTo(page, 'Music', 'Quiet Hours', '01 First Light');
  await playsTrack(page, 1);
  await button(page, 'Close').click();
  await row(page, 'Device:').click();
  await button(page, 'Manage devices').click();
  await row(page, 'Living room').click();
  await button(page, 'Unlink').click();
  await button(page.getByRole('dialog', { name: /^Unlink/ }), 'Unlink').click();
  await until(async () => (await playback(page)) === null);
  expect(await page.getByTestId('mini-player').count()).toBe(0);
});

test('a track that cannot be fetched says why, and plays on Try again', async () => {
  const { page, device } = app();
  await browseTo(page, 'Music', 'Quiet Hours');
  await page.getByTestId('thumbnail').first().waitFor();
  device.set({ refuseWith: 500 });
  await row(page, '01 First Light').click();
  await button(page, 'Try again').waitFor();
  expect(await button(page, 'Open with…').count()).toBe(0);
  device.set({ refuseWith: null });
  await button(page, 'Try again').click();
  await playsTrack(page, 1);
});
