import { Node, XMLSerializer, type Attr, type Element } from '@xmldom/xmldom';
import { strFromU8, strToU8 } from 'fflate';

import { domParser } from '../load';

export const RDF = 'http://www.w3.org/1999/02/22-rdf-syntax-ns#';
const WRAPPING = /<\?x(?:ml|packet)\s[^>]{0,99}>|[\s\0\ufeff]+/g;

/** XMP writes a simple value as either. */
export type XmpNode = Element | Attr;

export const isElement = (node: Node): node is Element => node.nodeType === Node.ELEMENT_NODE;

export const packetOf = (xml: string): Uint8Array =>
  strToU8(`<?xpacket begin="\ufeff" id="W5M0MpCehiHzreSzNTczkc9d"?>${xml}<?xpacket end="w"?>`);

/** The packet's root, and whether anything but its wrapper lies around that. Undefined for damaged XML. */
export function parseXmp(packet: Uint8Array): { root: Element; hasStrayText: boolean } | undefined {
  const text = strFromU8(packet);
  const name = /<([a-z][\w:]*)/i.exec(text)?.[1];
  const start = text.indexOf(`<${name}`);
  const end = text.lastIndexOf(`</${name}>`) + `</${name}>`.length;
  try {
    const root = domParser.parseFromString(text.slice(start, end), 'application/xml').documentElement!;
    return { root, hasStrayText: (text.slice(0, start) + text.slice(end)).replace(WRAPPING, '') !== '' };
  } catch {
    return undefined;
  }
}

export const elementsIn = (root: Element): Element[] => [root, ...Array.from(root.getElementsByTagName('*'))];

/** The attributes and elements directly inside, without XML's own, which declare namespaces and languages. */
export const partsOf = (node: XmpNode): XmpNode[] =>
  isElement(node)
    ? [
        ...Array.from(node.attributes).filter(({ name }) => !/^xml(ns)?(:|$)/.test(name)),
        ...Array.from(node.childNodes).filter(isElement),
      ]
    : [];

export const isSyntax = (node: XmpNode): boolean => node.namespaceURI === RDF;

export const descriptionsIn = (root: Element): Element[] =>
  elementsIn(root)
    .filter((element) => isSyntax(element) && element.localName === 'RDF')
    .flatMap(partsOf)
    .filter(isElement);

export const propertiesIn = (root: Element): XmpNode[] =>
  descriptionsIn(root)
    .flatMap(partsOf)
    .filter((node) => !isSyntax(node));

/** The nodes that hold a property's values, each with the names that lead to it, parted by slashes. */
export function leavesOf(node: XmpNode, above: string[] = []): { path: string; node: XmpNode }[] {
  const path = isSyntax(node) ? above : [...above, node.localName ?? ''];
  const parts = partsOf(node).filter((part) => isElement(part) || !isSyntax(part));
  return parts.length > 0 ? parts.flatMap((part) => leavesOf(part, path)) : [{ path: path.join('/'), node }];
}

export const textOf = (node: XmpNode): string => (isElement(node) ? (node.textContent ?? '') : node.value).trim();

export function remove(node: Node): void {
  if (node.parentNode) node.parentNode.removeChild(node);
  else (node as Attr).ownerElement?.removeAttributeNode(node as Attr);
}

/** A namespace that nothing uses any more would still name the camera or the program. */
export function serializeXmp(root: Element): Uint8Array {
  const elements = elementsIn(root);
  const used = new Set([root, ...elements.flatMap(partsOf)].map(({ prefix }) => prefix));
  const attributes = elements.flatMap((element) => Array.from(element.attributes));
  attributes.filter(({ prefix, localName }) => prefix === 'xmlns' && !used.has(localName)).forEach(remove);
  return packetOf(new XMLSerializer().serializeToString(root).replace(/>\s*\n\s*</g, '><'));
}
