import { describe, expect, test } from "vitest";
import { listNames, readRequirements } from "./support.js";

function listOptions(...lines) {
  return readRequirements(...lines).requirements.flatMap(({ anyOf }) => anyOf);
}

function listUnknownNames(...lines) {
  return listOptions(...lines)
    .filter(({ skillId }) => skillId === null)
    .map(({ name }) => name);
}

function listSkillIds(...lines) {
  return listOptions(...lines).map(({ skillId }) => skillId);
}

describe("phrases that the taxonomy lacks", () => {
  test.each([
    ["Knowledge of the various kiln refractories", "Kiln refractories"],
    ["Experience designing complex ballast tanks", "Ballast tanks"],
    ["Experience in the overhaul of rotary kilns", "Rotary kilns"],
    ["Knowledge of hydraulics, pneumatics and winches", "Winches"],
    ["Knowledge of the Marine Mammal Protection Act", "Marine Mammal Protection Act"],
  ])("keeps the subject of %j", (text, name) => {
    expect(listUnknownNames(text)).toEqual([name]);
  });

  test("keeps a short line between lines of known skills", () => {
    expect(listUnknownNames("Hydraulics", "Kiln refractory repair", "Pneumatics")).toEqual([
      "Kiln refractory repair",
    ]);
  });

  test.each([
    ["a workplace", "Experience in the upholstered furniture industry"],
    ["people", "Experience with municipal officials"],
    ["words that every posting uses", "Knowledge of business processes and reporting systems"],
    ["a person's name", "Zorvath Quillane"],
    ["a category before its examples", "Experience with nesting packages such as Mastercam"],
  ])("makes no row of %s", (_kind, text) => {
    expect(listUnknownNames("Two years of experience", text)).toEqual([]);
  });

  test("makes one row of a term and its abbreviation", () => {
    expect(listUnknownNames("Experience with laser vibrometry (LVM)")).toEqual([
      "Laser vibrometry",
    ]);
  });
});

describe("skills that only the wording reveals", () => {
  test("takes the skill that a role is named after", () => {
    expect(listSkillIds("Experience as a graphic designer")).toEqual(["graphic-design"]);
  });

  test("takes the skill of a verb without an object", () => {
    expect(listSkillIds("Ability to negotiate effectively")).toEqual(["negotiation"]);
  });

  test("accepts an ambiguous noun of the posting's own field", () => {
    const lines = ["Experience with drywall and roofing", "Two summers spent mostly on framing"];
    expect(listSkillIds(...lines)).toContain("framing");
  });

  test("does not read a sentence's first word as a product", () => {
    const lines = ["Proficient in Excel and PowerPoint", "Access to a quiet room for the day"];
    expect(listSkillIds(...lines)).not.toContain("microsoft-access");
  });

  test("does not join the end of one compound to the head of the next", () => {
    const { requirements } = readRequirements(
      "Experience with commercial contract review and litigation management",
    );
    expect(listNames(requirements)).not.toContain("Reputation management");
  });
});

describe("the posting's wording for a skill", () => {
  test("includes the modifiers of its noun phrase", () => {
    const [{ matched }] = listOptions("Experience in underwater welding");
    expect(matched).toContain("underwater welding");
  });

  test("leaves out a following noun that changes the subject", () => {
    const [{ matched }] = listOptions("Experience with welding fumes");
    expect(matched).toEqual(["welding"]);
  });
});
