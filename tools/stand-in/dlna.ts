import fs from 'node:fs';
import { extname } from 'node:path';
import { text } from 'node:stream/consumers';

import { load as readExif } from 'exifreader';

import { childOf, isWithin, nameOf, typeOfFile } from '@/lib/entry';

import { escapeXml, sendStatus, sendXml, type Exchange } from './exchange';

export const DLNA_BASE = '/dlna/';

const SERVICE = 'urn:schemas-upnp-org:service:ContentDirectory:1';
const CONTROL_PATH = '/ctl/ContentDir';
const FOLDERS_ID = '64';
/** As with minidlna, URLs name a plain-HTTP origin that a client must replace. This one never resolves. */
const ORIGIN = 'http://media.invalid:8200';
const CLASSES: Record<string, string> = { image: 'imageItem.photo', video: 'videoItem', audio: 'audioItem.musicTrack' };

const DESCRIPTION =
  '<root xmlns="urn:schemas-upnp-org:device-1-0"><specVersion><major>1</major><minor>0</minor></specVersion><device>' +
  '<deviceType>urn:schemas-upnp-org:device:MediaServer:1</deviceType><friendlyName>Stand-in</friendlyName>' +
  `<serviceList><service><serviceType>${SERVICE}</serviceType><serviceId>urn:upnp-org:serviceId:ContentDirectory</serviceId>` +
  `<controlURL>${CONTROL_PATH}</controlURL></service></serviceList></device></root>`;

function envelope(body: string): string {
  return `<s:Envelope xmlns:s="http://schemas.xmlsoap.org/soap/envelope/"><s:Body>${body}</s:Body></s:Envelope>`;
}

const NO_SUCH_OBJECT = envelope(
  '<s:Fault><faultcode>s:Client</faultcode><faultstring>UPnPError</faultstring><detail>' +
    '<UPnPError xmlns="urn:schemas-upnp-org:control-1-0"><errorCode>701</errorCode>' +
    '<errorDescription>No such object</errorDescription></UPnPError></detail></s:Fault>',
);

function container(id: string, parentId: string, title: string): string {
  return (
    `<container id="${id}" parentID="${parentId}" restricted="1"><dc:title>${escapeXml(title)}</dc:title>` +
    '<upnp:class>object.container.storageFolder</upnp:class></container>'
  );
}

function isIndexed(name: string): boolean {
  const { kind, mime } = typeOfFile(name);
  return kind === 'video' || kind === 'audio' || mime === 'image/jpeg';
}

/** A photo's embedded thumbnail, or the photo itself where it has none. */
function thumbnailOf(photo: Buffer): Buffer {
  try {
    const embedded = readExif(photo).Thumbnail?.image;
    return embedded ? Buffer.from(embedded as ArrayBuffer) : photo;
  } catch {
    return photo;
  }
}

/** A ContentDirectory with minidlna's folder view. Like minidlna, it knows nothing of users' permissions. */
export class MediaServer {
  private paths: string[] = [];
  private numbers = new Map<string, number>();

  /** Numbers every known object anew, so that an old URL serves another picture. */
  rebuild(): void {
    this.paths.reverse();
    this.numbers = new Map(this.paths.map((path, number) => [path, number]));
  }

  async serve(exchange: Exchange): Promise<void> {
    const { response, logged, tree } = exchange;
    if (logged.path === '/rootDesc.xml') return sendXml(exchange, 200, DESCRIPTION);
    if (logged.path === CONTROL_PATH && logged.method === 'POST') return this.browse(exchange);

    const [, source, number] = /^\/(Thumbnails|AlbumArt)\/(\d+)\.jpg$/.exec(logged.path) ?? [];
    const path = this.paths[Number(number)];
    const file = path && (source === 'AlbumArt' ? tree.artPath(path) : tree.diskPath(path));
    if (!file || !fs.statSync(file, { throwIfNoEntry: false })?.isFile()) return sendStatus(response, 404);
    const jpeg = thumbnailOf(fs.readFileSync(file));
    response.writeHead(200, { 'Content-Type': 'image/jpeg', 'Content-Length': jpeg.length }).end(jpeg);
  }

  private numberOf(path: string): number {
    const number = this.numbers.get(path) ?? this.paths.push(path) - 1;
    this.numbers.set(path, number);
    return number;
  }

  private describe({ tree }: Exchange, path: string, parentId: string): string {
    const [name, number, stats] = [nameOf(path), this.numberOf(path), tree.stat(path)];
    const id = `${parentId}$${number}`;
    if (stats?.isDirectory()) return container(id, parentId, name);

    const { kind, mime } = typeOfFile(name);
    const art = fs.existsSync(tree.artPath(path)) && `${ORIGIN}/AlbumArt/${number}.jpg`;
    const url = kind === 'image' ? `${ORIGIN}/Thumbnails/${number}.jpg` : art;
    const picture =
      kind === 'audio'
        ? `<upnp:albumArtURI dlna:profileID="JPEG_TN">${url}</upnp:albumArtURI>`
        : `<res protocolInfo="http-get:*:image/jpeg:DLNA.ORG_PN=JPEG_TN">${url}</res>`;
    return (
      `<item id="${id}" parentID="${parentId}" restricted="1">` +
      `<dc:title>${escapeXml(name.slice(0, name.lastIndexOf('.')))}</dc:title><upnp:class>object.item.${CLASSES[kind]}</upnp:class>` +
      `<res size="${stats?.size}" protocolInfo="http-get:*:${mime}:*">${ORIGIN}/MediaItems/${number}${extname(name)}</res>` +
      `${url ? picture : ''}</item>`
    );
  }

  /** Each child as a function, so that only the page asked for is described. Null for an unknown id. */
  private children(exchange: Exchange, id: string): (() => string)[] | null {
    if (id === '0') return [() => container(FOLDERS_ID, id, 'Browse Folders')];
    const { tree, behaviour } = exchange;
    const isShared = (path: string): boolean => ![...behaviour.dlnaOff, '/home'].some((off) => isWithin(path, off));
    const folder = id === FOLDERS_ID ? '/' : this.paths[Number(/^64.*\$(\d+)$/.exec(id)?.[1])];
    if (!folder || !isShared(folder) || !tree.stat(folder)?.isDirectory()) return null;
    return tree
      .names(folder)
      .map((name) => childOf(folder, name))
      .filter((path) => isShared(path) && (isIndexed(nameOf(path)) || tree.stat(path)?.isDirectory()))
      .map((path) => () => this.describe(exchange, path, id));
  }

  private async browse(exchange: Exchange): Promise<void> {
    const soap = await text(exchange.request);
    const argument = (name: string): string => new RegExp(`<${name}>([^<]*)<`).exec(soap)?.[1] ?? '';
    const children = this.children(exchange, argument('ObjectID'));
    if (!children) return sendXml(exchange, 500, NO_SUCH_OBJECT);

    const start = Number(argument('StartingIndex'));
    const count = Math.min(Number(argument('RequestedCount')) || Infinity, exchange.behaviour.dlnaPageSize);
    const page = children.slice(start, start + count).map((describe) => describe());
    const didl =
      '<DIDL-Lite xmlns:dc="http://purl.org/dc/elements/1.1/" xmlns:upnp="urn:schemas-upnp-org:metadata-1-0/upnp/" ' +
      `xmlns="urn:schemas-upnp-org:metadata-1-0/DIDL-Lite/" xmlns:dlna="urn:schemas-dlna-org:metadata-1-0/">\n${page.join('')}</DIDL-Lite>`;
    const reply =
      `<u:BrowseResponse xmlns:u="${SERVICE}"><Result>${escapeXml(didl)}</Result><NumberReturned>${page.length}</NumberReturned>` +
      `<TotalMatches>${children.length}</TotalMatches><UpdateID>1</UpdateID></u:BrowseResponse>`;
    await sendXml(exchange, 200, envelope(reply));
  }
}
