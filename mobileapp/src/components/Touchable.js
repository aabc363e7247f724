import { Pressable, StyleSheet } from "react-native";
import { LAYOUT } from "../constants/theme";

/** A Pressable with the button role, a 44-point target, and pressed and disabled states. */
export function Touchable({ role = "button", disabled = false, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: LAYOUT.touchTarget, minHeight: LAYOUT.touchTarget },
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.5 },
});
