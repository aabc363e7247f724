import { countExperienceMonths } from "@stepwell/rules/experience.js";
import { formatCount } from "@stepwell/rules/text.js";

export const MONTHS_PER_YEAR = 12;

// Points of piecewise linear curves, as [input, output].
const LEVEL_BY_MONTHS_OF_USE = [
  [0, 40],
  [6, 50],
  [12, 60],
  [24, 68],
  [48, 75],
  [72, 80],
  [120, 85],
];
const RETENTION_BY_IDLE_YEARS = [
  [2, 1],
  [10, 0.6],
  [20, 0.45],
];

/** Returns the level that `monthCount` months of recent use suggest. */
export function getLevelForMonths(monthCount) {
  return interpolateCurve(LEVEL_BY_MONTHS_OF_USE, monthCount);
}

/**
 * Summarises the dated ones among `roles`, or returns null if there are none. `retention` is the
 * share of a skill's level that is left after the years since `lastYear`.
 */
export function measureTenure(roles, now) {
  const datedRoles = roles.filter((role) => role.start);
  const monthCount = countExperienceMonths(datedRoles, now);
  if (monthCount === 0) return null;

  const currentYear = now.getUTCFullYear();
  const endYears = datedRoles.map(({ end }) =>
    end === "present" ? currentYear : Number.parseInt(end, 10),
  );
  const lastYear = Math.max(...endYears);
  return {
    monthCount,
    lastYear,
    roleCount: datedRoles.length,
    isCurrent: datedRoles.some((role) => role.end === "present"),
    retention: interpolateCurve(RETENTION_BY_IDLE_YEARS, currentYear - lastYear),
  };
}

/** Returns "6 years, 3 roles", "4 years, current role" or "8 months, last in 2019". */
export function describeTenure({ monthCount, lastYear, roleCount, isCurrent, retention }) {
  // A role with a single date counts as one month, which is not its real length.
  if (monthCount === 1) return `Used in ${lastYear}`;
  const duration =
    monthCount < MONTHS_PER_YEAR
      ? formatCount(monthCount, "month")
      : formatCount(Math.round(monthCount / MONTHS_PER_YEAR), "year");
  if (roleCount > 1 && retention === 1) return `${duration}, ${roleCount} roles`;
  return `${duration}, ${isCurrent ? "current role" : `last in ${lastYear}`}`;
}

export function interpolateCurve(points, input) {
  const upperIndex = points.findIndex(([pointInput]) => pointInput >= input);
  if (upperIndex === 0) return points[0][1];
  if (upperIndex < 0) return points.at(-1)[1];
  const [[lowInput, lowOutput], [highInput, highOutput]] = points.slice(upperIndex - 1);
  return lowOutput + ((highOutput - lowOutput) * (input - lowInput)) / (highInput - lowInput);
}
