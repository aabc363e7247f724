import { randomUUID } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { TRIAL_DAYS } from "@stepwell/rules/plans.js";
import { add } from "date-fns/add";

const MONTHLY = { period: "month", price: 9.99, priceText: "$9.99" };
const YEARLY = { period: "year", price: 59.99, priceText: "$59.99" };
const DURATIONS_BY_PERIOD = { month: { months: 1 }, year: { years: 1 } };

export const OFFERS = [
  { id: "monthly", ...MONTHLY, hasTrial: false },
  { id: "monthly-trial", ...MONTHLY, hasTrial: true },
  { id: "yearly", ...YEARLY, hasTrial: false },
  { id: "yearly-trial", ...YEARLY, hasTrial: true },
];

function readSubscriptions(filePath) {
  if (!filePath || !existsSync(filePath)) return [];
  const reviveDate = (key, value) => (key === "expiresAt" ? new Date(value) : value);
  return JSON.parse(readFileSync(filePath, "utf8"), reviveDate);
}

function buildPaidPeriod({ period }, startsAt) {
  return { isTrial: false, willRenew: true, expiresAt: add(startsAt, DURATIONS_BY_PERIOD[period]) };
}

/**
 * An app store that charges nothing. It is also the backend's `purchaseVerifier`; a receipt is the
 * subscription's id.
 *
 * @param filePath where subscriptions are kept between restarts; in memory only when omitted
 */
export function createLocalStore(clock, filePath) {
  const subscriptions = readSubscriptions(filePath);

  function saveSubscriptions() {
    if (filePath) writeFileSync(filePath, JSON.stringify(subscriptions));
  }

  /** Newest first, with every renewal that has fallen due applied. */
  function listSubscriptions() {
    for (const subscription of subscriptions) {
      while (subscription.willRenew && subscription.expiresAt <= clock.now()) {
        Object.assign(subscription, buildPaidPeriod(subscription, subscription.expiresAt));
      }
    }
    return subscriptions;
  }

  function findSubscription(receipt) {
    return listSubscriptions().find(({ subscriptionId }) => subscriptionId === receipt) ?? null;
  }

  function updateSubscription(receipt, changes) {
    Object.assign(findSubscription(receipt), changes);
    saveSubscriptions();
  }

  /** Returns the receipt. `customerId` stands for the store account of one device. */
  function purchaseOffer(offerId, customerId) {
    const { period, hasTrial } = OFFERS.find(({ id }) => id === offerId);
    const now = clock.now();
    const subscriptionId = randomUUID();
    subscriptions.unshift({
      subscriptionId,
      customerId,
      period,
      isTrial: hasTrial,
      willRenew: true,
      expiresAt: add(now, hasTrial ? { hours: TRIAL_DAYS * 24 } : DURATIONS_BY_PERIOD[period]),
    });
    saveSubscriptions();
    return subscriptionId;
  }

  return {
    listSubscriptions,
    findSubscription,
    purchaseOffer,
    verifyReceipt: async (receipt) => findSubscription(receipt),
    cancelSubscription: (receipt) => updateSubscription(receipt, { willRenew: false }),
    expireSubscription: (receipt) =>
      updateSubscription(receipt, { willRenew: false, expiresAt: clock.now() }),
    renewSubscription: (receipt) =>
      updateSubscription(receipt, buildPaidPeriod(findSubscription(receipt), clock.now())),
  };
}
