import { Image } from 'expo-image';
import { useCallback, type ReactElement } from 'react';

import type { MediaKind, SourceMedia } from '@/converter';
import { useAsyncInFocus } from '@/hooks/use-async-in-focus';
import { useDisplayUri } from '@/hooks/use-display-uri';
import { loadSourceThumbnail } from '@/jobs';
import { radii } from '@/theme';

import { IconTile } from './Icon';
import { KIND_TILES } from './KindTile';

interface SourceThumbnailProps {
  source: SourceMedia | undefined;
  /** Its tile stands in until there is a picture, and for sound. */
  kind: MediaKind;
  size: number;
}

export function SourceThumbnail({ source, kind, size }: SourceThumbnailProps): ReactElement {
  const load = useCallback(
    async (signal: AbortSignal) => (source && kind !== 'audio' ? loadSourceThumbnail(source, signal) : undefined),
    [source, kind],
  );
  const { value: uri } = useDisplayUri(useAsyncInFocus(load).value);
  if (!uri) return <IconTile {...KIND_TILES[kind]} size={size} />;
  return (
    <Image
      accessibilityLabel="Thumbnail"
      cachePolicy="none"
      source={{ uri }}
      style={{ width: size, height: size, borderRadius: radii.thumb }}
    />
  );
}
