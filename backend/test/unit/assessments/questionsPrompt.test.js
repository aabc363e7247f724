import fs from "node:fs";
import path from "node:path";
import { describe, expect, test } from "vitest";
import { z } from "zod";
import { buildReply } from "../../../../dev/languageModel/replies/assessmentQuestions.js";
import { questionsPrompt } from "../../../src/modules/assessments/assessments.prompts.js";
import { loadTaxonomy } from "../../../src/reading/skills/taxonomy.js";

const QUESTIONS_DIRECTORY = new URL("../../../../dev/languageModel/questions/", import.meta.url);
const replySchema = questionsPrompt.buildSchema();

describe("the reply schema", () => {
  const [first, ...others] = buildReply({ id: "sql" }).questions;
  const replaceFirst = (changes) => [{ ...first, ...changes }, ...others];

  test.each([
    ["nine questions", others],
    ["a repeated question", replaceFirst({ question: others[0].question.toUpperCase() })],
    ["three options", replaceFirst({ wrongAnswers: ["WHERE", "LIMIT"] })],
    ["a repeated option", replaceFirst({ wrongAnswers: ["having.", "WHERE", "LIMIT"] })],
    ["an option that depends on the order", replaceFirst({ correctAnswer: "All of the above" })],
  ])("refuses %s", (_description, questions) => {
    expect(replySchema.safeParse({ questions }).success).toBe(false);
  });

  test("asks the model for exactly ten questions", () => {
    expect(z.toJSONSchema(replySchema).properties.questions).toMatchObject({
      minItems: 10,
      maxItems: 10,
    });
  });
});

describe("the stand-in model", () => {
  const taxonomy = loadTaxonomy();
  const skillIds = fs.readdirSync(QUESTIONS_DIRECTORY).map((fileName) => path.parse(fileName).name);

  test.each(skillIds)("has a valid test for the taxonomy's %s", (skillId) => {
    expect(replySchema.safeParse(buildReply(taxonomy.skills.get(skillId))).error).toBeUndefined();
  });

  test("labels every question as a sample for any other skill", () => {
    const { questions } = replySchema.parse(buildReply({ id: "beekeeping", name: "Beekeeping" }));
    expect(questions).toMatchObject(
      Array(10).fill({ question: expect.stringMatching(/^Sample question/) }),
    );
  });
});
