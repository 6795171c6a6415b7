import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { SourceMedia } from '@/converter';
import { usePreviewUri } from '@/hooks/use-preview-uri';

import { PreviewPending } from './PreviewFrame';

/** The picture itself where it opens, otherwise a small render. For a video this is its poster. */
export function PicturePreview({ source }: { source: SourceMedia }): ReactElement {
  const [form, setForm] = useState<'original' | 'still'>(source.kind === 'video' ? 'still' : 'original');
  const [failed, setFailed] = useState(false);
  const { value: uri, error } = usePreviewUri(source, form);

  if (!uri || failed) return <PreviewPending failed={failed || error !== undefined} />;
  return (
    <Image
      key={uri}
      source={{ uri }}
      accessibilityLabel={`Preview of ${source.name}`}
      // A name can be used again for another picture once its first file is deleted.
      cachePolicy="none"
      contentFit="contain"
      onError={() => (form === 'original' ? setForm('still') : setFailed(true))}
      style={StyleSheet.absoluteFill}
    />
  );
}
