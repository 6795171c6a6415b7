import type { ReactElement } from 'react';

import { formatLabel, type ConversionJob } from '@/converter';
import { sizeChange } from '@/jobs';
import { formatBytes } from '@/utils/units';

import { Row } from '../Row';
import { Section } from '../Section';

export function SizeComparison({ job }: { job: ConversionJob }): ReactElement {
  const { source, output, outputSizeBytes = 0 } = job;
  const grew = outputSizeBytes > source.sizeBytes;
  return (
    <Section>
      <Row
        label={sizeChange(source.sizeBytes, outputSizeBytes)}
        icon={grew ? 'arrow-up' : 'arrow-down'}
        tint={grew ? 'orange' : 'green'}
      />
      <Row label={`Original · ${formatLabel(source.format)}`} value={formatBytes(source.sizeBytes)} />
      <Row label={`Converted · ${formatLabel(output.format)}`} value={formatBytes(outputSizeBytes)} />
    </Section>
  );
}
