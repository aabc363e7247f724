import { MAX_SKILL_NAME_LENGTH } from "@stepwell/rules/limits.js";
import { findRegion } from "../../regions.js";
import { isSkillNounPhrase, isWellFormedName } from "../../skills/termShapes.js";
import { tokenizeText } from "../../skills/tokens.js";
import { isDictionaryWord, isFunctionWord } from "../../skills/vocabulary.js";
import { countWords, splitWords } from "../phrases.js";
import { findRanges, getTextBefore } from "../ranges.js";
import { isDutyVerb } from "../vocabulary/openers.js";
import {
  DISCIPLINE_NOUNS,
  GENERIC_NOUNS,
  NON_SKILL_NAMES,
  SETTING_WORDS,
  VAGUE_WORDS,
} from "../vocabulary/subjects.js";
import { hasRoleNoun } from "../vocabulary/titles.js";

const MAX_SUBJECT_WORDS = 3;
const TRAILING_CUE = / experience(?=[.,;)]|$| (?:is|a plus|preferred|required|desired|highly|\())/g;
const MODIFIER_WORDS = /(?:[\p{L}-]+ ){0,3}[\p{L}-]+$/u;
const ADJECTIVE_ENDING = /(?:ed|ly|al|ive|ous|ble|ant|ent|facing|level|on)$/;
const NOUN_ENDING = /(?:ment|tion|sion)$/;

/**
 * Skills that the taxonomy lacks, where the wording leaves no doubt that one is meant:
 * "Knowledge of soil-structure interaction", "construction loan experience preferred".
 *
 * @param {{ cued, other }} lists see cuedLists.js
 * @param {{ start, end, skill }[]} knownTerms the taxonomy's skills in `text`
 * @returns {{ name, start, end }[]}
 */
export function findNamedSubjects(text, lists, knownTerms, taxonomy) {
  const tools = knownTerms.filter(({ skill }) => skill.type === "tool");
  const toolLists = [...lists.cued, ...lists.other].filter((items) =>
    items.some((item) => tools.some((tool) => isSameRange(item, tool))),
  );
  return [
    ...lists.cued
      .flat()
      .filter(
        ({ name }) => isCoinedName(name) || isDiscipline(name) || isSubjectMatter(name, taxonomy),
      ),
    // A capital at the start of a statement says nothing.
    ...toolLists.flat().filter(({ name, start }) => start > 0 && isProperName(name)),
    ...findRanges(text, TRAILING_CUE).flatMap((cue) => findModifier(text, cue)),
  ].filter(({ name }) => isPlausibleName(name));
}

function isSameRange(left, right) {
  return left.start === right.start && left.end === right.end;
}

/** The noun phrase that modifies "experience" at `cue`, if it names something specific. */
function findModifier(text, cue) {
  const words =
    MODIFIER_WORDS.exec(getTextBefore(text, cue, MAX_SKILL_NAME_LENGTH))?.[0].split(" ") ?? [];
  const name = words.slice(words.findLastIndex((word) => !isPlausibleName(word)) + 1).join(" ");
  const isNoun = NOUN_ENDING.test(name) || !ADJECTIVE_ENDING.test(name);
  const isSpecific =
    isCoinedName(name) || (countWords(name) > 1 && isNoun && !startsWithVerb(name));
  if (!isSpecific || splitWords(name).some((word) => SETTING_WORDS.has(word))) return [];
  return { name, start: cue.start - name.length, end: cue.start };
}

/** Whether `name` is specific enough, and no place or job title, to be a row of the chart. */
export function isPlausibleName(name) {
  const isExcludedWord = (word) =>
    isFunctionWord(word) || VAGUE_WORDS.has(word) || NON_SKILL_NAMES.has(word);
  return (
    /^\p{L}[^'’]*[\p{L}\d+#]$/u.test(name) &&
    name.length <= MAX_SKILL_NAME_LENGTH &&
    countWords(name) <= MAX_SUBJECT_WORDS &&
    !splitWords(name).some(isExcludedWord) &&
    (isCapitalized(name) || !GENERIC_NOUNS.has(tokenizeText(name).at(-1)?.key)) &&
    !hasRoleNoun(name) &&
    !findRegion(name)
  );
}

function isCapitalized(name) {
  return name.split(" ").every((word) => /[\p{Lu}\d]/u.test(word));
}

function isCoinedName(name) {
  return (
    isCapitalized(name) &&
    splitWords(name).some((word) => word.length > 2 && !isDictionaryWord(word))
  );
}

function isProperName(name) {
  return (
    name.length > 2 &&
    (isCapitalized(name) || (/^[a-z\d]+[^sg]$/.test(name) && !isDictionaryWord(name)))
  );
}

function isDiscipline(name) {
  const head = splitWords(name).at(-1) ?? "";
  if (countWords(name) === 1) return /(?:ology|iatry|graphy|urgy)$/.test(head);
  return DISCIPLINE_NOUNS.has(head) && !startsWithVerb(name);
}

function isSubjectMatter(name, taxonomy) {
  const tokens = tokenizeText(name);
  return (
    tokens.length > 1 &&
    !tokens.some(({ key }) => SETTING_WORDS.has(key)) &&
    !tokens[0].lower.endsWith("ing") &&
    isWellFormedName(name, tokens) &&
    isSkillNounPhrase(tokens, taxonomy)
  );
}

function startsWithVerb(name) {
  const [firstWord] = name.split(" ");
  return firstWord.endsWith("ing") && isDutyVerb(firstWord);
}
