import { closeSync, constants, fstatSync, openSync, writeSync, writevSync } from 'node:fs';

import { IoError, type IoCode } from '@/platform/types';

import type { Conditions } from './conditions';

const CODES: Record<string, IoCode> = {
  ENOENT: 'file-missing',
  ENOTDIR: 'file-missing',
  ENOSPC: 'disk-full',
  EDQUOT: 'disk-full',
};

export function toFileError(error: unknown): IoError {
  if (error instanceof IoError) return error;
  const { code, message } = error as NodeJS.ErrnoException;
  return new IoError(CODES[code ?? ''] ?? 'io', message);
}

/** Opens a file that must hold at least `size` bytes. The caller closes it. */
export function openHolding(path: string, size: number, flags: number = constants.O_RDONLY): number {
  const file = openSync(path, flags);
  if (fstatSync(file).size >= size) return file;
  closeSync(file);
  throw new IoError('file-missing', `The file is shorter than ${size} bytes: ${path}`);
}

/**
 * Writes in place: creates at offset 0, never truncates, never leaves a hole. Returns the count.
 * It is synchronous because a write to the page cache costs less than a trip through the thread pool.
 */
export function writeAt(conditions: Conditions, path: string, offset: number, chunks: Uint8Array[]): number {
  const length = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
  const file = openHolding(path, offset, constants.O_WRONLY | (offset === 0 ? constants.O_CREAT : 0));
  try {
    conditions.claimDisk(length);
    let written = length > 0 ? writevSync(file, chunks, offset) : 0;
    // A short write means that the disk is filling up: the next one names the cause.
    while (written < length) {
      written += writeSync(file, Buffer.concat(chunks), written, length - written, offset + written);
    }
    return length;
  } finally {
    closeSync(file);
  }
}
