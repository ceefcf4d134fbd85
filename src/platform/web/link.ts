import { createBirpc, type BirpcReturn } from 'birpc';

import type { Unsubscribe } from '@/platform/types';

import {
  FORWARDED,
  HOST_PATH,
  REPLACED,
  RPC_OPTIONS,
  SETTINGS_ID,
  type HostCalls,
  type HostSettings,
  type PageCalls,
  type Service,
  type Topic,
} from './protocol';

export interface HostLink {
  settings: HostSettings;
  host: BirpcReturn<HostCalls, PageCalls>;
  /** The calls of a service that the host carries out. */
  forward<Calls>(service: Service): Calls;
  subscribe<Value>(topic: Topic, listener: (value: Value) => void): Unsubscribe;
}

/** Without its host the app can do nothing, so the page says so in place of it. */
function showEnded(code: number): void {
  const notice = document.createElement('p');
  notice.setAttribute('role', 'alert');
  notice.style.cssText = 'margin:auto;padding:24px;font:16px/1.5 system-ui;text-align:center';
  notice.textContent =
    code === REPLACED
      ? 'The preview is now open in another tab. Reload to use it here.'
      : 'The preview has stopped. Start it again with "npm run demo", then reload.';
  document.documentElement.style.colorScheme = 'light dark';
  document.body.replaceChildren(notice);
}

export async function linkToHost(runInBackground: PageCalls['runInBackground']): Promise<HostLink> {
  const given = document.getElementById(SETTINGS_ID)?.textContent;
  if (!given) throw new Error('In a browser, Homeshelf needs its preview host. Start it with "npm run demo".');
  const settings = JSON.parse(given) as HostSettings;

  const socket = new WebSocket(`ws://${location.host}${HOST_PATH}/calls`, settings.token);
  socket.binaryType = 'arraybuffer';
  socket.onclose = ({ code }) => showEnded(code);
  await new Promise((resolve) => (socket.onopen = resolve));

  const listeners = new Map<number, (value: never) => void>();
  let lastId = 0;
  const host = createBirpc<HostCalls, PageCalls>(
    { notify: (id, value) => listeners.get(id)?.(value as never), runInBackground },
    {
      ...RPC_OPTIONS,
      eventNames: ['subscribe', 'unsubscribe'],
      post: (frame: Uint8Array<ArrayBuffer>) => socket.readyState === WebSocket.OPEN && socket.send(frame),
      on: (receive) => (socket.onmessage = ({ data }) => receive(data)),
    },
  );

  return {
    settings,
    host,
    forward: <Calls>(service: Service) =>
      Object.fromEntries(
        Object.keys(FORWARDED[service]).map((method) => [
          method,
          (...args: unknown[]) => host.invoke(service, method, args),
        ]),
      ) as Calls,
    subscribe(topic, listener) {
      const id = ++lastId;
      listeners.set(id, listener);
      void host.subscribe(id, topic);
      return () => {
        if (listeners.delete(id)) void host.unsubscribe(id);
      };
    },
  };
}
