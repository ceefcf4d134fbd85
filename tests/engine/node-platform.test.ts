import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import * as fc from 'fast-check';

import { createNodePlatform, type NodePlatform } from '../../tools/node/platform';
import { startDevice } from '../../tools/stand-in/device';
import { until } from '../support/until';

let dir: string;
let platform: NodePlatform;

beforeEach(() => {
  dir = mkdtempSync(join(tmpdir(), 'homeshelf-platform-'));
  platform = createNodePlatform({ dir });
});

afterEach(async () => {
  await platform.close();
  rmSync(dir, { recursive: true, force: true });
});

async function restart() {
  await platform.close();
  platform = createNodePlatform({ dir, phone: platform.simulate });
}

test('any key keeps its own value across a restart', async () => {
  const drawn = fc.sample(fc.string({ unit: 'binary', minLength: 1, maxLength: 120, size: 'max' }), {
    seed: 1,
    numRuns: 60,
  });
  const keys = [
    ...new Set(['a', 'A', '.', '..', 'a/b', 'a.value', 'staged', 'x'.repeat(200), 'x'.repeat(400), ...drawn]),
  ];
  await platform.keyValues.setMany(keys.map((key, index) => [key, `value ${index}`]));
  await restart();
  expect((await platform.keyValues.keys()).sort()).toEqual([...keys].sort());
  expect(await platform.keyValues.getMany(keys)).toEqual(keys.map((_key, index) => `value ${index}`));
  await platform.keyValues.setMany(keys.map((key) => [key, null]));
  expect(await platform.keyValues.keys()).toEqual([]);
});

test('airplane mode cuts TLS connections and spares loopback ones', async () => {
  const { sockets, simulate } = platform;
  const device = await startDevice();
  const dial = () => sockets.connect('127.0.0.1', device.port, { pin: device.pin, system: false }, 10_000);
  const { handle: listener, port } = await sockets.listen(0);
  const player = connect(port, '127.0.0.1');
  try {
    const served = await sockets.accept(listener);
    const reading = sockets.read((await dial()).handle!, 10, 0);
    simulate.setNetwork('none');
    await expect(reading).rejects.toMatchObject({ code: 'closed' });
    await expect(dial()).rejects.toMatchObject({ code: 'unreachable' });
    await until(() => device.connections.open === 0);
    await sockets.write(served, Uint8Array.of(7), 0);
    expect([...(await once(player, 'data'))[0]]).toEqual([7]);
    simulate.setNetwork('wifi');
    expect((await dial()).handle).not.toBeNull();
  } finally {
    player.destroy();
    await device.close();
  }
});

test('a closed platform does nothing more, and a share waits for the next run', async () => {
  const killed = platform;
  const heardByKilled = jest.fn();
  killed.sharing.onShareIn(heardByKilled);
  await killed.close();
  const path = join(killed.files.dataDir, 'late');
  void killed.files.write(path, 0, Uint8Array.of(1));
  const shared = killed.simulate.shareIn([{ name: 'a.txt', bytes: 'a' }]);

  await restart();
  expect(await new Promise(platform.sharing.onShareIn)).toEqual(shared);
  expect(heardByKilled).not.toHaveBeenCalled();
  expect(existsSync(path)).toBe(false);
});
