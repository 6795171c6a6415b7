import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdmitTapContext, type PressEvent } from '@/hooks/use-single-tap';

import { TAP_REACH, TapShield, TapSpotContext, type TapSpot } from './TapShield';

export const DOUBLE_TAP_MS = 450;

interface Tap extends TapSpot {
  control: unknown;
}

const repeats = (tap: Tap, last: Tap): boolean =>
  Math.abs(tap.y - last.y) < TAP_REACH && (tap.control === last.control || Math.abs(tap.x - last.x) < TAP_REACH);

/** Wraps the app. For a moment after a tap, its control and its spot take no other; taps elsewhere go through. */
export function TapGuard({ children }: { children: ReactNode }): ReactElement {
  const [shielded, setShielded] = useState<Tap>();
  // On a phone the second tap can arrive before the shield is drawn.
  const last = useRef<Tap>(undefined);

  const admit = useCallback(({ nativeEvent, currentTarget }: PressEvent) => {
    const { pageX = 0, pageY = 0 } = nativeEvent ?? {};
    const isKeyPress = !pageX && !pageY;
    if (isKeyPress) return true;
    const tap = { x: pageX, y: pageY, control: currentTarget };
    if (last.current && repeats(tap, last.current)) return false;
    last.current = tap;
    setShielded(tap);
    return true;
  }, []);

  // Timed from when the tap's outcome is drawn, which on a busy phone is well after the tap.
  useEffect(() => {
    if (!shielded) return;
    const timer = setTimeout(() => {
      last.current = undefined;
      setShielded(undefined);
    }, DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [shielded]);

  return (
    <AdmitTapContext value={admit}>
      <TapSpotContext value={shielded}>
        <View style={styles.window}>
          {children}
          <TapShield />
        </View>
      </TapSpotContext>
    </AdmitTapContext>
  );
}

const styles = StyleSheet.create({ window: { flex: 1, overflow: 'hidden' } });
