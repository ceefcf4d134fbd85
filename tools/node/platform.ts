import { randomBytes } from 'node:crypto';
import { join, resolve } from 'node:path';

import type { AccountServiceSetting, Platform } from '@/platform/types';

import { createNodeFiles } from './files';
import { Phone } from './phone';
import { createNodeSockets } from './sockets';
import { createKeyValues, createSecrets } from './stores';

export interface NodePlatformOptions {
  /** Holds all state. `dir/cache` is the part that a phone's system may purge. */
  dir: string;
  accountService?: AccountServiceSetting | null;
  /** PEM certificates that stand for the system's roots. */
  systemCa?: string;
  /** The `simulate` of an earlier platform, to start the app again on the same phone. */
  phone?: Phone;
}

export interface NodePlatform extends Platform {
  simulate: Phone;
  /** Ends this run as a kill does: sockets close, timers stop, and no later call has any effect or returns. */
  close(): Promise<void>;
}

const never = (): Promise<never> => new Promise(() => undefined);

export function createNodePlatform(options: NodePlatformOptions): NodePlatform {
  const dir = resolve(options.dir);
  const phone = options.phone ?? new Phone(join(dir, 'other-apps'));
  const ending = new AbortController();
  const timers = new Set<ReturnType<typeof setTimeout>>();
  const underWay = new Set<Promise<unknown>>();

  /** Makes a service's asynchronous calls end with this run. */
  function mortal<Service extends object>(service: Service): Service {
    const wrap =
      (call: (...args: unknown[]) => Promise<unknown>) =>
      (...args: unknown[]): Promise<unknown> => {
        if (ending.signal.aborted) return never();
        const result = call(...args);
        underWay.add(result);
        return result.finally(() => {
          underWay.delete(result);
          return ending.signal.aborted ? never() : undefined;
        });
      };
    return Object.fromEntries(Object.entries(service).map(([name, call]) => [name, wrap(call)])) as Service;
  }

  const twin = createNodeSockets({ systemCa: options.systemCa, conditions: phone });
  const { cutNetwork, dropListeners, closeAll, ...sockets } = twin;
  const { cacheDir, dataDir, urlOf, ...files } = createNodeFiles(dir, phone);

  return {
    ...phone.serve({ cutNetwork, dropListeners }, ending.signal),
    sockets: mortal(sockets),
    files: { cacheDir, dataDir, urlOf, ...mortal(files) },
    keyValues: mortal(createKeyValues(join(dir, 'key-values'), phone)),
    secrets: mortal(createSecrets(join(dir, 'secrets'))),
    accountService: options.accountService ?? null,
    sleep: (ms) =>
      new Promise((wake) => {
        if (ending.signal.aborted) return;
        const timer = setTimeout(() => {
          timers.delete(timer);
          wake();
        }, ms);
        timers.add(timer);
      }),
    randomHex: (byteCount) => randomBytes(byteCount).toString('hex'),
    simulate: phone,
    async close() {
      ending.abort();
      for (const timer of timers) clearTimeout(timer);
      closeAll();
      await Promise.allSettled(underWay);
      // A `listen` that was under way has its handle only now.
      closeAll();
    },
  };
}
