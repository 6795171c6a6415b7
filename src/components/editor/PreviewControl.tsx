import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Button } from '../Button';
import type { IconName } from '../Icon';
import { Label } from '../Label';

interface PreviewControlProps {
  label: string;
  icon: IconName;
  note: string;
  onPress: () => void;
  children?: ReactNode;
}

/** The button that previews the edits, beside a line that says what it shows. */
export function PreviewControl({ note, children, ...button }: PreviewControlProps): ReactElement {
  return (
    <View style={styles.control}>
      <Button {...button} variant="secondary" style={styles.button} />
      <View style={styles.status}>
        {children}
        <Label variant="footnote" tone="secondary" aria-live="polite">
          {note}
        </Label>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  button: { minWidth: 124 },
  status: { flex: 1, gap: spacing.sm },
});
