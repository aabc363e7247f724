// Decides whether a phrase that the taxonomy lacks is a subject worth a row of the chart.
import { MAX_SKILL_NAME_LENGTH } from "@stepwell/rules/limits.js";
import { isSoftwareProfile } from "../../skills/documentProfile.js";
import { isFieldWord } from "../../skills/fieldWords.js";
import { findSkillByName } from "../../skills/names.js";
import { sumSignals } from "../../skills/signals.js";
import { isInUpperCaseRun, isPlural, listIndexes } from "../../skills/syntax.js";
import { tagTokens } from "../../skills/tagger/skillSpans.js";
import {
  isCoinedWord,
  isPlainProperName,
  isSingleWord,
  isSpecificName,
} from "../../skills/termShapes.js";
import { Casing, tokenizeText } from "../../skills/tokens.js";
import { isCommonWord, isEverydayWord, isFunctionWord } from "../../skills/vocabulary.js";
import { createWordSet } from "../../skills/wordSet.js";
import { countWords } from "../../phrasePatterns.js";
import { isDutyVerb } from "../vocabulary/openers.js";
import { DISCIPLINE_NOUNS, isGenericWord, NON_SUBJECT_NOUNS } from "../../skills/subjectWords.js";
import { hasRoleNoun } from "../vocabulary/titles.js";
import { Cue } from "./askedPhrases.js";

const MAX_SUBJECT_WORDS = 3;
const MIN_NAME_LENGTH = 3;
const NAME_FORMAT = /^[a-z][a-z\d .&/+#‑-]*[a-z\d+#]$/i;
const MIN_SCORE = 5;
/** What the span tagger adds to a score when it is certain. */
const TAGGER_WEIGHT = 3;
const CUE_WEIGHTS = {
  [Cue.KNOWLEDGE]: 2.5,
  [Cue.TRAILING]: 2.5,
  [Cue.DETAIL]: 2,
  [Cue.OBJECT]: 2,
  [Cue.LINE]: 1.5,
};
const NON_SUBJECT_DETERMINERS = createWordSet("a an our your their its this these each every");
const EMPTY_HEADS = createWordSet("growth material model process program tool");
const MODIFIER_ENDING = /(?:[^e]ed|ly|al|ive|ous|ble|ic|ary|ful|less|[^m]ent|ant|facing)$/;
const PARTICIPLE = /^[A-Z][a-z]+[^e]ed$/;
const TECHNICAL_ENDING = /(?:ology|iatry|graphy|urgy|metry|scopy|emia|itis|osis|tomy)$/;
const NOUNS_WITH_MODIFIER_ENDING = createWordSet(`
  appraisal assembly cable coolant disposal logic manual metal removal retrieval supply`);

/**
 * Skills that the taxonomy lacks, where the wording leaves little doubt that one is meant:
 * "Knowledge of soil-structure interaction", "construction loan experience preferred".
 *
 * @param phrases those of `findAskedPhrases` that hold no known skill
 */
export function findNamedSubjects(phrases, { tokens, mentionTerms, profile }) {
  let tags;
  return phrases.filter((phrase) => {
    if (!isCandidate(phrase, profile.taxonomy)) return false;
    const score = scoreSubject(phrase, { tokens, profile });
    if (score >= MIN_SCORE) return true;
    if (score + TAGGER_WEIGHT <= MIN_SCORE) return false;
    tags ??= tagTokens(tokens, mentionTerms, profile.taxonomy);
    const probability = Math.min(...listIndexes(phrase).map((index) => tags[index].skill));
    return score + TAGGER_WEIGHT * probability >= MIN_SCORE;
  });
}

function isCandidate(phrase, taxonomy) {
  const { name, cue, siblings, previousWord, nextWord } = phrase;
  return (
    (cue !== null || siblings.length > 0) &&
    !siblings.some(({ skill }) => skill.type === "quality") &&
    !NON_SUBJECT_DETERMINERS.has(previousWord) &&
    nextWord !== "of" &&
    !phrase.hasExamples &&
    isNounPhrase(phrase) &&
    !isOrdinaryWord(phrase) &&
    !isPersonOrCompany(phrase) &&
    isPlausibleName(name) &&
    !findSkillByName(name, taxonomy)
  );
}

// Alone, such a word is too broad ("fixtures") or modifies a later one: "gas and water lines".
function isOrdinaryWord(phrase) {
  const { words, siblings } = phrase;
  const head = words.at(-1);
  if (!isSingleWord(words) || isListedProduct(phrase) || words.some(isCoinedName)) return false;
  const isListedJargon =
    siblings.length > 1 && isUncommonWord(head) && (isPlural(head) || !isCommonWord(head.lower));
  const standsAlone = phrase.isSoleSubject && phrase.list.phrases.length === 1;
  return (
    !standsAlone && !isListedJargon && !TECHNICAL_ENDING.test(head.lower) && !/\d/.test(phrase.name)
  );
}

/** "experience working with Dana Okafor" */
function isPersonOrCompany(phrase) {
  const { words } = phrase;
  const isFullName = words.length > 1 && isPlainProperName(words) && isCoinedWord(words.at(-1));
  return isFullName && !isListedProduct(phrase) && !/^(?:in|of|using)$/.test(phrase.previousWord);
}

function isCoinedName(word) {
  return word.casing !== Casing.LOWER && isCoinedWord(word);
}

// A capital at the start of a statement says nothing.
function isListedProduct({ words, siblings, firstIndex }) {
  return (
    isCapitalized(words) && firstIndex > 0 && siblings.some(({ skill }) => skill.type === "tool")
  );
}

function isCapitalized(words) {
  return words.every(({ text }) => /[\p{Lu}\d]/u.test(text));
}

function isNounPhrase(phrase) {
  const [first, head] = [phrase.words[0], phrase.words.at(-1)];
  if (isListedProduct(phrase)) return !PARTICIPLE.test(head.text);
  if (isDutyVerb(first.lower) && !DISCIPLINE_NOUNS.has(first.lower)) return false;
  if (isCoinedName(head)) return true;
  return !MODIFIER_ENDING.test(head.lower) || NOUNS_WITH_MODIFIER_ENDING.has(head.lower);
}

/** Whether `name` is specific enough, and no place or job title, to be a row of the chart. */
export function isPlausibleName(name) {
  if (name.length < MIN_NAME_LENGTH || name.length > MAX_SKILL_NAME_LENGTH) return false;
  if (countWords(name) > MAX_SUBJECT_WORDS || !NAME_FORMAT.test(name)) return false;
  const words = tokenizeText(name);
  return (
    !words.some(({ lower }) => isFunctionWord(lower)) &&
    !NON_SUBJECT_NOUNS.has(words.at(-1).key) &&
    isSpecificName(name, words) &&
    !hasRoleNoun(name)
  );
}

function isUncommonWord({ lower, key }) {
  return /^\p{L}{3}/u.test(lower) && !isEverydayWord(lower) && !isEverydayWord(key);
}

// "Minimizing costs", as opposed to "billing systems".
function isLikelyVerb({ key }, profile) {
  return key.endsWith("ing") && !DISCIPLINE_NOUNS.has(key) && !isFieldWord(key, profile);
}

function scoreSubject(phrase, { tokens, profile }) {
  const { words, cue, siblings, firstIndex } = phrase;
  const head = words.at(-1);
  const specificWords = words.filter((word) => !isGenericWord(word));
  const hasCoinedName = words.some(isCoinedName) && !isInUpperCaseRun(tokens, firstIndex);
  const isName = hasCoinedName || isListedProduct(phrase);
  const hasUncommonWord = specificWords.some(isUncommonWord);
  return sumSignals([
    [cue !== null, CUE_WEIGHTS[cue]],
    [phrase.isSoleSubject, siblings.length === 0 ? 2 : 1],
    [siblings.length > 0, 0.5],
    [siblings.length > 1, 0.5],
    [hasCoinedName, 1.5],
    [isListedProduct(phrase), 1.5],
    [specificWords.some(({ key }) => isFieldWord(key, profile)), 1],
    [hasUncommonWord, 1],
    [cue === Cue.KNOWLEDGE && words.length > 1 && isCapitalized(words), 0.5],
    [words.length > 1, 0.5],
    [specificWords.length > 1, 1],
    [words.length > 1 && DISCIPLINE_NOUNS.has(head.key), 1],
    [TECHNICAL_ENDING.test(head.lower), 2],
    [words.length === 1 && !isName && !isPlural(head), -1.5],
    [!isName && isGenericWord(head) && !DISCIPLINE_NOUNS.has(head.key), -0.5],
    // "Proposal processes" says no more than its one everyday word.
    [!isName && specificWords.length === 1 && !hasUncommonWord && EMPTY_HEADS.has(head.key), -1.5],
    [words.slice(0, -1).some((word) => isLikelyVerb(word, profile)), -1.5],
    // The taxonomy covers software so densely that what it lacks there is mostly paraphrase.
    [!isName && isSoftwareProfile(profile), -1.5],
  ]);
}
