import { splitLabel } from "./headings.js";
import { countWords } from "./phrases.js";
import { splitSentences } from "./text/sentences.js";
import {
  EXPLICIT_REQUIREMENT_OPENER,
  REQUIREMENT_OPENER,
  startsListItem,
  startsWithDutyVerb,
} from "./vocabulary/openers.js";
import {
  BENEFIT,
  BOILERPLATE,
  COMPANY_OPENER,
  DUTY_CUE,
  HIRING_CUE,
  REQUIREMENT_CUE,
  TOOLING_CUE,
} from "./vocabulary/statements.js";
import { findYearSpans } from "./years.js";

/** Later stages compare the terms of a statement pairwise, so its length is bounded. */
const STATEMENT_CHUNK = /\S.{0,799}(?= |$)|\S{800}/g;
/** A text up to this long is a typed note rather than a pasted posting. */
export const MAX_NOTE_LENGTH = 400;
const MAX_LIST_ITEM_WORDS = 5;
const MAX_LEAD_IN_ITEM_WORDS = 8;
const JOB_SECTION_KINDS = new Set(["required", "preferred", "duties", "tools"]);
const TRAILING_CUE = /\b(?:required|preferred|desired|essential|a plus)\)?\.?$/i;
const QUALIFICATION_WORD = /\b(?:experience|knowledge|background|understanding)\b/i;
const EARLY_QUALIFICATION_NOUN =
  /^(?:\S+ ){1,4}(?:skills|knowledge|understanding|proficiency|expertise|degree)\b/i;
const CANDIDATE_WORD = /\b(?:you|your|candidates?|applicants?|someone)\b/i;

/**
 * The sentences that say what the job asks for, without benefits, legal text and company blurb.
 *
 * @returns {{ text, kind, isList, label?, leadIn? }[]} `kind` is title, required, preferred,
 *   duties, tools or summary. `leadIn` is the statement that introduces a list, such as "One of the following:".
 */
export function findStatements(sections, { title, employer }) {
  const lines = sections.flatMap((section) => section.lines);
  const isNote = lines.reduce((length, line) => length + line.text.length, 0) <= MAX_NOTE_LENGTH;
  const bodyStatements = sections.flatMap((section) => {
    // A short typed note names nothing but the job and what it needs.
    const kind = isNote && section.kind === "unknown" ? "required" : section.kind;
    const statements = section.lines.flatMap((line) => readLine(line, kind, employer));
    return linkLeadIns(fillListGaps(statements, kind).filter((statement) => statement.kind));
  });
  if (!title) return bodyStatements;
  return [
    { text: title, kind: "title", isList: false },
    ...bodyStatements.filter((statement) => statement.text !== `${title}.`),
  ];
}

/** Whether the posting states outright that the candidate needs, or had better have, this. */
export function isQualification(statement) {
  return statement.kind === "required" || statement.kind === "preferred";
}

function readLine({ text, label }, sectionKind, employer) {
  const sentences = splitSentences(text).flatMap((sentence) => sentence.match(STATEMENT_CHUNK));
  let contextKind = sectionKind;
  return sentences.flatMap((sentence) => {
    const isOffTopic = BOILERPLATE.test(sentence) || isAboutCompany(sentence, employer);
    // The rest of a paragraph tends to stay on the subject.
    if (isOffTopic && contextKind !== "excluded") contextKind = "company";
    if (isOffTopic && !mayHoldCredential(sentence)) return [];
    return {
      text: sentence,
      kind: classifySentence(sentence, isOffTopic ? sectionKind : contextKind),
      isList: isList(sentence),
      isWholeLine: sentences.length === 1,
      isCredentialOnly: isOffTopic,
      label,
    };
  });
}

// "Must be 21 years old and hold a CDL" mixes legal wording with a requirement.
function mayHoldCredential(sentence) {
  return REQUIREMENT_OPENER.test(sentence) || /\b(?:must|valid)\b/i.test(sentence);
}

function isAboutCompany(sentence, employer) {
  const subject = sentence.replace(/^At /, "");
  if (!COMPANY_OPENER.test(sentence) && !(employer && subject.startsWith(employer))) return false;
  return ![HIRING_CUE, REQUIREMENT_CUE, DUTY_CUE, TOOLING_CUE].some((cue) => cue.test(sentence));
}

function classifySentence(sentence, sectionKind) {
  const isExplicit = isExplicitRequirement(sentence);
  if (sectionKind === "duties" && isExplicit) return "required";
  const mentionsBenefit = BENEFIT.test(sentence) && !isExplicit && !DUTY_CUE.test(sentence);
  if (JOB_SECTION_KINDS.has(sectionKind)) {
    const isOnTopic =
      !mentionsBenefit || startsListItem(sentence) || QUALIFICATION_WORD.test(sentence);
    return isOnTopic ? sectionKind : null;
  }
  if (mentionsBenefit) return null;
  if (isExplicit || hasTrailingCue(sentence)) return "required";
  if (sectionKind === "excluded") return null;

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

function hasTrailingCue(sentence) {
  return TRAILING_CUE.test(sentence) && !/\b(?:as|when|if|where) required\W*$/i.test(sentence);
}

function startsWithYears(sentence) {
  const [span] = findYearSpans(sentence);
  if (!span) return false;
  return /^(?:\+|(?:a )?minimum(?: of)? |at least |experience: )?$/i.test(
    sentence.slice(0, span.start),
  );
}

function isProseRequirement(sentence) {
  if (/(?:is|will be) (?:responsible|required to)/i.test(sentence)) return false;
  if (REQUIREMENT_CUE.test(sentence)) return true;
  const isAboutCandidate = HIRING_CUE.test(sentence) || CANDIDATE_WORD.test(sentence);
  return isAboutCandidate && findYearSpans(sentence).length > 0 && /experience/i.test(sentence);
}

function isList(sentence) {
  const items = (splitLabel(sentence)?.content ?? sentence).split(/[,;|] /);
  return (
    items.every((item) => countWords(item) <= MAX_LIST_ITEM_WORDS) && !startsWithDutyVerb(sentence)
  );
}

// In a list without a heading, a line with no cue of its own belongs with the line before it.
function fillListGaps(statements, sectionKind) {
  if (sectionKind !== "unknown" && sectionKind !== "summary") return statements;
  let listKind = null;
  return statements.map((statement) => {
    const hasCue = statement.kind === "required" || statement.kind === "duties";
    const isItem = statement.isWholeLine && !BENEFIT.test(statement.text);
    if (statement.text.endsWith(":")) listKind = statement.kind;
    else if (!isItem) listKind = null;
    else if (hasCue) listKind = statement.kind;
    else if (listKind && !DUTY_CUE.test(statement.text)) return { ...statement, kind: listKind };
    return statement;
  });
}

function linkLeadIns(statements) {
  let leadIn = null;
  return statements.map((statement) => {
    const { text } = statement;
    const isItem = countWords(text) <= MAX_LEAD_IN_ITEM_WORDS && !REQUIREMENT_OPENER.test(text);
    if (text.endsWith(":")) leadIn = statement;
    else if (!isItem) leadIn = null;
    return leadIn && leadIn !== statement ? { ...statement, leadIn } : statement;
  });
}
