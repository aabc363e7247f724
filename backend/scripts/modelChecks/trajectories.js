import { listNeighbouringRoles } from "../../src/modules/goals/roleLadder.js";

export { trajectoriesPrompt as prompt } from "../../src/modules/goals/goals.prompts.js";

const EXAMPLES = [
  { title: "Registered Nurse", targetRole: "Nurse Manager", skills: ["Patient care 80/100"] },
  { title: "Accountant", targetRole: "Data Analyst", skills: ["Excel 80/100", "SQL 20/100"] },
];

export function buildInputs(taxonomy) {
  return EXAMPLES.map(({ title, targetRole, skills }) => ({
    today: "2026-06-01",
    targetRole,
    neighbouringRoles: listNeighbouringRoles(title, targetRole, taxonomy),
    roles: [{ title, start: "2022-03", end: "present" }],
    education: [{ degree: "Bachelor of Science", year: 2021 }],
    skills,
  }));
}
