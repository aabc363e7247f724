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

// Runs for each requirement of each of a user's jobs, so it avoids the slower object spread.
function scoreRequirement(requirement, levels) {
  const { importance, minLevel } = requirement;
  const anyOf = requirement.anyOf.map(({ skillId, name }) => ({
    skillId,
    name,
    level: levels[skillId] ?? 0,
  }));
  const { skillId, level } = anyOf.reduce((best, skill) =>
    skill.level > best.level ? skill : best,
  );
  const status = getGapStatus(level, minLevel);
  const estHours = estimateGapHours(level, minLevel);
  return { requirement, anyOf, importance, minLevel, skillId, level, status, estHours };
}

function describeItem({ requirement, ...score }) {
  const anyOf = requirement.anyOf.map((skill, index) => ({ ...skill, ...score.anyOf[index] }));
  return { ...requirement, ...score, anyOf, name: formatAlternatives(anyOf) };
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
 * Returns the `readiness`, `totalHours`, `counts` and `items` of a user's skills against a job's.
 * `readiness` is null when there are no requirements.
 *
 * @param requirements `{ anyOf: [{ skillId, name }], importance, minLevel }`
 * @param levels the user's level by skill id; an absent skill is level 0
 */
export function scoreRequirements(requirements, levels) {
  const items = requirements
    .map((requirement) => scoreRequirement(requirement, levels))
    .sort(compareByWorkOrder);
  return {
    readiness: computeReadiness(items),
    totalHours: items.reduce((sum, item) => sum + item.estHours, 0),
    counts: countStatuses(items),
    items,
  };
}

/**
 * Compares a user with a job: `scoreRequirements`, with priorities, strengths and credentials.
 *
 * @param requirements as for `scoreRequirements`, each with an `id`; other keys are kept
 * @param credentials degrees, licences and years asked for; they stay out of the formula
 * @param profile `{ roles, education, certifications }`, needed only with `credentials`
 * @param now the current date, needed only with `credentials`
 */
export function analyseGap({ requirements, levels, credentials = [], profile, now }) {
  const { items: scores, ...totals } = scoreRequirements(requirements, levels);
  const items = scores.map(describeItem);
  const priorities = items.filter(isGap).sort(compareByGainPerHour).slice(0, PRIORITY_COUNT);
  const strengths = items
    .filter((item) => !isGap(item) && item.level >= LEVELS.working)
    .slice(0, STRENGTH_COUNT);

  return {
    ...totals,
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
