// What the language model is told about a path, and how much of its reply is used.
import { computePathTotals } from "@stepwell/rules/paths.js";
import { listPredecessorIndexes } from "./planner/stepOrder.js";

// More would make the reply too slow on a small model.
const MAX_ADVISED_STEP_COUNT = 14;

/** Selects the steps that the model is asked about. Its step numbers count from 1 in this list. */
export function selectAdvisedSteps(steps) {
  return steps.filter((step) => !step.done).slice(0, MAX_ADVISED_STEP_COUNT);
}

export function buildAdviceInput(jobTitle, advisedSteps, taxonomy) {
  return {
    jobTitle,
    steps: advisedSteps.map((step, index) => ({
      number: index + 1,
      type: step.activity ?? step.kind,
      title: step.title,
      purpose: step.reason,
      after: listPredecessorIndexes(advisedSteps, index, taxonomy).map((other) => other + 1),
    })),
    projectDraft: advisedSteps.find((step) => step.activity === "project")?.brief ?? null,
  };
}

/** Adds the model's words to the `steps` that it was asked about. Supervised work keeps its own. */
export function applyAdviceText(steps, advisedSteps, reply) {
  const adviceByStepId = new Map(
    reply.steps.map(({ number, advice }) => [advisedSteps[number - 1].id, advice]),
  );
  return steps.map((step) => {
    if (!adviceByStepId.has(step.id) || step.activity === "supervised") return step;
    const brief = step.activity === "project" ? reply.projectBrief : step.brief;
    return { ...step, advice: adviceByStepId.get(step.id), brief };
  });
}

function isValidOrder(numbers, input) {
  return input.steps.every(({ number, after }) => {
    const index = numbers.indexOf(number);
    return index !== -1 && after.every((other) => numbers.indexOf(other) < index);
  });
}

/**
 * Returns `path.steps` in the model's order, unless that order drops a step, breaks a prerequisite
 * or costs more by splitting a subscription's months.
 */
export function applyAdviceOrder(path, { advisedSteps, input, reply }) {
  const numbers = reply.steps.map((step) => step.number);
  if (!isValidOrder(numbers, input)) return path.steps;

  const stepsById = new Map(path.steps.map((step) => [step.id, step]));
  const steps = path.steps.map((step) => {
    const index = advisedSteps.findIndex(({ id }) => id === step.id);
    return index === -1 ? step : stepsById.get(advisedSteps[numbers[index] - 1].id);
  });
  const costsMore =
    computePathTotals({ ...path, steps }).totalCost > computePathTotals(path).totalCost;
  return costsMore ? path.steps : steps;
}
