import { parseOrRefuse } from '../../containers/guards';
import { codingFilters, hdrColour, readHeifColour } from '../../containers/heif/colour';
import { readItems, type HeifFile } from '../../containers/heif/items';
import { findAlphaItem, readPicture, type HeifPicture } from '../../containers/heif/picture';
import { tileStream } from '../../containers/heif/stream';
import { profileForPrimaries, rgbProfile } from '../../containers/icc/profile';
import type { SourceContext } from '../../engine/context';
import { frameToRgb } from '../video/frame-colour';
import { convertTo, inputArgs, STRICT } from './command';
import type { OpenedPicture } from './open-still';

const DEMUXERS = { hevc: 'hevc', av1: 'obu' };

async function writeInput(
  file: HeifFile,
  picture: HeifPicture,
  name: string,
  context: SourceContext,
): Promise<string[]> {
  const path = `${context.dir}/${name}`;
  await context.files.write(
    path,
    parseOrRefuse(() => tileStream(file, picture)),
  );
  return inputArgs(path, [...STRICT, '-noautorotate', '-f', DEMUXERS[picture.codec]], context.capabilities.limits);
}

/** FFmpeg 5.1 can't open HEIF and the phone build returns one tile, so the tiles are joined here. */
export async function openHeif(bytes: Uint8Array, context: SourceContext): Promise<OpenedPicture> {
  const { file, picture, alpha } = parseOrRefuse(() => {
    const file = readItems(bytes);
    const alphaItem = findAlphaItem(file);
    return { file, picture: readPicture(file, file.primary), alpha: alphaItem && readPicture(file, alphaItem) };
  });
  const { icc, nclx } = readHeifColour(file, picture);
  const hdr = hdrColour(nclx);
  const toneMapping = hdr
    ? await frameToRgb({ ...picture.size, colour: hdr, pixelFormat: 'yuv420p10le' }, context)
    : [];
  const filters = [...codingFilters(nclx), ...picture.filters, ...toneMapping];
  // Tone mapping ends in sRGB, which needs no profile.
  const profile = hdr ? undefined : (rgbProfile(icc) ?? (nclx && profileForPrimaries(nclx.colour_primaries)));
  const args = await writeInput(file, picture, 'tiles', context);
  if (!alpha) return { args, head: '[0:v]', filters, icc: profile };

  const colours = [...filters, ...convertTo(picture.size, 'gbrap')];
  // The plane is taken as it is: a range conversion would leave opaque pixels slightly clear.
  const mask = ['extractplanes=y', 'setparams=range=pc', ...alpha.filters, ...convertTo(picture.size, 'gray')];
  const isPremultiplied = file.primary.references.some(({ type }) => type === 'prem');
  return {
    args: [...args, ...(await writeInput(file, alpha, 'alpha-tiles', context))],
    head: `[0:v]${colours.join(',')}[colours];[1:v]${mask.join(',')}[mask];[colours][mask]`,
    filters: isPremultiplied ? ['alphamerge', 'unpremultiply=inplace=1'] : ['alphamerge'],
    icc: profile,
  };
}
