// Predicates on a token's surroundings. A span is `{ firstIndex, lastIndex }`, both inclusive.
import { Casing, Separator } from "./tokens.js";
import { CONJUNCTIONS, isFunctionWord } from "./vocabulary.js";
import { createWordSet } from "./wordSet.js";

const MIN_UPPER_CASE_RUN_LENGTH = 3;

// Words that follow a noun without forming a compound with it.
const NON_COMPOUND_WORDS = createWordSet(`
  experience skills knowledge required preferred etc ahead prior together up worth end`);
const NON_NOUN_ENDING = /(?:ly|ed|ing|\d)$/;

/** Returns the token before `index`, unless punctuation separates the two. */
export function getPreviousWord(tokens, index) {
  return tokens[index].separator <= Separator.SPACE ? tokens[index - 1] : undefined;
}

/** Returns the token after `index`, unless punctuation separates the two. */
export function getNextWord(tokens, index) {
  return tokens[index + 1]?.separator <= Separator.SPACE ? tokens[index + 1] : undefined;
}

export function isConjunction(token) {
  return CONJUNCTIONS.has(token?.lower);
}

export function isContentWord(token) {
  return token !== undefined && !isFunctionWord(token.lower);
}

export function isPlural(token) {
  return token.lower.endsWith("s") && !token.key.endsWith("s") && !/['’]/.test(token.lower);
}

/** Tests whether the noun at `index` only modifies the next one, as in "team calendars". */
export function isCompoundContinued(tokens, index) {
  const nextWord = getNextWord(tokens, index);
  if (!isContentWord(nextWord) || isPlural(tokens[index])) return false;
  if (NON_COMPOUND_WORDS.has(nextWord.lower)) return false;
  return nextWord.casing !== Casing.LOWER || !NON_NOUN_ENDING.test(nextWord.lower);
}

export function listIndexes({ firstIndex, lastIndex }) {
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_value, offset) => firstIndex + offset,
  );
}

/** Returns a sparse array that holds, at each token's index, the one of `spans` that covers it. */
export function mapTokensToSpans(tokens, spans) {
  const spansByTokenIndex = new Array(tokens.length);
  for (const span of spans) spansByTokenIndex.fill(span, span.firstIndex, span.lastIndex + 1);
  return spansByTokenIndex;
}

export function hasOverlap(first, second) {
  return first.firstIndex <= second.lastIndex && second.firstIndex <= first.lastIndex;
}

/** Tests whether only punctuation or a conjunction touches `span`, as in "Java, Go and Rust". */
export function isWholeItem(tokens, span) {
  return [getPreviousWord(tokens, span.firstIndex), getNextWord(tokens, span.lastIndex)].every(
    (token) => !token || isConjunction(token),
  );
}

/** Tests whether the spans `left` and `right` are consecutive items of an enumeration. */
export function isEnumeratedPair(tokens, left, right) {
  const distance = right.firstIndex - left.lastIndex;
  if (distance < 1 || distance > 3) return false;
  const { separator } = tokens[left.lastIndex + 1];
  if (separator === Separator.BREAK) return false;
  if (distance === 1) return separator > Separator.SPACE;
  return tokens.slice(left.lastIndex + 1, right.firstIndex).every(isConjunction);
}

/** Tests whether the token at `index` is part of all-capitals text, where casing says nothing. */
export function isInUpperCaseRun(tokens, index) {
  const isUpperCase = (token) => token?.casing === Casing.UPPER;
  let firstIndex = index;
  let lastIndex = index;
  for (let length = 1; length < MIN_UPPER_CASE_RUN_LENGTH; length += 1) {
    if (isUpperCase(getPreviousWord(tokens, firstIndex))) firstIndex -= 1;
    else if (isUpperCase(getNextWord(tokens, lastIndex))) lastIndex += 1;
    else return false;
  }
  return true;
}

/** Returns the offset in `text` where `span` ends, including a bracket that the span opened. */
export function getEndOffset(text, tokens, { firstIndex, lastIndex }) {
  const { end } = tokens[lastIndex];
  return text[end] === ")" && text.slice(tokens[firstIndex].start, end).includes("(")
    ? end + 1
    : end;
}
