import { computePathTotals, sumHours } from "@stepwell/rules/paths.js";
import { orderSteps } from "./stepOrder.js";

/**
 * The first `min` gaps always get a step, and those up to `max` do while there is room. A
 * nice-to-have must be among the first `maxForNiceToHave`.
 */
export const FOCUS_GAP_COUNT = { min: 3, maxForNiceToHave: 5, max: 8 };

/** Courses and practice stop here, which leaves room for the project. */
export const LEARNING_LIMIT = { hours: 200, stepCount: 8 };

/** An optional certification stops here: six months at ten hours a week. */
export const PATH_LIMIT = { hours: 260, stepCount: 10 };

/** A step of unknown price can't be shown to fit a budget. */
export function isWithinBudget(step, steps, request) {
  const { isFreeOnly, budget } = request.preferences;
  const maxCost = isFreeOnly ? 0 : budget;
  if (maxCost === null) return true;
  if (step.course?.cost === null && !step.course.isIncluded) return false;

  const computeCost = (pathSteps) =>
    computePathTotals({ steps: orderSteps(pathSteps, request), ...request.schedule }).totalCost;
  // Kept steps may exceed the budget on their own, which must not rule out a free step.
  return computeCost([...steps, step]) <= Math.max(maxCost, computeCost(steps));
}

export function isWithinLimit(steps, limit) {
  const remainingSteps = steps.filter((step) => !step.done);
  return remainingSteps.length <= limit.stepCount && sumHours(remainingSteps) <= limit.hours;
}

/** Returns `steps` with the first of `options` that the budget allows, if any. */
export function addAffordableStep(options, steps, request) {
  const step = options.find((option) => isWithinBudget(option, steps, request));
  return step ? [...steps, step] : steps;
}
