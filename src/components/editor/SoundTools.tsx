import type { ReactElement } from 'react';

import type { EditSpec } from '@/converter';

import { ChannelChoice } from '../ChannelChoice';
import { Section } from '../Section';
import { SliderRow } from '../SliderRow';

const STEP_PERCENT = 5;

interface SoundToolsProps {
  edit: EditSpec;
  onChange: (change: Partial<EditSpec>) => void;
}

/** The sliders count whole percents, so that stepping comes back to exactly 1. */
export function SoundTools({ edit, onChange }: SoundToolsProps): ReactElement {
  const volume = Math.round(edit.volume * 100);
  return (
    <Section title="Sound">
      <SliderRow
        label="Volume"
        valueLabel={`${volume}%`}
        value={volume}
        min={0}
        max={200}
        step={STEP_PERCENT}
        onChange={(percent) => onChange({ volume: percent / 100 })}
      />
      <SliderRow
        label="Speed"
        valueLabel={`${edit.speed}×`}
        value={Math.round(edit.speed * 100)}
        min={50}
        max={200}
        step={STEP_PERCENT}
        onChange={(percent) => onChange({ speed: percent / 100 })}
      />
      <ChannelChoice />
    </Section>
  );
}
