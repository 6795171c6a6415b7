import { useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { focusWithin, useWheel } from '@/hooks/editor/zoom-input';
import type { ZoomControls } from '@/hooks/editor/zoom';

interface ZoomAreaProps extends ViewProps {
  /** Without them the area is a plain view. */
  controls: ZoomControls | undefined;
  /** Another job for one finger. It then takes two to move the view. */
  drag?: PanGesture;
}

/** Turns pinches, drags and the wheel into zooming and moving. */
export function ZoomArea({ controls, drag, ...view }: ZoomAreaProps): ReactElement {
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
    .minPointers(drag ? 2 : 1)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => controls?.panBy({ x: changeX, y: changeY }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, ...(drag ? [drag.enabled(isOn)] : []))}>
      <View {...view} ref={setArea} collapsable={false} />
    </GestureDetector>
  );
}
