import { StyleSheet } from "react-native";
import Animated, { useAnimatedProps, useAnimatedStyle } from "react-native-reanimated";
import { Path, Svg } from "react-native-svg";
import { COLORS, RADIUS } from "../../constants/theme";
import { Inert } from "./Inert";

const AnimatedPath = Animated.createAnimatedComponent(Path);

export const TARGET_RADIUS = RADIUS.sheet;
const TAB_RADIUS = RADIUS.button;
const BACKDROP_OPACITY = 0.7;
const OUTLINE_WIDTH = 2;
// Larger than any window, so that a resize needs no new backdrop.
const BACKDROP_PATH = "M0 0H8000V8000H0Z";

function buildRoundedRectPath({ x, y, width, height }, maxRadius) {
  "worklet";
  const radius = Math.min(maxRadius, width / 2, height / 2);
  const right = x + width;
  const bottom = y + height;
  const arcTo = `A${radius} ${radius} 0 0 1`;
  return [
    `M${x + radius} ${y}`,
    `H${right - radius} ${arcTo} ${right} ${y + radius}`,
    `V${bottom - radius} ${arcTo} ${right - radius} ${bottom}`,
    `H${x + radius} ${arcTo} ${x} ${bottom - radius}`,
    `V${y + radius} ${arcTo} ${x + radius} ${y}Z`,
  ].join(" ");
}

/** Dims its parent except for two frames, which are shared values from `useSpotlight`. */
export function Spotlight({ targetFrame, tabFrame }) {
  const backdropProps = useAnimatedProps(() => ({
    d: [
      BACKDROP_PATH,
      buildRoundedRectPath(targetFrame.get(), TARGET_RADIUS),
      buildRoundedRectPath(tabFrame.get(), TAB_RADIUS),
    ].join(" "),
  }));

  return (
    <Inert style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <AnimatedPath
          fill={COLORS.backdrop}
          fillOpacity={BACKDROP_OPACITY}
          fillRule="evenodd"
          animatedProps={backdropProps}
        />
      </Svg>
      <Outline testID="target-spotlight" frame={targetFrame} radius={TARGET_RADIUS} />
      <Outline testID="tab-spotlight" frame={tabFrame} radius={TAB_RADIUS} />
    </Inert>
  );
}

function Outline({ frame, radius, testID }) {
  const frameStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = frame.get();
    return {
      left: x - OUTLINE_WIDTH,
      top: y - OUTLINE_WIDTH,
      width: width + 2 * OUTLINE_WIDTH,
      height: height + 2 * OUTLINE_WIDTH,
    };
  });
  return (
    <Animated.View
      testID={testID}
      style={[styles.outline, { borderRadius: radius + OUTLINE_WIDTH }, frameStyle]}
    />
  );
}

const styles = StyleSheet.create({
  outline: { position: "absolute", borderWidth: OUTLINE_WIDTH, borderColor: COLORS.accent },
});
