import { StyleSheet, View } from "react-native";
import { SPACING } from "../constants/theme";

/** Lays its children out side by side. `spread` pushes them to both ends. */
export function Row({ gap = SPACING.xs, spread = false, wrap = false, style, ...viewProps }) {
  return (
    <View
      style={[styles.row, { gap }, spread && styles.spread, wrap && styles.wrap, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  spread: { justifyContent: "space-between" },
  wrap: { flexWrap: "wrap" },
});
