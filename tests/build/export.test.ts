import { globSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { runTool } from './expo';

const HERMES_MAGIC = 'c61fbc03c103191f';
/** React Native ships no Hermes compiler for Linux on Arm. */
const HAS_HERMESC = !(process.platform === 'linux' && process.arch === 'arm64');
const NOT_FOR_PHONES =
  /^\/(tools|tests|public|src\/platform\/web)\/|^\/(src|app)\/.*\.web\.tsx?$|node_modules\/(birpc|ws|pdfjs-dist|selfsigned|react-native-web)\//;

let dir;

beforeAll(async () => {
  dir = mkdtempSync(join(tmpdir(), 'homeshelf-export-'));
  const flags = ['--platform', 'ios', '--platform', 'android', '--source-maps', '--output-dir', dir];
  await runTool('expo', ['export', ...flags, ...(HAS_HERMESC ? [] : ['--no-bytecode'])]);
}, 1_200_000);

afterAll(() => rmSync(dir, { recursive: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const mapPath = () => globSync(`${dir}/_expo/static/js/${platform}/*.map`)[0];

  (HAS_HERMESC ? test : test.skip)('compiles to Hermes bytecode', () => {
    expect(readFileSync(mapPath().replace(/\.map$/, '')).toString('hex', 0, 8)).toBe(HERMES_MAGIC);
  });

  test('holds the engine and the phone adapters, and no preview or stand-in code', () => {
    const { sources } = JSON.parse(readFileSync(mapPath(), 'utf8'));
    expect(sources).toEqual(
      expect.arrayContaining(['/src/lib/engine.ts', '/src/platform/phone/calls.ts', '/app/+native-intent.ts']),
    );
    expect(sources.filter((source) => NOT_FOR_PHONES.test(source))).toEqual([]);
  });
});
