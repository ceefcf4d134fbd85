// The part of expo-file-system that the app uses, on real files. The package's own mock keeps files in memory.
import { existsSync, statSync } from 'node:fs';
import { copyFile } from 'node:fs/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { home, phone, twin } from './system';

export const Paths = {
  cache: { uri: `${pathToFileURL(home).href}/cache/` },
  document: { uri: `${pathToFileURL(home).href}/data/` },
  get availableDiskSpace() {
    return phone.freeBytes;
  },
};

export class File {
  path: string;

  constructor(uri) {
    if (/[ [\]|#?]/.test(uri)) throw new Error(`Android's URI parser refuses ${uri}`);
    this.path = fileURLToPath(phone.providers.get(uri) ?? uri);
  }
  get exists() {
    return existsSync(this.path);
  }
  get size() {
    return statSync(this.path).size;
  }
  async copy(target) {
    await copyFile(this.path, target.path);
    if (this.size > phone.freeBytes) throw new Error('Unable to copy');
  }
  async digest(algorithm) {
    if (algorithm !== 'SHA-256') throw new Error(`Unsupported: ${algorithm}`);
    return twin.files.sha256(this.path);
  }
}
