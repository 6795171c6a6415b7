import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatOf } from '@/converter';
import { metadataLabel, revealsLocation } from '@/converter/metadata/keys';
import { canHoldTag } from '@/converter/metadata/support';
import { editedTagProblem } from '@/converter/output-form';
import type { OutputFormState } from '@/hooks/use-output-form';
import { spacing } from '@/theme';

import { Field } from '../Field';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { Row } from '../Row';
import { Section } from '../Section';

export function MetadataSection({ source, form, change }: OutputFormState): ReactElement {
  const format = formatOf(form.format);
  const tags = Object.entries(form.metadata);
  const remove = (key: string): void => change({ metadata: Object.fromEntries(tags.filter(([each]) => each !== key)) });

  return (
    <Section title="Metadata">
      {revealsLocation(form.metadata) && canHoldTag(format, 'location') && (
        <View style={{ padding: spacing.md }}>
          <Notice tone="warning" message="This file says where it was made. Anyone you send it to can see that." />
        </View>
      )}
      {tags.length > 0 ? (
        <Row label="Remove all" tone="danger" trailing={null} onPress={() => change({ metadata: {} })} />
      ) : (
        <Row label="No metadata" detail="The result will carry no location, device or date tags." />
      )}
      {tags.map(([key, value]) => (
        <Field
          key={key}
          label={metadataLabel(key)}
          value={value}
          hint={canHoldTag(format, key) ? undefined : `${format.label} can't hold this, so it is left out.`}
          error={editedTagProblem(source, key, value)}
          onChangeText={(text) => change({ metadata: { ...form.metadata, [key]: text } })}
          trailing={
            <IconButton
              icon="remove-circle"
              tone="danger"
              label={`Remove ${metadataLabel(key)}`}
              onPress={() => remove(key)}
            />
          }
        />
      ))}
    </Section>
  );
}
