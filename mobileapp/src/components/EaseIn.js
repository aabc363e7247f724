import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";
import { SPACING } from "../constants/theme";

const STAGGER_MS = 60;
const MAX_STAGGERED_INDEX = 6;
const START_OFFSET = 14;
const TIMING = { duration: 320, easing: Easing.out(Easing.cubic) };

/** Fades a section in as it rises. Sections with a higher `index` start later. */
export function EaseIn({ index = 0, style, ...viewProps }) {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  const delayMs = Math.min(index, MAX_STAGGERED_INDEX) * STAGGER_MS;

  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, TIMING)));
  }, [progress, delayMs]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * START_OFFSET }],
  }));
  return <Animated.View style={[styles.section, style, animatedStyle]} {...viewProps} />;
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
