import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createNodePlatform } from '../../tools/node/platform';
import { makeAuthority } from '../../tools/stand-in/certificates';
import { describeIoContract } from '../contract';

let dir, platform, authority;

beforeAll(async () => {
  dir = mkdtempSync(join(tmpdir(), 'homeshelf-twin-'));
  authority = await makeAuthority();
  platform = createNodePlatform({ dir, systemCa: authority.cert });
});

afterAll(async () => {
  await platform.close();
  rmSync(dir, { recursive: true });
});

describeIoContract(() => ({ sockets: platform.sockets, files: platform.files, authority }));
