export { resumeSuggestionsPrompt as prompt } from "../../src/modules/suggestions/suggestions.prompts.js";

export function buildInputs() {
  return [
    {
      known: ["Staff Accountant", "Excel"],
      lines: [
        "Staff Accountant, Example Freight\t2022 - Present",
        "Explain in Excel why actual spending differed from budget",
        "From 2018 to 2021 I was Payroll Clerk at Example Builders",
        "Certified Payroll Professional, 2020",
      ],
    },
    {
      known: ["Wound care"],
      lines: [
        "Dressed wounds and prepared patients for discharge",
        "Diploma in Practical Nursing, Example College, 2016",
      ],
    },
  ];
}
