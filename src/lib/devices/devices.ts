import { openAccounts } from '@/lib/devices/accounts';
import { isTrusted, pastThePrompt, presentedBy, unpinned, withPins } from '@/lib/devices/certificates';
import { addressForm, loginForm, newDeviceForm, readForm } from '@/lib/devices/forms';
import { Links, type Credentials } from '@/lib/devices/links';
import { blankRecord, Registry, type DeviceRecord } from '@/lib/devices/registry';
import type { Accounts, Device, Devices, NewDevice } from '@/lib/devices/types';
import { AppError } from '@/lib/errors';
import { parseAddress } from '@/lib/net/address';
import type { Platform } from '@/platform/types';

interface DevicesOptions {
  platform: Platform;
  /** Erases what the rest of the app holds of a device. */
  onUnlink(deviceId: string): Promise<void>;
}

interface OpenedDevices {
  accounts: Accounts;
  devices: Devices;
  close(this: void): void;
}

export async function openDevices({ platform, onUnlink }: DevicesOptions): Promise<OpenedDevices> {
  const [registry, networkType] = await Promise.all([Registry.open(platform), platform.network.type()]);
  const links = new Links(platform, registry, networkType !== 'none');
  const erase = (deviceId: string): Promise<void> =>
    registry.remove(deviceId, async () => {
      await links.erase(deviceId);
      await onUnlink(deviceId);
    });
  const { accounts, reload, checkExpiry } = await openAccounts({ platform, registry, links, erase });

  function markAll(reachability: Device['reachability']): void {
    for (const { id } of registry.all()) registry.note(id, { reachability, notSecure: false });
  }

  async function measure(deviceId: string): Promise<void> {
    await links.probe(deviceId);
    const { user, reachability } = registry.find(deviceId) ?? {};
    if (!user || reachability === 'offline') return;
    try {
      const capacity = await (await links.of({ deviceId, user })).client.capacity();
      if (capacity.freeBytes !== null || capacity.capacityBytes !== null) registry.note(deviceId, capacity);
    } catch {
      // The device's row already shows why it failed, beside the last known capacity.
    }
  }

  /** The record that this form describes, which is the existing one where the address is known. */
  function draft({ certificates, ...form }: NewDevice): { record: DeviceRecord; credentials: Credentials } {
    const { name, user, password, ...urls } = readForm(newDeviceForm, form);
    const addresses = withPins(unpinned(urls), certificates);
    if (!addresses.local?.trust) throw new AppError('invalid-input', "Confirm the device's certificate first.");
    const known = registry.all().find((record) => record.addresses.local?.url === urls.address);
    const record: DeviceRecord = {
      ...(known ?? blankRecord(platform)),
      name: name || (known?.name ?? parseAddress(urls.address).host),
      accountId: null,
      addresses,
      readsMediaDirectly: !addresses.media,
      user,
      passwordRefused: false,
      notSecure: false,
    };
    return { record, credentials: { user, password } };
  }

  async function enrol(device: NewDevice): Promise<Device> {
    const { record, credentials } = draft(device);
    await links.setLogin(record.id, credentials, () => registry.put(record));
    await registry.change({ activeId: record.id });
    return record;
  }

  const devices: Devices = {
    state: registry.state,
    async refresh() {
      // The stored devices are checked meanwhile, so that a slow account service holds nothing up.
      const before = new Map(registry.all().map(({ id, addresses }) => [id, JSON.stringify(addresses)]));
      const stored = Promise.all(Array.from(before.keys(), measure));
      try {
        await reload();
        const changed = registry.all().filter(({ id, addresses }) => before.get(id) !== JSON.stringify(addresses));
        await Promise.all(changed.map(({ id }) => measure(id)));
      } finally {
        await stored;
      }
    },
    async inspect(form) {
      const addresses = unpinned(readForm(addressForm, form));
      return pastThePrompt(platform, () => presentedBy(platform, addresses));
    },
    async add(device) {
      const { record, credentials } = draft(device);
      const reachability = await links.check(record, credentials);
      const { id } = await enrol(device);
      registry.note(id, { reachability, lastSeenAt: Date.now() });
      return registry.get(id);
    },
    enrol,
    async review(deviceId) {
      const presented = await pastThePrompt(platform, () => presentedBy(platform, registry.get(deviceId).addresses));
      const { addresses } = registry.get(deviceId);
      return presented.filter((certificate) => !isTrusted(addresses[certificate.role]?.trust, certificate));
    },
    async trust(deviceId, certificates) {
      const record = registry.get(deviceId);
      const current = certificates.filter(({ role, url }) => record.addresses[role]?.url === url);
      const addresses = withPins(record.addresses, current);
      await links.reconnectAfter(deviceId, registry.put({ ...record, addresses, notSecure: false }));
      void links.probe(deviceId);
    },
    async logIn(deviceId, user, password) {
      const credentials = readForm(loginForm, { user, password });
      const reachability = await links.check(registry.get(deviceId), credentials);
      const login = { user: credentials.user, passwordRefused: false, notSecure: false };
      await links.setLogin(deviceId, credentials, () =>
        registry.put({ ...registry.get(deviceId), ...login, reachability, lastSeenAt: Date.now() }),
      );
    },
    select: async (deviceId) => registry.change({ activeId: registry.get(deviceId).id }),
    async unlink(deviceId) {
      const record = registry.find(deviceId);
      if (!record) return;
      // Not awaited: on a full disk, erasing is what makes room to store it.
      if (record.listed) registry.change({ unlinked: [...registry.unlinked, record.listed.id] }).catch(() => undefined);
      await erase(deviceId);
    },
    isCurrent: ({ deviceId, user }) => registry.find(deviceId)?.user === user,
    client: async (login) => (await links.of(login)).client,
    async mediaConnection(login) {
      return registry.find(login.deviceId)?.addresses.media?.trust ? (await links.of(login)).media : null;
    },
  };

  if (networkType === 'none') markAll('offline');
  const subscriptions = [
    platform.network.subscribe((type) => {
      links.onNetworkChange(type !== 'none');
      markAll(type === 'none' ? 'offline' : 'checking');
      for (const { id } of registry.all()) void links.probe(id);
    }),
    platform.lifecycle.subscribe((state) => {
      if (state !== 'foreground') return;
      void checkExpiry();
      for (const { id, reachability } of registry.all()) if (reachability === 'offline') void links.probe(id);
    }),
  ];

  return {
    accounts,
    devices,
    close() {
      for (const unsubscribe of subscriptions) unsubscribe();
      links.close();
    },
  };
}
