import type { Locator, Page } from 'playwright-core';

import { ACCOUNTS } from '../../../tools/stand-in/account';
import { until } from '../../support/until';

type Role = keyof typeof ACCOUNTS;

const escaped = (text: string): string => text.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&');

export const button = (within: Page | Locator, name: string): Locator =>
  within.getByRole('button', { name, exact: true });

/** A row of a list or a menu, by how its label starts. */
export const row = (within: Page | Locator, name: string): Locator =>
  within.getByRole('button', { name: new RegExp(`^${escaped(name)}`) });

/** Screens underneath the top one stay in the page, so only what shows counts. */
export const shown = (page: Page, text: string | RegExp): Locator =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export async function signIn(
  page: Page,
  role: Role = 'owner',
  password: string = ACCOUNTS[role].password,
): Promise<void> {
  await page.getByLabel('E-mail').fill(ACCOUNTS[role].email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, 'Sign in').click();
}

/** From the Device list: taps the stand-in and gives its login. */
export async function connectDevice(page: Page, role: Role = 'owner'): Promise<void> {
  await row(page, 'Living room').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel('User name').fill(role);
  await sheet.getByLabel('Password', { exact: true }).fill(ACCOUNTS[role].password);
  await button(sheet, 'Connect').click();
}

/** From a fresh install to the device's shares, then down these folders. */
export async function browseTo(page: Page, ...folders: string[]): Promise<void> {
  await signIn(page);
  await connectDevice(page);
  await row(page, 'Photos').waitFor();
  for (const folder of folders) await row(page, folder).click();
}

export async function openTab(page: Page, name: 'Browse' | 'Recent' | 'Offline' | 'Transfers'): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function chooseFromMenu(page: Page, name: string, choice: string): Promise<void> {
  await button(page, `More for ${name}`).click();
  await row(page.getByRole('dialog'), choice).click();
}

export async function upload(
  page: Page,
  picker: 'Photos and videos' | 'Files',
  name: string,
  buffer: Buffer,
): Promise<void> {
  await button(page, 'Upload').click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    row(page.getByRole('dialog'), picker).click(),
  ]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

export interface Playback {
  src: string;
  position: number;
  duration: number;
}

/** What the browser is really playing, as opposed to what the app shows. Null in silence. */
export function playback(page: Page): Promise<Playback | null> {
  return page.evaluate<Playback | null>(`(() => {
    const media = [...playedMedia].find(({ paused, seeking, readyState }) => !paused && !seeking && readyState > 2);
    return media ? { src: media.currentSrc, position: media.currentTime, duration: media.duration } : null;
  })()`);
}

/** Waits until something plays that `matches`, and then until its position has moved on. */
export async function playsOn(page: Page, matches: (now: Playback) => boolean = () => true): Promise<Playback> {
  const matching = async (also: (now: Playback) => boolean): Promise<Playback | null> => {
    const now = await playback(page);
    return now && matches(now) && also(now) ? now : null;
  };
  const first = await until(() => matching(() => true));
  await until(() => matching(({ src, position }) => src === first.src && position > first.position + 0.3));
  return first;
}

/** From a fresh install to the shares of any WebDAV server that knows the owner's login. */
export async function addByAddress(page: Page, address: string): Promise<void> {
  await button(page, 'Use on local network only').click();
  await button(page, 'Add by address').click();
  const values = { Address: address, 'User name': 'owner', Password: ACCOUNTS.owner.password };
  for (const [name, value] of Object.entries(values))
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  await button(page, 'Connect').click();
  await button(page.getByRole('dialog'), 'Trust and connect').click();
}
