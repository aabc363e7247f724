import { StyleSheet, View } from "react-native";
import { COLORS, RADIUS, TONES } from "../constants/theme";

/**
 * @param props.value 0 to `max`.
 * @param props.label What a screen reader calls the bar.
 */
export function ProgressBar({ value, max = 100, label, tone = "primary", height = 6, style }) {
  const percent = max > 0 ? Math.round(Math.min(value / max, 1) * 100) : 0;
  const trackColor = tone === "onDark" ? COLORS.onDarkTint : COLORS.track;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height, backgroundColor: trackColor }, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: TONES[tone].bar }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.pill, overflow: "hidden" },
  fill: { height: "100%", borderRadius: RADIUS.pill },
});
