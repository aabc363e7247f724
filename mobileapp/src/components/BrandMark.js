import { StyleSheet } from "react-native";
import { Path, Svg } from "react-native-svg";
import MARK from "../constants/mark.json";
import { COLORS, SHADOWS } from "../constants/theme";
import { Gradient } from "./Gradient";

/** Stepwell's mark: a line climbing three steps. */
export function BrandMark({ size = 68 }) {
  return (
    <Gradient
      aria-hidden
      colors={MARK.gradient}
      style={[styles.tile, { width: size, borderRadius: size * MARK.cornerRatio }]}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${MARK.size} ${MARK.size}`}>
        <Path
          d={MARK.path}
          fill="none"
          stroke={COLORS.onDark}
          strokeWidth={MARK.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  tile: { boxShadow: SHADOWS.button },
});
