import { useEffect } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Easing, useReducedMotion, useSharedValue, withTiming } from "react-native-reanimated";
import { Svg } from "react-native-svg";
import { Gradient } from "../../components";
import { GRADIENTS, LAYOUT, RADIUS } from "../../constants/theme";
import { TimelineContext } from "./illustrationParts";

const VIEW_BOX = "0 0 320 280";
const MAX_HEIGHT_PER_WIDTH = 1.06;
const TIMING = { duration: 1600, easing: Easing.linear };

/**
 * Draws SVG `children` on the hero gradient, and plays their animation when `isActive` turns true.
 * VIEW_BOX is centred and always in view; shapes outside it fill a taller or wider frame.
 */
export function IllustrationFrame({ isActive, children }) {
  const { width } = useWindowDimensions();
  const maxHeight = Math.min(width, LAYOUT.maxWidth) * MAX_HEIGHT_PER_WIDTH;
  const timeline = useSharedValue(useReducedMotion() ? 1 : 0);

  useEffect(() => {
    if (isActive) timeline.set(withTiming(1, TIMING));
  }, [isActive, timeline]);

  return (
    <Gradient aria-hidden colors={GRADIENTS.hero} style={[styles.frame, { maxHeight }]}>
      <TimelineContext value={timeline}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
          {children}
        </Svg>
      </TimelineContext>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 180, borderRadius: RADIUS.sheet, overflow: "hidden" },
});
