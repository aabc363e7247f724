import fc from "fast-check";
import { expect, test } from "vitest";
import { getYearlySavingPercent, selectOffers } from "../offers.js";

const OFFERS = [
  { id: "yearly", period: "year", hasTrial: false },
  { id: "yearly-trial", period: "year", hasTrial: true },
  { id: "monthly-trial", period: "month", hasTrial: true },
  { id: "monthly", period: "month", hasTrial: false },
];

test.each([
  [true, ["monthly-trial", "yearly-trial"]],
  [false, ["monthly", "yearly"]],
])("with isTrialAvailable %s the offers are %j", (isTrialAvailable, expectedIds) => {
  expect(selectOffers(OFFERS, isTrialAvailable).map(({ id }) => id)).toEqual(expectedIds);
});

test("a used trial is never promised again, whatever the store lists", () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(OFFERS), (offers) => {
      expect(selectOffers(offers, false).filter(({ hasTrial }) => hasTrial)).toEqual([]);
    }),
  );
});

test.each([
  [10, 60, 50],
  [9.99, 59.99, 49],
  [10, 130, 0],
])("%d a month against %d a year saves %i%%", (monthlyPrice, yearlyPrice, expectedPercent) => {
  const offers = [
    { period: "month", price: monthlyPrice },
    { period: "year", price: yearlyPrice },
  ];

  expect(getYearlySavingPercent(offers)).toBe(expectedPercent);
});

test("a yearly offer alone claims no saving", () => {
  expect(getYearlySavingPercent([{ period: "year", price: 60 }])).toBe(0);
});
