import { compilePhrases, countWords, splitWords } from "../phrasePatterns.js";
import { findRanges } from "../ranges.js";
import { HEADING_KEYWORDS, HEADING_MODIFIERS, SECTION_PATTERNS } from "./vocabulary/headings.js";
import { startsWithDutyVerb } from "./vocabulary/openers.js";

const MIN_HEADING_LENGTH = 3;
const MAX_HEADING_LENGTH = 100;
const MAX_KEYWORD_HEADING_WORDS = 7;
const MAX_UNMARKED_IDIOM_WORDS = 7;
const MAX_LABEL_LENGTH = 60;
const SECTION_NOUN =
  /\b(?:Responsibilities|Qualifications|Perks)\b| Duties$|^(?:Benefits|Requirements) (?:at|for) /;
/** Leading symbols, and a trailing remark as in "Benefits (full-time staff)". */
const DECORATION =
  /^[^\p{L}\p{N}]+|(?<=benefits|perks|ities|duties|tions) \((?!pref|req|des)[^()]+\)(?=:?$)/giu;
const SKILLS_WORD = compilePhrases(
  "skill*, competencies, abilities, attributes, qualities, traits",
);
const SECOND_PERSON_START = /^(?:you|ideally|the (?:ideal|right|successful)|our ideal|we)\b/i;
const CONDITIONAL_END = /\b(?:if|if you|if you (?:also )?(?:have|are)|will have|will|who)\W{0,3}$/i;
const STATEMENT_END =
  /(?:[^.]\.|(?<! but not) (?:preferred|required|desired|a plus)|^preferred\))$/;
const OBJECT_PREPOSITION = /\b(?:experience|knowledge|skills?|background) (?:with|in|of|using)\b/i;
/** "(Nice to have) Experience in retail" */
const TAGGED_STATEMENT = /^\([^()]+\) \S+ \S/;
const COMMA_AFTER_IDEAL = /(?<=^ideal(?:ly)?),/i;
const REQUIRED_AND_PREFERRED =
  /\b(?:required|minimum|qualifications|requirements) ?(?:and|&|\/|or) ?(?:preferred|desired)\b/i;

/**
 * The section that a line opens.
 *
 * @param {string} text one line, without its bullet
 * @param {boolean} [isMarked] whether markup, such as a Markdown heading, marks it as a heading
 * @returns {{ kind: string, isSubordinate?: boolean } | null} null if the line is no known heading
 */
export function classifyHeading(text, isMarked = false) {
  if (text.length < MIN_HEADING_LENGTH || text.length > MAX_HEADING_LENGTH) return null;
  if (TAGGED_STATEMENT.test(text)) return null;
  const heading = text
    .replace(DECORATION, "")
    .replace(COMMA_AFTER_IDEAL, "")
    .replace(REQUIRED_AND_PREFERRED, "Required");
  const isFormatted = isMarked || hasHeadingFormat(heading);
  if (!isFormatted && STATEMENT_END.test(heading)) return null;

  const allowsKeywords =
    hasOnlyHeadingWords(heading) ||
    ((isFormatted || isTitledSection(heading)) && isShortLabel(heading));
  const section = SECTION_PATTERNS.find(
    ({ idiom, keyword }) =>
      (idiom && isIdiomHeading(heading, idiom, isFormatted)) ||
      (allowsKeywords && keyword?.test(heading)),
  );
  if (section?.isSubordinate && !isQualificationsHeading(heading, isFormatted)) return null;
  return section ?? null;
}

/** Whether every word of `text` belongs to a heading, as a heading inside a line must. */
export function isCompleteHeading(text) {
  if (SECTION_PATTERNS.some(({ idiom }) => idiom?.exec(text)?.[0] === text)) {
    return !/^(?:you|we)\b/i.test(text);
  }
  const keywords = findRanges(text, HEADING_KEYWORDS);
  if (keywords.at(-1)?.end !== text.length || !hasOnlyHeadingWords(text)) return false;
  // "The Education" more likely starts "The Education Coordinator".
  const section = classifyHeading(text);
  return (
    section !== null && (!section.isSubordinate || keywords.length > 1 || SKILLS_WORD.test(text))
  );
}

/** Splits "Label: content" into its parts, or returns null for a line without a label. */
export function splitLabel(text) {
  const colonIndex = text.indexOf(":");
  if (colonIndex < 2 || colonIndex > MAX_LABEL_LENGTH) return null;
  const content = text.slice(colonIndex + 1).trim();
  return content ? { label: text.slice(0, colonIndex).trim(), content } : null;
}

export function hasHeadingFormat(text) {
  return /(?:[:?…]|\.\.\.)$/.test(text) || (/\p{Lu}{4}/u.test(text) && !/\p{Ll}/u.test(text));
}

// "Dental Hygienist Responsibilities", "Benefits at Acme"
function isTitledSection(heading) {
  return SECTION_NOUN.test(heading) && !startsWithDutyVerb(heading);
}

// "Technical Skills" and "Skills and experience" are, but "Technical background" is a list item and
// "Patient Education:" is a group of duties.
function isQualificationsHeading(heading, isFormatted) {
  if (heading.match(HEADING_KEYWORDS).length > 1 || /^(?:your|key|the) /i.test(heading))
    return true;
  if (!isFormatted) return !/ [a-z]+$/.test(heading);
  return hasOnlyHeadingWords(heading) || SKILLS_WORD.test(heading);
}

function hasOnlyHeadingWords(heading) {
  const otherWords = splitWords(heading.replace(HEADING_KEYWORDS, " "));
  return otherWords.every((word) => HEADING_MODIFIERS.has(word));
}

// "Experience with these tools:" and "3 YEARS OF EXPERIENCE" are requirements, not headings.
function isShortLabel(heading) {
  if (countWords(heading) > MAX_KEYWORD_HEADING_WORDS) return false;
  if (OBJECT_PREPOSITION.test(heading) || /^\d|^must (?!have\W*$)/i.test(heading)) return false;
  return !/ (?:required|preferred|a plus)\W?$/i.test(heading) || heading.endsWith(":");
}

// "You have" is a heading, and "You have strong SQL skills" is not.
function isIdiomHeading(heading, idiom, isFormatted) {
  const match = idiom.exec(heading);
  if (!match) return false;
  const remainder = heading.slice(match[0].length);
  if (hasOnlyHeadingWords(remainder) || CONDITIONAL_END.test(heading)) return true;
  if (SECOND_PERSON_START.test(heading)) return isFormatted && !OBJECT_PREPOSITION.test(heading);
  return (
    isFormatted || /^wh(?:at|o) /i.test(heading) || countWords(heading) <= MAX_UNMARKED_IDIOM_WORDS
  );
}
