import Check from "lucide-react-native/icons/check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";
import { Pill, Row, Text, Touchable } from "../../components";
import { COLORS, RADIUS, SPACING, TONES } from "../../constants/theme";
import { formatStepFacts, formatStepHeading } from "./pathText";

/**
 * A row of a ListCard.
 *
 * @param props.step One of the `steps` that `computePathTotals` returns.
 * @param props.action A control at the end of the row.
 */
export function StepRow({ step, onToggle, onPress, action }) {
  const Details = onPress ? Touchable : View;
  const isDone = Boolean(step.done);
  return (
    <Row gap={0} style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        aria-label={`Done: ${step.title}`}
        onPress={onToggle}
        style={styles.checkbox}
      >
        <View style={[styles.circle, isDone && styles.checkedCircle]}>
          {isDone && <Check size={16} strokeWidth={3} color={COLORS.onDark} />}
        </View>
      </Touchable>
      <Details onPress={onPress} style={styles.details}>
        <Text variant="overline" color="muted">
          {formatStepHeading(step)}
        </Text>
        <Text variant="bodyStrong" color={isDone ? "muted" : "text"}>
          {step.title}
        </Text>
        <Text variant="caption" color="muted">
          {formatStepFacts(step)}
        </Text>
        {step.course?.isRetired && !isDone && (
          <Pill tone="warning" icon={TriangleAlert} label="No longer offered" style={styles.pill} />
        )}
      </Details>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.xs },
  checkbox: { alignItems: "center", justifyContent: "center", alignSelf: "stretch" },
  circle: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: COLORS.muted,
  },
  checkedCircle: { borderWidth: 0, backgroundColor: TONES.success.bar },
  details: { flex: 1, gap: 1, paddingVertical: SPACING.sm, paddingHorizontal: SPACING.xxs },
  pill: { marginTop: SPACING.xxs },
});
