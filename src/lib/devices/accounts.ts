import { createStore } from 'zustand/vanilla';

import { createAccountClient, type ListedDevice } from '@/api/account/client';
import { readForm, signInForm } from '@/lib/devices/forms';
import type { Links } from '@/lib/devices/links';
import { withListed } from '@/lib/devices/listed';
import { blankRecord, type Registry } from '@/lib/devices/registry';
import type { Accounts, AccountState } from '@/lib/devices/types';
import { AppError, hasCode } from '@/lib/errors';
import { readRecord, writeRecord } from '@/lib/storage/record';
import type { Platform } from '@/platform/types';

const TOKEN_KEY = 'account.token';
/** Signing out never waits longer than this for the service to hear of it. */
const SIGN_OUT_WAIT_MS = 2000;
const SIGNED_OUT: AccountState = { account: null, localOnly: false, expired: false };

interface AccountsOptions {
  platform: Platform;
  registry: Registry;
  links: Links;
  erase(deviceId: string): Promise<void>;
}

interface AccountKeeper {
  accounts: Accounts;
  /** Brings the registry up to date with the account's devices. */
  reload(): Promise<void>;
  /** Ends a session whose time has run out. */
  checkExpiry(): Promise<void>;
}

export async function openAccounts({ platform, registry, links, erase }: AccountsOptions): Promise<AccountKeeper> {
  const { keyValues, secrets } = platform;
  const service = platform.accountService && createAccountClient(platform, platform.accountService);
  const stored = await readRecord<AccountState>(keyValues, 'account');
  const state = createStore<AccountState>(() => stored ?? SIGNED_OUT);

  function save(next: AccountState): Promise<void> {
    state.setState(next);
    return writeRecord(keyValues, 'account', next);
  }

  async function expire(): Promise<void> {
    // Where this cannot be stored, the next start finds the same expiry.
    await Promise.allSettled([save({ ...SIGNED_OUT, expired: true }), secrets.remove(TOKEN_KEY)]);
  }

  async function checkExpiry(): Promise<void> {
    const { account } = state.getState();
    if (account && account.expiresAt <= Date.now()) await expire();
  }

  async function takeList(accountId: string, list: ListedDevice[]): Promise<void> {
    const changes = list.map((listed) => {
      const known = registry.all().find((record) => record.listed?.id === listed.id);
      const takenOver = known?.accountId === null;
      if (takenOver || registry.unlinked.includes(listed.id)) return null;
      const record = withListed(known ?? { ...blankRecord(platform), accountId }, listed);
      const moved = JSON.stringify(record.addresses) !== JSON.stringify(known?.addresses);
      return moved ? links.reconnectAfter(record.id, registry.put(record)) : registry.put(record);
    });
    // A dropped device that was used stays until it is unlinked, since its offline items may be the last copies.
    const dropped = registry
      .all()
      .filter((record) => record.accountId === accountId && record.user === null)
      .filter((record) => !list.some(({ id }) => id === record.listed?.id));
    await Promise.all([...changes, ...dropped.map(({ id }) => registry.remove(id, () => links.erase(id)))]);
  }

  async function reload(): Promise<void> {
    const { account } = state.getState();
    if (!account || !service) return;
    const stillSignedIn = (): boolean => state.getState().account === account;
    try {
      const token = await secrets.get(TOKEN_KEY);
      if (token === null || account.expiresAt <= Date.now()) throw new AppError('session-expired');
      await requireNetwork();
      const list = await service.listDevices(token);
      if (stillSignedIn()) await takeList(account.id, list);
    } catch (error) {
      if (!stillSignedIn()) return;
      if (hasCode(error, 'session-expired')) await expire();
      throw error;
    }
  }

  async function requireNetwork(): Promise<void> {
    if ((await platform.network.type()) === 'none') throw new AppError('account-unreachable');
  }

  async function revoke(token: string | null): Promise<void> {
    if (!service || token === null) return;
    await requireNetwork();
    await Promise.race([service.signOut(token), platform.sleep(SIGN_OUT_WAIT_MS)]);
  }

  const accounts: Accounts = {
    state,
    available: service !== null,
    async signIn(typedEmail, typedPassword) {
      if (!service) throw new AppError('account-unreachable', 'This build of Homeshelf has no account service.');
      const { email, password } = readForm(signInForm, { email: typedEmail, password: typedPassword });
      await requireNetwork();
      const session = await service.signIn(email, password);
      const list = await service.listDevices(session.token);
      await secrets.set(TOKEN_KEY, session.token);
      await registry.change({ accountId: session.accountId, unlinked: [] });
      await takeList(session.accountId, list);
      await save({
        ...SIGNED_OUT,
        account: { id: session.accountId, email: session.email, expiresAt: session.expiresAt },
      });
    },
    continueLocally: () => save({ ...state.getState(), localOnly: true, expired: false }),
    async signOut() {
      // The token is erased here whether or not the service can be told.
      const revoked = revoke(await secrets.get(TOKEN_KEY)).catch(() => undefined);
      await secrets.remove(TOKEN_KEY);
      const owned = (): string | undefined => registry.all().find((record) => record.accountId !== null)?.id;
      for (let id = owned(); id; id = owned()) await erase(id);
      await Promise.all([registry.change({ accountId: null, unlinked: [] }), save(SIGNED_OUT)]);
      await revoked;
    },
  };

  await checkExpiry();
  return { accounts, reload, checkExpiry };
}
