import { rowsOfExifName } from '../exif/fields';
import { OTHER_FIELDS } from '../sieve';
import { leavesOf, type XmpNode } from './document';
import { PANORAMA_NUMBERS, XMP_PATHS } from './properties';

/** Adobe's and Apple's values for a gain map, and Apple's for its depth maps and mattes. */
const LAYER_NAMESPACE =
  /^http:\/\/ns\.(adobe\.com\/hdr-gain-map|apple\.com\/(HDRGainMap|HDRToneMap|pixeldatainfo|depth|portrait|semantic))/;
/** Raw editors keep their sliders under the names of EXIF's fields. */
const RAW_SETTINGS = 'http://ns.adobe.com/camera-raw-settings/1.0/';
const THUMBNAILS = ['Thumbnails', 'PageInfo'];
const MOTION_FLAG = /^(MotionPhoto|MicroVideo)/;
const GOOGLE_NOTES = /makernote$|^shot_log_data$/i;

const PLACES = [
  ...XMP_PATHS,
  ['panorama', ['ProjectionType', 'UsePanoramaViewer', ...PANORAMA_NUMBERS]] satisfies [string, string[]],
].flatMap(([key, paths]) => paths.map((path) => ({ key, path, name: path.split('/')[0] })));

export const describesLayer = ({ namespaceURI }: XmpNode): boolean => LAYER_NAMESPACE.test(namespaceURI ?? '');

export const describesClip = ({ localName }: XmpNode): boolean => MOTION_FLAG.test(localName ?? '');

export const isThumbnail = ({ localName }: XmpNode): boolean => THUMBNAILS.includes(localName ?? '');

/** The rows that are read from a property. A structure that holds more than those is one of the other fields too. */
export function rowsOfProperty(property: XmpNode): string[] {
  const name = property.localName ?? '';
  if (property.namespaceURI === RAW_SETTINGS) return [];
  if (GOOGLE_NOTES.test(name)) return ['makerNotes'];
  const places = PLACES.filter((place) => place.name === name);
  const holdsMore = leavesOf(property).some(
    ({ path }) => path !== name && !places.some((place) => place.path === path),
  );
  return [...new Set([...places.map(({ key }) => key), ...rowsOfExifName(name), ...(holdsMore ? [OTHER_FIELDS] : [])])];
}
