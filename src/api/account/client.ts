import { strFromU8, strToU8 } from 'fflate';
import * as v from 'valibot';

import { AppError, hasCode, isOutOfReach } from '@/lib/errors';
import { parseAddress } from '@/lib/net/address';
import { createConnection } from '@/lib/net/connection';
import type { HttpRequest } from '@/lib/net/types';
import type { AccountServiceSetting, Platform } from '@/platform/types';

const DEADLINE_MS = 10_000;
const MAX_REPLY_BYTES = 500_000;

const text = v.nullish(v.string(), '');
const id = v.pipe(v.union([v.string(), v.number()]), v.transform(String), v.nonEmpty());
const byteCount = v.fallback(v.nullable(v.pipe(v.number(), v.minValue(0))), null);

const sessionReply = v.object({
  accountId: id,
  email: v.string(),
  // It goes into a header, so it holds no space or control character.
  token: v.pipe(v.string(), v.regex(/^[!-~]+$/)),
  expiresAt: v.pipe(v.string(), v.transform(Date.parse), v.finite()),
});

const listedDevice = v.object({
  id,
  name: v.string(),
  model: text,
  localAddress: text,
  remoteRelayId: text,
  relayAddress: text,
  mediaAddress: text,
  certificateSha256: text,
  capacityBytes: byteCount,
  freeBytes: byteCount,
});

const devicesReply = v.object({ devices: v.array(listedDevice) });
const refusalReply = v.object({ message: v.pipe(v.string(), v.nonEmpty()) });

export type AccountSession = v.InferOutput<typeof sessionReply>;
/** A text that the service left out is blank. */
export type ListedDevice = v.InferOutput<typeof listedDevice>;

/** Each call throws `account-unreachable` after 10 s, and `not-secure` before anything is sent to a stranger. */
export interface AccountClient {
  signIn(email: string, password: string): Promise<AccountSession>;
  /** Throws `session-expired` where the token is no longer good. */
  listDevices(token: string): Promise<ListedDevice[]>;
  signOut(token: string): Promise<void>;
}

interface Answer {
  status: number;
  json: unknown;
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch {
    return null;
  }
}

function unreadable(): AppError {
  return new AppError('account-unreachable', 'The account service sent a reply that could not be read.');
}

function read<Schema extends v.GenericSchema>(schema: Schema, { status, json }: Answer): v.InferOutput<Schema> {
  if (status >= 400) {
    if (v.is(refusalReply, json)) throw new AppError('account-refused', json.message);
    throw new AppError(status >= 500 ? 'account-unreachable' : 'account-refused');
  }
  const result = v.safeParse(schema, json);
  if (!result.success) throw unreadable();
  return result.output;
}

export function createAccountClient(platform: Platform, { address, pin }: AccountServiceSetting): AccountClient {
  async function call(request: HttpRequest, token?: string): Promise<Answer> {
    const connection = createConnection(platform, {
      routes: [{ name: 'remote', address: parseAddress(address), trust: { pin, system: pin === null } }],
      authorization: token === undefined ? undefined : `Bearer ${token}`,
      connectTimeoutMs: DEADLINE_MS,
    });
    const exchange = async (): Promise<Answer> => {
      const reply = await connection.request(request);
      return { status: reply.status, json: parseJson(await reply.bytes(MAX_REPLY_BYTES)) };
    };
    try {
      const answer = await Promise.race([exchange(), platform.sleep(DEADLINE_MS)]);
      if (!answer) throw new AppError('account-unreachable');
      return answer;
    } catch (error) {
      if (hasCode(error, 'malformed', 'too-large')) throw unreadable();
      throw isOutOfReach(error) ? new AppError('account-unreachable') : error;
    } finally {
      connection.close();
    }
  }

  return {
    async signIn(email, password) {
      const body = strToU8(JSON.stringify({ email, password }));
      const headers = { 'Content-Type': 'application/json' };
      return read(sessionReply, await call({ method: 'POST', target: 'sessions', headers, body }));
    },
    async listDevices(token) {
      const answer = await call({ method: 'GET', target: 'devices', repeatable: true }, token);
      if (answer.status === 401) throw new AppError('session-expired');
      return read(devicesReply, answer).devices;
    },
    async signOut(token) {
      await call({ method: 'DELETE', target: 'sessions/current' }, token);
    },
  };
}
