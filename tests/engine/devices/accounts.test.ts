import { ACCOUNTS, listed, startAccountService, WRONG_PASSWORD } from '../../../tools/stand-in/account';
import { startDevice } from '../../../tools/stand-in/device';
import { startRelay } from '../../../tools/stand-in/relay';
import { until } from '../../support/until';
import { startWorld } from '../../support/world';
import { storedText } from './stored';

let world, service, nas, deadlineMs;

// The world's own device was added by address; `nas` is the account's.
beforeEach(async () => {
  deadlineMs = 10_000;
  nas = await startDevice();
  nas.tree.put('/Photos/a.jpg', 'a');
  service = await startAccountService({ devices: [listed(nas)] });
  const accountService = { address: service.address, pin: service.pin };
  world = await startWorld({
    adapt: (platform) => ({
      ...platform,
      accountService,
      sleep: (ms) => platform.sleep(ms === 10_000 ? deadlineMs : ms),
    }),
  });
});

afterEach(async () => {
  jest.restoreAllMocks();
  await Promise.all([world.stop(), service.close(), nas.close()]);
});

const accounts = () => world.engine.accounts;
const devices = () => world.engine.devices;
const owned = () =>
  devices()
    .state.getState()
    .devices.filter(({ accountId }) => accountId !== null);
const signIn = (role = 'owner') => accounts().signIn(ACCOUNTS[role].email, ACCOUNTS[role].password);
const logIn = () => devices().logIn(owned()[0].id, 'owner', 'owner-password');
const listPhotos = () => world.engine.listings.refresh({ deviceId: owned()[0].id, user: 'owner', path: '/Photos' });

test("a wrong password shows the service's message, and no device", async () => {
  await expect(accounts().signIn(ACCOUNTS.owner.email, 'wrong')).rejects.toThrow(WRONG_PASSWORD);
  expect([accounts().state.getState().account, owned()]).toEqual([null, []]);
});

test('signing in lists the devices with their pins, and survives a restart', async () => {
  await accounts().signIn(' Owner@Example.com ', ACCOUNTS.owner.password);
  await logIn();
  await world.restart();
  expect(accounts().state.getState().account).toMatchObject({ email: 'owner@example.com' });
  await devices().refresh();
  expect(owned()).toMatchObject([{ name: 'Living room', reachability: 'local', readsMediaDirectly: false }]);
  expect((await listPhotos()).entries).toHaveLength(1);
  expect(await storedText(world.platform)).not.toContain(await world.platform.secrets.get('account.token'));
});

test.each([
  ['slow', () => ((deadlineMs = 200), service.set({ delayMs: 50_000 })), "Can't reach the account service"],
  ['down', () => service.refuse(), "Can't reach the account service"],
  ['failing', () => service.set({ intercept: (_, reply) => !!reply.writeHead(502).end('<html>') }), "Can't reach"],
  ['garbled', () => service.set({ intercept: (_, reply) => !!reply.end('{"token":1}') }), 'could not be read'],
  ['an impostor', () => service.swapCertificate(), 'Connection not secure'],
])('a service that is %s fails sign-in and refresh, and the stored list stays', async (_, damage, message) => {
  await signIn();
  await nas.refuse();
  await damage();
  await expect(signIn()).rejects.toThrow(message);
  await expect(devices().refresh()).rejects.toThrow(message);
  expect(owned()).toMatchObject([{ name: 'Living room', reachability: 'offline' }]);
  expect(accounts().state.getState().account).not.toBeNull();
});

test('a token that the service refuses sends the person back to sign-in, and nothing is lost', async () => {
  await signIn();
  await logIn();
  const { id } = owned()[0];
  service.expireTokens();
  await expect(devices().refresh()).rejects.toMatchObject({ code: 'session-expired' });
  expect(accounts().state.getState()).toEqual({ account: null, localOnly: false, expired: true });
  expect(await world.platform.secrets.get('account.token')).toBeNull();
  await signIn();
  expect(owned()).toMatchObject([{ id, user: 'owner' }]);
});

test.each([
  ['start-up', () => world.restart()],
  ['a return to the app', () => world.simulate.setLifecycle('foreground')],
])('a token past its date expires at %s, with no request', async (_, event) => {
  await signIn();
  jest.spyOn(Date, 'now').mockReturnValue(accounts().state.getState().account.expiresAt);
  await event();
  expect(accounts().state.getState().expired).toBe(true);
  expect(service.requests).toEqual(['POST /sessions', 'GET /devices']);
  await accounts().continueLocally();
  expect(accounts().state.getState()).toEqual({ account: null, localOnly: true, expired: false });
});

test("another account neither gets nor erases the first one's logins", async () => {
  await signIn();
  await logIn();
  const login = { deviceId: owned()[0].id, user: 'owner' };
  await signIn('member');
  expect(owned()).toMatchObject([{ accountId: 'account-member', user: null }]);
  await expect(devices().client(login)).rejects.toMatchObject({ code: 'login-needed' });
  await accounts().signOut();
  await signIn();
  expect((await listPhotos()).entries).toHaveLength(1);
});

test.each([true, false])("signing out erases the account's devices only (service up: %s)", async (isUp) => {
  await signIn();
  await logIn();
  await listPhotos();
  const { id } = owned()[0];
  await service.refuse(!isUp);
  await accounts().signOut();
  if (isUp) await until(() => service.requests.includes('DELETE /sessions/current'));
  await world.restart({ kill: true });
  expect(devices().state.getState().devices).toMatchObject([{ id: world.login.deviceId }]);
  expect(await storedText(world.platform)).not.toMatch(new RegExp(`${id}|a\\.jpg|example\\.com`));
  for (const key of ['account.token', `device.${id}`]) expect(await world.platform.secrets.get(key)).toBeNull();
});

test('an unlinked device stays away until the next sign-in', async () => {
  await signIn();
  await devices().unlink(owned()[0].id);
  await devices().refresh();
  expect(owned()).toEqual([]);
  await signIn();
  expect(owned()).toHaveLength(1);
});

test('a device that the service drops goes only if it was never used', async () => {
  service.set({ devices: [listed(nas), listed(nas, { id: 'spare', name: 'Spare' })] });
  await signIn();
  await logIn();
  service.set({ devices: [] });
  await devices().refresh();
  expect(owned().map(({ name }) => name)).toEqual(['Living room']);
});

test('without a pin from the service, no password is sent before the fingerprint is confirmed', async () => {
  service.set({ devices: [listed(nas, { certificateSha256: undefined })] });
  await signIn();
  await devices().refresh();
  expect(owned()).toMatchObject([{ reachability: 'local', notSecure: false }]);
  await expect(logIn()).rejects.toMatchObject({ code: 'not-secure' });
  expect(nas.requests).toEqual([]);
  await devices().trust(owned()[0].id, await devices().review(owned()[0].id));
  await devices().refresh();
  await logIn();
  expect((await listPhotos()).entries).toHaveLength(1);
});

test("the service's new pin is taken, and its old one does not undo a review", async () => {
  await signIn();
  await logIn();
  await nas.swapCertificate();
  await devices().trust(owned()[0].id, await devices().review(owned()[0].id));
  await devices().refresh();
  expect((await listPhotos()).error).toBeNull();
  await nas.swapCertificate();
  service.set({ devices: [listed(nas)] });
  await devices().refresh();
  expect(owned()).toMatchObject([{ reachability: 'local', notSecure: false }]);
  expect((await listPhotos()).error).toBeNull();
});

test.each([
  ['a stranger', () => world.device.address],
  ['plain HTTP', () => world.device.address.replace('https', 'http')],
])('where the local address is %s, it gets nothing and the relay is used', async (_, localAddress) => {
  const relay = await startRelay(nas);
  try {
    service.set({ devices: [listed(nas, { localAddress: localAddress(), relayAddress: relay.address })] });
    await signIn();
    await logIn();
    expect((await listPhotos()).entries).toHaveLength(1);
    expect(owned()).toMatchObject([{ reachability: 'remote', notSecure: false }]);
    expect(world.device.requests).toEqual([]);
  } finally {
    await relay.close();
  }
});
