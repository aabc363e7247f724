const MAX_QUOTE_LENGTH = 240;

function findLineRange(text, { start, end }) {
  const lineEnd = text.indexOf("\n", end);
  return {
    start: start === 0 ? 0 : text.lastIndexOf("\n", start - 1) + 1,
    end: lineEnd === -1 ? text.length : lineEnd,
  };
}

/** Narrows `line` to MAX_QUOTE_LENGTH characters around `range`, at word boundaries. */
function narrowRange(text, line, range) {
  const spareLength = Math.max(0, MAX_QUOTE_LENGTH - (range.end - range.start));
  const lengthBefore = Math.max(Math.floor(spareLength / 2), spareLength - (line.end - range.end));
  let start = Math.max(line.start, range.start - lengthBefore);
  let end = Math.min(line.end, start + MAX_QUOTE_LENGTH);
  while (start > line.start && start < range.start && /\S/.test(text[start - 1])) start += 1;
  while (end < line.end && end > range.end && /\S/.test(text[end])) end -= 1;
  return { start, end };
}

/**
 * Quotes, verbatim, the line of `text` that holds `range`.
 *
 * @param {{ start: number, end: number }} range offsets into `text`
 * @returns {{ text: string, start: number, end: number }} the quote, and `range` within it
 */
export function buildEvidence(text, range) {
  const quoteRange = narrowRange(text, findLineRange(text, range), range);
  const paddedQuote = text.slice(quoteRange.start, quoteRange.end);
  const quote = paddedQuote.trim();
  const quoteStart = quoteRange.end - paddedQuote.trimStart().length;
  const convertOffset = (offset) => Math.min(Math.max(offset - quoteStart, 0), quote.length);
  return { text: quote, start: convertOffset(range.start), end: convertOffset(range.end) };
}
