import { FOLDER_TYPE, nameOf, typeOfFile, type Entry, type Place } from '@/lib/entry';
import { AppError } from '@/lib/errors';
import { pathOfUrl } from '@/lib/net/address';
import { percentDecode } from '@/lib/net/percent';
import type { HttpReply } from '@/lib/net/types';
import { parseDate } from './dates';
import { readMultistatus, type Resource } from './multistatus';
import { errorOfStatus } from './status';
import { parseByteCount, parseEtag } from './values';

const HOUSEKEEPING = new Set([
  ...['@eaDir', '#recycle', '#snapshot', '@tmp', '@sharebin', '.SynologyWorkingDirectory'],
  ...['@Recycle', '.@__thumb', '@Recently-Snapshot', '.@upload_cache', '.@__qini'],
  ...['#Recycle', '.DAV', '.AppleDouble', '.recycle', '.zfs', 'lost+found'],
]);

function entryOf({ deviceId, user }: Place, path: string, name: string, resource: Resource): Entry {
  const isFolder = resource.isCollection || resource.href.endsWith('/');
  const { kind, mime } = isFolder ? FOLDER_TYPE : typeOfFile(name);
  return {
    deviceId,
    user,
    path,
    name,
    kind,
    mime,
    sizeBytes: isFolder ? null : parseByteCount(resource.length),
    modifiedAt: parseDate(resource.modified),
    etag: parseEtag(resource.etag),
  };
}

/** A path in a form that compares equal however a device spells it. The root is empty. */
function comparable(decoded: string): string {
  return decoded.normalize().toLowerCase().replace(/\/+/g, '/').replace(/\/$/, '');
}

const aboutOthers = (): AppError => new AppError('malformed', 'The device answered about another folder.');

/** Sorts a reply's resources by the folder that they are in, since the listed folder's own href may come anywhere. */
class ListingBuilder {
  private readonly byParent = new Map<string, Entry[]>();
  private readonly failures = new Map<Entry, number>();
  private readonly prefix: string;
  private readonly asked: string;
  private lastParent: string | null = null;
  private siblings: Entry[] = [];

  constructor(
    private readonly folder: Place,
    basePath: string,
  ) {
    this.prefix = folder.path === '/' ? '/' : `${folder.path}/`;
    this.asked = comparable(percentDecode(basePath) + folder.path);
  }

  add(resource: Resource): void {
    const href = resource.href[0] === '/' ? resource.href : pathOfUrl(resource.href);
    const end = href[href.length - 1] === '/' ? href.length - 1 : href.length;
    const nameStart = href.lastIndexOf('/', end - 1) + 1;
    const parent = href.slice(0, nameStart);
    if (parent !== this.lastParent) this.enter(parent);
    const name = percentDecode(href.slice(nameStart, end));
    const entry = entryOf(this.folder, this.prefix + name, name, resource);
    if (resource.status >= 300) this.failures.set(entry, resource.status);
    this.siblings.push(entry);
  }

  finish(): Entry[] {
    const own = this.ownPath();
    for (const [parent, entries] of this.byParent) {
      if (parent.startsWith(`${own}/`)) continue;
      for (const entry of parent === own ? entries.filter(isSelfReference) : entries) {
        if (parent !== own && comparable(`${parent}/${entry.name}`) !== own) throw aboutOthers();
        const status = this.failures.get(entry);
        // 507 here means that the device cut the listing short.
        if (status) throw status === 507 ? new AppError('too-large') : errorOfStatus(status);
        if (entry.kind !== 'folder' && !this.byParent.has(own) && entry.sizeBytes) throw new AppError('not-found');
      }
    }
    const seen = new Set<string>();
    return (this.byParent.get(own) ?? []).filter((entry) => {
      const { name } = entry;
      if (isSelfReference(entry) || name === '..' || name.includes('/') || this.failures.get(entry) === 404)
        return false;
      if (entry.kind === 'folder' && HOUSEKEEPING.has(name)) return false;
      return seen.size < seen.add(name).size;
    });
  }

  private enter(parent: string): void {
    this.lastParent = parent;
    const relativeTo = parent[0] === '/' ? '' : `${this.asked}/`;
    const key = comparable(relativeTo + percentDecode(parent.replace(/^\.\//, '')));
    this.siblings = this.byParent.get(key) ?? [];
    this.byParent.set(key, this.siblings);
  }

  /** The listed folder's path as the device has it. A proxy in front may have added or removed a prefix. */
  private ownPath(): string {
    const members = this.byParent.get(this.asked);
    // At the root, a lone folder with members of its own is the root itself, under a prefix.
    if (members && !(this.asked === '' && members.length === 1 && this.byParent.size > 1)) return this.asked;
    let top: [string, Entry[]] | undefined;
    for (const group of this.byParent) if (!top || group[0].length < top[0].length) top = group;
    if (!top) throw aboutOthers();
    const [parent, entries] = top;
    const own = entries.some(isSelfReference) ? parent : comparable(`${parent}/${entries[0]!.name}`);
    if (!own.endsWith(comparable(this.folder.path))) throw aboutOthers();
    return own;
  }
}

function isSelfReference({ name }: Entry): boolean {
  return name === '' || name === '.';
}

/** Reads the reply to a PROPFIND of depth 1. */
export async function readListing(reply: HttpReply, folder: Place): Promise<Entry[]> {
  const builder = new ListingBuilder(folder, reply.address.basePath);
  await readMultistatus(reply, (resource) => builder.add(resource));
  return builder.finish();
}

/** Reads the reply to a PROPFIND of depth 0. Should the device send more, the shortest href is the one asked for. */
export async function readResource(reply: HttpReply): Promise<Resource> {
  let own = null as Resource | null;
  await readMultistatus(reply, (resource) => {
    if (!own || resource.href.length < own.href.length) own = resource;
  });
  if (!own) throw aboutOthers();
  if (own.status >= 300) throw errorOfStatus(own.status);
  return own;
}

export async function readEntry(reply: HttpReply, place: Place): Promise<Entry> {
  return entryOf(place, place.path, nameOf(place.path), await readResource(reply));
}
