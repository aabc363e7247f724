import { isWithinReach } from "@stepwell/rules/trajectories.js";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Clock from "lucide-react-native/icons/clock";
import { StyleSheet, View } from "react-native";
import { Card, Divider, Pill, Row, Text } from "../../components";
import { SPACING } from "../../constants/theme";
import {
  formatArrival,
  formatTrajectoryName,
  formatYears,
  LIKELIHOOD_LABELS,
  LIKELIHOOD_TONES,
} from "./goalText";

export function TrajectoryCard({ trajectory, targetDate }) {
  const { steps, totalYears, likelihood, reason } = trajectory;
  const arrival = formatArrival(trajectory);
  return (
    <Card>
      <Row style={styles.header}>
        <Text role="heading" aria-level={3} variant="heading" style={styles.fill}>
          {formatTrajectoryName(trajectory)}
        </Text>
        <Text variant="heading" color="primary">
          {formatYears(totalYears)}
        </Text>
      </Row>
      <Row wrap>
        <Pill
          tone={LIKELIHOOD_TONES[likelihood]}
          label={`${LIKELIHOOD_LABELS[likelihood]} likelihood`}
        />
        {isWithinReach(trajectory, targetDate) ? (
          <Pill tone="success" icon={CircleCheck} label={`${arrival}, in time`} />
        ) : (
          <Pill tone="neutral" icon={Clock} label={`${arrival}, late`} />
        )}
      </Row>
      {Boolean(reason) && (
        <Text variant="caption" color="muted">
          {reason}
        </Text>
      )}
      <Divider />
      {steps.map(({ role, years, medianYears }, index) => (
        <Row key={role} gap={SPACING.sm}>
          <Pill label={String(index + 1)} style={styles.stepNumber} />
          <View style={styles.fill}>
            <Text variant="bodyStrong">{role}</Text>
            <Text variant="caption" color="muted">
              {index === 0 ? `In ${formatYears(years)}` : `${formatYears(years)} later`}
              {medianYears !== null && ` · median ${formatYears(medianYears)}`}
            </Text>
          </View>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "flex-start" },
  stepNumber: { minWidth: 28 },
  fill: { flex: 1 },
});
