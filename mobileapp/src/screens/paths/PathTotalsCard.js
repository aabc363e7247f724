import { formatMoney } from "@stepwell/rules/coursePrices.js";
import { formatCount } from "@stepwell/rules/text.js";
import { addWeeks } from "date-fns/addWeeks";
import { StyleSheet, View } from "react-native";
import { HeroCard, ProgressBar, Row, Text } from "../../components";
import { SPACING } from "../../constants/theme";
import { formatDate, formatIsoDate } from "../../utils/format";

function formatFinishDate(remainingWeeks) {
  if (remainingWeeks === 0) return "Finished";
  return `Finish by ${formatDate(formatIsoDate(addWeeks(new Date(), remainingWeeks)))}`;
}

/** @param props.totals The result of `computePathTotals`. */
export function PathTotalsCard({ totals }) {
  const { estWeeks, studyHours, totalCost, isCostMinimum, doneCount, steps } = totals;
  return (
    <HeroCard>
      <Row spread wrap gap={SPACING.sm}>
        <Figure value={estWeeks} unit={estWeeks === 1 ? "week" : "weeks"} />
        <Figure value={studyHours} unit={studyHours === 1 ? "hour" : "hours"} />
        <Figure
          prefix={isCostMinimum ? "from " : ""}
          value={formatMoney(totalCost)}
          unit="total cost"
        />
      </Row>
      <ProgressBar
        tone="onDark"
        label="Steps done"
        value={doneCount}
        max={steps.length}
        style={styles.progress}
      />
      <Row spread wrap gap={SPACING.xxs}>
        <Text variant="caption" color="onDarkMuted">
          {doneCount} of {formatCount(steps.length, "step")}
        </Text>
        <Text variant="captionStrong" color="accent">
          {formatFinishDate(totals.remainingWeeks)}
        </Text>
      </Row>
    </HeroCard>
  );
}

function Figure({ prefix = "", value, unit }) {
  return (
    <View accessible role="group" aria-label={`${prefix}${value} ${unit}`}>
      <Text variant="display" color="onDark">
        <Text variant="captionStrong" color="onDarkMuted">
          {prefix}
        </Text>
        {value}
      </Text>
      <Text variant="caption" color="onDarkMuted">
        {unit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: SPACING.xs },
});
