import { expect, test } from "vitest";
import { readSample } from "../../../../dev/samples/samples.js";
import { selectTruthfulSuggestions } from "../../../src/modules/coach/rewriteVerification.js";
import { loadTaxonomy } from "../../../src/reading/skills/taxonomy.js";

const BEFORE = "Write PostgreSQL queries behind the weekly trading reports for 140 stores";
const OPTIONS = {
  record: {
    resumeText: readSample("resumes", "analyst"),
    skills: [{ skillId: "sql", name: "SQL" }],
  },
  jobTerms: ["Target", "Chartwise"],
  taxonomy: loadTaxonomy(),
};

function isKept(after) {
  return selectTruthfulSuggestions([{ before: BEFORE, after }], OPTIONS).length === 1;
}

test.each([
  "Develop the SQL queries that power weekly trading reports across 140 stores.",
  "Spearheaded weekly trading reports for 140 Example Retail Group stores, using PostgreSQL",
  "Author PostgreSQL queries. Deliver weekly trading reports to 140 stores",
])("keeps %s", (after) => {
  expect(isKept(after)).toBe(true);
});

test.each([
  ["a number", "Write queries for 140 stores, saving 30 hours"],
  ["a unit", "Write queries that lifted trading by 140%"],
  ["a number from another line", "Write queries for 60,000 stores"],
  ["a number in words", "Write queries for hundreds of stores"],
  ["a multiple", "Doubled the speed of queries for 140 stores"],
  ["an employer", "Write queries for 140 Walmart stores"],
  ["an employer as the first word", "Walmart stores rely on these queries"],
  ["an employer made of the resume's words", "Write queries for Example Economics Group"],
  ["the job's employer", "Target stores rely on these queries"],
  ["a tool", "Write queries behind Tableau reports for 140 stores"],
  ["a skill in lower case", "Write queries and apply machine learning for 140 stores"],
  ["a required skill that the taxonomy lacks", "Write chartwise queries for 140 stores"],
])("drops a suggestion that adds %s", (_description, after) => {
  expect(isKept(after)).toBe(false);
});
