import type { EditSpec } from '../../model/edit';
import type { ConversionRequest } from '../../model/request';
import type { SourceMedia } from '../../model/source';
import type { AudioTrack } from '../../model/track-facts';
import type { AudioPlan } from '../../plan/audio/audio-plan';
import { mayChangeLayout } from '../../plan/timed/copying';
import { cutStartMs, seconds, type Timeline } from '../../plan/timed/timeline';

const LAYOUTS: Record<number, string> = { 1: 'mono', 2: 'stereo', 6: '5.1' };
/** A start later than this is filled with silence. */
const LATE_MS = 30;

function timingFilters(track: AudioTrack, source: SourceMedia, timeline: Timeline): string[] {
  const { skipMs, speed } = timeline;
  // A new layout restarts the filters, and they would pad from zero again.
  const padsStart =
    (track.hasGaps || track.startMs - cutStartMs(timeline) > LATE_MS) && !mayChangeLayout(track, source);
  return [
    ...(skipMs > 0 ? [`atrim=start=${seconds(skipMs)}`, `asetpts=PTS-${seconds(skipMs)}/TB`] : []),
    // Silence fills any gaps, which keeps the sound in step with the picture.
    ...(source.kind === 'video' || track.hasGaps ? [`aresample=async=1${padsStart ? ':first_pts=0' : ''}`] : []),
    // atempo counts on from its first time, also after such a restart.
    ...(speed === 1 ? [] : [`asetpts=PTS/${speed}`, `atempo=${speed}`]),
  ];
}

const mixesMicrophones = ({ track, channels }: AudioPlan, { channels: choice }: EditSpec): boolean =>
  track.isMultitrack && channels < track.channels && choice !== 'left' && choice !== 'right';

function channelFilters(plan: AudioPlan, edit: EditSpec): string[] {
  const { channels: count } = plan.track;
  const toAll = (mix: string): string[] => [
    plan.channels === 2 ? `pan=stereo|c0=${mix}|c1=${mix}` : `pan=mono|c0=${mix}`,
  ];
  if (count === 1) return plan.channels === 2 ? toAll('c0') : [];
  if (edit.channels === 'left') return toAll('c0');
  if (edit.channels === 'right') return toAll('c1');
  if (plan.invertsRight) return ['pan=stereo|c0=c0|c1=-1*c1'];
  // Separate voices add up in power, and the limiter catches the rest.
  const gain = (1 / Math.sqrt(count)).toFixed(3);
  return mixesMicrophones(plan, edit)
    ? toAll(Array.from({ length: count }, (_, channel) => `${gain}*c${channel}`).join('+'))
    : [];
}

/** From decoded samples to those that the encoder takes, leaving their timing alone. */
export function shapingFilters(plan: AudioPlan, edit: EditSpec): string[] {
  const { sampleRateHz, channels, headroomGain, track } = plan;
  const layout = LAYOUTS[channels];
  // A recorder may label its fourth microphone as the bass channel, which a downmix leaves out.
  const bass = track.codec.startsWith('pcm') ? ':lfe_mix_level=0.7' : '';
  const keepsOverload = track.precision === 'float' && plan.encoder.keepsFloat;
  return [
    ...(headroomGain === 1 ? [] : [`volume=${headroomGain}`]),
    // Whole-number samples would clip before the limiter.
    ...(mixesMicrophones(plan, edit)
      ? ['aformat=sample_fmts=flt', ...channelFilters(plan, edit), 'aformat=sample_fmts=flt']
      : channelFilters(plan, edit)),
    // Without a ceiling, a downmix of float samples adds its channels up past full scale.
    `aresample=${sampleRateHz}:rematrix_maxval=1${bass}`,
    // Naming the layout also turns 5.1(side), which Opus refuses, into plain 5.1.
    `aformat=sample_rates=${sampleRateHz}${layout ? `:channel_layouts=${layout}` : ''}`,
    ...(edit.volume === 1 ? [] : [`volume=${edit.volume}`]),
    ...((edit.volume > 1 || mixesMicrophones(plan, edit)) && !keepsOverload
      ? ['alimiter=limit=0.95:level=0:latency=1']
      : []),
  ];
}

export const audioFilters = (plan: AudioPlan, { source, edit }: ConversionRequest, timeline: Timeline): string[] => [
  ...timingFilters(plan.track, source, timeline),
  ...shapingFilters(plan, edit),
];
