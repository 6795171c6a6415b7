/** A sentence, or a function that makes one from the facts that it names. */
type Words = string | ((facts: never) => string);

/** The arguments after a code: its facts where the words need any, joined with `Extra`. */
export type FactsFor<W extends Words, Extra> = W extends (facts: infer Facts) => string ? [Facts & Extra] : [Extra?];

export const sentenceOf = (words: Words, facts: unknown): string =>
  typeof words === 'string' ? words : words(facts as never);
