import { describe, expect, test } from "vitest";
import { classifyHeading } from "../../../src/reading/posting/headings.js";
import { indexByName, listNames, readBody, readRequirements } from "./support.js";

describe("classifyHeading", () => {
  test.each([
    ["EDUCATION, EXPERIENCE AND SKILLS:", "required"],
    ["What you’ll bring", "required"],
    ["You might be a good fit if you", "required"],
    ["Preferred Qualifications", "preferred"],
    ["✨ What will make you stand out", "preferred"],
    ["Pastry Cook Responsibilities", "duties"],
    ["Physical Requirements", "excluded"],
    ["Benefits (full-time staff)", "excluded"],
    ["About the role", "summary"],
    ["About Larkfield", "company"],
  ])("reads %j as %s", (heading, kind) => {
    expect(classifyHeading(heading).kind).toBe(kind);
  });

  test.each([
    "Customer service skills",
    "Certification preferred",
    "Technical background",
    "Patient Education:",
    "Meet monthly targets",
    "You have strong SQL skills",
    "Experience with these tools:",
  ])("does not take %j for a heading", (line) => {
    expect(classifyHeading(line)).toBeNull();
  });
});

describe("text that asks for nothing", () => {
  test.each([
    ["benefits", ["What we offer", "Free financial planning and Spanish lessons"]],
    ["the company's blurb", ["About us", "Larkfield builds machine learning tools on Kubernetes."]],
    [
      "legal text without a heading",
      ["Larkfield is an equal opportunity employer. This covers recruiting and payroll."],
    ],
    ["benefits without a heading", ["Health insurance and 401(k)", "Mentoring from senior staff"]],
    ["benefits after a bonus", ["Benefits", "Bonuses", "Spanish lessons"]],
    ["the interview process", ["Interview process", "A Zoom call, then a Python exercise"]],
    ["reasons not to apply", ["This role is not for you if:", "You only want to write Java"]],
  ])("takes no skill from %s", (_name, lines) => {
    const { requirements } = readRequirements("Experience with Excel", ...lines);
    expect(listNames(requirements)).toEqual(["Excel"]);
  });

  test("takes no skill from the employer's name", () => {
    const { requirements } = readBody(
      "About Tableau",
      "Responsibilities",
      "Answer questions about Tableau in SQL",
    );
    expect(listNames(requirements)).toEqual(["SQL"]);
  });

  test("keeps the employer's product when experience with it is asked for", () => {
    const { requirements } = readBody("About Tableau", "Requirements", "Experience with Tableau");
    expect(listNames(requirements)).toEqual(["Tableau"]);
  });

  test("takes no skill from the departments that the job works with", () => {
    const { requirements } = readRequirements(
      "Experience partnering with Data Science, Accounting and Customer Success",
    );
    expect(requirements).toEqual([]);
  });

  test("keeps benefits that are the job's own duty", () => {
    const { requirements } = readBody(
      "Duties",
      "Handle benefits administration, including the 401(k)",
    );
    expect(listNames(requirements)).toContain("Benefits administration");
  });
});

describe("a posting without a requirements heading", () => {
  test("tells requirements from duties by their wording", () => {
    const { requirements } = readBody(
      "You will keep our records in Salesforce. The ideal candidate has used Excel.",
    );
    expect(indexByName(requirements, "importance")).toMatchObject({ Excel: 3, Salesforce: 2 });
  });

  test("reads a bare item as part of the list that it stands in", () => {
    const { requirements } = readBody("Experience with Excel", "QuickBooks");
    expect(indexByName(requirements, "importance")).toEqual({ Excel: 3, QuickBooks: 3 });
  });

  test("finds requirements that run on from the duties", () => {
    const { requirements } = readBody("Duties", "Open the mail", "Thorough knowledge of GAAP");
    expect(indexByName(requirements, "importance")).toEqual({ GAAP: 3 });
  });

  test("finds requirements that run on from the benefits", () => {
    const { requirements } = readBody("Benefits", "Free parking", "Must know QuickBooks");
    expect(listNames(requirements)).toEqual(["QuickBooks"]);
  });
});
