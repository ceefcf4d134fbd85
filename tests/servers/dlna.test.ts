import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { startEngine } from '@/lib/engine';

import { createNodePlatform } from '../../tools/node/platform';
import { startApache } from '../../tools/servers';
import { startMinidlna } from '../../tools/servers/minidlna';
import { labelledPhoto, labelOf } from '../../tools/servers/minidlna-photos';
import { requireProgram } from '../../tools/servers/programs';
import { PASSWORDS } from '../../tools/stand-in/behaviour';
import { Tree } from '../../tools/stand-in/tree';
import { until } from '../support/until';

const AWKWARD = ['a&b #1 100% é😀.jpg', "it's <new>.jpg", 'v1.2.jpeg', 'ü.jpg'.normalize('NFD')];
const home = mkdtempSync(join(tmpdir(), 'homeshelf-dlna-'));
const tree = new Tree(join(home, 'root'));

function generate(name, source, ...options) {
  const file = join(home, name);
  execFileSync(requireProgram('ffmpeg'), ['-v', 'error', '-f', 'lavfi', '-i', source, ...options, file]);
  return readFileSync(file);
}

beforeAll(() => {
  const picture = generate('small.jpg', 'testsrc=size=160x120', '-frames:v', '1');
  const photo = (path, padding) => tree.put(path, labelledPhoto(picture, path, { padding }));
  for (let index = 0; index < 5000; index++) photo(`/Photos/many/IMG_${index}.jpg`, index);
  AWKWARD.forEach((name, index) => photo(`/Photos/R&D 2026/${name}`, index * 100));
  for (const name of ['one', 'two']) photo(`/Photos/same size/${name}.jpg`, 0);
  tree.put('/Photos/plain/no-exif.jpg', generate('large.jpg', 'testsrc=size=800x600', '-frames:v', '1'));
  tree.put('/Photos/plain/other.png', generate('other.png', 'testsrc=size=80x60', '-frames:v', '1'));
  tree.put('/Music/Album/01.mp3', generate('track.mp3', 'sine=duration=1', '-metadata', 'title=A tagged title'));
  tree.put('/Music/Album/cover.jpg', picture);
  photo('/Backup/Photos/old.jpg', 7);
  tree.put('/Backup/Music/list.txt', 'none');
}, 240_000);

afterAll(() => rmSync(home, { recursive: true, force: true }));

describe.each([
  ['several media_dirs', ['/Photos', '/Music']],
  ['a single media_dir', ['/Photos']],
])('minidlna with %s, behind Apache', (_, shared) => {
  const running = [];
  let engine, platform, deviceId;

  beforeAll(async () => {
    const minidlna = await startMinidlna(shared.map((path) => tree.diskPath(path)));
    running.push(minidlna);
    const apache = await startApache({ root: tree.root, dlnaUpstream: minidlna.proxyTarget });
    platform = createNodePlatform({ dir: mkdtempSync(join(home, 'app-')) });
    running.push(apache, platform);
    engine = await startEngine(platform);
    const form = { address: apache.address, mediaAddress: apache.mediaAddress };
    const certificates = await engine.devices.inspect(form);
    deviceId = (await engine.devices.add({ ...form, user: 'owner', password: PASSWORDS.owner, certificates })).id;
  }, 240_000);

  afterAll(() => Promise.all(running.map((part) => part.close())));

  async function open(path) {
    const place = { deviceId, user: 'owner', path };
    const sharing = engine.media.watch(place);
    const { entries } = await engine.listings.refresh(place);
    await until(() => sharing.state.getState().dlnaEnabled !== null);
    sharing.release();
    return { entries, ...sharing.state.getState() };
  }

  async function thumbnail(entry) {
    const url = await engine.media.thumbnail(entry, new AbortController().signal);
    return url && readFileSync(fileURLToPath(url));
  }

  async function expectOwnThumbnails(entries) {
    const pictures = await Promise.all(entries.map(thumbnail));
    expect(pictures.map((picture) => picture && labelOf(picture))).toEqual(entries.map(({ path }) => path));
  }

  test('sharing is on for the shared folders alone', async () => {
    const answers = {};
    for (const path of ['/Photos', '/Photos/R&D 2026', '/Music/Album', '/Backup', '/Backup/Photos']) {
      answers[path] = (await open(path)).dlnaEnabled;
    }
    expect(answers).toEqual({
      '/Photos': true,
      '/Photos/R&D 2026': true,
      '/Music/Album': shared.includes('/Music'),
      '/Backup': false,
      '/Backup/Photos': false,
    });
  });

  test('awkward names, and files of one size, each get their own thumbnail', async () => {
    const entries = [...(await open('/Photos/R&D 2026')).entries, ...(await open('/Photos/same size')).entries];
    expect(entries).toHaveLength(6);
    await expectOwnThumbnails(entries);
  });

  test('a JPEG without Exif is scaled, a PNG has none, and a tagged track has its cover where shared', async () => {
    const [jpeg, png] = await Promise.all((await open('/Photos/plain')).entries.map(thumbnail));
    expect([jpeg.readUInt16BE(), png]).toEqual([0xffd8, null]);
    const cover = await thumbnail((await open('/Music/Album')).entries[0]);
    expect(cover?.readUInt16BE()).toBe(shared.includes('/Music') ? 0xffd8 : undefined);
  });

  test('any screen of 5,000 photos costs a small part of the index', async () => {
    const { entries } = await open('/Photos/many');
    expect(entries).toHaveLength(5000);
    for (const first of [0, 2345, 4988]) {
      const before = platform.simulate.counters.scriptBytes;
      await expectOwnThumbnails(entries.slice(first, first + 12));
      expect(platform.simulate.counters.scriptBytes - before).toBeLessThan(12 * 2 * 6000 + 40_000);
    }
  });

  if (shared.length > 1) {
    test('every one of 5,000 photos gets its own thumbnail', async () => {
      const { entries } = await open('/Photos/many');
      for (let first = 0; first < 5000; first += 50) await expectOwnThumbnails(entries.slice(first, first + 50));
    }, 240_000);
  }
});
