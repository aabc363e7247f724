import { Picker } from "@react-native-picker/picker";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { COLORS, RADIUS, SPACING, TYPOGRAPHY } from "../constants/theme";
import { Button } from "./Button";
import { FieldFrame } from "./FieldFrame";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/**
 * The system's picker for one of `options`, each `{ value, label }`.
 *
 * @param props.hideLabel Leaves `label` to screen readers, where the layout shows its own.
 */
export function Select({
  label,
  hideLabel = false,
  options,
  value,
  onChange,
  hint,
  error,
  disabled = false,
  style,
}) {
  const Control = Platform.OS === "ios" ? CollapsibleWheel : Dropdown;
  return (
    <FieldFrame label={hideLabel ? null : label} hint={hint} error={error} style={style}>
      <View style={[styles.box, Boolean(error) && styles.invalid]}>
        <Control
          label={label}
          options={options}
          value={value}
          onChange={onChange}
          disabled={disabled}
        />
      </View>
    </FieldFrame>
  );
}

function OptionPicker({ label, options, value, onChange, disabled, ...pickerProps }) {
  return (
    <Picker
      accessibilityLabel={label}
      enabled={!disabled}
      selectedValue={value}
      onValueChange={(_value, index) => onChange(options[index].value)}
      {...pickerProps}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );
}

function Dropdown(pickerProps) {
  return <OptionPicker style={styles.dropdown} {...pickerProps} />;
}

// iOS draws a picker as a tall wheel, so it stays folded until its row is pressed.
function CollapsibleWheel({ label, options, value, onChange, disabled }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? "Choose";
  return (
    <>
      <Touchable
        aria-label={`${label}: ${selectedLabel}`}
        aria-expanded={isExpanded}
        disabled={disabled}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <Text variant="bodyLarge" style={styles.summaryLabel}>
          {selectedLabel}
        </Text>
        <ChevronDown size={18} color={COLORS.muted} />
      </Touchable>
      {isExpanded && (
        <>
          <OptionPicker
            label={label}
            options={options}
            value={value}
            onChange={onChange}
            itemStyle={styles.wheelItem}
          />
          <Button compact variant="plain" label="Done" onPress={() => setIsExpanded(false)} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  invalid: { borderColor: COLORS.danger },
  dropdown: {
    ...TYPOGRAPHY.bodyLarge,
    minHeight: 50,
    borderWidth: 0,
    color: COLORS.text,
    backgroundColor: "transparent",
  },
  summary: { minHeight: 50, flexDirection: "row", alignItems: "center", paddingLeft: SPACING.xxs },
  summaryLabel: { flex: 1 },
  wheelItem: { color: COLORS.text },
});
