// Text pasted from some apps loses its line breaks outright: "communication skillsAbility to".
import { isCommonWord, isDictionaryWord, isFunctionWord } from "../../skills/vocabulary.js";
import { classifyHeading } from "../headings.js";
import { startsListItem } from "../vocabulary/openers.js";

const MIN_LONG_WORD_LENGTH = 7;
const MIN_GLUED_WORD_LENGTH = 6;
const MIN_SECTION_NAME_LENGTH = 6;

const INLINE_BULLET_PATTERNS = [
  /[•●▪■◦‣⁃►➢➤✓✔\uf0b7]/,
  /(?<!\d)·/,
  /[§Ø](?= [A-Z])/, // Wingdings bullets from Word
  /(?<=\S) ?\*(?= ?[A-Z])/,
  /(?<=[a-z])-(?= [A-Z])/,
  /(?<=[a-z)][.:]|ities|tions|ments)-(?= ?[A-Z])/,
];
const INLINE_BULLET = new RegExp(INLINE_BULLET_PATTERNS.map(({ source }) => source).join("|"), "g");
const DOTTED_NAME_END = "(?:Net|Js|Pro|Com|Io)\\b";
const PUNCTUATION_BOUNDARY = new RegExp(
  `(?:(?<=[\\p{L}\\d)]{2})(?<!www)[.!?](?!${DOTTED_NAME_END})|(?<=\\p{L}):|\\))` +
    "(?=\\p{Lu}[\\p{Ll} ]|\\p{Lu}{4})",
  "gu",
);
const NUMBER_BOUNDARY =
  /(?=\d)(?<=[a-z]{3}[.:)]?)(?:\d{1,2}(?:\+|-\d{1,2}\+?)? years?\b|401\(?k)/gi;
const ITEM_NUMBER = /(?<!\d)(\d{1,2})[.)] (?=\p{Lu})/gu;
const MIXED_CASE_WORD = /\b[A-Za-z\d][a-z\d]{0,40}[A-Z][A-Za-z\d]{0,80}/g;
const CASE_BOUNDARY =
  /(?<=[\p{Ll}\d])(?=\p{Lu})|(?<=\p{Lu}{2})(?=\p{Lu}\p{Ll}{2}|(?:At|We|As|In)$)|(?<=^\p{Lu})(?=\p{Lu}\p{Ll}{6})/u;

/**
 * Splits `line` where line breaks were dropped.
 *
 * @param {(word: string) => boolean} isKnownName whether a word, such as "JavaScript", is a name
 */
export function splitGluedLine(line, isKnownName) {
  const splitWords = (text, isBoundary) =>
    text.replace(MIXED_CASE_WORD, (word) => splitWord(word, isBoundary, isKnownName));
  const punctuated = splitNumberedItems(line)
    .replace(PUNCTUATION_BOUNDARY, "$&\n")
    .replace(NUMBER_BOUNDARY, "\n$&");
  const restored = splitWords(punctuated, isCertainBoundary);
  // "ServiceDetail" could be a product, so it is split only in a line that lost other breaks.
  const text = restored === line ? line : splitWords(restored, isLikelyBoundary);
  return text.replace(INLINE_BULLET, "\n•").split("\n");
}

// Only its place in a sequence tells the "2." of "pumps2. Weld" from that of "EC2. Build".
function splitNumberedItems(line) {
  const numbers = new Set(Array.from(line.matchAll(ITEM_NUMBER), ([, digits]) => Number(digits)));
  if (!numbers.has(1) || !numbers.has(2)) return line;
  let previousNumber = 0;
  return line.replace(ITEM_NUMBER, (marker, digits) => {
    const number = Number(digits);
    if (number !== 1 && number !== previousNumber + 1) return marker;
    previousNumber = number;
    return `\n${marker}`;
  });
}

function splitWord(word, isBoundary, isKnownName) {
  const parts = word.split(CASE_BOUNDARY);
  const separatedParts = parts.map((right, index) => {
    if (index === 0) return right;
    const [earlier = "", left, later = ""] = [-2, -1, 1].map((offset) => parts[index + offset]);
    const names = [left + right, earlier + left + right, left + right + later];
    const followsName = left.length > 2 && isKnownName(earlier + left);
    return isBoundary(left, right, followsName) && !names.some(isKnownName) ? `\n${right}` : right;
  });
  return separatedParts.join("");
}

function isCertainBoundary(left, right, followsName) {
  if (isSectionName(left) || (left.length > 3 && isCommonWord(left))) return true;
  if (/^[A-Z]{5}/.test(right) && isCommonWord(right.toLowerCase())) return true;
  return followsName && right.length > 5 && startsListItem(right);
}

function isLikelyBoundary(left, right, followsName) {
  if (/^\p{Ll}{3}/u.test(left) || left.length >= MIN_LONG_WORD_LENGTH || followsName) return true;
  if (isWordAfterCapitals(left, right)) return true;
  if (left.length < 2) return false;
  return startsListItem(right) || isSectionName(right) || isFunctionWord(right.toLowerCase());
}

/** "5 PMForklift", as opposed to "ESPHome" */
function isWordAfterCapitals(left, right) {
  return (
    /^\p{Lu}+$/u.test(left) &&
    right.length >= MIN_GLUED_WORD_LENGTH &&
    isDictionaryWord(right.toLowerCase())
  );
}

function isSectionName(word) {
  return word.length >= MIN_SECTION_NAME_LENGTH && classifyHeading(word) !== null;
}
