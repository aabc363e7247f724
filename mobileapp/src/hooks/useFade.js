import { useCallback } from "react";
import {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

// A fade is what replaces movement under reduced motion, so that setting must not skip it.
const TIMING = { duration: 240, reduceMotion: ReduceMotion.Never };

/** Each call of `startFade()` fades in the animated views that have `fadeStyle`. */
export function useFade() {
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const startFade = useCallback(() => {
    opacity.set(0);
    opacity.set(withTiming(1, TIMING));
  }, [opacity]);
  return { fadeStyle, startFade };
}
