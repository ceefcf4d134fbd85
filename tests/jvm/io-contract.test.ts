import { filesOver, socketsOver } from '@/platform/phone/calls';

import { makeAuthority } from '../../tools/stand-in/certificates';
import { describeIoContract } from '../contract';
import { COMPILE_MS, startKotlinModule } from './module';

let kotlin, authority;

beforeAll(async () => {
  authority = await makeAuthority();
  kotlin = await startKotlinModule(authority.cert);
}, COMPILE_MS);

afterAll(() => kotlin.stop());

describeIoContract(() => ({ sockets: socketsOver(kotlin.native), files: filesOver(kotlin.native), authority }));

test('timers wake in order of their deadlines', async () => {
  const woken = [];
  await Promise.all([1500, 0.5].map((ms) => kotlin.native.sleep(ms).then(() => woken.push(ms))));
  expect(woken).toEqual([0.5, 1500]);
});
