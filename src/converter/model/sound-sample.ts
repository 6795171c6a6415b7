/** What was measured of one audio track. Each part is there only if its plan needed it. */
export interface SoundSample {
  /** 1 is full scale. */
  peak?: number;
  cancelsInMono?: boolean;
  /** What the planned encoder spent on a few excerpts. */
  kbps?: number;
}
