export { jobSuggestionsPrompt as prompt } from "../../src/modules/suggestions/suggestions.prompts.js";

export function buildInputs() {
  return [
    {
      known: ["SQL"],
      lines: ["Strong SQL", "Forecast how long our cash will last", "Bachelor's degree"],
    },
    {
      known: ["Critical care"],
      lines: ["Critical care experience required", "Support relatives at the end of life"],
    },
  ];
}
