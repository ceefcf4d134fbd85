import { createDeviceClient } from '@/api/webdav/client';
import type { DeviceClient } from '@/api/webdav/types';
import { listAddresses, pastThePrompt, presentedBy } from '@/lib/devices/certificates';
import { GuardedConnection } from '@/lib/devices/guarded';
import type { Registry } from '@/lib/devices/registry';
import type { AddressRole, Device } from '@/lib/devices/types';
import type { Login } from '@/lib/entry';
import { AppError, hasCode, isOutOfReach, toAppError } from '@/lib/errors';
import { parseAddress } from '@/lib/net/address';
import { basicAuthorization } from '@/lib/net/auth';
import { createConnection } from '@/lib/net/connection';
import type { Reachability, Route } from '@/lib/net/types';
import type { Platform } from '@/platform/types';

export interface Credentials {
  user: string;
  password: string;
}

/** The connections of a device's signed-in user. */
interface Link {
  credentials: Credentials;
  files: GuardedConnection;
  media: GuardedConnection;
  client: DeviceClient;
}

const FILE_ROLES: AddressRole[] = ['local', 'remote'];

function secretKey(deviceId: string): string {
  return `device.${deviceId}`;
}

/** An address without a pin becomes a route that refuses every certificate. */
function routesOf(device: Device, roles: AddressRole[]): Route[] {
  return listAddresses(device.addresses)
    .filter(({ role }) => roles.includes(role))
    .map(({ role, url, trust }) => ({
      name: role === 'remote' ? 'remote' : 'local',
      address: parseAddress(url),
      trust: trust ?? { pin: null, system: false },
    }));
}

/** Holds the passwords and connections of all devices, and notes in the registry what the connections learn. */
export class Links {
  private readonly links = new Map<string, Link>();
  /** Each device's latest probe. An earlier one may have run on another network or address, so it is ignored. */
  private readonly probes = new Map<string, Promise<Reachability | AppError>>();
  private closed = false;

  constructor(
    private readonly platform: Platform,
    private readonly registry: Registry,
    private online: boolean,
  ) {}

  async of(login: Login): Promise<Link> {
    const { deviceId } = login;
    const stored = this.links.has(deviceId) ? null : await this.platform.secrets.get(secretKey(deviceId));
    const refusal = this.loginRefusal(login);
    if (refusal) throw refusal;
    const link = this.links.get(deviceId) ?? (stored ? this.open(deviceId, JSON.parse(stored) as Credentials) : null);
    if (link?.credentials.user === login.user) return link;
    // The password is gone, as after a restore to another phone.
    this.registry.note(deviceId, { passwordRefused: true });
    throw new AppError('login-needed');
  }

  /** Tries a login on a connection of its own, so that a wrong one disturbs nothing. */
  async check(device: Device, { user, password }: Credentials): Promise<Reachability> {
    const refusal = this.routeRefusal(device, FILE_ROLES);
    if (refusal) throw refusal;
    const connection = createConnection(this.platform, {
      routes: routesOf(device, FILE_ROLES),
      authorization: basicAuthorization(user, password),
    });
    try {
      const route = await pastThePrompt(this.platform, () => connection.reach());
      await createDeviceClient(connection, { deviceId: device.id, user }, () => undefined).stat('/');
      return route;
    } finally {
      connection.close();
    }
  }

  /** Stores the login, and then runs `record`, which must show the device with this user before it returns. */
  async setLogin(deviceId: string, credentials: Credentials, record: () => Promise<void>): Promise<void> {
    await this.platform.secrets.set(secretKey(deviceId), JSON.stringify(credentials));
    const link = this.links.get(deviceId);
    if (link?.credentials.user === credentials.user) {
      link.credentials = credentials;
    } else {
      this.disconnect(deviceId);
      this.open(deviceId, credentials);
    }
    await this.reconnectAfter(deviceId, record());
  }

  /** Moves a device's connections to the addresses and pins that `change` has just put in the registry. */
  reconnectAfter(deviceId: string, change: Promise<void>): Promise<void> {
    const link = this.links.get(deviceId);
    link?.files.reconnect();
    link?.media.reconnect();
    return change;
  }

  async erase(deviceId: string): Promise<void> {
    this.disconnect(deviceId);
    await this.platform.secrets.remove(secretKey(deviceId));
  }

  /** Learns a device's reachability. It sends no request, and never rejects. */
  async probe(deviceId: string): Promise<void> {
    let probe = this.reach(deviceId).catch(toAppError);
    this.probes.set(deviceId, probe);
    let outcome = await probe;
    while (probe !== this.probes.get(deviceId)) outcome = await (probe = this.probes.get(deviceId) ?? probe);
    if (typeof outcome === 'string') return this.noteReach(deviceId, outcome);
    if (hasCode(outcome, 'cancelled', 'interrupted')) return;
    this.registry.note(deviceId, { reachability: 'offline' });
    this.noteFailure(deviceId, outcome);
  }

  onNetworkChange(online: boolean): void {
    this.online = online;
    for (const { files, media } of this.links.values()) {
      for (const connection of [files, media]) {
        // A reset would repeat what is under way, which is pointless without a network.
        if (online) connection.reset();
        else connection.reconnect();
      }
    }
  }

  close(): void {
    this.closed = true;
    for (const deviceId of Array.from(this.links.keys())) this.disconnect(deviceId);
  }

  private async reach(deviceId: string): Promise<Reachability> {
    const { user, passwordRefused, addresses } = this.registry.get(deviceId);
    if (!addresses.local?.trust && !addresses.remote?.trust) {
      const [first] = await presentedBy(this.platform, { local: addresses.local, remote: addresses.remote });
      return first?.role === 'local' ? 'local' : 'remote';
    }
    const link = user === null || passwordRefused ? null : await this.of({ deviceId, user }).catch(() => null);
    if (link) return link.files.reach();
    const anonymous = this.guarded(deviceId, FILE_ROLES, null);
    return anonymous.reach().finally(() => anonymous.close());
  }

  private open(deviceId: string, credentials: Credentials): Link {
    const login = { deviceId, user: credentials.user };
    const current = (): Credentials => link.credentials;
    const files = this.guarded(deviceId, FILE_ROLES, current);
    const media = this.guarded(deviceId, ['media'], current);
    const client = createDeviceClient(files, login, () => {
      if (this.links.get(deviceId) === link) this.registry.note(deviceId, { passwordRefused: true });
    });
    const link: Link = { credentials, files, media, client };
    this.links.set(deviceId, link);
    return link;
  }

  private disconnect(deviceId: string): void {
    const link = this.links.get(deviceId);
    this.links.delete(deviceId);
    link?.files.close();
    link?.media.close();
  }

  private guarded(deviceId: string, roles: AddressRole[], login: (() => Credentials) | null): GuardedConnection {
    const isMedia = roles.includes('media');
    return new GuardedConnection({
      refusal: () =>
        (login && this.loginRefusal({ deviceId, user: login().user })) ??
        this.routeRefusal(this.registry.find(deviceId), roles),
      connect: () =>
        createConnection(this.platform, {
          routes: routesOf(this.registry.get(deviceId), roles),
          authorization: login ? basicAuthorization(login().user, login().password) : undefined,
          onReachability: isMedia ? undefined : (reachability) => this.noteReach(deviceId, reachability),
          onRenewed: (route, pin) => this.noteRenewal(deviceId, isMedia ? 'media' : route, pin),
        }),
      onFailure: isMedia ? undefined : (error) => this.noteFailure(deviceId, error),
    });
  }

  private loginRefusal({ deviceId, user }: Login): AppError | null {
    const device = this.registry.find(deviceId);
    if (this.closed) return new AppError('cancelled');
    if (device?.user !== user) return new AppError('login-needed');
    return device.passwordRefused ? new AppError('login-refused') : null;
  }

  private routeRefusal(device: Device | undefined, roles: AddressRole[]): AppError | null {
    if (this.closed) return new AppError('cancelled');
    if (!device || !this.online) return new AppError('unreachable');
    if (roles.some((role) => device.addresses[role])) return null;
    return new AppError('unreachable', 'The account service lists no HTTPS address for this device.');
  }

  private noteReach(deviceId: string, reachability: Reachability): void {
    if (this.closed) return;
    const seen = { lastSeenAt: Date.now(), notSecure: false, localNetworkDenied: false };
    this.registry.note(deviceId, reachability === 'offline' ? { reachability } : { reachability, ...seen });
  }

  private noteFailure(deviceId: string, error: unknown): void {
    if (hasCode(error, 'not-secure')) this.registry.note(deviceId, { notSecure: true, reachability: 'offline' });
    else if (isOutOfReach(error)) {
      this.registry.note(deviceId, { notSecure: false, localNetworkDenied: error.code === 'local-network-denied' });
    }
  }

  private noteRenewal(deviceId: string, role: AddressRole, pin: string): void {
    const addresses = this.registry.find(deviceId)?.addresses;
    const renewed = addresses?.[role];
    if (!renewed?.trust?.system || renewed.trust.pin === pin) return;
    this.registry.note(deviceId, { addresses: { ...addresses, [role]: { ...renewed, trust: { pin, system: true } } } });
  }
}
