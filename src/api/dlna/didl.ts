import { childNamed, parseXml, type XmlElement } from '@/api/xml';
import type { Kind } from '@/lib/entry';
import { pathOfUrl } from '@/lib/net/address';
import { percentDecode, percentEncode } from '@/lib/net/percent';

export interface MediaItem {
  id: string;
  title: string;
  kind: Kind;
  sizeBytes: number | null;
  /** A request target. It is good only until the server rebuilds its index, so it is never stored. */
  thumbnail: string | null;
}

const ITEM_CLASS = /^\s*object\.item\.(image|video|audio)Item/;

/**
 * Keeps the path and query of a URL that a media server gave, to be sent to its HTTPS address.
 * Null where it is blank, or would lead out of that address.
 */
export function targetOfUrl(url: string): string | null {
  const target = pathOfUrl(url.trim())
    .replace(/^\/+|#[^]*$/g, '')
    .replace(/[^!-~]+/g, percentEncode);
  const path = percentDecode(target.split('?', 1)[0] as string);
  return target === '' || /(^|[/\\])\.\.([/\\;]|$)/.test(path) ? null : target;
}

function readItem(element: XmlElement): MediaItem {
  const resources = element.children.filter(({ name }) => name === 'res');
  const small = resources.find(({ attributes }) => attributes.get('protocolInfo')?.includes('JPEG_TN'));
  // The file itself comes first; the others are scaled copies.
  const size = resources[0]?.attributes.get('size')?.trim();
  const itemKind = ITEM_CLASS.exec(childNamed(element, 'class')?.text ?? '')?.[1] as Kind | undefined;
  return {
    id: element.attributes.get('id') ?? '',
    title: childNamed(element, 'title')?.text ?? '',
    kind: element.name === 'container' ? 'folder' : (itemKind ?? 'other'),
    sizeBytes: size && /^\d+$/.test(size) ? Number(size) : null,
    thumbnail: targetOfUrl((small ?? childNamed(element, 'albumArtURI'))?.text ?? ''),
  };
}

/** The containers and items of a DIDL-Lite document, in its order. */
export function readDidl(didl: string): MediaItem[] {
  if (didl.trim() === '') return [];
  return parseXml(didl.trim())
    .children.filter(({ name }) => name === 'item' || name === 'container')
    .map(readItem);
}
