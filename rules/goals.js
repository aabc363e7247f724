export const GOAL_STATUS_LABELS = { active: "Active", achieved: "Achieved", dropped: "Dropped" };
export const PAST_DATE_MESSAGE = "Choose a date that hasn't passed";

/** A goal may keep a `savedDate` that has passed, but can't be given one. Dates are ISO strings. */
export function isTargetDateAllowed(targetDate, { today, savedDate }) {
  return targetDate >= today || targetDate === savedDate;
}

/** Returns the active goal that is due next, else the one most recently overdue, else null. */
export function findCurrentGoal(goals, today) {
  const activeGoals = goals
    .filter((goal) => goal.status === "active")
    .sort((first, second) => first.targetDate.localeCompare(second.targetDate));
  return activeGoals.find((goal) => goal.targetDate >= today) ?? activeGoals.at(-1) ?? null;
}
