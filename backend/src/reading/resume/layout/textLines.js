import { cleanText } from "./cleanText.js";
import { createLine } from "./line.js";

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
  const rows = text.split(/\r\n|[\n\r\f\v\u0085\u2028\u2029]/).map((row) => row.trimEnd());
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
