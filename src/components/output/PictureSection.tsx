import type { ReactElement } from 'react';

import { DEFAULT_IMAGE_QUALITY, DEFAULT_VIDEO_QUALITY, formatOf, type Size } from '@/converter';
import type { OutputForm, Setting } from '@/forms/output-form';
import type { OutputFormState } from '@/hooks/use-output-form';

import { Choice, type ChoiceOption } from '../Choice';
import { Field } from '../Field';
import { Row } from '../Row';
import { Section } from '../Section';
import { SliderRow } from '../SliderRow';

interface PictureSectionProps extends OutputFormState {
  picture: Size;
  canCopy: boolean;
}

const AUTO: ChoiceOption<Setting> = { value: 'auto', label: 'Auto' };
const ORIGINAL: ChoiceOption<Setting> = { value: 'original', label: 'Original' };

export function PictureSection({
  form,
  controls,
  problems,
  change,
  picture,
  canCopy,
}: PictureSectionProps): ReactElement {
  const isVideo = formatOf(form.format).kind === 'video';
  // Without a target the planner keeps the original, so the two are one chip. It holds "auto",
  // which makes Auto the default once a target is set.
  const unchanged = controls.hasTarget ? [AUTO, ORIGINAL] : [{ ...ORIGINAL, value: AUTO.value }];
  const shown = <T,>(value: T): T | Setting => (value === 'original' && !controls.hasTarget ? 'auto' : value);
  const isOriginalQuality = canCopy && form.quality === undefined;
  const quality = form.quality ?? (canCopy ? 100 : isVideo ? DEFAULT_VIDEO_QUALITY : DEFAULT_IMAGE_QUALITY);

  return (
    <Section title={isVideo ? 'Video' : 'Picture'}>
      <Choice<OutputForm['resolution']>
        label="Resolution"
        options={[
          ...unchanged,
          ...controls.shortSides.map((side) => ({ value: side, label: `${side}p` })),
          { value: 'custom', label: 'Custom' },
        ]}
        value={shown(form.resolution)}
        onChange={(resolution) => change({ resolution, widthText: form.widthText || String(picture.width) })}
      />
      {form.resolution === 'custom' && (
        <Field
          label="Width"
          suffix="px"
          inputMode="numeric"
          value={form.widthText}
          hint="The height follows, so the shape is kept."
          error={problems.width}
          onChangeText={(widthText) => change({ widthText })}
        />
      )}
      {controls.frameRates.length > 0 && (
        <Choice<Setting>
          label="Frame rate"
          options={[...unchanged, ...controls.frameRates.map((rate) => ({ value: rate, label: `${rate} fps` }))]}
          value={shown(form.frameRate)}
          onChange={(frameRate) => change({ frameRate })}
        />
      )}
      {controls.hasQuality && (
        <SliderRow
          label="Quality"
          valueLabel={isOriginalQuality ? 'Original' : String(quality)}
          value={quality}
          min={0}
          max={100}
          step={5}
          onChange={(value) => change({ quality: value })}
        />
      )}
      {controls.hasQuality && canCopy && !isOriginalQuality && (
        <Row
          label="Keep original quality"
          tone="accent"
          trailing={null}
          onPress={() => change({ quality: undefined })}
        />
      )}
    </Section>
  );
}
