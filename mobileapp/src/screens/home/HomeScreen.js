import Settings from "lucide-react-native/icons/settings";
import { EaseIn, IconButton, QueryView, Screen, Skeleton } from "../../components";
import { useActiveAnalysis, useAnalyses, useAnalysis } from "../../hooks/useAnalyses";
import { useCurrentGoal } from "../../hooks/useGoals";
import { useMe } from "../../hooks/useMe";
import { useProgressTotals } from "../../hooks/useProgress";
import { ProgressStats } from "../achievements/ProgressStats";
import { formatGoalTarget } from "../goals/goalText";
import { NextStepSection } from "../paths/NextStepSection";
import { GettingStarted } from "./GettingStarted";
import { getGreeting } from "./greeting";
import { PlanAheadSection } from "./PlanAheadSection";
import { TargetCard } from "./TargetCard";

function getSubtitle(goal, isNewUser) {
  if (goal) return `Goal: ${formatGoalTarget(goal)}`;
  return isNewUser ? "Three steps to your first plan" : undefined;
}

export function HomeScreen({ navigation }) {
  const { data: user } = useMe();
  const analysesQuery = useAnalyses();
  const { items: analyses, activeId } = analysesQuery.data ?? {};
  const activeAnalysis = useActiveAnalysis();
  const isNewUser = analyses?.length === 0;
  // Loaded ahead, so that the target's chart opens at once and offline.
  useAnalysis(activeId);
  const goal = useCurrentGoal();
  const totals = useProgressTotals();
  const stats = <ProgressStats {...totals} onPress={() => navigation.navigate("Achievements")} />;

  return (
    <Screen
      title={user?.displayName ? `${getGreeting()}, ${user.displayName}` : getGreeting()}
      subtitle={getSubtitle(goal, isNewUser)}
      action={
        <IconButton
          icon={Settings}
          label="Settings"
          onPress={() => navigation.navigate("Settings")}
        />
      }
    >
      <QueryView
        query={analysesQuery}
        loading={<Skeleton hero />}
        isEmpty={() => isNewUser}
        empty={
          <>
            <GettingStarted />
            {totals.badgeCount > 0 && stats}
          </>
        }
      >
        {() => (
          <EaseIn>
            <TargetCard
              analysis={activeAnalysis}
              onPress={() => navigation.navigate("Analysis", { analysisId: activeId })}
            />
            {stats}
          </EaseIn>
        )}
      </QueryView>
      <NextStepSection analysis={activeAnalysis} />
      <PlanAheadSection showsAchievements={isNewUser && !totals.badgeCount} />
    </Screen>
  );
}
