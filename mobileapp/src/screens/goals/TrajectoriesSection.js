import Lock from "lucide-react-native/icons/lock";
import Route from "lucide-react-native/icons/route";
import { Banner, Button, Card, EaseIn, RetryBanner, SectionLabel, Text } from "../../components";
import { useUpgrade } from "../../context/UpgradeContext";
import { usePredictTrajectories } from "../../hooks/useGoals";
import { useStartAnalysis } from "../../hooks/useStartAnalysis";
import { formatDate } from "../../utils/format";
import { CompareButton } from "./CompareButton";
import { describeReach } from "./goalText";
import { MedianNote } from "./MedianNote";
import { TrajectoryCard } from "./TrajectoryCard";

export function TrajectoriesSection({ goal, allGoals }) {
  return (
    <EaseIn index={1}>
      <SectionLabel large>Routes to get there</SectionLabel>
      {goal.trajectories.length > 0 ? (
        <>
          <TrajectoryList goal={goal} />
          <CompareButton goals={allGoals} />
          <PredictButton compact variant="plain" label="Predict again" goalId={goal.id} />
        </>
      ) : (
        <Card>
          <Text color="muted">
            See up to three career trajectories from your roles and skills, how long each may take,
            and whether your date is within reach.
          </Text>
          <PredictButton icon={Route} label="Predict my routes" goalId={goal.id} />
        </Card>
      )}
    </EaseIn>
  );
}

function TrajectoryList({ goal }) {
  const { trajectories, targetDate, status } = goal;
  const { isReachable, message } = describeReach(goal);
  return (
    <>
      {status === "active" && (
        <Banner tone={isReachable ? "success" : "warning"} message={message} />
      )}
      {trajectories.map((trajectory) => (
        <TrajectoryCard key={trajectory.id} trajectory={trajectory} targetDate={targetDate} />
      ))}
      <Text variant="caption" color="muted">
        Routes, years and likelihood are AI estimates, counted from{" "}
        {formatDate(trajectories[0].createdAt)}.
      </Text>
      <MedianNote trajectories={trajectories} />
    </>
  );
}

function PredictButton({ goalId, icon, ...buttonProps }) {
  const { isPremium } = useUpgrade();
  const startAnalysis = useStartAnalysis();
  const { mutate, reset, isPending, error } = usePredictTrajectories();
  const predictTrajectories = () => mutate(goalId);

  function addResume() {
    reset();
    startAnalysis();
  }

  return (
    <>
      {error?.code === "resume_required" ? (
        <Banner message={error.message} action={{ label: "Add it", onPress: addResume }} />
      ) : (
        <RetryBanner error={error} onRetry={predictTrajectories} />
      )}
      <Button
        requiresNetwork
        icon={isPremium ? icon : Lock}
        loading={isPending}
        onPress={predictTrajectories}
        {...buttonProps}
      />
    </>
  );
}
