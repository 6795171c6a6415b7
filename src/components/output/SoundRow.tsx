import type { ReactElement } from 'react';

import type { EditSpec } from '@/converter';
import { withChoices, type FormProps } from '@/forms';
import { formatBitrate, formatSampleRate } from '@/utils/units';

import { Choice, type ChoiceOption, type ChoiceProps } from '../Choice';
import { FoldRow } from '../FoldRow';
import { chosenLabel } from './ChoiceRow';

export interface SoundRowProps extends FormProps {
  /** Channels belong to one file's edit, so a batch has none. */
  channels?: ChoiceProps<EditSpec['channels']>;
}

const autoOr = (values: number[], word: (value: number) => string): ChoiceOption<number | undefined>[] => [
  { value: undefined, label: 'Auto' },
  ...values.map((value) => ({ value, label: word(value) })),
];

export function SoundRow({ form, recipe, controls, channels, onChange }: SoundRowProps): ReactElement {
  const chosen = [
    recipe.audioBitrateKbps && formatBitrate(recipe.audioBitrateKbps),
    recipe.sampleRateHz && formatSampleRate(recipe.sampleRateHz),
    channels?.value && chosenLabel(channels),
  ];
  return (
    <FoldRow label="Sound" value={chosen.filter(Boolean).join(' · ') || 'Auto'}>
      {controls.bitratesKbps.length > 0 && (
        <Choice
          label="Bitrate"
          options={autoOr(controls.bitratesKbps, formatBitrate)}
          value={recipe.audioBitrateKbps}
          onChange={(audioBitrateKbps) => onChange(withChoices(form, { audioBitrateKbps }))}
        />
      )}
      <Choice
        label="Sample rate"
        options={autoOr(controls.sampleRatesHz, formatSampleRate)}
        value={recipe.sampleRateHz}
        onChange={(sampleRateHz) => onChange(withChoices(form, { sampleRateHz }))}
      />
      {channels && <Choice {...channels} />}
    </FoldRow>
  );
}
