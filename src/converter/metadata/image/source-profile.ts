import { adobeRgbProfile } from '../../containers/icc/profile';
import { readImageTags, type ImageTags } from '.';
import { loadTags } from './load';

const UNCALIBRATED = 0xffff;
const ADOBE_RGB_INDEX = 'R03';

/** Cameras set to Adobe RGB say so with two EXIF tags (DCF 2.0), and embed no profile. */
function saysAdobeRgb(bytes: Uint8Array): boolean {
  const { exif } = loadTags(bytes, { exif: ['ColorSpace', 'InteroperabilityIndex'] });
  return exif?.ColorSpace?.value === UNCALIBRATED && exif.InteroperabilityIndex?.description === ADOBE_RGB_INDEX;
}

/** How a picture's stored pixels are to be shown. The profile may be one that its EXIF only names. */
export function readColourTags(bytes: Uint8Array): Pick<ImageTags, 'icc' | 'orientation'> {
  const { icc, orientation } = readImageTags(bytes);
  return { orientation, icc: icc ?? (saysAdobeRgb(bytes) ? adobeRgbProfile() : undefined) };
}
