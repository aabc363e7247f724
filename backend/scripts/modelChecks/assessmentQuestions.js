export { questionsPrompt as prompt } from "../../src/modules/assessments/assessments.prompts.js";

const SKILL_IDS = ["sql", "medication-administration", "revenue-recognition", "negotiation"];

export function buildInputs(taxonomy) {
  return SKILL_IDS.map((skillId) => taxonomy.skills.get(skillId));
}
