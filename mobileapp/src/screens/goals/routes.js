import { GoalFormScreen } from "./GoalFormScreen";
import { GoalScreen } from "./GoalScreen";
import { GoalsScreen } from "./GoalsScreen";
import { TrajectoryComparisonScreen } from "./TrajectoryComparisonScreen";
import { TrajectorySelectionScreen } from "./TrajectorySelectionScreen";

export const goalRoutes = [
  { name: "Goals", path: "goals", component: GoalsScreen },
  { name: "Goal", path: "goals/:goalId", component: GoalScreen },
  { name: "GoalForm", path: "goals/form", component: GoalFormScreen },
  { name: "TrajectorySelection", path: "goals/compare", component: TrajectorySelectionScreen },
  {
    name: "TrajectoryComparison",
    path: "goals/compare/:trajectoryIds",
    component: TrajectoryComparisonScreen,
  },
];
