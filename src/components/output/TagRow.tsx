import type { ReactElement } from 'react';

import { metadataLabel, valueTypeOf } from '@/converter';

import { Field } from '../Field';
import { IconButton } from '../IconButton';
import { Row } from '../Row';

/** A browser's text box doesn't grow with its text, so its lines are estimated for a narrow phone. */
const LINE = /.{1,24}|^$/gm;
const MAX_LINES = 5;

interface TagRowProps {
  tag: string;
  value: string;
  /** Why the output won't have it. */
  note?: string;
  error?: string;
  onChange: (text: string) => void;
  onRemove: () => void;
}

export function TagRow({ tag, value, note, error, onChange, onRemove }: TagRowProps): ReactElement {
  const label = metadataLabel(tag);
  const { entry } = valueTypeOf(tag);
  const remove = <IconButton icon="remove-circle" tone="danger" label={`Remove ${label}`} onPress={onRemove} />;
  if (entry === 'fixed') return <Row label={label} detail={note ?? value} trailing={remove} />;
  return (
    <Field
      label={label}
      value={value}
      hint={note}
      error={error}
      multiline={entry === 'lines'}
      numberOfLines={entry === 'lines' ? Math.min(MAX_LINES, value.match(LINE)?.length ?? 1) : 1}
      returnKeyType={entry === 'lines' ? 'default' : 'done'}
      onChangeText={onChange}
      trailing={remove}
    />
  );
}
