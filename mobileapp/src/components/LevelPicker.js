import { getLevelStep, LEVEL_STEPS } from "@stepwell/rules/levels.js";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../constants/theme";
import { Chip, ChipGroup } from "./Chip";
import { Slider } from "./Slider";
import { Text } from "./Text";

const SLIDER_STEP = 5;

/** Chooses the user's own level, from 0 to 100: a named step, then a slider for fine adjustment. */
export function LevelPicker({ value, onChange, label = "Your level" }) {
  const currentStep = getLevelStep(value);
  return (
    <View>
      <Slider
        label={label}
        value={value}
        valueText={`${value} · ${currentStep.label}`}
        step={SLIDER_STEP}
        onChange={onChange}
      />
      <ChipGroup role="radiogroup" aria-label={label} style={styles.steps}>
        {LEVEL_STEPS.map((step) => (
          <Chip
            key={step.level}
            role="radio"
            label={step.label}
            selected={step === currentStep}
            onPress={() => onChange(step.level)}
            style={styles.step}
          />
        ))}
      </ChipGroup>
      <Text centered variant="caption" color="muted" style={styles.description}>
        {currentStep.description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { justifyContent: "space-between" },
  step: { minWidth: "31.5%" },
  description: { marginTop: SPACING.xxs },
});
