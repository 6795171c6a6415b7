import { Image } from 'expo-image';
import { useMemo, type ReactElement } from 'react';

import type { MediaKind, SourceMedia } from '@/converter';
import { useRenderUri } from '@/hooks/use-render-uri';
import { stillRecipe } from '@/jobs';
import { radii } from '@/theme';

import { IconTile } from './Icon';
import { KIND_TILES } from './KindTile';

export function SourceThumbnail({
  source,
  kind,
  size,
}: {
  source?: SourceMedia;
  kind: MediaKind;
  size: number;
}): ReactElement {
  const recipe = useMemo(() => (source && kind !== 'audio' ? stillRecipe(source, 240) : undefined), [source, kind]);
  const { value: uri } = useRenderUri(source!, recipe);
  if (!uri) return <IconTile {...KIND_TILES[kind]} size={size} />;
  return (
    <Image accessibilityLabel="" source={{ uri }} style={{ width: size, height: size, borderRadius: radii.thumb }} />
  );
}
