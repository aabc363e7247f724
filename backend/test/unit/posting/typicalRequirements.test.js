import { expect, test } from "vitest";
import { getTypicalRequirements } from "../../../src/reading/posting/typicalRequirements.js";
import { taxonomy } from "./support.js";

const { coreSkills, typicalSkills } = taxonomy.roles.get("accountant");

function getRequirements(job) {
  return getTypicalRequirements({ title: "Accountant", roleId: "accountant", ...job }, taxonomy);
}

function listSkillIds(requirements) {
  return requirements.map(({ anyOf }) => anyOf[0].skillId);
}

test("lists the role's core skills, then its typical ones", () => {
  expect(listSkillIds(getRequirements())).toEqual([...coreSkills, ...typicalSkills]);
});

test("marks each as typical, without evidence", () => {
  for (const requirement of getRequirements()) {
    expect(requirement).toMatchObject({ typical: true, evidence: [] });
  }
});

test("puts the title's specialty first", () => {
  expect(listSkillIds(getRequirements({ title: "Accountant, Payroll" }))[0]).toBe("payroll");
});

test("leaves out a skill that is already one of a requirement's options", () => {
  const requirements = [{ anyOf: [{ skillId: "python" }, { skillId: coreSkills[0] }] }];
  expect(listSkillIds(getRequirements({ requirements }))).not.toContain(coreSkills[0]);
});

test("asks more of a senior title than of a junior one", () => {
  const levels = ["Junior Accountant", "Senior Accountant"].map(
    (title) => getRequirements({ title })[0].minLevel,
  );
  expect(levels).toEqual([40, 75]);
});

test("is empty without a title or a role", () => {
  expect(getRequirements({ title: null, roleId: null })).toEqual([]);
});
