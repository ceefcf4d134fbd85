import { AppError } from '@/lib/errors';

/** Bytes that are not UTF-8 are held as private-use characters, so that such a name goes back byte for byte. */
const RAW_BYTE_BASE = 0x10fe00;
const RAW_BYTE = /(\udbff[\ude80-\udeff])/;
const ESCAPED_CHARACTER =
  /%[cd][\da-f]%[89ab][\da-f]|%e[\da-f](?:%[89ab][\da-f]){2}|%f[0-4](?:%[89ab][\da-f]){3}|%[\da-f]{2}/gi;

function decodeCharacter(escaped: string): string {
  try {
    return decodeURIComponent(escaped);
  } catch {
    return escaped.replace(/%(..)/g, (_, hex: string) => String.fromCodePoint(RAW_BYTE_BASE + parseInt(hex, 16)));
  }
}

/** Never fails: a stray `%` stays as it is. */
export function percentDecode(text: string): string {
  if (!text.includes('%')) return text;
  try {
    return decodeURIComponent(text);
  } catch {
    return text.replace(ESCAPED_CHARACTER, decodeCharacter);
  }
}

/** Encodes one segment of a path. */
export function percentEncode(segment: string): string {
  try {
    return segment
      .split(RAW_BYTE)
      .map((part, index) =>
        index % 2 ? `%${(part.codePointAt(0)! - RAW_BYTE_BASE).toString(16).toUpperCase()}` : encodeURIComponent(part),
      )
      .join('');
  } catch {
    throw new AppError('invalid-input', 'This name holds a broken character.');
  }
}
