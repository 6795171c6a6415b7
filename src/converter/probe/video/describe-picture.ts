import { numberOf, type ProbedStream } from '../../engine/ffprobe';
import type { Workspace } from '../../engine/workspace';
import type { VideoPicture } from '../../model/video-facts';

const known = (value: string | undefined): string | undefined =>
  value && !/unknown|reserved/.test(value) ? value : undefined;

export const isInterlaced = (stream: ProbedStream): boolean => /^(tt|bb|tb|bt)$/.test(stream.field_order ?? '');

export async function describePicture(
  stream: ProbedStream,
  _file: { input: string; demuxer: string },
  _workspace: Workspace,
): Promise<VideoPicture> {
  const { width: storedWidth = 0, height = 0 } = stream;
  const isGif = stream.codec_name === 'gif';
  // Viewers ignore the aspect byte of a GIF.
  const width = Math.round(storedWidth * ((!isGif && numberOf(stream.sample_aspect_ratio)) || 1));
  const rotation = stream.side_data_list?.find((side) => side.rotation !== undefined)?.rotation;
  const interlaced = isInterlaced(stream);

  return {
    ...(Math.abs(Math.round(rotation ?? 0)) % 180 === 90 ? { width: height, height: width } : { width, height }),
    pixelFormat: stream.pix_fmt ?? 'unknown',
    colour: {
      matrix: known(stream.color_space),
      range: known(stream.color_range),
      transfer: known(stream.color_transfer),
      primaries: known(stream.color_primaries),
    },
    interlaced,
    anamorphic: width !== storedWidth,
    turned: rotation !== undefined,
  };
}
