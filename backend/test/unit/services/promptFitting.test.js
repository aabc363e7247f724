import fc from "fast-check";
import { expect, test } from "vitest";
import { coachReplyPrompt } from "../../../src/modules/coach/coach.prompts.js";
import { countSpareCharacters } from "../../../src/services/languageModel.js";
import { fitInput } from "../../../src/services/promptFitting.js";

const SMALL_MODEL = { contextTokens: 1000 };

test("a fitted input is within the model's context", () => {
  const listArbitrary = fc.array(fc.string(), { maxLength: 200, size: "max" });
  fc.assert(
    fc.property(fc.record({ skills: listArbitrary, goals: listArbitrary }), (input) => {
      const fittedInput = fitInput(SMALL_MODEL, coachReplyPrompt, input);
      expect(
        countSpareCharacters(SMALL_MODEL, coachReplyPrompt, fittedInput),
      ).toBeGreaterThanOrEqual(0);
    }),
  );
});

test("a long list does not crowd out a short one", () => {
  const input = { skills: Array(1000).fill("Excel 80/100"), goals: ["Nurse Manager"] };

  expect(fitInput(SMALL_MODEL, coachReplyPrompt, input).goals).toEqual(["Nurse Manager"]);
});
