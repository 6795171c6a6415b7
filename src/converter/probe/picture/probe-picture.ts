import { lengthOf } from '../../containers/bytes';
import { parseOrRefuse } from '../../containers/guards';
import { hdrColour, readHeifColour } from '../../containers/heif/colour';
import { readItems } from '../../containers/heif/items';
import { findAlphaItem, readPicture } from '../../containers/heif/picture';
import { SNIFF_BYTES, sniffImage } from '../../containers/sniff';
import { readWhole } from '../../engine/read-whole';
import type { Workspace } from '../../engine/workspace';
import { readImageTags } from '../../metadata/image';
import { readHeifMetadata } from '../../metadata/image/heif';
import { failure } from '../../model/failure';
import { orientedSize } from '../../model/geometry';
import type { ImageContainer } from '../../model/picture-facts';
import type { ProbedMedia } from '../../model/source';
import { readHeader, type FlatContainer } from './headers';

type Description = Pick<ProbedMedia, 'width' | 'height' | 'metadata' | 'image'>;

const FLOAT_RGB_BYTES = 12;

function describeFlat(container: FlatContainer, bytes: Uint8Array): Description {
  const { width, height, ...pixels } = readHeader(container, bytes);
  const { metadata, orientation } = readImageTags(bytes);
  return { ...orientedSize({ width, height }, orientation), metadata, image: { container, orientation, ...pixels } };
}

function describeHeif(container: ImageContainer, bytes: Uint8Array): Description {
  const file = readItems(bytes);
  const picture = readPicture(file, file.primary);
  const { size, depth } = picture;
  const hasAlpha = Boolean(findAlphaItem(file));
  const isHdr = hdrColour(readHeifColour(file, picture).nclx);
  const bytesPerPixel = (hasAlpha ? 5.5 : 1.5) * Math.ceil(depth / 8) + (isHdr ? FLOAT_RGB_BYTES : 0);
  const codedBytes = lengthOf(picture.tiles.flatMap(({ extents }) => extents));
  return {
    ...size,
    metadata: readHeifMetadata(file),
    image: { container, orientation: 1, hasAlpha, isGrey: false, depth, animated: false, bytesPerPixel, codedBytes },
  };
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
