import { NotFoundState, QueryView, Screen } from "../../components";
import { useGoals } from "../../hooks/useGoals";
import { GoalForm } from "./GoalForm";

/** Edits `goalId`, or adds a goal. */
export function GoalFormScreen({ route }) {
  const goalId = route.params?.goalId;
  const goalsQuery = useGoals();
  const goal = goalsQuery.data?.items.find(({ id }) => id === goalId);

  if (goal || !goalId) return <GoalForm goal={goal} />;
  return (
    <Screen title="Edit goal">
      <QueryView query={goalsQuery}>{() => <NotFoundState />}</QueryView>
    </Screen>
  );
}
