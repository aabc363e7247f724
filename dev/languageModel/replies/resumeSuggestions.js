import { findSampleItems } from "../sampleItems.js";

const SKILLS_BY_SAMPLE_NAME = {
  accountant: [{ name: "Variance analysis", quote: "why actual spending differed from budget" }],
  analyst: [
    { name: "Forecasting", quote: "Helped with the quarterly forecast" },
    { name: "Inventory management", quote: "Kept stock and waste records" },
  ],
  nurse: [{ name: "Discharge planning", quote: "Educate patients and families before discharge" }],
};

export function buildReply({ lines }) {
  const skills = findSampleItems("resumes", SKILLS_BY_SAMPLE_NAME, lines);
  return { items: skills.map((skill) => ({ ...skill, kind: "skill", organization: "" })) };
}
