import { checkCredential } from "./credentials/checkCredential.js";
import {
  computeReadiness,
  estimateGapHours,
  getEarnedWeight,
  getGapStatus,
} from "./gapFormulas.js";
import { LEVELS } from "./levels.js";
import { formatAlternatives } from "./text.js";

const PRIORITY_COUNT = 3;
const STRENGTH_COUNT = 5;
// Most of a year at ten hours a week.
const MAX_LEADING_TOTAL_HOURS = 400;

function compareRequirement(requirement, levels) {
  const anyOf = requirement.anyOf.map((skill) => ({ ...skill, level: levels[skill.skillId] ?? 0 }));
  const bestSkill = anyOf.reduce((best, skill) => (skill.level > best.level ? skill : best));
  return {
    ...requirement,
    anyOf,
    name: formatAlternatives(anyOf),
    skillId: bestSkill.skillId,
    level: bestSkill.level,
    status: getGapStatus(bestSkill.level, requirement.minLevel),
    estHours: estimateGapHours(bestSkill.level, requirement.minLevel),
  };
}

function computeReadinessIfClosed(items, closedItems) {
  return computeReadiness(
    items.map((item) => (closedItems.includes(item) ? { ...item, level: item.minLevel } : item)),
  );
}

export function isGap(item) {
  return item.status !== "have";
}

function getMissingWeight(item) {
  return item.importance - getEarnedWeight(item);
}

/** Gaps first; within each part the most important, then the one that costs most readiness. */
function compareByWorkOrder(first, second) {
  return (
    Number(isGap(second)) - Number(isGap(first)) ||
    second.importance - first.importance ||
    getMissingWeight(second) - getMissingWeight(first) ||
    second.level - first.level
  );
}

function compareByGainPerHour(first, second) {
  return getMissingWeight(second) / second.estHours - getMissingWeight(first) / first.estHours;
}

function countStatuses(items) {
  const counts = { have: 0, partial: 0, missing: 0 };
  for (const item of items) counts[item.status] += 1;
  return counts;
}

/**
 * Compares a user with a job. `readiness` is null when there are no requirements.
 *
 * @param requirements `{ id, anyOf: [{ skillId, name }], importance, minLevel }`; other keys are kept
 * @param levels the user's level by skill id; an absent skill is level 0
 * @param credentials degrees, licences and years asked for; they stay out of the formula
 * @param profile `{ roles, education, certifications }`, needed only with `credentials`
 * @param now the current date, needed only with `credentials`
 */
export function analyseGap({ requirements, levels, credentials = [], profile, now }) {
  const items = requirements
    .map((requirement) => compareRequirement(requirement, levels))
    .sort(compareByWorkOrder);
  const priorities = items.filter(isGap).sort(compareByGainPerHour).slice(0, PRIORITY_COUNT);
  const strengths = items
    .filter((item) => !isGap(item) && item.level >= LEVELS.working)
    .slice(0, STRENGTH_COUNT);

  return {
    readiness: computeReadiness(items),
    totalHours: items.reduce((sum, item) => sum + item.estHours, 0),
    counts: countStatuses(items),
    items: items.map((item) => ({
      ...item,
      readinessIfClosed: computeReadinessIfClosed(items, [item]),
    })),
    priorities: {
      itemIds: priorities.map((item) => item.id),
      hours: priorities.reduce((sum, item) => sum + item.estHours, 0),
      readinessIfClosed: computeReadinessIfClosed(items, priorities),
    },
    strengthItemIds: strengths.map((item) => item.id),
    credentials: credentials.map((credential) =>
      checkCredential(credential, { profile, requirements, now }),
    ),
  };
}

/** Returns the items of `analysis` with the given ids, in that order. */
export function selectItems(analysis, itemIds) {
  return itemIds.map((itemId) => analysis.items.find((item) => item.id === itemId));
}

/** Tells whether the total hours are so many that the first three gaps should lead instead. */
export function shouldLeadWithPriorities({ totalHours, priorities }) {
  return totalHours > MAX_LEADING_TOTAL_HOURS && totalHours > priorities.hours;
}

/** Returns the member of an item's any-of group in which the user has the highest level. */
export function getBestSkill(item) {
  return item.anyOf.find((skill) => skill.skillId === item.skillId);
}
