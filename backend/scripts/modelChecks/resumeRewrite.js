export { resumeRewritePrompt as prompt } from "../../src/modules/coach/coach.prompts.js";

export function buildInputs() {
  return [
    {
      jobTitle: "Senior Accountant",
      matchingSkills: ["Account reconciliation", "Month-end close", "Excel"],
      lines: [
        { line: 1, text: "Was responsible for checking 40 accounts against bank statements" },
        { line: 2, text: "Helped with closing the books every month" },
        { line: 3, text: "Made spreadsheets in Excel for the finance team" },
      ],
    },
  ];
}
