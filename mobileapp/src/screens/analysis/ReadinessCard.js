import { getBestSkill, selectItems, shouldLeadWithPriorities } from "@stepwell/rules/analysis.js";
import { formatCount } from "@stepwell/rules/text.js";
import Info from "lucide-react-native/icons/info";
import { StyleSheet, View } from "react-native";
import { HeroCard, ReadinessRing, Row, Text } from "../../components";
import { COLORS, SPACING } from "../../constants/theme";
import { formatGapHours } from "./analysisText";

function getHeadline(analysis) {
  const { counts, priorities, totalHours } = analysis;
  const gapCount = counts.partial + counts.missing;
  if (gapCount === 0) {
    return {
      figure: "No gaps",
      caption: "in this job's skills",
      outlook: `You have all ${counts.have}`,
    };
  }
  if (shouldLeadWithPriorities(analysis)) {
    return {
      figure: formatGapHours(priorities.hours),
      caption: `for the first ${priorities.itemIds.length} of ${gapCount} gaps`,
      outlook: `They take you to ${priorities.readinessIfClosed}%`,
    };
  }
  const [bestGap] = selectItems(analysis, priorities.itemIds).sort(
    (first, second) => second.readinessIfClosed - first.readinessIfClosed,
  );
  const { name } = getBestSkill(bestGap);
  return {
    figure: formatGapHours(totalHours),
    caption: `to close ${formatCount(gapCount, "gap")}`,
    outlook: `${name} alone takes you to ${bestGap.readinessIfClosed}%`,
  };
}

export function ReadinessCard({ analysis, onPress }) {
  const { figure, caption, outlook } = getHeadline(analysis);
  const label = `${analysis.readiness}% ready. ${figure} ${caption}. ${outlook}. How the score works`;
  return (
    <HeroCard onPress={onPress} aria-label={onPress && label}>
      <Row gap={SPACING.md}>
        <ReadinessRing value={analysis.readiness} />
        <View style={styles.text}>
          <Text variant="display" color="onDark">
            {figure}
          </Text>
          <Text variant="caption" color="onDarkMuted">
            {caption}
          </Text>
          <Text variant="captionStrong" color="onDark" style={styles.outlook}>
            {outlook}
          </Text>
        </View>
      </Row>
      {onPress && <Info size={18} color={COLORS.onDarkMuted} style={styles.infoIcon} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  outlook: { marginTop: SPACING.xs },
  infoIcon: { position: "absolute", top: SPACING.md, right: SPACING.md },
});
