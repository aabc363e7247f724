import { computePathTotals, DEFAULT_SCHEDULE, sumHours } from "@stepwell/rules/paths.js";
import fc from "fast-check";
import { expect, test } from "vitest";
import { buildCourse, planFor } from "./support.js";

const DATA_SKILLS = [
  "sql",
  "python",
  "pandas",
  "statistics",
  "tableau",
  "excel",
  "r",
  "dbt",
  "looker",
  "sas",
];

test("a prerequisite that the user lacks comes first, though the job doesn't name it", () => {
  const catalog = [buildCourse("Pandas", ["pandas"]), buildCourse("Python", ["python"])];

  expect(planFor({ skills: ["pandas"], catalog }).catalogTitles).toEqual(["Python", "Pandas"]);
});

test("a prerequisite that the user has is left out", () => {
  const catalog = [buildCourse("Pandas", ["pandas"]), buildCourse("Python", ["python"])];

  expect(planFor({ skills: ["pandas"], catalog, levels: { python: 40 } }).catalogTitles).toEqual([
    "Pandas",
  ]);
});

test("a course that teaches two gaps replaces one for each", () => {
  const catalog = [
    buildCourse("SQL", ["sql"]),
    buildCourse("Python", ["python"]),
    buildCourse("Both", ["sql", "python"]),
  ];

  expect(planFor({ skills: ["sql", "python"], catalog }).catalogTitles).toEqual(["Both"]);
});

test("a large gap gets a second course only of a higher level", () => {
  const catalog = [
    buildCourse("Basics", ["sql"], { matchScore: 100 }),
    buildCourse("More basics", ["sql"]),
    buildCourse("Next level", ["sql"], { level: "intermediate" }),
  ];

  expect(planFor({ skills: ["sql"], catalog }).catalogTitles).toEqual(["Basics", "Next level"]);
});

test("of two alternatives, only the one that the user has begun is taught", () => {
  const catalog = [buildCourse("Tableau", ["tableau"]), buildCourse("Power BI", ["power-bi"])];

  const plan = planFor({ skills: [["tableau", "power-bi"]], catalog, levels: { "power-bi": 20 } });

  expect(plan.catalogTitles).toEqual(["Power BI"]);
});

test("a beginner's course is not given to someone who works with the skill", () => {
  const catalog = [buildCourse("Basics", ["sql"])];

  expect(planFor({ skills: ["sql"], catalog, levels: { sql: 60 } }).catalogTitles).toEqual([]);
});

test("a general skill is not taught by another field's course", () => {
  const catalog = [buildCourse("Fixing Linux", ["troubleshooting", "linux"])];

  const plan = planFor({ title: "Electrician", skills: ["troubleshooting"], catalog });

  expect(plan.catalogTitles).toEqual([]);
});

test("a gap with no course says so and gets a practice step", () => {
  expect(planFor({ skills: ["negotiation"] }).steps[0]).toMatchObject({
    activity: "practice",
    reason: "We don't list a course in negotiation.",
  });
});

test("many long courses are cut to about half a year", () => {
  const catalog = DATA_SKILLS.map((skillId) => buildCourse(skillId, [skillId], { hours: 45 }));

  expect(sumHours(planFor({ skills: DATA_SKILLS, catalog }).steps)).toBe(220);
});

const catalogArbitrary = fc
  .array(
    fc.record({
      skillIds: fc.shuffledSubarray(DATA_SKILLS, { minLength: 1, maxLength: 3 }),
      level: fc.constantFrom("beginner", "intermediate", "advanced", null),
      hours: fc.integer({ min: 1, max: 90 }),
      providerId: fc.constantFrom("first", "second"),
      pricing: fc.constantFrom("subscription", "one-time"),
      cost: fc.option(fc.nat(120)),
    }),
    { maxLength: 30, size: "max" },
  )
  .map((entries) => entries.map((fields, index) => buildCourse(`Course ${index}`, [], fields)));
const skillsArbitrary = fc.shuffledSubarray(DATA_SKILLS, { minLength: 1 });

test("a path never exceeds the budget", () => {
  fc.assert(
    fc.property(skillsArbitrary, catalogArbitrary, fc.nat(300), (skills, catalog, budget) => {
      const { steps } = planFor({ skills, catalog, preferences: { budget } });
      const totals = computePathTotals({ steps, ...DEFAULT_SCHEDULE });
      expect(totals.totalCost).toBeLessThanOrEqual(budget);
      expect(totals.isCostMinimum).toBe(false);
    }),
  );
});

test("no course is in a path twice", () => {
  fc.assert(
    fc.property(skillsArbitrary, catalogArbitrary, (skills, catalog) => {
      const { catalogTitles } = planFor({ skills, catalog });
      expect(catalogTitles).toEqual([...new Set(catalogTitles)]);
    }),
  );
});
