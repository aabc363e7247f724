import fc from "fast-check";
import { expect, test } from "vitest";
import { splitIntoParts } from "../../../src/modules/suggestions/documentParts.js";
import { resumeSuggestionsPrompt as prompt } from "../../../src/modules/suggestions/suggestions.prompts.js";
import { countSpareCharacters } from "../../../src/services/languageModel.js";

const models = fc.record({ contextTokens: fc.integer({ min: 1500, max: 8192 }) });
const documents = fc.record({
  lines: fc.array(fc.string({ maxLength: 1500, size: "max" })),
  knownNames: fc.array(fc.string({ maxLength: 60 }), { maxLength: 300, size: "max" }),
});

function joinWithoutSpaces(lines) {
  return lines.join("").replace(/\s/g, "");
}

test("every part fits the model's context", () => {
  fc.assert(
    fc.property(models, documents, (model, document) =>
      splitIntoParts(model, prompt, document).every(
        (part) => countSpareCharacters(model, prompt, part) >= 0,
      ),
    ),
  );
});

test("the parts hold the whole document, in order", () => {
  fc.assert(
    fc.property(models, documents, (model, document) => {
      const partLines = splitIntoParts(model, prompt, document).flatMap((part) => part.lines);
      expect(joinWithoutSpaces(partLines)).toBe(joinWithoutSpaces(document.lines));
    }),
  );
});

test("a context too small for any part is reported", () => {
  const document = { lines: ["Excel"], knownNames: [] };

  expect(() => splitIntoParts({ contextTokens: 1024 }, prompt, document)).toThrow("too much text");
});
