// Whether words that the taxonomy lacks have the form of a skill's name.
import { memoizeIndex } from "./indexCache.js";
import { listTerms } from "./names.js";
import { NON_SKILL_WORDS } from "./nonSkillWords.js";
import { isContentWord, isPlural } from "./syntax.js";
import { Casing, Separator, tokenizeText } from "./tokens.js";
import { isCommonWord, isDictionaryWord } from "./vocabulary.js";

const MAX_WORD_COUNT = 3;
const MAX_WORD_LENGTH = 16;
const MIN_NAME_LENGTH = 3;
// Two sentences that lost the break between them: "ExcelStrong communication".
const RUN_ON_WORDS =
  /[a-z]{3}[A-Z][a-z]+ [a-z]|(?:^| )[a-z]{4,16}[A-Z]|[a-z]{5}\.?\d$|\w{2}[A-Z][a-z]{9}/;
const ACTIVITY_NOUN_ENDING = /(?:ing|tion|sion|ment|ance|ysis|design|control|repair|review)$/;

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
  return words.every(isAllowedWord) && !/^\d|['’]|^e\.g/.test(name) && !hasRunOnWords(name);
}

export function hasRunOnWords(name) {
  return RUN_ON_WORDS.test(name);
}

function isCoinedWord({ lower, key }) {
  return /^[a-z]{2}/.test(lower) && !isDictionaryWord(lower) && !isDictionaryWord(key);
}

/** The more a name looks like ordinary words, the more known tools must stand beside it. */
export function isProductName(words, adjacentToolCount, taxonomy) {
  const isCapitalized = words.every((word) => word.casing !== Casing.LOWER || /\d/.test(word.text));
  const isOneWord = words.slice(1).every((word) => word.separator === Separator.JOINED);
  if (words.some(isCoinedWord)) return isCapitalized || (isOneWord && adjacentToolCount > 0);

  const head = words.at(-1);
  if (!isCapitalized || isPlural(head) || ACTIVITY_NOUN_ENDING.test(head.key)) return false;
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
  return headNouns.has(head.key);
}
