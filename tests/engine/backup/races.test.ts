import { transferWorlds } from '../../support/transfers';
import { until } from '../../support/until';
import type { WorldOptions } from '../../support/world';

const { start, transfers, reaches, onDevice, textOf, requests } = transferWorlds();
const refusePuts = ({ method }, response) => method === 'PUT' && !!response.writeHead(503).end();

/** A backup of one photo, whose upload has failed. */
async function failedBackup(adapt?: WorldOptions['adapt']) {
  const world = await start({ adapt, device: { intercept: refusePuts } });
  const assetId = world.simulate.photos.add({ name: 'a.jpg', bytes: 'first' });
  await world.engine.backup.configure({ destination: world.place('/Share') });
  await world.engine.backup.enable(true);
  const { id } = await until(() => transfers()[0]);
  await reaches(id, 'failed');
  world.device.set({ intercept: null });
  world.device.clearLog();
  return { world, id, assetId };
}

test('a retry sends nothing on cellular, though the app has not heard of the change', async () => {
  const { world, id } = await failedBackup();
  world.simulate.network = 'cellular';
  world.engine.transfers.retry(id);
  await expect(world.engine.transfers.settled(id)).rejects.toThrow('Waiting for Wi-Fi');
  expect(requests('PUT')).toEqual([]);
});

test('a late answer of "Wi-Fi" does not undo a change to cellular', async () => {
  let meanwhile = () => {};
  const { world } = await failedBackup((platform) => ({
    ...platform,
    network: { ...platform.network, type: () => platform.network.type().finally(meanwhile) },
  }));
  meanwhile = () => world.simulate.setNetwork('cellular');
  const answer = world.engine.transfers.backups.network();
  meanwhile = () => {};
  expect(await answer).toBe('cellular');
});

test("a photo edited during a pass does not get its old version's hash, which would skip a copy of that", async () => {
  let meanwhile = () => {};
  const { world, id, assetId } = await failedBackup((platform) => ({
    ...platform,
    photos: { ...platform.photos, list: (videos) => platform.photos.list(videos).finally(meanwhile) },
  }));
  await world.engine.transfers.cancel(id);
  meanwhile = () => world.simulate.photos.edit(assetId, 'edited');
  await world.engine.backup.run();
  meanwhile = () => {};
  await until(() => !world.engine.backup.state.getState().running);

  world.simulate.photos.add({ name: 'b.jpg', bytes: 'first' });
  await world.engine.backup.run();
  await until(() => world.engine.backup.state.getState().backedUpCount === 2);
  const stored = onDevice().filter((path) => path.endsWith('.jpg'));
  expect(stored.map(textOf)).toEqual(['edited', 'first']);
});
