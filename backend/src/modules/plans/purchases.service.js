import { once } from "node:events";
import { getEffectivePlan } from "@stepwell/rules/plans.js";
import { min } from "date-fns/min";
import { ApiError, requireRecord } from "../../apiError.js";
import { runInTransaction } from "../../config/database.js";
import * as plansModel from "./plans.model.js";
import * as model from "./purchases.model.js";
import { subscriptionSchema } from "./purchases.schemas.js";
import { deriveStorePlan, getRetryTime } from "./storePlan.js";

const STORE_TIMEOUT_MS = 5000;

/** Resolves to the receipt's subscription, or to null if the store refuses it. Rejects in an outage. */
async function fetchSubscription({ purchaseVerifier, logger }, receipt) {
  const signal = AbortSignal.timeout(STORE_TIMEOUT_MS);
  try {
    const subscription = await Promise.race([
      purchaseVerifier.verifyReceipt(receipt, { signal }),
      once(signal, "abort").then(() => signal.throwIfAborted()),
    ]);
    return subscriptionSchema.nullable().parse(subscription);
  } catch (error) {
    logger.warn({ err: error }, "receipt verification failed");
    const message = "We couldn't reach the store. Please try again in a moment.";
    throw new ApiError(503, "store_unreachable", message);
  }
}

/** Sets the user's plan from the stored purchases, and returns the updated user. */
function applyPurchases(context, userId) {
  return runInTransaction(context, async ({ database, clock }) => {
    const user = requireRecord(await plansModel.lockUser(database, userId), "account");
    const now = clock.now();
    const hasGrant = user.planSource === "operator" && getEffectivePlan(user, now) !== "free";
    if (hasGrant) return user;

    const purchases = await model.listPurchases(database, userId);
    const changes =
      purchases.length > 0
        ? deriveStorePlan(purchases, user.trialEndsAt, now)
        : { planCheckAt: null };
    await plansModel.updatePlan(database, userId, changes);
    return { ...user, ...changes };
  });
}

async function storePurchase({ database, encryption }, userId, receipt, subscription) {
  const purchase = { ...subscription, userId, receiptEncrypted: encryption.encryptJson(receipt) };
  if (await model.upsertPurchase(database, purchase)) return;
  const message =
    "That purchase belongs to another Stepwell account. Sign in to that one to use it.";
  throw new ApiError(409, "purchase_in_use", message);
}

/** Verifies `receipt` with the store, binds it to the user, and returns the updated user. */
export async function redeemReceipt(context, userId, receipt) {
  if (!context.purchaseVerifier) {
    throw new ApiError(403, "purchases_unavailable", "Purchases are unavailable right now.");
  }
  const subscription = await fetchSubscription(context, receipt);
  if (!subscription) {
    throw new ApiError(422, "purchase_invalid", "The store couldn't confirm that purchase.");
  }

  const user = await runInTransaction(context, async (transaction) => {
    await storePurchase(transaction, userId, receipt, subscription);
    return applyPurchases(transaction, userId);
  });

  const now = context.clock.now();
  const plan = getEffectivePlan(user, now);
  // A second trial stays stored, so that the plan starts once the store takes its first payment.
  if (plan === "free" && subscription.isTrial && subscription.expiresAt > now) {
    const message = "You've already had your free trial. Premium starts with your first payment.";
    throw new ApiError(409, "trial_used", message);
  }
  return { ...user, plan };
}

async function refreshPurchase(context, purchase) {
  const { database, encryption, clock } = context;
  const receipt = encryption.decryptJson(purchase.receiptEncrypted);
  const subscription = await fetchSubscription(context, receipt);
  const revocation = { willRenew: false, expiresAt: min([purchase.expiresAt, clock.now()]) };
  await model.updatePurchase(database, purchase.id, subscription ?? revocation);
}

/**
 * Asks the store about the user's purchases if a check is due, and returns the updated user. In an
 * outage the stored expiry stands, and the check falls due again shortly.
 */
export async function refreshPlanIfDue(context, user) {
  const { database, clock, purchaseVerifier } = context;
  const isDue = user.planCheckAt && user.planCheckAt <= clock.now();
  if (!isDue || !purchaseVerifier) return user;

  const purchases = await model.listPurchases(database, user.id);
  const results = await Promise.allSettled(
    purchases.map((purchase) => refreshPurchase(context, purchase)),
  );
  const updatedUser = await applyPurchases(context, user.id);
  if (results.some(({ status }) => status === "rejected")) {
    await plansModel.updatePlan(database, user.id, { planCheckAt: getRetryTime(clock.now()) });
  }
  return updatedUser;
}
