import { StyleSheet, View } from "react-native";
import { COLORS, RADIUS, SPACING } from "../constants/theme";
import { playSelectionHaptic } from "../services/haptics";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/**
 * Switches between `options`, each `{ value, label }`. `label` names the group.
 *
 * @param props.isRadioGroup For options that answer a question and switch no view.
 */
export function SegmentedTabs({ label, options, value, isRadioGroup = false, onChange }) {
  function selectOption(option) {
    playSelectionHaptic();
    onChange(option.value);
  }

  return (
    <View role={isRadioGroup ? "radiogroup" : "tablist"} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            {...(isRadioGroup
              ? { role: "radio", "aria-checked": isSelected }
              : { role: "tab", "aria-selected": isSelected })}
            onPress={() => selectOption(option)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                centered
                variant="bodyStrong"
                color={isSelected ? "text" : "muted"}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: 15,
    backgroundColor: COLORS.primaryTint,
  },
  target: { flexGrow: 1, padding: 3, borderRadius: 15 },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADIUS.tile,
    overflow: "hidden",
  },
  selected: { backgroundColor: COLORS.card },
  label: { fontSize: 14 },
});
