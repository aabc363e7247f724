import fc from "fast-check";
import { expect, test } from "vitest";
import { formatCoursePrice, resolveCoursePrice } from "../coursePrices.js";
import {
  findCoveredGaps,
  formatCourseHours,
  resolveCourseHours,
  resolveCourseLevel,
} from "../courses.js";
import { typedBudgetSchema } from "../schemas/courses.js";

const FREE = { pricing: "free" };
const AUDIT = { pricing: "audit-free", price: 50, priceMax: 300 };
const MONTHLY = { pricing: "subscription", price: 49 };
const RANGE = { pricing: "one-time", price: 19.99, priceMax: 199.99 };
const UNPRICED = { pricing: "one-time" };

test.each([
  ["a free provider's course", {}, FREE, "Free"],
  [
    "a course with a paid certificate",
    { pricing: "audit-free", price: 99 },
    AUDIT,
    "Free to study",
  ],
  ["a subscription's course", {}, MONTHLY, "Typically $49 a month"],
  ["a current price", { price: 24.99, asOf: "2026-01" }, RANGE, "$24.99"],
  ["an old price", { price: 10, asOf: "2020" }, RANGE, "Typically $20–$200"],
  ["a foreign price", { price: 900, currency: "INR", asOf: "2026" }, RANGE, "Typically $20–$200"],
  [
    "an exam fee",
    { kind: "certification", price: 1490, asOf: "2026" },
    UNPRICED,
    "Typically $1,490",
  ],
  ["a free provider's exam", { kind: "certification" }, FREE, "Price unknown"],
  ["a paid program beside free audits", { pricing: "one-time" }, AUDIT, "Price unknown"],
])("labels %s", (_name, listing, provider, expected) => {
  expect(formatCoursePrice(resolveCoursePrice(listing, provider))).toBe(expected);
});

test("a paid provider's listing is never free unless it says so", () => {
  const listings = fc.record(
    {
      kind: fc.constantFrom("course", "certification"),
      pricing: fc.constantFrom(null, "one-time", "subscription"),
      price: fc.option(fc.integer({ min: 1, max: 5000 })),
      currency: fc.constantFrom(null, "USD", "EUR"),
      asOf: fc.constantFrom(null, "2019", "2026-03"),
    },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(listings, fc.constantFrom(MONTHLY, RANGE, UNPRICED), (listing, provider) => {
      expect(resolveCoursePrice(listing, provider).cost).not.toBe(0);
    }),
  );
});

test.each([
  [{ hours: 5.6 }, "6 h"],
  [{ hours: 0.2 }, "1 h"],
  [{ weeks: 4 }, "about 12 h"],
  [{ kind: "course" }, "about 90 h"],
  [{ kind: "certification" }, "about 60 h"],
  [{ kind: "certification", format: "class" }, "about 8 h"],
])("the duration of %j reads %s", (listing, expected) => {
  expect(formatCourseHours(resolveCourseHours(listing, { courseFormat: "semester" }))).toBe(
    expected,
  );
});

test.each([
  [{ title: "Advanced SQL" }, "advanced"],
  [{ title: "Advanced SQL", level: "intermediate" }, "intermediate"],
  [{ title: "SQL: beginner to advanced" }, "all"],
  [{ title: "SQL" }, null],
])("the level of %j is %s", (listing, expected) => {
  expect(resolveCourseLevel({ kind: "course", ...listing })).toBe(expected);
});

test("a course covers a gap through any alternative, but not a skill that the user has", () => {
  const gap = { status: "missing", anyOf: [{ skillId: "tableau" }, { skillId: "power-bi" }] };
  const strength = { status: "have", anyOf: [{ skillId: "sql" }] };
  expect(findCoveredGaps({ skillIds: ["power-bi", "sql"] }, [gap, strength])).toEqual([gap]);
});

test.each([
  [" $1,200 ", 1200],
  ["19,99", undefined],
  ["0", undefined],
])("the typed budget %j is %j", (text, expected) => {
  expect(typedBudgetSchema.safeParse(text).data).toBe(expected);
});
