import type { ReactElement } from 'react';

import { formatLabel, type MediaKind, type SourceMedia } from '@/converter';
import type { Tint } from '@/theme';
import { formatBytes, formatDuration } from '@/utils/units';

import type { IconName } from '../Icon';
import { Row } from '../Row';
import { Section } from '../Section';

const KINDS: Record<MediaKind, { label: string; icon: IconName; tint: Tint }> = {
  image: { label: 'Image', icon: 'image', tint: 'orange' },
  video: { label: 'Video', icon: 'videocam', tint: 'purple' },
  audio: { label: 'Audio', icon: 'musical-notes', tint: 'pink' },
  gif: { label: 'Animated GIF', icon: 'film', tint: 'green' },
};

export function SourceFacts({ source }: { source: SourceMedia }): ReactElement {
  const { label, icon, tint } = KINDS[source.kind];
  return (
    <Section>
      <Row label={source.name} detail={label} icon={icon} tint={tint} />
      <Row label="Format" value={formatLabel(source.format)} />
      <Row label="Size" value={formatBytes(source.sizeBytes)} />
      {source.width && source.height ? <Row label="Dimensions" value={`${source.width} × ${source.height}`} /> : null}
      {source.kind !== 'image' && source.durationMs ? (
        <Row label="Duration" value={formatDuration(source.durationMs)} />
      ) : null}
    </Section>
  );
}
