import { formatBytes } from '../../utils/units';
import type { EditSpec } from '../model/edit';
import { formatOf, FORMATS, listedUnder, VIDEO_CODEC_LABELS, type Format, type FormatId } from '../model/formats';
import { recipeFor, REMOVE_TAGS, type Recipe, type SizeChoice } from '../model/recipe';
import type { OutputKind, VideoCodec } from '../model/types';
import type { Input } from './context';
import {
  CLIP,
  HDR_CARD_CROP,
  HDR_CLIP,
  LONG_CLIP,
  PHOTO,
  recordedIn,
  SMALL_VIDEO,
  SOUND,
  withPrivateTags,
} from './inputs';

export interface Check {
  /** No two checks have the same. */
  label: string;
  input: Input;
  recipe: Recipe;
  crop?: EditSpec['crop'];
  /** The job is cancelled once it is under way. */
  isCancelled?: boolean;
}

const INPUTS: Record<OutputKind, Input> = { image: PHOTO, video: CLIP, audio: SOUND };

const inputFor = (id: FormatId): Input => INPUTS[listedUnder(formatOf(id))];

function formatChecks(format: Format): Check[] {
  const { id, label } = format;
  // The photo is a JPEG, which would be copied.
  const size: SizeChoice = id === 'jpeg' ? { kind: 'quality', level: 80 } : { kind: 'same' };
  if (format.kind !== 'video') return [{ label, input: inputFor(id), recipe: recipeFor(id, { size }) }];
  return format.videoCodecs.map((videoCodec) => ({
    label: `${label} with ${VIDEO_CODEC_LABELS[videoCodec]}`,
    input: CLIP,
    recipe: recipeFor(id, { videoCodec }),
  }));
}

const targetCheck = (id: FormatId, bytes: number): Check => ({
  label: `${formatOf(id).label} under ${formatBytes(bytes)}`,
  input: inputFor(id),
  recipe: recipeFor(id, { size: { kind: 'target', bytes } }),
});

const decodingCheck = (codec: VideoCodec): Check => ({
  label: `From ${VIDEO_CODEC_LABELS[codec]} at 1080p`,
  input: recordedIn(codec),
  recipe: recipeFor('mp4', { resolution: { kind: 'within', ...SMALL_VIDEO } }),
});

const removalCheck = (label: string, id: FormatId): Check => ({
  label,
  input: withPrivateTags(inputFor(id), id),
  recipe: recipeFor(id, { tags: REMOVE_TAGS }),
});

export const CHECK_GROUPS: { title: string; checks: Check[] }[] = [
  { title: 'Formats', checks: FORMATS.flatMap(formatChecks) },
  {
    title: 'Target size',
    checks: [
      targetCheck('jpeg', 100e3),
      targetCheck('mp4', 400e3),
      targetCheck('gif', 400e3),
      targetCheck('mp3', 100e3),
    ],
  },
  {
    title: 'Reading video',
    checks: [
      decodingCheck('h264'),
      decodingCheck('hevc'),
      { label: 'HDR with a crop', input: HDR_CLIP, recipe: recipeFor('mp4'), crop: HDR_CARD_CROP },
    ],
  },
  {
    title: 'Privacy and control',
    checks: [
      removalCheck('Remove all, on a photo', 'jpeg'),
      removalCheck('Remove all, on a video', 'mov'),
      { label: 'Cancel a conversion', input: LONG_CLIP, recipe: recipeFor('webm'), isCancelled: true },
    ],
  },
];

export const CHECKS = CHECK_GROUPS.flatMap(({ checks }) => checks);
