const BULLET_PREFIX = /^\s*[-•*] /;
const MAX_HEADING_LENGTH = 40;

/**
 * Splits a plain-text resume into `{ text, kind }` for the document builders. The first line is the
 * `title`, a short line in capitals is a `heading`, a line after "- " is a `bullet`, the rest `body`.
 */
export function classifyLines(text) {
  return text
    .trim()
    .split(/\r?\n/)
    .map((line, index) => ({ text: line.replace(BULLET_PREFIX, ""), kind: getKind(line, index) }));
}

function getKind(line, index) {
  if (index === 0) return "title";
  if (BULLET_PREFIX.test(line)) return "bullet";
  return line.length <= MAX_HEADING_LENGTH && /^[A-Z][A-Z &]{4,}$/.test(line) ? "heading" : "body";
}
