import { MAX_POSTING_LENGTH } from "@stepwell/rules/limits.js";
import { describe, expect, test } from "vitest";
import { readPosting } from "../../../src/reading/posting/readPosting.js";
import { listNames, readText, taxonomy } from "./support.js";

const RESUME = `Dana Example
Work Experience
Payroll Clerk, Larkfield Foods, March 2019 - Present
Processed payroll for 200 staff
Prepared quarterly tax filings
Skills
Excel, ADP`;

const RECIPE = `Banana bread
Ingredients
Three ripe bananas, two cups of flour, one egg
Method
Mash the bananas, mix in the rest and bake for an hour.`;

const SPANISH_POSTING = `Contador
Buscamos una persona con experiencia en la preparación de los estados financieros de la empresa y
con ganas de trabajar en un equipo que crece. Se ofrece un contrato para todo el año.`;

describe("title", () => {
  test.each([
    ["Payroll Clerk\nMust know Excel", "Payroll Clerk"],
    ["Larkfield Foods\nPayroll Specialist\nMust know Excel", "Payroll Specialist"],
    ["Location: Leeds\nJob Title: Cheese Grader\nMust know Excel", "Cheese Grader"],
    ["We are seeking a careful Staff Accountant to join us.", "Staff Accountant"],
    ["Need a welder who knows TIG", "Welder"],
    ["Barista at Larkfield (m/f/d)\nAbout Larkfield\nApply today", "Barista"],
    ["Must know Excel", null],
  ])("of %j is %j", (text, title) => {
    expect(readText(text).title).toBe(title);
  });

  test("is the given one when there is one", () => {
    const posting = { text: "Payroll Clerk\nMust know Excel", title: "Accountant" };
    expect(readPosting(posting, taxonomy)).toMatchObject({
      title: "Accountant",
      roleId: "accountant",
    });
  });
});

describe("employer", () => {
  test.each([
    ["About Larkfield Foods", "Larkfield Foods"],
    ["Larkfield Foods, Inc. is hiring.", "Larkfield Foods"],
    ["At Larkfield, we make cheese.", "Larkfield"],
    ["Larkfield Foods, Dayton, OH", "Larkfield Foods"],
    ["San Diego, CA", null],
    ["About The Role", null],
  ])("in %j is %j", (line, employer) => {
    expect(readText(`Payroll Clerk\n${line}`).employer).toBe(employer);
  });
});

describe("accepted text", () => {
  test("reads a short typed note", () => {
    const { title, requirements } = readText("Data Analyst. Must know SQL and Python");
    expect([title, ...listNames(requirements)]).toEqual(["Data Analyst", "SQL", "Python"]);
  });

  test("gives no requirements for a posting that names no skill", () => {
    expect(readText("Summer Intern\nWe are hiring. Apply by May.").requirements).toEqual([]);
  });

  test("reads the English half of a bilingual posting", () => {
    const englishHalf = "Requirements\nYou must have experience with Excel for this role.\n".repeat(
      60,
    );
    const { requirements } = readText(`${SPANISH_POSTING}\n`.repeat(20) + englishHalf);
    expect(listNames(requirements)).toEqual(["Excel"]);
  });
});

describe("refused text", () => {
  test.each([
    ["a resume", RESUME, "resume_as_posting"],
    ["a recipe", RECIPE, "not_a_posting"],
    [
      "a cover letter",
      "I am writing to apply for the analyst position. I know SQL.",
      "not_a_posting",
    ],
    ["blank text", " \n ", "not_a_posting"],
    ["another language", SPANISH_POSTING, "not_english"],
    ["too many characters", "x".repeat(MAX_POSTING_LENGTH + 1), "posting_too_long"],
    ["too many lines", "SQL\n".repeat(3000), "posting_too_long"],
  ])("refuses %s", (_name, text, code) => {
    expect(() => readText(text)).toThrow(expect.objectContaining({ name: "ReadingError", code }));
  });
});
