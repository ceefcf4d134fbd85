import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { ensureBundle } from './preview/bundle';
import { sampleFile, startDemo } from './preview/demo-phone';
import { ACCOUNTS } from './stand-in/account';

const CAMERA_ROLL = ['alpine-dawn.jpg', 'desert-dunes.jpg', 'moonlit-pines.jpg'];

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { port: { type: 'string', default: '0' }, data: { type: 'string' } } });
  const port = Number(values.port);
  if (!Number.isInteger(port) || port < 0 || port > 65_535) throw new Error('--port takes a number up to 65535.');

  const bundle = await ensureBundle(() =>
    console.log('Building the app for the browser. This takes a minute or two, once.'),
  );
  const dir = values.data ?? mkdtempSync(join(tmpdir(), 'homeshelf-demo-'));
  if (!values.data) process.once('exit', () => rmSync(dir, { recursive: true, force: true }));

  const notes = [
    `Account:        ${ACCOUNTS.owner.email} / ${ACCOUNTS.owner.password}`,
    `Device login:   owner / ${ACCOUNTS.owner.password}`,
    `Second user:    member / ${ACCOUNTS.member.password}`,
  ];
  const { preview, local, close } = await startDemo({ bundle, dir, port, notes });
  notes.push(`Device address: ${local.address}`);
  CAMERA_ROLL.forEach((name, index) =>
    preview.simulate.photos.add({ name: `IMG_000${index + 1}.JPG`, bytes: sampleFile(name) }),
  );

  console.log(`\nHomeshelf is at ${preview.url}`);
  console.log(`With controls for the simulated phone: ${preview.controlsUrl}\n`);
  console.log(`${notes.join('\n')}\n\nPress Ctrl+C to stop.`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void close().then(() => process.exit()));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
