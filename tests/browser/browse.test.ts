import { readFileSync } from 'node:fs';

import type { Page } from 'playwright-core';

import { until } from '../support/until';
import { appForEachTest } from './support/each-app';
import { browseTo, button, chooseFromMenu, connectDevice, row, shown, signIn } from './support/steps';

const app = appForEachTest();

/** The rows wholly within the list's window, top to bottom. Recycled rows are in any order in the page. */
function rowsOnScreen(page: Page): Promise<{ name: string; top: number }[]> {
  return page.evaluate(`(() => {
    const list = document.querySelector('[data-testid="entries"]');
    const frame = list.getBoundingClientRect();
    return [...list.querySelectorAll('[aria-label^="More for "]')]
      .map((more) => ({ name: more.ariaLabel.slice(9), top: Math.round(more.getBoundingClientRect().top) }))
      .filter(({ top }) => top >= frame.top && top < frame.bottom - 44)
      .sort((a, b) => a.top - b.top);
  })()`);
}

async function expectRows(page: Page, expected: string[]) {
  const names = async () => (await rowsOnScreen(page)).map(({ name }) => name);
  await until(async () => (await names()).join('/') === expected.join('/')).catch(() => undefined);
  expect(await names()).toEqual(expected);
}

async function choose(page: Page, control: 'Sort' | 'Filter', option: string) {
  await row(page, `${control}:`).click();
  await page.getByRole('radio', { name: option }).click();
}

function putMixedFolder() {
  const { tree } = app().device;
  tree.put('/Mixed/file 10.txt', 'x'.repeat(30), { modifiedAt: Date.UTC(2021, 0, 9) });
  tree.put('/Mixed/File 2.zip', 'x'.repeat(10), { modifiedAt: Date.UTC(2023, 0, 9) });
  tree.put('/Mixed/a.png', 'x'.repeat(20), { modifiedAt: Date.UTC(2020, 0, 9) });
  tree.put('/Mixed/zoo/one.txt', '1');
  tree.put('/Mixed/zoo/two.txt', '2');
}

test('sorts by name, date and size, with folders first', async () => {
  const { page } = app();
  putMixedFolder();
  await browseTo(page, 'Mixed');
  await expectRows(page, ['zoo', 'a.png', 'File 2.zip', 'file 10.txt']);
  await choose(page, 'Sort', 'Date, newest first');
  await expectRows(page, ['zoo', 'File 2.zip', 'file 10.txt', 'a.png']);
  await choose(page, 'Sort', 'Size, largest first');
  await expectRows(page, ['zoo', 'file 10.txt', 'a.png', 'File 2.zip']);
});

test('filters by type, and offers the way back where nothing matches', async () => {
  const { page } = app();
  putMixedFolder();
  await browseTo(page, 'Mixed');
  await choose(page, 'Filter', 'Photos');
  await expectRows(page, ['zoo', 'a.png']);
  await row(page, 'zoo').click();
  await shown(page, 'No photos here').waitFor();
  await button(page, 'Show all').click();
  await expectRows(page, ['one.txt', 'two.txt']);
});

test('renames, refusing a bad name and a taken one without losing what was typed', async () => {
  const { page, device } = app();
  putMixedFolder();
  await browseTo(page, 'Mixed', 'zoo');
  await chooseFromMenu(page, 'one.txt', 'Rename');
  const field = page.getByRole('textbox', { name: 'Name' });
  for (const [name, refusal] of [
    ['a:b.txt', /can't contain/],
    ['two.txt', /already exists/],
  ] as const) {
    await field.fill(name);
    await field.press('Enter');
    await shown(page, refusal).waitFor();
    expect(await field.inputValue()).toBe(name);
  }
  await field.fill(' 100% #1 ü.txt ');
  await field.press('Enter');
  await expectRows(page, ['100% #1 ü.txt', 'two.txt']);
  expect(readFileSync(device.tree.diskPath('/Mixed/zoo/100% #1 ü.txt'), 'utf8')).toBe('1');
  expect(readFileSync(device.tree.diskPath('/Mixed/zoo/two.txt'), 'utf8')).toBe('2');
});

test('makes a folder, and says how many items a folder holds before deleting it', async () => {
  const { page, device } = app();
  putMixedFolder();
  await browseTo(page);
  expect(await button(page, 'New folder').count()).toBe(0);
  await row(page, 'Mixed').click();
  await button(page, 'New folder').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('旅行');
  await button(page, 'Create').click();
  await chooseFromMenu(page, 'zoo', 'Delete');
  await shown(page, /the 2 items inside/).waitFor();
  await button(page, 'Delete').click();
  await expectRows(page, ['旅行', 'a.png', 'File 2.zip', 'file 10.txt']);
  expect(device.tree.stat('/Mixed/zoo')).toBeUndefined();
});

test('a forbidden share says so and leads back', async () => {
  const { page } = app();
  await signIn(page, 'member');
  await connectDevice(page, 'member');
  await row(page, 'Private').click();
  await shown(page, "Your account can't access this folder").waitFor();
  await button(page, 'Go back').click();
  await row(page, 'Documents').click();
  await expectRows(page, ['Household budget.xlsx', 'Trail guide.pdf']);
});

test('a malformed reply shows as an error, and never replaces a good listing', async () => {
  const { page, device } = app();
  const garble = () =>
    device.set({
      intercept: ({ method }, response) => {
        if (method === 'PROPFIND') response.writeHead(207).end('<D:multistatus xmlns:D="DAV:"><D:response>');
        return method === 'PROPFIND';
      },
    });
  await browseTo(page);
  garble();
  await row(page, 'Documents').click();
  await page.getByRole('alert').waitFor();
  expect(await shown(page, 'This folder is empty').count()).toBe(0);

  device.set({ intercept: null });
  await button(page, 'Try again').click();
  await expectRows(page, ['Household budget.xlsx', 'Trail guide.pdf']);

  garble();
  await button(page, 'Refresh').click();
  await page.getByRole('alert').waitFor();
  await expectRows(page, ['Household budget.xlsx', 'Trail guide.pdf']);
});

test('offline, the saved listing is read-only, cached files open and the others look it', async () => {
  const { page, simulate } = app();
  await browseTo(page, 'Documents', 'Trail guide.pdf');
  await page.getByTestId('pdf-page').first().waitFor();
  await button(page, 'Back').click();
  simulate.setNetwork('none');
  await button(page, 'Up one folder').click();
  await page.getByRole('button', { name: /^Videos.*Not available offline/ }).waitFor();
  await row(page, 'Documents').click();
  await shown(page, 'Offline').waitFor();
  expect(await button(page, 'Upload').count()).toBe(0);
  await button(page, 'More for Trail guide.pdf').click();
  await button(page, 'Details').waitFor();
  expect(await button(page, 'Rename').or(button(page, 'Delete')).count()).toBe(0);
  await button(page, 'Close').click();

  await page.getByRole('button', { name: /^Household budget.*Not available offline/ }).click();
  await shown(page, /isn't on the phone/).waitFor();
  await page.getByRole('button', { name: /^Trail guide.*Cached/ }).click();
  await page.getByTestId('pdf-page').first().waitFor();
  await button(page, 'Back').click();

  simulate.setNetwork('wifi');
  await button(page, 'Upload').waitFor();
  expect(await shown(page, 'Offline').count()).toBe(0);
});

test('rows hold still through a refresh, and on coming back up from a folder', async () => {
  const { page, device } = app();
  for (let number = 100; number < 400; number++) device.tree.put(`/Many/Folder ${number}/note.txt`, 'x');
  await browseTo(page, 'Many');
  await row(page, 'Folder 100').hover();
  await page.mouse.wheel(0, 5020);
  const before = await until(async () => {
    const rows = await rowsOnScreen(page);
    await page.waitForTimeout(300);
    const still = JSON.stringify(rows) === JSON.stringify(await rowsOnScreen(page));
    return still && rows[0]!.name > 'Folder 150' ? rows : null;
  });
  const expectSameRows = async () => {
    await until(async () => JSON.stringify(await rowsOnScreen(page)) === JSON.stringify(before)).catch(() => undefined);
    expect(await rowsOnScreen(page)).toEqual(before);
  };

  for (const number of [1, 2, 3]) device.tree.put(`/Many/Added ${number}/note.txt`, 'x');
  await button(page, 'Refresh').click();
  await shown(page, '303 items').waitFor();
  await expectSameRows();

  await row(page, before[3]!.name).click();
  await row(page, 'note.txt').waitFor();
  await page.mouse.move(5, 500);
  await page.mouse.down();
  await page.mouse.move(200, 500, { steps: 10 });
  await page.mouse.up();
  await shown(page, '303 items').waitFor();
  await expectSameRows();
});

test('a new first row is seen after a refresh at the top', async () => {
  const { page, device } = app();
  for (let number = 10; number < 40; number++) device.tree.put(`/Many/b${number}.txt`, 'x');
  await browseTo(page, 'Many');
  await row(page, 'b10.txt').waitFor();
  device.tree.put('/Many/a.txt', 'x');
  await button(page, 'Refresh').click();
  await shown(page, '31 items').waitFor();
  expect((await rowsOnScreen(page))[0]?.name).toBe('a.txt');
});
