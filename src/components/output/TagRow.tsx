import type { ReactElement } from 'react';

import { metadataLabel, valueTypeOf } from '@/converter/metadata/keys';

import { Field } from '../Field';
import { IconButton } from '../IconButton';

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
  return (
    <Field
      label={label}
      value={value}
      hint={note}
      error={error}
      readOnly={entry === 'fixed'}
      multiline={entry === 'lines'}
      onChangeText={onChange}
      trailing={<IconButton icon="remove-circle" tone="danger" label={`Remove ${label}`} onPress={onRemove} />}
    />
  );
}
