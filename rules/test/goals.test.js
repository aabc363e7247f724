import fc from "fast-check";
import { expect, test } from "vitest";
import { findCurrentGoal, isTargetDateAllowed } from "../goals.js";
import { getMedianPaceYears, isWithinReach, measureTrajectory, RANKS } from "../trajectories.js";

const TODAY = "2027-06-01";

test("the current goal is the active one that is due next", () => {
  const goals = [
    { status: "active", targetDate: "2029-01-01" },
    { status: "active", targetDate: "2027-01-01" },
    { status: "dropped", targetDate: "2027-07-01" },
    { status: "active", targetDate: "2027-09-01" },
  ];

  expect(findCurrentGoal(goals, TODAY).targetDate).toBe("2027-09-01");
});

test("an overdue goal may keep its date", () => {
  expect(isTargetDateAllowed("2027-01-01", { today: TODAY, savedDate: "2027-01-01" })).toBe(true);
});

test.each([
  ["2028-12-01", true],
  ["2028-11-30", false],
])("18 months from June 2027 reach %s: %s", (targetDate, expected) => {
  const trajectory = { createdAt: "2027-06-15T12:00:00Z", totalYears: 1.5 };

  expect(isWithinReach(trajectory, targetDate)).toBe(expected);
});

test("the median pace keeps a sideways move's predicted years", () => {
  const steps = [
    { years: 1, medianYears: null },
    { years: 4, medianYears: 2.25 },
  ];

  expect(getMedianPaceYears({ steps, medianYears: 2.25 })).toBe(3.25);
});

test("the benchmark does not depend on the predicted years", () => {
  const mediansByRank = Object.fromEntries(RANKS.map((rank) => [rank, { medianYears: 2 }]));
  const moveArbitrary = fc.record({ rank: fc.constantFrom(...RANKS, null), years: fc.nat(15) });
  fc.assert(
    fc.property(fc.array(moveArbitrary), (moves) => {
      const slowerMoves = moves.map((move) => ({ ...move, years: move.years + 1 }));
      expect(measureTrajectory(slowerMoves, "entry", mediansByRank).medianYears).toBe(
        measureTrajectory(moves, "entry", mediansByRank).medianYears,
      );
    }),
  );
});

test.each([
  ["senior", "senior"],
  ["senior", "entry"],
  ["senior", null],
  [null, "manager"],
])("a move from %s to %s has no benchmark", (startRank, rank) => {
  const trajectory = measureTrajectory([{ rank, years: 1 }], startRank, {
    senior: { medianYears: 2 },
  });

  expect(trajectory.medianYears).toBeNull();
});
