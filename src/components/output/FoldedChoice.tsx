import { useState, type ReactElement } from 'react';

import { Choice, type ChoiceProps } from '../Choice';
import { Row } from '../Row';

/** A long list that most people leave alone: a row with the value, which opens to the chips. */
export function FoldedChoice<T>(choice: ChoiceProps<T>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Row
        label={choice.label}
        value={choice.options.find((option) => option.value === choice.value)?.label}
        expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && <Choice {...choice} hideLabel />}
    </>
  );
}
