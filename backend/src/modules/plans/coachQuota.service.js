// The free plan's monthly coach messages. Messages sent with premium access are not counted.
import { FREE_COACH_MESSAGE_LIMIT, hasPremiumAccess } from "@stepwell/rules/plans.js";
import * as model from "./plans.model.js";
import { createPlanLimitError, getUsageMonth } from "./plans.service.js";

/** Returns the number of messages left this month, or null when the plan has no limit. */
export async function countRemainingMessages({ database, clock }, user) {
  if (hasPremiumAccess(user.plan)) return null;
  const usedCount = await model.getCoachMessageCount(database, user.id, getUsageMonth(clock));
  return FREE_COACH_MESSAGE_LIMIT - usedCount;
}

/**
 * Counts one message, or throws a 402, then calls `callback` and takes the count back if it
 * rejects. Counting first keeps parallel requests within the limit with no lock held meanwhile.
 */
export async function runWithinQuota({ database, clock }, user, callback) {
  if (hasPremiumAccess(user.plan)) return callback();

  const month = getUsageMonth(clock);
  if (!(await model.incrementCoachMessages(database, user.id, month, FREE_COACH_MESSAGE_LIMIT))) {
    throw createPlanLimitError("coach");
  }
  try {
    return await callback();
  } catch (error) {
    await model.decrementCoachMessages(database, user.id, month);
    throw error;
  }
}
