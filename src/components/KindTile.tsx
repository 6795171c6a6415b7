import type { ReactElement } from 'react';

import { formatOf, type ConversionJob, type MediaKind } from '@/converter';
import type { Tint } from '@/theme';

import { IconTile, type IconName } from './Icon';

export const KIND_TILES: Record<MediaKind, { name: IconName; tint: Tint }> = {
  image: { name: 'image', tint: 'orange' },
  video: { name: 'videocam', tint: 'purple' },
  audio: { name: 'musical-notes', tint: 'pink' },
  gif: { name: 'film', tint: 'green' },
};

export function KindTile({ job, size }: { job: ConversionJob; size: number }): ReactElement {
  return <IconTile {...KIND_TILES[formatOf(job.output.format).kind]} size={size} />;
}
