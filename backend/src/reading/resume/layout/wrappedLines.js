import { createWordSet } from "../../skills/wordSet.js";
import { isDutyOpener } from "../entries/prose.js";
import { isStrongHeading } from "../sections/headings.js";
import { buildAlternation, getFirstWord } from "../words.js";
import { replaceLineText } from "./line.js";
import { endsWrappedName } from "./wrappedNames.js";

const CONNECTIVES = createWordSet(
  "a an and as at by for from in including of on or the to using with",
);
const OPEN_ENDING = new RegExp(`(?:[,&/(]|\\p{L}-| ${buildAlternation(CONNECTIVES)})$`, "u");
// First parts of compounds, whose hyphen is not an artefact of wrapping.
const COMPOUND_PREFIXES =
  createWordSet(`back client co cost cross customer data day decision detail e
  end evidence fast front full hands high in large long low mid month multi non on open part patient
  post problem real self short third time user well year`);
const LOWER_CASE_START = /^\p{Ll}+(?:[ ,;)/-]|\.(?!\w)|$)/u;
const LABEL = /^[^:,]{2,32}:/;
const ENDING_LENGTH = 12;
// Character widths are estimates, and a ragged margin hides the true one.
const WIDTH_TOLERANCE = 4;
const MIN_WRAPPED_LENGTH = 24;
const MIN_PROSE_LENGTH = 60;
const MIN_PROSE_SIGN_COUNT = 4;

/** Joins each line that continues a sentence or a list to the line that started it. */
export function joinWrappedLines(lines) {
  const groups = [];
  for (const line of lines) {
    const group = groups.at(-1);
    if (group && isContinuation(line, group)) group.push(line);
    else groups.push([line]);
  }
  return groups.map((group) =>
    group.length === 1 ? group[0] : replaceLineText(group[0], group.map(getJoinedText).join("")),
  );
}

function isContinuation(line, group) {
  const [first, previous] = [group[0], group.at(-1)];
  if (line.isBullet || line.isFlowStart || line.text.includes("\t")) return false;
  if (endsWithDates(previous)) return false;
  if (endsWrappedName(line, previous)) return true;
  return LOWER_CASE_START.test(line.text)
    ? continuesInLowerCase(line, previous, first)
    : continuesWithCapital(line, previous, first);
}

function continuesInLowerCase(line, previous, first) {
  if (hasOpenEnding(previous) || isUnderBullet(line, first)) return true;
  if (isEntryStart(line) || (line.isAfterGap && isStrongHeading(line.text))) return false;
  return isFullLine(previous, line) || previous.text.length >= MIN_PROSE_LENGTH;
}

function continuesWithCapital(line, previous, first) {
  if (line.isAfterGap || isEntryStart(line)) return false;
  if (isStrongHeading(line.text) || LABEL.test(line.text)) return false;
  if (hasOpenEnding(previous)) return true;
  if (/[.!?:]$/.test(previous.text)) return false;

  const isFull = isFullLine(previous, line);
  if (first.isBullet) {
    const isLong = isFull || previous.text.length >= MIN_PROSE_LENGTH;
    return isLong && isUnderBullet(line, first) && line.periods.length === 0;
  }
  if (!isFull || isDutyOpener(getFirstWord(line.text))) return false;
  return line.style === "" && line.indent >= previous.indent - 1 && isRunningText(previous);
}

function endsWithDates({ text, periods }) {
  return !text.endsWith(",") && periods.some(({ end }) => end >= text.length - 1);
}

function hasOpenEnding({ text }) {
  return OPEN_ENDING.test(text.slice(-ENDING_LENGTH));
}

function isUnderBullet(line, first) {
  return first.isBullet && !line.isAfterGap && Math.round(line.indent - first.indent) > 0;
}

function isFullLine({ text, remainingWidth }, nextLine) {
  const requiredWidth = getFirstWord(nextLine.text).length + WIDTH_TOLERANCE;
  return text.length >= MIN_WRAPPED_LENGTH && remainingWidth <= requiredWidth;
}

function isEntryStart(line) {
  return line.periods.some(
    ({ isRange, start, end }) => isRange || end - start === line.text.length,
  );
}

// A full line of capitalised fields is an entry's header; a paragraph or a list is not.
function isRunningText({ text, periods }) {
  if (periods.some((period) => period.isRange) || text.includes("@")) return false;
  return (text.match(/ [a-z]|,/g)?.length ?? 0) >= MIN_PROSE_SIGN_COUNT;
}

function getJoinedText({ text }, index, group) {
  const next = group[index + 1];
  if (!next) return text;
  if (!/\p{L}[-/]$/u.test(text.slice(-2))) return `${text} `;
  return isHyphenatedWord(text, next.text) ? text.slice(0, -1) : text;
}

function isHyphenatedWord(text, nextText) {
  const prefix = /(\p{L}+)-$/u.exec(text.slice(-ENDING_LENGTH))?.[1];
  return (
    Boolean(prefix) && !COMPOUND_PREFIXES.has(prefix.toLowerCase()) && /^\p{Ll}/u.test(nextText)
  );
}
