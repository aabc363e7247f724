import { describe, expect, it } from "vitest";
import { checkTaxonomy } from "../../../src/reading/skills/checkTaxonomy.js";
import { listTerms } from "../../../src/reading/skills/names.js";
import { getImpliedSkillIds, loadTaxonomy } from "../../../src/reading/skills/taxonomy.js";
import { createSkill, findSkillIds, taxonomy, writeContentDirectory } from "./fixtures.js";

function loadSkills(...lines) {
  return loadTaxonomy(writeContentDirectory({ "skills/trades.jsonl": lines }));
}

describe("loadTaxonomy", () => {
  it("fills in the field and the omitted arrays", () => {
    const { skills } = loadSkills(createSkill("welding"));
    expect(skills.get("welding")).toMatchObject({ field: "trades", aliases: [], implies: [] });
  });

  it("makes related symmetric", () => {
    const { skills } = loadSkills(
      createSkill("welding"),
      createSkill("brazing", { related: ["welding"] }),
    );
    expect(skills.get("welding").related).toEqual(["brazing"]);
  });

  it("reads a file saved with a byte order mark and CRLF line endings", () => {
    const { skills } = loadSkills(`\uFEFF${JSON.stringify(createSkill("welding"))}\r`, "\r");
    expect([...skills.keys()]).toEqual(["welding"]);
  });

  it("names the file and line of a syntax error", () => {
    expect(() => loadSkills(createSkill("welding"), "{")).toThrow("trades.jsonl:2: invalid JSON");
  });
});

describe("getImpliedSkillIds", () => {
  it("follows implications transitively", () => {
    const chain = loadSkills(
      createSkill("tig", { implies: ["welding"] }),
      createSkill("welding", { implies: ["metalwork"] }),
      createSkill("metalwork"),
    );
    expect(getImpliedSkillIds("tig", chain)).toEqual(["welding", "metalwork"]);
  });
});

describe("the shipped content", () => {
  const skills = [...taxonomy.skills.values()];

  it("passes the check", () => {
    expect(checkTaxonomy()).toEqual([]);
  });

  it.each([
    ["skills", 4000],
    ["certifications", 300],
    ["roles", 150],
  ])("has enough %s: at least %i", (collection, minCount) => {
    expect(taxonomy[collection].size).toBeGreaterThanOrEqual(minCount);
  });

  it("has skills in at least 25 fields", () => {
    expect(new Set(skills.map((skill) => skill.field)).size).toBeGreaterThanOrEqual(25);
  });

  it("has most of its skills outside software", () => {
    const softwareSkills = skills.filter((skill) => taxonomy.fields.get(skill.field).software);
    expect(softwareSkills.length).toBeLessThan(skills.length / 2);
  });

  it("has no unambiguous skill term that the matcher cannot find", () => {
    const unmatchedTerms = skills
      .filter((skill) => skill.ambiguous.length === 0)
      .flatMap((skill) =>
        listTerms(skill).filter((term) => !findSkillIds(term).includes(skill.id)),
      );
    expect(unmatchedTerms).toEqual([]);
  });
});
