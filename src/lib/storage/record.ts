import { AppError } from '@/lib/errors';
import type { KeyValues } from '@/platform/types';

/** The version of everything stored: records, tables and file layout. */
const FORMAT_VERSION = 1;

export async function readRecord<T>(keyValues: KeyValues, key: string): Promise<T | null> {
  const [value] = await keyValues.getMany([key]);
  try {
    return value ? (JSON.parse(value) as T) : null;
  } catch {
    // A damaged record counts as absent: it must not keep the app from starting.
    return null;
  }
}

export function writeRecord(keyValues: KeyValues, key: string, value: unknown): Promise<void> {
  return keyValues.setMany([[key, value === null ? null : JSON.stringify(value)]]);
}

/** Stamps new storage with the format version, and refuses that of a later release untouched. */
export async function checkFormat(keyValues: KeyValues): Promise<void> {
  const version = await readRecord<number>(keyValues, 'format');
  if (version === null) await writeRecord(keyValues, 'format', FORMAT_VERSION);
  else if (version > FORMAT_VERSION) throw new AppError('newer-data');
}
