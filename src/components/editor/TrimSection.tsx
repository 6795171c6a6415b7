import type { ReactElement } from 'react';

import type { EditSpec } from '@/converter';
import { MIN_TRIM_MS } from '@/converter/validate';

import { Section } from '../Section';
import { SliderRow } from '../SliderRow';

const STEP_MS = 100;

/** "1:05.3": a trim needs tenths at any length. */
function formatTime(ms: number): string {
  const tenths = Math.round(ms / 100);
  return `${Math.floor(tenths / 600)}:${((tenths % 600) / 10).toFixed(1).padStart(4, '0')}`;
}

interface TrimSectionProps {
  durationMs: number;
  edit: EditSpec;
  onChange: (change: Partial<EditSpec>) => void;
}

/** An end that is moved past the other pushes it along. */
export function TrimSection({ durationMs, edit, onChange }: TrimSectionProps): ReactElement | null {
  const lastStartMs = Math.floor((durationMs - MIN_TRIM_MS) / STEP_MS) * STEP_MS;
  const lastEndMs = Math.ceil(durationMs / STEP_MS) * STEP_MS;
  if (lastStartMs <= 0) return null;

  const { trimStartMs: startMs = 0, trimEndMs: endMs = durationMs } = edit;
  // An end left at its limit is no edit, so the stream can still be copied.
  const trim = (from: number, to: number): void =>
    onChange({ trimStartMs: from > 0 ? from : undefined, trimEndMs: to < durationMs ? to : undefined });

  return (
    <Section title="Trim" footer={`Length of the result: ${formatTime((endMs - startMs) / edit.speed)}`}>
      <SliderRow
        label="Start"
        valueLabel={formatTime(startMs)}
        value={startMs}
        min={0}
        max={lastStartMs}
        step={STEP_MS}
        onChange={(from) => trim(from, Math.max(endMs, from + MIN_TRIM_MS))}
      />
      <SliderRow
        label="End"
        valueLabel={formatTime(endMs)}
        value={edit.trimEndMs ?? lastEndMs}
        min={MIN_TRIM_MS}
        max={lastEndMs}
        step={STEP_MS}
        onChange={(to) => trim(Math.min(startMs, to - MIN_TRIM_MS), to)}
      />
    </Section>
  );
}
