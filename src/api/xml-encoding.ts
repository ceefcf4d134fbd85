import { DecodeUTF8, strFromU8 } from 'fflate';
import { joinBytes, NO_BYTES } from '@/lib/net/bytes';

/** Enough for any ordinary XML declaration. */
const SNIFF_BYTES = 80;
const DECLARES_LATIN1 = /^<\?xml[^>]*encoding\s*=\s*["'](?:iso-8859-1|latin-?1)["']/i;

/** Takes a document's next bytes, and none at its end. */
type Decoder = (bytes: Uint8Array) => void;
type OnText = (text: string) => void;

function utf16(onText: OnText, littleEndian: boolean): Decoder {
  let odd = NO_BYTES;
  return (piece) => {
    const bytes = joinBytes([odd, piece]);
    const view = new DataView(bytes.buffer);
    let text = '';
    for (let at = 0; at + 1 < bytes.length; at += 2) text += String.fromCharCode(view.getUint16(at, littleEndian));
    odd = bytes.subarray(text.length * 2);
    onText(text);
  };
}

function decoderFor(head: Uint8Array, onText: OnText): Decoder {
  const start = strFromU8(head.subarray(0, SNIFF_BYTES), true);
  if (/^(\xff\xfe|\xfe\xff)/.test(start)) return utf16(onText, head[0] === 0xff);
  if (DECLARES_LATIN1.test(start)) return (bytes) => onText(strFromU8(bytes, true));
  const utf8 = new DecodeUTF8(onText);
  return (bytes) => utf8.push(bytes, bytes.length === 0);
}

/** Turns an XML document's bytes into text, however they are split: UTF-8, unless it says UTF-16 or ISO-8859-1. */
export class XmlDecoder {
  private head = NO_BYTES;
  private decode: Decoder | null = null;

  constructor(private readonly onText: OnText) {}

  push(bytes: Uint8Array): void {
    if (bytes.length === 0) return;
    if (this.decode) return this.decode(bytes);
    this.head = joinBytes([this.head, bytes]);
    if (this.head.length >= SNIFF_BYTES) this.start();
  }

  end(): void {
    (this.decode ?? this.start())(NO_BYTES);
  }

  private start(): Decoder {
    this.decode = decoderFor(this.head, this.onText);
    if (this.head.length > 0) this.decode(this.head);
    return this.decode;
  }
}
