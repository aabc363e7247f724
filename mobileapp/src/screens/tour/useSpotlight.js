import { useCallback, useLayoutEffect, useRef } from "react";
import { Easing, useSharedValue, withTiming } from "react-native-reanimated";

const EMPTY_FRAME = { x: 0, y: 0, width: 0, height: 0 };
const TIMING = { duration: 380, easing: Easing.out(Easing.cubic) };

function moveFrameToView(frame, view, container) {
  view?.measureLayout(container, (x, y, width, height) => {
    const measuredFrame = { x, y, width, height };
    const isFirstMeasurement = frame.get().width === 0;
    frame.set(isFirstMeasurement ? measuredFrame : withTiming(measuredFrame, TIMING));
  });
}

/**
 * Tracks the views at `targetRef` and `tabRef` in the shared values `targetFrame` and `tabFrame`,
 * relative to `containerRef`. Call `measureTargets` from each layout event that can move them.
 */
export function useSpotlight(activeTab) {
  const containerRef = useRef(null);
  const targetRef = useRef(null);
  const tabRef = useRef(null);
  const targetFrame = useSharedValue(EMPTY_FRAME);
  const tabFrame = useSharedValue(EMPTY_FRAME);

  const measureTargets = useCallback(() => {
    moveFrameToView(targetFrame, targetRef.current, containerRef.current);
    moveFrameToView(tabFrame, tabRef.current, containerRef.current);
  }, [targetFrame, tabFrame]);
  useLayoutEffect(measureTargets, [measureTargets, activeTab]);

  return { containerRef, targetRef, tabRef, targetFrame, tabFrame, measureTargets };
}
