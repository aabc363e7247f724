import { createWordSet } from "../../skills/wordSet.js";
import { classifyHeading } from "../headings.js";
import { compilePhrases } from "../phrases.js";
import { EMBEDDED_HEADINGS } from "../vocabulary/headings.js";
import { REQUIREMENT_OPENER, isDutyVerb } from "../vocabulary/openers.js";

// Text pasted from some apps loses its line breaks: they vanish ("skillsAbility to") or turn into
// spaces. Each rule below restores one kind of break.

const MIN_GLUED_LINE_LENGTH = 160;
const CONTEXT_LENGTH = 40;

const INLINE_BULLET =
  /[•●▪■◦‣⁃►➢➤✓✔]|(?<!\d)·|(?<=\S) ?\*(?= ?\p{Lu})|(?<=[.:\p{Ll}])-(?= \p{Lu})/gu;
const SPACED_DASH = / [-–](?= [\p{Lu}\d])/gu;
const MIN_DASH_BULLET_COUNT = 4;
const PUNCTUATION_JOINT =
  /(?<=[\p{L}\d)]{2}[.!?]|\p{L}:|\))(?!Net\b|Js\b|Pro\b|Com\b)(?=\p{Lu}[\p{Ll} ]|\p{Lu}{4}|\d+\+? )/gu;
const YEARS_JOINT = /(?<=\p{L}{3}[.:]?)(?=\d{1,2}(?:\+|-\d{1,2}\+?)? years?\b)/gu;
const CASE_JOINT = /(?<=[\p{Ll}\d])(?=\p{Lu})|(?<=\p{Lu}{2})(?=\p{Lu}\p{Ll}{2}|(?:At|We|As|In)$)/u;
const WORD = /[\p{L}\d]+/gu;
const CAPITALIZED_WORD = /(?<=[\p{L}\d)]) (?=\p{Lu}[\p{Ll}’'-]{2,20} \p{Ll}|\d{1,2}\+ years)/gu;
const EMBEDDED_HEADING = compilePhrases(EMBEDDED_HEADINGS, "g");
const UPPER_CASE_RUN = /\b\p{Lu}{4,20}(?:(?:,| ?[&/]| and\/or)? ?\b\p{Lu}{2,20}){0,5}\b:?/gu;

/** No line ends with one of these, so the capitalised word after it continues the sentence. */
export const CONNECTING_WORDS = createWordSet(`a an the and or of in on to for with as at
  by from our your their this is are be has have using including like such across
  into via that least minimum requires bring`);

/**
 * Restores the lost line breaks in `line`.
 *
 * @param {(word: string) => boolean} isKnownName whether a mixed-case word, such as "JavaScript",
 *   is one name
 */
export function splitGluedLine(line, isKnownName) {
  const bulleted = line.replace(INLINE_BULLET, "\n•");
  if (line.length < MIN_GLUED_LINE_LENGTH) {
    return bulleted.replace(WORD, (word) => splitAtOpeners(word, isKnownName)).split("\n");
  }
  return splitAtDashes(bulleted)
    .replace(PUNCTUATION_JOINT, "\n")
    .replace(YEARS_JOINT, "\n")
    .replace(WORD, (word) => splitGluedWord(word, isKnownName))
    .replace(UPPER_CASE_RUN, isolateUpperCaseHeading)
    .replace(EMBEDDED_HEADING, isolateHeading)
    .replace(CAPITALIZED_WORD, breakBeforeOpener)
    .split("\n");
}

function splitAtDashes(line) {
  const dashCount = line.match(SPACED_DASH)?.length ?? 0;
  return dashCount >= MIN_DASH_BULLET_COUNT ? line.replace(SPACED_DASH, "\n•") : line;
}

// In a short line a mixed-case word is more likely a product, unless it ends with an opener.
function splitAtOpeners(word, isKnownName) {
  const parts = word.split(CASE_JOINT);
  const isGlued = parts.length > 1 && (isOpener(parts.at(-1)) || isSectionName(parts[0]));
  return isGlued ? splitGluedWord(word, isKnownName) : word;
}

function splitGluedWord(word, isKnownName) {
  const parts = word.split(CASE_JOINT);
  return parts
    .map((part, index) =>
      index > 0 && isLineJoint(parts, index, isKnownName) ? `\n${part}` : part,
    )
    .join("");
}

function isLineJoint(parts, index, isKnownName) {
  const [earlier = "", left, right, later = ""] = [-2, -1, 0, 1].map((step) => parts[index + step]);
  const pair = left + right;
  if ([pair, earlier + pair, pair + later].some(isKnownName)) return false;
  if (/^\p{Ll}{3}/u.test(left) || isSectionName(left)) return true;
  if (left.length < 2 && !earlier) return false;
  return isOpener(right) || isSectionName(right) || left.length > 7 || isKnownName(earlier + left);
}

function isOpener(text) {
  return REQUIREMENT_OPENER.test(text) || isDutyVerb(text.split(" ")[0]);
}

function isSectionName(word) {
  return word.length > 5 && classifyHeading(word) !== null;
}

function getPreviousWord(line, index) {
  return (
    line
      .slice(Math.max(0, index - CONTEXT_LENGTH), index)
      .split(/[ \n]/)
      .findLast(Boolean) ?? ""
  );
}

function continuesSentence(line, index) {
  const previousWord = getPreviousWord(line, index);
  return CONNECTING_WORDS.has(previousWord.toLowerCase()) || /[,&/(]$/.test(previousWord);
}

function isolateUpperCaseHeading(text, index, line) {
  const isEmphasis = /^(?:REQUIRED|PREFERRED|PLUS|MUST HAVE)$/.test(text);
  return !isEmphasis && classifyHeading(text) ? isolateHeading(text, index, line) : text;
}

function isolateHeading(heading, index, line) {
  const following = line.slice(index + heading.length, index + heading.length + 3);
  const isHeading =
    /^\p{Lu}/u.test(heading) &&
    /^(?::| [\p{Lu}\d\n])/u.test(following) &&
    !continuesSentence(line, index);
  if (!isHeading) return heading;
  return following.startsWith(":") ? `\n${heading}` : `\n${heading}\n`;
}

function breakBeforeOpener(space, index, line) {
  const following = line.slice(index + 1, index + CONTEXT_LENGTH);
  const startsLine = /^\d/.test(following) || isOpener(following);
  // "Customer Experience team" and "Product Design skills" are names, not the start of a line.
  const followsName =
    /^\p{Lu}/u.test(getPreviousWord(line, index)) &&
    !/^(?:\d|\S+ (?:to|with|of|the|a|an|be|have)\b|Strong|Excellent|Proven|Demonstrated)/.test(
      following,
    );
  return startsLine && !followsName && !continuesSentence(line, index) ? "\n" : space;
}
