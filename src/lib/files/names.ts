import { AppError } from '@/lib/errors';

/** Starts the names of staged uploads and probes, which listings hide. Not a dot: nginx would never list them for clean-up. */
export const SCRATCH_PREFIX = '~homeshelf-';

const MAX_LENGTH = 255;
const MAX_EXTENSION_LENGTH = 16;
const RESERVED = '/\\:*?"<>|';

function utf8Length(text: string): number {
  let bytes = 0;
  for (const character of text) {
    const code = character.codePointAt(0) ?? 0;
    bytes += code < 0x80 ? 1 : code < 0x800 ? 2 : code < 0x10000 ? 3 : 4;
  }
  return bytes;
}

/** A control character, or half of a surrogate pair. */
function isUnprintable(character: string): boolean {
  const code = character.codePointAt(0) ?? 0;
  return code < 0x20 || (code >= 0x7f && code < 0xa0) || (code >= 0xd800 && code < 0xe000);
}

function faultOf(name: string): string | null {
  if (name === '') return 'Enter a name.';
  if (name === '.' || name === '..') return `"${name}" can't be used as a name.`;
  if (name.startsWith(SCRATCH_PREFIX)) return `A name can't start with "${SCRATCH_PREFIX}".`;
  const characters = Array.from(name.slice(0, 2 * (MAX_LENGTH + 1)));
  if (characters.length > MAX_LENGTH) return `A name can have at most ${MAX_LENGTH} characters.`;
  if (characters.some((character) => RESERVED.includes(character))) {
    return `A name can't contain ${Array.from(RESERVED).join(' ')}`;
  }
  if (characters.some(isUnprintable)) return "A name can't contain control characters.";
  if (utf8Length(name) > MAX_LENGTH) return `This name is too long: the device allows ${MAX_LENGTH} bytes.`;
  return null;
}

/** Returns a typed name without its outer spaces, or throws `invalid-input` naming the fault. */
export function checkName(name: string): string {
  const trimmed = name.trim();
  const fault = faultOf(trimmed);
  if (fault) throw new AppError('invalid-input', fault);
  return trimmed;
}

/** `a.jpg` for 0, then `a-1.jpg`, `a-2.jpg`. The stem is cut where the whole would be too long. */
export function numberedName(name: string, number: number): string {
  const dot = name.lastIndexOf('.');
  const split = dot > 0 && name.length - dot <= MAX_EXTENSION_LENGTH ? dot : name.length;
  const ending = (number > 0 ? `-${number}` : '') + name.slice(split);
  let room = MAX_LENGTH - utf8Length(ending);
  let stem = '';
  for (const character of name.slice(0, split)) {
    room -= utf8Length(character);
    if (room < 0) break;
    stem += character;
  }
  return stem + ending;
}

/** Mends a name that nobody typed, such as a shared file's, so that it passes `checkName`. */
export function safeName(name: string): string {
  const mended = Array.from(name.trim(), (character) =>
    RESERVED.includes(character) || isUnprintable(character) ? '_' : character,
  ).join('');
  const short = numberedName(mended.startsWith(SCRATCH_PREFIX) ? `_${mended.slice(1)}` : mended, 0).trim();
  return short === '' || short === '.' || short === '..' ? 'Untitled' : short;
}
