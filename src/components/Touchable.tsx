import type { ReactElement } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withSpring } from 'react-native-reanimated';

import { useSingleTap } from '@/hooks/use-single-tap';
import { signalTap } from '@/platform/haptics';

import { spaceKey } from './arrow-keys';

const SpringPressable = Animated.createAnimatedComponent(Pressable);

const SPRING = { mass: 0.6, damping: 22, stiffness: 420 };

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
  /** For a step that people tap several times in a row. Otherwise a double tap is one action. */
  repeatable?: boolean;
}

/** Everything that can be tapped: it dims and springs inward under the finger, with a haptic tick. */
export function Touchable({
  style,
  onPress,
  disabled,
  repeatable,
  role = 'button',
  ...rest
}: TouchableProps): ReactElement {
  const depth = useSharedValue(0);
  const shrink = useReducedMotion() ? 0 : 0.03;
  const restingOpacity = disabled ? 0.45 : 1;
  const feedback = useAnimatedStyle(() => ({
    opacity: restingOpacity * (1 - 0.3 * depth.get()),
    transform: [{ scale: 1 - shrink * depth.get() }],
  }));
  const press = (): void => {
    signalTap();
    onPress?.();
  };
  const pressOnce = useSingleTap(press);

  return (
    <SpringPressable
      {...rest}
      {...(Platform.OS === 'web' && role !== 'button' && !disabled && spaceKey(press))}
      role={role}
      disabled={disabled}
      style={[style, feedback]}
      onPressIn={() => depth.set(withSpring(1, SPRING))}
      onPressOut={() => depth.set(withSpring(0, SPRING))}
      onPress={repeatable ? press : pressOnce}
    />
  );
}
