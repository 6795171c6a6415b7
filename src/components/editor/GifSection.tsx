import type { ReactElement } from 'react';

import type { EditSpec } from '@/converter';

import { Choice, type ChoiceOption } from '../Choice';
import { Section } from '../Section';
import { SliderRow } from '../SliderRow';

const STEP_MS = 100;

const MODES: ChoiceOption<EditSpec['gifMode']>[] = [
  { value: 'video', label: 'To video' },
  { value: 'still', label: 'Still frame' },
];

interface GifSectionProps {
  durationMs: number;
  edit: EditSpec;
  onChange: (change: Partial<EditSpec>) => void;
}

export function GifSection({ durationMs, edit, onChange }: GifSectionProps): ReactElement {
  const frameMs = edit.stillFrameMs ?? 0;
  const lastMs = (Math.ceil(durationMs / STEP_MS) - 1) * STEP_MS;
  return (
    <Section>
      <Choice
        label="Convert the GIF"
        options={MODES}
        value={edit.gifMode ?? 'video'}
        onChange={(gifMode) => onChange({ gifMode })}
      />
      {edit.gifMode === 'still' && lastMs > 0 && (
        <SliderRow
          label="Frame time"
          valueLabel={`${(frameMs / 1000).toFixed(1)} s`}
          value={frameMs}
          min={0}
          max={lastMs}
          step={STEP_MS}
          onChange={(stillFrameMs) => onChange({ stillFrameMs })}
        />
      )}
    </Section>
  );
}
