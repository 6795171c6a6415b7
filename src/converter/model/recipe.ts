import type { FormatId } from './formats';
import type { Size, VideoCodec } from './types';

export type Preset = 'smaller' | 'smallest';

/** The most of a camera's or recorder's original that each preset leaves. */
export const PRESET_SHARES: Record<Preset, number> = { smaller: 0.5, smallest: 0.2 };

/** "same" keeps the picture and sound: a copy where that is possible, else an encode that may grow. */
export type SizeChoice =
  | { kind: 'same' }
  | { kind: 'preset'; preset: Preset }
  /** From 0 to 100. */
  | { kind: 'quality'; level: number }
  | { kind: 'target'; bytes: number };

/** "auto" keeps the original unless a target, a preset or a limit calls for less. Nothing is ever enlarged. */
export type Resolution =
  | { kind: 'auto' }
  | { kind: 'original' }
  | { kind: 'shortSide'; pixels: number }
  | ({ kind: 'within' } & Partial<Size>);

export type TagRule = 'keep' | 'remove';

export interface TagPolicy {
  /** For every tag without an override. */
  rest: TagRule;
  overrides: Record<string, TagRule | { text: string }>;
}

/** What the user wants, said without reference to any one file. */
export interface Recipe {
  format: FormatId;
  /** Unset for the first of the format's codecs that the device has. */
  videoCodec?: VideoCodec;
  size: SizeChoice;
  resolution: Resolution;
  frameRate: 'auto' | 'original' | number;
  audioBitrateKbps?: number;
  sampleRateHz?: number;
  tags: TagPolicy;
}

export const KEEP_TAGS: TagPolicy = { rest: 'keep', overrides: {} };
export const REMOVE_TAGS: TagPolicy = { rest: 'remove', overrides: {} };

/** Changes nothing but the format and what `choices` names. */
export const recipeFor = (format: FormatId, choices: Partial<Recipe> = {}): Recipe => ({
  format,
  size: { kind: 'same' },
  resolution: { kind: 'auto' },
  frameRate: 'auto',
  tags: KEEP_TAGS,
  ...choices,
});

export const targetBytesOf = ({ size }: Recipe): number | undefined =>
  size.kind === 'target' ? size.bytes : undefined;

export const qualityLevelOf = ({ size }: Recipe): number | undefined =>
  size.kind === 'quality' ? size.level : undefined;
