// Some job sites turn every line break into a space: "and the team Qualifications Strong SQL".
import { createWordSet } from "../../skills/wordSet.js";
import { classifyHeading } from "../headings.js";
import { compilePhrases } from "../phrases.js";
import { EMBEDDED_HEADINGS } from "../vocabulary/headings.js";
import { startsListItem } from "../vocabulary/openers.js";

const MIN_FLATTENED_LINE_LENGTH = 160;
const CONTEXT_LENGTH = 40;
const MIN_DASH_BULLET_COUNT = 4;

const SPACED_DASH = / [-–](?= [\p{Lu}\d])/gu;
const EMBEDDED_HEADING = compilePhrases(EMBEDDED_HEADINGS, "g");
const UPPER_CASE_RUN = /\b[A-Z]{4,20}(?:(?:,| ?[&/]| and\/or)? ?\b[A-Z]{2,20}){0,5}\b/g;
const WORDS_BEFORE_COLON = /(?: [\w’'&/]{1,20}){1,6}:/g;
const EMPHASIZED_WORD = /^(?:REQUIRED|PREFERRED|PLUS|MUST HAVE)$/;
const SPACE_BEFORE_ITEM = / (?=\p{Lu}[\p{Ll}’'-]{2,20},? \p{Ll}|\d{1,2}(?:\+|-\d) years)/gu;
const CERTAIN_ITEM_START =
  /^(?:\d|\S+ (?:to|with|in|of|the|an?|be|have|degree)\b|Strong|Excellent|Proven|Demonstrated)/;

/** No line ends with one of these, so the word after it continues the sentence. */
export const CONNECTING_WORDS = createWordSet(`
  a an the and or of in on to for with as at by from our your their this is are be has have using
  including like such across into via that least minimum requires bring`);

/** Splits `line` where line breaks became spaces. */
export function splitFlattenedLine(line) {
  if (line.length < MIN_FLATTENED_LINE_LENGTH) return [line];
  return splitAtDashes(line)
    .replace(UPPER_CASE_RUN, isolateUpperCaseHeading)
    .replace(EMBEDDED_HEADING, isolateHeading)
    .replace(WORDS_BEFORE_COLON, breakBeforeLabel)
    .replace(SPACE_BEFORE_ITEM, breakBeforeItem)
    .split("\n");
}

function splitAtDashes(line) {
  const dashCount = line.match(SPACED_DASH)?.length ?? 0;
  return dashCount >= MIN_DASH_BULLET_COUNT ? line.replace(SPACED_DASH, "\n•") : line;
}

function isolateUpperCaseHeading(text, index, line) {
  const isHeading = !EMPHASIZED_WORD.test(text) && classifyHeading(text);
  return isHeading ? isolateHeading(text, index, line) : text;
}

function isolateHeading(heading, index, line) {
  const following = line.slice(index + heading.length, index + heading.length + 2);
  const standsAlone = /^(?::| ?\n| ?$| [\p{Lu}\d])/u.test(following);
  if (!/^\p{Lu}/u.test(heading) || !standsAlone || continuesSentence(line, index)) return heading;
  return following.startsWith(":") ? `\n${heading}` : `\n${heading}\n`;
}

function breakBeforeLabel(words, index, line) {
  const labelStart = Array.from(words.matchAll(/ (?=[A-Z])/g), (match) => match.index).find(
    (start) => classifyHeading(words.slice(start + 1, -1)),
  );
  if (labelStart === undefined) return words;
  const previousWord = getPreviousWord(line, index + labelStart);
  if (/^\p{Lu}/u.test(previousWord) || continuesSentence(line, index + labelStart)) return words;
  return `${words.slice(0, labelStart)}\n${words.slice(labelStart)}`;
}

function breakBeforeItem(space, index, line) {
  const following = line.slice(index + 1, index + CONTEXT_LENGTH);
  if (!/^\d/.test(following) && !startsListItem(following)) return space;
  const previousWord = getPreviousWord(line, index);
  if (!/[\p{L}\d)]$/u.test(previousWord) || continuesSentence(line, index)) return space;
  // "Customer Experience team" and "Product Design skills" are names, not the start of a line.
  return /^\p{Lu}/u.test(previousWord) && !CERTAIN_ITEM_START.test(following) ? space : "\n";
}

function getPreviousWord(line, index) {
  const preceding = line.slice(Math.max(0, index - CONTEXT_LENGTH), index);
  return preceding.trimEnd().split(/[ \n]/).at(-1);
}

function continuesSentence(line, index) {
  const previousWord = getPreviousWord(line, index);
  return CONNECTING_WORDS.has(previousWord.toLowerCase()) || /[,&/(]$/.test(previousWord);
}
