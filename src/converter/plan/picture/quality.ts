import { clamp } from '../../../utils/numbers';
import type { ColourLimit, ImageEncoder } from '../../codecs/picture/encoder';
import type { PictureContent } from '../../model/picture-facts';
import { PRESET_SHARES, type Preset } from '../../model/recipe';
import type { ConversionRequest } from '../../model/request';
import type { SourceMedia } from '../../model/source';

export const DEFAULT_IMAGE_QUALITY = 85;
/** Over this, a file grows fast and looks no better. */
const FINEST_USEFUL_QUALITY = 95;
export const FROM_LOSSLESS_QUALITY = 90;
/** Under this, a smaller photo looks better than a coarser one. */
export const PHOTO_QUALITY_FLOOR = 50;
/** Text this coarse is still easier to read than text at half its size. */
export const TEXT_QUALITY_FLOOR = 5;
/** Under this, the bytes of full colour do more for the shapes of letters. */
export const FULL_CHROMA_QUALITY = 45;

interface PresetRule {
  /** The most of the source's bytes that it aims for. */
  share: number;
  /** For a photo, from the best to the least that is still what the preset promises. Text keeps its size. */
  shortSides: [best: number, least: number];
  quality: number;
  lowestTextQuality: number;
  colours: Record<PictureContent, number>;
}

export const PICTURE_PRESETS: Record<Preset, PresetRule> = {
  smaller: {
    share: PRESET_SHARES.smaller,
    shortSides: [2048, 1080],
    quality: 80,
    lowestTextQuality: 50,
    colours: { photo: 256, mixed: 256, flat: 256 },
  },
  smallest: {
    share: PRESET_SHARES.smallest,
    shortSides: [1200, 480],
    quality: 70,
    lowestTextQuality: 20,
    colours: { photo: 64, mixed: 64, flat: 16 },
  },
};

/** As fine as the source, where that can be told. */
function sameQuality({ image }: SourceMedia): number {
  if (image?.quality) return clamp(image.quality, DEFAULT_IMAGE_QUALITY, FINEST_USEFUL_QUALITY);
  return image?.chromaStep === 1 ? FROM_LOSSLESS_QUALITY : DEFAULT_IMAGE_QUALITY;
}

/** For a target or a preset, the best that the size search may use. */
export function qualityFor({ source, recipe: { size } }: ConversionRequest, { search }: ImageEncoder): number {
  if (size.kind === 'target') return search?.topQuality ?? 100;
  if (size.kind === 'preset') return PICTURE_PRESETS[size.preset].quality;
  return size.kind === 'quality' ? size.level : sameQuality(source);
}

export const colourLimitFor = (colours: number, content: PictureContent): ColourLimit => ({
  colours,
  dithers: content === 'photo',
});
