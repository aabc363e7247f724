import fc from "fast-check";
import { expect, test } from "vitest";
import { resolveClaims } from "../inventory.js";

/** Builds claims from `[source, level]` pairs in the order they happened. */
function buildClaims(events) {
  return events.map(([source, level], index) => ({ source, level, claimedAt: new Date(index) }));
}

const resolveLevel = (...events) => resolveClaims(buildClaims(events)).level;

test("the newest resume gives the base level", () => {
  expect(resolveLevel(["resume", 80], ["resume", 50])).toBe(50);
});

test("a test sets the level, also downwards", () => {
  expect(resolveLevel(["certification", 70], ["assessment", 30])).toBe(30);
});

test("a new resume doesn't overwrite the user's own setting", () => {
  expect(resolveLevel(["manual", 40], ["resume", 90])).toBe(40);
});

test("a certification lifts a lower level", () => {
  expect(resolveLevel(["assessment", 30], ["certification", 70])).toBe(70);
});

test("a certification leaves a higher level", () => {
  expect(resolveLevel(["resume", 85], ["certification", 70])).toBe(85);
});

test("the result doesn't depend on the order in which claims are stored", () => {
  const source = fc.constantFrom("resume", "assessment", "certification", "manual");
  const events = fc.array(fc.tuple(source, fc.nat(100)), { minLength: 1 });
  fc.assert(
    fc.property(events.map(buildClaims), (claims) => {
      expect(resolveClaims(claims.toReversed())).toBe(resolveClaims(claims));
    }),
  );
});
