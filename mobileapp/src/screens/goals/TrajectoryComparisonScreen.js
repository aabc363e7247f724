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
  formatMedianPace,
  formatTrajectoryName,
  formatYears,
  LIKELIHOOD_LABELS,
} from "./goalText";
import { MedianNote } from "./MedianNote";
import { TrajectoryChart } from "./TrajectoryChart";

/** The table's rows by label. Each lists the `{ value, detail? }` entries of a trajectory's cell. */
const TABLE_ROWS = {
  Steps: ({ steps }) =>
    steps.map(({ role, years }) => ({ value: role, detail: formatYears(years) })),
  "At the median": (trajectory) => [{ value: formatMedianPace(trajectory) }],
  Likelihood: ({ likelihood }) => [{ value: LIKELIHOOD_LABELS[likelihood] }],
  "You get there": (trajectory) => [
    {
      value: formatArrival(trajectory),
      detail: isWithinReach(trajectory, trajectory.targetDate) ? "In time" : "Late",
    },
  ],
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
                listEntries={({ totalYears }) => [{ value: formatYears(totalYears) }]}
              />
              {Object.entries(TABLE_ROWS).map(([label, listEntries]) => (
                <View key={label} style={styles.tableRow}>
                  <Divider />
                  <Text centered variant="overline" color="muted">
                    {label}
                  </Text>
                  <Cells trajectories={trajectories} listEntries={listEntries} />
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

function Cells({ trajectories, variant = "captionStrong", listEntries }) {
  return (
    <Row gap={SPACING.xxs} style={styles.cells}>
      {trajectories.map((trajectory) => (
        <View
          key={trajectory.id}
          role="group"
          aria-label={`${formatTrajectoryName(trajectory)} to ${trajectory.targetRole}`}
          style={styles.cell}
        >
          {listEntries(trajectory).map(({ value, detail }) => (
            <View key={value} accessible>
              <Text centered variant={variant}>
                {value}
              </Text>
              {detail && (
                <Text centered variant="caption" color="muted">
                  {detail}
                </Text>
              )}
            </View>
          ))}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tableRow: { gap: SPACING.xs, paddingTop: SPACING.xxs },
  cells: { alignItems: "flex-start" },
  cell: { flex: 1, gap: SPACING.xs },
});
