import { expect, test } from "vitest";
import { applyAdviceText } from "../../../src/modules/paths/advice.js";
import { pathAdvicePrompt } from "../../../src/modules/paths/paths.prompts.js";
import { PROJECT_TEMPLATES } from "../../../src/modules/paths/planner/projectTemplates.js";
import {
  SUPERVISED_WORK,
  THEORY_SKILL_IDS,
} from "../../../src/modules/paths/planner/supervision.js";
import { planFor, taxonomy } from "./support.js";

test.each([
  ["Registered Nurse", "medication-administration"],
  ["Registered Nurse", "a skill outside the taxonomy"],
  ["Electrician", "electrical-wiring"],
  ["Electrician", "troubleshooting"],
  ["Warehouse Associate", "forklift-operation"],
])("a future %s learns %s only under supervision", (title, skillId) => {
  const { steps } = planFor({ title, skills: [skillId] });

  expect(steps).toMatchObject([{ activity: "supervised", skillIds: [skillId] }]);
});

test("the project is of the job's own field", () => {
  const { steps } = planFor({ title: "Accountant", skills: ["sql", "journal-entries"] });

  expect(steps.at(-1)).toMatchObject({
    title: "Prepare workpapers for a practice company",
    skillIds: ["journal-entries"],
  });
});

test("the model's advice is not shown on supervised work", () => {
  const { steps } = planFor({ skills: ["electrical-wiring"] });
  const reply = { steps: [{ number: 1, advice: "Rewire your kitchen." }] };

  expect(applyAdviceText(steps, steps, reply)).toEqual(steps);
});

test("a project brief with a link of the model's own fails the schema", () => {
  const input = { jobTitle: "Analyst", steps: [{ title: "Project" }], projectDraft: "A draft" };
  const reply = {
    steps: [{ number: 1, advice: "Keep it small." }],
    projectBrief: "Use the data at https://data.example.",
  };

  const { error } = pathAdvicePrompt.buildSchema(input).safeParse(reply);

  expect(error.issues).toMatchObject([{ path: ["projectBrief"] }]);
});

test("every scope names a field, category or skill of the taxonomy", () => {
  const knownScopes = new Set(
    [...taxonomy.skills.values()].flatMap(({ id, field, category }) => [
      id,
      field,
      `${field}/${category}`,
    ]),
  );
  const scopes = [...SUPERVISED_WORK, ...PROJECT_TEMPLATES].flatMap((entry) => entry.scopes);

  expect([...scopes, ...THEORY_SKILL_IDS].filter((scope) => !knownScopes.has(scope))).toEqual([]);
});
