import {
  FREE_RESUME_LIMIT,
  getEffectivePlan,
  hasPremiumAccess,
  PLAN_LIMIT_MESSAGES,
} from "@stepwell/rules/plans.js";
import { ApiError } from "../../apiError.js";
import * as model from "./plans.model.js";
import * as purchases from "./purchases.service.js";

export function createPlanLimitError(feature) {
  return new ApiError(402, "upgrade_required", PLAN_LIMIT_MESSAGES[feature], { feature });
}

/** Usage is counted by calendar month in UTC, as "YYYY-MM". */
export function getUsageMonth(clock) {
  return clock.now().toISOString().slice(0, "YYYY-MM".length);
}

/** Returns the user with `plan` set to the plan in force now. No scheduled job is involved. */
export async function resolvePlan(context, storedUser) {
  const user = await purchases.refreshPlanIfDue(context, storedUser);
  return { ...user, plan: getEffectivePlan(user, context.clock.now()) };
}

/** Sets a plan without a purchase. At `planExpiresAt` the user's purchases apply again. */
export function setPlan({ database }, userId, { plan, planExpiresAt = null }) {
  return model.updatePlan(database, userId, {
    plan,
    planExpiresAt,
    planSource: "operator",
    planRenews: false,
    planCheckAt: planExpiresAt,
  });
}

export function describePlan({ purchaseVerifier }, user) {
  const { plan, planExpiresAt, planSource, planRenews, trialEndsAt } = user;
  return {
    plan,
    planExpiresAt,
    planSource,
    planRenews,
    isTrialAvailable: trialEndsAt === null,
    canPurchase: Boolean(purchaseVerifier),
  };
}

export function assertPremium(user, feature) {
  if (!hasPremiumAccess(user.plan)) throw createPlanLimitError(feature);
}

/**
 * Throws a 402 when the user's plan allows no further resume. Call it in the transaction that adds
 * the resume: it locks the user's row, so parallel uploads are counted one after another.
 *
 * @param countResumes resolves to the number of resumes that count against the limit
 */
export async function assertResumeAllowed({ database }, user, countResumes) {
  if (hasPremiumAccess(user.plan)) return;
  await model.lockUser(database, user.id);
  if ((await countResumes()) >= FREE_RESUME_LIMIT) throw createPlanLimitError("resumes");
}

export function recordResumeUpload({ database, clock }, userId) {
  return model.incrementResumeUploads(database, userId, getUsageMonth(clock));
}
