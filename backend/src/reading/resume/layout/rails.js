import { isProse } from "../entries/prose.js";
import { getBulletLength } from "./line.js";

const ALIGNMENT_TOLERANCE = 3;
const MAX_RAIL_TEXT_LENGTH = 36;
// In multiples of the font size.
const MAX_RAIL_LINE_PITCH = 2;

/**
 * A rail of several lines (employer, place, dates) runs on beside the entry's first bullets. Moves
 * its spans up into the entry's header row and returns the `rows` that are left.
 */
export function moveRailsToHeaders(rows) {
  let headerRow = [];
  let proseSpan = null;
  return rows.flatMap((row) => {
    if (headerRow.length < 2) {
      headerRow = row.length > 1 && !row.some(isProseSpan) ? row : [];
      return [row];
    }
    proseSpan = row.find(isProseSpan) ?? proseSpan;
    const railSpan = proseSpan && row.find((span) => isRailSpan(span, proseSpan, headerRow));
    const otherSpans = row.filter((span) => span !== railSpan);
    if (railSpan && otherSpans.every((span) => span.style === proseSpan.style)) {
      headerRow.push(railSpan);
      return otherSpans.length > 0 ? [otherSpans] : [];
    }
    headerRow = row.includes(proseSpan) ? [] : row;
    proseSpan = null;
    return [row];
  });
}

function isProseSpan({ text }) {
  return getBulletLength(text) > 0 || isProse(text);
}

function isRailSpan(span, proseSpan, headerRow) {
  const isBesideProse = span.right < proseSpan.left || span.left > proseSpan.right;
  if (!isBesideProse || span.isHeading || span.text.length > MAX_RAIL_TEXT_LENGTH) return false;
  if (span.isDate && headerRow.some((other) => other.isDate)) return false;
  return getBulletLength(span.text) === 0 && headerRow.some((other) => isNextInRail(span, other));
}

function isNextInRail(span, above) {
  const edgeOffset = Math.min(Math.abs(above.left - span.left), Math.abs(above.right - span.right));
  const pitch = (span.baseline - above.baseline) / span.fontSize;
  return edgeOffset <= ALIGNMENT_TOLERANCE && pitch <= MAX_RAIL_LINE_PITCH;
}
