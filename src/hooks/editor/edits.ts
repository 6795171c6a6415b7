import { NO_EDITS, type EditSpec } from '@/converter';

const keysOf = (edit: EditSpec): (keyof EditSpec)[] => Object.keys(edit) as (keyof EditSpec)[];

/** The change that takes every edit back. */
export const undoing = (edit: EditSpec): EditSpec => ({
  ...Object.fromEntries(keysOf(edit).map((key) => [key, undefined])),
  ...NO_EDITS,
  gifMode: edit.gifMode && 'video',
});

export function isEdited(edit: EditSpec): boolean {
  const unedited = undoing(edit);
  return keysOf(edit).some((key) => edit[key] !== unedited[key]);
}

/** The sound tools of one output are hidden in the other, so what they set must not stay on unseen. */
export const extracting = (extractAudio: boolean): Partial<EditSpec> => ({
  extractAudio,
  mute: undefined,
  channels: undefined,
  volume: NO_EDITS.volume,
  speed: NO_EDITS.speed,
});
