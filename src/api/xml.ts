import { XmlReader } from './xml-reader';
import type { Tag } from './xml-tags';

export interface XmlElement extends Pick<Tag, 'namespace' | 'name' | 'attributes'> {
  children: XmlElement[];
  /** Unescaped and untrimmed. Empty for an element that holds other elements. */
  text: string;
}

/** Returns the root of a whole document. Throws `malformed` or `too-large`. */
export function parseXml(source: string): XmlElement {
  const path: XmlElement[] = [];
  const reader = new XmlReader({
    open({ namespace, name, attributes }, depth) {
      const element = { namespace, name, attributes, children: [], text: '' };
      if (depth > 0) path[depth - 1]!.children.push(element);
      path[depth] = element;
    },
    close(_, depth, text) {
      path[depth]!.text = text;
    },
  });
  reader.push(source);
  reader.end();
  return path[0]!;
}

export function childNamed(element: XmlElement, name: string): XmlElement | undefined {
  return element.children.find((child) => child.name === name);
}

/** The first element of that name at any depth below `element`. */
export function firstNamed(element: XmlElement, name: string): XmlElement | undefined {
  for (const child of element.children) {
    const found = child.name === name ? child : firstNamed(child, name);
    if (found) return found;
  }
  return undefined;
}

export function escapeXml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
