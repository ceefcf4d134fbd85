import { formErrors, newDeviceForm } from '@/lib/devices/forms';

import { makeAuthority, makeIdentity } from '../../../tools/stand-in/certificates';
import { until } from '../../support/until';
import { startWorld } from '../../support/world';
import { storedText } from './stored';

let world;
afterEach(() => world?.stop());

async function start(options = {}) {
  world = await startWorld(options);
  world.device.tree.put('/Photos/a.jpg', 'a');
}

const devices = () => world.engine.devices;
const record = () => devices().state.getState().devices[0];
const failure = (promise) =>
  promise.then(
    () => null,
    ({ code }) => code,
  );
const certificate = (fingerprint) => ({ role: 'local', url: world.device.address, fingerprint, systemTrusted: false });

test('the form names the fault of each field', () => {
  const values = {
    address: 'http://nas.local',
    remoteAddress: 'nas:99999',
    mediaAddress: ' ',
    user: 'a:b',
    password: '',
  };
  expect(formErrors(newDeviceForm, values)).toEqual({
    address: expect.stringContaining('plain HTTP'),
    remoteAddress: expect.stringContaining('port'),
    user: expect.stringContaining('colon'),
    password: 'Enter the password.',
  });
  expect(formErrors(newDeviceForm, { address: ' NAS.local ', user: ' Я ', password: ' ' })).toEqual({});
});

test('inspecting sends nothing, and a wrong password leaves the stored login as it was', async () => {
  await start();
  const form = { address: world.device.address };
  const certificates = await devices().inspect(form);
  expect(certificates).toEqual([certificate(world.device.pin)]);
  expect(world.device.requests).toEqual([]);
  expect(await failure(devices().add({ ...form, user: 'member', password: 'wrong', certificates }))).toBe(
    'login-refused',
  );
  expect(await failure(devices().logIn(record().id, 'owner', 'wrong'))).toBe('login-refused');
  expect(world.device.requests).toHaveLength(2);
  expect(await world.list('/Photos')).toHaveLength(1);
});

test('the same address is the same device, with its new login, pin and remote address', async () => {
  await start({ routes: true });
  const pin = await world.device.swapCertificate();
  const enrolled = await devices().enrol({
    address: ` ${world.routes.local.address.replace('https', 'HTTPS').slice(0, -1)} `,
    remoteAddress: world.device.address,
    user: 'member',
    password: 'member-password',
    certificates: [certificate(pin.toUpperCase())],
  });
  expect(devices().state.getState()).toMatchObject({ devices: [{ id: world.login.deviceId }], activeId: enrolled.id });
  expect(enrolled.addresses.remote).toEqual({ url: world.device.address, trust: { pin, system: false } });
  expect(await failure(devices().client(world.login))).toBe('login-needed');
  world.login.user = 'member';
  await world.restart({ between: () => world.routes.local.refuse() });
  await world.list('/Photos');
  expect(world.device.requests.map(({ user }) => user)).toEqual(['member']);
});

test('a client that was handed out stops working when the user changes', async () => {
  await start();
  const client = await devices().client(world.login);
  await world.switchUser('member');
  expect(await failure(client.list('/Photos'))).toBe('login-needed');
});

test('a changed password is tried once, also across a restart, and the folder loads after a new login', async () => {
  await start();
  world.device.set({ passwords: { owner: 'changed' } });
  expect(await failure(world.list('/Photos'))).toBe('login-refused');
  expect(record().passwordRefused).toBe(true);
  expect(world.device.requests.length).toBeLessThanOrEqual(2);

  world.device.clearLog();
  await world.restart();
  const { state } = world.engine.listings.watch(world.place('/Photos'));
  world.simulate.setNetwork('wifi');
  await devices().refresh();
  expect(record().reachability).toBe('local');
  expect((await until(() => state.getState().error)).code).toBe('login-refused');
  expect(world.device.requests).toEqual([]);

  await world.switchUser('owner');
  expect(await until(() => state.getState().entries)).toHaveLength(1);
});

test('S1: another certificate gets nothing and shows no listing, until it is reviewed', async () => {
  await start();
  await world.list('/Photos');
  const pin = await world.device.swapCertificate();
  world.device.clearLog();
  const { state } = world.engine.listings.watch(world.place('/Photos'));
  expect((await until(() => state.getState().error)).message).toBe('Connection not secure');
  expect([state.getState().entries, record().notSecure]).toEqual([null, true]);
  expect(await failure(world.switchUser('owner'))).toBe('not-secure');
  expect(world.device.requests).toEqual([]);

  const presented = await devices().review(record().id);
  expect(presented).toEqual([certificate(pin)]);
  await devices().trust(record().id, presented);
  await until(() => state.getState().entries && !state.getState().error);
  expect(await devices().review(record().id)).toEqual([]);
});

test('S10: a system-trusted certificate is renewed with no prompt, but not by a self-signed one', async () => {
  const authority = await makeAuthority();
  await start({ systemCa: authority.cert, device: { identity: await makeIdentity({ authority }) } });
  const pin = await world.device.swapCertificate(await makeIdentity({ authority }));
  expect(await world.list('/Photos')).toHaveLength(1);
  await world.restart();
  expect(record().addresses.local.trust).toEqual({ pin, system: true });
  await world.device.swapCertificate();
  expect(await failure(world.list('/Photos'))).toBe('not-secure');
});

test('a self-signed certificate never gives way to a system-trusted one', async () => {
  const authority = await makeAuthority();
  await start({ systemCa: authority.cert });
  await world.device.swapCertificate(await makeIdentity({ authority }));
  expect(await failure(world.list('/Photos'))).toBe('not-secure');
});

test('S9: adding a device outlasts the local-network prompt, and a denial is named', async () => {
  let [dials, promptLasts] = [0, 0];
  await start({
    adapt: (platform) => ({
      ...platform,
      sleep: (ms) => platform.sleep(promptLasts > 0 ? Math.min(ms, 100) : ms),
      sockets: {
        ...platform.sockets,
        connect(...args) {
          platform.simulate.localNetworkDenied = promptLasts > 0 && dials++ < promptLasts;
          return platform.sockets.connect(...args);
        },
      },
    }),
  });
  promptLasts = 2;
  expect(await devices().inspect({ address: world.device.address })).toHaveLength(1);
  promptLasts = Infinity;
  expect(await failure(devices().inspect({ address: world.device.address }))).toBe('local-network-denied');
});

test('reachability and capacity follow the routes and the network', async () => {
  await start({ routes: true, device: { capacityBytes: 900, freeBytes: 400 } });
  await devices().refresh();
  expect(record()).toMatchObject({ reachability: 'local', capacityBytes: 900, freeBytes: 400 });
  await world.routes.local.refuse();
  world.simulate.setNetwork('cellular');
  await until(() => record().reachability === 'remote');
  await world.routes.local.refuse(false);
  world.simulate.setNetwork('wifi');
  await until(() => record().reachability === 'local');
  await world.device.refuse();
  await devices().refresh();
  expect(record()).toMatchObject({ reachability: 'offline', freeBytes: 400 });
});

test('nothing is dialled at start-up, or with no network', async () => {
  let dials = 0;
  const counting = (sockets) => ({ ...sockets, connect: (...args) => (dials++, sockets.connect(...args)) });
  await start({ adapt: (platform) => ({ ...platform, sockets: counting(platform.sockets) }) });
  dials = 0;
  await world.restart();
  world.simulate.setNetwork('none');
  (await devices().client(world.login)).keepWarm(3);
  expect(await failure(world.list('/Photos'))).toBe('unreachable');
  await devices().refresh();
  expect([dials, record().reachability]).toEqual([0, 'offline']);
  world.simulate.setNetwork('wifi');
  await until(() => world.device.connections.open >= 3);
});

test('the password is only in the secure store, and unlinking erases all trace of the device', async () => {
  await start({ dlna: true });
  const { deviceId } = world.login;
  await world.list('/Photos');
  await world.switchUser('member');
  await world.list('/Photos');
  const sharing = world.engine.media.watch(world.place('/Photos'));
  await until(() => sharing.state.getState().dlnaEnabled);
  await world.restart();
  expect(await storedText(world.platform)).toContain('a.jpg');
  expect(await storedText(world.platform)).not.toContain('-password');
  expect(await world.platform.secrets.get(`device.${deviceId}`)).toContain('member-password');

  await devices().unlink(deviceId);
  expect(await failure(devices().client(world.login))).toBe('login-needed');
  await world.restart({ kill: true });
  expect(devices().state.getState()).toEqual({ devices: [], activeId: null });
  expect(await storedText(world.platform)).not.toMatch(new RegExp(`${deviceId}|a\\.jpg`));
  expect(await world.platform.secrets.get(`device.${deviceId}`)).toBeNull();
});

test('a password that the secure store lost is asked for again', async () => {
  await start();
  await world.platform.secrets.remove(`device.${world.login.deviceId}`);
  await world.restart();
  expect(await failure(world.list('/Photos'))).toBe('login-needed');
  expect(record().passwordRefused).toBe(true);
});
