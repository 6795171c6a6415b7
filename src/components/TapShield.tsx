import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 450;

/**
 * Covers its parent for a moment after it appears. Next, Convert and Cancel take turns in the same spot,
 * so the second half of a double tap would otherwise press the following screen's button.
 */
export function TapShield(): ReactElement | null {
  const [isUp, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isUp ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
