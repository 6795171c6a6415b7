import type { ImageRef } from 'expo-image-manipulator';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SourceMedia } from '@/converter';
import { useFramedImage } from '@/hooks/editor/use-framed-image';
import type { Framing } from '@/hooks/editor/use-framing';
import { useStillUri } from '@/hooks/editor/use-still-uri';

import { PreviewPending } from '../../PreviewPending';
import { FrameImage } from '../FrameImage';
import { Rotated } from './Rotated';

/** An edit shows at once on the picture that is there, and the drawing of it takes over once that has loaded. */
export function StillPicture({ source, framing }: { source: SourceMedia; framing: Framing }): ReactElement {
  const { upright, rotation, shown, isCropping } = framing;
  const still = useStillUri(source, isCropping || rotation !== 0);
  const { value: drawing } = useFramedImage(still.isCopy ? still.uri : undefined, upright, rotation, shown);
  const [loaded, setLoaded] = useState<ImageRef>();

  if (!still.uri) {
    return (
      <View style={styles.picture}>
        <PreviewPending failed={still.hasFailed} />
      </View>
    );
  }
  return (
    <View accessible role="img" aria-label={`Preview of ${source.name}`} style={styles.picture}>
      <View style={[styles.picture, drawing && loaded === drawing && styles.covered]}>
        <Rotated framing={framing}>
          <FrameImage source={still.uri} onError={still.onUnreadable} />
        </Rotated>
      </View>
      {drawing && <FrameImage source={drawing} onDisplay={() => setLoaded(drawing)} />}
    </View>
  );
}

const styles = StyleSheet.create({ picture: { flex: 1, justifyContent: 'center' }, covered: { opacity: 0 } });
