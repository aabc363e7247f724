export { comparisonPrompt as prompt } from "../../src/modules/analyses/analyses.prompts.js";

export function buildInputs() {
  return [
    {
      jobTitle: "Data Analyst",
      strengths: ["SQL", "Excel"],
      partialSkills: ["Python", "Statistics"],
      missingSkills: ["Tableau or Power BI"],
      workOnFirst: ["Tableau or Power BI", "Python"],
      unmetCredentials: [],
    },
    {
      jobTitle: "ICU Registered Nurse",
      strengths: ["Patient assessment", "Medication administration"],
      partialSkills: [],
      missingSkills: ["Critical care", "Hemodynamic monitoring"],
      workOnFirst: ["Critical care"],
      unmetCredentials: ["Advanced Cardiovascular Life Support (ACLS)"],
    },
  ];
}
