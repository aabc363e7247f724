import { Casing } from "../../skills/tokens.js";
import { createWordSet } from "../../skills/wordSet.js";
import { isOverlapping } from "../../ranges.js";
import { isDutyVerb } from "../vocabulary/openers.js";
import { CARRIER_NOUNS, DISCIPLINE_NOUNS, VAGUE_WORDS } from "../../skills/subjectWords.js";

const MAX_MODIFIER_COUNT = 2;
const NOUN_INTRODUCTIONS = createWordSet("a an the for in of on with using including");

/**
 * The posting's own name for the skill at `term`, where that is longer than the taxonomy's:
 * "underwater welding" for "welding", "payroll systems" for "payroll".
 *
 * @param phrases the statement's phrases, from `findAskedPhrases`
 * @returns {string | null}
 */
export function findFullWording(term, phrases) {
  const [phrase, nextPhrase] = phrases.filter((other) => isOverlapping(other, term));
  if (!phrase || nextPhrase || (phrase.start >= term.start && phrase.end <= term.end)) return null;
  // Elsewhere the words before the term may be a verb or the subject of the sentence.
  if (!phrase.cue && !NOUN_INTRODUCTIONS.has(phrase.previousWord)) return null;
  const modifiers = phrase.words.filter(({ end }) => end <= term.start);
  const heads = phrase.words.filter(({ start }) => start >= term.end);
  const namesSameSkill =
    modifiers.length <= MAX_MODIFIER_COUNT &&
    !modifiers.some(({ lower }) => VAGUE_WORDS.has(lower) || isDutyVerb(lower)) &&
    heads.every((word) => isHeadOfSameSkill(word, term.skill));
  return namesSameSkill && /^\p{L}/u.test(phrase.name) ? phrase.name : null;
}

// "Salesforce administration" and "Oracle Payables" are still about the tool.
function isHeadOfSameSkill({ key, casing }, skill) {
  if (CARRIER_NOUNS.has(key)) return true;
  return skill.type === "tool" && (casing !== Casing.LOWER || DISCIPLINE_NOUNS.has(key));
}
