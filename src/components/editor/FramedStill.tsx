import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { rotatedSize, type EditSpec, type Size } from '@/converter';
import type { AsyncState } from '@/hooks/use-async';
import { useFramedImage } from '@/hooks/use-framed-image';

import { PreviewPending } from '../preview/PreviewFrame';
import type { Crop } from './crop';
import { CROP_MARGIN, CropBox } from './CropBox';

interface FramedStillProps {
  /** The URI of the converter's small copy of the source. */
  still: AsyncState<string>;
  /** The source's own size. */
  upright: Size;
  edit: EditSpec;
  /** Shows only what the crop keeps, in place of its box. */
  isCut: boolean;
  onCrop: (crop: Crop) => void;
}

/** A still of the source, rotated, under its crop box. */
export function FramedStill({ still, upright, edit, isCut, onCrop }: FramedStillProps): ReactElement {
  const { rotation, crop } = edit;
  const cut = isCut ? crop : undefined;
  const image = useFramedImage(still.value, upright, { rotation, crop: cut });
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 });
  const picture = cut ? { width: cut.w, height: cut.h } : rotatedSize(upright, rotation);
  const margins = 2 * CROP_MARGIN;
  const scale = Math.min((room.width - margins) / picture.width, (room.height - margins) / picture.height);

  return (
    <View onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)} style={[StyleSheet.absoluteFill, styles.centred]}>
      {image.value && scale > 0 ? (
        <View style={{ width: picture.width * scale + margins, height: picture.height * scale + margins }}>
          <Image
            source={image.value}
            accessibilityLabel="Preview of the rotation and crop"
            contentFit="fill"
            style={styles.image}
          />
          {crop && !cut && <CropBox crop={crop} picture={picture} scale={scale} onChange={onCrop} />}
        </View>
      ) : (
        <PreviewPending failed={(still.error ?? image.error) !== undefined} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  image: { flex: 1, margin: CROP_MARGIN },
});
