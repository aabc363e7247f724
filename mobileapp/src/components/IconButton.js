import { StyleSheet } from "react-native";
import { COLORS, LAYOUT, RADIUS } from "../constants/theme";
import { Touchable } from "./Touchable";

const VARIANTS = {
  card: { backgroundColor: COLORS.card, iconColor: COLORS.text },
  plain: { backgroundColor: "transparent", iconColor: COLORS.muted },
  primary: { backgroundColor: COLORS.primary, iconColor: COLORS.onDark },
};

/**
 * @param props.label What a screen reader says.
 * @param props.variant `card` (a white disc), `plain` or `primary`.
 */
export function IconButton({
  icon: Icon,
  label,
  variant = "card",
  color,
  fill = "none",
  style,
  ...touchableProps
}) {
  const { backgroundColor, iconColor } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor }, style]}
      {...touchableProps}
    >
      <Icon size={20} color={color ?? iconColor} fill={fill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: LAYOUT.touchTarget,
    height: LAYOUT.touchTarget,
    borderRadius: RADIUS.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
