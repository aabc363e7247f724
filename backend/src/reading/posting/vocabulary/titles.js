import { createWordSet } from "../../skills/wordSet.js";
import { splitWords } from "../../phrasePatterns.js";

const ROLE_NOUNS = createWordSet(`
  accountant actuary administrator adviser advisor advocate agent aide analyst apprentice
  architect artist assembler assistant associate attendant attorney auditor baker banker barista
  bartender bookkeeper broker buyer caregiver carpenter cashier ceo cfo chef chief cleaner clerk
  clinician cna coach consultant controller coo cook coordinator copywriter counsel counsellor
  counselor cto dentist designer developer dietitian director dispatcher drafter driver editor
  educator electrician engineer estimator executive fabricator foreman generalist guard handler
  head host housekeeper hygienist inspector installer instructor intern internship interpreter
  laborer lawyer lead leader librarian lpn machinist manager marketer mechanic millwright nurse
  officer operator owner painter paralegal paramedic partner pharmacist photographer physician
  pilot planner plumber practitioner president producer professor programmer receptionist
  recruiter rep representative researcher rn scientist secretary server specialist strategist
  superintendent supervisor surveyor teacher tech technician teller tester therapist trader
  trainee trainer translator tutor underwriter veterinarian vp welder worker writer`);

/** Whether `text` has a word that job titles are built on. */
export function hasRoleNoun(text) {
  return splitWords(text).some((word) => ROLE_NOUNS.has(word) || word.endsWith("ologist"));
}
