import { addMonths } from "date-fns/addMonths";
import { format } from "date-fns/format";

export const RANKS = ["entry", "individual", "senior", "manager", "director"];
export const LIKELIHOODS = ["low", "medium", "high"];
export const MAX_TRAJECTORY_COUNT = 3;
export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 3;

const MONTHS_PER_YEAR = 12;

function sumYears(values) {
  return Math.round(values.reduce((sum, years) => sum + years, 0) * 100) / 100;
}

/** A move from or to an unknown rank (null) is no step up. */
function isStepUp(fromRank, toRank) {
  return RANKS.includes(fromRank) && RANKS.indexOf(toRank) > RANKS.indexOf(fromRank);
}

/**
 * Adds up a trajectory and benchmarks each step up. `medianYears` is the sum for the steps up, and
 * null without one.
 *
 * @param moves `{ role, rank, years }`, where `years` is the time to reach `role` from the last one
 * @param mediansByRank `{ medianYears, publisher, period }` by the rank that a step up starts from
 */
export function measureTrajectory(moves, startRank, mediansByRank) {
  const benchmarks = moves.map(({ rank }, index) => {
    const fromRank = index === 0 ? startRank : moves[index - 1].rank;
    return isStepUp(fromRank, rank) ? mediansByRank[fromRank] : null;
  });
  const medians = benchmarks.filter(Boolean);
  const sources = new Set(medians.map(({ publisher, period }) => `${publisher}, ${period}`));
  return {
    steps: moves.map(({ role, years }, index) => ({
      role,
      years,
      medianYears: benchmarks[index]?.medianYears ?? null,
    })),
    totalYears: sumYears(moves.map((move) => move.years)),
    medianYears: medians.length > 0 ? sumYears(medians.map((median) => median.medianYears)) : null,
    medianSource: [...sources].join("; ") || null,
  };
}

/**
 * Returns the total if each step up took its median and the other steps stayed as predicted, which
 * is comparable with `totalYears`. Null without a step up.
 */
export function getMedianPaceYears({ steps, medianYears }) {
  return medianYears === null
    ? null
    : sumYears(steps.map((step) => step.medianYears ?? step.years));
}

/** Returns the month, as "YYYY-MM", in which a trajectory ends when begun on its prediction. */
export function getArrivalMonth({ createdAt, totalYears }) {
  return format(addMonths(createdAt, Math.round(totalYears * MONTHS_PER_YEAR)), "yyyy-MM");
}

export function isWithinReach(trajectory, targetDate) {
  return getArrivalMonth(trajectory) <= targetDate.slice(0, "YYYY-MM".length);
}

export function canSelectTrajectory(selectedIds, id) {
  return selectedIds.includes(id) || selectedIds.length < MAX_COMPARED_COUNT;
}
