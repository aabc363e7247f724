import { StyleSheet, View } from "react-native";
import { TextInput } from "react-native-paper";
import { COLORS, LAYOUT, RADIUS, SPACING } from "../constants/theme";
import { FieldFrame } from "./FieldFrame";

const FIELD_HEIGHT = 52;

/**
 * Other props go to the TextInput. A field without a `label` needs an `aria-label`.
 *
 * @param props.onChange Called with the new text.
 * @param props.trailing An element inside the field's end, such as an IconButton.
 */
export function TextField({
  label,
  value,
  onChange,
  hint,
  error,
  icon: Icon,
  trailing,
  style,
  inputStyle,
  ...inputProps
}) {
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <View>
        <TextInput
          mode="outlined"
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value ?? ""}
          onChangeText={onChange}
          error={Boolean(error)}
          placeholderTextColor={COLORS.muted}
          outlineStyle={styles.outline}
          style={!inputProps.multiline && styles.singleLine}
          contentStyle={[
            inputProps.multiline && styles.multiline,
            Icon && styles.afterIcon,
            trailing && styles.beforeTrailing,
            inputStyle,
          ]}
          {...inputProps}
        />
        {Icon && (
          <View style={[styles.adornment, styles.icon]}>
            <Icon size={18} color={COLORS.muted} />
          </View>
        )}
        {trailing && <View style={[styles.adornment, styles.trailing]}>{trailing}</View>}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.button },
  singleLine: { height: FIELD_HEIGHT },
  multiline: { minHeight: 132, paddingTop: 14, paddingBottom: 14, textAlignVertical: "top" },
  afterIcon: { marginLeft: LAYOUT.touchTarget - SPACING.md },
  beforeTrailing: { marginRight: LAYOUT.touchTarget - SPACING.sm },
  adornment: {
    position: "absolute",
    height: FIELD_HEIGHT,
    minWidth: LAYOUT.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  icon: { left: SPACING.xxs, pointerEvents: "none" },
  trailing: { right: SPACING.xxs },
});
