import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Locator, Page } from 'playwright-core';

import { sampleFile } from '../../tools/preview/demo-phone';
import { requireProgram } from '../../tools/servers/programs';
import { SAMPLE_DIR } from '../../tools/stand-in/sample-tree';
import { until } from '../support/until';
import { appForEachTest } from './support/each-app';
import { browseTo, button, openTab, playsOn, row, shown } from './support/steps';

const app = appForEachTest();
const FILM = 'A day in the valley.mp4';

/** Past the film's opening and before its tail. */
const inTheMiddle = (range = '') => Number(/\d+/.exec(range)) > 400_000 && Number(/\d+/.exec(range)) < 950_000;
const photo = (page: Page): Locator => page.getByTestId('photo').locator('img');
const seekFilm = (page: Page, seconds: number) =>
  page.evaluate(`document.querySelector('video').currentTime = ${seconds}`);

/** With its index first, the film starts from its opening alone, whatever becomes of the rest. */
function moveIndexFirst(): void {
  const target = app().device.tree.diskPath(`/Videos/${FILM}`);
  const remux = [
    '-v',
    'error',
    '-y',
    '-i',
    join(SAMPLE_DIR, 'film.mp4'),
    '-c',
    'copy',
    '-movflags',
    'faststart',
    target,
  ];
  execFileSync(requireProgram('ffmpeg'), remux);
}

/** The colour that the browser has decoded at the picture's top left. */
function colourOf(image: Locator): Promise<string> {
  return until(() =>
    image.evaluate((element: HTMLImageElement) => {
      const context = document.createElement('canvas').getContext('2d')!;
      context.drawImage(element, 0, 0);
      return element.complete && element.naturalWidth > 0 ? context.getImageData(2, 2, 1, 1).data.join() : '';
    }),
  );
}

test('photos swipe and zoom, and the neighbours are fetched ahead, once', async () => {
  const { page, device } = app();
  await browseTo(page, 'Photos', 'Autumn hills.jpg');
  await shown(page, '2 of 8').waitFor();
  const nextBytes = sampleFile('blue-ridges.jpg').length;
  await until(() => device.fileBytes('/Photos/Blue ridges.jpg') === nextBytes);
  expect(device.fileBytes('/Photos/Desert dunes.jpg')).toBe(0);

  await page.mouse.move(350, 420);
  await page.mouse.down();
  await page.mouse.move(30, 420, { steps: 12 });
  await page.mouse.up();
  await shown(page, '3 of 8').waitFor();
  await until(async () => Math.round((await photo(page).boundingBox())!.x) === 0);
  expect(await photo(page).getAttribute('alt')).toBe('Blue ridges.jpg');
  expect(device.fileBytes('/Photos/Blue ridges.jpg')).toBe(nextBytes);

  // The gallery ignores taps until its swipe has settled.
  await until(async () => {
    await page.mouse.dblclick(195, 420, { delay: 30 });
    return until(async () => (await photo(page).boundingBox())!.width === 4 * 390, 3000);
  });
  await button(page, 'Previous photo').click();
  await shown(page, '2 of 8').waitFor();
  await until(async () => Math.round((await photo(page).boundingBox())!.width) === 390);

  // A pull is told from a swipe by its first velocity, which a busy machine can leave at zero.
  await until(async () => {
    await page.mouse.move(195, 300);
    await page.mouse.down();
    await page.mouse.move(195, 600, { steps: 75 });
    await page.mouse.up();
    return until(() => row(page, 'Alpine dawn.jpg').isVisible(), 3000);
  });
});

test('C1: a photo replaced under the same size and date shows anew in the viewer and its row', async () => {
  const { page, device } = app();
  const replaceWith = (name: string) =>
    device.tree.putSparse('/Swap/picture.jpg', 200_000, [[0, sampleFile(name)]], { modifiedAt: Date.UTC(2026, 0, 1) });
  const thumbnail = page.getByTestId('thumbnail').locator('img');
  replaceWith('autumn-hills.jpg');
  await browseTo(page, 'Swap');
  const oldThumbnail = await colourOf(thumbnail);
  await row(page, 'picture.jpg').click();
  const oldPhoto = await colourOf(photo(page));
  await button(page, 'Back').click();

  replaceWith('moonlit-pines.jpg');
  await button(page, 'Refresh').click();
  await until(async () => (await colourOf(thumbnail)) !== oldThumbnail);
  await row(page, 'picture.jpg').click();
  expect(await colourOf(photo(page))).not.toBe(oldPhoto);
});

test('a photo opened from Recent is checked behind the viewer, and replaced there', async () => {
  const { page, device } = app();
  await browseTo(page, 'Photos', 'Autumn hills.jpg');
  const old = await colourOf(photo(page));
  await button(page, 'Back').click();
  await openTab(page, 'Recent');
  device.tree.put('/Photos/Autumn hills.jpg', sampleFile('moonlit-pines.jpg'));
  await page.getByRole('button', { name: /^Autumn hills.jpg, Just now/ }).click();
  await until(async () => (await colourOf(photo(page))) !== old);
  await shown(page, /^68.6 kB/)
    .first()
    .waitFor();
});

test.each(['Damaged recording.mp4', 'IMG_1.HEIC', 'broken.pdf'])(
  'B5: %s says so, and opens with another app',
  async (name) => {
    const { page, device, simulate } = app();
    const bytes = sampleFile('damaged.mp4');
    device.tree.put(`/Videos/${name}`, bytes);
    await browseTo(page, 'Videos', name);
    await shown(page, /can't be (played|shown) here/).waitFor();
    await button(page, 'Open with…').click();
    const shared = await until(() => simulate.sharedOut[0]);
    expect(shared.name).toBe(name);
    expect(readFileSync(shared.path).equals(bytes)).toBe(true);
  },
);

test('a spreadsheet is handed to the system at the tap', async () => {
  const { page, simulate } = app();
  await browseTo(page, 'Documents', 'Household budget.xlsx');
  const shared = await until(() => simulate.sharedOut[0]);
  expect(readFileSync(shared.path).equals(sampleFile('budget.xlsx'))).toBe(true);
});

test('a film resumes from Recent where it was left, and can start over', async () => {
  const { page } = app();
  await browseTo(page, 'Videos', FILM);
  await playsOn(page);
  await seekFilm(page, 40);
  await playsOn(page, ({ position }) => position > 41);
  await button(page, 'Back').click();
  await openTab(page, 'Recent');
  await page.getByRole('button', { name: /Resume at 0:[45]\d of 1:15/ }).click();
  expect((await playsOn(page)).position).toBeGreaterThan(40);
  await button(page, 'Start over').click();
  await playsOn(page, ({ position }) => position < 20);
});

test('a partly cached film plays what it has offline, says why it stopped, and goes on once back online', async () => {
  const { page, device, simulate } = app();
  moveIndexFirst();
  device.set({ maxRangeBytes: 65_536, intercept: ({ headers }) => inTheMiddle(headers.range) });
  await browseTo(page, 'Videos', FILM);
  await playsOn(page);
  await button(page, 'Back').click();
  simulate.setNetwork('none');
  device.set({ maxRangeBytes: null, intercept: null });

  await page.getByRole('button', { name: /Partly cached/ }).click();
  await playsOn(page);
  expect(await page.getByRole('alert').count()).toBe(0);
  await seekFilm(page, 42);
  await shown(page, /The rest of this file isn't on the phone/).waitFor();

  simulate.setNetwork('wifi');
  // The browser may pick the stream up again by itself, which takes the button away.
  await button(page, 'Try again')
    .click({ timeout: 2000 })
    .catch(() => undefined);
  expect((await playsOn(page)).position).toBeGreaterThanOrEqual(42);
});

test('C9: a film replaced in mid-stream reloads in its new version', async () => {
  const { page, device } = app();
  let replace = () => {};
  const replaced = new Promise<void>((resolve) => (replace = resolve));
  moveIndexFirst();
  device.set({ maxRangeBytes: 65_536, intercept: ({ headers }) => (inTheMiddle(headers.range) ? replaced : false) });
  await browseTo(page, 'Videos', FILM);
  const { src } = await playsOn(page);
  device.tree.put(`/Videos/${FILM}`, Buffer.concat([sampleFile('film.mp4'), Buffer.alloc(100_000)]));
  replace();
  await shown(page, /^1.36 MB/)
    .last()
    .waitFor();
  await playsOn(page, (now) => now.src !== src);
});
