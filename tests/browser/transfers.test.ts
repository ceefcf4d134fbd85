import { randomBytes } from 'node:crypto';

import { until } from '../support/until';
import { appForEachTest } from './support/each-app';
import { browseTo, button, openTab, shown, upload } from './support/steps';

const current = appForEachTest();

test('a failed upload is retried or cancelled from its row, and finished rows are cleared', async () => {
  const { page, device } = current();
  device.set({ freeBytes: 10 });
  await browseTo(page, 'Uploads');
  for (const name of ['Kept.zip', 'Dropped.zip']) await upload(page, 'Files', name, randomBytes(1000));
  await openTab(page, 'Transfers');
  await button(page, 'Cancel Dropped.zip').click();
  await button(page, 'Cancel Dropped.zip').waitFor({ state: 'hidden' });
  await button(page, 'Retry Kept.zip').waitFor();
  device.set({ freeBytes: 1_000_000 });
  await button(page, 'Retry Kept.zip').click();
  await button(page, 'Cancel Kept.zip').waitFor({ state: 'hidden' });
  await until(() => device.tree.names('/Uploads').join() === 'Kept.zip');

  await button(page, 'Clear completed').click();
  await shown(page, 'No transfers').waitFor();
});
