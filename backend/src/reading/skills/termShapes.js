// Whether words that the taxonomy lacks have the form of a skill's name.
import { isPlaceName } from "../places.js";
import { findRegion } from "../regions.js";
import { memoizeIndex } from "./indexCache.js";
import { listTerms } from "./names.js";
import { NON_SKILL_WORDS } from "./nonSkillWords.js";
import { isGenericWord, NON_SKILL_NAMES, NON_SUBJECT_NOUNS, VAGUE_WORDS } from "./subjectWords.js";
import { isContentWord, isPlural } from "./syntax.js";
import { Casing, Separator, tokenizeText } from "./tokens.js";
import { isCommonWord, isDictionaryWord } from "./vocabulary.js";
import { createWordSet } from "./wordSet.js";

const MAX_WORD_COUNT = 3;
const MAX_WORD_LENGTH = 16;
const MIN_NAME_LENGTH = 3;
// Two sentences that lost the break between them: "ExcelStrong communication".
const RUN_ON_WORDS =
  /[a-z]{3}[A-Z][a-z]+ [a-z]|(?:^| )[a-z]{4,16}[A-Z]|[a-z]{5}\.?\d$|\w{2}[A-Z][a-z]{9}/;
const EMPTY_VERB = /^(?:perform|provid|ensur|exceed|conduct|coordinat|manag)(?:e|e?s|ing) /i;
const ADJECTIVE_OR_PERSON_ENDING = /(?:ial|ical|ic|ist|ient)$/;
const ACTIVITY_NOUN_ENDING = /(?:ing|tion|sion|ment|ance|ysis|design|control|repair|review)$/;
const PRODUCT_NAME_ENDINGS = createWordSet("cloud js online pro software suite system");

const getTaxonomyWords = memoizeIndex((taxonomy) => {
  const skills = [...taxonomy.skills.values()];
  const compounds = skills
    .filter((skill) => skill.type !== "quality")
    .flatMap(listTerms)
    .filter((term) => term.includes(" "));
  const phrases = skills.flatMap((skill) => skill.phrases);
  return {
    headNouns: new Set(compounds.map((term) => tokenizeText(term).at(-1).key)),
    verbs: new Set(phrases.map((phrase) => tokenizeText(phrase)[0].key)),
  };
});

/** Tests the length and words of `name`, whose tokens are `words`. */
export function isWellFormedName(name, words) {
  if (words.length > MAX_WORD_COUNT || name.length < MIN_NAME_LENGTH) return false;
  const isAllowedWord = (word) =>
    (isContentWord(word) || word.text === "&") &&
    !NON_SKILL_WORDS.has(word.key) &&
    word.text.length <= MAX_WORD_LENGTH;
  return words.every(isAllowedWord) && !/^\d|['’]|^e\.g/.test(name) && isSpecificName(name, words);
}

function isExcludedWord({ lower }) {
  return VAGUE_WORDS.has(lower) || NON_SKILL_NAMES.has(lower);
}

/** Tests that `name`, whose tokens are `words`, is no comment, place, company or generality. */
export function isSpecificName(name, words) {
  return (
    !words.some(isExcludedWord) &&
    !EMPTY_VERB.test(name) &&
    !words.every(isGenericWord) &&
    !RUN_ON_WORDS.test(name) &&
    !isPlaceName(name) &&
    !findRegion(name)
  );
}

export function isCoinedWord({ lower, key }) {
  return /^[a-z]{2}/.test(lower) && !isDictionaryWord(lower) && !isDictionaryWord(key);
}

/** Counts a hyphenated compound as one word. */
export function isSingleWord(words) {
  return words.slice(1).every((word) => word.separator === Separator.JOINED);
}

/** "Marlow Freight" and "Rio", as opposed to "Marlow CRM", "Marlow Pro" and "RIO" */
export function isPlainProperName(words) {
  if (words.some(({ casing, text }) => casing !== Casing.TITLE || /\d/.test(text))) return false;
  if (words.length === 1) return words[0].text.length <= MIN_NAME_LENGTH;
  return !PRODUCT_NAME_ENDINGS.has(words.at(-1).key);
}

/** The more a name looks like ordinary words, the more known tools must stand beside it. */
export function isProductName(words, adjacentToolCount, taxonomy) {
  const isCapitalized = words.every((word) => word.casing !== Casing.LOWER || /\d/.test(word.text));
  const isOneWord = isSingleWord(words);
  // Companies, people and places have this form too.
  const minToolCount = words.length === 1 ? 2 : 1;
  if (isPlainProperName(words) && adjacentToolCount < minToolCount) return false;
  if (words.length > 1 && NON_SUBJECT_NOUNS.has(words.at(-1).key))
    return isCapitalized && adjacentToolCount > 1;
  if (words.some(isCoinedWord)) return isCapitalized || (isOneWord && adjacentToolCount > 0);

  const head = words.at(-1);
  if (!isCapitalized || isPlural(head) || ACTIVITY_NOUN_ENDING.test(head.key)) return false;
  if (head.casing === Casing.TITLE && ADJECTIVE_OR_PERSON_ENDING.test(head.key)) return false;
  if (!isOneWord || !isCommonWord(head.lower)) return adjacentToolCount > 0;
  return adjacentToolCount > 1 && !getTaxonomyWords(taxonomy).headNouns.has(head.key);
}

/** "leak detection", as opposed to "circuit analyzers" */
export function isActivityName(words) {
  return ACTIVITY_NOUN_ENDING.test(words.at(-1).lower);
}

/** Tests for a compound noun that ends as some skill of the taxonomy does. */
export function isSkillNounPhrase(words, taxonomy) {
  const [modifier, head] = [words[0], words.at(-1)];
  if (words.length === 1 || head.separator !== Separator.SPACE || /\d/.test(head.text))
    return false;
  const { headNouns, verbs } = getTaxonomyWords(taxonomy);
  const mayStartWithVerb = verbs.has(modifier.key) || /(?:ing|[^s]s)$/.test(modifier.lower);
  if (modifier.lower.endsWith("ed") || (mayStartWithVerb && !isActivityName(words))) return false;
  return headNouns.has(head.key) && !NON_SUBJECT_NOUNS.has(head.key);
}
