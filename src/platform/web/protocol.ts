/** What the preview's page and its Node host say to each other. */
import { IoError, type AccountServiceSetting, type IoCode } from '@/platform/types';

/** Every address of the host's own starts with this; all others belong to the app. */
export const HOST_PATH = '/_preview';
/** The id of the element in which the host hands the page its `HostSettings`. */
export const SETTINGS_ID = 'preview-settings';
/** The close code that a page gets when a newer one takes its place. */
export const REPLACED = 4001;

export interface HostSettings {
  /** Sent as the WebSocket's subprotocol, or in a header. */
  token: string;
  /** Followed by a percent-encoded path, this is the URL of a file. */
  fileUrl: string;
  cacheDir: string;
  dataDir: string;
  accountService: AccountServiceSetting | null;
}

/** The calls that are passed on as they are, each with the positions of those arguments that are paths. */
export const FORWARDED = {
  sockets: { connect: [], listen: [], accept: [], read: [], write: [], readToFile: [1], writeFromFile: [1], close: [] },
  files: {
    makeFolder: [0],
    list: [0],
    stat: [0],
    read: [0],
    write: [0],
    copyRange: [0, 3],
    importFile: [0, 1],
    move: [0, 1],
    remove: [0],
    sha256: [0],
    freeBytes: [],
  },
  keyValues: { keys: [], getMany: [], setMany: [] },
  secrets: { get: [], set: [], remove: [] },
  network: { type: [] },
  lifecycle: { openSystemSettings: [] },
  photos: { access: [], requestAccess: [], list: [], originals: [] },
  background: { setScheduled: [] },
} satisfies Record<string, Record<string, number[]>>;

export type Service = keyof typeof FORWARDED;
export type Topic = 'network' | 'lifecycle' | 'share' | 'discovery';

export interface HostCalls {
  invoke(service: Service, method: string, args: unknown[]): Promise<unknown>;
  subscribe(id: number, topic: Topic): void;
  unsubscribe(id: number): void;
  /** Returns the path of the receiver's copy. */
  shareOut(path: string, mime: string): Promise<string>;
}

export interface PageCalls {
  notify(id: number, value: unknown): void;
  runInBackground(): Promise<void>;
}

interface Marked {
  $bytes?: [start: number, length: number];
  $error?: { code: IoCode | null; message: string };
}

/** A frame is the length of a JSON text, that text, then the byte arrays that it points into. */
function serialize(message: unknown): Uint8Array {
  const arrays: Uint8Array[] = [];
  let total = 0;
  const json = JSON.stringify(message, (_key, value: unknown): Marked | unknown => {
    if (value instanceof Error) {
      return { $error: { code: value instanceof IoError ? value.code : null, message: value.message } };
    }
    if (!(value instanceof Uint8Array)) return value;
    arrays.push(value);
    total += value.length;
    return { $bytes: [total - value.length, value.length] };
  });
  const text = new TextEncoder().encode(json);
  const frame = new Uint8Array(4 + text.length + total);
  new DataView(frame.buffer).setUint32(0, text.length);
  let at = 4;
  for (const part of [text, ...arrays]) {
    frame.set(part, at);
    at += part.length;
  }
  return frame;
}

function deserialize(frame: ArrayBuffer): unknown {
  const textLength = new DataView(frame).getUint32(0);
  const json = new TextDecoder().decode(new Uint8Array(frame, 4, textLength));
  return JSON.parse(json, (_key, value: Marked | null) => {
    if (value?.$bytes) return new Uint8Array(frame, 4 + textLength + value.$bytes[0], value.$bytes[1]);
    if (!value?.$error) return value;
    const { code, message } = value.$error;
    return code ? new IoError(code, message) : new Error(message);
  });
}

/** Calls such as `accept` block for as long as they like, so there is no timeout. */
export const RPC_OPTIONS = { serialize, deserialize, timeout: -1 };
