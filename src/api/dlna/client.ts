import { strFromU8, strToU8 } from 'fflate';
import PQueue from 'p-queue';

import { readDidl, targetOfUrl, type MediaItem } from '@/api/dlna/didl';
import { childNamed, escapeXml, firstNamed, parseXml, type XmlElement } from '@/api/xml';
import { AppError } from '@/lib/errors';
import type { Connection, HttpReply, HttpRequest } from '@/lib/net/types';

const MAX_REPLY_BYTES = 8_000_000;
const MAX_PICTURE_BYTES = 2_000_000;
const MAX_FOLDER_ITEMS = 200_000;
const BROWSES_AT_ONCE = 4;
const NO_SUCH_OBJECT = '701';
const GZIP = { 'Accept-Encoding': 'gzip' };

interface BrowseOptions {
  start: number;
  count: number;
  /** Others go one at a time, and after these. */
  urgent: boolean;
  titlesOnly?: boolean;
}

export interface BrowsePage {
  /** A server may return fewer than were asked for. */
  items: MediaItem[];
  total: number;
}

/** A UPnP ContentDirectory behind an HTTPS address. Once the address refuses the login, it sends nothing more. */
export interface ContentDirectory {
  /** Null where the server knows no such container. */
  browse(id: string, options: BrowseOptions): Promise<BrowsePage | null>;
  /** Null where the server has none. */
  picture(target: string): Promise<Uint8Array | null>;
  keepWarm(count: number): () => void;
}

interface Control {
  target: string;
  serviceType: string;
}

function findControl(element: XmlElement): Control | undefined {
  const serviceType = childNamed(element, 'serviceType')?.text.trim() ?? '';
  const target = targetOfUrl(childNamed(element, 'controlURL')?.text ?? '');
  if (target && /^urn:schemas-upnp-org:service:ContentDirectory:\d+$/.test(serviceType)) return { target, serviceType };
  return element.children.map(findControl).find((control) => control !== undefined);
}

function browseRequest({ target, serviceType }: Control, id: string, options: BrowseOptions): HttpRequest {
  const envelope =
    '<?xml version="1.0" encoding="utf-8"?><s:Envelope xmlns:s="http://schemas.xmlsoap.org/soap/envelope/" ' +
    `s:encodingStyle="http://schemas.xmlsoap.org/soap/encoding/"><s:Body><u:Browse xmlns:u="${serviceType}">` +
    `<ObjectID>${escapeXml(id)}</ObjectID><BrowseFlag>BrowseDirectChildren</BrowseFlag>` +
    `<Filter>${options.titlesOnly ? 'dc:title' : 'dc:title,res,res@size,upnp:albumArtURI'}</Filter>` +
    `<StartingIndex>${options.start}</StartingIndex><RequestedCount>${options.count}</RequestedCount>` +
    '<SortCriteria></SortCriteria></u:Browse></s:Body></s:Envelope>';
  const headers = { ...GZIP, 'Content-Type': 'text/xml; charset="utf-8"', SOAPAction: `"${serviceType}#Browse"` };
  return { method: 'POST', target, headers, body: strToU8(envelope) };
}

async function readXml(reply: HttpReply): Promise<XmlElement> {
  return parseXml(strFromU8(await reply.bytes(MAX_REPLY_BYTES)));
}

function readPage(envelope: XmlElement): BrowsePage | null {
  if (firstNamed(envelope, 'errorCode')?.text.trim() === NO_SUCH_OBJECT) return null;
  const result = firstNamed(envelope, 'Result');
  const total = firstNamed(envelope, 'TotalMatches')?.text.trim() ?? '';
  if (!result || !/^\d+$/.test(total)) throw new AppError('malformed');
  if (Number(total) > MAX_FOLDER_ITEMS) throw new AppError('too-large');
  return { items: readDidl(result.text), total: Number(total) };
}

export function createContentDirectory(connection: Connection): ContentDirectory {
  const browses = new PQueue({ concurrency: BROWSES_AT_ONCE });
  const searches = new PQueue({ concurrency: 1 });
  let control: Promise<Control> | null = null;
  let refused = false;

  async function send(request: HttpRequest, ...statuses: number[]): Promise<HttpReply> {
    if (refused) throw new AppError('forbidden');
    const reply = await connection.request({ ...request, repeatable: true });
    if (statuses.includes(reply.status)) return reply;
    reply.body.close();
    refused ||= reply.status === 401;
    throw new AppError(
      refused ? 'forbidden' : 'device-error',
      `The media server answered with status ${reply.status}.`,
    );
  }

  async function describe(): Promise<Control> {
    const found = findControl(await readXml(await send({ method: 'GET', target: 'rootDesc.xml', headers: GZIP }, 200)));
    if (!found) throw new AppError('malformed', 'This address does not answer as a media server.');
    return found;
  }

  async function browseNow(id: string, options: BrowseOptions): Promise<BrowsePage | null> {
    control ??= describe().catch((error: unknown) => {
      control = null;
      throw error;
    });
    // UPnP reports its errors with status 500.
    return readPage(await readXml(await send(browseRequest(await control, id, options), 200, 500)));
  }

  return {
    browse(id, options) {
      const queue = (): Promise<BrowsePage | null> =>
        browses.add(() => browseNow(id, options), { priority: options.urgent ? 1 : 0 });
      return options.urgent ? queue() : searches.add(queue);
    },
    async picture(target) {
      const reply = await send({ method: 'GET', target }, 200, 404);
      const bytes = await reply.bytes(MAX_PICTURE_BYTES);
      return reply.status === 200 ? bytes : null;
    },
    keepWarm: (count) => connection.keepWarm(count),
  };
}
