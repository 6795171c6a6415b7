import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ZOOM_STEP } from '@/hooks/editor/zoom';
import { spacing } from '@/theme';

import { IconButton } from '../../IconButton';
import { Label } from '../../Label';

export interface ZoomRowProps {
  zoom: { factor: number; maxFactor: number; zoomBy: (factor: number) => void };
  /** Takes the place of the hint between the buttons. */
  children?: ReactNode;
}

/** What a pinch does, for a mouse, a keyboard and a screen reader. */
export function ZoomRow({ zoom: { factor, maxFactor, zoomBy }, children }: ZoomRowProps): ReactElement {
  const shared = { tone: 'secondary', repeatable: true } as const;
  return (
    <View style={styles.row}>
      <IconButton
        {...shared}
        icon="remove-circle-outline"
        label="Zoom out"
        disabled={factor <= 1}
        onPress={() => zoomBy(1 / ZOOM_STEP)}
      />
      {children ?? (
        <Label variant="footnote" tone="secondary">
          {factor > 1 ? `Zoom ${factor.toFixed(1)}×` : 'Pinch to zoom'}
        </Label>
      )}
      <IconButton
        {...shared}
        icon="add-circle-outline"
        label="Zoom in"
        disabled={factor >= maxFactor}
        onPress={() => zoomBy(ZOOM_STEP)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingHorizontal: spacing.sm },
});
