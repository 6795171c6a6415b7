import { gridOf, TILE_SIDE, writeHeic } from '../../containers/heif/write';
import { buildExifBlock } from '../../metadata/image/exif/write';
import { buildXmpPacket } from '../../metadata/image/xmp/write';
import type { Size } from '../../model/types';
import { lossyDensity, type ImageEncoder } from './encoder';

const QUANTISER_PER_QUALITY = 0.28;

/** Chosen so that a quality looks about as it does in JPEG. */
const quantiser = (quality: number): number => 46 - QUANTISER_PER_QUALITY * quality;

function cutIntoTiles(size: Size): string[] {
  const { columns, rows } = gridOf(size);
  const [width, height] = [columns * TILE_SIDE, rows * TILE_SIDE];
  // fillborders takes no border over half a side, so a small picture gets a margin for the time being.
  const [x, y] = [size.width, size.height].map((side) => (side < TILE_SIDE / 2 ? TILE_SIDE : 0));
  return [
    // In 4:2:0, pad would drop an odd last row or column.
    ...(size.width % 2 || size.height % 2 ? ['format=yuvj444p'] : []),
    `pad=${x + width}:${y + height}:${x}:${y}`,
    // Black padding would bleed into the picture's edge.
    `fillborders=right=${width - size.width}:bottom=${height - size.height}:mode=smear`,
    `crop=${width}:${height}:${x}:${y}`,
    'scale=out_color_matrix=bt601:out_range=pc',
    'format=yuv420p',
    `untile=${columns}x${rows}`,
    // Rate control would give fewer bits to a fast run of frames, so the tiles get a fixed rate.
    'settb=1/25',
    'setpts=N',
    'fps=25:eof_action=pass',
  ];
}

const STREAM = ['-color_range', 'pc', '-colorspace', 'smpte170m', '-f', 'hevc'];

const SEARCH = { qualities: [50, 70, 90], topQuality: 125, isSlow: true, seamBytes: 0.09, isThreaded: true };

const HEIC: Omit<ImageEncoder, 'id' | 'args'> = {
  maxSide: 65535,
  bytesPerPixel: 4,
  pixelFormat: () => 'yuvj420p',
  filters: cutIntoTiles,
  density: lossyDensity([0.0049, 0.0066, 0.0122, 0.0224, 0.0356, 0.0491, 0.0618, 0.0802, 0.0938, 0.1097]),
  wrap: (encoded, size, { metadata, icc }) =>
    writeHeic(encoded, size, { icc, exif: buildExifBlock(metadata), xmp: buildXmpPacket(metadata) }),
};

const X265: ImageEncoder = {
  ...HEIC,
  id: 'libx265',
  search: { ...SEARCH, qualityStep: 0.25 },
  args(quality, { threads }) {
    const params = [
      // Key frames are forced, as keyint=1 would mark the stream with a profile that phones needn't decode.
      'min-keyint=1:open-gop=0:bframes=0:rc-lookahead=0:scenecut=0',
      // One quantiser for all tiles. Its fraction only takes effect with adaptive quantisation on.
      'qcomp=1:ipratio=1:cutree=0:aq-mode=1:aq-strength=0.4',
      'info=0:log-level=error',
      ...(threads ? [`pools=${threads.encode}:frame-threads=2`] : []),
    ];
    return [
      ...['-c:v', 'libx265', '-preset', 'superfast', '-crf', quantiser(quality).toFixed(2)],
      ...['-force_key_frames', 'expr:1', '-forced-idr', '1', '-x265-params', params.join(':'), ...STREAM],
    ];
  },
};

const KVAZAAR: ImageEncoder = {
  ...HEIC,
  id: 'libkvazaar',
  // It takes whole quantisers only.
  search: { ...SEARCH, qualityStep: 1 / QUANTISER_PER_QUALITY },
  args(quality, { threads }) {
    // The preset comes first, as it overwrites the rest. Any bitrate would override the quantiser.
    const params = ['preset=veryfast', 'period=1', 'gop=0', `qp=${Math.round(quantiser(quality))}`];
    if (threads) params.push(`threads=${threads.encode}`);
    return ['-c:v', 'libkvazaar', '-b:v', '0', '-kvazaar-params', params.join(','), ...STREAM];
  },
};

/** In order of preference. Phones have only kvazaar. */
export const HEIC_ENCODERS = [X265, KVAZAAR];
