import { INTENSITY_PERCENTS, MAX_PACE, MIN_PACE } from "@stepwell/rules/paths.js";
import { StyleSheet, View } from "react-native";
import { Card, Row, Select, Slider, Text } from "../../components";
import { SPACING } from "../../constants/theme";

const INTENSITY_OPTIONS = [
  { value: "light", label: "Light", hint: `Essentials, ${100 - INTENSITY_PERCENTS.light}% less` },
  { value: "standard", label: "Standard", hint: "The listed hours" },
  {
    value: "intense",
    label: "Intense",
    hint: `In depth, ${INTENSITY_PERCENTS.intense - 100}% more`,
  },
];

/**
 * @param props.onPaceChange Called with each pace while the slider moves.
 * @param props.onPaceChangeEnd Called with the pace at which it is released.
 */
export function PaceCard({ pace, intensity, onPaceChange, onPaceChangeEnd, onIntensityChange }) {
  const { hint } = INTENSITY_OPTIONS.find(({ value }) => value === intensity);
  return (
    <Card style={styles.card}>
      <Slider
        label="Pace"
        value={pace}
        valueText={`${pace} h a week`}
        min={MIN_PACE}
        max={MAX_PACE}
        onChange={onPaceChange}
        onChangeEnd={onPaceChangeEnd}
      />
      <Row>
        <View style={styles.column}>
          <Text variant="bodyStrong">Intensity</Text>
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        </View>
        <Select
          hideLabel
          label="Intensity"
          options={INTENSITY_OPTIONS}
          value={intensity}
          onChange={onIntensityChange}
          style={[styles.column, styles.select]}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.sm },
  column: { flex: 1 },
  // Android's picker cuts "Standard" short in less.
  select: { minWidth: 160 },
});
