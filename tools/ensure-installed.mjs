// Runs before anything is installed, so it imports only from Node 20 itself.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const root = new URL('..', import.meta.url);

function packagesIn(lockFile) {
  const url = new URL(lockFile, root);
  return existsSync(url) ? JSON.parse(readFileSync(url, 'utf8')).packages : {};
}

// npm writes its own record of node_modules last, so a broken-off install has none.
const installed = packagesIn('node_modules/.package-lock.json');
const isStale = Object.entries(packagesIn('package-lock.json')).some(([path, wanted]) => {
  if (path === '') return false;
  // Optional packages include those for other systems.
  return installed[path] ? installed[path].version !== wanted.version : !wanted.optional && !wanted.devOptional;
});

// An archive made by `npm pack` has no lock file.
const isLocked = existsSync(new URL('package-lock.json', root));

if (isStale || !isLocked) {
  const command = isLocked ? 'npm ci' : 'npm install';
  console.error(`Installing dependencies with "${command}". This takes a few minutes, once.`);
  const { status } = spawnSync(`${command} --include=dev --no-audit --no-fund`, {
    cwd: fileURLToPath(root),
    stdio: ['ignore', 2, 2],
    shell: true,
  });
  if (status !== 0) process.exit(status ?? 1);
}

// On Linux the install brings Node 24, on which npm scripts then run.
if (Number.parseInt(process.versions.node, 10) < 22 && !existsSync(new URL('node_modules/.bin/node', root))) {
  console.error(`Expo needs Node 22 or later, and this is Node ${process.versions.node}. See .nvmrc.`);
  process.exit(1);
}
