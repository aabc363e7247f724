import { StyleSheet, View } from "react-native";
import { Card, Text } from "../../components";
import { COLORS, RADIUS, SPACING } from "../../constants/theme";
import { playSelectionHaptic } from "../../services/haptics";

export function Question({ question, selectedIndex, onSelect }) {
  function selectOption(optionIndex) {
    playSelectionHaptic();
    onSelect(optionIndex);
  }

  return (
    <>
      <Text role="heading" aria-level={2} variant="title" style={styles.prompt}>
        {question.prompt}
      </Text>
      <View role="radiogroup" aria-label="Answers" style={styles.options}>
        {question.options.map((option, optionIndex) => {
          const isSelected = optionIndex === selectedIndex;
          return (
            <Card
              key={option}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectOption(optionIndex)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <View style={[styles.radio, isSelected && styles.selectedRadio]} />
              <Text variant="bodyLarge" style={styles.label}>
                {option}
              </Text>
            </Card>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { marginVertical: SPACING.xs },
  options: { gap: 10 },
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: 14,
    borderRadius: RADIUS.button,
    borderWidth: 2,
    borderColor: COLORS.card,
  },
  selectedOption: { borderColor: COLORS.primary, backgroundColor: COLORS.primaryTint },
  radio: {
    width: 22,
    height: 22,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: COLORS.muted,
    backgroundColor: COLORS.card,
  },
  selectedRadio: { borderWidth: 7, borderColor: COLORS.primary },
  label: { flex: 1 },
});
