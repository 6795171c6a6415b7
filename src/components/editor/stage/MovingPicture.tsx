import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SourceMedia } from '@/converter';
import type { CachedFrame } from '@/hooks/editor/use-frame-cache';
import type { Framing } from '@/hooks/editor/use-framing';

import { PreviewPending } from '../../PreviewPending';
import { FrameImage } from '../FrameImage';
import { Rotated } from './Rotated';

interface MovingPictureProps {
  source: SourceMedia;
  framing: Framing;
  still?: CachedFrame;
  /** The players, which lie over the still. */
  children: ReactNode;
}

export function MovingPicture({ source, framing, still, children }: MovingPictureProps): ReactElement {
  return (
    <View accessible role="img" aria-label={`Preview of ${source.name}`} style={styles.picture}>
      {still && !still.uri && <PreviewPending failed />}
      <Rotated framing={framing}>
        {still?.uri && <FrameImage source={still.uri} />}
        {children}
      </Rotated>
    </View>
  );
}

const styles = StyleSheet.create({ picture: { flex: 1, justifyContent: 'center' } });
