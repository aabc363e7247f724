export const FREE_RESUME_LIMIT = 1;
export const FREE_COACH_MESSAGE_LIMIT = 5;
export const TRIAL_DAYS = 7;

/** What the user is told when the free plan stops an action, keyed by feature. */
export const PLAN_LIMIT_MESSAGES = {
  resumes: "The free plan holds one resume. Delete it to add another, or upgrade to keep several.",
  coach: "You've used this month's 5 free coach messages. They come back on the 1st.",
  insights: "Written comparisons, readiness history and shared gaps are part of Premium.",
  paths: "Learning paths are part of Premium.",
  assessments: "Skill tests are part of Premium.",
  trends: "Hiring trends and salaries are part of Premium.",
  trajectories: "Career trajectories are part of Premium.",
  rewriting: "Resume rewriting is part of Premium.",
};

/** Returns the plan in force at `now`: a stored plan past `planExpiresAt` counts as free. */
export function getEffectivePlan({ plan, planExpiresAt }, now) {
  const isExpired = planExpiresAt != null && new Date(planExpiresAt) <= now;
  return isExpired ? "free" : plan;
}

export function hasPremiumAccess(plan) {
  return plan === "trial" || plan === "premium";
}
