import path from "node:path";
import { describe, expect, it } from "vitest";
import { checkTaxonomy } from "../../../src/reading/skills/checkTaxonomy.js";
import { createSkill, writeContentDirectory } from "./fixtures.js";

function listProblems(linesByPath) {
  return checkTaxonomy(writeContentDirectory(linesByPath)).map(
    ({ filePath, line, message }) => `${path.basename(filePath)}:${line}: ${message}`,
  );
}

function listSkillProblems(...lines) {
  return listProblems({ "skills/trades.jsonl": lines });
}

describe("checkTaxonomy", () => {
  it("accepts valid content", () => {
    expect(
      listSkillProblems(createSkill("welding"), createSkill("brazing", { related: ["welding"] })),
    ).toEqual([]);
  });

  it("reports invalid JSON with its line, counting blank lines", () => {
    expect(listSkillProblems(createSkill("welding"), "", "{oops")).toEqual([
      expect.stringContaining("trades.jsonl:3: invalid JSON"),
    ]);
  });

  it("refuses a misspelled key", () => {
    expect(listSkillProblems(createSkill("welding", { alias: ["arc"] }))).toEqual([
      expect.stringContaining('"alias"'),
    ]);
  });

  it("refuses a duplicate id", () => {
    expect(listSkillProblems(createSkill("welding"), createSkill("welding"))).toEqual([
      'trades.jsonl:2: duplicate id "welding" (trades.jsonl:1)',
    ]);
  });

  it("refuses aliases that are equal once normalised", () => {
    const problems = listSkillProblems(
      createSkill("painting", { aliases: ["Colour-charts"] }),
      createSkill("printing", { aliases: ["color chart"] }),
    );
    expect(problems).toEqual([expect.stringContaining('clashes with "painting"')]);
  });

  it("accepts a shared term that both skills mark as ambiguous", () => {
    const sharedTerm = { aliases: ["framing"], ambiguous: ["framing"] };
    expect(
      listSkillProblems(
        createSkill("carpentry", sharedTerm),
        createSkill("photography", sharedTerm),
      ),
    ).toEqual([]);
  });

  it("refuses an ambiguous entry that is not one of the record's terms", () => {
    expect(listSkillProblems(createSkill("welding", { ambiguous: ["arc"] }))).toEqual([
      expect.stringContaining('ambiguous: "arc"'),
    ]);
  });

  it("refuses a dangling link", () => {
    const licence = { id: "cwi", name: "CWI", kind: "certification", skills: ["welding"] };
    expect(listProblems({ "certifications/trades.jsonl": [licence] })).toEqual([
      'trades.jsonl:1: skills: "welding" is not an id in skills',
    ]);
  });

  it.each(["implies", "prerequisites"])("refuses a cycle in %s", (key) => {
    const problems = listSkillProblems(
      createSkill("welding", { [key]: ["brazing"] }),
      createSkill("brazing", { [key]: ["welding"] }),
    );
    expect(problems).toEqual([`trades.jsonl:1: ${key}: cycle welding -> brazing -> welding`]);
  });

  it("refuses a file that is not named after a field", () => {
    expect(listProblems({ "skills/crafts.jsonl": [] })).toEqual([
      'crafts.jsonl:1: file name "crafts" is not a field id',
    ]);
  });
});
