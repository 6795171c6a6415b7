import { formatBytes, formatDimensions } from '../../utils/units';
import { textAt } from '../containers/bytes';
import { readWhole } from '../engine/read-whole';
import { framingOf, isSameSize, sizeAt } from '../model/geometry';
import { targetBytesOf } from '../model/recipe';
import type { ConversionRequest } from '../model/request';
import type { SourceMedia } from '../model/source';
import { isHdr } from '../model/video-facts';
import type { CheckContext } from './context';
import { PRIVATE_TEXT } from './inputs';
import { problemWithCard, problemWithTone } from './judge-content';

/** Says what is wrong with an output, if anything. */
type Judge = (output: SourceMedia, request: ConversionRequest, context: CheckContext) => Problem | Promise<Problem>;
type Problem = string | undefined;

const LENGTH_SLACK_MS = 150;
const SHAPE_SLACK = 0.02;
const LEAST_FILL = 0.7;

const judgeFormat: Judge = ({ format, tracks }, { recipe }) => {
  const video = tracks?.video;
  if (format !== recipe.format) return `It came out as ${format}.`;
  if (!video || format === 'gif') return undefined;
  if (recipe.videoCodec && video.codec !== recipe.videoCodec) return `It came out as ${video.codec}.`;
  return video.colour.matrix === 'bt709' && !isHdr(video) ? undefined : 'Its colours are wrongly labelled.';
};

const judgeBytes: Judge = ({ sizeBytes }, { recipe }) => {
  const target = targetBytesOf(recipe);
  if (!target || (sizeBytes <= target && sizeBytes >= LEAST_FILL * target)) return undefined;
  return `It is ${formatBytes(sizeBytes)}, for a target of ${formatBytes(target)}.`;
};

const judgeLength: Judge = ({ durationMs = 0 }, { source: { durationMs: wantedMs = 0 } }) =>
  Math.abs(durationMs - wantedMs) <= LENGTH_SLACK_MS
    ? undefined
    : `It lasts ${Math.round(durationMs)} ms, not ${Math.round(wantedMs)}.`;

const judgeDimensions: Judge = ({ width = 0, height = 0, kind }, { source, edit, recipe }) => {
  if (!source.width || !source.height) return undefined;
  const wanted = sizeAt(recipe.resolution, framingOf({ width: source.width, height: source.height }, edit).size);
  const mayShrink = kind === 'gif' || recipe.size.kind === 'target';
  const keepsShape = Math.abs(width / height / (wanted.width / wanted.height) - 1) < SHAPE_SLACK;
  if (mayShrink ? keepsShape : isSameSize({ width, height }, wanted)) return undefined;
  return `It is ${formatDimensions({ width, height })}, not ${formatDimensions(wanted)}.`;
};

const judgeColours: Judge = (output, _request, context) =>
  output.kind === 'audio' ? undefined : problemWithCard(output, context);

const judgeSound: Judge = (output, { source }, context) =>
  source.hasAudio && output.kind !== 'gif' ? problemWithTone(output, context) : undefined;

const judgeTags: Judge = async ({ uri, metadata }, { source, recipe }, context) => {
  if (recipe.tags.rest === 'keep') return undefined;
  if (!source.metadata.location) return "The location that was to be removed couldn't be written.";
  const bytes = await readWhole(uri, context);
  const isClean = Object.keys(metadata).length === 0 && !textAt(bytes, 0, bytes.length).includes(PRIVATE_TEXT);
  return isClean ? undefined : 'It still holds metadata.';
};

const JUDGES = [judgeFormat, judgeBytes, judgeLength, judgeDimensions, judgeColours, judgeSound, judgeTags];

/** The first thing that is wrong with the output of a request for the test card. */
export async function problemWith(path: string, request: ConversionRequest, context: CheckContext): Promise<Problem> {
  const output = await context.converter.probe(path);
  for (const judge of JUDGES) {
    const problem = await judge(output, request, context);
    if (problem) return problem;
  }
  return undefined;
}
