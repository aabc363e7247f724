import { TRIAL_DAYS } from "@stepwell/rules/plans.js";
import { addHours } from "date-fns/addHours";
import { addMinutes } from "date-fns/addMinutes";
import { min } from "date-fns/min";

const RETRY_DELAY_MINUTES = 1;
// Bounds how long a refund, or a resubscription made outside the app, goes unnoticed.
const CHECK_INTERVAL_HOURS = 24;

export function getRetryTime(now) {
  return addMinutes(now, RETRY_DELAY_MINUTES);
}

function findTrialEnd(purchases, now) {
  const trial = purchases.find((purchase) => purchase.isTrial);
  return trial ? min([trial.expiresAt, addHours(now, TRIAL_DAYS * 24)]) : null;
}

function getEntitlement({ isTrial, expiresAt, willRenew }, trialEndsAt) {
  return {
    plan: isTrial ? "trial" : "premium",
    planExpiresAt: isTrial ? min([expiresAt, trialEndsAt]) : expiresAt,
    planRenews: willRenew,
  };
}

function getNextCheckTime(purchases, now) {
  const dueTimes = purchases.flatMap(({ expiresAt, willRenew }) => {
    if (expiresAt > now) return [expiresAt];
    // The store is still collecting the renewal's payment.
    return willRenew ? [getRetryTime(now)] : [];
  });
  return min([addHours(now, CHECK_INTERVAL_HOURS), ...dueTimes]);
}

/**
 * Returns the plan columns of a user with these `purchases` (at least one): the entitlement that
 * lasts longest, and when to ask the store again.
 *
 * @param firstTrialEndsAt the end of the account's one trial, or null; no later trial outlasts it
 */
export function deriveStorePlan(purchases, firstTrialEndsAt, now) {
  const trialEndsAt = firstTrialEndsAt ?? findTrialEnd(purchases, now);
  const [longestEntitlement] = purchases
    .map((purchase) => getEntitlement(purchase, trialEndsAt))
    .sort((first, second) => second.planExpiresAt - first.planExpiresAt);
  return {
    ...longestEntitlement,
    planSource: "store",
    planCheckAt: getNextCheckTime(purchases, now),
    trialEndsAt,
  };
}
