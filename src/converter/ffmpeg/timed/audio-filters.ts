import type { EditSpec } from '../../model/edit';
import type { ConversionRequest } from '../../model/request';
import type { AudioTrack } from '../../model/track-facts';
import { seconds, type Timeline } from '../../plan/timed/timeline';

const LAYOUTS: Record<number, string> = { 1: 'mono', 2: 'stereo', 6: '5.1' };

function timingFilters({ skipMs, speed }: Timeline, fromVideo: boolean): string[] {
  const filters: string[] = [];
  if (skipMs > 0) filters.push(`atrim=start=${seconds(skipMs)}`, `asetpts=PTS-${seconds(skipMs)}/TB`);
  // Silence fills a late start and any gaps, which keeps the sound in step with the picture.
  if (fromVideo) filters.push('aresample=async=1:first_pts=0');
  if (speed !== 1) filters.push(`atempo=${speed}`);
  return filters;
}

function pickChannels(track: AudioTrack, choice: EditSpec['channels']): string[] {
  if (track.channels === 1) return choice === 'stereo' ? ['pan=stereo|c0=c0|c1=c0'] : [];
  if (choice === 'left') return ['pan=mono|c0=c0'];
  return choice === 'right' ? ['pan=mono|c0=c1'] : [];
}

export function audioFilters(
  track: AudioTrack,
  { source, edit }: ConversionRequest,
  timeline: Timeline,
  { sampleRateHz, channels }: Pick<AudioTrack, 'sampleRateHz' | 'channels'>,
): string[] {
  const layout = LAYOUTS[channels];
  return [
    ...timingFilters(timeline, source.kind === 'video'),
    ...pickChannels(track, edit.channels),
    // Without a ceiling, a downmix of float samples adds its channels up past full scale.
    `aresample=${sampleRateHz}:rematrix_maxval=1`,
    // Naming the layout also turns 5.1(side), which Opus refuses, into plain 5.1.
    `aformat=sample_rates=${sampleRateHz}${layout ? `:channel_layouts=${layout}` : ''}`,
    ...(edit.volume === 1 ? [] : [`volume=${edit.volume}`]),
    ...(edit.volume > 1 ? ['alimiter=limit=0.95:level=0:latency=1'] : []),
  ];
}
