import { hasPremiumAccess } from "@stepwell/rules/plans.js";
import { isEqual } from "date-fns/isEqual";
import { redeemReceipt } from "./accountApi";
import { ApiError, isTransientError } from "./apiError";

// Each function takes the handed-in `billing` service; docs/sign-in-and-billing.md describes it.

const FAILURE_MESSAGES = {
  store_failed: "The store couldn't complete that. Please try again.",
  purchase_unconfirmed: "Your purchase went through, but we couldn't confirm it yet.",
  nothing_to_restore: "We found no active subscription on this store account.",
};

function createBillingError(code) {
  return new ApiError(0, { code, message: FAILURE_MESSAGES[code] });
}

function throwStoreError() {
  throw createBillingError("store_failed");
}

/** Resolves to the updated account, or to null if the user leaves the store's checkout. */
export async function purchaseOffer(billing, offerId) {
  const purchase = await billing.purchase(offerId).catch(throwStoreError);
  if (!purchase) return null;
  return redeemReceipt(purchase.receipt).catch((error) => {
    throw isTransientError(error) ? createBillingError("purchase_unconfirmed") : error;
  });
}

/** Resolves to the updated account, or rejects with the reason that no purchase gave it a plan. */
export async function restorePurchases(billing) {
  const purchases = await billing.restore().catch(throwStoreError);
  const results = await Promise.allSettled(purchases.map(({ receipt }) => redeemReceipt(receipt)));
  const restored = results.find(({ value }) => hasPremiumAccess(value?.plan));
  if (restored) return restored.value;
  throw results.find(({ reason }) => reason)?.reason ?? createBillingError("nothing_to_restore");
}

/** Reports the store's subscription if `account` is behind it. Resolves to the account or null. */
export async function reportSubscriptionChange(billing, account) {
  const subscription = await billing.status();
  if (!subscription) return null;
  const isUpToDate =
    subscription.willRenew === account.planRenews &&
    isEqual(subscription.expiresAt, account.planExpiresAt);
  return isUpToDate ? null : redeemReceipt(subscription.receipt);
}
