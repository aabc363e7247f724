import { findSampleItems } from "../sampleItems.js";

const SKILLS_BY_SAMPLE_NAME = {
  "data-analyst": [
    { name: "Management reporting", quote: "Build reports in Excel for clinic managers" },
  ],
  "icu-nurse": [{ name: "Palliative care", quote: "hard decisions at the end of life" }],
  "senior-accountant": [
    {
      name: "Cash flow forecasting",
      quote: "Forecast for the leadership team how long our cash will last",
    },
  ],
};

export function buildReply({ lines }) {
  return { items: findSampleItems("postings", SKILLS_BY_SAMPLE_NAME, lines) };
}
