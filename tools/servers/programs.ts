import { accessSync, constants } from 'node:fs';
import { delimiter, join } from 'node:path';

/** Debian keeps servers here, off an ordinary user's PATH. */
const SERVER_FOLDER = '/usr/sbin';

const PACKAGES: Record<string, string> = {
  apache2: 'apache2 (Debian)',
  nginx: 'nginx-extras (Debian)',
  minidlnad: 'minidlna (Debian)',
  ffmpeg: 'ffmpeg (Debian)',
  ffprobe: 'ffmpeg (Debian)',
  chromium: 'chromium (Debian)',
  unshare: 'util-linux (Debian)',
  nsenter: 'util-linux (Debian)',
  ip: 'iproute2 (Debian)',
  rclone: 'rclone (conda-forge)',
  kotlinc: 'kotlin (conda-forge)',
  java: 'kotlin (conda-forge)',
  ktlint: 'ktlint (conda-forge)',
};

function isExecutable(path: string): boolean {
  try {
    accessSync(path, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

/** The program's full path. Throws, naming the package to install, where it is missing. */
export function requireProgram(program: string, packageName: string = PACKAGES[program] ?? program): string {
  const folders = [...(process.env.PATH ?? '').split(delimiter), SERVER_FOLDER];
  const found = folders.map((folder) => join(folder, program)).find(isExecutable);
  if (!found) throw new Error(`${program} was not found on PATH. Install the package ${packageName}.`);
  return found;
}
