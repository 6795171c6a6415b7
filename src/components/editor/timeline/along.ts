import type { ViewStyle } from 'react-native';

import { lengthOf, type Span } from '@/hooks/editor/span';

/** Places a span inside a parent whose width stands for `view`. */
export const along = (span: Span, view: Span): ViewStyle => ({
  position: 'absolute',
  top: 0,
  bottom: 0,
  left: `${(100 * (span.start - view.start)) / lengthOf(view)}%`,
  width: `${(100 * Math.max(0, lengthOf(span))) / lengthOf(view)}%`,
});
