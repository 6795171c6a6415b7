import { lengthOf } from '../../containers/bytes';
import { parseOrRefuse } from '../../containers/guards';
import { readHeifColour } from '../../containers/heif/colour';
import { readItems } from '../../containers/heif/items';
import { findAlphaItem, readPicture } from '../../containers/heif/picture';
import { hdrColour } from '../../containers/icc/code-points';
import { SNIFF_BYTES, sniffImage } from '../../containers/sniff';
import { readWhole } from '../../engine/read-whole';
import type { Workspace } from '../../engine/workspace';
import { readHeifTags, readImageTags } from '../../metadata/image';
import { failure } from '../../model/failure';
import { orientedSize } from '../../model/geometry';
import type { ImageContainer } from '../../model/picture-facts';
import type { ProbedMedia } from '../../model/source';
import type { Size } from '../../model/types';
import type { FlatContainer, Header } from './header';
import { readHeader } from './headers';

type Description = Pick<ProbedMedia, 'width' | 'height' | 'metadata' | 'image'>;

/** A video decoder holds several frames' worth, which for a grid are only tiles. */
const UNTILED_COPIES = 3.5;
const ALPHA_MERGE_BYTES = 10;

/** Pixels are made square by stretching their longer side, so that no detail is lost. */
const squared = ({ storedSize: { width, height }, pixelAspect = 1 }: Header): Size => ({
  width: Math.round(width * Math.max(1, pixelAspect)),
  height: Math.round(height / Math.min(1, pixelAspect)),
});

function describeFlat(container: FlatContainer, bytes: Uint8Array): Description {
  const header = readHeader(container, bytes);
  const { metadata, orientation, hasGainMap } = readImageTags(bytes);
  return {
    ...orientedSize(squared(header), orientation),
    metadata,
    image: { container, orientation, hasGainMap, ...header },
  };
}

function describeHeif(container: ImageContainer, bytes: Uint8Array): Description {
  const file = readItems(bytes);
  const picture = readPicture(file, file.primary);
  const { size, depth, subsampling, tiles } = picture;
  const samples = (1 + 2 / subsampling) * (tiles.length > 1 ? 1 : UNTILED_COPIES);
  const hasAlpha = Boolean(findAlphaItem(file));
  const { metadata, hasGainMap } = readHeifTags(file);
  const image = {
    container,
    orientation: 1,
    storedSize: picture.codedSize,
    hasAlpha,
    isGrey: false,
    chromaStep: 2,
    depth,
    hasGainMap,
    hdr: hdrColour(readHeifColour(file, picture).codes),
    animated: file.isSequence,
    bytesPerPixel: samples * Math.ceil(depth / 8) + (hasAlpha ? ALPHA_MERGE_BYTES : 0),
    codedBytes: lengthOf(picture.tiles.flatMap(({ extents }) => extents)),
  };
  return { ...size, metadata, image };
}

export const describeImage = (container: ImageContainer, bytes: Uint8Array): Description =>
  parseOrRefuse(() =>
    container === 'heic' || container === 'avif' ? describeHeif(container, bytes) : describeFlat(container, bytes),
  );

/** Undefined when the file is not a still picture. Nothing is decoded. */
export async function probeImage(input: string, workspace: Workspace): Promise<ProbedMedia | undefined> {
  const container = sniffImage(await workspace.files.read(input, 0, SNIFF_BYTES));
  if (!container) return undefined;
  if (container === 'avif' && workspace.ffmpeg.predecode?.codecs.includes('av1')) {
    throw failure('unsupportedHere', { name: 'AVIF pictures' });
  }
  const description = describeImage(container, await readWhole(input, workspace));
  return { kind: 'image', format: container, hasAudio: false, ...description };
}
