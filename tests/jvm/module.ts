import { execFileSync, spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import {
  existsSync,
  globSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  realpathSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { createInterface } from 'node:readline';

import type { PinnedSocketCalls } from '@/platform/phone/calls';

import { requireProgram } from '../../tools/servers/programs';

const ROOT = join(__dirname, '../..');
const BUILDS = join(ROOT, 'node_modules/.cache/pinned-socket');

export const COMPILE_MS = 600_000;

/** conda-forge's launchers find their files through these two variables. */
function kotlinHome() {
  const prefix = dirname(dirname(realpathSync(requireProgram('kotlinc'))));
  const [coroutines] = globSync(`${prefix}/{lib,libexec/lib,libexec/kotlin/lib}/kotlinx-coroutines-core-jvm.jar`);
  const env = {
    ...process.env,
    CONDA_PREFIX: prefix,
    JAVA_HOME: dirname(dirname(realpathSync(requireProgram('java')))),
  };
  return { coroutines, env };
}

/** Compiles the module with the bridge, once for each state of their sources. Returns the class path. */
function compile() {
  const { coroutines, env } = kotlinHome();
  const sources = globSync([`${ROOT}/modules/pinned-socket/android/src/**/*.kt`, `${__dirname}/bridge/*.kt`]).sort();
  const digest = sources.reduce((hash, path) => hash.update(readFileSync(path)), createHash('sha256')).digest('hex');
  const jar = join(BUILDS, `${digest}.jar`);
  if (!existsSync(jar)) {
    const draft = join(BUILDS, `${process.pid}.jar`);
    mkdirSync(BUILDS, { recursive: true });
    // The bridge reads each function's argument types off its class. Android 7 has about the API of Java 8.
    const flags = ['-Xlambdas=class', '-Xjdk-release=1.8', '-include-runtime', '-cp', coroutines];
    execFileSync(requireProgram('kotlinc'), [...sources, ...flags, '-d', draft], { env });
    renameSync(draft, jar);
  }
  return [jar, coroutines].join(delimiter);
}

function encode(value) {
  if (typeof value === 'number') return `n${value}`;
  if (typeof value === 'boolean') return `b${value}`;
  if (typeof value === 'string') return `s${Buffer.from(value).toString('base64')}`;
  if (ArrayBuffer.isView(value)) return `x${Buffer.from(value).toString('base64')}`;
  throw new Error(`Expo would refuse the argument ${value}`);
}

function decode([word, ...rest]) {
  const text = word.slice(1);
  switch (word[0]) {
    case 'n':
    case 'b':
      return JSON.parse(text);
    case 's':
      return Buffer.from(text, 'base64').toString();
    case 'x':
      return new Uint8Array(Buffer.from(text, 'base64'));
    case 'm':
      return Object.fromEntries(rest.flatMap((key, at) => (at % 2 ? [] : [[key, decode([rest[at + 1]])]])));
  }
}

/** The Kotlin module in a JVM of its own, whose system trusts `systemCa` alone. */
export async function startKotlinModule(systemCa?: string) {
  const dir = mkdtempSync(join(tmpdir(), 'homeshelf-jvm-'));
  const flags = ['-Xmx128m', '-Dfile.encoding=UTF-8'];
  if (systemCa) {
    const store = join(dir, 'trust.p12');
    writeFileSync(join(dir, 'ca.pem'), systemCa);
    const command = [
      '-importcert',
      '-noprompt',
      '-file',
      join(dir, 'ca.pem'),
      '-keystore',
      store,
      '-storepass',
      'public',
    ];
    execFileSync(requireProgram('keytool', 'kotlin (conda-forge)'), command, { stdio: 'pipe' });
    flags.push(`-Djavax.net.ssl.trustStore=${store}`, '-Djavax.net.ssl.trustStorePassword=public');
  }
  const jvm = spawn(requireProgram('java'), [...flags, '-cp', compile(), 'bridge.BridgeKt'], {
    stdio: ['pipe', 'pipe', 'inherit'],
    env: { ...process.env, LC_ALL: 'C.UTF-8' },
  });
  const exited = once(jvm, 'exit');
  const pending = new Map();
  const crossed = { bytes: 0 };
  let lastId = 0;

  createInterface(jvm.stdout).on('line', (line) => {
    const [id, code, ...words] = line.split(' ');
    const { resolve, reject } = pending.get(id);
    pending.delete(id);
    crossed.bytes += line.length;
    if (code === 'ok') resolve(decode(words));
    else reject(Object.assign(new Error(decode(words)), { code }));
  });

  const call = (name, values) =>
    new Promise((resolve, reject) => {
      if (jvm.stdin.writableEnded) return;
      const line = [++lastId, name, ...values.map(encode)].join(' ');
      pending.set(String(lastId), { resolve, reject });
      crossed.bytes += line.length;
      jvm.stdin.write(`${line}\n`);
    });
  const native = new Proxy(
    {},
    {
      get:
        (_, name) =>
        (...values) =>
          call(name, values),
    },
  ) as PinnedSocketCalls;
  await native.sleep(0);

  return {
    native,
    /** All that has passed between JavaScript and the module. */
    crossed,
    async stop() {
      jvm.stdin.end();
      await exited;
      rmSync(dir, { recursive: true });
    },
  };
}
