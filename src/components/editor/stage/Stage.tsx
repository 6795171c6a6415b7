import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { SourceMedia } from '@/converter';
import { grabCrop, visiblePart } from '@/hooks/editor/crop-grips';
import { useDrag } from '@/hooks/editor/use-drag';
import type { Framing } from '@/hooks/editor/use-framing';
import { ON_TINT, radii, spacing } from '@/theme';

import { Chequerboard } from '../Chequerboard';
import { placedAt } from '../placed-at';
import { ZoomArea } from '../ZoomArea';
import { CropBox } from './CropBox';
import { CropHandles } from './CropHandles';

const MIN_HEIGHT = 120;

interface StageProps {
  source: SourceMedia;
  framing: Framing;
  /** The picture isn't yet the one at the playhead. */
  isLate?: boolean;
  /** Fills a frame that stands for the shown part of the picture. */
  children: ReactNode;
}

/** The one picture, as large as the screen allows: cut to the crop, or whole under its box. */
export function Stage({ source, framing, isLate, children }: StageProps): ReactElement {
  const { zoom, room, isCropping } = framing;
  const { place, factor } = zoom;
  const drag = useDrag((at) => grabCrop(at, framing));
  // Enlarged by a transform, since a phone can't draw a view that is laid out many screens wide.
  const frame = placedAt({ ...place, width: place.width / factor, height: place.height / factor });
  const visible = placedAt(visiblePart(place, room));

  return (
    <ZoomArea
      controls={isCropping ? zoom : undefined}
      drag={drag}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && framing.setRoom(layout)}
      style={styles.stage}
    >
      {(source.image?.hasAlpha ?? source.tracks?.video?.transparent) && (
        <View style={visible}>
          <Chequerboard />
        </View>
      )}
      <View style={[frame, styles.frame, { transform: [{ scale: factor }] }]}>{children}</View>
      {isCropping && <CropBox framing={framing} />}
      {isCropping && <CropHandles framing={framing} />}
      {isLate && (
        <View style={[visible, styles.corner]}>
          <ActivityIndicator aria-label="Preparing the preview" color={ON_TINT} style={styles.spinner} />
        </View>
      )}
    </ZoomArea>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, minHeight: MIN_HEIGHT, overflow: 'hidden' },
  frame: { overflow: 'hidden', transformOrigin: 'top left', pointerEvents: 'none' },
  corner: { alignItems: 'flex-end', padding: spacing.sm, pointerEvents: 'none' },
  spinner: { padding: spacing.xs, borderRadius: radii.round, backgroundColor: '#0008' },
});
