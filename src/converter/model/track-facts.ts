import type { VideoPicture } from './video-facts';

export interface Track {
  /** The stream's index in the file. */
  index: number;
  /** FFmpeg's name for the codec. */
  codec: string;
  /** When the track starts and ends, from the start of the file. */
  startMs: number;
  endMs: number;
  kbps: number;
}

export interface VideoTrack extends Track, VideoPicture {
  /** For a variable rate, the rate while the picture moves. */
  frameRate: number;
  variableRate: boolean;
}

export interface AudioTrack extends Track {
  sampleRateHz: number;
  channels: number;
  over16Bits: boolean;
  /** An ISO 639 code. */
  language?: string;
  title?: string;
}

export interface TrackFacts {
  demuxer: string;
  video?: VideoTrack;
  /** Those that can be decoded. The one that players pick comes first. */
  audio: AudioTrack[];
}
