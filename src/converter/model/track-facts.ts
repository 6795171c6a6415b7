import type { Size } from './types';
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
  /** An edit list hides or rearranges some of its packets. */
  hasCuts: boolean;
}

export interface VideoTrack extends Track, VideoPicture {
  /** For a variable rate, the rate while the picture moves. */
  frameRate: number;
  variableRate: boolean;
  /** A camcorder wrote its date, model or position into the stream itself. */
  hasCameraData: boolean;
}

/** What a player's menu shows of a track. */
export interface TrackLabel {
  /** An ISO 639 code. */
  language?: string;
  title?: string;
}

export interface AudioTrack extends Track, TrackLabel {
  sampleRateHz: number;
  channels: number;
  /** The channels are a recorder's microphones, and not a layout of speakers. */
  isMultitrack: boolean;
  /** Float samples may pass full scale. */
  precision: 16 | 24 | 'float';
  /** The recorder dropped sound, so the packets alone would play too short. */
  hasGaps: boolean;
}

export interface SubtitleTrack extends TrackLabel {
  index: number;
  /** SubRip keeps its italics. Other kinds become plain text, since their sizes are for another canvas. */
  isSubRip: boolean;
}

export interface Cover extends Size {
  index: number;
  format: 'jpeg' | 'png';
  sizeBytes: number;
}

export interface Chapter {
  startMs: number;
  title?: string;
}

export interface TrackFacts {
  demuxer: string;
  /** Where the file's own clock stands at its start, which players count from. */
  clockStartMs: number;
  /** How far before a moment a seek must aim to reach it. Unset where the file can only be read from its start. */
  seekLeadMs?: number;
  video?: VideoTrack;
  /** Those that can be decoded. The one that players pick comes first. */
  audio: AudioTrack[];
  /** Those that are text. */
  subtitles: SubtitleTrack[];
  /** How many tracks there are of each kind that no output can hold. */
  unusable: { audio: number; subtitles: number; video: number };
  cover?: Cover;
  chapters: Chapter[];
  /** How much the demuxer had to skip because it is damaged. */
  unreadableMs: number;
}
