import type { ReactElement } from 'react';

import { rotatedSize, type EditSpec, type Size } from '@/converter';

import { Row } from '../Row';
import { Section } from '../Section';
import { SwitchRow } from '../SwitchRow';
import { wholePicture } from './crop';

const QUARTER_TURN = { 0: 90, 90: 180, 180: 270, 270: 0 } as const;

interface FramingSectionProps {
  upright: Size;
  edit: EditSpec;
  onChange: (change: Partial<EditSpec>) => void;
}

export function FramingSection({ upright, edit: { rotation, crop }, onChange }: FramingSectionProps): ReactElement {
  // A crop is in pixels of the rotated picture, so every turn starts it afresh.
  const frame = (turned: EditSpec['rotation'], isCropping: boolean): void =>
    onChange({ rotation: turned, crop: isCropping ? wholePicture(rotatedSize(upright, turned)) : undefined });

  return (
    <Section>
      <Row
        label="Rotate"
        value={`${rotation}°`}
        icon="refresh"
        tint="blue"
        trailing={null}
        onPress={() => frame(QUARTER_TURN[rotation], crop !== undefined)}
      />
      <SwitchRow
        label="Crop"
        detail={crop ? `${crop.w} × ${crop.h}` : 'Keep part of the picture'}
        icon="crop"
        tint="green"
        value={crop !== undefined}
        onChange={(isCropping) => frame(rotation, isCropping)}
      />
    </Section>
  );
}
