import type { ReactElement } from 'react';

import { isSameSize, shortSideOf, withShortSide, type Resolution, type Size } from '@/converter';
import { resolutionLabel, withChoices, withWidthText, type OutputControls, type FormProps } from '@/forms';
import { formatDimensions } from '@/utils/units';

import { Choice } from '../Choice';
import { Field } from '../Field';
import { FoldRow } from '../FoldRow';

/** Only video is known by names such as "1080p". */
function labelOf(resolution: Resolution, { format, pictures }: OutputControls): string {
  if (resolution.kind === 'within') return 'Custom';
  if (resolution.kind !== 'shortSide' || format.kind === 'video') return resolutionLabel(resolution);
  const haveOneSize = pictures.every((picture) => isSameSize(picture, pictures[0]));
  return haveOneSize
    ? formatDimensions(withShortSide(pictures[0], resolution.pixels))
    : `Short side ${resolution.pixels} px`;
}

export function ResolutionRow(props: FormProps & { planned?: Size }): ReactElement {
  const { form, recipe, controls, problems, planned, onChange } = props;
  const { resolution } = recipe;
  const chosen = labelOf(resolution, controls);
  const offered: Resolution[] = [
    { kind: 'auto' },
    { kind: 'original' },
    ...controls.shortSides.map((pixels) => ({ kind: 'shortSide' as const, pixels })),
    { kind: 'within' },
  ];
  const options = offered.map((value) => ({ value, label: labelOf(value, controls) }));
  const outcome =
    planned && (controls.format.kind === 'video' ? `${shortSideOf(planned)}p` : formatDimensions(planned));

  const choose = (next: Resolution): void =>
    onChange(
      next.kind === 'within'
        ? withWidthText(form, form.widthText || String(controls.pictures[0].width))
        : withChoices(form, { resolution: next }),
    );

  return (
    <FoldRow
      label="Resolution"
      value={outcome && resolution.kind !== 'shortSide' ? `${chosen} · ${outcome}` : chosen}
      mustShow={problems.resolution !== undefined}
    >
      <Choice
        hideLabel
        label="Resolution"
        options={options}
        value={options.find(({ label }) => label === chosen)?.value ?? resolution}
        onChange={choose}
      />
      {resolution.kind === 'within' && (
        <Field
          label="Width"
          suffix="px"
          inputMode="numeric"
          value={form.widthText}
          hint="The height follows, so the shape is kept."
          error={problems.resolution?.message}
          onChangeText={(text) => onChange(withWidthText(form, text))}
        />
      )}
    </FoldRow>
  );
}
