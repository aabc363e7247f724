import { getBestSkill, isGap } from "@stepwell/rules/analysis.js";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import { StyleSheet, View } from "react-native";
import { Banner, GapBar, LevelReasons, SectionLabel, Text } from "../../components";
import { SPACING } from "../../constants/theme";
import { JobEvidence } from "../targetJob/JobEvidence";
import { formatGapHours } from "./analysisText";

const NOT_FOUND_MESSAGE = "We didn't find it. If you've used it, set your level.";
const RESUME_DELETED_MESSAGE = "You deleted the resume, so only your last level is kept.";

/** Why one row of the chart has its status: what the job says and what the user has shown. */
export function GapReasons({ item, isFrozen = false }) {
  const { level, minLevel, claims, closeSkill, anyOf } = item;
  const outlook = ` · about ${formatGapHours(item.estHours)} · takes you to ${item.readinessIfClosed}%`;
  const isFromResumeOnly = claims.every((claim) => claim.source === "resume");

  return (
    <View style={styles.reasons}>
      <GapBar level={level} minLevel={minLevel} status={item.status} />
      <Text variant="caption" color="muted">
        You {level}, needs {minLevel}
        {isGap(item) && outlook}
      </Text>
      <JobEvidence requirement={item} />
      <SectionLabel>{isFromResumeOnly ? "Your resume says" : "Your level"}</SectionLabel>
      {claims.length === 0 && (
        <Text color="muted">{isFrozen ? RESUME_DELETED_MESSAGE : NOT_FOUND_MESSAGE}</Text>
      )}
      {claims.length > 0 && anyOf.length > 1 && (
        <Text color="muted">Any one will do, and your best is {getBestSkill(item).name}.</Text>
      )}
      <LevelReasons claims={claims} />
      {closeSkill && (
        <Banner
          icon={Lightbulb}
          message={`You know ${closeSkill.name} (level ${closeSkill.level}). It's close, so you have a head start.`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reasons: { gap: SPACING.xs },
});
