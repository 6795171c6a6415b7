import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { formatLabel, type BatchForecast } from '@/converter';
import { countFiles } from '@/jobs';
import { useBatchDraft } from '@/stores/batch-draft';
import { sum } from '@/utils/numbers';
import { formatBytes } from '@/utils/units';

import { FoldRow } from '../FoldRow';
import { FileRow, THUMBNAIL_SIDE } from '../history/FileRow';
import { IconButton } from '../IconButton';
import { SourceThumbnail } from '../SourceThumbnail';
import { UnreadableRow } from './UnreadableRow';

/** A batch's files, folded away but for those that can't be read. */
export function PickedFiles({ forecast }: { forecast: BatchForecast }): ReactElement {
  const { sources, unreadable, takeOut } = useBatchDraft();

  const takeOutButton = ({ id, name }: { id: string; name: string }): ReactElement => (
    <IconButton
      icon="close-circle"
      tone="secondary"
      label={`Take out ${name}`}
      onPress={() => (sources.some((other) => other.id !== id) ? takeOut([id]) : router.back())}
    />
  );

  return (
    <>
      <FoldRow label={countFiles(sources.length)} value={formatBytes(sum(sources.map(({ sizeBytes }) => sizeBytes)))}>
        {sources.map((source, index) => (
          <FileRow
            key={source.id}
            thumbnail={<SourceThumbnail source={source} kind={source.kind} size={THUMBNAIL_SIDE} />}
            name={source.name}
            facts={[formatLabel(source.format), formatBytes(source.sizeBytes)]}
            status={forecast.files[index].refusal?.message}
            tone="danger"
            trailing={takeOutButton(source)}
          />
        ))}
      </FoldRow>
      {unreadable.map((file) => (
        <UnreadableRow key={file.id} file={file} trailing={takeOutButton(file)} />
      ))}
    </>
  );
}
