import { GOAL_STATUS_LABELS } from "@stepwell/rules/goals.js";
import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import {
  Button,
  Card,
  ConfirmDialog,
  EaseIn,
  FilterChips,
  HeroCard,
  IconButton,
  NotFoundState,
  Pill,
  QueryView,
  Screen,
  Skeleton,
  Text,
} from "../../components";
import { useDeleteGoal, useGoals, useSaveGoal } from "../../hooks/useGoals";
import { formatDate } from "../../utils/format";
import { TrajectoriesSection } from "./TrajectoriesSection";

const STATUS_OPTIONS = Object.entries(GOAL_STATUS_LABELS).map(([value, label]) => ({
  value,
  label,
}));

export function GoalScreen({ navigation, route }) {
  const { goalId } = route.params;
  const goalsQuery = useGoals();
  const goal = goalsQuery.data?.items.find(({ id }) => id === goalId);
  const openForm = () => navigation.navigate("GoalForm", { goalId });

  return (
    <Screen
      title={goal?.title ?? "Goal"}
      action={goal && <IconButton icon={Pencil} label="Edit goal" onPress={openForm} />}
    >
      <QueryView
        query={goalsQuery}
        loading={<Skeleton hero />}
        isEmpty={() => !goal}
        empty={<NotFoundState />}
      >
        {({ items }) => (
          <>
            <GoalSummary goal={goal} />
            <TrajectoriesSection goal={goal} allGoals={items} />
            <DeleteGoalButton goal={goal} onDeleted={() => navigation.goBack()} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function GoalSummary({ goal }) {
  const saveGoal = useSaveGoal();
  return (
    <EaseIn>
      <HeroCard>
        <Pill uppercase tone="onDark" label="Target role" />
        <Text variant="display" color="onDark">
          {goal.targetRole}
        </Text>
        <Text color="onDarkMuted">By {formatDate(goal.targetDate)}</Text>
      </HeroCard>
      <FilterChips
        label="Status"
        options={STATUS_OPTIONS}
        value={saveGoal.isPending ? saveGoal.variables.status : goal.status}
        onChange={(status) => saveGoal.mutate({ id: goal.id, status })}
      />
      {Boolean(goal.notes) && (
        <Card>
          <Text variant="overline" color="muted">
            Notes
          </Text>
          <Text selectable>{goal.notes}</Text>
        </Card>
      )}
    </EaseIn>
  );
}

function DeleteGoalButton({ goal, onDeleted }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteGoal = useDeleteGoal();
  return (
    <>
      <Button
        compact
        variant="danger"
        label="Delete this goal"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        destructive
        requiresNetwork
        visible={isConfirming}
        title="Delete this goal?"
        message={`“${goal.title}” will be deleted with its notes and routes.`}
        confirmLabel="Delete"
        loading={deleteGoal.isPending}
        onConfirm={() => deleteGoal.mutate(goal.id, { onSuccess: onDeleted })}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
