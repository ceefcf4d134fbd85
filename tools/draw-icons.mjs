// Draws the app icon, the adaptive icon and the splash mark into assets/. Needs Chromium on PATH.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { chromium } from 'playwright-core';

const { path, ground, ink } = JSON.parse(readFileSync('assets/mark.json', 'utf8'));
const mark = (scale) =>
  `<path d="${path}" fill="${ink}" fill-rule="evenodd" transform="translate(50 50) scale(${scale}) translate(-50 -50)"/>`;
const tile = (radius) => `<rect width="100" height="100" rx="${radius}" fill="${ground}"/>`;

// Android crops an adaptive icon to its middle two thirds.
const pictures = { icon: tile(0) + mark(1), 'adaptive-icon': tile(0) + mark(0.64), splash: tile(23) + mark(1) };

const browser = await chromium.launch({
  executablePath: execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
});
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
for (const [name, shapes] of Object.entries(pictures)) {
  await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${shapes}</svg>`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: name === 'splash' });
}
await browser.close();
