import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { ROOT, runTool } from './expo';

const MODULE = join(ROOT, 'modules/pinned-socket');

/** Like grep, ast-grep exits with 1 where it finds nothing. */
async function syntaxErrors(path) {
  const found = await runTool('ast-grep', ['run', '--lang', 'swift', '--kind', 'ERROR', '--json', path]).catch(
    ({ stdout }) => stdout,
  );
  return JSON.parse(found).map(({ file, range }) => `${file}:${range.start.line + 1}`);
}

test('the Swift parses, by a parser that notices a broken file', async () => {
  const dir = mkdtempSync(join(tmpdir(), 'homeshelf-swift-'));
  writeFileSync(join(dir, 'Broken.swift'), 'func broken( { let = }');
  expect(await syntaxErrors(dir)).not.toEqual([]);
  rmSync(dir, { recursive: true });
  expect(await syntaxErrors(join(MODULE, 'ios'))).toEqual([]);
});

const SWIFT_TYPES = { Long: 'Int', Boolean: 'Bool', ByteArray: 'Data' };

function callsIn(path) {
  const declared = readFileSync(join(MODULE, path), 'utf8').matchAll(/AsyncFunction\("(\w+)"\) \{ \(?(.*?)(?:\)| ->)/g);
  const parameters = (list) =>
    list.replace(', promise: Promise', '').replace(/(?<=: )\w+/g, (type) => SWIFT_TYPES[type] ?? type);
  return Object.fromEntries([...declared].map(([, name, list]) => [name, parameters(list)]));
}

test('the Swift declares the same calls and parameters as the Kotlin, which is run', () => {
  const kotlin = callsIn('android/src/main/java/app/homeshelf/pinnedsocket/PinnedSocketModule.kt');
  expect(kotlin.read).toBe('handle: Int, maxBytes: Int, timeoutMs: Double');
  expect(callsIn('ios/PinnedSocketModule.swift')).toEqual({ ...kotlin, excludeFromBackup: 'path: String' });
});
