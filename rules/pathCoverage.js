// Below this share of a gap's estimated hours, a path only makes a start on it.
const MIN_COVERED_SHARE = 0.7;

/** `gap.reflectedStepIds` are finished steps that the gap's level already takes into account. */
export function isStepForGap(step, gap) {
  if (gap.reflectedStepIds?.includes(step.id)) return false;
  return gap.anyOf.some(({ skillId }) => step.skillIds.includes(skillId));
}

/** Returns the member of `gap.anyOf` that `steps` teach, or else the user's best. */
export function getPlannedSkill({ anyOf }, steps) {
  const findSkill = (skillIds) => anyOf.find(({ skillId }) => skillIds.includes(skillId));
  return (
    findSkill(steps.map((step) => step.skillIds[0])) ??
    findSkill(steps.flatMap((step) => step.skillIds)) ??
    anyOf.reduce((best, skill) => (skill.level > best.level ? skill : best))
  );
}

/** A step that serves several of `gaps` divides its hours among them by their size. */
export function countPlannedHours(gap, gaps, steps) {
  function getShare(step) {
    const servedGaps = gaps.filter((other) => isStepForGap(step, other));
    return (step.hours * gap.estHours) / servedGaps.reduce((sum, other) => sum + other.estHours, 0);
  }
  const gapSteps = steps.filter((step) => isStepForGap(step, gap));
  return Math.ceil(gapSteps.reduce((sum, step) => sum + getShare(step), 0));
}

export function isGapCovered(gap, plannedHours) {
  return plannedHours >= gap.estHours * MIN_COVERED_SHARE;
}

function getCoverageStatus(gap, plannedHours) {
  if (plannedHours === 0) return "omitted";
  return isGapCovered(gap, plannedHours) ? "covered" : "partial";
}

/**
 * Returns `gaps`, each with `plannedHours`, `hasCourse` and `coverage`: covered, partial or omitted.
 *
 * @param path.gaps `{ anyOf: [{ skillId, name, level }], estHours }`, as they were when planned
 */
export function computeCoverage({ gaps, steps }) {
  return gaps.map((gap) => {
    const plannedHours = countPlannedHours(gap, gaps, steps);
    const hasCourse = steps.some((step) => step.course && isStepForGap(step, gap));
    return { ...gap, plannedHours, hasCourse, coverage: getCoverageStatus(gap, plannedHours) };
  });
}

/** Lists the planned skill of each gap whose steps are all done, with the `lastStepId` of those. */
export function listFinishedSkills({ gaps, steps }) {
  return gaps.flatMap((gap) => {
    const gapSteps = steps.filter((step) => isStepForGap(step, gap));
    if (gapSteps.length === 0 || gapSteps.some((step) => !step.done)) return [];
    return { ...getPlannedSkill(gap, steps), lastStepId: gapSteps.at(-1).id };
  });
}
