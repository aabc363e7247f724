import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { analyseGap } from "../analysis.js";
import { estimateGapHours, getGapStatus } from "../gapFormulas.js";

/** Builds the input of `analyseGap` from rows of `{ level, minLevel, importance }`. */
function buildInput(rows) {
  return {
    requirements: rows.map(({ minLevel, importance }, index) => ({
      id: `row-${index}`,
      anyOf: [{ skillId: `skill-${index}`, name: `Skill ${index}` }],
      minLevel,
      importance,
    })),
    levels: Object.fromEntries(rows.map(({ level }, index) => [`skill-${index}`, level])),
  };
}

const analyseRows = (rows) => analyseGap(buildInput(rows));

const rowsArbitrary = fc.array(
  fc.record({
    level: fc.integer({ min: 0, max: 100 }),
    minLevel: fc.integer({ min: 1, max: 100 }),
    importance: fc.integer({ min: 1, max: 3 }),
  }),
  { minLength: 1, maxLength: 30 },
);

describe("formulas", () => {
  test.each([
    [60, 60, "have"],
    [59, 60, "partial"],
    [24, 60, "partial"],
    [23, 60, "missing"],
  ])("level %i against %i is %s", (level, minLevel, expectedStatus) => {
    expect(getGapStatus(level, minLevel)).toBe(expectedStatus);
  });

  test("partial starts exactly at 40% of every required level", () => {
    for (let minLevel = 2; minLevel <= 100; minLevel += 1) {
      const boundary = Math.ceil((minLevel * 2) / 5);
      const statuses = [boundary - 1, boundary].map((level) => getGapStatus(level, minLevel));
      expect(statuses).toEqual(["missing", "partial"]);
    }
  });

  test.each([
    [0, 60, 90],
    [35, 60, 38],
    [59, 60, 5],
    [60, 60, 0],
  ])("level %i against %i takes %i hours", (level, minLevel, expectedHours) => {
    expect(estimateGapHours(level, minLevel)).toBe(expectedHours);
  });

  test("readiness weighs each skill by importance and ignores surplus", () => {
    const { readiness } = analyseRows([
      { level: 90, minLevel: 60, importance: 3 },
      { level: 30, minLevel: 60, importance: 2 },
      { level: 0, minLevel: 40, importance: 1 },
    ]);

    expect(readiness).toBe(67);
  });

  test("no requirements give no readiness", () => {
    expect(analyseRows([]).readiness).toBeNull();
  });
});

describe("the result", () => {
  test("an any-of group is met by the user's best skill in it", () => {
    const anyOf = [
      { skillId: "tableau", name: "Tableau" },
      { skillId: "power-bi", name: "Power BI" },
    ];

    const { items } = analyseGap({
      requirements: [{ anyOf, importance: 3, minLevel: 60 }],
      levels: { tableau: 10, "power-bi": 70 },
    });

    expect(items).toMatchObject([
      { name: "Tableau or Power BI", skillId: "power-bi", status: "have" },
    ]);
  });

  test("gaps come first, the most important at the top", () => {
    const { items } = analyseRows([
      { level: 80, minLevel: 60, importance: 3 },
      { level: 0, minLevel: 60, importance: 1 },
      { level: 40, minLevel: 60, importance: 3 },
      { level: 0, minLevel: 60, importance: 3 },
    ]);

    expect(items.map(({ id }) => id)).toEqual(["row-3", "row-2", "row-1", "row-0"]);
  });

  test("priorities are the three gaps with the most readiness per hour", () => {
    const { priorities } = analyseRows([
      { level: 0, minLevel: 80, importance: 1 },
      { level: 0, minLevel: 40, importance: 2 },
      { level: 0, minLevel: 40, importance: 3 },
      { level: 0, minLevel: 90, importance: 3 },
    ]);

    expect(priorities).toEqual({
      itemIds: ["row-2", "row-1", "row-3"],
      hours: 255,
      readinessIfClosed: 89,
    });
  });
});

describe("properties", () => {
  test("readiness stays within 0 to 100", () => {
    fc.assert(
      fc.property(rowsArbitrary, (rows) => {
        const { readiness } = analyseRows(rows);
        expect(readiness).toBeGreaterThanOrEqual(0);
        expect(readiness).toBeLessThanOrEqual(100);
      }),
    );
  });

  test("readiness never falls when a level rises", () => {
    fc.assert(
      fc.property(rowsArbitrary, fc.integer({ min: 1, max: 100 }), (rows, increase) => {
        const raisedRows = rows.with(0, {
          ...rows[0],
          level: Math.min(100, rows[0].level + increase),
        });
        expect(analyseRows(raisedRows).readiness).toBeGreaterThanOrEqual(
          analyseRows(rows).readiness,
        );
      }),
    );
  });

  test("readiness doesn't depend on the order of requirements", () => {
    fc.assert(
      fc.property(rowsArbitrary, (rows) => {
        expect(analyseRows(rows.toReversed()).readiness).toBe(analyseRows(rows).readiness);
      }),
    );
  });

  test("the same input gives the same result", () => {
    fc.assert(
      fc.property(rowsArbitrary, (rows) => {
        const input = buildInput(rows);
        expect(analyseGap(input)).toEqual(analyseGap(input));
      }),
    );
  });
});
