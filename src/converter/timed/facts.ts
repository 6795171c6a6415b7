import type { Size } from '../types';

interface Track {
  /** The stream's index in the file. */
  index: number;
  /** FFmpeg's name for the codec. */
  codec: string;
  /** When the track starts and ends, from the start of the file. */
  startMs: number;
  endMs: number;
  kbps: number;
}

/** FFmpeg's names; unset where the file doesn't say. */
export interface Colour {
  matrix?: string;
  range?: string;
  transfer?: string;
  primaries?: string;
}

/** The size is as displayed: upright, with square pixels. */
export interface VideoTrack extends Track, Size {
  pixelFormat: string;
  colour: Colour;
  /** For a variable rate, the rate while the picture moves. */
  frameRate: number;
  variableRate: boolean;
  interlaced: boolean;
  anamorphic: boolean;
  /** Stored turned or mirrored, with a matrix that players apply. */
  turned: boolean;
}

export interface AudioTrack extends Track {
  sampleRateHz: number;
  channels: number;
  /** Holds more than 16 bits a sample. */
  deep: boolean;
}

/** The one video track and one audio track that a conversion uses. */
export interface TrackFacts {
  demuxer: string;
  video?: VideoTrack;
  audio?: AudioTrack;
}
