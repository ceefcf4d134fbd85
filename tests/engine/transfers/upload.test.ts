import { renameSync, rmSync, statSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import { hashOf, hashOfFile, MIB, noise, transferWorlds } from '../../support/transfers';
import { until } from '../../support/until';

const { start, upload, transfer, reaches, disk, onDevice, onPhone, textOf, stagedBytes, requests } = transferWorlds();
const film = noise('film', 12 * MIB);

test('an upload is staged, moved into place and shown in the listing', async () => {
  const world = await start();
  const folder = world.engine.listings.watch(world.place('/Share'));
  const id = await upload('a&b #1 100%.txt', 'hello');
  await world.engine.transfers.settled(id);

  expect(onDevice()).toEqual(['a&b #1 100%.txt']);
  expect(textOf('a&b #1 100%.txt')).toBe('hello');
  expect(requests('PUT').map(({ path }) => path)).toEqual([`/Share/~homeshelf-${id}.staged`]);
  expect(requests('MOVE')[0].headers.overwrite).toBe('F');
  expect(transfer(id)).toMatchObject({ state: 'done', sentBytes: 5, totalBytes: 5 });
  await until(() => folder.state.getState().entries?.length === 1);
  await until(() => onPhone('transfers').length === 0);
});

test('an empty file uploads', async () => {
  const world = await start();
  await world.engine.transfers.settled(await upload('empty.txt', ''));
  expect(textOf('empty.txt')).toBe('');
});

test('uploads of one name, at once, overwrite neither each other nor what is there', async () => {
  const world = await start();
  world.device.tree.put('/Share/a.txt', 'old');
  const ids = await Promise.all(['one', 'two', 'six'].map((text) => upload('a.txt', text)));
  await Promise.all(ids.map((id) => world.engine.transfers.settled(id)));

  expect(onDevice()).toEqual(['a-1.txt', 'a-2.txt', 'a-3.txt', 'a.txt']);
  expect(textOf('a.txt')).toBe('old');
  expect(ids.map((id) => textOf(transfer(id).remote.path.slice('/Share/'.length)))).toEqual(['one', 'two', 'six']);
});

test('a name taken between the check and the move is not overwritten', async () => {
  const world = await start();
  world.device.set({
    intercept: ({ method }) => {
      if (method === 'MOVE' && !onDevice().includes('a.txt')) world.device.tree.put('/Share/a.txt', 'theirs');
    },
  });
  await world.engine.transfers.settled(await upload('a.txt', 'mine'));
  expect([textOf('a.txt'), textOf('a-1.txt')]).toEqual(['theirs', 'mine']);
});

test("a picked file's name cannot leave the folder", async () => {
  const world = await start();
  await world.engine.transfers.settled(await upload('../up:1.txt', 'x'));
  expect(onDevice()).toEqual(['.._up_1.txt']);
});

test('T1: three kills leave one staged copy, nothing under the real name, and the upload resumes', async () => {
  const world = await start({ device: { stallAfterBytes: 2 * MIB } });
  const id = await upload('film.mp4', film);
  for (const reached of [3 * MIB, 5 * MIB, 7 * MIB]) {
    await until(() => stagedBytes() >= reached);
    await world.restart({
      kill: true,
      move: true,
      between: async () => {
        expect(onDevice()).toEqual([`~homeshelf-${id}.staged`]);
        world.device.clearLog();
        if (reached === 7 * MIB) world.device.set({ stallAfterBytes: null });
      },
    });
  }
  await world.engine.transfers.settled(id);

  expect(onDevice()).toEqual(['film.mp4']);
  expect(hashOfFile(disk('film.mp4'))).toBe(hashOf(film));
  const sent = requests('PUT').reduce((sum, { headers }) => sum + Number(headers['content-length']), 0);
  expect(sent).toBeLessThan(6 * MIB);
});

test.each(['refuse', 'replace'] as const)('where a ranged PUT would %s, an upload starts over', async (rangedPut) => {
  const world = await start({ device: { rangedPut, stallAfterBytes: 2 * MIB } });
  const id = await upload('film.mp4', film);
  await until(() => transfer(id).sentBytes > 0);
  await world.restart({ kill: true, between: () => world.device.set({ stallAfterBytes: null }) });
  await world.engine.transfers.settled(id);

  expect(onDevice()).toEqual(['film.mp4']);
  expect(hashOfFile(disk('film.mp4'))).toBe(hashOf(film));
  expect(requests('PUT').filter(({ path, headers }) => path.endsWith('.staged') && headers['content-range'])).toEqual(
    [],
  );
});

test('a staged file that was deleted meanwhile is not filled with zeros', async () => {
  const world = await start({ device: { stallAfterBytes: 2 * MIB } });
  const id = await upload('film.mp4', film);
  await until(() => stagedBytes() >= 3 * MIB);
  await world.restart({
    kill: true,
    between() {
      rmSync(disk(`~homeshelf-${id}.staged`));
      world.device.set({ stallAfterBytes: null });
    },
  });
  await world.engine.transfers.settled(id);
  expect(hashOfFile(disk('film.mp4'))).toBe(hashOf(film));
});

test('a kill just after the move makes no second copy', async () => {
  const world = await start();
  world.device.set({
    intercept: ({ method, path }) => {
      if (method !== 'MOVE') return false;
      renameSync(world.device.tree.diskPath(path), disk('a.txt'));
      return true;
    },
  });
  const id = await upload('a.txt', 'once');
  await until(() => onDevice().includes('a.txt'));
  await world.restart({ kill: true, between: () => world.device.set({ intercept: null }) });
  await world.engine.transfers.settled(id);
  expect(onDevice()).toEqual(['a.txt']);
});

test('a file that the device stored short never gets its real name', async () => {
  const world = await start();
  world.device.set({
    intercept: async ({ method, path }, response, request) => {
      if (method !== 'PUT') return false;
      await request.toArray();
      world.device.tree.put(path, 'hel');
      response.writeHead(201).end();
      return true;
    },
  });
  const id = await upload('a.txt', 'hello');
  await expect(world.engine.transfers.settled(id)).rejects.toThrow('The device did not store the whole file.');
  expect(onDevice()).toEqual([]);
});

test('5 MB to a device with 1 MB free fails with "Device full" before a byte is sent, and can be retried', async () => {
  const world = await start({ device: { freeBytes: 1_000_000 } });
  const id = await upload('big.bin', noise('big', 5_000_000));
  expect((await reaches(id, 'failed')).error).toBe('Device full');
  expect(requests('PUT')).toEqual([]);

  world.device.set({ freeBytes: 10_000_000 });
  world.engine.transfers.retry(id);
  await world.engine.transfers.settled(id);
  expect(statSync(disk('big.bin')).size).toBe(5_000_000);
});

test('a device that reports no quota gives "Device full" too, and keeps no fragment', async () => {
  await start({ device: { freeBytes: 2 * MIB, reportsQuota: false } });
  const id = await upload('film.mp4', film);
  expect((await reaches(id, 'failed')).error).toBe('Device full');
  expect(onDevice()).toEqual([]);
});

test('a pick that does not fit on the phone queues nothing and leaves nothing', async () => {
  const world = await start();
  const files = ['a', 'b'].map((name) => world.simulate.file({ name, bytes: noise(name, 1000) }));
  world.simulate.freeBytes = 1500;
  await expect(world.engine.transfers.upload(files, world.place('/Share'), 'manual')).rejects.toThrow(
    'Not enough space on phone',
  );
  expect(world.engine.transfers.state.getState().transfers).toEqual([]);
  expect(onPhone('transfers')).toEqual([]);
});

test('cancel removes the staged file and the copy on the phone', async () => {
  const world = await start({ device: { stallAfterBytes: 2 * MIB } });
  const id = await upload('film.mp4', film);
  await until(() => stagedBytes() >= 3 * MIB);
  await world.engine.transfers.cancel(id);

  expect(transfer(id).state).toBe('cancelled');
  expect(onPhone('transfers')).toEqual([]);
  await until(() => onDevice().length === 0);
});

test('a cancel made offline removes the staged file once the device is back, even after a restart', async () => {
  const world = await start({ device: { stallAfterBytes: 2 * MIB } });
  const id = await upload('film.mp4', film);
  await until(() => stagedBytes() >= 3 * MIB);
  world.simulate.setNetwork('none');
  await world.engine.transfers.cancel(id);
  await world.engine.transfers.clearCompleted();
  await world.restart({ kill: true });
  expect(onDevice()).toHaveLength(1);

  world.simulate.setNetwork('wifi');
  await until(() => onDevice().length === 0);
});

test('a batch is listed in the end, without a listing for each file', async () => {
  const world = await start();
  const folder = world.engine.listings.watch(world.place('/Share'));
  const files = Array.from({ length: 40 }, (_, index) => world.simulate.file({ name: `${index}.txt`, bytes: 'x' }));
  await world.engine.transfers.upload(files, world.place('/Share'), 'manual');
  await until(() => folder.state.getState().entries?.length === 40);
  expect(requests('PROPFIND').filter(({ headers }) => headers.depth === '1').length).toBeLessThan(12);
});

test('a batch of one name takes five requests a file, and a name that is freed afterwards is used again', async () => {
  const world = await start();
  const files = Array.from({ length: 30 }, (_, index) => world.simulate.file({ name: 'a.txt', bytes: `${index}` }));
  const ids = await world.engine.transfers.upload(files, world.place('/Share'), 'manual');
  await Promise.all(ids.map((id) => world.engine.transfers.settled(id)));
  expect(new Set(onDevice().map(textOf)).size).toBe(30);
  expect(world.device.requests.filter(({ headers }) => headers.depth !== '1').length).toBeLessThan(30 * 5 + 5);

  rmSync(disk('a.txt'));
  await world.engine.transfers.settled(await upload('a.txt', 'again'));
  expect(textOf('a.txt')).toBe('again');
});

test('names that a device may take for the same are not moved into place at once', async () => {
  const world = await start();
  let moving = 0;
  let most = 0;
  world.device.set({
    async intercept({ method }) {
      if (method !== 'MOVE') return;
      most = Math.max(most, ++moving);
      await sleep(100);
      moving--;
    },
  });
  const ids = await Promise.all(['\u00e9.txt', '\u00c9.TXT', 'e\u0301.txt'].map((name) => upload(name, name)));
  await Promise.all(ids.map((id) => world.engine.transfers.settled(id)));
  expect(most).toBe(1);
});

test.each([404, 412])('a move whose reply is lost, and whose repeat gets %i, makes no second copy', async (status) => {
  const world = await start();
  world.device.set({
    intercept: ({ method, path }, response) => {
      if (method !== 'MOVE') return false;
      if (onDevice().includes('a.txt')) {
        world.device.set({ intercept: null });
        response.writeHead(status).end();
      } else {
        renameSync(world.device.tree.diskPath(path), disk('a.txt'));
        response.destroy();
      }
      return true;
    },
  });
  await world.engine.transfers.settled(await upload('a.txt', 'once'));
  expect(onDevice()).toEqual(['a.txt']);
});

test('an upload to a folder that is gone says so, and sends nothing', async () => {
  const world = await start();
  const id = await upload('a.txt', 'x', '/Share/Gone');
  await expect(world.engine.transfers.settled(id)).rejects.toThrow('The folder is no longer on the device.');
  expect(requests('PUT')).toEqual([]);
});
