import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { Size } from '@/converter';
import { useDrag } from '@/hooks/editor/use-drag';
import { MIN_TARGET, ON_TINT, radii } from '@/theme';
import { clamp } from '@/utils/numbers';

import { stepsAlong } from '../arrow-keys';
import { Handle } from '../editor/Handle';
import { placedAt } from '../editor/placed-at';
import { Icon } from '../Icon';

const KEY_STEP = 0.05;
const KNOB = 36;

interface DividerProps {
  room: Size;
  /** The share of the room's width that shows the original. */
  share: number;
  onChange: (share: number) => void;
}

export function Divider({ room, share, onChange }: DividerProps): ReactElement {
  const moveBy = (by: number): void => onChange(clamp(share + by, 0, 1));
  const drag = useDrag(() => ({ move: ({ x }) => moveBy(x / room.width) }));
  const strip = { x: 0, y: 0, width: MIN_TARGET, height: room.height };
  const percent = Math.round(share * 100);
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={placedAt({ ...strip, x: share * room.width - MIN_TARGET / 2 })}>
        <Handle
          label="Before and after divider"
          value={{ now: percent, max: 100, text: `${percent}% original` }}
          place={strip}
          onArrow={(by) => moveBy(stepsAlong(by) * KEY_STEP)}
          onAdjust={(sign) => moveBy(sign * KEY_STEP)}
        >
          <View style={styles.line}>
            <View style={styles.knob}>
              <Icon name="code" size={18} tone="page" />
            </View>
          </View>
        </Handle>
      </View>
    </GestureDetector>
  );
}

// The shadow keeps it visible over a white picture.
const WHITE = { backgroundColor: ON_TINT, boxShadow: '0 0 3px rgba(0, 0, 0, 0.7)' };

const styles = StyleSheet.create({
  line: { ...WHITE, flex: 1, width: 2, alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  knob: {
    ...WHITE,
    width: KNOB,
    height: KNOB,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
