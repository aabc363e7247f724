// Evidence, in the words next to a span, for or against its naming a skill.
import { getNextWord, getPreviousWord, isContentWord, isInUpperCaseRun } from "./syntax.js";
import { Casing, Separator } from "./tokens.js";
import { createWordSet } from "./wordSet.js";

const PROFICIENCY_WORDS = createWordSet(`
  experience experienced proficiency proficient knowledge skill skilled expertise expert fluent
  fluency familiar familiarity background advanced intermediate basic native conversational strong
  certified certification understanding competent bilingual`);
const PRODUCT_NOUNS = createWordSet(`
  developer programmer programming language framework library script scripting software spreadsheet
  formula macro database user administrator code application app service dashboard report
  model api backend component speaker speaking`);
const USAGE_WORDS = createWordSet("in with using use used via including like utilizing");
const CUE_PREPOSITIONS = createWordSet("in with of for");
const LANGUAGE_LEVELS = createWordSet("a1 a2 b1 b2 c1 c2 native fluent conversational");
const COPULA_WORDS = createWordSet("is are a an would be");
const REQUIREMENT_WORDS = createWordSet(
  "required preferred essential desirable plus advantage asset",
);
const DUTY_WORDS = createWordSet(`
  responsible perform performed performing handle handled handling oversee oversaw overseeing manage
  managed managing conduct conducted conducting assist assisted including specialized specializing`);
const NAME_SUFFIXES = createWordSet("based speaking powered driven certified");
const VERSION_NUMBER = /^v?\d{1,4}$/;
const YEAR = /^(?:19|20)\d\d$/;
const SEASONS = createWordSet("spring summer fall autumn winter");

function isSlashedInitials(tokens, index) {
  if (tokens[index]?.separator !== Separator.SLASH) return false;
  return tokens[index - 1].text.length === 1 && tokens[index].text.length === 1;
}

/** "C-level", "go-to", "R&D", "A/C" */
export function isWordFragment(tokens, { firstIndex, lastIndex }) {
  const nextToken = tokens[lastIndex + 1];
  if (tokens[firstIndex].separator === Separator.JOINED) return true;
  if (isSlashedInitials(tokens, firstIndex) || isSlashedInitials(tokens, lastIndex + 1))
    return true;
  return nextToken?.separator === Separator.JOINED && !NAME_SUFFIXES.has(nextToken.key);
}

/** "Spring 2021" */
export function isSeason(tokens, { lastIndex }) {
  return SEASONS.has(tokens[lastIndex].key) && YEAR.test(tokens[lastIndex + 1]?.key);
}

function isNamePart(token) {
  if (!isContentWord(token) || token.casing !== Casing.TITLE) return false;
  return !PROFICIENCY_WORDS.has(token.key) && !PRODUCT_NOUNS.has(token.key);
}

/** "Series C", "Epic Games" */
export function isInLongerName(tokens, { firstIndex, lastIndex }) {
  const previousWord = getPreviousWord(tokens, firstIndex);
  if (isNamePart(previousWord) && previousWord.separator !== Separator.BREAK) return true;
  return isNamePart(getNextWord(tokens, lastIndex));
}

/** Returns the word before `index`, skipping links: "knowledge" in "knowledge of using X". */
function getGoverningWord(tokens, index) {
  const firstIndex = getPreviousWord(tokens, index)?.key === "using" ? index - 1 : index;
  const previousWord = getPreviousWord(tokens, firstIndex);
  return CUE_PREPOSITIONS.has(previousWord?.key) ? tokens[firstIndex - 2] : previousWord;
}

/** "background in X" */
export function isObjectOfProficiencyCue(tokens, index) {
  return (
    CUE_PREPOSITIONS.has(getPreviousWord(tokens, index)?.key) &&
    PROFICIENCY_WORDS.has(getGoverningWord(tokens, index)?.key)
  );
}

/** "Go experience", "advanced Excel", "knowledge of framing", "German (B2)", "Rust is a plus" */
export function hasProficiencyCue(tokens, { firstIndex, lastIndex }) {
  if (PROFICIENCY_WORDS.has(getGoverningWord(tokens, firstIndex)?.key)) return true;
  let index = lastIndex + 1;
  if (LANGUAGE_LEVELS.has(tokens[index]?.key)) return true;
  if (!(tokens[index]?.separator <= Separator.BRACKET)) return false;
  if (PROFICIENCY_WORDS.has(tokens[index].key)) return true;
  while (COPULA_WORDS.has(tokens[index]?.key)) index += 1;
  return REQUIREMENT_WORDS.has(tokens[index]?.key);
}

/** "written in Go", "Swift developer", "Outlook 2016" */
export function hasUsageCue(tokens, { firstIndex, lastIndex }) {
  if (USAGE_WORDS.has(getPreviousWord(tokens, firstIndex)?.key)) return true;
  const nextKey = getNextWord(tokens, lastIndex)?.key ?? "";
  return PRODUCT_NOUNS.has(nextKey) || VERSION_NUMBER.test(nextKey);
}

export function hasDistinctiveCasing(tokens, index) {
  const { casing, separator, text } = tokens[index];
  if (casing === Casing.LOWER || isInUpperCaseRun(tokens, index)) return false;
  return separator !== Separator.BREAK || (casing !== Casing.TITLE && text.length > 1);
}

/** "responsible for framing", "handled billing" */
export function hasDutyCue(tokens, { firstIndex }) {
  return DUTY_WORDS.has(getGoverningWord(tokens, firstIndex)?.key);
}
