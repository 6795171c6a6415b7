import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { ConversionJob } from '@/converter';
import { outputName } from '@/jobs';
import { radii, spacing, useTheme } from '@/theme';

import { Icon } from '../Icon';
import { Label } from '../Label';
import { Touchable } from '../Touchable';
import { JobRow, openJob } from './JobRow';

const ACTIONS = [{ name: 'delete', label: 'Delete' }];

export function SwipeableJobRow({ job, onDelete }: { job: ConversionJob; onDelete: () => void }): ReactElement {
  const { colors } = useTheme();
  const swipeable = useRef<SwipeableMethods>(null);
  // Releasing a mouse swipe also presses the row, which must not open it.
  const [isSwiped, setSwiped] = useState(false);

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
      containerStyle={styles.card}
      childrenContainerStyle={{ backgroundColor: colors.card }}
      renderRightActions={() => (
        <Touchable
          aria-label={`Delete ${outputName(job)}`}
          onFocus={() => swipeable.current?.openRight()}
          onPress={onDelete}
          style={[styles.delete, { backgroundColor: colors.dangerSoft }]}
        >
          <Icon name="trash" tone="danger" />
          <Label variant="footnote" tone="danger">
            Delete
          </Label>
        </Touchable>
      )}
    >
      <JobRow
        job={job}
        onPress={() => !isSwiped && openJob(job)}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={onDelete}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, borderRadius: radii.card, borderCurve: 'continuous' },
  delete: { minWidth: 88, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
