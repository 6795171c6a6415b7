import type { ReactElement } from 'react';

import { editTag, metadataLabel, removeTag, restoreTag, valueTypeOf, type TagPolicy } from '@/converter';
import type { TagEntry } from '@/forms';

import { Field } from '../Field';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { TextButton } from '../TextButton';

/** A browser's text box doesn't grow with its text, so its lines are estimated for a narrow phone. */
const LINE = /.{1,24}|^$/gm;
const MAX_LINES = 5;

interface TagRowProps {
  tag: TagEntry;
  policy: TagPolicy;
  onChange: (policy: TagPolicy) => void;
}

export function TagRow({ tag: { key, text, whyLeftOut, problem }, policy, onChange }: TagRowProps): ReactElement {
  const label = metadataLabel(key);
  if (text === undefined) {
    const restore = (
      <TextButton label="Restore" name={`Restore ${label}`} onPress={() => onChange(restoreTag(policy, key))} />
    );
    return <Row label={label} tone="secondary" detail="Removed" action={restore} />;
  }

  const { entry } = valueTypeOf(key);
  const remove = (
    <IconButton
      icon="remove-circle"
      tone="danger"
      label={`Remove ${label}`}
      onPress={() => onChange(removeTag(policy, key))}
    />
  );
  if (entry === 'fixed') return <Row label={label} detail={whyLeftOut ?? text} trailing={remove} />;
  return (
    <Field
      label={label}
      value={text}
      hint={whyLeftOut}
      error={problem}
      multiline={entry === 'lines'}
      numberOfLines={entry === 'lines' ? Math.min(MAX_LINES, text.match(LINE)?.length ?? 1) : 1}
      returnKeyType={entry === 'lines' ? 'default' : 'done'}
      onChangeText={(typed) => onChange(editTag(policy, key, typed))}
      trailing={remove}
    />
  );
}
