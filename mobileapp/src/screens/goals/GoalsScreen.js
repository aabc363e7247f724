import { GOAL_STATUS_LABELS } from "@stepwell/rules/goals.js";
import Check from "lucide-react-native/icons/check";
import Flag from "lucide-react-native/icons/flag";
import FlagOff from "lucide-react-native/icons/flag-off";
import Plus from "lucide-react-native/icons/plus";
import {
  Button,
  EaseIn,
  EmptyState,
  ListCard,
  ListRow,
  QueryView,
  Screen,
  SectionLabel,
} from "../../components";
import { useGoals } from "../../hooks/useGoals";
import { CompareButton } from "./CompareButton";
import { formatGoalTarget } from "./goalText";

const STATUS_TILES = {
  active: { icon: Flag, tone: "primary" },
  achieved: { icon: Check, tone: "success" },
  dropped: { icon: FlagOff, tone: "neutral" },
};

export function GoalsScreen({ navigation }) {
  const goalsQuery = useGoals();
  return (
    <Screen
      title="Goals"
      subtitle="Where you want to be, and by when"
      footer={
        <Button
          requiresNetwork
          icon={Plus}
          label="Add a goal"
          onPress={() => navigation.navigate("GoalForm")}
        />
      }
    >
      <QueryView
        query={goalsQuery}
        isEmpty={({ items }) => items.length === 0}
        empty={
          <EmptyState
            icon={Flag}
            title="What's your next role?"
            message="Set a goal with a date, and it stays in view on Home."
          />
        }
      >
        {({ items }) => (
          <EaseIn>
            {Object.keys(GOAL_STATUS_LABELS).map((status) => (
              <GoalSection
                key={status}
                status={status}
                goals={items.filter((goal) => goal.status === status)}
                onOpen={(goalId) => navigation.navigate("Goal", { goalId })}
              />
            ))}
            <CompareButton goals={items} />
          </EaseIn>
        )}
      </QueryView>
    </Screen>
  );
}

function GoalSection({ status, goals, onOpen }) {
  if (goals.length === 0) return null;
  return (
    <>
      <SectionLabel>{GOAL_STATUS_LABELS[status]}</SectionLabel>
      <ListCard>
        {goals.map((goal) => (
          <ListRow
            key={goal.id}
            {...STATUS_TILES[status]}
            title={goal.title}
            subtitle={formatGoalTarget(goal)}
            onPress={() => onOpen(goal.id)}
          />
        ))}
      </ListCard>
    </>
  );
}
