import type { ReactElement } from 'react';

import type { EditSpec } from '@/converter';
import type { OutputFormState } from '@/hooks/use-output-form';
import { useDraft } from '@/stores/draft';

import { Choice, type ChoiceOption } from '../Choice';
import { Section } from '../Section';
import { FoldedChoice } from './FoldedChoice';

const AUTO: ChoiceOption<undefined> = { value: undefined, label: 'Auto' };

const CHANNELS: ChoiceOption<EditSpec['channels']>[] = [
  AUTO,
  { value: 'mono', label: 'Mono' },
  { value: 'stereo', label: 'Stereo' },
  { value: 'left', label: 'Left' },
  { value: 'right', label: 'Right' },
];

export function SoundSection({ form, controls, change }: OutputFormState): ReactElement {
  const { edit, changeEdit } = useDraft();
  const { bitratesKbps, sampleRatesHz } = controls;
  return (
    <Section title="Audio">
      {bitratesKbps.length > 0 && (
        <FoldedChoice
          label="Bitrate"
          options={[AUTO, ...bitratesKbps.map((kbps) => ({ value: kbps, label: `${kbps} kbit/s` }))]}
          value={bitratesKbps.find((kbps) => kbps === form.audioBitrateKbps)}
          onChange={(audioBitrateKbps) => change({ audioBitrateKbps })}
        />
      )}
      <FoldedChoice
        label="Sample rate"
        options={[AUTO, ...sampleRatesHz.map((hz) => ({ value: hz, label: `${hz / 1000} kHz` }))]}
        value={sampleRatesHz.find((hz) => hz === form.sampleRateHz)}
        onChange={(sampleRateHz) => change({ sampleRateHz })}
      />
      <Choice
        label="Channels"
        options={CHANNELS}
        value={edit.channels}
        onChange={(channels) => changeEdit({ channels })}
      />
    </Section>
  );
}
