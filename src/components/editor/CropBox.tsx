import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import type { Size } from '@/converter';
import { MIN_TARGET, ON_TINT, palettes, radii, useTheme } from '@/theme';

import { dragCrop, type Crop, type Grip } from './crop';
import { dragGesture, type Offset } from './drag';
import { Handle } from './Handle';

/** Room around the picture for the corners' touch areas, since Android ignores touches outside a parent. */
export const CROP_MARGIN = MIN_TARGET / 2;

const SCREEN_READER_STEP = 12;
const ARROW_STEP = 2;

const CORNERS: (Required<Grip> & { label: string })[] = [
  { label: 'Top left crop corner', horizontal: 'left', vertical: 'top' },
  { label: 'Top right crop corner', horizontal: 'right', vertical: 'top' },
  { label: 'Bottom left crop corner', horizontal: 'left', vertical: 'bottom' },
  { label: 'Bottom right crop corner', horizontal: 'right', vertical: 'bottom' },
];

interface CropBoxProps {
  crop: Crop;
  picture: Size;
  /** Points on screen for each pixel of the picture. */
  scale: number;
  onChange: (crop: Crop) => void;
}

export function CropBox({ crop, picture, scale, onChange }: CropBoxProps): ReactElement {
  const { colors } = useTheme();
  // A drag is measured from `crop`, so it is handed over only when the finger lifts.
  const [dragged, setDragged] = useState<Crop>();
  const box = dragged ?? crop;
  const [x, y, w, h] = [box.x, box.y, box.w, box.h].map((pixels) => pixels * scale);
  const [width, height] = [picture.width, picture.height].map((pixels) => Math.ceil(pixels * scale));

  // A key moves at least one pixel, also of an icon that is shown enlarged.
  const arrowStep = Math.max(ARROW_STEP, scale);

  const moved = (grip: Grip, by: Offset): Crop =>
    dragCrop(crop, grip, { x: by.x / scale, y: by.y / scale }, picture, MIN_TARGET / scale);

  const pan = (grip: Grip): PanGesture => dragGesture((by) => moved(grip, by), setDragged, onChange);

  function adjust(grip: Grip, sign: number): void {
    const outward = sign * SCREEN_READER_STEP;
    const by = { x: grip.horizontal === 'left' ? -outward : outward, y: grip.vertical === 'top' ? -outward : outward };
    onChange(moved(grip, by));
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg aria-hidden width={width} height={height} style={styles.shade}>
        <Path
          d={`M0 0H${width}V${height}H0Z M${x} ${y}h${w}v${h}h${-w}Z`}
          fillRule="evenodd"
          fill={palettes.dark.page}
          fillOpacity={0.6}
        />
      </Svg>
      <GestureDetector gesture={pan({})}>
        <View style={[styles.box, { left: x + CROP_MARGIN, top: y + CROP_MARGIN, width: w, height: h }]} />
      </GestureDetector>
      {CORNERS.map((corner) => (
        <Handle
          key={corner.label}
          label={corner.label}
          value={{ now: box.w, max: picture.width, text: `${box.w} by ${box.h} pixels` }}
          gesture={pan(corner)}
          onArrow={(by) => onChange(moved(corner, { x: by.x * arrowStep, y: by.y * arrowStep }))}
          onAdjust={(sign) => adjust(corner, sign)}
          style={{ left: corner.horizontal === 'left' ? x : x + w, top: corner.vertical === 'top' ? y : y + h }}
        >
          <View style={[styles.knob, { backgroundColor: colors.accent }]} />
        </Handle>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shade: { position: 'absolute', left: CROP_MARGIN, top: CROP_MARGIN },
  box: { position: 'absolute', borderWidth: 2, borderColor: ON_TINT },
  knob: { width: 20, height: 20, borderRadius: radii.round, borderWidth: 2, borderColor: ON_TINT },
});
