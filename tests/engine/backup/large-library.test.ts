import { createLedgers } from '@/lib/backup/ledger';

import { transferWorlds } from '../../support/transfers';
import { until } from '../../support/until';

const { start, transfers } = transferWorlds();
const assets = Array.from({ length: 50_000 }, (_, index) => ({
  id: `asset-${index}`,
  name: `IMG_${index}.JPG`,
  isVideo: false,
  createdAt: Date.UTC(2020, 0, 1) + index * 1000,
  modifiedAt: 1,
}));

async function startWithLibrary() {
  const read: string[] = [];
  const world = await start({
    adapt: (platform) => ({
      ...platform,
      photos: {
        ...platform.photos,
        list: async () => assets,
        async originals(id) {
          read.push(id);
          return [platform.simulate.file({ name: `${id}.jpg`, bytes: id })];
        },
      },
    }),
  });
  await world.engine.backup.configure({ destination: world.place('/Share') });
  return { world, read, status: () => world.engine.backup.state.getState() };
}

test('with 50,000 assets pending, only one batch is read and queued, and a full device stops it there', async () => {
  const { world, read, status } = await startWithLibrary();
  world.device.set({ freeBytes: 0 });
  await world.engine.backup.enable(true);
  await until(() => !status().running && status().error === 'Device full');

  expect(status().pendingCount).toBe(50_000);
  expect(transfers()).toHaveLength(25);
  expect(read).toEqual(
    assets
      .slice(-25)
      .map(({ id }) => id)
      .reverse(),
  );
});

test('a pass over 50,000 unchanged assets reads no file and asks the device nothing', async () => {
  const { world, read, status } = await startWithLibrary();
  const ledger = await createLedgers(world.platform).of(world.login);
  for (const asset of assets) {
    const assetHash = asset.id.padStart(64, '0');
    ledger.noteHashes(asset, [assetHash]);
    ledger.record({ assetId: asset.id, assetHash, remotePath: `/Share/2020/01/${asset.name}`, uploadedAt: 1 });
  }
  await ledger.flush();
  world.device.clearLog();
  await world.engine.backup.enable(true);
  await world.engine.backup.run();

  expect(status()).toMatchObject({ backedUpCount: 50_000, pendingCount: 0 });
  expect(read).toEqual([]);
  expect(world.simulate.counters.hashedFiles).toBe(0);
  expect(world.device.requests).toEqual([]);
});
