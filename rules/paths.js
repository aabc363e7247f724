export const MIN_PACE = 2;
export const MAX_PACE = 20;
export const DEFAULT_SCHEDULE = { pace: 10, intensity: "standard" };

/** The multiplier on hours, as a percentage, so that the arithmetic stays in integers. */
export const INTENSITY_PERCENTS = { light: 80, standard: 100, intense: 120 };

const DAYS_PER_WEEK = 7;
const DAYS_PER_BILLING_MONTH = 30;

const toCents = (amount) => Math.round(amount * 100);

export function sumHours(steps) {
  return steps.reduce((sum, step) => sum + step.hours, 0);
}

/** Returns the fractional number of weeks that `hours` take. */
function toWeeks(hours, { pace, intensity }) {
  return (hours * INTENSITY_PERCENTS[intensity]) / (pace * 100);
}

function countBillingMonths(hours, { pace, intensity }) {
  return Math.ceil(
    (hours * INTENSITY_PERCENTS[intensity] * DAYS_PER_WEEK) / (pace * 100 * DAYS_PER_BILLING_MONTH),
  );
}

/**
 * Returns a function that gives the months to pay for each subscription step, called in path order.
 * Months already paid to a provider carry over; a subscription that has lapsed starts again.
 */
function createMonthCounter(schedule) {
  const subscriptions = new Map();

  return function countNewMonths(providerId, startHour, endHour) {
    const previous = subscriptions.get(providerId);
    const isActive =
      previous && countBillingMonths(startHour - previous.startHour, schedule) <= previous.months;
    const subscription = isActive ? previous : { startHour, months: 0 };
    const months = countBillingMonths(endHour - subscription.startHour, schedule);
    subscriptions.set(providerId, { ...subscription, months });
    return months - subscription.months;
  };
}

function getStepCost(course, billedMonths) {
  if (!course || course.isIncluded) return 0;
  return course.cost === null ? null : (toCents(course.cost) * (billedMonths ?? 1)) / 100;
}

function scheduleSteps(steps, schedule) {
  const countNewMonths = createMonthCounter(schedule);
  return steps.map((step, index) => {
    const { course } = step;
    const startHour = sumHours(steps.slice(0, index));
    const endHour = startHour + step.hours;
    const isMonthly = course?.pricing === "subscription" && !course.isIncluded;
    const billedMonths = isMonthly ? countNewMonths(course.providerId, startHour, endHour) : null;
    return {
      ...step,
      startWeek: Math.floor(toWeeks(startHour, schedule)) + 1,
      endWeek: Math.ceil(toWeeks(endHour, schedule)),
      billedMonths,
      cost: getStepCost(course, billedMonths),
    };
  });
}

/**
 * Computes a path's time and cost. `totalHours` is the plain sum of the steps' hours, and
 * `studyHours` that sum at the chosen intensity. `totalCost` adds up the known costs, and
 * `isCostMinimum` says that a price is unknown or the low end of a range.
 *
 * @param path.steps `{ hours, done, course }` in order; `course` is a catalog course or null
 * @param path.pace hours a week
 * @returns the totals, and `steps` with `startWeek`, `endWeek`, `cost` (null when unknown) and
 *   `billedMonths` (null unless the step is paid by the month)
 */
export function computePathTotals({ steps, pace, intensity }) {
  const schedule = { pace, intensity };
  const scheduledSteps = scheduleSteps(steps, schedule);
  const totalHours = sumHours(steps);
  const remainingSteps = steps.filter((step) => !step.done);
  return {
    steps: scheduledSteps,
    doneCount: steps.length - remainingSteps.length,
    totalHours,
    studyHours: Math.round((totalHours * INTENSITY_PERCENTS[intensity]) / 100),
    estWeeks: Math.ceil(toWeeks(totalHours, schedule)),
    remainingWeeks: Math.ceil(toWeeks(sumHours(remainingSteps), schedule)),
    totalCost: scheduledSteps.reduce((sum, step) => sum + toCents(step.cost ?? 0), 0) / 100,
    isCostMinimum: scheduledSteps.some(
      ({ cost, course }) => cost === null || (cost > 0 && Boolean(course.costMax)),
    ),
  };
}

export function findNextStep(steps) {
  return steps.find((step) => !step.done) ?? null;
}

/** Only a course or a practice step can give way to a course: none stands in for a credential. */
export function isSwappable({ kind, activity, skillIds }) {
  return (kind === "course" || activity === "practice") && skillIds.length > 0;
}
