import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { findSkillSpans } from "../../../src/reading/skills/tagger/skillSpans.js";
import { tokenizeText } from "../../../src/reading/skills/tokens.js";
import { findUnknownTerms } from "../../../src/reading/skills/unknownTerms.js";
import { findMentions, findSkillIds, taxonomy } from "./fixtures.js";

const word = fc.oneof(
  fc.constantFrom(
    ..."Go R C++ SQL Server Chartwise unit integration testing accounts payable".split(" "),
  ),
  fc.constantFrom(..."and or no not required experience with led team clients like".split(" ")),
  fc.string({ unit: "grapheme", maxLength: 4 }),
);
const separator = fc.constantFrom(" ", " ", " ", ", ", "/", "-", ". ", " (", ") ", "\n", "");
const arbitraryText = fc
  .array(fc.tuple(word, separator), { maxLength: 40, size: "max" })
  .map((pairs) => pairs.flat().join(""));

function assertForAnyText(assertProperty) {
  fc.assert(fc.property(arbitraryText, assertProperty), { numRuns: 300 });
}

function expectOrderedAndDisjoint(ranges, text) {
  const offsets = [0, ...ranges.flatMap(({ start, end }) => [start, end]), text.length];
  expect(offsets).toEqual(offsets.toSorted((first, second) => first - second));
}

describe("for any text", () => {
  it("a token's offsets select its text", () => {
    assertForAnyText((text) => {
      for (const token of tokenizeText(text))
        expect(text.slice(token.start, token.end)).toBe(token.text);
    });
  });

  it("mentions other than phrases are ordered and disjoint", () => {
    assertForAnyText((text) => {
      const mentions = findMentions(text).filter(({ matchType }) => matchType !== "phrase");
      expectOrderedAndDisjoint(mentions, text);
    });
  });

  it("doubling the spaces changes no skill", () => {
    assertForAnyText((text) => {
      expect(findSkillIds(text.replaceAll(" ", "  "))).toEqual(findSkillIds(text));
    });
  });

  it("an unknown term overlaps no mention", () => {
    assertForAnyText((text) => {
      const mentions = findMentions(text, { isList: true });
      for (const term of findUnknownTerms({ text, isList: true }, mentions, taxonomy)) {
        expect(mentions.filter(({ start, end }) => start < term.end && term.start < end)).toEqual(
          [],
        );
      }
    });
  });

  it("tagged spans are ordered and disjoint", () => {
    assertForAnyText((text) => expectOrderedAndDisjoint(findSkillSpans(text, taxonomy), text));
  });
});
