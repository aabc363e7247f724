// Turns stored figures of one region into the pay or demand of one or more roles. Figures arrive
// curated first, so an imported one wins a tie.
import { getQuarterYearBefore } from "@stepwell/rules/quarters.js";
import { groupBy } from "../../grouping.js";

const CHART_QUARTER_COUNT = 12;

function groupItems(items, getKeyParts) {
  return [...groupBy(items, (item) => getKeyParts(item).join("|").toLowerCase()).values()];
}

function roundToTenth(value) {
  return Math.round(value * 10) / 10;
}

/** The lower middle value, so that the result is always a published figure. */
function findMedian(values) {
  if (values.includes(null)) return null;
  return values.toSorted((first, second) => first - second)[Math.floor((values.length - 1) / 2)];
}

/**
 * Picks the newest of `candidates` for each role, and returns the largest set of picks that share
 * `getSource(candidate)`: figures of different units or publishers are never combined.
 */
function selectComparable(candidates, roleIds, getSource) {
  const oldestFirst = candidates.toSorted((first, second) =>
    first.period.localeCompare(second.period),
  );
  const picks = roleIds.flatMap((roleId) => {
    const newest = oldestFirst.findLast(({ roles }) => roles.includes(roleId));
    return newest ? { ...newest, roleId } : [];
  });
  return (
    groupItems(picks, getSource).sort((first, second) => second.length - first.length)[0] ?? []
  );
}

function describeBasis(picks) {
  const [{ region, publisher }] = picks;
  return {
    region,
    publisher,
    groups: [...new Set(picks.map(({ group }) => group))],
    roleIds: picks.map(({ roleId }) => roleId),
  };
}

/** Returns each percentile's median across the roles, or null without figures. */
export function summarizePay(figures, roleIds) {
  const getSource = ({ publisher, period, currency, per }) => [publisher, period, currency, per];
  const picks = selectComparable(figures, roleIds, getSource);
  if (picks.length === 0) return null;

  const [{ currency, per, period }] = picks;
  const [p25, p50, p75] = ["p25", "p50", "p75"].map((percentile) =>
    findMedian(picks.map((pick) => pick[percentile])),
  );
  return { p25, p50, p75, currency, per, period, ...describeBasis(picks) };
}

function getDemandSource({ publisher, unit, baseline }) {
  return [publisher, unit, baseline];
}

function buildSeries(figures) {
  const valuesByQuarter = new Map(figures.map(({ quarter, value }) => [quarter, value]));
  return {
    ...figures[0],
    roles: [...new Set(figures.flatMap(({ roles }) => roles))],
    period: [...valuesByQuarter.keys()].sort().at(-1),
    valuesByQuarter,
  };
}

/** Averages the series over the quarters that all of them have. */
function averageSeries(seriesList) {
  return [...seriesList[0].valuesByQuarter.keys()].sort().flatMap((quarter) => {
    const values = seriesList.map(({ valuesByQuarter }) => valuesByQuarter.get(quarter));
    if (values.includes(undefined)) return [];
    return { quarter, value: values.reduce((sum, value) => sum + value) / values.length };
  });
}

/** Returns the last quarter's change on the same quarter a year before, or null without that one. */
function computeGrowthPercent(quarters) {
  const latest = quarters.at(-1);
  const yearBefore = quarters.find(
    ({ quarter }) => quarter === getQuarterYearBefore(latest.quarter),
  );
  return yearBefore?.value ? roundToTenth((latest.value / yearBefore.value - 1) * 100) : null;
}

/** Returns the mean of the roles' quarterly series and its growth, or null without figures. */
export function summarizeDemand(figures, roleIds) {
  const getSeriesKey = (figure) => [figure.group, ...getDemandSource(figure)];
  const seriesList = groupItems(figures, getSeriesKey).map(buildSeries);
  const picks = selectComparable(seriesList, roleIds, getDemandSource);
  const quarters = picks.length > 0 ? averageSeries(picks).slice(-CHART_QUARTER_COUNT) : [];
  if (quarters.length === 0) return null;

  const [{ unit, baseline }] = picks;
  return {
    growthPct: computeGrowthPercent(quarters),
    quarters: quarters.map(({ quarter, value }) => ({ quarter, value: roundToTenth(value) })),
    unit,
    baseline,
    period: quarters.at(-1).quarter,
    ...describeBasis(picks),
  };
}
