import { sum } from '../../utils/numbers';
import { AUDIO_ENCODERS } from '../codecs/audio-encoders';
import type { SourceContext } from '../engine/context';
import { guardedInput } from '../engine/ffprobe';
import { filterPath } from '../engine/filter-path';
import { listingTo, readListing } from '../engine/listing';
import { readText } from '../engine/read-whole';
import { shapingFilters } from '../ffmpeg/timed/audio-filters';
import { streamOptions } from '../ffmpeg/timed/options';
import type { SoundSample } from '../model/sound-sample';
import type { AudioTrack } from '../model/track-facts';
import { foldsToMono, mayClip, withSoundSample, type AudioPlan } from '../plan/audio/audio-plan';
import type { TimedPlan } from '../plan/timed/timed-plan';
import { cutStartMs, seconds } from '../plan/timed/timeline';
import type { SampleTask } from './sampler';

/** Where to listen, as shares of the part that is kept. */
const SPOTS = [0.1, 0.35, 0.6, 0.85];
const EXCERPT_MS = 1500;
/** The channels' sum is this much weaker than their difference. */
const CANCELLING_DB = 6;

/** A figure of the whole sound for each channel that `filters` give, in decibels. */
async function readLevels(
  track: AudioTrack,
  filters: string[],
  measure: string,
  input: string[],
  context: SourceContext,
): Promise<number[]> {
  const path = `${context.dir}/levels.txt`;
  const graph = [
    ...filters,
    'asetnsamples=n=1048576:p=0',
    `astats=metadata=1:measure_overall=none:measure_perchannel=${measure}`,
    `ametadata=print:file=${filterPath(path)}`,
  ];
  await context.encode([
    ...input,
    '-map',
    `0:${track.index}`,
    '-af',
    graph.join(','),
    '-f',
    'null',
    `${context.dir}/nothing`,
  ]);
  const lastFrame = (await readText(path, context)).split('frame:').pop() ?? '';
  return [...lastFrame.matchAll(/_level=(\S+)/g)].map(([, level]) =>
    Number.isNaN(Number(level)) ? -Infinity : Number(level),
  );
}

const excerpt = (startMs: number, lengthMs: number, { input }: SourceContext): string[] => [
  ...['-threads', '1', '-ss', seconds(startMs), '-t', seconds(lengthMs), ...guardedInput(input)],
];

async function trialKbps(
  sound: AudioPlan,
  { request, timeline }: TimedPlan,
  context: SourceContext,
): Promise<number | undefined> {
  const keptMs = timeline.durationMs * timeline.speed;
  const starts = keptMs > SPOTS.length * EXCERPT_MS ? SPOTS.map((share) => share * (keptMs - EXCERPT_MS)) : [0];
  const inputs = starts.flatMap((ms) =>
    excerpt(cutStartMs(timeline) + ms, starts.length > 1 ? EXCERPT_MS : keptMs, context),
  );
  const options = { filter: shapingFilters(sound, request.edit).join(','), ...sound.encoder.options(sound) };
  const path = `${context.dir}/trial.txt`;
  // Each is a stream of its own: joined by `concat`, one whose layout changes hangs FFmpeg 9.
  const maps = starts.flatMap((_, at) => ['-map', `${at}:${sound.track.index}`]);
  await context.encode([
    '-filter_threads',
    '1',
    ...inputs,
    ...maps,
    ...streamOptions('a', options),
    ...listingTo(path),
  ]);
  const packets = (await readListing(path, context)).flat();
  return (8 * sum(packets.map(({ bytes }) => bytes))) / sum(packets.map(({ durationMs }) => durationMs)) || undefined;
}

const needsTrial = ({ copy, encoder }: AudioPlan, { video, budget }: TimedPlan): boolean =>
  !copy && !video && !budget && encoder !== AUDIO_ENCODERS.pcm;

async function sampleTrack(sound: AudioPlan, plan: TimedPlan, context: SourceContext): Promise<SoundSample> {
  const { timeline, request } = plan;
  const [startMs, keptMs] = [cutStartMs(timeline), timeline.durationMs * timeline.speed];
  const sample: SoundSample = {};
  if (mayClip(sound)) {
    const peaks = await readLevels(sound.track, [], 'Peak_level', excerpt(startMs, keptMs, context), context);
    sample.peak = 10 ** (Math.max(...peaks) / 20);
  }
  if (foldsToMono(sound, request.edit)) {
    const lengthMs = Math.min(keptMs, 60_000);
    const middle = excerpt(startMs + (keptMs - lengthMs) / 2, lengthMs, context);
    const mix = ['pan=stereo|c0=0.5*c0+0.5*c1|c1=0.5*c0-0.5*c1'];
    const [added, subtracted] = await readLevels(sound.track, mix, 'RMS_level', middle, context);
    sample.cancelsInMono = added < subtracted - CANCELLING_DB;
  }
  if (needsTrial(sound, plan))
    sample.kbps = await trialKbps(withSoundSample(sound, request.edit, sample), plan, context);
  return sample;
}

/** Listens for what would clip or cancel, and to what the encoder makes of the sound. */
export function soundTask(plan: TimedPlan): SampleTask | undefined {
  const { request, audio, format } = plan;
  const shapesOutput = audio.some((sound) => mayClip(sound) || foldsToMono(sound, request.edit));
  if (!shapesOutput && !audio.some((sound) => needsTrial(sound, plan))) return undefined;
  const questions = audio.map((sound) => [
    sound.track.index,
    sound.channels,
    foldsToMono(sound, request.edit),
    needsTrial(sound, plan) && [sound.kbps, sound.sampleRateHz],
  ]);
  return {
    key: JSON.stringify([request.source.id, request.edit, format.audioCodec, questions]),
    shapesOutput,
    async take(context) {
      const sound: Record<number, SoundSample> = {};
      for (const each of audio) sound[each.track.index] = await sampleTrack(each, plan, context);
      return { sound };
    },
  };
}
