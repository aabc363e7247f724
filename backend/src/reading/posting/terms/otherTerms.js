import { MAX_SKILL_NAME_LENGTH } from "@stepwell/rules/limits.js";
import { capitalizeName, normalizeSkillName } from "../../skills/names.js";
import { findUnknownTerms } from "../../skills/unknownTerms.js";
import { compilePhrases } from "../../phrasePatterns.js";
import { findRanges, overlapsAny } from "../../ranges.js";
import { QUALIFICATION_WORD } from "../vocabulary/statements.js";
import { KNOWLEDGE_CUE } from "./askedPhrases.js";
import { findNamedSubjects, isPlausibleName } from "./namedSubjects.js";
import { findPhraseSkill, findVerbSkills } from "./phraseSkills.js";

const NEGATION = compilePhrases("no, not, don't, without");
const STATUTE_NAME = /\b(?:(?!Act )[A-Z][a-z]{1,20} (?:and )?){1,5}Act\b/g;

/**
 * What a qualification names beyond the matcher's `mentionTerms`: skills that the taxonomy lacks,
 * and ambiguous names ("sales", "German") that being asked for settles.
 *
 * @param {{ tokens, phrases, profile }} context the statement's tokens, its phrases from
 *   `findAskedPhrases`, and the posting's line of work from `buildDocumentProfile`
 */
export function findOtherTerms(statement, mentionTerms, { tokens, phrases, profile }) {
  const { text } = statement;
  const { taxonomy } = profile;
  const newPhrases = phrases.filter((phrase) => !overlapsAny(phrase, mentionTerms));
  const settledTerms = [
    ...findVerbSkills(text, tokens, taxonomy),
    ...newPhrases.map((phrase) => ({ ...phrase, skill: findPhraseSkill(phrase, text, profile) })),
  ]
    .filter(({ skill }) => skill)
    .map(({ skill, start, end }) => ({ key: skill.id, name: skill.name, skill, start, end }));
  const settings = phrases.filter(({ isSetting }) => isSetting);
  const unknownTerms = [
    ...findStatuteNames(text),
    ...findEnumeratedTerms(statement, mentionTerms, taxonomy),
    ...findNamedSubjects(newPhrases, { tokens, mentionTerms, profile }),
  ]
    .filter((term) => !overlapsAny(term, settings) && !isCompoundEnd(text, term))
    .map(buildUnknownTerm);

  const terms = [];
  for (const term of [...settledTerms, ...unknownTerms]) {
    const earlierTerms = [...mentionTerms, ...terms];
    const isNew = !overlapsAny(term, earlierTerms) && !abbreviatesAny(term, earlierTerms, text);
    if (isNew && !isDenied(text, term)) terms.push(term);
  }
  return terms;
}

// Any short line counts as a list, which alone is too little evidence for an unknown name.
function findEnumeratedTerms(statement, mentionTerms, taxonomy) {
  const { text, leadIn } = statement;
  const isAnnounced = leadIn !== undefined && QUALIFICATION_WORD.test(leadIn.text);
  const hasTool = mentionTerms.some(({ skill }) => skill.type === "tool");
  if (!isAnnounced && !hasTool && !(mentionTerms.length > 0 && QUALIFICATION_WORD.test(text)))
    return [];
  return findUnknownTerms(statement, mentionTerms, taxonomy).filter(({ name }) =>
    isPlausibleName(name),
  );
}

/** "Knowledge of the Toxic Substances Control Act" */
function findStatuteNames(text) {
  const cueStart = text.includes(" Act") ? text.search(KNOWLEDGE_CUE) : -1;
  if (cueStart < 0) return [];
  return findRanges(text, STATUTE_NAME)
    .filter(({ start }) => start > cueStart)
    .map((range) => ({ ...range, name: text.slice(range.start, range.end) }))
    .filter(({ name }) => name.length <= MAX_SKILL_NAME_LENGTH);
}

/** "(SHG)" after "second-harmonic generation" */
function abbreviatesAny({ start, end }, terms, text) {
  return (
    /^ \([A-Z]+\)$/.test(text.slice(start - 2, end + 1)) &&
    terms.some((term) => term.end === start - 2 && text[term.start].toUpperCase() === text[start])
  );
}

/** "figure gifts" in "five (or six)-figure gifts" */
function isCompoundEnd(text, { start }) {
  return /^\S-\p{Ll}/u.test(text.slice(Math.max(0, start - 2), start + 1));
}

function isDenied(text, { end }) {
  const before = text.slice(0, end).replace(/not limited to/gi, "");
  return NEGATION.test(before) || /^(?: experience)?(?: is| are)? not\b/.test(text.slice(end));
}

function buildUnknownTerm({ name, start, end }) {
  return {
    key: `name:${normalizeSkillName(name)}`,
    name: capitalizeName(name),
    skill: null,
    start,
    end,
  };
}
