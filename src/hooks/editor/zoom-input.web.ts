import { useEffect } from 'react';

import type { Point, ZoomControls } from './zoom';

const PIXELS_TO_DOUBLE = 300;
/** Browsers report a trackpad's pinch as a wheel with Ctrl held, in much smaller steps. */
const PINCH_GAIN = 4;

/** Here the focus of a pinch or a wheel counts from the window's corner. */
export function focusWithin({ x, y }: Point, element: HTMLElement): Point {
  const { left, top } = element.getBoundingClientRect();
  return { x: x - left, y: y - top };
}

/** Zooms by the wheel and moves by sideways scrolling. React's own listener is passive, so the page would zoom too. */
export function useWheel(element: HTMLElement | null, controls: ZoomControls | undefined): void {
  useEffect(() => {
    if (!element || !controls) return;
    const turn = (event: WheelEvent): void => {
      event.preventDefault();
      const { deltaX, deltaY, clientX, clientY, ctrlKey } = event;
      if (Math.abs(deltaX) > Math.abs(deltaY)) return controls.panBy({ x: -deltaX, y: 0 });
      const doublings = (-deltaY * (ctrlKey ? PINCH_GAIN : 1)) / PIXELS_TO_DOUBLE;
      controls.zoomBy(2 ** doublings, focusWithin({ x: clientX, y: clientY }, element));
    };
    element.addEventListener('wheel', turn, { passive: false });
    return () => element.removeEventListener('wheel', turn);
  }, [element, controls]);
}
