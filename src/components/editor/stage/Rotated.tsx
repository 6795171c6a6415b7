import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Framing } from '@/hooks/editor/use-framing';

const share = (part: number, whole: number): `${number}%` => `${(100 * part) / whole}%`;

/** Holds the whole upright source, turned and moved so that the shown part of it fills the stage's frame. */
export function Rotated({ framing, children }: { framing: Framing; children: ReactNode }): ReactElement {
  const { upright, picture, shown, rotation } = framing;
  return (
    <View
      style={{
        position: 'absolute',
        left: share((picture.width - upright.width) / 2 - shown.x, shown.w),
        top: share((picture.height - upright.height) / 2 - shown.y, shown.h),
        width: share(upright.width, shown.w),
        height: share(upright.height, shown.h),
        transform: [{ rotate: `${rotation}deg` }],
      }}
    >
      {children}
    </View>
  );
}
