import { numberOf, type ProbedStream, type ProbeReport } from '../../engine/ffprobe';
import type { AudioTrack, Cover, TrackFacts, TrackLabel } from '../../model/track-facts';

export interface SortedStreams {
  video: ProbedStream[];
  /** Those that decode, with the one that players pick first. */
  audio: ProbedStream[];
  textSubtitles: ProbedStream[];
  unusable: TrackFacts['unusable'];
}

const TEXT_SUBTITLES = /^(subrip|srt|ass|ssa|webvtt|mov_text|text)$/;
const COVER_FORMATS: Partial<Record<string, Cover['format']>> = { mjpeg: 'jpeg', png: 'png' };

const isPicture = ({ disposition }: ProbedStream): boolean =>
  Boolean(disposition?.attached_pic || disposition?.timed_thumbnails);

// Only a decoder reports a sample format, so this passes over such tracks as Apple's spatial audio.
const decodes = (stream: ProbedStream): boolean =>
  Boolean(stream.sample_fmt && stream.channels && numberOf(stream.sample_rate));

const defaultFirst = (streams: ProbedStream[]): ProbedStream[] =>
  [...streams].sort((a, b) => (b.disposition?.default ?? 0) - (a.disposition?.default ?? 0) || a.index - b.index);

export function sortStreams(streams: ProbedStream[]): SortedStreams {
  const ofType = (type: string): ProbedStream[] => streams.filter((stream) => stream.codec_type === type);
  const video = defaultFirst(ofType('video').filter((stream) => !isPicture(stream)));
  const audio = defaultFirst(ofType('audio').filter(decodes));
  const textSubtitles = ofType('subtitle').filter((stream) => TEXT_SUBTITLES.test(stream.codec_name ?? ''));
  const unusable = {
    video: Math.max(0, video.length - 1),
    audio: ofType('audio').length - audio.length,
    subtitles: ofType('subtitle').length - textSubtitles.length,
  };
  return { video, audio, textSubtitles, unusable };
}

export const labelOf = ({ tags = {} }: ProbedStream): TrackLabel => ({
  language: tags.language === 'und' ? undefined : tags.language,
  title: tags.title ?? tags.name,
});

export function describeSound(
  stream: ProbedStream,
): Pick<AudioTrack, 'sampleRateHz' | 'channels' | 'isMultitrack' | 'precision'> {
  const { channels = 1, codec_name: codec = '', channel_layout: layout = 'unknown' } = stream;
  const bits = Math.max(stream.bits_per_sample ?? 0, numberOf(stream.bits_per_raw_sample));
  const isFloat = /^(pcm_f|wavpack)/.test(codec) && /^(flt|dbl)/.test(stream.sample_fmt ?? '');
  return {
    sampleRateHz: numberOf(stream.sample_rate),
    channels,
    isMultitrack: channels > 2 && /^(unknown|\d+ channels$)/.test(layout),
    precision: isFloat ? 'float' : bits > 16 ? 24 : 16,
  };
}

/** An audio file's first picture. Its packet comes before those of the sound. */
export function findCover({ streams = [], packets = [] }: ProbeReport): Cover | undefined {
  const {
    index = 0,
    codec_name: codec = '',
    width,
    height,
  } = streams.find(({ disposition }) => disposition?.attached_pic) ?? {};
  const format = COVER_FORMATS[codec];
  const sizeBytes = numberOf(packets.find((packet) => packet.stream_index === index)?.size);
  return format && width && height ? { index, format, width, height, sizeBytes } : undefined;
}
