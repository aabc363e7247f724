import {
  FREE_RESUME_LIMIT,
  getEffectivePlan,
  hasPremiumAccess,
  PLAN_LIMIT_MESSAGES,
} from "@stepwell/rules/plans.js";
import { ApiError } from "../../apiError.js";
import * as model from "./plans.model.js";

function createPlanLimitError(feature) {
  return new ApiError(402, "upgrade_required", PLAN_LIMIT_MESSAGES[feature], { feature });
}

/** Usage is counted by calendar month in UTC, as "YYYY-MM". */
function getUsageMonth(clock) {
  return clock.now().toISOString().slice(0, "YYYY-MM".length);
}

/** Returns `user` with `plan` set to the plan in force now. */
export async function resolvePlan({ clock }, user) {
  return { ...user, plan: getEffectivePlan(user, clock.now()) };
}

export function setPlan({ database }, userId, { plan, planExpiresAt = null }) {
  return model.updatePlan(database, userId, { plan, planExpiresAt });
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
