import {
  canSelectTrajectory,
  MAX_COMPARED_COUNT,
  MIN_COMPARED_COUNT,
} from "@stepwell/rules/trajectories.js";
import Route from "lucide-react-native/icons/route";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import { Fragment, useState } from "react";
import {
  Button,
  EmptyState,
  ListCard,
  ListRow,
  QueryView,
  Screen,
  SectionLabel,
  Text,
} from "../../components";
import { COLORS } from "../../constants/theme";
import { useGoals } from "../../hooks/useGoals";
import { formatGoalTarget, formatTrajectoryName, formatYears } from "./goalText";

export function TrajectorySelectionScreen({ navigation }) {
  const goalsQuery = useGoals();
  const [selectedIds, setSelectedIds] = useState([]);
  const goals = goalsQuery.data?.items.filter((goal) => goal.trajectories.length > 0);

  function toggleTrajectory(id) {
    setSelectedIds(
      selectedIds.includes(id)
        ? selectedIds.filter((selectedId) => selectedId !== id)
        : [...selectedIds, id],
    );
  }

  return (
    <Screen
      title="Compare routes"
      subtitle="Pick two or three"
      footer={
        <>
          {selectedIds.length === MAX_COMPARED_COUNT && (
            <Text centered variant="caption" color="muted">
              That's three. Uncheck one to pick another.
            </Text>
          )}
          <Button
            label="See them side by side"
            disabled={selectedIds.length < MIN_COMPARED_COUNT}
            onPress={() =>
              navigation.navigate("TrajectoryComparison", { trajectoryIds: selectedIds.join(",") })
            }
          />
        </>
      }
    >
      <QueryView
        query={goalsQuery}
        isEmpty={() => goals.length === 0}
        empty={
          <EmptyState
            icon={Route}
            title="No routes yet"
            message="Open a goal and predict its routes, then compare them here."
          />
        }
      >
        {() =>
          goals.map((goal) => (
            <Fragment key={goal.id}>
              <SectionLabel>{formatGoalTarget(goal)}</SectionLabel>
              <ListCard>
                {goal.trajectories.map((trajectory) => (
                  <TrajectoryOption
                    key={trajectory.id}
                    trajectory={trajectory}
                    isSelected={selectedIds.includes(trajectory.id)}
                    disabled={!canSelectTrajectory(selectedIds, trajectory.id)}
                    onPress={() => toggleTrajectory(trajectory.id)}
                  />
                ))}
              </ListCard>
            </Fragment>
          ))
        }
      </QueryView>
    </Screen>
  );
}

function TrajectoryOption({ trajectory, isSelected, ...rowProps }) {
  const Icon = isSelected ? SquareCheck : Square;
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      leading={<Icon size={24} color={isSelected ? COLORS.primary : COLORS.muted} />}
      title={formatTrajectoryName(trajectory)}
      subtitle={`${formatYears(trajectory.totalYears)} · ${trajectory.likelihood} likelihood`}
      trailing={null}
      {...rowProps}
    />
  );
}
