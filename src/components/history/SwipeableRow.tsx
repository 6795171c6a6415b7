import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { HistoryItem } from '@/jobs';
import { radii, spacing, useTheme } from '@/theme';

import { Icon } from '../Icon';
import { Label } from '../Label';
import { Touchable } from '../Touchable';
import { HistoryRow, itemName, openItem } from './HistoryRow';

const ACTIONS = [{ name: 'delete', label: 'Delete' }];

export function SwipeableRow({ item, onDelete }: { item: HistoryItem; onDelete: () => void }): ReactElement {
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
          aria-label={`Delete ${itemName(item)}`}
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
      <HistoryRow
        item={item}
        onPress={() => !isSwiped && openItem(item)}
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
