import type { View } from 'react-native';

import type { Point, ZoomControls } from './zoom';

/** Phones have no wheel, and report a trackpad's pinch as a pinch. */
export const useWheel: (view: View | null, controls: ZoomControls | undefined) => void = () => undefined;

/** Phones count the focus of a pinch from the view's corner already. */
export const focusWithin: (focus: Point, view: View) => Point = (focus) => focus;
