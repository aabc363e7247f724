import { isStrongHeading } from "../sections/headings.js";
import { cleanText } from "./cleanText.js";
import { createLine } from "./line.js";

const LINE_BREAK = /\r\n|[\n\r\f\v\u0085\u2028\u2029]/;
const UPPER_CASE_PHRASE = /\b[A-Z]{4,20}(?: (?:& )?[A-Z]{4,20}){0,2}\b:?/g;
const MIN_UNBROKEN_LENGTH = 300;
const HORIZONTAL_RULE = /^[-=_*~─━═ ]{3,}$/;
const MARKDOWN_HEADING = /^#{1,6}(?= )/;
const DECORATION = /^[=~_#-]{2,80} ?|^# | [=~_#-]{2,80}$|\*{2,80}/g;
const MARKDOWN_EMPHASIS = /^([*_])(\S.{0,200})\1$/;
const MARKDOWN_LINK = /\[([^[\]]{1,100})\]\([^()]{1,300}\)/g;
// Text whose longest lines fall outside this range was not hard-wrapped.
const MIN_WRAP_WIDTH = 60;
const MAX_WRAP_WIDTH = 180;
const WRAP_WIDTH_PERCENTILE = 0.9;

/** Returns the lines of plain text or Markdown. */
export function readTextLines(text) {
  const rows = separateColumns(text.split(LINE_BREAK).flatMap(restoreLineBreaks)).map((row) =>
    row.trimEnd(),
  );
  const wrapWidth = estimateWrapWidth(rows);

  return rows.flatMap((row, index) => {
    if (isBlankRow(row)) return [];
    const content = row.trimStart();
    const isUnderlined = HORIZONTAL_RULE.test(rows[index + 1] ?? "");
    return createLine(cleanText(removeMarkup(content)), {
      style: MARKDOWN_HEADING.exec(content)?.[0] ?? (isUnderlined ? "underlined" : ""),
      indent: row.length - content.length,
      remainingWidth: wrapWidth - row.length,
      isAfterGap: index > 0 && isBlankRow(rows[index - 1]),
    });
  });
}

// Text copied out of a PDF viewer can lose its line breaks. Headings and bullets show where they were.
function restoreLineBreaks(row) {
  if (row.length < MIN_UNBROKEN_LENGTH) return row;
  const text = row.replace(UPPER_CASE_PHRASE, (phrase) =>
    isStrongHeading(phrase) ? `\n${phrase}\n` : phrase,
  );
  return text === row ? row : text.split(/\n| (?=• )|(?<=[a-z]{4}\.) (?=[A-Z])/);
}

// Two headings in one row start two columns, aligned with spaces.
function separateColumns(rows) {
  const getCells = (row) => row.trim().split(/ {3,}/);
  const index = rows.findIndex(
    (row) => getCells(row).length === 2 && getCells(row).every(isStrongHeading),
  );
  if (index < 0) return rows;

  const offset = rows[index].lastIndexOf(getCells(rows[index])[1]);
  const crossingIndex = rows.findIndex(
    (row, rowIndex) => rowIndex > index && /\S/.test(row[offset - 1] ?? ""),
  );
  const endIndex = crossingIndex < 0 ? rows.length : crossingIndex;
  const columnRows = rows.slice(index, endIndex);
  return [
    ...rows.slice(0, index),
    ...columnRows.map((row) => row.slice(0, offset)),
    ...columnRows.map((row) => row.slice(offset)),
    ...rows.slice(endIndex),
  ];
}

function isBlankRow(row) {
  return row === "" || HORIZONTAL_RULE.test(row);
}

function removeMarkup(text) {
  return text.replace(DECORATION, "").replace(MARKDOWN_EMPHASIS, "$2").replace(MARKDOWN_LINK, "$1");
}

function estimateWrapWidth(rows) {
  const widths = rows.map((row) => row.length).filter(Boolean);
  widths.sort((first, second) => first - second);
  const width = widths[Math.floor(widths.length * WRAP_WIDTH_PERCENTILE)];
  return width >= MIN_WRAP_WIDTH && width <= MAX_WRAP_WIDTH ? width : Infinity;
}
