import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { filesOver } from '@/platform/phone/calls';
import type { Sockets } from '@/platform/types';

import type { Identity } from '../../tools/stand-in/certificates';

/** An implementation under test. Its system trusts `authority`. */
export interface Subject {
  sockets: Sockets;
  files: ReturnType<typeof filesOver>;
  authority: Identity;
}

export const PAST_4_GIB = 2 ** 32 + 5;

export const bytesOf = (text) => new Uint8Array(Buffer.from(text));
export const textOf = (bytes) => Buffer.from(bytes).toString();

/** The call's error code, or `resolved`. */
export const outcomeOf = (call) =>
  call.then(
    () => 'resolved',
    (error) => (error.name === 'IoError' ? error.code : error),
  );

/** Gives each test an empty folder, and returns a maker of paths in it. */
export function scratchFolder() {
  let dir;
  beforeEach(() => void (dir = mkdtempSync(join(tmpdir(), 'homeshelf-contract-'))));
  afterEach(() => rmSync(dir, { recursive: true, force: true }));
  return (name = '') => join(dir, name);
}
