import type { TagPolicy } from '../model/recipe';
import type { Metadata } from '../model/types';
import { givenAwayBy } from './keys';

/**
 * The rows that a policy makes of a file's tags, as the user would see them listed.
 * A row with no rule of its own is removed with the fact that it gives away.
 */
export function tagsUnder({ rest, overrides }: TagPolicy, own: Metadata): Metadata {
  const [rules, values] = [new Map(Object.entries(overrides)), new Map(Object.entries(own))];
  return Object.fromEntries(
    [...new Set([...values.keys(), ...rules.keys()])].flatMap((key) => {
      const rule = rules.get(key) ?? (givenAwayBy(key).some((fact) => rules.get(fact) === 'remove') ? 'remove' : rest);
      const text = typeof rule === 'object' ? rule.text : values.get(key);
      return rule === 'remove' || text === undefined ? [] : [[key, text]];
    }),
  );
}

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
