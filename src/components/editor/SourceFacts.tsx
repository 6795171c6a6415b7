import type { ReactElement } from 'react';

import { formatLabel, type MediaKind, type SourceMedia } from '@/converter';
import { formatBytes, formatDuration } from '@/utils/units';

import { KIND_TILES } from '../KindTile';
import { Row } from '../Row';
import { Section } from '../Section';

const KIND_LABELS: Record<MediaKind, string> = { image: 'Image', video: 'Video', audio: 'Audio', gif: 'Animated GIF' };

export function SourceFacts({ source }: { source: SourceMedia }): ReactElement {
  const { name: icon, tint } = KIND_TILES[source.kind];
  return (
    <Section>
      <Row label={source.name} detail={KIND_LABELS[source.kind]} icon={icon} tint={tint} />
      <Row label="Format" value={formatLabel(source.format)} />
      <Row label="Size" value={formatBytes(source.sizeBytes)} />
      {source.width && source.height ? <Row label="Dimensions" value={`${source.width} × ${source.height}`} /> : null}
      {source.kind !== 'image' && source.durationMs ? (
        <Row label="Duration" value={formatDuration(source.durationMs)} />
      ) : null}
    </Section>
  );
}
