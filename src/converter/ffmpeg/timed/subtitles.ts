import { clockTime } from '../../../utils/clock-time';
import { clamp } from '../../../utils/numbers';
import type { SourceContext } from '../../engine/context';
import { guardedInput } from '../../engine/ffprobe';
import { readText } from '../../engine/read-whole';
import type { SubtitleTrack, TrackLabel } from '../../model/track-facts';
import { cutStartMs, type Timeline } from '../../plan/timed/timeline';

export interface OpenedSubtitles extends TrackLabel {
  inputArgs: string[];
}

const CUE_HEADER = /^\d+\r?\n([\d:,]+) --> ([\d:,]+).*\r?\n/m;

function msOf(stamp: string): number {
  const [hours, minutes, wholeSeconds, ms] = stamp.split(/[:,]/).map(Number);
  return ((hours * 60 + minutes) * 60 + wholeSeconds) * 1000 + ms;
}

/** FFmpeg's own options would neither shorten the cue on screen at a cut, nor change a cue's length with the speed. */
function retimed(subRip: string, timeline: Timeline): string {
  const outputMs = (stamp: string): number =>
    clamp((msOf(stamp) - cutStartMs(timeline)) / timeline.speed, 0, timeline.durationMs);
  const [, ...parts] = subRip.split(CUE_HEADER);
  const cues: string[] = [];
  for (let at = 0; at < parts.length; at += 3) {
    const times = [parts[at], parts[at + 1]].map(outputMs);
    const header = times.map((ms) => clockTime(ms).replace('.', ',')).join(' --> ');
    if (times[1] > times[0]) cues.push(`${cues.length + 1}\n${header}\n${parts[at + 2]}`);
  }
  return cues.join('');
}

/** An input for each track that has a cue in the part that is kept, on the output's clock. */
export async function openSubtitles(
  tracks: SubtitleTrack[],
  timeline: Timeline,
  context: SourceContext,
): Promise<OpenedSubtitles[]> {
  if (tracks.length === 0) return [];
  const pathOf = ({ index }: SubtitleTrack): string => `${context.dir}/subtitles-${index}.srt`;
  const outputs = tracks.flatMap((track) => [
    '-map',
    `0:${track.index}`,
    '-c:s',
    track.isSubRip ? 'copy' : 'text',
    '-f',
    'srt',
    pathOf(track),
  ]);
  await context.encode([...guardedInput(context.input), ...outputs]);

  const opened: OpenedSubtitles[] = [];
  for (const track of tracks) {
    const cues = retimed(await readText(pathOf(track), context), timeline);
    await context.files.write(pathOf(track), [new TextEncoder().encode(cues)]);
    if (cues) opened.push({ ...track, inputArgs: ['-protocol_whitelist', 'file', '-f', 'srt', '-i', pathOf(track)] });
  }
  return opened;
}
