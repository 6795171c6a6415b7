import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { SourceMedia } from '@/converter';
import { useGifFrame } from '@/hooks/use-gif-frame';

import { PreviewFrame, PreviewPending } from '../preview/PreviewFrame';

export function GifFrame({ source, frameMs }: { source: SourceMedia; frameMs: number }): ReactElement {
  const { value: uri, error } = useGifFrame(source, frameMs);
  return (
    <PreviewFrame kind="gif">
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel="The chosen frame"
          cachePolicy="none"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <PreviewPending failed={error !== undefined} />
      )}
    </PreviewFrame>
  );
}
