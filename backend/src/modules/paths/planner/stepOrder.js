import { isStepForGap } from "@stepwell/rules/pathCoverage.js";
import { getImpliedSkillIds } from "../../../reading/skills/taxonomy.js";
import { isCertificationClass } from "./catalogStep.js";

// A required class is quick and can decide an application, so it leads. An exam comes last.
const PHASES = { done: 0, certificationClass: 1, learning: 2, application: 3, exam: 4 };

function getPhase(step) {
  if (step.done) return PHASES.done;
  if (isCertificationClass(step)) return PHASES.certificationClass;
  if (step.kind === "certification") return PHASES.exam;
  return step.kind === "course" || step.activity === "practice"
    ? PHASES.learning
    : PHASES.application;
}

/** Returns the skills that `skillId` builds on: the broader ones, and all their prerequisites. */
function getFoundationIds(skillId, taxonomy) {
  const skillIds = new Set([skillId, ...getImpliedSkillIds(skillId, taxonomy)]);
  // Iterating a Set also visits the values added on the way.
  for (const id of skillIds) {
    for (const nextId of taxonomy.skills.get(id)?.prerequisites ?? []) skillIds.add(nextId);
  }
  skillIds.delete(skillId);
  return skillIds;
}

function isFoundationFor(step, laterStep, taxonomy) {
  return getFoundationIds(laterStep.skillIds[0], taxonomy).has(step.skillIds[0]);
}

/** Orders `steps` by phase, then by the importance of their gaps, with prerequisites moved ahead. */
export function orderSteps(steps, { gaps, taxonomy }) {
  function getGapIndex(step) {
    const index = gaps.findIndex((gap) => isStepForGap(step, gap));
    return index === -1 ? gaps.length : index;
  }
  const sortedSteps = steps.toSorted(
    (first, second) =>
      getPhase(first) - getPhase(second) || getGapIndex(first) - getGapIndex(second),
  );
  const learningSteps = sortedSteps.filter((step) => getPhase(step) <= PHASES.learning);

  const visitedSteps = new Set();
  const orderedSteps = [];
  function visitStep(step) {
    if (visitedSteps.has(step)) return;
    visitedSteps.add(step);
    if (!step.done) {
      learningSteps.filter((other) => isFoundationFor(other, step, taxonomy)).forEach(visitStep);
    }
    orderedSteps.push(step);
  }
  sortedSteps.forEach(visitStep);
  return orderedSteps;
}

/** Lists the indexes of the earlier steps that `steps[index]` must stay behind in any other order. */
export function listPredecessorIndexes(steps, index, taxonomy) {
  const step = steps[index];
  const mustPrecede = (earlierStep) =>
    getPhase(earlierStep) < getPhase(step) ||
    earlierStep.skillIds.some((skillId) => step.skillIds.includes(skillId)) ||
    isFoundationFor(earlierStep, step, taxonomy);
  return [...steps.keys()].filter((other) => other < index && mustPrecede(steps[other]));
}

/** Returns `steps` with `newStep` after the last step of its phase, moving nothing else. */
export function insertStep(steps, newStep) {
  const index = steps.findLastIndex((step) => getPhase(step) <= getPhase(newStep));
  return steps.toSpliced(index + 1, 0, newStep);
}
