import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { buildEvidence } from "../../../src/reading/evidence.js";

function quoteSql(textBefore, textAfter) {
  const start = textBefore.length;
  return buildEvidence(`${textBefore}SQL${textAfter}`, { start, end: start + "SQL".length });
}

describe("buildEvidence", () => {
  const longText = " reports ".repeat(60);

  it("quotes the trimmed line that holds the range", () => {
    expect(quoteSql("First\n  Wrote ", " daily \nLast")).toEqual({
      text: "Wrote SQL daily",
      start: 6,
      end: 9,
    });
  });

  it("limits a quote to 240 characters", () => {
    expect(quoteSql(longText, longText).text.length).toBeLessThanOrEqual(240);
  });

  it("cuts a long line between words", () => {
    expect(quoteSql(longText, longText).text).toMatch(/^reports .* reports$/);
  });

  it("highlights the range's own text in any surroundings", () => {
    const surroundings = fc.string({
      unit: fc.constantFrom(..."abc  "),
      maxLength: 400,
      size: "max",
    });
    fc.assert(
      fc.property(surroundings, surroundings, (textBefore, textAfter) => {
        const { text, start, end } = quoteSql(textBefore, textAfter);
        expect(text.slice(start, end)).toBe("SQL");
      }),
    );
  });
});
