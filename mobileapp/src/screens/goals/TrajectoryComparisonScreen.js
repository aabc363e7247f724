import {
  isWithinReach,
  MAX_COMPARED_COUNT,
  MIN_COMPARED_COUNT,
} from "@stepwell/rules/trajectories.js";
import { StyleSheet, View } from "react-native";
import {
  Card,
  Divider,
  EaseIn,
  NotFoundState,
  QueryView,
  Row,
  Screen,
  Text,
} from "../../components";
import { SPACING } from "../../constants/theme";
import { useGoals } from "../../hooks/useGoals";
import {
  formatArrival,
  formatMedian,
  formatTrajectoryName,
  formatYears,
  LIKELIHOOD_LABELS,
} from "./goalText";
import { MedianNote } from "./MedianNote";
import { TrajectoryChart } from "./TrajectoryChart";

/** The table's rows: a label, and the text of a trajectory's cell. */
const CELL_FORMATTERS = {
  Steps: ({ steps }) =>
    steps.map(({ role, years }) => `${role}\n${formatYears(years)}`).join("\n↓\n"),
  "Median to step up": formatMedian,
  Likelihood: ({ likelihood }) => LIKELIHOOD_LABELS[likelihood],
  "You get there": (trajectory) =>
    `${formatArrival(trajectory)}\n${isWithinReach(trajectory, trajectory.targetDate) ? "In time" : "Late"}`,
};

/** Lists the selected trajectories, each with its goal's `targetRole` and `targetDate`. */
function selectTrajectories(goals, selectedIds) {
  return goals
    .flatMap(({ trajectories, targetRole, targetDate }) =>
      trajectories.map((trajectory) => ({ ...trajectory, targetRole, targetDate })),
    )
    .filter(({ id }) => selectedIds.includes(id))
    .slice(0, MAX_COMPARED_COUNT);
}

export function TrajectoryComparisonScreen({ route }) {
  const goalsQuery = useGoals();
  const trajectories = selectTrajectories(
    goalsQuery.data?.items ?? [],
    route.params.trajectoryIds.split(","),
  );

  return (
    <Screen title="Side by side" subtitle="AI estimates against the median">
      <QueryView
        query={goalsQuery}
        isEmpty={() => trajectories.length < MIN_COMPARED_COUNT}
        empty={<NotFoundState />}
      >
        {() => (
          <EaseIn>
            <Card>
              <TrajectoryChart trajectories={trajectories} />
              <Cells
                trajectories={trajectories}
                variant="heading"
                formatCell={({ totalYears }) => formatYears(totalYears)}
              />
              {Object.entries(CELL_FORMATTERS).map(([label, formatCell]) => (
                <View key={label} style={styles.tableRow}>
                  <Divider />
                  <Text centered variant="overline" color="muted">
                    {label}
                  </Text>
                  <Cells trajectories={trajectories} variant="caption" formatCell={formatCell} />
                </View>
              ))}
            </Card>
            <MedianNote trajectories={trajectories} />
          </EaseIn>
        )}
      </QueryView>
    </Screen>
  );
}

function Cells({ trajectories, variant, formatCell }) {
  return (
    <Row gap={SPACING.xxs} style={styles.cells}>
      {trajectories.map((trajectory) => (
        <View
          key={trajectory.id}
          accessible
          role="group"
          aria-label={`${formatTrajectoryName(trajectory)} to ${trajectory.targetRole}: ${formatCell(trajectory)}`}
          style={styles.cell}
        >
          <Text centered variant={variant}>
            {formatCell(trajectory)}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tableRow: { gap: SPACING.xs, paddingTop: SPACING.xxs },
  cells: { alignItems: "flex-start" },
  cell: { flex: 1 },
});
