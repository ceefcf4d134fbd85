import { randomUUID } from 'node:crypto';
import { existsSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { startEngine, type Engine } from '@/lib/engine';
import { parentOf, type Entry, type Login, type Place } from '@/lib/entry';
import type { Platform } from '@/platform/types';

import { Phone } from '../../tools/node/phone';
import { createNodePlatform, type NodePlatform } from '../../tools/node/platform';
import { startDevice, type DeviceOptions, type StandInDevice } from '../../tools/stand-in/device';
import { startRelay, type Relay } from '../../tools/stand-in/relay';

export interface WorldOptions {
  /** The device is empty unless this says `sample: true`. */
  device?: DeviceOptions;
  /** `owner` unless given. */
  user?: string;
  cacheLimitBytes?: number;
  /** Adds the device with its media server. Otherwise media is read directly. */
  dlna?: boolean;
  /** Puts a relay in front of the local address, and another in the remote role: see `World.routes`. */
  routes?: boolean;
  systemCa?: string;
  /** Changes the platform that each run of the engine gets, to watch or break its calls. */
  adapt?(platform: NodePlatform): Platform;
}

/** A stand-in device, and a phone whose engine is logged in to it. */
export interface World {
  device: StandInDevice;
  routes: { local: Relay; remote: Relay } | null;
  /** The phone, which stays the same across restarts. */
  simulate: Phone;
  /** These three change at a restart, so read them anew. */
  engine: Engine;
  platform: NodePlatform;
  dir: string;
  login: Login;
  place(path: string): Place;
  /** A fresh listing. Throws its error. */
  list(folder: string): Promise<Entry[]>;
  /** The row of this path in a fresh listing of its folder. */
  entry(path: string): Promise<Entry>;
  switchUser(user: string): Promise<void>;
  /** Has the system delete the cache folder. */
  purgeCache(): void;
  /** `kill` skips the engine's orderly close. `move` moves the app's folder. `between` runs while the app is down. */
  restart(how?: { kill?: boolean; move?: boolean; between?(): unknown }): Promise<void>;
  stop(): Promise<void>;
}

export async function startWorld(options: WorldOptions = {}): Promise<World> {
  const { user = 'owner', systemCa, adapt = (platform) => platform } = options;
  const home = mkdtempSync(join(tmpdir(), 'homeshelf-world-'));
  const device = await startDevice(options.device);
  const routes = options.routes ? { local: await startRelay(device), remote: await startRelay(device) } : null;
  const dir = join(home, 'app');
  const platform = createNodePlatform({ dir, systemCa, phone: new Phone(join(home, 'other-apps')) });
  const engine = await startEngine(adapt(platform));
  const passwordOf = (name: string): string => device.behaviour.passwords[name] ?? '';

  const form = {
    address: (routes?.local ?? device).address,
    remoteAddress: routes?.remote.address,
    mediaAddress: options.dlna ? device.mediaAddress : undefined,
  };
  const certificates = await engine.devices.inspect(form);
  const { id } = await engine.devices.add({ ...form, user, password: passwordOf(user), certificates });
  if (options.cacheLimitBytes) await engine.settings.setCacheLimit(options.cacheLimitBytes);
  device.clearLog();

  const world: World = {
    device,
    routes,
    simulate: platform.simulate,
    engine,
    platform,
    dir,
    login: { deviceId: id, user },
    place: (path) => ({ ...world.login, path }),
    async list(folder) {
      const { entries, error } = await world.engine.listings.refresh(world.place(folder));
      if (error) throw error;
      return entries ?? [];
    },
    async entry(path) {
      const found = (await world.list(parentOf(path))).find((entry) => entry.path === path);
      if (!found) throw new Error(`The device does not list ${path}.`);
      return found;
    },
    async switchUser(name) {
      await world.engine.devices.logIn(id, name, passwordOf(name));
      world.login = { deviceId: id, user: name };
    },
    purgeCache() {
      const { cacheDir } = world.platform.files;
      // Moved first, since the engine may be creating files in it. `stop` removes it.
      if (existsSync(cacheDir)) renameSync(cacheDir, join(home, `purged-${randomUUID()}`));
    },
    async restart({ kill, move, between } = {}) {
      if (!kill) await world.engine.close();
      await world.platform.close();
      if (move) renameSync(world.dir, (world.dir += '-moved'));
      await between?.();
      world.platform = createNodePlatform({ dir: world.dir, systemCa, phone: world.simulate });
      world.engine = await startEngine(adapt(world.platform));
    },
    async stop() {
      await world.platform.close();
      await Promise.all([routes?.local.close(), routes?.remote.close(), device.close()]);
      rmSync(home, { recursive: true, force: true });
    },
  };
  return world;
}
