import { formatMonth } from "@stepwell/rules/months.js";
import { formatCount } from "@stepwell/rules/text.js";
import {
  getArrivalMonth,
  getMedianPaceYears,
  isWithinReach,
} from "@stepwell/rules/trajectories.js";
import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";
import { parseISO } from "date-fns/parseISO";

export const LIKELIHOOD_LABELS = { low: "Low", medium: "Medium", high: "High" };
export const LIKELIHOOD_TONES = { low: "warning", medium: "primary", high: "success" };

export function formatYears(years) {
  return formatCount(Math.round(years * 10) / 10, "year");
}

/** "Data Analyst by September", with the year unless it is this one. */
export function formatGoalTarget({ targetRole, targetDate }) {
  const date = parseISO(targetDate);
  return `${targetRole} by ${format(date, isThisYear(date) ? "MMMM" : "MMMM yyyy")}`;
}

export function formatTrajectoryName({ steps }) {
  const earlierRoles = steps.slice(0, -1).map((step) => step.role);
  return earlierRoles.length > 0 ? `Via ${earlierRoles.join(", then ")}` : "Direct move";
}

export function formatArrival(trajectory) {
  return formatMonth(getArrivalMonth(trajectory));
}

export function formatMedianPace(trajectory) {
  const years = getMedianPaceYears(trajectory);
  return years === null ? "No median" : formatYears(years);
}

/** Returns `{ isReachable, message }` for a goal whose `trajectories` start with the shortest. */
export function describeReach({ trajectories, targetDate }) {
  const reachingCount = trajectories.filter((trajectory) =>
    isWithinReach(trajectory, targetDate),
  ).length;
  const message =
    reachingCount > 0
      ? `Your date is within reach on ${reachingCount} of ${formatCount(trajectories.length, "route")}.`
      : `Your date looks out of reach. The fastest route ends in ${formatArrival(trajectories[0])}.`;
  return { isReachable: reachingCount > 0, message };
}
