import { describe, expect, test } from "vitest";
import { splitIntoLines } from "../../../src/reading/posting/text/lines.js";
import { splitSentences } from "../../../src/reading/posting/text/sentences.js";
import { taxonomy } from "./support.js";

function listLines(text) {
  return splitIntoLines(text, taxonomy).map((line) => line.text);
}

describe("splitIntoLines", () => {
  test.each(["- ", "• ", "* ", "3. ", "✅ ", "\uf0b7\t"])("removes the bullet %j", (bullet) => {
    expect(listLines(`${bullet}Count the stock`)).toEqual(["Count the stock"]);
  });

  test("joins a line that was wrapped mid-sentence", () => {
    const lines = ["Comfortable building weekly reports in Tableau, Looker or", "Power BI."];
    expect(listLines(lines.join("\n"))).toEqual([lines.join(" ")]);
  });

  test.each([
    [["Requirements", "Good telephone manner", "Ability to type"]],
    [["Count the stock.", "Order what is missing."]],
    [["Knows Excel", "Strong writer"]],
    [["Pastry Cook", "LOCATION: Leeds"]],
    [["Tidy and punctual", "3+ years in retail"]],
  ])("restores the dropped breaks of %j", (lines) => {
    expect(listLines(lines.join(""))).toEqual(lines);
  });

  test("keeps mixed-case names whole in a line that lost its breaks", () => {
    const lines = ["Uses JavaScript, QuickBooks and ASP.Net daily", "Ability to learn"];
    expect(listLines(lines.join(""))).toEqual(lines);
  });

  test("keeps an unknown mixed-case name whole in an intact line", () => {
    expect(listLines("Experience with HarborPlan")).toEqual(["Experience with HarborPlan"]);
  });

  test("restores breaks that became spaces", () => {
    const lines = [
      "Responsibilities",
      "Prepare the weekly rota for three busy branches",
      "Minimum Qualifications",
      "Experience with rota software and payroll exports",
      "Bachelor’s Degree in any subject",
      "What Sets You Apart",
      "Familiarity with Sage",
    ];
    expect(listLines(lines.join(" "))).toEqual(lines);
  });

  test("splits at bullets inside a line", () => {
    expect(listLines("Duties:· Open the shop· Count the till")).toEqual([
      "Duties:",
      "Open the shop",
      "Count the till",
    ]);
  });
});

test("splitSentences does not split at an abbreviation", () => {
  const sentences = ["A B.S. Degree and a language, e.g. Python.", "SQL is a plus."];
  expect(splitSentences(sentences.join(" "))).toEqual(sentences);
});
