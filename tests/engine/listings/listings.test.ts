import { rmSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import { until } from '../../support/until';
import { startWorld } from '../../support/world';

let world;
afterEach(() => world.stop());

async function start(options = {}) {
  world = await startWorld(options);
  for (const path of ['/Photos/b10.jpg', '/Photos/B2.jpg', '/Photos/Trips/c.jpg', '/Private/d.txt']) {
    world.device.tree.put(path, path);
  }
}

const PHOTOS = ['Trips', 'B2.jpg', 'b10.jpg'];
const names = (entries) => entries?.map(({ name }) => name) ?? null;
const watch = (path) => world.engine.listings.watch(world.place(path));
const refresh = (path) => world.engine.listings.refresh(world.place(path));
const saved = async (path) => names(await world.engine.listings.saved(world.place(path)));
const settled = ({ state }) => until(() => !state.getState().refreshing && state.getState());
const listingsOf = (path) => world.device.requests.filter((request) => request.path === path).length;
const multistatus = (count) =>
  ['/dav/Photos/', ...Array.from({ length: count }, (_, index) => `/dav/Photos/${index}.jpg`)].map(
    (href, index) =>
      `<response><href>${href}</href><propstat><prop><resourcetype>${index === 0 ? '<collection/>' : ''}</resourcetype>` +
      '</prop><status>HTTP/1.1 200 OK</status></propstat></response>',
  );

test('a recent folder has entries at once, and a refresh keeps what is unchanged', async () => {
  await start();
  const first = await world.list('/Photos');
  expect(names(first)).toEqual(PHOTOS);
  const view = watch('/Photos');
  expect(view.state.getState()).toEqual({ entries: first, refreshing: true, offline: false, error: null });
  expect((await settled(view)).entries).toBe(first);

  world.device.tree.put('/Photos/B2.jpg', 'replaced');
  const second = await world.list('/Photos');
  expect(second.map((entry, index) => entry === first[index])).toEqual([true, false, true]);
  expect(view.state.getState().entries).toBe(second);
});

test('S6: after a restart with the local address hanging, the saved listing shows, then the remote route answers', async () => {
  await start({ routes: true });
  await world.list('/Photos');
  await world.restart({ between: () => world.routes.local.stall() });
  world.device.tree.put('/Photos/new.jpg', 'new');
  const view = watch('/Photos');
  const shown = [];
  view.state.subscribe(({ entries }) => shown.push(names(entries)));
  await settled(view);
  expect(shown).toEqual([PHOTOS, [...PHOTOS, 'new.jpg']]);
  expect(world.engine.devices.state.getState().devices[0].reachability).toBe('remote');
});

test('offline it shows the saved listing, and refreshes when the network returns', async () => {
  await start();
  await world.list('/Photos');
  world.simulate.setNetwork('none');
  await world.restart();
  const view = watch('/Photos');
  expect(await settled(view)).toMatchObject({ offline: true, error: { code: 'unreachable' } });
  expect(names(view.state.getState().entries)).toEqual(PHOTOS);
  expect(await refresh('/Private')).toMatchObject({ entries: null, offline: false, error: { code: 'unreachable' } });
  world.simulate.setNetwork('cellular');
  await until(() => !view.state.getState().offline);
  expect(view.state.getState().error).toBeNull();
});

test('S9: a folder that failed under the local-network prompt loads by itself', async () => {
  await start();
  world.simulate.localNetworkDenied = true;
  await world.restart();
  const view = watch('/Photos');
  expect((await settled(view)).error.code).toBe('local-network-denied');
  expect(world.engine.devices.state.getState().devices[0].localNetworkDenied).toBe(true);
  world.simulate.localNetworkDenied = false;
  expect(names(await until(() => view.state.getState().entries))).toEqual(PHOTOS);
  expect(world.engine.devices.state.getState().devices[0].localNetworkDenied).toBe(false);
});

test('refreshes asked together share a request, but one asked after a change never gets the older answer', async () => {
  await start();
  await Promise.all([refresh('/Photos'), refresh('/Photos'), settled(watch('/Photos'))]);
  expect(listingsOf('/Photos')).toBe(1);

  let held;
  world.device.set({ intercept: (_, response) => !held && !!(held = response) });
  const older = refresh('/Photos');
  await until(() => held);
  world.device.tree.put('/Photos/new.jpg', 'new');
  const newer = [refresh('/Photos'), refresh('/Photos')];
  held.writeHead(207).end(`<multistatus xmlns="DAV:">${multistatus(1).join('')}</multistatus>`);
  expect(names((await older).entries)).toEqual(['0.jpg']);
  for (const { entries } of await Promise.all(newer)) expect(names(entries)).toEqual([...PHOTOS, 'new.jpg']);
  expect(listingsOf('/Photos')).toBe(3);
});

test('B1: a 20,000-entry listing that trickles in loads, and never shows as empty', async () => {
  await start();
  await world.list('/Photos');
  const rows = multistatus(20_000);
  world.device.set({
    async intercept(_, response) {
      response.writeHead(207).write('<multistatus xmlns="DAV:">');
      while (rows.length > 0) {
        response.write(rows.splice(0, 500).join(''));
        await sleep(20);
      }
      return !!response.end('</multistatus>');
    },
  });
  const view = watch('/Photos');
  const counts = new Set();
  view.state.subscribe(({ entries }) => counts.add(entries?.length));
  await settled(view);
  expect([...counts].filter((count) => count !== 3)).toEqual([20_000]);
  await world.restart();
  expect(await saved('/Photos')).toHaveLength(20_000);
});

test.each([
  ['is cut off', (response, text) => response.write(text, () => response.destroy())],
  ['ends early', (response, text) => response.end(text)],
])('B1: a listing that %s is an error, and the good one stays', async (_, send) => {
  await start();
  await world.list('/Photos');
  world.device.set({
    intercept(_, response) {
      send(response.writeHead(207), `<multistatus xmlns="DAV:">${multistatus(5000).join('')}`);
      return true;
    },
  });
  const { entries, error } = await refresh('/Photos');
  expect(['interrupted', 'malformed']).toContain(error.code);
  expect(names(entries)).toEqual(PHOTOS);
  await world.restart();
  expect(await saved('/Photos')).toEqual(PHOTOS);
});

test.each([401, 403])('a share that now answers %i loses its listings, and is not retried', async (forbiddenStatus) => {
  await start({ device: { forbiddenStatus } });
  await Promise.all([world.list('/Photos'), world.list('/Photos/Trips'), world.list('/Private')]);
  world.device.set({ forbidden: { owner: ['/Photos'] } });
  const state = await settled(watch('/Photos'));
  expect(state).toMatchObject({ entries: null, error: { message: "Your account can't access this folder" } });

  world.device.clearLog();
  world.simulate.setNetwork('wifi');
  world.simulate.setLifecycle('foreground');
  await world.list('/Private');
  expect(listingsOf('/Photos')).toBe(0);
  await world.restart();
  expect([await saved('/Photos'), await saved('/Photos/Trips'), await saved('/Private')]).toEqual([
    null,
    null,
    ['d.txt'],
  ]);
});

test('a folder that its parent no longer lists loses its saved listing', async () => {
  await start();
  await world.list('/Photos/Trips');
  await world.list('/');
  expect(await saved('/Photos/Trips')).toEqual(['c.jpg']);
  rmSync(world.device.tree.diskPath('/Photos'), { recursive: true });
  await world.list('/');
  await world.restart();
  expect(await saved('/Photos/Trips')).toBeNull();
});

test("C7: a user never sees another's listing", async () => {
  await start();
  await world.list('/Photos');
  await world.switchUser('member');
  world.simulate.setNetwork('none');
  expect((await refresh('/Photos')).entries).toBeNull();
});

test('with storage full a listing still shows, and the next refresh saves it', async () => {
  await start();
  world.simulate.storageFull = true;
  expect(names(await world.list('/Photos'))).toEqual(PHOTOS);
  await world.engine.listings.flush();
  world.simulate.storageFull = false;
  await world.list('/Photos');
  await world.restart();
  expect(await saved('/Photos')).toEqual(PHOTOS);
});

test('leaving a folder ends its request, and coming straight back lists it', async () => {
  await start();
  world.device.set({ intercept: () => true });
  const view = watch('/Photos');
  const hanging = await until(() => world.device.requests[0]);
  world.device.set({ intercept: null });
  view.release();
  expect(names((await settled(watch('/Photos'))).entries)).toEqual(PHOTOS);
  await until(() => hanging.status !== null);
});
