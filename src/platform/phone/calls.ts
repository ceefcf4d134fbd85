import { IoError, type FileFacts, type Files, type Handle, type IoCode, type Sockets } from '@/platform/types';

/** What `modules/pinned-socket` exports. Values are kept plain: no nulls, and no lists of objects. */
export interface PinnedSocketCalls
  extends Omit<Sockets, 'connect'>, Pick<Files, 'makeFolder' | 'copyRange' | 'move' | 'remove'> {
  /** An empty pin matches nothing. The handle is 0 where the certificate was refused. */
  connect(
    host: string,
    port: number,
    pin: string,
    allowSystem: boolean,
    timeoutMs: number,
  ): Promise<{ handle: Handle; fingerprint: string; systemTrusted: boolean }>;
  sleep(ms: number): Promise<void>;
  /** `name/size/modified/` for each child, with a size of -1 for a folder. */
  list(folder: string): Promise<string>;
  /** The same for one path. Empty where it is missing. */
  describe(path: string): Promise<string>;
  readFile: Files['read'];
  writeFile: Files['write'];
  /** iOS only. Android's manifest keeps all app data out of backups. */
  excludeFromBackup?(path: string): Promise<void>;
}

type NativeFiles = Pick<Files, 'makeFolder' | 'list' | 'stat' | 'read' | 'write' | 'copyRange' | 'move' | 'remove'>;

const CODES: IoCode[] = [
  'timeout',
  'unreachable',
  'not-tls',
  'local-network-denied',
  'closed',
  'disk-full',
  'file-missing',
];

function rethrow(error: Error & { code?: string }): never {
  throw new IoError(CODES.find((code) => code === error.code) ?? 'io', error.message);
}

function parseFacts(text: string): FileFacts[] {
  const fields = text.split('/');
  const facts: FileFacts[] = [];
  for (let at = 0; at + 3 < fields.length; at += 3) {
    const size = Number(fields[at + 1]);
    facts.push({
      name: fields[at]!,
      sizeBytes: Math.max(size, 0),
      modifiedAt: Number(fields[at + 2]),
      isFolder: size < 0,
    });
  }
  return facts;
}

export function socketsOver(native: PinnedSocketCalls): Sockets {
  return {
    async connect(host, port, trust, timeoutMs) {
      const result = await native.connect(host, port, trust.pin ?? '', trust.system, timeoutMs).catch(rethrow);
      return { ...result, handle: result.handle || null };
    },
    listen: (port) => native.listen(port).catch(rethrow),
    accept: (listener) => native.accept(listener).catch(rethrow),
    read: (handle, maxBytes, timeoutMs) => native.read(handle, maxBytes, timeoutMs).catch(rethrow),
    write: (handle, bytes, timeoutMs) => native.write(handle, bytes, timeoutMs).catch(rethrow),
    readToFile: (handle, path, offset, length, timeoutMs) =>
      native.readToFile(handle, path, offset, length, timeoutMs).catch(rethrow),
    writeFromFile: (handle, path, offset, length, timeoutMs) =>
      native.writeFromFile(handle, path, offset, length, timeoutMs).catch(rethrow),
    close: (handle) => native.close(handle).catch(rethrow),
  };
}

/** The file calls that expo-file-system makes only on the JavaScript thread, or not by the rules of `Files`. */
export function filesOver(native: PinnedSocketCalls): NativeFiles {
  return {
    makeFolder: (path) => native.makeFolder(path).catch(rethrow),
    list: (folder) => native.list(folder).then(parseFacts, rethrow),
    stat: (path) => native.describe(path).then((text) => parseFacts(text)[0] ?? null, rethrow),
    read: (path, offset, length) => native.readFile(path, offset, length).catch(rethrow),
    write: (path, offset, bytes) => native.writeFile(path, offset, bytes).catch(rethrow),
    copyRange: (from, fromOffset, length, to, toOffset) =>
      native.copyRange(from, fromOffset, length, to, toOffset).catch(rethrow),
    move: (from, to) => native.move(from, to).catch(rethrow),
    remove: (path) => native.remove(path).catch(rethrow),
  };
}
