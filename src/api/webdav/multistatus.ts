import { DecodeUTF8 } from 'fflate';
import { XmlReader, type XmlHandler } from '@/api/xml-reader';
import { badXml, type Tag } from '@/api/xml-tags';
import { AppError, hasCode } from '@/lib/errors';
import { NO_BYTES } from '@/lib/net/bytes';
import { decodeBody } from '@/lib/net/decode';
import type { HttpReply } from '@/lib/net/types';

const MAX_ENTRIES = 250_000;
const MAX_REPLY_BYTES = 256 * 1024 * 1024;
const MAX_ENTRY_LENGTH = 256 * 1024;
const DAV = 'DAV:';

/** One `response` element, with the properties that the device had, as written. */
export interface Resource {
  href: string;
  /** Of the resource as a whole; 200 where only its properties have one. */
  status: number;
  isCollection: boolean;
  length: string | undefined;
  modified: string | undefined;
  etag: string | undefined;
  quotaFree: string | undefined;
  quotaUsed: string | undefined;
}

const blank = (): Resource => ({
  href: '',
  status: 200,
  isCollection: false,
  length: undefined,
  modified: undefined,
  etag: undefined,
  quotaFree: undefined,
  quotaUsed: undefined,
});

function statusOf(line: string): number {
  if (line === 'HTTP/1.1 200 OK') return 200;
  const code = /\b\d{3}\b/.exec(line);
  if (!code) throw badXml();
  return Number(code[0]);
}

class MultistatusHandler implements XmlHandler {
  count = 0;
  started = false;
  private resource = blank();
  /** The resource as it was before the open `propstat`, whose status may come first or last. */
  private before = this.resource;
  private propertyStatus = 200;
  /** One response may give a status for several resources. */
  private readonly earlierHrefs: string[] = [];
  /** The depth of the element that is being passed over. */
  private skipping = Infinity;

  constructor(private readonly onResource: (resource: Resource) => void) {}

  open(tag: Tag, depth: number): void {
    if (depth > this.skipping) return;
    if (depth === 0) {
      if (tag.namespace !== DAV || tag.name !== 'multistatus') throw badXml();
      this.started = true;
    } else if (tag.namespace !== DAV) {
      if (tag.namespace === null) throw badXml();
      this.skipping = depth;
    } else if (depth === 2 && tag.name === 'propstat') {
      this.before = { ...this.resource };
      this.propertyStatus = 200;
    } else if (depth === 1 && tag.name !== 'response') this.skipping = depth;
  }

  close({ name }: Tag, depth: number, text: string): void {
    if (depth >= this.skipping) {
      if (depth === this.skipping) this.skipping = Infinity;
      return;
    }
    const { resource } = this;
    if (depth === 4) {
      if (name === 'getcontentlength') resource.length ||= text;
      else if (name === 'getlastmodified') resource.modified ||= text;
      else if (name === 'getetag') resource.etag ||= text;
      else if (name === 'quota-available-bytes') resource.quotaFree ||= text;
      else if (name === 'quota-used-bytes') resource.quotaUsed ||= text;
    } else if (depth === 3) {
      if (name === 'status') this.propertyStatus = statusOf(text);
    } else if (depth === 2) {
      if (name === 'href') {
        if (resource.href !== '') this.earlierHrefs.push(resource.href);
        resource.href = text.trim();
      } else if (name === 'status') resource.status = statusOf(text);
      else if (name === 'propstat' && this.propertyStatus >= 300) this.resource = this.before;
    } else if (depth === 1) this.finishResource();
    else if (depth === 5 && name === 'collection') resource.isCollection = true;
  }

  private finishResource(): void {
    while (this.earlierHrefs.length > 0) this.report({ ...this.resource, href: this.earlierHrefs.pop() as string });
    this.report(this.resource);
    this.resource = blank();
  }

  private report(resource: Resource): void {
    if (resource.href === '') throw badXml();
    // The folder itself is one of the resources.
    if (this.count++ > MAX_ENTRIES) throw new AppError('too-large', 'This folder holds more than 250,000 items.');
    this.onResource(resource);
  }
}

/** Hands over each resource of a reply as it arrives. It returns only where the reply was whole. */
export async function readMultistatus(reply: HttpReply, onResource: (resource: Resource) => void): Promise<void> {
  const handler = new MultistatusHandler(onResource);
  const reader = new XmlReader(handler);
  let sinceLastEntry = 0;
  const decoder = new DecodeUTF8((text) => {
    const { count } = handler;
    reader.push(text);
    sinceLastEntry = handler.count === count ? sinceLastEntry + text.length : 0;
    if (sinceLastEntry > MAX_ENTRY_LENGTH) throw new AppError('too-large');
  });
  try {
    await decodeBody(reply, MAX_REPLY_BYTES, (bytes) => decoder.push(bytes));
    decoder.push(NO_BYTES, true);
    reader.end();
  } catch (error) {
    if (reply.status === 207 || handler.started || !hasCode(error, 'malformed')) throw error;
    throw new AppError(
      'not-webdav',
      "This address answers with a web page, not WebDAV. Use the device's WebDAV address.",
    );
  }
}
