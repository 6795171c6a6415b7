import type { ReactElement } from 'react';

import { Choice, type ChoiceProps } from '../Choice';
import { FoldRow } from '../FoldRow';

export const chosenLabel = <T,>({ options, value }: ChoiceProps<T>): string | undefined =>
  options.find((option) => option.value === value)?.label;

/** A row with the chosen option, or with `summary` in its place, which opens to all of them. */
export function ChoiceRow<T>({ summary, ...choice }: ChoiceProps<T> & { summary?: string }): ReactElement {
  return (
    <FoldRow label={choice.label} value={summary ?? chosenLabel(choice)}>
      <Choice {...choice} hideLabel />
    </FoldRow>
  );
}
