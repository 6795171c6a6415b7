import { concat } from '../../containers/bytes';
import {
  FAX_COMPRESSIONS,
  JPEG_COMPRESSION,
  PHOTOMETRIC,
  readPage,
  TAG,
  type TiffPage,
} from '../../containers/tiff-pixels/page';
import { asJpegs, asStrips, readPieces, type Pieces } from '../../containers/tiff-pixels/pieces';
import type { SourceContext } from '../../engine/context';
import { DIVIDE_BY_OPACITY, flattenOn } from './alpha';
import { inputArgs, STRICT, type PictureInput } from './command';
import { rewrappedInput } from './still-input';

/** Inks are decoded as if they were RGBA, since FFmpeg converts only some of their layouts. */
const INKS_TO_LIGHT = ['format=rgba', 'lutrgb=r=negval:g=negval:b=negval:a=negval', flattenOn(0)];

/** What FFmpeg's decoder doesn't take from the page's fields. */
function sampleFilters({ photometric, extra, numbers }: TiffPage): string[] {
  if (extra === 'premultiplied') return [DIVIDE_BY_OPACITY];
  if (extra === 'other') return ['format=gbrp16le'];
  if (photometric !== PHOTOMETRIC.yCbCr) return [];
  const [black] = numbers(TAG.blackAndWhite);
  return [`setparams=colorspace=bt470bg:range=${black ? 'tv' : 'pc'}`];
}

async function openStrips(page: TiffPage, pieces: Pieces, context: SourceContext): Promise<PictureInput> {
  const { isTiled, columns, rows } = pieces;
  const hasFourInks = page.photometric === PHOTOMETRIC.cmyk && !page.extra;
  const parts = asStrips(hasFourInks ? { ...page, photometric: PHOTOMETRIC.rgb } : page, pieces);
  // A fax often has a few bad lines, and viewers show the rest.
  const input = await rewrappedInput(
    parts,
    'tiff',
    FAX_COMPRESSIONS.includes(page.compression) ? ['-xerror'] : STRICT,
    context,
  );
  const placing = isTiled ? [`untile=1x${columns * rows}`, `tile=${columns}x${rows}`] : [];
  return { ...input, filters: [...placing, ...(hasFourInks ? INKS_TO_LIGHT : sampleFilters(page))] };
}

async function openJpegs(page: TiffPage, pieces: Pieces, context: SourceContext): Promise<PictureInput> {
  const { isTiled, columns, rows } = pieces;
  const jpegs = asJpegs(page, pieces);
  const stream = async (name: string, frames: Uint8Array[][]): Promise<string[]> => {
    const path = `${context.dir}/${name}`;
    await context.files.write(path, [concat(frames.flat())]);
    return inputArgs(path, [...STRICT, '-f', 'mjpeg'], context.capabilities.limits);
  };
  if (isTiled || rows === 1)
    return { args: await stream('tiles', jpegs), head: '[0:v]', filters: [`tile=${columns}x${rows}`] };
  // The last strip can be shorter, and the frames of one stream must be of one size.
  return {
    args: [...(await stream('strips', jpegs.slice(0, -1))), ...(await stream('last-strip', jpegs.slice(-1)))],
    head: `[0:v]tile=1x${rows - 1}[strips];[strips][1:v]`,
    filters: ['vstack'],
  };
}

/** FFmpeg's own decoder gives a blank picture for tiles and for JPEG compression. */
export function openTiff(bytes: Uint8Array, context: SourceContext): Promise<PictureInput> {
  const page = readPage(bytes);
  return (page.compression === JPEG_COMPRESSION ? openJpegs : openStrips)(page, readPieces(bytes, page), context);
}
