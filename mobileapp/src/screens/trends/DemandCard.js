import { formatQuarter } from "@stepwell/rules/quarters.js";
import { StyleSheet, View } from "react-native";
import { Banner, Card, Text } from "../../components";
import { SPACING } from "../../constants/theme";
import { HiringChart } from "./HiringChart";
import { RegionLabel } from "./RegionLabel";
import { formatAskingRoles, formatGrowth } from "./trendText";

const UNIT_DESCRIPTIONS = {
  index: "An index of job postings, not a count,",
  postings: "Job postings a quarter,",
};

export function DemandCard({ market: { subject, region, demand } }) {
  if (!demand) return <Banner message={`We have no published hiring trend for ${subject.name}.`} />;

  const { growthPct, quarters, unit, baseline, groups, roles, publisher, period } = demand;
  const basis =
    subject.kind === "skill"
      ? `averaged over the sectors of ${formatAskingRoles(subject, roles)}`
      : `for the whole ${groups[0]} sector`;
  return (
    <Card style={styles.card}>
      <RegionLabel figure={demand} requestedRegion={region} />
      <View>
        <Text variant="display">{growthPct === null ? "Hiring" : formatGrowth(growthPct)}</Text>
        <Text color="muted">
          {growthPct === null
            ? "No figure from a year before to compare with"
            : `Demand in the year to ${formatQuarter(period)}`}
        </Text>
      </View>
      <HiringChart quarters={quarters} baseline={baseline} />
      <Text variant="caption" color="muted">
        {UNIT_DESCRIPTIONS[unit]} {basis}. Source: {publisher}, {formatQuarter(quarters[0].quarter)}{" "}
        to {formatQuarter(period)}.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg },
});
