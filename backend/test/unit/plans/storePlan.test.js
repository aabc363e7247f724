import { addHours } from "date-fns/addHours";
import fc from "fast-check";
import { expect, test } from "vitest";
import { deriveStorePlan } from "../../../src/modules/plans/storePlan.js";

const NOW = new Date("2027-03-10T12:00:00Z");

const timeArbitrary = fc.integer({ min: -1000, max: 1000 }).map((hours) => addHours(NOW, hours));
const purchasesArbitrary = fc.array(
  fc.record({ expiresAt: timeArbitrary, isTrial: fc.boolean(), willRenew: fc.boolean() }),
  { minLength: 1, maxLength: 4 },
);

function assertForAllPlans(checkPlan) {
  fc.assert(
    fc.property(purchasesArbitrary, fc.option(timeArbitrary), (purchases, firstTrialEndsAt) => {
      checkPlan(deriveStorePlan(purchases, firstTrialEndsAt, NOW), purchases, firstTrialEndsAt);
    }),
  );
}

test("a plan never outlasts every purchase", () => {
  assertForAllPlans(({ planExpiresAt }, purchases) => {
    expect(purchases.some(({ expiresAt }) => expiresAt >= planExpiresAt)).toBe(true);
  });
});

test("a plan covers every paid period", () => {
  assertForAllPlans(({ planExpiresAt }, purchases) => {
    const paidPurchases = purchases.filter(({ isTrial }) => !isTrial);
    expect(paidPurchases.filter(({ expiresAt }) => expiresAt > planExpiresAt)).toEqual([]);
  });
});

test("a trial ends within seven days, or with the account's first trial", () => {
  assertForAllPlans(({ plan, planExpiresAt }, _purchases, firstTrialEndsAt) => {
    fc.pre(plan === "trial");
    expect(planExpiresAt <= (firstTrialEndsAt ?? addHours(NOW, 7 * 24))).toBe(true);
  });
});

test("the next check is in the future, and at most a day away", () => {
  assertForAllPlans(({ planCheckAt }) => {
    expect(planCheckAt > NOW && planCheckAt <= addHours(NOW, 24)).toBe(true);
  });
});
