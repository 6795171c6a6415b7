import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { MIN_TRIM_MS, type EditSpec, type SourceMedia } from '@/converter';
import { spacing, useTheme } from '@/theme';

import { Section } from '../Section';
import { SourceWaveform } from './SourceWaveform';
import { TimeField } from './TimeField';
import { formatTime, moveEnd, spanOf, trimOf, type End, type Span } from './trim';
import { TrimTrack } from './TrimTrack';

const TICKS = Array.from({ length: 21 }, (_, index) => (index % 5 === 0 ? 24 : 10));

interface TrimSectionProps {
  source: SourceMedia;
  edit: EditSpec;
  onChange: (change: Partial<EditSpec>) => void;
}

/** Handles for a rough cut, and fields for an exact one. */
export function TrimSection({ source, edit, onChange }: TrimSectionProps): ReactElement | null {
  const [dragged, setDragged] = useState<Span>();
  const { durationMs = 0 } = source;
  if (durationMs <= MIN_TRIM_MS) return null;

  const span = spanOf(edit, durationMs);
  const shown = dragged ?? span;
  const trim = (next: Span): void => onChange(trimOf(next, durationMs));

  function drag(next: Span | undefined): void {
    // A field that is being typed in would go on showing its old text.
    if (next && !dragged) Keyboard.dismiss();
    setDragged(next);
  }

  const field = (end: End, label: string): ReactElement => (
    <View style={styles[end]}>
      <TimeField label={label} ms={shown[end]} onChange={(ms) => trim(moveEnd(span, end, ms, durationMs))} />
    </View>
  );

  return (
    <Section title="Trim" footer={`Length of the result: ${formatTime((shown.end - shown.start) / edit.speed)}`}>
      <View>
        <TrimTrack durationMs={durationMs} span={span} dragged={dragged} onDrag={drag} onChange={trim}>
          {source.kind === 'audio' ? <SourceWaveform source={source} /> : <Ruler />}
        </TrimTrack>
        <View style={styles.fields}>
          {field('start', 'Start time')}
          {field('end', 'End time')}
        </View>
      </View>
    </Section>
  );
}

function Ruler(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.ruler}>
      {TICKS.map((height, index) => (
        <View key={index} style={[styles.tick, { height, backgroundColor: colors.secondary }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row' },
  start: { flex: 1, marginRight: -spacing.sm },
  end: { flex: 1, marginLeft: -spacing.sm },
  ruler: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  tick: { width: 2, borderRadius: 1, opacity: 0.5 },
});
