import { randomUUID } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { PASSWORDS } from './behaviour';
import type { StandInDevice } from './device';
import { listenWithTls, type TlsListener, type TlsOptions } from './listener';

/** Each has the password of the device user of that name. */
export const ACCOUNTS = {
  owner: { email: 'owner@example.com', password: PASSWORDS.owner },
  member: { email: 'member@example.com', password: PASSWORDS.member },
} as const;

export const WRONG_PASSWORD = 'That e-mail and password do not match an account.';

export interface ListedDevice {
  id: string;
  name: string;
  model: string;
  localAddress: string | null;
  remoteRelayId: string | null;
  capacityBytes: number | null;
  freeBytes: number | null;
  relayAddress?: string;
  mediaAddress?: string;
  certificateSha256?: string;
}

export interface AccountBehaviour {
  /** Linked to every account. */
  devices: ListedDevice[];
  /** Before each reply. */
  delayMs: number;
  tokenLifetimeMs: number;
  /** Runs first. Return true once it has answered, or to leave the request hanging. */
  intercept: ((request: IncomingMessage, response: ServerResponse) => boolean | void) | null;
}

export interface AccountService extends TlsListener {
  /** With `pin`, this is the app's account service setting. */
  address: string;
  /** Such as `POST /sessions`, oldest first. */
  requests: string[];
  set(change: Partial<AccountBehaviour>): void;
  expireTokens(): void;
}

/** A stand-in device as the account service lists it. */
export function listed(device: StandInDevice, changes: Partial<ListedDevice> = {}): ListedDevice {
  return {
    id: 'living-room',
    name: 'Living room',
    model: 'Stand-in 2-bay',
    localAddress: device.address,
    remoteRelayId: changes.relayAddress ? 'relay-1' : null,
    capacityBytes: device.behaviour.capacityBytes,
    freeBytes: device.behaviour.freeBytes,
    mediaAddress: device.mediaAddress,
    certificateSha256: device.pin,
    ...changes,
  };
}

/** The remote-access account service, over an in-memory list. */
export async function startAccountService({
  port,
  identity,
  ...changes
}: TlsOptions & Partial<AccountBehaviour> = {}): Promise<AccountService> {
  const behaviour: AccountBehaviour = {
    devices: [],
    delayMs: 0,
    tokenLifetimeMs: 30 * 86_400_000,
    intercept: null,
    ...changes,
  };
  const expiries = new Map<string, number>();
  const requests: string[] = [];

  async function signIn(request: IncomingMessage): Promise<[number, object]> {
    const { email, password } = Object(await json(request).catch(() => null)) as Record<string, unknown>;
    const found = Object.entries(ACCOUNTS).find(
      ([, account]) => account.email === String(email).trim().toLowerCase() && account.password === password,
    );
    if (!found) return [401, { message: WRONG_PASSWORD }];
    const [token, expiry] = [randomUUID(), Date.now() + behaviour.tokenLifetimeMs];
    expiries.set(token, expiry);
    return [
      200,
      { accountId: `account-${found[0]}`, email: found[1].email, token, expiresAt: new Date(expiry).toISOString() },
    ];
  }

  async function answer(call: string, request: IncomingMessage): Promise<[status: number, body?: object]> {
    if (call === 'POST /sessions') return signIn(request);
    const token = request.headers.authorization?.replace(/^Bearer /, '') ?? '';
    if ((expiries.get(token) ?? 0) <= Date.now()) return [401, { message: 'This session has ended.' }];
    if (call === 'GET /devices') return [200, { devices: behaviour.devices }];
    if (call !== 'DELETE /sessions/current') return [404, { message: 'No such call.' }];
    expiries.delete(token);
    return [204];
  }

  const listener = await listenWithTls(
    async (request, response) => {
      const call = `${request.method} ${request.url}`;
      requests.push(call);
      await sleep(behaviour.delayMs, null, { ref: false });
      if (behaviour.intercept?.(request, response)) return;
      const [status, body] = await answer(call, request);
      response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
    },
    { port, identity },
  );
  return Object.assign(listener, {
    address: `https://127.0.0.1:${listener.port}/`,
    requests,
    set: (change: Partial<AccountBehaviour>) => void Object.assign(behaviour, change),
    expireTokens: () => expiries.clear(),
  });
}
