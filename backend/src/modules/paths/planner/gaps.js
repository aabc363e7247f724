import { isGap } from "@stepwell/rules/analysis.js";
import { estimateGapHours, getEarnedWeight } from "@stepwell/rules/gapFormulas.js";
import { IMPORTANCE, LEVELS } from "@stepwell/rules/levels.js";
import { getCentrality } from "./jobProfile.js";
import { FOCUS_GAP_COUNT } from "./limits.js";

/**
 * Lists the gaps among an analysis's `items` by importance. Among equals, a large gap in a skill
 * that is central to the `job` comes first.
 */
export function listGaps(items, job, taxonomy) {
  const getPriority = (item) =>
    (item.importance - getEarnedWeight(item)) * getCentrality(item.skillId, job, taxonomy);
  return items
    .filter(isGap)
    .sort(
      (first, second) =>
        second.importance - first.importance || getPriority(second) - getPriority(first),
    )
    .map(({ name, anyOf, importance, level, minLevel, estHours }) => ({
      name,
      anyOf: anyOf.map((skill) => ({
        skillId: skill.skillId,
        name: skill.name,
        level: skill.level,
      })),
      importance,
      level,
      minLevel,
      estHours,
    }));
}

export function findGap(gaps, skillId) {
  return gaps.find((gap) => gap.anyOf.some((skill) => skill.skillId === skillId));
}

/**
 * Gives each gap its `reflectedStepIds`. A level that has changed since `previousGaps` reflects the
 * steps done so far, so they must not count again towards what is left of the gap.
 */
export function markReflectedSteps(gaps, previousGaps, steps) {
  const doneStepIds = steps.filter((step) => step.done).map((step) => step.id);
  return gaps.map((gap) => {
    const previousGap = findGap(previousGaps, gap.anyOf[0].skillId);
    const isUnchanged = previousGap?.level === gap.level;
    return { ...gap, reflectedStepIds: isUnchanged ? previousGap.reflectedStepIds : doneStepIds };
  });
}

/** Returns the gaps that may get steps of their own. */
export function selectFocusGaps(gaps) {
  const { max, maxForNiceToHave } = FOCUS_GAP_COUNT;
  return gaps.filter(
    (gap, index) => index < (gap.importance === IMPORTANCE.niceToHave ? maxForNiceToHave : max),
  );
}

/** Lists the prerequisites of `skillId` that the user has never studied, each as a gap. */
export function listPrerequisiteGaps(skillId, { taxonomy, levels }) {
  return (taxonomy.skills.get(skillId)?.prerequisites ?? [])
    .map((id) => ({ skillId: id, name: taxonomy.skills.get(id).name, level: levels[id] ?? 0 }))
    .filter((skill) => skill.level < LEVELS.studied)
    .map((skill) => ({ anyOf: [skill], estHours: estimateGapHours(skill.level, LEVELS.studied) }));
}

/** Lists the `{ skillId, level }` for which the planner needs candidates. */
export function listCourseNeeds(request) {
  const skills = selectFocusGaps(request.gaps).flatMap((gap) => gap.anyOf);
  const prerequisiteGaps = skills.flatMap(({ skillId }) => listPrerequisiteGaps(skillId, request));
  return [...prerequisiteGaps.flatMap((gap) => gap.anyOf), ...skills];
}
