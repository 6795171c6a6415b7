import type { ReactElement } from 'react';

import { rotatedSize, type EditSpec, type Size } from '@/converter';

import { Row } from '../Row';
import { SwitchRow } from '../SwitchRow';
import { wholePicture } from './crop';

const QUARTER_TURN = { 0: 90, 90: 180, 180: 270, 270: 0 } as const;

interface FramingProps {
  upright: Size;
  edit: EditSpec;
  onChange: (change: Partial<EditSpec>) => void;
}

/** A crop is in pixels of the rotated picture, so every turn starts it afresh. */
const framing = (upright: Size, rotation: EditSpec['rotation'], isCropping: boolean): Partial<EditSpec> => ({
  rotation,
  crop: isCropping ? wholePicture(rotatedSize(upright, rotation)) : undefined,
});

export function RotateRow({ upright, edit: { rotation, crop }, onChange }: FramingProps): ReactElement {
  return (
    <Row
      label="Rotate"
      value={`${rotation}°`}
      icon="refresh"
      tint="blue"
      trailing={null}
      onPress={() => onChange(framing(upright, QUARTER_TURN[rotation], crop !== undefined))}
    />
  );
}

export function CropRow({ upright, edit: { rotation, crop }, onChange }: FramingProps): ReactElement {
  return (
    <SwitchRow
      label="Crop"
      detail={crop ? `${crop.w} × ${crop.h}` : 'Keep part of the picture'}
      icon="crop"
      tint="green"
      value={crop !== undefined}
      onChange={(isCropping) => onChange(framing(upright, rotation, isCropping))}
    />
  );
}
