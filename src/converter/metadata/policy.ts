import type { TagPolicy } from '../model/recipe';
import type { Metadata } from '../model/types';

/** The rows that a policy makes of a file's tags, as the user would see them listed. */
export function tagsUnder({ rest, overrides }: TagPolicy, own: Metadata): Metadata {
  const [rules, values] = [new Map(Object.entries(overrides)), new Map(Object.entries(own))];
  return Object.fromEntries(
    [...new Set([...values.keys(), ...rules.keys()])].flatMap((key) => {
      const rule = rules.get(key) ?? rest;
      const text = typeof rule === 'object' ? rule.text : values.get(key);
      return rule === 'remove' || text === undefined ? [] : [[key, text]];
    }),
  );
}

/** The policy that turns a file's tags into `wanted`. A list without any of the file's own is Remove all. */
export function policyFor(wanted: Metadata, own: Metadata): TagPolicy {
  const edited = Object.entries(wanted).filter(([key, text]) => text !== own[key]);
  const removed = Object.keys(own).filter((key) => wanted[key] === undefined);
  const keepsNone = removed.length === Object.keys(own).length;
  return {
    rest: keepsNone ? 'remove' : 'keep',
    overrides: Object.fromEntries([
      ...(keepsNone ? [] : removed.map((key) => [key, 'remove'])),
      ...edited.map(([key, text]) => [key, { text }]),
    ]),
  };
}
