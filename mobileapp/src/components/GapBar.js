import { useId } from "react";
import { StyleSheet, View } from "react-native";
import { Defs, Line, Pattern, Rect, Svg } from "react-native-svg";
import { COLORS, TONES } from "../constants/theme";

const HEIGHT = 16;
const TICK_WIDTH = 3;
const BAR = { x: 0, y: 3, height: 10, rx: 5 };

/**
 * The solid part is the user's `level`, the tick is the job's `minLevel` (both 0 to 100), and the
 * hatched part is the gap between them. `status` is `have`, `partial` or `missing`.
 */
export function GapBar({ level, minLevel, status }) {
  const patternId = useId();
  const color = TONES[status].bar;
  return (
    <View accessible role="img" aria-label={`Your level is ${level}. The job needs ${minLevel}.`}>
      <Svg width="100%" height={HEIGHT}>
        <Defs>
          <Pattern
            id={patternId}
            width={5}
            height={5}
            patternUnits="userSpaceOnUse"
            patternTransform="rotate(30)"
          >
            <Line x1={2} y1={0} x2={2} y2={5} stroke={color} strokeWidth={1.5} />
          </Pattern>
        </Defs>
        <Rect {...BAR} width="100%" fill={COLORS.track} />
        {level < minLevel && (
          <>
            <Rect {...BAR} width={`${minLevel}%`} fill={COLORS.card} />
            <Rect {...BAR} width={`${minLevel}%`} fill={`url(#${patternId})`} />
          </>
        )}
        {level > 0 && <Rect {...BAR} width={`${level}%`} fill={color} />}
      </Svg>
      <View style={[styles.tick, { left: `${minLevel}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tick: {
    position: "absolute",
    width: TICK_WIDTH,
    height: HEIGHT,
    marginLeft: -TICK_WIDTH / 2,
    borderRadius: TICK_WIDTH,
    backgroundColor: COLORS.text,
  },
});
