import { View } from "react-native";
import { Text } from "./Text";

/**
 * A number over its `label`, for a HeroCard.
 *
 * @param props.prefix A small word before the value, such as "from".
 * @param props.variant The value's key of TYPOGRAPHY.
 */
export function HeroFigure({ prefix, value, label, variant = "display", style }) {
  const prefixText = prefix ? `${prefix} ` : "";
  return (
    <View accessible role="group" aria-label={`${prefixText}${value} ${label}`} style={style}>
      <Text variant={variant} color="onDark">
        <Text variant="captionStrong" color="onDarkMuted">
          {prefixText}
        </Text>
        {value}
      </Text>
      <Text variant="caption" color="onDarkMuted">
        {label}
      </Text>
    </View>
  );
}
