import { formatMoney } from "@stepwell/rules/coursePrices.js";
import { formatMonth } from "@stepwell/rules/months.js";
import { StyleSheet, View } from "react-native";
import { Banner, HeroCard, HeroFigure, Row, Text } from "../../components";
import { COLORS, SPACING } from "../../constants/theme";
import { RegionLabel } from "./RegionLabel";
import { formatAskingRoles } from "./trendText";

const PERIOD_LABELS = { year: "a year", month: "a month", hour: "an hour" };

export function PayCard({ market: { subject, region, salary } }) {
  if (!salary) return <Banner message={`We have no published pay for ${subject.name}.`} />;

  const { p25, p50, p75, currency, per, groups, roles, publisher, period } = salary;
  const basis =
    subject.kind === "skill"
      ? `The middle figures of ${formatAskingRoles(subject, roles)}.`
      : `For ${groups[0]}, at all levels of experience.`;
  return (
    <HeroCard>
      <RegionLabel figure={salary} requestedRegion={region} tone="onDark" />
      <View>
        <Text variant="display" color="onDark">
          {formatMoney(p50, currency)}
        </Text>
        <Text color="onDarkMuted">
          Median pay, {currency} {PERIOD_LABELS[per]}
        </Text>
      </View>
      <Row wrap style={styles.percentiles}>
        <Percentile label="25th percentile" amount={p25} currency={currency} />
        <Percentile label="75th percentile" amount={p75} currency={currency} />
      </Row>
      <Text variant="caption" color="onDarkMuted">
        {basis} Source: {publisher}, {formatMonth(period)}.
      </Text>
    </HeroCard>
  );
}

function Percentile({ label, amount, currency }) {
  return (
    <HeroFigure
      variant="heading"
      value={amount === null ? "Not published" : formatMoney(amount, currency)}
      label={label}
      style={styles.percentile}
    />
  );
}

const styles = StyleSheet.create({
  percentiles: {
    marginVertical: SPACING.xxs,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: COLORS.onDarkTint,
  },
  percentile: { flexGrow: 1 },
});
