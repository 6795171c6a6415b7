import { Node, type Element } from '@xmldom/xmldom';
import { strToU8 } from 'fflate';

import { checkBlockSize } from '../../../containers/guards';
import type { Metadata } from '../../../model/types';
import { valueTypeOf } from '../../keys';
import { ANY_ROW, type Sieve } from '../sieve';
import { isDirectory, updateDirectory, type Attachments } from './directory';
import {
  descriptionsIn,
  elementsIn,
  isSyntax,
  leavesOf,
  parseXmp,
  partsOf,
  propertiesIn,
  remove,
  serializeXmp,
  textOf,
  type XmpNode,
} from './document';
import { XMP_PROPERTIES } from './properties';
import { describesClip, describesLayer, isThumbnail, rowsOfProperty } from './rows';
import { buildXmpPacket } from './write';

const isSameProperty = (a: XmpNode, b: XmpNode): boolean =>
  a.namespaceURI === b.namespaceURI && a.localName === b.localName;

/** Writes those of the rows that are kept as XMP. */
export function withXmpRows(packet: Uint8Array | undefined, metadata: Metadata): Uint8Array | undefined {
  const fresh = buildXmpPacket(metadata);
  const root = packet && fresh && parseXmp(packet)?.root;
  const [description] = root ? descriptionsIn(root) : [];
  if (!fresh || !root || !description) return fresh ?? packet;
  for (const property of propertiesIn(parseXmp(fresh)!.root)) {
    propertiesIn(root)
      .filter((old) => isSameProperty(old, property))
      .forEach(remove);
    description.appendChild(root.ownerDocument!.importNode(property, true));
  }
  return serializeXmp(root);
}

/** All that is not a property: the toolkit's name, the document's id and comments. */
function framingIn(root: Element): Node[] {
  const elements = elementsIn(root);
  const isRemark = (node: Node): boolean =>
    node.nodeType === Node.COMMENT_NODE || node.nodeType === Node.PROCESSING_INSTRUCTION_NODE;
  const ids = descriptionsIn(root)
    .flatMap(partsOf)
    .filter((node) => isSyntax(node) && textOf(node));
  const beside = partsOf(root).filter((node) => !isSyntax(node));
  return [...beside, ...ids, ...elements.flatMap((element) => Array.from(element.childNodes)).filter(isRemark)];
}

/** A list or a set of translations becomes its first entry. */
function setText(property: XmpNode, text: string): void {
  const [first, ...others] = leavesOf(property).map(({ node }) => node);
  first.textContent = text;
  others.forEach(remove);
}

function keepsProperty(property: XmpNode, sieve: Sieve, { hasLayer, keepsExtension = false }: Attachments): boolean {
  if (isThumbnail(property)) return false;
  if (property.localName === 'HasExtendedXMP') return keepsExtension;
  if (hasLayer && describesLayer(property)) return true;
  if (describesClip(property)) return sieve.keeps(['motionClip']);
  const values = leavesOf(property).map(({ node }) => textOf(node));
  return sieve.keeps(rowsOfProperty(property), strToU8(values.join('\n')));
}

/** Undefined when no property is left. */
export function siftXmp(
  packet: Uint8Array | undefined,
  sieve: Sieve,
  attachments: Attachments = {},
): Uint8Array | undefined {
  if (!packet) return undefined;
  checkBlockSize('XMP', packet.length);
  const { root, hasStrayText } = parseXmp(packet) ?? {};
  if (!root) return sieve.keeps(ANY_ROW, packet) ? packet : undefined;

  const before = root.toString();
  const rewritten: Metadata = {};
  for (const property of propertiesIn(root)) {
    if (isDirectory(property)) updateDirectory(property, attachments);
    else if (!keepsProperty(property, sieve, attachments)) {
      const [row, ...others] = rowsOfProperty(property);
      const text = others.length === 0 ? sieve.edited[row] : undefined;
      const isOurs = XMP_PROPERTIES.some(([key]) => key === row);
      if (text && isOurs) rewritten[row] = text;
      if (text && !isOurs && valueTypeOf(row).isVerbatim) setText(property, text);
      else remove(property);
    }
  }
  if (propertiesIn(root).length === 0) return undefined;
  for (const node of framingIn(root).filter((each) => !sieve.keeps([], strToU8(each.textContent ?? '')))) {
    if (node.nodeName === 'rdf:about') node.textContent = '';
    else remove(node);
  }
  return withXmpRows(root.toString() === before && !hasStrayText ? packet : serializeXmp(root), rewritten);
}
