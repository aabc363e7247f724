// Below this share of a gap's estimated hours, a path only makes a start on it.
const MIN_COVERED_SHARE = 0.7;

export function isStepForGap(step, gap) {
  return gap.skillIds.some((skillId) => step.skillIds.includes(skillId));
}

/** A step that serves several of `gaps` divides its hours evenly among them. */
export function countPlannedHours(gap, gaps, steps) {
  const getShare = (step) => step.hours / gaps.filter((other) => isStepForGap(step, other)).length;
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
 * Returns `gaps`, each with its `plannedHours`, its `coverage` (covered, partial or omitted) and
 * `isFinished`: whether it has steps and all of them are done.
 *
 * @param path.gaps `{ skillIds, estHours }`; `skillIds` are the alternatives that the job accepts
 */
export function computeCoverage({ gaps, steps }) {
  return gaps.map((gap) => {
    const plannedHours = countPlannedHours(gap, gaps, steps);
    const gapSteps = steps.filter((step) => isStepForGap(step, gap));
    return {
      ...gap,
      plannedHours,
      coverage: getCoverageStatus(gap, plannedHours),
      isFinished: gapSteps.length > 0 && gapSteps.every((step) => step.done),
    };
  });
}
