import type { ReactElement } from 'react';

import { isMainTag, KEEP_TAGS, REMOVE_TAGS, type ConversionRequest, type TagPolicy } from '@/converter';
import { tagEntriesOf, type TagEntry } from '@/forms';

import { FoldRow } from '../FoldRow';
import { Row } from '../Row';
import { TextButton } from '../TextButton';
import { TagRow } from './TagRow';

/** A list this short is shown whole. */
const MAX_UNFOLDED_ROWS = 8;

const hasProblem = (tags: TagEntry[]): boolean => tags.some(({ problem }) => problem);

function countKept(tags: TagEntry[]): string {
  const kept = tags.filter(({ text, whyLeftOut }) => text?.trim() && !whyLeftOut).length;
  if (kept === 0) return 'None kept';
  return kept < tags.length ? `${kept} of ${tags.length}` : `${kept} kept`;
}

interface MetadataRowProps {
  request: ConversionRequest;
  onChange: (policy: TagPolicy) => void;
}

export function MetadataRow({ request, onChange }: MetadataRowProps): ReactElement {
  const tags = tagEntriesOf(request);
  if (tags.length === 0) return <Row label="Metadata" value="None" />;

  const folded = tags.length > MAX_UNFOLDED_ROWS ? tags.filter(({ key }) => !isMainTag(key)) : [];
  const row = (tag: TagEntry): ReactElement => (
    <TagRow key={tag.key} tag={tag} policy={request.recipe.tags} onChange={onChange} />
  );
  const action = tags.some(({ text }) => text !== undefined) ? (
    <TextButton label="Remove all" tone="danger" onPress={() => onChange(REMOVE_TAGS)} />
  ) : (
    <TextButton label="Restore all" onPress={() => onChange(KEEP_TAGS)} />
  );

  return (
    <FoldRow label="Metadata" value={countKept(tags)} action={action} mustShow={hasProblem(tags)}>
      {tags.filter((tag) => !folded.includes(tag)).map(row)}
      {folded.length > 0 && (
        <FoldRow label="More tags" value={countKept(folded)} mustShow={hasProblem(folded)}>
          {folded.map(row)}
        </FoldRow>
      )}
    </FoldRow>
  );
}
