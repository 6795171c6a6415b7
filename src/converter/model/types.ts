export type MediaKind = 'image' | 'video' | 'audio' | 'gif';
export type OutputKind = Exclude<MediaKind, 'gif'>;

export type VideoCodec = 'h264' | 'hevc' | 'vp9';

/** Common facts share a key in every format: title, artist, album, comment, date, location, make, model. */
export type Metadata = Record<string, string>;

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  x: number;
  y: number;
}

/** FFmpeg's names; unset where the file doesn't say. */
export interface Colour {
  matrix?: string;
  range?: string;
  transfer?: string;
  primaries?: string;
}

export type Stage = 'preparing' | 'copying' | 'converting' | 'refitting' | 'finishing';

export interface Progress {
  /** 0 to 1. */
  fraction: number;
  stage: Stage;
}
