import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { chromium, type Page } from 'playwright-core';

import type { Phone } from '../../../tools/node/phone';
import { ensureBundle } from '../../../tools/preview/bundle';
import { startDemo, type Demo } from '../../../tools/preview/demo-phone';
import { requireProgram } from '../../../tools/servers/programs';
import type { DeviceOptions } from '../../../tools/stand-in/device';

/** Building the bundle can outlast a test's own limit: `beforeAll(buildApp, BUILD_TIMEOUT_MS)`. */
export const BUILD_TIMEOUT_MS = 900_000;

export interface AppOptions {
  /** 390 by 844 unless given. */
  viewport?: { width: number; height: number };
  colorScheme?: 'light' | 'dark';
  /** Device pixels to a point. */
  scale?: number;
  device?: DeviceOptions;
  /** False for a build without an account service. */
  accountService?: boolean;
}

/** A fresh install in Chromium, with stand-ins of its own. */
export interface App extends Demo {
  page: Page;
  simulate: Phone;
  /** Uncaught errors of the page. */
  pageErrors: string[];
}

/** The music player's elements are never in the document, so they are noted as they start. */
const NOTE_PLAYED_MEDIA = `{
  window.playedMedia = new Set();
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    playedMedia.add(this);
    return play.call(this);
  };
}`;

let bundle: Promise<string> | undefined;

export async function buildApp(): Promise<string> {
  return (bundle ??= ensureBundle());
}

export async function startApp(options: AppOptions = {}): Promise<App> {
  const { viewport = { width: 390, height: 844 }, colorScheme = 'light', scale = 1 } = options;
  const executablePath = requireProgram('chromium');
  const dir = mkdtempSync(join(tmpdir(), 'homeshelf-app-'));
  const demo = await startDemo(
    { bundle: await buildApp(), dir, ...(options.accountService === false && { accountService: null }) },
    options.device,
  );
  // A phone lets an app start playback without a tap.
  const browser = await chromium.launch({ executablePath, args: ['--autoplay-policy=no-user-gesture-required'] });
  const context = await browser.newContext({ viewport, colorScheme, deviceScaleFactor: scale, hasTouch: true });
  await context.addInitScript(NOTE_PLAYED_MEDIA);
  const page = await context.newPage();
  page.setDefaultTimeout(20_000);
  const pageErrors: string[] = [];
  page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
  await page.goto(demo.preview.url);

  return {
    ...demo,
    page,
    simulate: demo.preview.simulate,
    pageErrors,
    async close() {
      await browser.close();
      await demo.close();
      rmSync(dir, { recursive: true, force: true });
    },
  };
}
