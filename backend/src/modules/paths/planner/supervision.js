import { isInScope } from "./skillScopes.js";

/**
 * Work that nobody should practise alone. `scopes` are as `isInScope` takes them. In a job of one
 * of the `jobFields`, a skill outside the taxonomy counts too.
 */
export const SUPERVISED_WORK = [
  {
    scopes: ["nursing", "allied-health"],
    jobFields: ["nursing", "allied-health"],
    title: "Arrange supervised clinical practice",
    advice:
      "Ask your manager or clinical educator for shadow shifts, simulation time or a preceptor, and have each skill signed off. Stay within your scope of practice. If you don't work in health care yet, this comes through an approved training program.",
  },
  {
    scopes: ["social-care"],
    jobFields: ["social-care"],
    title: "Arrange a supervised placement",
    advice:
      "Ask an agency or your employer for a placement with a qualified supervisor, and keep a log of your hours. Don't take on clients of your own.",
  },
  {
    scopes: [
      "teaching/Childcare",
      "teaching/Special education",
      "classroom-management",
      "classroom-assistance",
      "student-supervision",
    ],
    title: "Assist in a classroom",
    advice:
      "Ask a school or licensed center to let you observe, then assist, an experienced teacher. Expect a background check, and ask for written feedback that you can show an employer.",
  },
  {
    scopes: [
      "trades/Construction",
      "trades/Electrical trades",
      "trades/Plumbing and HVAC",
      "trades/Welding and metalwork",
      "trades/Maintenance and repair",
      "manufacturing/Production",
      "manufacturing/Machining",
      "hydraulics",
      "pneumatics",
      "lockout-tagout",
      "electrical-safety",
      "confined-space-entry",
      "fall-protection",
      "hazardous-materials-handling",
      "high-voltage-systems",
      "tree-felling",
      "pesticide-application",
    ],
    jobFields: ["trades"],
    title: "Train beside a qualified tradesperson",
    advice:
      "Look for an apprenticeship, a trade school workshop or a helper's job, or ask your foreman to pair you with someone qualified. Keep a signed log of your hours. Don't try this work alone: it can be dangerous, and some of it needs a license.",
  },
  {
    scopes: ["law/Litigation", "legal-practice"],
    title: "Assist a supervising attorney",
    advice:
      "Ask your legal team, a legal aid office or a law school clinic to let you help on a matter under an attorney. Only a licensed attorney may give legal advice or represent someone.",
  },
  {
    scopes: ["logistics/Driving", "forklift-operation", "reach-truck", "order-picker-truck"],
    title: "Train with a qualified instructor",
    advice:
      "Ask an employer or a training school for instruction and an evaluation on the vehicle you would use. Check first which license or permit it needs.",
  },
  {
    scopes: [
      "public-safety/Law enforcement",
      "public-safety/Security",
      "public-safety/Fire and emergency",
      "fitness/Beauty and personal care",
      "science/Laboratory",
    ],
    jobFields: ["public-safety"],
    title: "Arrange supervised training",
    advice:
      "Ask an employer or an approved school for hands-on training with an instructor, and keep a record of what you were signed off on. Check whether your state requires a license for the work.",
  },
];

/** Subjects within those scopes that are learned by study alone. */
export const THEORY_SKILL_IDS = [
  "anatomy-and-physiology",
  "blueprint-reading",
  "evidence-based-practice",
  "medical-ethics",
  "medical-terminology",
  "motivational-interviewing",
  "national-electrical-code",
  "pathophysiology",
  "pharmacology",
  "psychology",
  "shop-math",
  "tape-measure-reading",
];

/** Like a skill outside the taxonomy, these are as dangerous as the job they are used in. */
const JOB_DEPENDENT_SKILL_IDS = ["troubleshooting"];

/** Returns the skill's entry in SUPERVISED_WORK, or undefined if it is safe to practise alone. */
export function findSupervision(skillId, { taxonomy, job }) {
  if (!taxonomy.skills.has(skillId) || JOB_DEPENDENT_SKILL_IDS.includes(skillId)) {
    return SUPERVISED_WORK.find(({ jobFields }) => jobFields?.includes(job.mainField));
  }
  if (THEORY_SKILL_IDS.includes(skillId)) return undefined;
  return SUPERVISED_WORK.find(({ scopes }) => isInScope(skillId, scopes, taxonomy));
}
