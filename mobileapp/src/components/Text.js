import { Text as NativeText, StyleSheet } from "react-native";
import { COLORS, TYPOGRAPHY } from "../constants/theme";

/**
 * @param props.variant A key of TYPOGRAPHY.
 * @param props.color A key of COLORS, or a colour value.
 */
export function Text({ variant = "body", color = "text", centered = false, style, ...textProps }) {
  return (
    <NativeText
      style={[
        styles[variant],
        { color: COLORS[color] ?? color },
        centered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  centered: { textAlign: "center" },
});
