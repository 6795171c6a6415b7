import type { Recipe } from '../recipe';
import { sentenceOf, type FactsFor } from '../wording';
import { DEVICE_NOTICES } from './device';
import { PICTURE_NOTICES } from './picture';
import { TIMED_NOTICES } from './timed';
import { VIDEO_NOTICES } from './video';

const NOTICE_WORDS = {
  hdrToneMapped: 'HDR becomes standard brightness, so highlights are less bright.',
  transparencyFlattened: 'Transparent areas become white.',
  nothingToGain: 'This file is already small, so it is kept as it is.',
  ...PICTURE_NOTICES,
  ...VIDEO_NOTICES,
  ...TIMED_NOTICES,
  ...DEVICE_NOTICES,
};

export type NoticeCode = keyof typeof NOTICE_WORDS;

/** Something that the output loses or changes unasked. */
export interface Notice {
  code: NoticeCode;
  message: string;
  /** A change of the recipe that avoids it. */
  fix?: Partial<Recipe>;
}

export const notice = <Code extends NoticeCode>(
  code: Code,
  ...[facts]: FactsFor<(typeof NOTICE_WORDS)[Code], Pick<Notice, 'fix'>>
): Notice => ({ code, message: sentenceOf(NOTICE_WORDS[code], facts), fix: facts?.fix });

/** Keeps the notices of a list written as `condition && notice(…)`. */
export const applicable = (candidates: (Notice | false | undefined)[]): Notice[] =>
  candidates.filter((each) => typeof each === 'object');
