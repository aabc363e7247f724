import { splitLabel } from "../headings.js";
import { compilePhrases, compilePrefixes } from "../../phrasePatterns.js";
import { JOB_SECTION_KINDS } from "../sections.js";
import {
  EXPLICIT_REQUIREMENT_OPENER,
  REQUIREMENT_OPENER,
  startsWithDutyVerb,
} from "../vocabulary/openers.js";
import {
  BENEFIT,
  BOILERPLATE,
  COMPANY_OPENER,
  DUTY_CUE,
  HIRING_CUE,
  QUALIFICATION_WORD,
  REQUIREMENT_CUE,
  TOOLING_CUE,
} from "../vocabulary/statements.js";
import { findYearSpans } from "../years.js";

const JOB_CUES = [HIRING_CUE, REQUIREMENT_CUE, DUTY_CUE, TOOLING_CUE];
const CANDIDATE_WORD = compilePhrases("you, your, candidate*, applicant*, someone");
const DUTY_ASSIGNMENT = compilePhrases(`
  is responsible, will be responsible, is required to, will be required to`);
const TRAILING_CUE =
  /(?<!\b(?:as|when|if|where)) \(?(?:required|preferred|desired|essential|a plus)\)?\.?$/i;
const EARLY_QUALIFICATION_NOUN =
  /^(?:\S+ ){1,4}(?:skills|knowledge|understanding|proficiency|expertise|degree)\b/i;
/** Among duties these start a requirement; among benefits they can be what the job gives. */
const EXPERIENCE_OPENER = compilePrefixes(`
  experience, significant experience, extensive experience, hands on experience,
  a working knowledge`);
const YEARS_INTRODUCTION = /^(?:\+|(?:a )?minimum(?: of)? |at least |experience: )?$/i;

/** Whether a sentence is legal text, pay or the employer's account of itself. */
export function isOffTopic(sentence, employer) {
  if (BOILERPLATE.test(sentence)) return true;
  const namesEmployer = Boolean(employer) && sentence.replace(/^At /, "").startsWith(employer);
  const isAboutCompany = namesEmployer || COMPANY_OPENER.test(sentence);
  return isAboutCompany && !JOB_CUES.some((cue) => cue.test(sentence));
}

/** Whether a sentence reads like the lines of a `sectionKind` section, whatever its heading. */
export function hasJobWording(sentence, sectionKind) {
  const content = splitLabel(sentence)?.content ?? sentence;
  return (
    REQUIREMENT_OPENER.test(content) ||
    (sectionKind === "duties" && startsWithDutyVerb(content)) ||
    QUALIFICATION_WORD.test(sentence) ||
    /^(?:you|the ideal)\b/i.test(content)
  );
}

/** The kind of statement that `sentence` makes in a section of `sectionKind`, or null for none. */
export function classifySentence(sentence, sectionKind) {
  const isExplicit = isExplicitRequirement(sentence);
  const mentionsBenefit = !isExplicit && BENEFIT.test(sentence) && !DUTY_CUE.test(sentence);
  if (sectionKind === "duties" && (isExplicit || EXPERIENCE_OPENER.test(sentence)))
    return "required";
  if (JOB_SECTION_KINDS.has(sectionKind)) {
    return mentionsBenefit && !hasJobWording(sentence, sectionKind) ? null : sectionKind;
  }
  if (mentionsBenefit) return null;
  if (isExplicit || TRAILING_CUE.test(sentence)) return "required";
  return sectionKind === "excluded" ? null : classifyProse(sentence, sectionKind);
}

function classifyProse(sentence, sectionKind) {
  if (isProseRequirement(sentence)) return "required";
  if (TOOLING_CUE.test(sentence)) return "tools";
  if (DUTY_CUE.test(sentence) || HIRING_CUE.test(sentence)) return "summary";
  if (sectionKind === "company") return null;
  if (REQUIREMENT_OPENER.test(sentence)) return "required";
  if (startsWithDutyVerb(splitLabel(sentence)?.content ?? sentence)) return "duties";
  return sectionKind === "summary" ? "summary" : null;
}

function isExplicitRequirement(sentence) {
  return (
    EXPLICIT_REQUIREMENT_OPENER.test(sentence) ||
    (REQUIREMENT_OPENER.test(sentence) && EARLY_QUALIFICATION_NOUN.test(sentence)) ||
    startsWithYears(sentence)
  );
}

function startsWithYears(sentence) {
  const [span] = findYearSpans(sentence);
  return span !== undefined && YEARS_INTRODUCTION.test(sentence.slice(0, span.start));
}

function isProseRequirement(sentence) {
  if (DUTY_ASSIGNMENT.test(sentence)) return false;
  if (REQUIREMENT_CUE.test(sentence)) return true;
  const isAboutCandidate = HIRING_CUE.test(sentence) || CANDIDATE_WORD.test(sentence);
  return isAboutCandidate && findYearSpans(sentence).length > 0 && /experience/i.test(sentence);
}
