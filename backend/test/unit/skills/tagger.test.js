import { describe, expect, it } from "vitest";
import {
  computePairMarginals,
  sumOutPreviousLabel,
} from "../../../src/reading/skills/tagger/crf.js";
import { findSkillSpans } from "../../../src/reading/skills/tagger/skillSpans.js";
import { trainModel } from "../../../src/reading/skills/tagger/training.js";
import { taxonomy } from "./fixtures.js";

function findSpanTexts(text, model) {
  return findSkillSpans(text, taxonomy, model).map(({ start, end }) => text.slice(start, end));
}

describe("computePairMarginals", () => {
  it("gives the softmax of the weights for a single token", () => {
    const model = new Map([["bias", [1, 2, 5].map(Math.log)]]);
    const [marginals] = computePairMarginals(model, [["bias"]]).map(sumOutPreviousLabel);
    expect(marginals).toEqual([1 / 8, 2 / 8, 5 / 8].map((value) => expect.closeTo(value, 9)));
  });
});

describe("findSkillSpans", () => {
  it("finds a skill that the taxonomy lacks", () => {
    expect(findSpanTexts("You have experience with Chartwise and SQL")).toEqual([
      "Chartwise",
      "SQL",
    ]);
  });

  it("finds nothing in a line about the employer", () => {
    expect(findSpanTexts("Our office is ten minutes from the station.")).toEqual([]);
  });
});

describe("trainModel", () => {
  const sentences = Array.from({ length: 40 }, (_value, index) => ({
    text: `we need tool${index + 10} here`,
    gold: [[8, 14]],
  }));

  it("learns a context that holds for an unseen word", () => {
    expect(findSpanTexts("we need gadget7 here", trainModel(sentences, taxonomy))).toEqual([
      "gadget7",
    ]);
  });

  it("is deterministic", () => {
    expect(trainModel(sentences, taxonomy)).toEqual(trainModel(sentences, taxonomy));
  });
});
