import { StyleSheet } from "react-native";
import { Path, Svg } from "react-native-svg";
import { COLORS, SHADOWS } from "../constants/theme";
import { Gradient } from "./Gradient";

/** Stepwell's mark: a line climbing three steps. */
export function BrandMark({ size = 68 }) {
  return (
    <Gradient aria-hidden style={[styles.tile, { width: size, borderRadius: size * 0.3 }]}>
      <Svg width={size} height={size} viewBox="0 0 68 68">
        <Path
          d="M21 46h9v-9h9v-9h9v-7"
          fill="none"
          stroke={COLORS.onDark}
          strokeWidth={4}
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
