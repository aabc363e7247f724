import fc from "fast-check";
import { expect, test } from "vitest";
import { computeCoverage, listFinishedSkills } from "../pathCoverage.js";
import { computePathTotals, INTENSITY_PERCENTS, MAX_PACE, MIN_PACE } from "../paths.js";

const MONTHLY_COURSE = { providerId: "monthly", pricing: "subscription", cost: 49 };

const buildStep = (hours, course = null) => ({ hours, course });
const computeTotals = (steps, schedule) =>
  computePathTotals({ steps, pace: 10, intensity: "standard", ...schedule });
const listCosts = (steps) => computeTotals(steps).steps.map((step) => step.cost);

const courseArbitrary = fc.record({
  providerId: fc.constantFrom("first", "second"),
  pricing: fc.constantFrom("subscription", "one-time"),
  cost: fc.option(fc.nat(30_000).map((cents) => cents / 100)),
});
const pathArbitrary = fc.record({
  steps: fc.array(
    fc.record({ hours: fc.integer({ min: 1, max: 200 }), course: fc.option(courseArbitrary) }),
  ),
  pace: fc.integer({ min: MIN_PACE, max: MAX_PACE }),
  intensity: fc.constantFrom(...Object.keys(INTENSITY_PERCENTS)),
});

test.each([
  ["light", 96, 10],
  ["standard", 120, 12],
  ["intense", 144, 15],
])("120 hours at %s intensity are %i hours over %i weeks", (intensity, studyHours, estWeeks) => {
  expect(computeTotals([buildStep(120)], { intensity })).toMatchObject({
    totalHours: 120,
    studyHours,
    estWeeks,
  });
});

test("steps that fit in one month share its price", () => {
  const steps = [buildStep(20, MONTHLY_COURSE), buildStep(5), buildStep(15, MONTHLY_COURSE)];

  expect(listCosts(steps)).toEqual([49, 0, 0]);
});

test("a subscription is not paid for the months between its steps", () => {
  const steps = [buildStep(10, MONTHLY_COURSE), buildStep(200), buildStep(10, MONTHLY_COURSE)];

  expect(listCosts(steps)).toEqual([49, 0, 49]);
});

test("a subscription that the user holds costs nothing", () => {
  expect(listCosts([buildStep(90, { ...MONTHLY_COURSE, isIncluded: true })])).toEqual([0]);
});

test.each([
  ["an unknown price", { pricing: "unknown", cost: null }],
  ["a price range", { pricing: "one-time", cost: 20, costMax: 200 }],
])("%s makes the total a minimum", (_price, course) => {
  expect(computeTotals([buildStep(5, course)]).isCostMinimum).toBe(true);
});

test("finished steps shorten the remaining weeks, not the total", () => {
  const steps = [{ ...buildStep(50), done: true }, buildStep(70)];

  expect(computeTotals(steps)).toMatchObject({ estWeeks: 12, remainingWeeks: 7 });
});

test("the steps' costs add up to the total, to the cent", () => {
  fc.assert(
    fc.property(pathArbitrary, (path) => {
      const { steps, totalCost } = computePathTotals(path);
      const sum = steps.reduce((total, step) => total + (step.cost ?? 0), 0);
      expect(totalCost).toBe(Number(sum.toFixed(2)));
    }),
  );
});

test("the steps' weeks run without a break from the first week to the last", () => {
  fc.assert(
    fc.property(pathArbitrary, (path) => {
      const { steps, estWeeks } = computePathTotals(path);
      let previousEndWeek = 0;
      for (const { startWeek, endWeek } of steps) {
        expect([previousEndWeek, previousEndWeek + 1]).toContain(startWeek);
        previousEndWeek = endWeek;
      }
      expect(previousEndWeek).toBe(estWeeks);
    }),
  );
});

const buildGap = (skillId, estHours) => ({ anyOf: [{ skillId, level: 0 }], estHours });

test.each([
  [[], "omitted"],
  [[{ hours: 5, skillIds: ["sql"] }], "partial"],
  [[{ hours: 70, skillIds: ["sql"] }], "covered"],
])("steps %j leave a 90-hour gap %s", (steps, coverage) => {
  expect(computeCoverage({ gaps: [buildGap("sql", 90)], steps })).toMatchObject([{ coverage }]);
});

test("a step for two gaps doesn't count its hours twice", () => {
  const gaps = [buildGap("sql", 60), buildGap("python", 30)];
  const steps = [{ hours: 30, skillIds: ["sql", "python"] }];

  expect(computeCoverage({ gaps, steps }).map((gap) => gap.plannedHours)).toEqual([20, 10]);
});

test("a skill is finished only when it has steps and all are done", () => {
  const gaps = [buildGap("sql", 60), buildGap("python", 30), buildGap("excel", 30)];
  const steps = [
    { id: "course", skillIds: ["sql", "python"], done: true },
    { id: "project", skillIds: ["python"], done: false },
  ];

  expect(listFinishedSkills({ gaps, steps })).toMatchObject([
    { skillId: "sql", lastStepId: "course" },
  ]);
});
