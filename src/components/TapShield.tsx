import { createContext, use, type ReactElement } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';

/** How far a finger strays between the two halves of a double tap. */
export const TAP_REACH = 32;

/** In the window's coordinates. */
export interface TapSpot {
  x: number;
  y: number;
}

export const TapSpotContext = createContext<TapSpot | undefined>(undefined);

/**
 * Lies over the spot that was just tapped, so that not even a native switch, slider or field gets a second tap.
 * A Modal is a window of its own, and needs one as its last child.
 */
export function TapShield(): ReactElement | null {
  const spot = use(TapSpotContext);
  if (!spot) return null;
  const place = { top: spot.y - TAP_REACH, [I18nManager.isRTL ? 'end' : 'start']: spot.x - TAP_REACH };
  return <View collapsable={false} onStartShouldSetResponder={() => true} style={[styles.shield, place]} />;
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * TAP_REACH, height: 2 * TAP_REACH, userSelect: 'none' },
});
