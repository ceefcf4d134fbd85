import type { IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';

import * as v from 'valibot';

import type { SimulatedFile } from '../node/camera-roll';
import type { Phone } from '../node/phone';

type Control = (phone: Phone, value: string, request: IncomingMessage) => unknown;

const oneOf = <const Choice extends string>(value: string, ...choices: Choice[]): Choice =>
  v.parse(v.picklist(choices), value);
const isOn = (value: string): boolean => oneOf(value, 'true', 'false') === 'true';
const fileOf = async (name: string, request: IncomingMessage): Promise<SimulatedFile> => ({
  name: v.parse(v.pipe(v.string(), v.nonEmpty('A file needs a name.')), name),
  bytes: await buffer(request),
});

/** What the control page can do to the simulated phone, by the name of its input. */
export const CONTROLS = new Map<string, Control>([
  ['network', (phone, value) => phone.setNetwork(oneOf(value, 'wifi', 'cellular', 'none'))],
  ['localNetworkDenied', (phone, value) => (phone.localNetworkDenied = isOn(value))],
  ['diskFull', (phone, value) => phone.setDiskFull(isOn(value))],
  ['photoAccess', (phone, value) => (phone.photos.access = oneOf(value, 'undetermined', 'granted', 'denied'))],
  ['photo', async (phone, name, request) => phone.photos.add(await fileOf(name, request))],
  ['share', async (phone, name, request) => phone.shareIn([await fileOf(name, request)])],
  ['background', (phone) => phone.runInBackground()],
  [
    'suspend',
    (phone) => {
      phone.setLifecycle('background');
      phone.dropListeners();
      phone.setLifecycle('foreground');
    },
  ],
  ['status', () => undefined],
]);

/** What the control page shows, by the name of its input or output. */
export function statusOf(phone: Phone): Record<string, string | number | boolean> {
  return {
    network: phone.network,
    localNetworkDenied: phone.localNetworkDenied,
    diskFull: phone.freeBytes === 0,
    photoAccess: phone.photos.access,
    photoCount: phone.photos.size,
    backgroundScheduled: phone.backgroundScheduled,
    received: `${(phone.counters.receivedBytes / 1e6).toFixed(2)} MB`,
  };
}
