import { getBounds } from "./columns.js";
import { createLine } from "./line.js";
import { moveRailsToHeaders } from "./rails.js";
import { getSeparator, isOnSameBaseline } from "./spans.js";

const CHARACTER_WIDTH_PER_FONT_SIZE = 0.5;
const MIN_GAP_TO_PITCH_RATIO = 1.3;

/** Returns the lines of one block of `spans`. */
export function readBlockLines(spans) {
  const rows = moveRailsToHeaders(groupIntoRows(spans).flatMap(splitOffHeading));
  const bounds = getBounds(rows.map(selectLongestSpan));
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
      style,
      leadingRun,
      indent: (left - bounds.left) / characterWidth,
      remainingWidth: (bounds.right - row.at(-1).right) / characterWidth,
      isAfterGap: pitches[index] > usualPitch * MIN_GAP_TO_PITCH_RATIO,
    });
  });
}

function selectLongestSpan(row) {
  return row.reduce((longest, span) =>
    span.text.length > longest.text.length && !span.isDate ? span : longest,
  );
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

// A heading in a rail shares its row with the section's first line.
function splitOffHeading(row) {
  return row.length > 1 && row[0].isMainHeading ? [row.slice(0, 1), row.slice(1)] : [row];
}

function joinSpans(row) {
  return row
    .map((span, index) => (index > 0 ? getSeparator(row[index - 1], span) : "") + span.text)
    .join("");
}
