import { getBestSkill, selectItems, shouldLeadWithPriorities } from "@stepwell/rules/analysis.js";
import Check from "lucide-react-native/icons/check";
import FileText from "lucide-react-native/icons/file-text";
import { useState } from "react";
import { EaseIn, OneTimeHint } from "../../components";
import { AnalysisNotices } from "./AnalysisNotices";
import { CredentialsSection } from "./CredentialsSection";
import { GapChart } from "./GapChart";
import { GapSheet } from "./GapSheet";
import { NameListSection } from "./NameListSection";
import { PremiumInsights } from "./PremiumInsights";
import { PrioritiesSection } from "./PrioritiesSection";
import { ReadinessCard } from "./ReadinessCard";
import { ScoreSheet } from "./ScoreSheet";

const CHART_HINT =
  "The solid bar is your level and the tick is what the job needs. Tap a skill to see why.";

export function AnalysisReport({ analysis }) {
  const [openItemId, setOpenItemId] = useState(null);
  const [isExplainingScore, setIsExplainingScore] = useState(false);
  const openItem = analysis.items.find((item) => item.id === openItemId);
  const selectItem = (item) => setOpenItemId(item.id);

  const leadsWithPriorities = shouldLeadWithPriorities(analysis);
  const priorities = <PrioritiesSection analysis={analysis} onSelectItem={selectItem} />;

  return (
    <>
      <EaseIn>
        <ReadinessCard analysis={analysis} onPress={() => setIsExplainingScore(true)} />
      </EaseIn>
      <AnalysisNotices analysis={analysis} />
      {leadsWithPriorities && priorities}
      <EaseIn index={1}>
        <OneTimeHint name="chart" message={CHART_HINT} />
        <GapChart analysis={analysis} onSelectItem={selectItem} />
      </EaseIn>
      {!analysis.isFrozen && <CredentialsSection analysis={analysis} />}
      {!leadsWithPriorities && priorities}
      <NameListSection
        title="Your strengths"
        description="Lead with these when you apply."
        records={selectItems(analysis, analysis.strengthItemIds).map(getBestSkill)}
        tone="success"
        icon={Check}
      />
      <NameListSection
        title="Add to your resume"
        description="You have these and the job asks for them, but your resume doesn't say so."
        records={analysis.items.filter((item) => item.isResumeTip).map(getBestSkill)}
        icon={FileText}
      />
      <NameListSection
        title="Qualities they look for"
        description="These aren't scored. Have an example of each ready for the interview."
        records={analysis.qualities}
        tone="neutral"
      />
      <PremiumInsights analysis={analysis} />

      {openItem && (
        <GapSheet
          item={openItem}
          isFrozen={analysis.isFrozen}
          onClose={() => setOpenItemId(null)}
        />
      )}
      {isExplainingScore && (
        <ScoreSheet readiness={analysis.readiness} onClose={() => setIsExplainingScore(false)} />
      )}
    </>
  );
}
