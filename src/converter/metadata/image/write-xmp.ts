import { strToU8 } from 'fflate';
import type { Metadata } from '../../types';
import { mergeTags, type TagKey } from '../keys';

const NAMESPACES: Record<string, string> = {
  dc: 'http://purl.org/dc/elements/1.1/',
  photoshop: 'http://ns.adobe.com/photoshop/1.0/',
  Iptc4xmpCore: 'http://iptc.org/std/Iptc4xmpCore/1.0/xmlns/',
  xmpDM: 'http://ns.adobe.com/xmp/1.0/DynamicMedia/',
};

const escape = (value: string): string => value.replace(/[&<>\r]/g, (character) => `&#${character.charCodeAt(0)};`);

const inAnyLanguage = (value: string): string =>
  `<rdf:Alt><rdf:li xml:lang="x-default">${escape(value)}</rdf:li></rdf:Alt>`;

function asBag(value: string): string {
  const items = value.split(',').map((item) => item.trim());
  return `<rdf:Bag>${items.map((item) => (item ? `<rdf:li>${escape(item)}</rdf:li>` : '')).join('')}</rdf:Bag>`;
}

/** Only what EXIF has no standard field for, since every byte counts toward a target size. */
const PROPERTIES: [key: TagKey, name: string, content: (value: string) => string][] = [
  ['title', 'dc:title', inAnyLanguage],
  ['keywords', 'dc:subject', asBag],
  ['album', 'xmpDM:album', escape],
  ['place', 'Iptc4xmpCore:Location', escape],
  ['city', 'photoshop:City', escape],
  ['state', 'photoshop:State', escape],
  ['country', 'photoshop:Country', escape],
  ['date', 'photoshop:DateCreated', (value) => (value.length < 'YYYY-MM-DD'.length ? value : '')],
];

/** Undefined when EXIF holds all of `metadata`. */
export function buildXmpPacket(metadata: Metadata): Uint8Array | undefined {
  const tags = mergeTags(metadata);
  const body = PROPERTIES.map(([key, name, content]) => {
    const inner = tags[key] && content(tags[key]);
    return inner ? `<${name}>${inner}</${name}>` : '';
  }).join('');
  if (!body) return undefined;

  const namespaces = Object.entries(NAMESPACES)
    .filter(([prefix]) => body.includes(`<${prefix}:`))
    .map(([prefix, uri]) => ` xmlns:${prefix}="${uri}"`);
  return strToU8(
    '<?xpacket begin="\ufeff" id="W5M0MpCehiHzreSzNTczkc9d"?><x:xmpmeta xmlns:x="adobe:ns:meta/">' +
      '<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">' +
      `<rdf:Description rdf:about=""${namespaces.join('')}>${body}</rdf:Description>` +
      '</rdf:RDF></x:xmpmeta><?xpacket end="w"?>',
  );
}
