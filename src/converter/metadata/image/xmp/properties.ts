import type { TagKey } from '../../keys';

export const NAMESPACES: Record<string, string> = {
  dc: 'http://purl.org/dc/elements/1.1/',
  xmp: 'http://ns.adobe.com/xap/1.0/',
  xmpRights: 'http://ns.adobe.com/xap/1.0/rights/',
  xmpDM: 'http://ns.adobe.com/xmp/1.0/DynamicMedia/',
  photoshop: 'http://ns.adobe.com/photoshop/1.0/',
  lr: 'http://ns.adobe.com/lightroom/1.0/',
  Iptc4xmpCore: 'http://iptc.org/std/Iptc4xmpCore/1.0/xmlns/',
  Iptc4xmpExt: 'http://iptc.org/std/Iptc4xmpExt/2008-02-29/',
  GPano: 'http://ns.google.com/photos/1.0/panorama/',
};

/** Plain text, text in any language, a list, a field of the artist's contact details, or a case of its own. */
export type Shape = 'text' | 'languages' | 'list' | 'contact' | 'landmark' | 'partialDate' | 'panorama';

/** What is written as XMP: only what EXIF has no standard field for, since every byte counts toward a target size. */
export const XMP_PROPERTIES: [key: TagKey, name: string, shape: Shape][] = [
  ['title', 'dc:title', 'languages'],
  ['keywords', 'dc:subject', 'list'],
  ['keywordPaths', 'lr:hierarchicalSubject', 'list'],
  ['people', 'Iptc4xmpExt:PersonInImage', 'list'],
  ['album', 'xmpDM:album', 'text'],
  ['place', 'Iptc4xmpCore:Location', 'text'],
  ['city', 'photoshop:City', 'text'],
  ['state', 'photoshop:State', 'text'],
  ['country', 'photoshop:Country', 'text'],
  ['countryCode', 'Iptc4xmpCore:CountryCode', 'text'],
  ['landmark', 'Iptc4xmpExt:LocationShown', 'landmark'],
  ['date', 'photoshop:DateCreated', 'partialDate'],
  ['rating', 'xmp:Rating', 'text'],
  ['label', 'xmp:Label', 'text'],
  ['headline', 'photoshop:Headline', 'text'],
  ['altText', 'Iptc4xmpCore:AltTextAccessibility', 'languages'],
  ['event', 'Iptc4xmpExt:Event', 'languages'],
  ['instructions', 'photoshop:Instructions', 'text'],
  ['usageTerms', 'xmpRights:UsageTerms', 'languages'],
  ['licenceUrl', 'xmpRights:WebStatement', 'text'],
  ['credit', 'photoshop:Credit', 'text'],
  ['source', 'photoshop:Source', 'text'],
  ['sourceType', 'Iptc4xmpExt:DigitalSourceType', 'text'],
  ['artistRole', 'photoshop:AuthorsPosition', 'text'],
  ['artistEmail', 'Iptc4xmpCore:CiEmailWork', 'contact'],
  ['artistPhone', 'Iptc4xmpCore:CiTelWork', 'contact'],
  ['artistUrl', 'Iptc4xmpCore:CiUrlWork', 'contact'],
  ['artistAddress', 'Iptc4xmpCore:CiAdrExtadr', 'contact'],
  ['artistCity', 'Iptc4xmpCore:CiAdrCity', 'contact'],
  ['artistRegion', 'Iptc4xmpCore:CiAdrRegion', 'contact'],
  ['artistPostcode', 'Iptc4xmpCore:CiAdrPcode', 'contact'],
  ['artistCountry', 'Iptc4xmpCore:CiAdrCtry', 'contact'],
  ['panorama', 'GPano:ProjectionType', 'panorama'],
];

/** The numbers of a 360° view, in the order that its row shows them. Viewers scale them to the picture. */
// prettier-ignore
export const PANORAMA_NUMBERS = [
  'CroppedAreaImageWidthPixels', 'CroppedAreaImageHeightPixels', 'CroppedAreaLeftPixels', 'CroppedAreaTopPixels',
  'FullPanoWidthPixels', 'FullPanoHeightPixels',
];

const inPlaces = (field: string): string[] => [`LocationCreated/${field}`, `LocationShown/${field}`];

/** Where other programs keep a fact, besides where we write it. A slash steps into a structure. */
const OTHER_PATHS: Partial<Record<TagKey, string[]>> = {
  place: inPlaces('Sublocation'),
  city: inPlaces('City'),
  state: inPlaces('ProvinceState'),
  country: inPlaces('CountryName'),
  countryCode: inPlaces('CountryCode'),
  landmark: inPlaces('LocationName'),
  digitized: ['CreateDate'],
  modified: ['ModifyDate'],
  artist: ['creator'],
  description: ['description'],
  copyright: ['rights'],
  people: ['Regions/RegionList/Name'],
  owner: ['OwnerName'],
  serial: ['SerialNumber'],
  software: ['CreatorTool'],
  lens: ['Lens'],
  iso: ['PhotographicSensitivity'],
};
export const LIST_ROWS = ['artist', ...XMP_PROPERTIES.filter(([, , shape]) => shape === 'list').map(([key]) => key)];

/** The reader drops namespaces from names. */
function ownPaths(name: string, shape: Shape): string[] {
  if (shape === 'landmark' || shape === 'panorama') return [];
  return [(shape === 'contact' ? 'CreatorContactInfo/' : '') + name.split(':')[1]];
}

/** Where each fact is read from. */
export const XMP_PATHS: [key: string, paths: string[]][] = [
  ...XMP_PROPERTIES.map(([key, name, shape]): [string, string[]] => [key, ownPaths(name, shape)]),
  ...Object.entries(OTHER_PATHS),
];
