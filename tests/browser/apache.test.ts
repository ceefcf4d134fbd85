import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { startApache } from '../../tools/servers';
import { copySample } from '../../tools/stand-in/sample-tree';
import { Tree } from '../../tools/stand-in/tree';
import { until } from '../support/until';
import { BUILD_TIMEOUT_MS, buildApp, startApp } from './support/app';
import { addByAddress, button, playsOn, row, shown } from './support/steps';

beforeAll(buildApp, BUILD_TIMEOUT_MS);

test('a photo, a film, a PDF and a track open from a real Apache, and the PDF again once it is gone', async () => {
  const root = mkdtempSync(join(tmpdir(), 'homeshelf-apache-'));
  copySample(new Tree(root));
  const [apache, app] = await Promise.all([startApache({ root }), startApp()]);
  const { page } = app;
  const open = async (...names) => {
    for (const name of names) await row(page, name).click();
  };
  const backToShares = async () => {
    await button(page, 'Back').click();
    await button(page, 'Up one folder').click();
  };
  try {
    await addByAddress(page, apache.address);
    await open('Photos', 'Alpine dawn.jpg');
    await until(() => page.evaluate(`document.querySelector('img[alt="Alpine dawn.jpg"]').naturalWidth > 500`));
    await backToShares();

    await open('Videos', 'A day in the valley.mp4');
    const film = await playsOn(page);
    await backToShares();

    await open('Documents', 'Trail guide.pdf');
    await shown(page, 'Page 1 of 4').waitFor();
    await backToShares();

    await open('Music', 'Quiet Hours', '01 First Light');
    expect((await playsOn(page, ({ src }) => src !== film.src)).src).toMatch(/\.mp3$/);

    await apache.close();
    await page.goto(app.preview.url);
    await open('Documents', 'Trail guide.pdf');
    await shown(page, 'Page 1 of 4').waitFor();
    expect(app.pageErrors).toEqual([]);
  } finally {
    await Promise.all([app.close(), apache.close()]);
    rmSync(root, { recursive: true, force: true });
  }
}, 120_000);
