// Tone mapping in float RGB costs five times the decoding. This stays in YUV instead: every pixel goes through one
// curve for each plane, which is exact for greys, and a smaller copy looks up what colours need on top of that.
import { clamp } from '../../../utils/numbers';
import { scaleSize, shortSideOf } from '../../model/geometry';
import type { Size } from '../../model/types';
import type { FrameCoding } from '../../model/video-facts';
import { decodedPixels, rescale, standardPixels, type Pixels } from './colour';
import { drawToneMapped, toneMappedGrey, transferOf } from './hdr-light';

/** What 10-bit values mean. */
const LEVELS = { tv: { black: 64, luma: 876, chroma: 896 }, pc: { black: 0, luma: 1023, chroma: 1023 } };
const MIDDLE = 512;
const MAX = 1023;

/** A Hald table of this level has 25 points a side, an odd number, so that greys fall on points. */
const HALD_LEVEL = 5;
const POINTS = HALD_LEVEL ** 2;
/** Real colours lie near grey, so the points do: this much of their spacing grows with the square. */
const CHROMA_BEND = 0.8;
/** About how much larger chroma values are in BT.709. */
const CHROMA_GAIN = 1.8;
/** Looking up is the costly step. At half of 1080p it would be 2 dB closer to exact, for half as much time again. */
const CORRECTION_SHORT_SIDE = 288;

/** Expressions for luma from 0 to 1, and for the two chroma planes from -0.5 to 0.5. */
type Signals = string[];

const perPlane = ([y, u, v]: Signals, luma: (y: string) => string, chroma: (c: string) => string): string[] => [
  luma(y),
  chroma(u),
  chroma(v),
];

/** The 10-bit values that the curves alone give. */
const curved = (signals: Signals, { colour }: FrameCoding): string[] =>
  perPlane(
    signals,
    (y) => `(${LEVELS.tv.black}+${LEVELS.tv.luma}*${toneMappedGrey(y, colour)})`,
    (c) => `(${MIDDLE}+${LEVELS.tv.chroma}*clip(${CHROMA_GAIN}*${c},-0.5,0.5))`,
  );

/** Where signals lie in the table, as 10-bit values. */
const tablePlaces = (signals: Signals, { colour }: FrameCoding): string[] =>
  perPlane(
    signals,
    (y) => `${MAX / transferOf(colour).topSignal}*${y}`,
    (c) => {
      const straight = 1 - CHROMA_BEND;
      const distance = `(sqrt(${straight ** 2}+${8 * CHROMA_BEND}*abs(${c}))-${straight})/${2 * CHROMA_BEND}`;
      return `${MAX / 2}*(1+sgn(${c})*${distance})`;
    },
  );

/** The reverse of `tablePlaces`, for the pixel of the table that is being drawn. */
function signalsInTable({ colour }: FrameCoding): Signals {
  // A Hald table counts through red, green, then blue, and planar RGB is stored as green, blue, red.
  const places = [1, 2, 0].map((axis) => `mod(floor((Y*W+X)/${POINTS ** axis}),${POINTS})/${POINTS - 1}`);
  return perPlane(
    places,
    (place) => `${transferOf(colour).topSignal}*${place}`,
    (place) => `(st(2,${place}-0.5);ld(2)*(${1 - CHROMA_BEND}+${2 * CHROMA_BEND}*abs(ld(2))))`,
  );
}

/** `haldclut` takes only RGB, and mixes up the planes of a planar table. */
const AS_RGB = 'mergeplanes=0x000102:gbrp10le,format=rgb48le';
const AS_YUV = 'format=gbrp10le,mergeplanes=0x000102:yuv444p10le';

/** Draws, once for a run, what exact tone mapping adds to the curves. */
function correctionTable(frame: FrameCoding): string[] {
  const size = { width: HALD_LEVEL ** 3, height: HALD_LEVEL ** 3 };
  const signals = signalsInTable(frame);
  const [lum, cb, cr] = curved(signals, frame).map((value) => `'clip(round(${MIDDLE}+p(X,Y)-${value}),0,${MAX})'`);
  return [
    `nullsrc=size=${size.width}x${size.height}:rate=1:duration=1`,
    ...drawToneMapped(signals, decodedPixels(frame).yuv?.matrix ?? 'bt709', frame.colour),
    rescale(size, undefined, standardPixels('yuv444p10le')),
    `geq=interpolation=nearest:lum=${lum}:cb=${cb}:cr=${cr}`,
    AS_RGB,
    // A table counts from its own time on, and frames before a seek point have negative times.
    'setpts=-1000000/TB',
  ];
}

/** Keeps the values of HDR frames as they are while they are resized. */
export const hdrPixels = (subsampled: boolean): Pixels => standardPixels(subsampled ? 'yuv420p10le' : 'yuv444p10le');

/** Turns `hdrPixels` of this size into 8-bit BT.709 YUV. Without subsampling, every pixel gets its own correction. */
export function toneMapFilters(frame: FrameCoding, size: Size, subsampled: boolean): string[] {
  const levels = LEVELS[decodedPixels(frame).yuv?.range ?? 'tv'];
  const chroma = `(val-${MIDDLE})/${levels.chroma}`;
  const signals = [`(val-${levels.black})/${levels.luma}`, chroma, chroma];
  const lookUp = (values: string[]): string => {
    // `lutyuv` works out 65,536 values, whatever the depth.
    const [y, u, v] = values.map((value) => `'if(lte(val,${MAX}),round(${value}))'`);
    return `lutyuv=y=${y}:u=${u}:v=${v}`;
  };
  const share = subsampled ? clamp(CORRECTION_SHORT_SIDE / shortSideOf(size), 0.25, 0.5) : 1;
  const [hdr, result] = [hdrPixels(false), standardPixels(subsampled ? 'yuv420p' : 'yuv444p')];
  const graph = [
    'split[hdr][small]',
    `${correctionTable(frame).join(',')}[table]`,
    `[small]${rescale(scaleSize(size, share), hdr, hdr, 'area')},${lookUp(tablePlaces(signals, frame))},${AS_RGB}[places]`,
    `[places][table]haldclut=clut=first,${AS_YUV},${rescale(size, hdr, result)},setsar=1[correction]`,
    `[hdr]${lookUp(curved(signals, frame))},${rescale(size, hdr, result)},setsar=1[curved]`,
    '[curved][correction]blend=all_mode=grainmerge',
  ];
  // Left on the frames, the mastering data would mark the output as HDR.
  return ['sidedata=mode=delete', 'setparams=color_primaries=bt709:color_trc=bt709', graph.join(';')];
}
