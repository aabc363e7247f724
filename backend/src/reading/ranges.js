const PARENTHESIS = /\([^()]*\)/g;
const CONTEXT_LENGTH = 120;

export function isOverlapping(left, right) {
  return left.start < right.end && right.start < left.end;
}

export function overlapsAny(range, ranges) {
  return ranges.some((other) => isOverlapping(range, other));
}

export function sortRanges(ranges) {
  return ranges.toSorted((left, right) => left.start - right.start);
}

/** The `{ start, end }` of each match of the global `pattern`. */
export function findRanges(text, pattern) {
  return [...text.matchAll(pattern)].map(({ 0: match, index }) => ({
    start: index,
    end: index + match.length,
  }));
}

export function findParentheses(text) {
  return findRanges(text, PARENTHESIS);
}

/** Replaces each range with `filler` characters, which keeps the offsets of the remaining text. */
export function maskRanges(text, ranges, filler = " ") {
  return ranges.reduce(
    (masked, { start, end }) =>
      masked.slice(0, start) + filler.repeat(end - start) + masked.slice(end),
    text,
  );
}

export function getTextBefore(text, { start }, length = CONTEXT_LENGTH) {
  return text.slice(Math.max(0, start - length), start);
}

export function getTextAfter(text, { end }, length = CONTEXT_LENGTH) {
  return text.slice(end, end + length);
}
