import type { ReactElement } from 'react';

import { formatOf, locationIn, VIDEO_CODEC_LABELS, type ConversionJob, type SourceMedia } from '@/converter';
import type { AsyncState } from '@/hooks/use-async';
import { isPicture } from '@/hooks/use-still';
import { formatChange } from '@/jobs';
import { formatDimensions, formatDuration } from '@/utils/units';

import { LocationRow } from '../LocationRow';
import { Row } from '../Row';
import { Section } from '../Section';

interface OutputFactsProps {
  job: ConversionJob;
  output: AsyncState<SourceMedia>;
}

/** Read from the finished file, and not from what was planned. */
export function OutputFacts({ job, output: { value: media, error } }: OutputFactsProps): ReactElement {
  const { kind } = formatOf(job.output.format);
  const [, codec] = Object.entries(VIDEO_CODEC_LABELS).find(([id]) => id === media?.tracks?.video?.codec) ?? [];
  return (
    <Section>
      {media ? (
        <LocationRow state={locationIn(media.metadata)} />
      ) : (
        <Row tone="secondary" label={error ?? 'Reading the file…'} />
      )}
      <Row label="Format" value={codec ? `${formatChange(job)} · ${codec}` : formatChange(job)} />
      {kind !== 'audio' && <Row label="Dimensions" value={isPicture(media) ? formatDimensions(media) : undefined} />}
      {kind !== 'image' && <Row label="Length" value={media && formatDuration(media.durationMs ?? 0)} />}
    </Section>
  );
}
