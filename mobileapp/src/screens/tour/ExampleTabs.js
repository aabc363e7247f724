import { DEFAULT_SCHEDULE, findNextStep } from "@stepwell/rules/paths.js";
import { Fragment, useState } from "react";
import { ListCard, Sheet, StatusPill } from "../../components";
import { ProgressStats } from "../achievements/ProgressStats";
import { GapChart } from "../analysis/GapChart";
import { GapReasons } from "../analysis/GapReasons";
import { ReadinessCard } from "../analysis/ReadinessCard";
import { AssistantBubble, UserBubble } from "../coach/MessageBubbles";
import { getGreeting } from "../home/greeting";
import { PlanAheadSection } from "../home/PlanAheadSection";
import { TargetCard } from "../home/TargetCard";
import { buildStepRowProps, NextStepCard } from "../paths/NextStepCard";
import { PaceCard } from "../paths/PaceCard";
import { PathTotalsCard } from "../paths/PathTotalsCard";
import { StepRow } from "../paths/StepRow";
import {
  buildExampleConversation,
  computeExamplePath,
  EXAMPLE_ANALYSIS,
  EXAMPLE_PROGRESS,
} from "./example";
import { ExampleLayout } from "./ExampleLayout";

// Each tab's own components on the example. They must take props only: the tour has no session.

export function HomeExample({ spotlight }) {
  const nextStep = findNextStep(computeExamplePath(DEFAULT_SCHEDULE).steps);
  return (
    <ExampleLayout
      spotlight={spotlight}
      title={getGreeting()}
      below={
        <>
          <NextStepCard {...buildStepRowProps(nextStep)} />
          <PlanAheadSection />
        </>
      }
    >
      <TargetCard analysis={EXAMPLE_ANALYSIS} />
      <ProgressStats {...EXAMPLE_PROGRESS} />
    </ExampleLayout>
  );
}

export function GapsExample({ spotlight, onAction }) {
  const [openItem, setOpenItem] = useState(null);

  function selectItem(item) {
    setOpenItem(item);
    onAction();
  }

  return (
    <>
      <ExampleLayout
        isLongTarget
        spotlight={spotlight}
        title={EXAMPLE_ANALYSIS.title}
        subtitle={EXAMPLE_ANALYSIS.employer}
        above={<ReadinessCard analysis={EXAMPLE_ANALYSIS} />}
      >
        <GapChart analysis={EXAMPLE_ANALYSIS} onSelectItem={selectItem} />
      </ExampleLayout>
      {openItem && (
        <Sheet
          title={openItem.name}
          accessory={<StatusPill status={openItem.status} />}
          onClose={() => setOpenItem(null)}
        >
          <GapReasons item={openItem} />
        </Sheet>
      )}
    </>
  );
}

export function LearnExample({ spotlight, onAction }) {
  const [pace, setPace] = useState(DEFAULT_SCHEDULE.pace);
  const [intensity, setIntensity] = useState(DEFAULT_SCHEDULE.intensity);
  const totals = computeExamplePath({ pace, intensity });

  function changePace(nextPace) {
    setPace(nextPace);
    onAction();
  }

  return (
    <ExampleLayout
      spotlight={spotlight}
      title="Learn"
      below={
        <ListCard>
          {totals.steps.map((step) => (
            <StepRow key={step.title} step={step} />
          ))}
        </ListCard>
      }
    >
      <PathTotalsCard totals={totals} />
      <PaceCard
        pace={pace}
        intensity={intensity}
        onPaceChange={changePace}
        onIntensityChange={setIntensity}
      />
    </ExampleLayout>
  );
}

export function CoachExample({ spotlight }) {
  return (
    <ExampleLayout spotlight={spotlight} title="Coach">
      {buildExampleConversation().map(({ question, reply }) => (
        <Fragment key={question}>
          <UserBubble text={question} />
          <AssistantBubble text={reply} />
        </Fragment>
      ))}
    </ExampleLayout>
  );
}
