import { formatMoney } from "@stepwell/rules/coursePrices.js";
import { formatCount } from "@stepwell/rules/text.js";
import { addWeeks } from "date-fns/addWeeks";
import { StyleSheet, useWindowDimensions } from "react-native";
import { HeroCard, HeroFigure, ProgressBar, Row, Text } from "../../components";
import { SPACING } from "../../constants/theme";
import { formatDate, formatIsoDate } from "../../utils/format";

const MIN_WIDTH_FOR_LARGE_FIGURES = 360;

function describeTotalCost({ totalCost, isCostMinimum }) {
  if (!isCostMinimum) return { value: formatMoney(totalCost) };
  // "from $0" would read as free.
  return totalCost > 0 ? { prefix: "from", value: formatMoney(totalCost) } : { value: "Unknown" };
}

function formatFinishDate(remainingWeeks) {
  if (remainingWeeks === 0) return "Finished";
  return `Finish by ${formatDate(formatIsoDate(addWeeks(new Date(), remainingWeeks)))}`;
}

/** @param props.totals The result of `computePathTotals`. */
export function PathTotalsCard({ totals }) {
  const { estWeeks, studyHours, doneCount, steps } = totals;
  const { width, fontScale } = useWindowDimensions();
  const variant = width / fontScale < MIN_WIDTH_FOR_LARGE_FIGURES ? "title" : "display";
  return (
    <HeroCard>
      <Row spread wrap gap={SPACING.sm}>
        <HeroFigure variant={variant} value={estWeeks} label={estWeeks === 1 ? "week" : "weeks"} />
        <HeroFigure
          variant={variant}
          value={studyHours}
          label={studyHours === 1 ? "hour" : "hours"}
        />
        <HeroFigure variant={variant} label="total cost" {...describeTotalCost(totals)} />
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

const styles = StyleSheet.create({
  progress: { marginTop: SPACING.xs },
});
