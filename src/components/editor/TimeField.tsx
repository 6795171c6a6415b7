import { useState, type ReactElement } from 'react';

import { Field } from '../Field';
import { formatTime, parseTime, toStep } from './trim';

interface TimeFieldProps {
  label: string;
  ms: number;
  /** Takes the nearest time that is allowed. */
  onChange: (ms: number) => void;
}

/** Applies a time as it is typed, since Next can be tapped without leaving the field. */
export function TimeField({ label, ms, onChange }: TimeFieldProps): ReactElement {
  const [typed, setTyped] = useState<string>();

  function type(text: string): void {
    setTyped(text);
    const wanted = parseTime(text);
    if (wanted !== undefined) onChange(wanted);
  }

  const wanted = typed === undefined ? ms : parseTime(typed);
  const limit = wanted !== undefined && toStep(wanted) !== toStep(ms) ? `The limit is ${formatTime(ms)}.` : undefined;
  return (
    <Field
      label={label}
      keyboardType="numbers-and-punctuation"
      selectTextOnFocus
      value={typed ?? formatTime(ms)}
      error={wanted === undefined ? 'Enter a time, such as 5 or 1:05.3.' : limit}
      onChangeText={type}
      onBlur={() => setTyped(undefined)}
    />
  );
}
