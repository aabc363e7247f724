import { splitLabel } from "../headings.js";
import { countWords } from "../../phrasePatterns.js";
import { JOB_SECTION_KINDS } from "../sections.js";
import { splitSentences } from "../text/sentences.js";
import { REQUIREMENT_OPENER, startsWithDutyVerb } from "../vocabulary/openers.js";
import { BENEFIT, DUTY_CUE } from "../vocabulary/statements.js";
import { classifySentence, hasJobWording, isOffTopic } from "./sentenceKind.js";

/** A text up to this long is a typed note rather than a pasted posting. */
export const MAX_NOTE_LENGTH = 400;
const MAX_LIST_ITEM_WORDS = 5;
const MAX_LEAD_IN_ITEM_WORDS = 10;
/** Later stages compare the terms of a statement pairwise, so its length is bounded. */
const STATEMENT_CHUNK = /\S.{0,599}(?= |$)|\S{600}/g;

/**
 * The sentences that say what the job asks for, without benefits, legal text and company blurb.
 *
 * @returns {{ text, kind, isList, isCredentialOnly?, label?, leadIn? }[]} `kind` is title,
 *   required, preferred, duties, tools or summary. `leadIn` is the statement that introduces a
 *   list, such as "One of the following:".
 */
export function findStatements(sections, { title, employer }) {
  const lines = sections.flatMap((section) => section.lines);
  const isNote = lines.reduce((length, line) => length + line.text.length, 0) <= MAX_NOTE_LENGTH;
  const statements = sections.flatMap((section) => {
    // A note names nothing but the job and what it needs.
    const kind = isNote && section.kind === "unknown" ? "required" : section.kind;
    return readSection({ ...section, kind }, employer);
  });
  if (!title) return statements;
  return [
    { text: title, kind: "title", isList: false },
    ...statements.filter((statement) => statement.text !== `${title}.`),
  ];
}

/** Whether the posting states outright that the candidate needs, or had better have, this. */
export function isQualification(statement) {
  return statement.kind === "required" || statement.kind === "preferred";
}

function readSection({ kind, lines }, employer) {
  let isOnTopic = true;
  const statements = lines.flatMap((line) => {
    // Benefits and legal text often follow the last list without a heading of their own.
    const hasLeftSection =
      JOB_SECTION_KINDS.has(kind) && !isOnTopic && !hasJobWording(line.text, kind);
    const lineStatements = readLine(line, hasLeftSection ? "company" : kind, employer);
    isOnTopic =
      line === lines[0] ||
      line.text.endsWith(":") ||
      lineStatements.some((statement) => statement.kind);
    return lineStatements;
  });
  return linkLeadIns(fillListGaps(statements, kind).filter((statement) => statement.kind));
}

function readLine({ text, label }, sectionKind, employer) {
  const sentences = splitSentences(text).flatMap((sentence) => sentence.match(STATEMENT_CHUNK));
  let contextKind = sectionKind;
  return sentences.flatMap((sentence) => {
    const isCredentialOnly = isOffTopic(sentence, employer);
    // The rest of a paragraph tends to stay on the subject.
    if (isCredentialOnly && contextKind !== "excluded") contextKind = "company";
    if (isCredentialOnly && !mayHoldCredential(sentence)) return [];
    return {
      text: sentence,
      kind: classifySentence(sentence, isCredentialOnly ? sectionKind : contextKind),
      isList: isList(sentence),
      isWholeLine: sentences.length === 1,
      isCredentialOnly,
      label,
    };
  });
}

// "Must pass a drug screen and hold a CDL" mixes legal wording with a requirement.
function mayHoldCredential(sentence) {
  return REQUIREMENT_OPENER.test(sentence) || /\b(?:must|valid)\b/i.test(sentence);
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
    const { text, kind, isWholeLine } = statement;
    const isItem = isWholeLine && !BENEFIT.test(text);
    const setsKind = text.endsWith(":") || (isItem && (kind === "required" || kind === "duties"));
    if (setsKind) listKind = kind;
    else if (!isItem) listKind = null;
    return listKind && !DUTY_CUE.test(text) ? { ...statement, kind: listKind } : statement;
  });
}

// "Experience in the following areas is preferred" needs no colon to introduce a list.
function isLeadIn(text) {
  return text.endsWith(":") || (/\bthe following\b/i.test(text) && !/[:,;]/.test(text));
}

function linkLeadIns(statements) {
  let leadIn = null;
  return statements.map((statement) => {
    const { text } = statement;
    const isItem = countWords(text) <= MAX_LEAD_IN_ITEM_WORDS && !REQUIREMENT_OPENER.test(text);
    if (isLeadIn(text)) leadIn = statement;
    else if (!isItem) leadIn = null;
    return leadIn && leadIn !== statement ? { ...statement, leadIn } : statement;
  });
}
