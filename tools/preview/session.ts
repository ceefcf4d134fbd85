import { createBirpc } from 'birpc';
import type { WebSocket } from 'ws';

import type { Unsubscribe } from '@/platform/types';
import { FORWARDED, RPC_OPTIONS, type HostCalls, type PageCalls, type Topic } from '@/platform/web/protocol';

import type { NodePlatform } from '../node/platform';
import type { SharedOut } from '../node/phone';
import { confine } from './confine';

type Calls = Record<string, (...args: unknown[]) => Promise<unknown>>;

const PATH_POSITIONS = new Map<string, number[]>(
  Object.entries(FORWARDED).flatMap(([service, methods]) =>
    Object.entries(methods).map(([method, positions]) => [`${service}.${method}`, positions] as const),
  ),
);

/** Carries out one page's calls on `platform`, with files confined to `folders`. */
export function serveCalls(socket: WebSocket, platform: NodePlatform, folders: string[]): void {
  const subscriptions = new Map<number, Unsubscribe>();
  const topics: Record<Topic, (tell: (value: unknown) => void) => Unsubscribe> = {
    network: (tell) => platform.network.subscribe(tell),
    lifecycle: (tell) => platform.lifecycle.subscribe(tell),
    share: (tell) => platform.sharing.onShareIn(tell),
    discovery: (tell) => platform.discovery.search(tell, tell),
  };

  const calls: HostCalls = {
    async invoke(service, method, args) {
      const paths = PATH_POSITIONS.get(`${service}.${method}`);
      if (!paths) throw new Error(`The preview has no call ${service}.${method}.`);
      for (const position of paths) args[position] = confine(args[position], folders);
      return (platform[service] as unknown as Calls)[method]?.(...args);
    },
    subscribe(id, topic) {
      subscriptions.set(
        id,
        topics[topic]((value) => void page.notify(id, value)),
      );
    },
    unsubscribe(id) {
      subscriptions.get(id)?.();
      subscriptions.delete(id);
    },
    async shareOut(path, mime) {
      await platform.sharing.shareOut(confine(path, folders), mime);
      return (platform.simulate.sharedOut.at(-1) as SharedOut).path;
    },
  };

  socket.binaryType = 'arraybuffer';
  const page = createBirpc<PageCalls, HostCalls>(calls, {
    ...RPC_OPTIONS,
    eventNames: ['notify'],
    post: (frame: Uint8Array) => socket.send(frame),
    on: (receive) => socket.on('message', (frame) => Promise.resolve(receive(frame)).catch(() => socket.close(1007))),
  });
  platform.background.define(() => page.runInBackground());
}
