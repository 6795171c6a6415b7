import type { ReactElement } from 'react';

import { DEFAULT_IMAGE_QUALITY, DEFAULT_VIDEO_QUALITY, qualityLevelOf } from '@/converter';
import { withChoices, type FormProps } from '@/forms';

import { FoldRow } from '../FoldRow';
import { SliderRow } from '../SliderRow';

/** Moving the slider takes the place of the size choice above it. */
export function QualityRow({
  form,
  recipe,
  controls,
  isCopy,
  onChange,
}: FormProps & { isCopy?: boolean }): ReactElement {
  const level = qualityLevelOf(recipe);
  const usualLevel = controls.format.kind === 'image' ? DEFAULT_IMAGE_QUALITY : DEFAULT_VIDEO_QUALITY;
  const shown = String(level ?? (isCopy ? 'Original' : 'Auto'));
  return (
    <FoldRow label="Quality" value={shown}>
      <SliderRow
        hideLabel
        label="Quality"
        valueLabel={shown}
        value={level ?? (isCopy ? 100 : usualLevel)}
        min={0}
        max={100}
        step={5}
        onChange={(next) => onChange(withChoices(form, { size: { kind: 'quality', level: next } }))}
      />
    </FoldRow>
  );
}
