import { mean } from '../../../utils/numbers';
import { viewOf } from '../../containers/bytes';
import type { SourceContext } from '../../engine/context';
import { areaOf, orientedSize, scaleSize } from '../../model/geometry';
import type { FootageSample } from '../../model/samples';
import type { VideoTrack } from '../../model/track-facts';
import type { Size } from '../../model/types';
import { sampleShrink } from '../../plan/budget/ideal-scale';
import type { Timeline } from '../../plan/timed/timeline';
import { encodedFrameBytes, spotInput, spotTimes } from './spots';

interface Spot {
  keyBytes: number;
  nextBytes: number;
  /** The mean squared error of the first frame once halved and doubled again. A blank frame has none. */
  halvingError: number;
}

/** As shares of the part that is kept. */
const SPOTS = [0, 0.3, 0.6, 0.85];
const FRAMES_PER_SPOT = 4;
/** Squared errors are written in 16 bits, in steps of this fraction. With fewer cells, `scale` would pass through 8 bits. */
const ERRORS = { steps: 16, grid: 32 };
/** An opening whose frames cost under this share of the busiest is still. */
const STILL_SHARE = 0.3;

/** Gives frames of `size`, and what the first lost against one of twice that size. */
function halvingGraph(stream: number, { width, height }: Size): string {
  const doubled = `scale=${2 * width}:${2 * height}`;
  const squared = `lut='min(65535,${ERRORS.steps}*pow(val/257,2))'`;
  return [
    `[0:${stream}]trim=end_frame=${FRAMES_PER_SPOT},setpts=N/25/TB,${doubled}:flags=area,format=yuv420p,setsar=1,split[large][first]`,
    '[first]trim=end_frame=1,extractplanes=y[original]',
    `[large]scale=${width}:${height}:flags=area,split[small][halved]`,
    `[halved]trim=end_frame=1,${doubled}:flags=lanczos,format=yuv420p,extractplanes=y[restored]`,
    `[restored][original]blend=all_mode=difference,scale=in_range=pc:out_range=pc,format=gray16le,${squared}[errors]`,
    `[errors]scale=${ERRORS.grid}:${ERRORS.grid}:flags=area:in_range=pc:out_range=pc[cells]`,
  ].join(';');
}

/** Every build has the MPEG-4 encoder, so every device sees the same figures. */
async function measureSpot(
  ms: number,
  track: VideoTrack,
  size: Size,
  context: SourceContext,
): Promise<Spot | undefined> {
  const errorsPath = `${context.dir}/errors-${ms}`;
  const args = [
    ...['-threads', '1', '-skip_loop_filter', 'all', ...spotInput(ms, track, context)],
    ...['-filter_complex', halvingGraph(track.index, size)],
    ...['-map', '[cells]', '-f', 'rawvideo', errorsPath],
    ...['-map', '[small]', '-r', '25', '-c:v', 'mpeg4', '-q:v', '10', '-threads', '1'],
  ];
  const [keyBytes, ...following] = await encodedFrameBytes(args, `frames-${ms}`, context);
  if (following.length === 0) return undefined;
  const cells = viewOf(await context.files.read(errorsPath, 0, 2 * ERRORS.grid ** 2));
  const errors = Array.from({ length: cells.byteLength / 2 }, (_, cell) => cells.getUint16(2 * cell, true));
  return { keyBytes, nextBytes: mean(following), halvingError: mean(errors) / ERRORS.steps };
}

/** Encodes a few small frames to see how busy and how sharp the kept part of a video is. */
export async function measureCharacter(
  track: VideoTrack,
  timeline: Timeline,
  context: SourceContext,
): Promise<FootageSample | undefined> {
  const size = orientedSize(scaleSize(track, sampleShrink(track)), track.orientation);
  const tried = await Promise.all(spotTimes(SPOTS, track, timeline).map((ms) => measureSpot(ms, track, size, context)));
  const spots = tried.filter((spot) => spot !== undefined).filter(({ halvingError }) => halvingError > 0);
  if (spots.length === 0) return undefined;
  const meanOf = (key: keyof Spot): number => mean(spots.map((spot) => spot[key]));
  const busiestBytes = Math.max(...spots.map(({ nextBytes }) => nextBytes));
  return {
    keyBitsPerPixel: (8 * meanOf('keyBytes')) / areaOf(size),
    nextBitsPerPixel: (8 * meanOf('nextBytes')) / areaOf(size),
    halvedPsnr: 10 * Math.log10(255 ** 2 / meanOf('halvingError')),
    opensStill: tried[0] !== spots[0] || spots[0].nextBytes < STILL_SHARE * busiestBytes,
  };
}
