import type { TagPolicy } from '../model/recipe';
import type { Metadata } from '../model/types';
import { givenAwayBy } from './keys';

const ownValue = <T>(record: Record<string, T>, key: string): T | undefined =>
  Object.hasOwn(record, key) ? record[key] : undefined;

/** A row's text under a policy. With no rule of its own, it is removed with the fact that it gives away. */
export function tagUnder({ rest, overrides }: TagPolicy, own: Metadata, key: string): string | undefined {
  const rule =
    ownValue(overrides, key) ?? (givenAwayBy(key).some((fact) => overrides[fact] === 'remove') ? 'remove' : rest);
  if (rule === 'remove') return undefined;
  return typeof rule === 'object' ? rule.text : ownValue(own, key);
}

/** The rows that a policy makes of a file's tags, as the user would see them listed. */
export const tagsUnder = (policy: TagPolicy, own: Metadata): Metadata =>
  Object.fromEntries(
    Object.keys({ ...own, ...policy.overrides }).flatMap((key) => {
      const text = tagUnder(policy, own, key);
      return text === undefined ? [] : [[key, text]];
    }),
  );

/** The policy that gives a file these rows and no others. */
export const policyFor = (wanted: Metadata): TagPolicy => ({
  rest: 'remove',
  overrides: Object.fromEntries(Object.entries(wanted).map(([key, text]) => [key, { text }])),
});

const withRule = (policy: TagPolicy, key: string, rule: TagPolicy['overrides'][string]): TagPolicy => ({
  ...policy,
  overrides: { ...policy.overrides, [key]: rule },
});

export const editTag = (policy: TagPolicy, key: string, text: string): TagPolicy => withRule(policy, key, { text });

/** Brings back the file's own value. The rows that went with it come back too, unless all were removed. */
export const restoreTag = (policy: TagPolicy, key: string): TagPolicy => withRule(policy, key, 'keep');

/** Removes a row, and with it the rows that would give it away, in any file. */
export function removeTag({ rest, overrides }: TagPolicy, key: string): TagPolicy {
  const others = Object.entries(overrides).filter(([other]) => !givenAwayBy(other).some((fact) => fact === key));
  return withRule({ rest, overrides: Object.fromEntries(others) }, key, 'remove');
}

export const removeLocation = (policy: TagPolicy): TagPolicy => removeTag(policy, 'location');
