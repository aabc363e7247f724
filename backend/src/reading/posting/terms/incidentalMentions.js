import { namesCollaborator, precedesGroupNoun } from "../../colleagues.js";
import { compileSuffixes } from "../../phrasePatterns.js";
import { getTextAfter, getTextBefore } from "../../ranges.js";
import { isQualification } from "../statements/statements.js";
import { KNOWLEDGE_CUE } from "./askedPhrases.js";

const JOB_TITLE_BEFORE = compileSuffixes(`
  head of, director of, vp of, vp, president of, manager of, chief, svp of, reports to,
  report to, reporting to`);
/** The end of "Figma's mission", which names the vendor even if the employer is unknown. */
const COMPANY_POSSESSIVE = /^['’]s (?:mission|vision|values|culture|growth|customers|business)\b/;
const PEOPLE_BEFORE = compileSuffixes(
  `to, with, senior, executive, company, our, the, for, and, from`,
);

/** Whether `term` names the employer, a department or a colleague rather than a skill. */
export function isIncidentalMention(term, statement, employer) {
  const { text } = statement;
  const words = text.slice(term.start, term.end);
  const before = getTextBefore(text, term);
  const after = getTextAfter(text, term);

  if (employer && isInEmployerName(term, text, employer)) {
    // A vendor can ask for "experience with" its own product.
    return !term.skill || !KNOWLEDGE_CUE.test(before) || /['’]s/.test(words + after.slice(0, 2));
  }
  if (statement.kind === "title" || term.matchType === "phrase") return false;
  if (JOB_TITLE_BEFORE.test(before)) return true;
  if (/^leadership$/i.test(words) && !isQualification(statement)) return PEOPLE_BEFORE.test(before);
  if (namesCollaborator(text, term) || COMPANY_POSSESSIVE.test(words.slice(-2) + after))
    return true;
  if (isQualification(statement)) return false;
  // "Tableau Catering" calls itself "Tableau".
  const isShortEmployerName = term.skill?.type === "tool" && employer?.startsWith(`${words} `);
  return isShortEmployerName || precedesGroupNoun(text, term);
}

function isInEmployerName({ start, end }, text, employer) {
  const nameStart = text.toLowerCase().lastIndexOf(employer.toLowerCase(), start);
  return nameStart >= 0 && end <= nameStart + employer.length + "'s".length;
}
