import { describe, expect, it } from "vitest";
import { findMentions, findSkillIds } from "./fixtures.js";

describe("names and aliases", () => {
  it.each([
    ["C++", "c-plus-plus"],
    ["C#", "c-sharp"],
    [".NET", "dotnet"],
    ["ASP.NET", "asp-net"],
    ["Node.js", "node-js"],
    ["A/B testing", "a-b-testing"],
    ["P&L", "p-and-l-management"],
  ])("reads the punctuation in %s", (text, expectedId) => {
    expect(findSkillIds(text)).toEqual([expectedId]);
  });

  it.each([
    ["BANK RECONCILIATIONS", "bank-reconciliation"],
    ["data visualisation", "data-visualization"],
    ["financial modelling", "financial-modeling"],
    ["trouble-shooting", "troubleshooting"],
    ["Java Script", "javascript"],
    ["administration of medications", "medication-administration"],
  ])("matches the variant %s", (text, expectedId) => {
    expect(findSkillIds(text)).toEqual([expectedId]);
  });

  it("reports the offsets and type of a match", () => {
    expect(findMentions("Tuned Postgres daily")).toEqual([
      { skillId: "postgresql", start: 6, end: 14, matchType: "alias", isNegated: false },
    ]);
  });

  it("prefers the longest term", () => {
    expect(findSkillIds("SQL Server")).toEqual(["sql-server"]);
  });

  it("does not stem accounts to accounting, or market to marketing", () => {
    expect(findSkillIds("accounts, market", { isList: true })).toEqual([]);
  });

  it.each(["our project. Management agreed", "our project.Management agreed"])(
    "does not match across the sentence break in %j",
    (text) => {
      expect(findSkillIds(text)).toEqual([]);
    },
  );

  it("does not start a term inside a hyphenated word", () => {
    expect(findSkillIds("cutting-edge AI")).not.toContain("edge-ai");
  });

  it.each(["tree sap", "it supports growth"])(
    "needs capitals for the abbreviation in %j",
    (text) => {
      expect(findSkillIds(text)).toEqual([]);
    },
  );

  it("skips URLs and e-mail addresses", () => {
    expect(findSkillIds("python@example.com https://example.com/sql github.com/java")).toEqual([]);
  });

  it.each(["Harbor Accounting LLC", "Trusted by customers like Datadog and Salesforce"])(
    "skips the organisations in %j",
    (text) => {
      expect(findSkillIds(text)).toEqual([]);
    },
  );
});

describe("verb phrases", () => {
  it.each([
    ["Reconciled 40 vendor accounts", "account-reconciliation"],
    ["Led a team of six", "team-leadership"],
    ["Hired, trained and supervised staff", "staff-training"],
    ["Managed schedules and budgets", "budget-management"],
  ])("matches %j", (text, expectedId) => {
    expect(findSkillIds(text)).toContain(expectedId);
  });

  it.each([
    "Led demos for the team",
    "Led team lunches",
    "Led the demo. Teams liked it",
    "Led demos and visited teams",
  ])("needs the verb's own object, which %j lacks", (text) => {
    expect(findSkillIds(text)).not.toContain("team-leadership");
  });
});

describe("coordination", () => {
  it.each([
    ["unit and integration testing", ["unit-testing", "integration-testing"]],
    ["accounts payable/receivable", ["accounts-payable", "accounts-receivable"]],
    ["MIG and TIG welding", ["mig-welding", "tig-welding"]],
  ])("finds both skills in %j", (text, expectedIds) => {
    expect(findSkillIds(text)).toEqual(expectedIds);
  });

  it("builds no term from coordinated verbs", () => {
    expect(findSkillIds("managed and took care")).not.toContain("managed-care");
  });
});

describe("negation", () => {
  function findNegatedIds(text) {
    return findMentions(text)
      .filter((mention) => mention.isNegated)
      .map((mention) => mention.skillId);
  }

  it.each([
    "No experience with Python",
    "I have never used Python",
    "No prior Python experience needed",
    "Python is not required",
    "Not familiar with Python, but strong in SQL",
  ])("negates only Python in %j", (text) => {
    expect(findNegatedIds(text)).toEqual(["python"]);
  });

  it.each([
    "Including but not limited to experience with Python",
    "Python is not required, but preferred",
    "Moved to Python with no downtime",
  ])("negates nothing in %j", (text) => {
    expect(findNegatedIds(text)).toEqual([]);
  });
});
