import { createContext, useContext } from "react";
import Animated, {
  Easing,
  interpolate,
  useAnimatedProps,
  useDerivedValue,
} from "react-native-reanimated";
import { Circle, G, Path, Rect, Text } from "react-native-svg";
import { COLORS, FONT_FAMILY } from "../../constants/theme";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const AnimatedGroup = Animated.createAnimatedComponent(G);
const AnimatedPath = Animated.createAnimatedComponent(Path);
const AnimatedRect = Animated.createAnimatedComponent(Rect);

const HALO_RADII = [62, 112, 170];

/** A shared value that runs from 0 to 1. A part's `during` prop is its `[start, end]` within it. */
export const TimelineContext = createContext(null);

function usePartProgress(during) {
  const timeline = useContext(TimelineContext);
  return useDerivedValue(() =>
    Easing.out(Easing.cubic)(interpolate(timeline.get(), during, [0, 1], "clamp")),
  );
}

export function FadingGroup({ during, ...groupProps }) {
  const progress = usePartProgress(during);
  const animatedProps = useAnimatedProps(() => ({ opacity: progress.get() }));
  return <AnimatedGroup animatedProps={animatedProps} {...groupProps} />;
}

/** A rectangle whose top edge moves from `fromY` to `y`. */
export function SlidingRect({ during, fromY, y, ...rectProps }) {
  const progress = usePartProgress(during);
  const animatedProps = useAnimatedProps(() => ({ y: fromY + (y - fromY) * progress.get() }));
  return <AnimatedRect animatedProps={animatedProps} {...rectProps} />;
}

export function GrowingCircle({ during, radius, ...circleProps }) {
  const progress = usePartProgress(during);
  const animatedProps = useAnimatedProps(() => ({ r: radius * progress.get() }));
  return <AnimatedCircle animatedProps={animatedProps} {...circleProps} />;
}

/** A stroke that is drawn from its start. `length` must be at least the path's length. */
export function DrawnPath({ during, length, ...pathProps }) {
  const progress = usePartProgress(during);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - progress.get()),
    // A dash of zero length still shows its round cap.
    opacity: progress.get() > 0 ? 1 : 0,
  }));
  return (
    <AnimatedPath
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={[length, length]}
      animatedProps={animatedProps}
      {...pathProps}
    />
  );
}

/** Faint concentric circles around an illustration's subject. */
export function Halo(circleProps) {
  return HALO_RADII.map((radius) => (
    <GrowingCircle
      key={radius}
      radius={radius}
      fill={COLORS.onDark}
      fillOpacity={0.045}
      {...circleProps}
    />
  ));
}

export function Label(textProps) {
  return (
    <Text
      fontFamily={FONT_FAMILY}
      fontSize={14.5}
      fontWeight="800"
      fill={COLORS.text}
      {...textProps}
    />
  );
}
