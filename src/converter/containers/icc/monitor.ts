import { textAt, viewOf } from '../bytes';
import { colourSpaceOf, readIccTags, textTags, writeProfile, type IccTags } from './tags';

/** The tags that hold only the numbers of a colour transform. Apple's `aa?g` are exact forms of the curves. */
const COLOUR_TAG = /^(wtpt|bkpt|chad|chrm|cicp|lumi|[rgb]XYZ|[rgbk]TRC|aa[rgb]g|([AD]2B|B2[AD])[0-3])$/;
/** These hold a maker's code, a serial number or the time of a calibration. */
const DEVICE_TAGS = ['mmod', 'ndin', 'calt', 'meta'];

/** A name made of these words alone is that of a standard colour space. */
// prettier-ignore
const STANDARD_WORDS = [
  '[a-z]?RGB', '[a-z]?gr[ae]y', 'Display', 'Image', 'DCI', '[a-z]?P', 'D', 'Adobe', 'ProPhoto', 'ROMM', 'eciRGB', 'ITU', 'R',
  'BT', 'Rec', 'IEC', 'ISO', 'SMPTE', 'ST', 'PQ', 'HLG', 'Generic', 'Gamma', 'Gamut', 'Transfer', 'EOTF', 'Linear', 'Dot',
  'Gain', 'Default', 'colou?r', 'space', 'profile', 'built', 'in', 'Compatible', 'with', 'black', 'scaled', 'GIMP', '[cv]',
];
const STANDARD_WORD = new RegExp(`^(${STANDARD_WORDS.join('|')})?$`, 'i');

const isStandard = (name: string): boolean => name.split(/[\d\s.,:%()_-]+/).every((word) => STANDARD_WORD.test(word));

function textIn(tag: Uint8Array | undefined): string {
  if (!tag || tag.length < 28) return '';
  const view = viewOf(tag);
  const [start, length] =
    textAt(tag, 0) === 'mluc' ? [view.getUint32(24), view.getUint32(20)] : [12, view.getUint32(8)];
  return textAt(tag, start, length).replaceAll('\0', '');
}

/** The name of the monitor or other device that a profile was made for. Undefined for a standard colour space or a press. */
export function monitorIn(icc: Uint8Array): string | undefined {
  if (colourSpaceOf(icc) === 'CMYK') return undefined;
  const tags = readIccTags(icc);
  const names = [tags.dmdd, tags.desc].map(textIn);
  return names.find((name) => !isStandard(name)) ?? (DEVICE_TAGS.some((tag) => tags[tag]) ? 'Display' : undefined);
}

/** A profile with the same colours, and nothing that names a device, its owner or a date. A standard one stays as it is. */
export function withoutMonitor(icc: Uint8Array): Uint8Array {
  if (!monitorIn(icc)) return icc;
  const colours = Object.entries(readIccTags(icc)).filter(([name]) => COLOUR_TAG.test(name));
  const [version, intent] = [icc[8], icc[67]];
  const tags = { ...textTags(version, 'Colour profile', 'Not stated'), ...(Object.fromEntries(colours) as IccTags) };
  return writeProfile(icc.subarray(8, 24), tags, intent);
}
