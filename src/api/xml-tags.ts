import { AppError } from '@/lib/errors';

const MAX_REMEMBERED_TAGS = 2000;
const START_TAG = /<([^\s<>/="'&]+)((?:\s+[^\s<>/="']+\s*=\s*(?:"[^"<]*"|'[^'<]*'))*)\s*(\/?)>/y;
const ATTRIBUTE = /([^\s=]+)\s*=\s*(?:"([^"]*)"|'([^']*)')/g;
const REFERENCE = /&(?:#x([\da-fA-F]+)|#(\d+)|(amp|lt|gt|quot|apos));/g;
const PREDEFINED: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };

export const badXml = (): AppError => new AppError('malformed', 'The device sent XML that could not be read.');

/** Resolves character references and the five predefined entities. Anything else stays as written. */
export function unescapeXml(text: string): string {
  if (!text.includes('&')) return text;
  return text.replace(REFERENCE, (_, hex?: string, decimal?: string, name?: string) => {
    if (name) return PREDEFINED[name]!;
    const code = hex ? parseInt(hex, 16) : Number(decimal);
    if (code > 0x10ffff) throw badXml();
    return String.fromCodePoint(code);
  });
}

export interface Tag {
  /** Empty for none, and null where the prefix was never declared. */
  namespace: string | null;
  /** Without its prefix. */
  name: string;
  /** By their names as written. */
  attributes: ReadonlyMap<string, string>;
  /** Its end tag as normally written, or null where it closes itself. */
  endTag: string | null;
  /** Of the start tag as written. */
  length: number;
  inner: Scope;
}

/** The namespace declarations in force. A reply repeats the same few start tags, so each is parsed only once. */
export class Scope {
  readonly known = new Map<string, Tag>();
  private readonly memory: { left: number };

  constructor(
    private readonly outer: Scope | null = null,
    private readonly declarations: ReadonlyMap<string, string> = new Map([['xmlns', '']]),
  ) {
    this.memory = outer?.memory ?? { left: MAX_REMEMBERED_TAGS };
  }

  /** Null where no whole start tag is at `offset`. */
  parseTag(source: string, offset: number): Tag | null {
    START_TAG.lastIndex = offset;
    const match = START_TAG.exec(source);
    if (!match) return null;
    const [written, fullName = '', attributeText = '', slash] = match;
    const attributes = new Map<string, string>();
    for (const [, name = '', doubleQuoted, singleQuoted = ''] of attributeText.trimStart().matchAll(ATTRIBUTE)) {
      attributes.set(name, unescapeXml(doubleQuoted ?? singleQuoted));
    }
    const inner = attributeText.includes('xmlns') ? new Scope(this, attributes) : this;
    const colon = fullName.indexOf(':');
    const tag: Tag = {
      namespace: inner.resolve(colon < 0 ? 'xmlns' : `xmlns:${fullName.slice(0, colon)}`),
      name: fullName.slice(colon + 1),
      attributes,
      endTag: slash ? null : `</${fullName}>`,
      length: written.length,
      inner,
    };
    if (this.memory.left-- > 0) this.known.set(written, tag);
    return tag;
  }

  private resolve(declaration: string): string | null {
    return this.declarations.get(declaration) ?? this.outer?.resolve(declaration) ?? null;
  }
}
