import { AppError } from '@/lib/errors';
import { badXml, Scope, unescapeXml, type Tag } from './xml-tags';

const MAX_DEPTH = 32;
const SLASH = 47;
const BANG = 33;
const QUESTION_MARK = 63;
const CDATA = '<![CDATA[';
const INCOMPLETE = -1;

/** `depth` is 0 for the root. */
export interface XmlHandler {
  open(tag: Tag, depth: number): void;
  /** `text` is empty for an element that holds other elements. */
  close(tag: Tag, depth: number, text: string): void;
}

/** Reads XML piece by piece, however it is split. It checks nesting, and refuses a document that declares entities. */
export class XmlReader {
  private readonly openTags: Tag[] = [];
  private readonly rootScope = new Scope();
  private rest = '';
  /** The open element's text so far. Null once it has a child, and outside the root. */
  private text: string | null = null;
  private hasRoot = false;

  constructor(private readonly handler: XmlHandler) {}

  push(piece: string): void {
    const { openTags, handler } = this;
    const source = this.rest + piece;
    let depth = openTags.length;
    let parent = openTags[depth - 1];
    let { text } = this;
    let at = 0;
    for (;;) {
      const start = source.indexOf('<', at);
      if (!parent && source.slice(at, start < 0 ? undefined : start).trim() !== '') throw badXml();
      if (start < 0) break;
      const mark = source.charCodeAt(start + 1);
      if (mark === SLASH) {
        if (!parent) throw badXml();
        const endTag = parent.endTag!;
        const end = source.startsWith(endTag, start) ? start + endTag.length : paddedEnd(source, start, endTag);
        if (end === INCOMPLETE) break;
        openTags.pop();
        handler.close(parent, --depth, text === null ? '' : text + unescapeXml(source.slice(at, start)));
        parent = depth > 0 ? openTags[depth - 1] : undefined;
        text = null;
        at = end;
      } else if (mark === BANG || mark === QUESTION_MARK) {
        const end = this.endOfAside(source, start);
        if (end === INCOMPLETE) break;
        if (text !== null) {
          text += unescapeXml(source.slice(at, start));
          if (source.startsWith(CDATA, start)) text += source.slice(start + CDATA.length, end - 3);
        }
        at = end;
      } else {
        const scope = parent ? parent.inner : this.rootScope;
        const tag =
          scope.known.get(source.slice(start, source.indexOf('>', start) + 1)) ?? scope.parseTag(source, start);
        if (!tag) {
          if (source.includes('<', start + 1)) throw badXml();
          break;
        }
        if (!parent) this.enterRoot();
        if (depth >= MAX_DEPTH) throw new AppError('too-large', 'The device sent XML that is nested too deeply.');
        handler.open(tag, depth);
        if (tag.endTag === null) {
          handler.close(tag, depth, '');
          text = null;
        } else {
          depth = openTags.push(tag);
          parent = tag;
          text = '';
        }
        at = start + tag.length;
      }
    }
    this.text = text;
    this.rest = source.slice(at);
  }

  /** Throws unless the document is whole. */
  end(): void {
    if (!this.hasRoot || this.openTags.length > 0 || this.rest.trim() !== '') throw badXml();
  }

  private enterRoot(): void {
    if (this.hasRoot) throw badXml();
    this.hasRoot = true;
  }

  /** Finds the end of a comment, a CDATA section, a processing instruction or a document type. */
  private endOfAside(source: string, start: number): number {
    if (source.startsWith('<?', start)) return endOf(source, '?>', start + 2);
    if (source.startsWith('<!--', start)) return endOf(source, '-->', start + 4);
    if (source.startsWith(CDATA, start)) return endOf(source, ']]>', start + CDATA.length);
    const end = endOf(source, '>', start);
    if (end === INCOMPLETE) return end;
    const declaration = source.slice(start, end);
    if (this.hasRoot || !/^<!doctype\s/i.test(declaration)) throw badXml();
    if (declaration.includes('['))
      throw new AppError('malformed', 'The device sent XML that declares its own entities.');
    return end;
  }
}

function endOf(source: string, terminator: string, from: number): number {
  const index = source.indexOf(terminator, from);
  return index < 0 ? INCOMPLETE : index + terminator.length;
}

/** An end tag may have white space before its `>`. */
function paddedEnd(source: string, start: number, endTag: string): number {
  const end = endOf(source, '>', start);
  if (end !== INCOMPLETE && `${source.slice(start, end - 1).trimEnd()}>` !== endTag) throw badXml();
  return end;
}
