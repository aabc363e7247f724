// Some job sites turn every line break into a space: "and the team Qualifications Strong SQL".
import { createWordSet } from "../../skills/wordSet.js";
import { classifyHeading, isCompleteHeading } from "../headings.js";
import { HEADING_START } from "../vocabulary/headings.js";
import { REQUIREMENT_OPENER, startsWithDutyVerb } from "../vocabulary/openers.js";

const MAX_HEADING_WORDS = 7;
const ITEM_START_WORDS = 4;
const MIN_DASH_BULLET_COUNT = 4;

const SPACED_DASH = /(?<=[\p{Ll}.:)]) [-–](?= \p{Lu}\p{Ll}+ \p{Ll}| \d)/gu;
const CAPITALIZED = /^[\p{Lu}\d]/u;
const LOWER_CASE = /^\p{Ll}/u;
const YEARS_START = /^\d{1,2}(?:\+|[-–]\d{1,2}\+?) years/;
const CERTAIN_ITEM_START =
  /^(?:\S+ (?:to|with|in|of|the|an?|be|have|[Dd]egree)\b|Strong|Excellent|Proven|Demonstrated)/;
const EMPLOYER_HEADING = /^(?:About|Why Join) (\w+)$/i;
const BLURB_OPENERS = createWordSet("At Founded Our We We’re We're");
const CREDENTIAL_NOUNS = createWordSet("Certification Certified Degree");
const ITEM_ENDINGS = createWordSet("experience skills");
const SENTENCE_OPENERS = createWordSet("Are Have You You’ll You'll We We’re We're This");

/** Any other lone word, such as "Experience" or "Mission", is more often part of a name. */
const ONE_WORD_HEADINGS = createWordSet(`
  benefits compensation duties perks qualifications requirements responsibilities`);

/** No line ends with one of these, so the word after it continues the sentence. */
export const CONNECTING_WORDS = createWordSet(`
  a an the and or of in on to for with as at by from our your their this is are be has have using
  including like such across into via that least minimum requires bring`);

/**
 * Splits `line` where line breaks became spaces.
 *
 * @param {(words: string) => boolean} isKnownName whether words, such as "Benefits Administration",
 *   are a name
 */
export function splitFlattenedLine(line, isKnownName) {
  const words = line.split(" ");
  const lines = [[]];
  for (let index = 0; index < words.length;) {
    const mayStartLine = CAPITALIZED.test(words[index]) && !isContinuedAfter(lines.at(-1).at(-1));
    const heading = mayStartLine ? findHeading(words, index, isKnownName) : null;
    if (heading || (mayStartLine && startsItem(words, index))) lines.push([]);
    lines.at(-1).push(...(heading ?? [words[index]]));
    // A label keeps its content, since "Pay: $30" covers only its own line.
    if (heading && !isDetailLabel(heading.join(" "))) lines.push([]);
    index += heading?.length ?? 1;
  }
  return splitAtDashes(lines.map((lineWords) => lineWords.join(" ")).join("\n")).split("\n");
}

function isContinuedAfter(word = "") {
  return CONNECTING_WORDS.has(word.toLowerCase()) || /[,&/(•●–-]$/.test(word);
}

/** The words of the longest heading that starts at `index`, or null. */
function findHeading(words, index, isKnownName) {
  if (!HEADING_START.test(words[index])) return null;
  for (let length = MAX_HEADING_WORDS; length > 0; length -= 1) {
    const heading = words.slice(index, index + length);
    if (isHeading(heading.join(" "), words[index + length] ?? "", isKnownName)) return heading;
  }
  return null;
}

function isHeading(text, nextWord, isKnownName) {
  if (/[.:;!?] /.test(text)) return false;
  if (text.endsWith(":"))
    return classifyHeading(text.slice(0, -1)) !== null || /^Preferred /.test(text);
  if (LOWER_CASE.test(nextWord) || (/[&:]$/.test(nextWord) && !classifyHeading(nextWord)))
    return false;
  const employer = EMPLOYER_HEADING.exec(text)?.[1];
  if (employer && (nextWord.startsWith(employer) || BLURB_OPENERS.has(nextWord))) return true;
  if (/[ /]/.test(text)) return isCompleteHeading(text);
  return ONE_WORD_HEADINGS.has(text.toLowerCase()) && !isKnownName(`${text} ${nextWord}`);
}

function isDetailLabel(text) {
  const section = classifyHeading(text);
  return (
    text.endsWith(":") &&
    (!text.includes(" ") || section?.isSubordinate || section?.kind === "unknown")
  );
}

function startsItem(words, index) {
  const previousWord = words[index - 1] ?? "";
  if (!/[\p{L}\d)]$/u.test(previousWord) || CREDENTIAL_NOUNS.has(words[index])) return false;
  const start = words.slice(index, index + ITEM_START_WORDS).join(" ");
  if (YEARS_START.test(start)) return true;

  const continuesInLowerCase = LOWER_CASE.test(words[index + 1] ?? "");
  if (SENTENCE_OPENERS.has(words[index])) return continuesInLowerCase;
  if (
    ITEM_ENDINGS.has(previousWord) &&
    /^\p{Lu}\p{Ll}+$/u.test(words[index]) &&
    continuesInLowerCase
  )
    return true;
  if (!REQUIREMENT_OPENER.test(start) && !startsWithDutyVerb(start)) return false;
  // "in Structural Design of bridges"
  const isInName = /^\p{Lu}\p{Ll}/u.test(previousWord) && words[index + 1] === "of";
  if (isInName && !REQUIREMENT_OPENER.test(start)) return false;
  // "Customer Experience team" and "uses Advanced Excel" hold names, not the start of a line.
  return CERTAIN_ITEM_START.test(start) || (continuesInLowerCase && !/^\p{Lu}/u.test(previousWord));
}

function splitAtDashes(text) {
  const dashCount = text.match(SPACED_DASH)?.length ?? 0;
  return dashCount >= MIN_DASH_BULLET_COUNT ? text.replace(SPACED_DASH, "\n•") : text;
}
