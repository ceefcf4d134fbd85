import { readFileSync, rmSync } from 'node:fs';

import { transferWorlds } from '../../support/transfers';
import { until } from '../../support/until';

const { start, disk, onDevice, onPhone, textOf, transfers } = transferWorlds();
const savedNames = async (world) => (await world.engine.listings.saved(world.place('/Share'))).map(({ name }) => name);

test('a new folder shows in the listing, and a taken or invalid name is refused', async () => {
  const world = await start();
  const create = (name) => world.engine.fileActions.createFolder(world.place('/Share'), name);
  await create(' Trips ');
  expect(await savedNames(world)).toEqual(['Trips']);
  await expect(create('Trips')).rejects.toThrow('already exists');
  await expect(create('a/b')).rejects.toThrow("can't contain");
});

test('rename never overwrites, and can change only the case', async () => {
  const world = await start();
  for (const name of ['a+b.txt', 'c.txt']) world.device.tree.put(`/Share/${name}`, name);
  const entry = await world.entry('/Share/a+b.txt');
  await expect(world.engine.fileActions.rename(entry, 'c.txt')).rejects.toThrow('already exists');
  await world.engine.fileActions.rename(entry, 'A+b.txt');

  expect(await savedNames(world)).toEqual(['A+b.txt', 'c.txt']);
  expect(onDevice().map(textOf)).toEqual(['a+b.txt', 'c.txt']);
});

test('deleting a folder drops its files from the cache, but not from the Offline library', async () => {
  const world = await start();
  for (const name of ['a.pdf', 'b.pdf', 'deep/c.pdf']) world.device.tree.put(`/Share/Docs/${name}`, name);
  const [folder, viewed, kept] = [
    await world.entry('/Share/Docs'),
    await world.entry('/Share/Docs/a.pdf'),
    await world.entry('/Share/Docs/b.pdf'),
  ];
  (await world.engine.content.open(viewed)).release();
  await world.engine.transfers.settled(await world.engine.transfers.keep(kept));
  expect(await world.engine.fileActions.countItems(folder)).toBe(3);
  await world.engine.fileActions.delete(folder);

  expect(onDevice()).toEqual([]);
  expect(await savedNames(world)).toEqual([]);
  expect([viewed, kept].map((entry) => world.engine.content.mark(entry))).toEqual(['none', 'offline']);
});

test('deleting what is already gone just updates the listing', async () => {
  const world = await start();
  world.device.tree.put('/Share/a.txt', 'a');
  const entry = await world.entry('/Share/a.txt');
  rmSync(disk('a.txt'));
  await world.engine.fileActions.delete(entry);
  expect(await savedNames(world)).toEqual([]);
});

test('a pick is uploaded, and a cancelled one queues nothing', async () => {
  const world = await start();
  expect(await world.engine.fileActions.pickAndUpload('documents', world.place('/Share'))).toBe(0);
  world.simulate.pick([{ name: 'a.jpg', bytes: 'a' }]);
  expect(await world.engine.fileActions.pickAndUpload('photos', world.place('/Share'))).toBe(1);
  await until(() => onDevice().join() === 'a.jpg');
});

test('share out hands over the latest bytes under the real name, and its copy goes at the next start', async () => {
  const world = await start();
  world.device.tree.put('/Share/Tax 2024.pdf', 'old');
  const entry = await world.entry('/Share/Tax 2024.pdf');
  world.device.tree.put(entry.path, 'newer');
  await world.engine.fileActions.shareOut(entry);

  expect(world.simulate.sharedOut).toMatchObject([{ name: 'Tax 2024.pdf', mime: 'application/pdf' }]);
  expect(readFileSync(world.simulate.sharedOut[0].path, 'utf8')).toBe('newer');
  await world.restart();
  await until(() => onPhone('shared-out').length === 0);
});

test('a share that starts the app outlives its sender, a kill and a purge, and is uploaded once', async () => {
  const world = await start();
  const waiting = () => world.engine.inbox.state.getState().files;
  let shared;
  await world.restart({ between: () => (shared = world.simulate.shareIn([{ name: 'note.txt', bytes: 'note' }])) });
  await until(() => waiting().length === 1);
  rmSync(shared[0].source);
  await world.restart({ kill: true, move: true, between: () => world.purgeCache() });
  expect(waiting()).toMatchObject([{ name: 'note.txt', sizeBytes: 4 }]);

  world.simulate.setNetwork('none');
  const folder = world.place('/Share');
  await Promise.all([world.engine.inbox.uploadTo(folder), world.engine.inbox.uploadTo(folder)]);
  await world.restart({ kill: true });
  expect(waiting()).toEqual([]);
  world.simulate.setNetwork('wifi');
  await until(() => transfers()[0].state === 'done' && onPhone('inbox').length === 0);
  expect(transfers()).toMatchObject([{ source: 'shareIn' }]);
  expect(onDevice().map(textOf)).toEqual(['note']);
});

test('a shared file that cannot be read is named, the rest are kept, and discard removes them', async () => {
  const world = await start();
  const { inbox } = world.engine;
  const shared = world.simulate.shareIn([
    { name: 'kept.txt', bytes: 'a' },
    { name: 'gone.txt', bytes: 'b' },
  ]);
  rmSync(shared[1].source);
  await until(() => inbox.state.getState().error);
  expect(inbox.state.getState()).toMatchObject({
    files: [{ name: 'kept.txt' }],
    error: 'gone.txt: The file is no longer on the phone.',
  });

  await inbox.discard();
  expect(inbox.state.getState()).toEqual({ files: [], error: null });
  expect(onPhone('inbox')).toEqual([]);
});
