import type { ReactElement } from 'react';

import type { OutputFormState } from '@/hooks/use-output-form';

import type { ChoiceOption } from '../Choice';
import { ChannelChoice } from '../ChannelChoice';
import { Section } from '../Section';
import { FoldedChoice } from './FoldedChoice';

const AUTO: ChoiceOption<undefined> = { value: undefined, label: 'Auto' };

export function SoundSection({ form, controls, change }: OutputFormState): ReactElement {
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
      <ChannelChoice />
    </Section>
  );
}
