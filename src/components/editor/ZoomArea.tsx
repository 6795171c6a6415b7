import { useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { focusWithin, useWheel } from '@/hooks/editor/zoom-input';
import type { ZoomControls } from '@/hooks/editor/zoom';

interface ZoomAreaProps extends ViewProps {
  /** Without them the area is a plain view. */
  controls: ZoomControls | undefined;
  /** Two where one finger has another job. */
  panFingers?: 1 | 2;
}

/** Turns pinches, drags and the wheel into zooming and moving. */
export function ZoomArea({ controls, panFingers = 1, ...view }: ZoomAreaProps): ReactElement {
  const [area, setArea] = useState<View | null>(null);
  useWheel(area, controls);
  const isOn = controls !== undefined;
  const pinch = Gesture.Pinch()
    .enabled(isOn)
    .runOnJS(true)
    .onChange(
      ({ scaleChange, focalX: x, focalY: y }) => area && controls?.zoomBy(scaleChange, focusWithin({ x, y }, area)),
    );
  const pan = Gesture.Pan()
    .enabled(isOn)
    .runOnJS(true)
    .minPointers(panFingers)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => controls?.panBy({ x: changeX, y: changeY }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
      <View {...view} ref={setArea} collapsable={false} />
    </GestureDetector>
  );
}
