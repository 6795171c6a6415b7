import type { ViewStyle } from 'react-native';

import type { Rect } from '@/converter';

export const placedAt = ({ x, y, width, height }: Rect): ViewStyle => ({
  position: 'absolute',
  left: x,
  top: y,
  width,
  height,
});
