import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/converter';
import { formatTime } from '@/hooks/editor/time-text';
import { spacing } from '@/theme';
import { formatDimensions } from '@/utils/units';

import { Button } from '../Button';
import { Label } from '../Label';

interface EditorFooterProps {
  /** Of the result. */
  lengthMs?: number;
  size?: Size;
  /** Blocks Next. */
  problem?: string;
  onNext: () => void;
}

/** What the edits give, beside Next. */
export function EditorFooter({ lengthMs, size, problem, onNext }: EditorFooterProps): ReactElement {
  const lines = [
    lengthMs !== undefined && `Length ${formatTime(Math.round(lengthMs / 10) * 10)}`,
    size !== undefined && `${formatDimensions(size)} px`,
  ].filter(Boolean);
  return (
    <>
      {problem && (
        <Label role="alert" variant="footnote" tone="danger">
          {problem}
        </Label>
      )}
      <View style={styles.row}>
        <View accessible style={styles.half}>
          <Label variant="headline" style={styles.figures}>
            {lines[0]}
          </Label>
          {lines[1] && (
            <Label variant="footnote" tone="secondary" style={styles.figures}>
              {lines[1]}
            </Label>
          )}
        </View>
        <Button label="Next" disabled={problem !== undefined} onPress={onNext} style={styles.next} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  half: { flex: 1 },
  next: { width: '44%' },
  figures: { fontVariant: ['tabular-nums'] },
});
