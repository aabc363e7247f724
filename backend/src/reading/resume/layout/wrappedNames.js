import { findDegrees } from "../../degrees.js";
import { SUBJECT_WORDS } from "../../degreeWords.js";
import { createWordSet } from "../../skills/wordSet.js";
import { ORGANISATION_NOUNS, TITLE_NOUNS } from "../entries/titleWords.js";
import { isStrongHeading } from "../sections/headings.js";
import { getFirstWord, splitWords } from "../words.js";

const ENDING_WORDS = new Set([
  ...ORGANISATION_NOUNS,
  ...createWordSet(`certificate certification community diploma high licence license medical
    professional qualification specialization state technical`),
]);
const FIRST_FIELD_END = /[,|(\t–—]| - |$/;
const UNCLOSED_BRACKET = /\([^()]*$/;

/**
 * Whether `line` ends a name that the full line `previous` began in a narrow column. Its first
 * field must consist of words that end a name and hardly ever make one up: "Community College".
 */
export function endsWrappedName(line, previous) {
  const hasRoom = previous.remainingWidth > getFirstWord(line.text).length + 1;
  if (hasRoom || line.isAfterGap || isStrongHeading(previous.text)) return false;
  if (UNCLOSED_BRACKET.test(previous.text) && line.text.includes(")")) return true;
  if (line.style !== previous.style && !previous.leadingRun) return false;

  const words = splitWords(line.text.slice(0, line.text.search(FIRST_FIELD_END)));
  const consistsOf = (vocabulary) =>
    words.length > 0 && words.every((word) => vocabulary.has(word));
  if (consistsOf(ENDING_WORDS) || words[0] === "in" || words[0] === "of") return true;
  if (consistsOf(SUBJECT_WORDS)) return findDegrees(previous.text).length > 0;
  const isEmphasised = line.style !== "" && line.style === previous.style;
  return consistsOf(TITLE_NOUNS) && (isEmphasised || /\bcertified\b/i.test(previous.text));
}
