import type { Metadata } from '../../../model/types';
import { mergeTags } from '../../keys';
import { isWholeDay, parseDate } from '../../values/date';
import { packetOf, RDF } from './document';
import { NAMESPACES, PANORAMA_NUMBERS, XMP_PROPERTIES, type Shape } from './properties';

const STRUCTURE = ' rdf:parseType="Resource"';

const escape = (value: string): string => value.replace(/[&<>\r]/g, (character) => `&#${character.charCodeAt(0)};`);

const element = (name: string, content: string, attributes = ''): string =>
  content && `<${name}${attributes}>${content}</${name}>`;

const text = (name: string, value: string): string => element(name, escape(value));

const inAnyLanguage = (name: string, value: string): string =>
  element(name, element('rdf:Alt', element('rdf:li', escape(value), ' xml:lang="x-default"')));

const bag = (name: string, items: string[]): string => element(name, element('rdf:Bag', items.join('')));

function panorama(name: string, value: string): string {
  const numbers = value.match(/\d+/g) ?? [];
  const sizes = numbers.length === PANORAMA_NUMBERS.length ? PANORAMA_NUMBERS : [];
  const area = sizes.map((size, index) => text(`GPano:${size}`, numbers[index]));
  return [text(name, 'equirectangular'), text('GPano:UsePanoramaViewer', 'True'), ...area].join('');
}

const WRITERS: Record<Shape, (name: string, value: string) => string> = {
  text,
  contact: text,
  languages: inAnyLanguage,
  list: (name, value) =>
    bag(
      name,
      value.split(/[,\n]/).map((item) => text('rdf:li', item.trim())),
    ),
  landmark: (name, value) =>
    bag(name, [element('rdf:li', inAnyLanguage('Iptc4xmpExt:LocationName', value), STRUCTURE)]),
  partialDate: (name, value) => (isWholeDay(parseDate(value)!) ? '' : text(name, value)),
  panorama,
};

/** Undefined when EXIF holds all of `metadata`. */
export function buildXmpPacket(metadata: Metadata): Uint8Array | undefined {
  const tags = mergeTags(metadata);
  const properties = (isContact: boolean): string =>
    XMP_PROPERTIES.filter(([key, , shape]) => tags[key] && (shape === 'contact') === isContact)
      .map(([key, name, shape]) => WRITERS[shape](name, tags[key]))
      .join('');
  const body = properties(false) + element('Iptc4xmpCore:CreatorContactInfo', properties(true), STRUCTURE);
  if (!body) return undefined;

  const namespaces = Object.entries(NAMESPACES)
    .filter(([prefix]) => body.includes(`<${prefix}:`))
    .map(([prefix, uri]) => ` xmlns:${prefix}="${uri}"`);
  return packetOf(
    `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="${RDF}">` +
      `<rdf:Description rdf:about=""${namespaces.join('')}>${body}</rdf:Description>` +
      '</rdf:RDF></x:xmpmeta>',
  );
}
