export { coachReplyPrompt as prompt } from "../../src/modules/coach/coach.prompts.js";

const RECORD = {
  today: "2026-06-01",
  roles: [{ title: "Registered Nurse", start: "2020-07", end: "present" }],
  education: [{ degree: "Bachelor of Science in Nursing", year: 2020 }],
  skills: ["Patient assessment 80/100", "Epic 70/100", "Excel 40/100"],
  target: { job: "ICU Registered Nurse", readinessPercent: 62, hoursToLearn: 180 },
  targetGaps: [{ skill: "Hemodynamic monitoring", level: 0, neededLevel: 60 }],
  earlierMessages: [],
};
const MESSAGES = [
  "What should I learn first?",
  "Could I switch to data analysis? What does it pay?",
];

export function buildInputs() {
  return MESSAGES.map((message) => ({ ...RECORD, message }));
}
