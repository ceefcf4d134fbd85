import mime from 'mime';

export type Kind = 'folder' | 'image' | 'video' | 'audio' | 'document' | 'other';

/** One user of one device. Nothing stored is shared between logins. */
export interface Login {
  deviceId: string;
  user: string;
}

/** `path` is decoded, starts with a slash and ends without one; the root is `/`. */
export interface Place extends Login {
  path: string;
}

export interface Version {
  /** Null for a folder, or where the device does not say. */
  sizeBytes: number | null;
  /** Milliseconds since 1970. */
  modifiedAt: number | null;
  /** Without quotes or a `W/` prefix. */
  etag: string | null;
}

export interface Entry extends Place, Version {
  name: string;
  kind: Kind;
  mime: string;
}

export interface FileType {
  kind: Kind;
  mime: string;
}

export const FOLDER_TYPE: FileType = { kind: 'folder', mime: 'inode/directory' };

const DOCUMENT_MIME =
  /^text\/|pdf$|msword|ms-(excel|powerpoint|word)|officedocument|opendocument|vnd\.apple\.(pages|numbers|keynote)|rtf$|epub/;
const PLAYLIST_MIME = /mpegurl|scpls/;
const typesByExtension = new Map<string, FileType>();

function kindOf(type: string): Kind {
  if (PLAYLIST_MIME.test(type)) return 'other';
  const family = type.slice(0, type.indexOf('/'));
  if (family === 'image' || family === 'video' || family === 'audio') return family;
  return DOCUMENT_MIME.test(type) ? 'document' : 'other';
}

/** Lower-case and without the dot. Empty unless it is short and plain, so it is safe in a path or a URL. */
export function extensionOf(name: string): string {
  const dot = name.lastIndexOf('.');
  const extension = dot < 0 ? '' : name.slice(dot + 1).toLowerCase();
  return /^[a-z0-9]{1,10}$/.test(extension) ? extension : '';
}

/** Goes by the name, since devices often serve everything as octet-stream. */
export function typeOfFile(name: string): FileType {
  const suffix = name.slice(name.lastIndexOf('.'));
  let type = typesByExtension.get(suffix);
  if (!type) {
    const found = mime.getType(extensionOf(name)) ?? 'application/octet-stream';
    type = { kind: kindOf(found), mime: found };
    typesByExtension.set(suffix, type);
  }
  return type;
}

export function nameOf(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function parentOf(path: string): string {
  return path.slice(0, path.lastIndexOf('/')) || '/';
}

export function childOf(folder: string, name: string): string {
  return folder === '/' ? `/${name}` : `${folder}/${name}`;
}

/** True for the folder itself and for everything below it. */
export function isWithin(path: string, folder: string): boolean {
  return folder === '/' || path === folder || (path.startsWith(folder) && path[folder.length] === '/');
}

export function fileEntry({ deviceId, user, path }: Place, { sizeBytes, modifiedAt, etag }: Version): Entry {
  const name = nameOf(path);
  return { deviceId, user, path, name, ...typeOfFile(name), sizeBytes, modifiedAt, etag };
}

/** No id or user name holds a line break, so two places never share a key. */
export function placeKey(place: Place): string {
  return `${place.deviceId}\n${place.user}\n${place.path}`;
}

export function sameLogin(a: Login, b: Login): boolean {
  return a.deviceId === b.deviceId && a.user === b.user;
}

export function sameVersion(a: Version, b: Version): boolean {
  return (
    a.modifiedAt === b.modifiedAt &&
    (a.sizeBytes === null || b.sizeBytes === null || a.sizeBytes === b.sizeBytes) &&
    (a.etag === null || b.etag === null || a.etag === b.etag)
  );
}

/** With neither a date nor an ETag, nothing tells one version from the next. */
export function isVersioned(version: Version): boolean {
  return version.modifiedAt !== null || version.etag !== null;
}

export function isStreamed(entry: Pick<Entry, 'kind'>): boolean {
  return entry.kind === 'video' || entry.kind === 'audio';
}
