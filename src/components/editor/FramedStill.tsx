import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { rotatedSize, type EditSpec, type Size } from '@/converter';

import type { Crop } from './crop';
import { CROP_MARGIN, CropBox } from './CropBox';

interface FramedStillProps {
  uri: string;
  /** The source's own size, which the still may be smaller than. */
  upright: Size;
  edit: EditSpec;
  onCrop: (crop: Crop) => void;
}

/** A still of the source, rotated, under its crop box. */
export function FramedStill({ uri, upright, edit: { rotation, crop }, onCrop }: FramedStillProps): ReactElement {
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 });
  const picture = rotatedSize(upright, rotation);
  const margins = 2 * CROP_MARGIN;
  const scale = Math.min((room.width - margins) / picture.width, (room.height - margins) / picture.height);
  const scaled = ({ width, height }: Size, extra = 0): Size => ({
    width: width * scale + extra,
    height: height * scale + extra,
  });

  return (
    <View onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)} style={[StyleSheet.absoluteFill, styles.centred]}>
      {scale > 0 && (
        <View style={[styles.centred, scaled(picture, margins)]}>
          <View style={[scaled(upright), { transform: [{ rotate: `${rotation}deg` }] }]}>
            <Image
              source={{ uri }}
              accessibilityLabel="Preview of the rotation and crop"
              cachePolicy="none"
              contentFit="fill"
              style={StyleSheet.absoluteFill}
            />
          </View>
          {crop && <CropBox crop={crop} picture={picture} scale={scale} onChange={onCrop} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center', justifyContent: 'center' } });
