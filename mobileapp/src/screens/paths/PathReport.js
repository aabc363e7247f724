import { computePathTotals } from "@stepwell/rules/paths.js";
import { useState } from "react";
import { EaseIn, Text } from "../../components";
import { useSetSchedule } from "../../hooks/usePaths";
import { CoverageSection } from "./CoverageSection";
import { PaceCard } from "./PaceCard";
import { AdviceNotice, PathNotices, ReadOnlyNotice } from "./PathNotices";
import { formatCostNote } from "./pathText";
import { PathTotalsCard } from "./PathTotalsCard";
import { StepList } from "./StepList";
import { useOmittedCredentials } from "./useOmittedCredentials";
import { usePathAccess } from "./usePathAccess";

export function PathReport({ path }) {
  const { isPremium, requirePremium } = usePathAccess();
  const saveSchedule = requirePremium(useSetSchedule(path.id));
  // The slider's value from the start of a drag until the path has caught up with it.
  const [draftPace, setDraftPace] = useState(null);
  if (draftPace === path.pace) setDraftPace(null);

  const pace = draftPace ?? path.pace;
  const totals = computePathTotals({ ...path, pace });
  const omittedCredentials = useOmittedCredentials(path);
  const costNote = formatCostNote(totals);

  function savePace(newPace) {
    if (!isPremium) setDraftPace(null);
    saveSchedule({ pace: newPace });
  }

  return (
    <>
      <EaseIn>
        <ReadOnlyNotice />
        <PathTotalsCard totals={totals} />
        <PaceCard
          pace={pace}
          intensity={path.intensity}
          onPaceChange={setDraftPace}
          onPaceChangeEnd={savePace}
          onIntensityChange={(intensity) => saveSchedule({ intensity })}
        />
        <PathNotices omittedCredentials={omittedCredentials} totalCost={totals.totalCost} />
      </EaseIn>
      <EaseIn index={1}>
        <StepList path={path} steps={totals.steps} />
        <AdviceNotice path={path} />
        {Boolean(costNote) && (
          <Text variant="caption" color="muted">
            {costNote}
          </Text>
        )}
      </EaseIn>
      <EaseIn index={2}>
        <CoverageSection path={path} omittedCredentials={omittedCredentials} />
      </EaseIn>
    </>
  );
}
