import fc from "fast-check";
import { afterEach, describe, expect, test, vi } from "vitest";
import { computeStreaks, getActiveStreak } from "../progress.js";

function formatDay(dayOfYear) {
  return new Date(Date.UTC(2028, 0, dayOfYear)).toISOString().slice(0, 10);
}

afterEach(() => vi.unstubAllEnvs());

describe("computeStreaks", () => {
  test("is zero with no learning", () => {
    expect(computeStreaks([])).toEqual({ streakCurrent: 0, streakBest: 0, lastLearnDate: null });
  });

  test("restarts at 1 after a skipped day, and keeps the best", () => {
    expect(computeStreaks(["2027-12-31", "2028-01-01", "2028-01-03"])).toMatchObject({
      streakCurrent: 1,
      streakBest: 2,
    });
  });

  test.each(["America/New_York", "America/Santiago", "Australia/Lord_Howe", "Pacific/Kiritimati"])(
    "holds through a leap year with its clock changes in %s",
    (timeZone) => {
      vi.stubEnv("TZ", timeZone);
      const dates = Array.from({ length: 366 }, (_value, index) => formatDay(index + 1));
      expect(computeStreaks(dates).streakCurrent).toBe(366);
    },
  );

  test("ignores the order and repetition of dates", () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 20 }).map(formatDay)), (dates) => {
        expect(computeStreaks([...dates, ...dates])).toEqual(computeStreaks(dates.toSorted()));
      }),
    );
  });
});

test.each([
  ["2028-03-09", 4],
  ["2028-03-10", 4],
  ["2028-03-11", 4],
  ["2028-03-12", 0],
])("a streak of 4 that ended on 10 March shows, on %s, %i", (today, expectedStreak) => {
  expect(getActiveStreak({ streakCurrent: 4, lastLearnDate: "2028-03-10" }, today)).toBe(
    expectedStreak,
  );
});
