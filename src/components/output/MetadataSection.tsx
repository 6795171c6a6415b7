import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { isMainTag, keptTags, revealsLocation, whyLeftOut, withoutTag, type ConversionRequest } from '@/converter';
import { editedTagProblem } from '@/forms/output-form';
import type { OutputFormState } from '@/hooks/use-output-form';
import { spacing } from '@/theme';

import { Notice } from '../Notice';
import { Row } from '../Row';
import { Section } from '../Section';
import { TagRow } from './TagRow';

/** A list this short is shown whole. */
const MAX_UNFOLDED_ROWS = 8;

interface MetadataSectionProps extends OutputFormState {
  request: ConversionRequest;
}

export function MetadataSection({ request, source, form, change }: MetadataSectionProps): ReactElement {
  const { metadata } = form;
  const keys = Object.keys(metadata);
  // Judged by the source, so that rows don't jump as others are removed.
  const isLong = Object.keys(source.metadata).length > MAX_UNFOLDED_ROWS;
  const folded = isLong ? keys.filter((key) => !isMainTag(key)) : [];
  const problemOf = (key: string): string | undefined => editedTagProblem(source, key, metadata[key]);
  const hasFoldedProblem = folded.some(problemOf);
  const [isOpen, setOpen] = useState(hasFoldedProblem);
  const leftOut = folded.filter((key) => whyLeftOut(request, key)).length;

  const row = (key: string): ReactElement => (
    <TagRow
      key={key}
      tag={key}
      value={metadata[key]}
      note={whyLeftOut(request, key)}
      error={problemOf(key)}
      onChange={(text) => change({ metadata: { ...metadata, [key]: text } })}
      onRemove={() => change({ metadata: withoutTag(metadata, key) })}
    />
  );

  return (
    <Section title="Metadata">
      {revealsLocation(keptTags(request)) && (
        <View style={{ padding: spacing.md }}>
          <Notice tone="warning" message="This file says where it was made. Anyone you send it to can see that." />
        </View>
      )}
      {keys.length > 0 ? (
        <Row label="Remove all" tone="danger" trailing={null} onPress={() => change({ metadata: {} })} />
      ) : (
        <Row label="No metadata" detail="The result will carry no location, device or date tags." />
      )}
      {keys.filter((key) => !folded.includes(key)).map(row)}
      {folded.length > 0 && (
        <Row
          key="more"
          label="More tags"
          value={leftOut > 0 ? `${folded.length}, ${leftOut} left out` : String(folded.length)}
          expanded={isOpen}
          onPress={() => setOpen(!isOpen || hasFoldedProblem)}
        />
      )}
      {isOpen && folded.map(row)}
    </Section>
  );
}
