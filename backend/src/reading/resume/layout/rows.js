import { getBounds } from "./columns.js";
import { createLine, getBulletLength } from "./line.js";
import { getSeparator, isOnSameBaseline } from "./spans.js";

const CHARACTER_WIDTH_PER_FONT_SIZE = 0.5;
const MIN_GAP_TO_PITCH_RATIO = 1.3;
const ALIGNMENT_TOLERANCE = 3;
const MAX_RAIL_TEXT_LENGTH = 36;
const MIN_PROSE_LENGTH = 70;

/** Returns the lines of one block of `spans`. `bodyStyle` is the document's most common style. */
export function readBlockLines(spans, bodyStyle) {
  const rows = moveRailsToHeaders(groupIntoRows(spans));
  const bounds = getBounds(rows.flatMap((row) => (row.length > 1 ? row.slice(0, -1) : row)));
  const pitches = rows.map(([span], index) =>
    index > 0 ? (span.baseline - rows[index - 1][0].baseline) / span.fontSize : 0,
  );
  const usualPitch = pitches.toSorted((first, second) => first - second)[
    Math.ceil(rows.length / 4)
  ];

  return rows.map((row, index) => {
    const [{ style, leadingRun, left, fontSize }] = row;
    const characterWidth = fontSize * CHARACTER_WIDTH_PER_FONT_SIZE;
    return createLine(joinSpans(row), {
      style: style === bodyStyle ? "" : style,
      leadingRun,
      indent: (left - bounds.left) / characterWidth,
      remainingWidth: (bounds.right - row.at(-1).right) / characterWidth,
      isAfterGap: pitches[index] > usualPitch * MIN_GAP_TO_PITCH_RATIO,
    });
  });
}

function groupIntoRows(spans) {
  const rows = [];
  for (const span of spans) {
    const row = rows.at(-1);
    if (row && isOnSameBaseline(row[0], span)) row.push(span);
    else rows.push([span]);
  }
  return rows.map((row) => row.sort((first, second) => first.left - second.left));
}

// A rail of several lines (dates, then location) runs on beside the entry's first bullets.
function moveRailsToHeaders(rows) {
  let headerRow = [];
  return rows.map((row) => {
    if (!row.some(isProseSpan)) {
      headerRow = row;
      return row;
    }
    const railSpans = row.filter((span) => continuesRail(span, headerRow));
    if (railSpans.length === 0) headerRow = [];
    headerRow.push(...railSpans);
    return row.filter((span) => !railSpans.includes(span));
  });
}

function isProseSpan({ text }) {
  return text.length >= MIN_PROSE_LENGTH || getBulletLength(text) > 0 || /^[a-z]/.test(text);
}

function continuesRail(span, headerRow) {
  if (headerRow.length < 2 || span.text.length > MAX_RAIL_TEXT_LENGTH) return false;
  if (span.isHeading || isProseSpan(span)) return false;
  if (span.isDate && headerRow.some((other) => other.isDate)) return false;
  return [headerRow[0], headerRow.at(-1)].some(
    (other) =>
      Math.abs(other.left - span.left) <= ALIGNMENT_TOLERANCE ||
      Math.abs(other.right - span.right) <= ALIGNMENT_TOLERANCE,
  );
}

function joinSpans(row) {
  return row
    .map((span, index) => (index > 0 ? getSeparator(row[index - 1], span) : "") + span.text)
    .join("");
}
