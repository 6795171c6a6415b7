import type { ReactElement } from 'react';

import { formatOf, type ConversionJob, type OutputKind } from '@/converter';
import type { Tint } from '@/theme';

import { IconTile, type IconName } from './Icon';

const TILES: Record<OutputKind, { name: IconName; tint: Tint }> = {
  image: { name: 'image', tint: 'orange' },
  video: { name: 'videocam', tint: 'purple' },
  audio: { name: 'musical-notes', tint: 'pink' },
};

export function KindTile({ job, size }: { job: ConversionJob; size: number }): ReactElement {
  return <IconTile {...TILES[formatOf(job.output.format).kind]} size={size} />;
}
