import type { Size } from '../../model/types';
import { isHdr, type FrameCoding } from '../../model/video-facts';

const SCALE_MATRICES: Record<string, string> = {
  bt709: 'bt709',
  bt470bg: 'bt601',
  smpte170m: 'bt601',
  smpte240m: 'smpte240m',
  fcc: 'fcc',
  bt2020nc: 'bt2020',
  bt2020c: 'bt2020',
};

// The white of HDR video, and the usual peak as a multiple of it.
const WHITE_NITS = 203;
const PEAK = 4.9;

export const FLATTEN_ON_WHITE =
  'format=rgba,split[under][over];[under]lutrgb=r=255:g=255:b=255:a=255[white];[white][over]overlay=format=rgb';

export const hasAlpha = ({ pixelFormat }: FrameCoding): boolean =>
  /^(yuva|gbrap|ya|pal8)|rgba|bgra|argb|abgr/.test(pixelFormat);

/** Ends every chain, resizing or not: the phone build otherwise writes wrongly tagged video and exits 0. */
export function colourEnding({ width, height }: Size, pixelFormat: string, options: string[] = []): string {
  const scale = [`scale=${width}:${height}`, ...options, 'out_color_matrix=bt709', 'out_range=tv'];
  return `${scale.join(':')},format=${pixelFormat}`;
}

/** Resizes and converts to 8-bit 4:2:0 BT.709. The input is spelled out, since the phone build loses it. */
export function colourFilters(track: FrameCoding, size: Size, pixelFormat: string, hasZscale: boolean): string[] {
  const { matrix, transfer, primaries = 'bt2020' } = track.colour;
  const range = track.colour.range === 'pc' || track.pixelFormat.startsWith('yuvj') ? 'pc' : 'tv';
  const from = (name: string, inRange: string): string[] => [
    'flags=lanczos',
    `in_color_matrix=${name}`,
    `in_range=${inRange}`,
  ];

  if (!isHdr(track)) {
    if (hasAlpha(track) || /rgb|bgr|gbr/.test(track.pixelFormat))
      return [colourEnding(size, pixelFormat, ['flags=lanczos'])];
    // Players take untagged video for BT.709 from HD sizes up.
    const assumed = Math.max(track.width, track.height) >= 1280 ? 'bt709' : 'bt601';
    return [colourEnding(size, pixelFormat, from(SCALE_MATRICES[matrix ?? ''] ?? assumed, range))];
  }

  // Left on the frames, the mastering data would mark the output as HDR.
  const dropHdrData = 'sidedata=mode=delete';
  if (!hasZscale) {
    const toSdr = ['out_transfer=bt709', 'out_primaries=bt709', 'intent=perceptual'];
    return [colourEnding(size, pixelFormat, [...from('bt2020', range), ...toSdr]), dropHdrData];
  }
  const input = `min=${matrix ?? 'bt2020nc'}:tin=${transfer}:pin=${primaries}:rin=${range}`;
  // zimg's shortcut for HLG works on each channel alone, which oversaturates.
  const exact = transfer === 'arib-std-b67' ? ':agamma=0' : '';
  return [
    `zscale=w=${size.width}:h=${size.height}:f=spline36:${input}:t=linear:p=bt709:m=gbr:r=pc:npl=${WHITE_NITS}${exact}`,
    'format=gbrpf32le',
    // Mobius leaves mid-tones as they are; hable dims the whole picture.
    `tonemap=mobius:desat=0:peak=${PEAK}`,
    'zscale=min=gbr:tin=linear:pin=bt709:rin=pc:t=bt709:p=bt709:m=bt709:r=tv',
    'format=yuv420p',
    dropHdrData,
    colourEnding(size, pixelFormat, from('bt709', 'tv')),
  ];
}
