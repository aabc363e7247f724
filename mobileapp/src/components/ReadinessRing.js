import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { Circle, Svg } from "react-native-svg";
import { TONES } from "../constants/theme";
import { Text } from "./Text";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const MIN_SIZE_WITH_CAPTION = 80;
const TIMING = { duration: 700, easing: Easing.out(Easing.cubic) };

/**
 * @param props.value A whole percentage, 0 to 100.
 * @param props.tone `onDark` on a HeroCard; `primary` or another key of TONES on a white card.
 * @param props.animated Pass false in a list, where a recycled row would animate from its last value.
 */
export function ReadinessRing({
  value,
  size = 96,
  caption = "ready",
  tone = "onDark",
  animated = true,
}) {
  const strokeWidth = Math.round(size * 0.09);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: "none" };
  const fontSize = Math.max(12, Math.round(size * 0.24));
  const isOnDark = tone === "onDark";
  const arc = {
    ...circle,
    stroke: TONES[tone].bar,
    strokeLinecap: "round",
    strokeDasharray: [circumference, circumference],
  };
  const dashOffset = circumference * (1 - value / 100);

  return (
    <View
      accessible
      role="img"
      aria-label={`${value}% ${caption}`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={TONES[tone].tint} />
          {animated ? (
            <AnimatedArc {...arc} circumference={circumference} dashOffset={dashOffset} />
          ) : (
            <Circle {...arc} strokeDashoffset={dashOffset} />
          )}
        </Svg>
      </View>
      <Text
        variant="title"
        color={isOnDark ? "onDark" : "text"}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize + 3 }}
      >
        {value}%
      </Text>
      {size >= MIN_SIZE_WITH_CAPTION && (
        <Text variant="small" color={isOnDark ? "onDarkMuted" : "muted"} allowFontScaling={false}>
          {caption}
        </Text>
      )}
    </View>
  );
}

function AnimatedArc({ circumference, dashOffset, ...circleProps }) {
  const drawnOffset = useSharedValue(useReducedMotion() ? dashOffset : circumference);
  useEffect(() => {
    drawnOffset.set(withTiming(dashOffset, TIMING));
  }, [drawnOffset, dashOffset]);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: drawnOffset.get() }));
  return <AnimatedCircle {...circleProps} animatedProps={animatedProps} />;
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  startAtTop: { transform: [{ rotate: "-90deg" }] },
});
