export { pathAdvicePrompt as prompt } from "../../src/modules/paths/paths.prompts.js";

function numberSteps(steps) {
  return steps.map((step, index) => ({ number: index + 1, after: [], ...step }));
}

export function buildInputs() {
  return [
    {
      jobTitle: "Data Analyst",
      steps: numberSteps([
        { type: "course", title: "Python", purpose: "Teaches Python, a must-have for this job." },
        {
          type: "course",
          title: "Pandas",
          purpose: "Teaches pandas, which this job expects.",
          after: [1],
        },
        { type: "course", title: "Prepare data in Power BI", purpose: "Teaches Power BI." },
        {
          type: "project",
          title: "Answer a real question with public data",
          purpose: "Puts Python and Power BI to use.",
          after: [1, 2, 3],
        },
      ]),
      projectDraft: "Pick a public data set and a question that a manager would ask.",
    },
    {
      jobTitle: "ICU Registered Nurse",
      steps: numberSteps([
        {
          type: "certification",
          title: "Advanced Cardiovascular Life Support (ACLS)",
          purpose: "The job asks for this.",
        },
        {
          type: "supervised",
          title: "Arrange supervised clinical practice",
          purpose: "Critical care is learned under supervision.",
          after: [1],
        },
      ]),
      projectDraft: null,
    },
  ];
}
