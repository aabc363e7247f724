import { describe, expect, test } from "vitest";
import { findSkill, readLines } from "../../support/resumeReading.js";

function readGraduate(title, duty = "Signed off drawings") {
  return readLines(
    "Experience",
    `${title}, Elm Partners, 2016 - Present`,
    `- ${duty}`,
    "Education",
    "BS in Civil Engineering, Elm University, 2010",
  );
}

describe("the discipline of a degree", () => {
  test("is rated by the years in a role named after the bare profession", () => {
    const skill = findSkill(readGraduate("Principal Engineer"), "Civil engineering");
    expect(skill).toMatchObject({ level: 85, reason: "10 years, current role" });
  });

  test("is among the skills used in that role", () => {
    expect(readGraduate("Principal Engineer").roles[0].skillIds).toContain("civil-engineering");
  });

  test.each([
    ["another discipline", "Sales Engineer", undefined],
    ["software work", "Principal Engineer", "Built services in Python and PostgreSQL"],
  ])("stays at the degree's level in %s", (_description, title, duty) => {
    expect(findSkill(readGraduate(title, duty), "Civil engineering").level).toBe(45);
  });
});

describe("a duty", () => {
  test.each([
    ["Worked closely with Legal and Payroll", "Payroll"],
    ["Operated office machines", "Machine operation"],
    ["Distributed training handouts", "Distributed training"],
  ])("%j does not show %s", (duty, name) => {
    expect(findSkill(readGraduate("Clerk", duty), name)).toBeUndefined();
  });

  test("shows a department's skill when it is the person's own work", () => {
    expect(findSkill(readGraduate("Clerk", "Coordinated payroll"), "Payroll")).toBeDefined();
  });
});
