import { concat } from '../../containers/bytes';
import { parseOrRefuse } from '../../containers/guards';
import { readHeifColour } from '../../containers/heif/colour';
import { readItems, type HeifFile } from '../../containers/heif/items';
import { findAlphaItem, readPicture, type HeifPicture } from '../../containers/heif/picture';
import { tileStream } from '../../containers/heif/stream';
import { namedColour } from '../../containers/icc/code-points';
import { profileForPrimaries } from '../../containers/icc/profile';
import type { SourceContext } from '../../engine/context';
import type { ImageFacts } from '../../model/picture-facts';
import type { Colour } from '../../model/types';
import { DIVIDE_BY_OPACITY } from './alpha';
import { inputArgs, STRICT } from './command';
import { cutOut, type Decoded } from './cut-out';
import { transformed, wholeView } from './framing';
import { scaleAndTurn } from './picture';

const DEMUXERS = { hevc: 'hevc', av1: 'obu' };

/** FFmpeg 5.1 can't open HEIF and the phone build returns one tile, so the tiles are joined here. */
async function joinTiles(
  file: HeifFile,
  picture: HeifPicture,
  perTile: string[],
  context: SourceContext,
): Promise<Decoded> {
  const { tiles, codec, columns, rows, transforms, codedSize } = picture;
  const path = `${context.dir}/tiles-${tiles[0].id}`;
  await context.files.write(path, [concat(parseOrRefuse(() => tileStream(file, picture)))]);
  return {
    args: inputArgs(path, [...STRICT, '-noautorotate', '-f', DEMUXERS[codec]], context.capabilities.limits),
    head: '[0:v]',
    filters: [...perTile, ...(tiles.length > 1 ? [`tile=${columns}x${rows}`] : [])],
    view: transforms.reduce(transformed, wholeView(codedSize)),
    chromaStep: 2,
    hasAlpha: false,
  };
}

/** The container's colour description overrides the stream's. */
const statedCoding = ({ matrix = 'auto', range }: Colour): string => `setparams=colorspace=${matrix}:range=${range}`;

export async function openHeif(bytes: Uint8Array, { hdr }: ImageFacts, context: SourceContext): Promise<Decoded> {
  const { file, picture, alpha } = parseOrRefuse(() => {
    const file = readItems(bytes);
    const alphaItem = findAlphaItem(file);
    return { file, picture: readPicture(file, file.primary), alpha: alphaItem && readPicture(file, alphaItem) };
  });
  const { codes, icc = codes && profileForPrimaries(codes.primaries, codes.transfer) } = readHeifColour(file, picture);
  const colours = {
    ...(await joinTiles(file, picture, codes ? [statedCoding(namedColour(codes))] : [], context)),
    hdr,
    icc,
  };
  if (!alpha) return colours;

  // The plane is taken as it is: a range conversion would leave opaque pixels slightly clear.
  const mask = await joinTiles(file, alpha, ['extractplanes=y', 'setparams=range=pc'], context);
  const { size } = picture;
  const upright = (layer: Decoded, pixelFormat: string): string =>
    scaleAndTurn(cutOut(layer, size), size, pixelFormat).filters.join(',');
  const isPremultiplied = file.primary.references.some(({ type }) => type === 'prem');
  return {
    args: [...colours.args, ...mask.args],
    head: `[0:v]${upright(colours, 'gbrap')}[colours];[1:v]${upright(mask, 'gray')}[mask];[colours][mask]`,
    filters: ['alphamerge', ...(isPremultiplied ? [DIVIDE_BY_OPACITY] : [])],
    view: wholeView(size),
    chromaStep: 1,
    hasAlpha: true,
    icc,
  };
}
