const WORD = /[\p{L}\d]+/gu;

/** Turns a comma-separated `list`, which may span lines, into a Set. */
export function createPhraseSet(list) {
  return new Set(list.split(",").map((phrase) => phrase.trim().replace(/\s+/g, " ")));
}

/** Returns the source of a non-capturing group that matches any of `words`, longest first. */
export function buildAlternation(words) {
  return `(?:${[...words].sort((first, second) => second.length - first.length).join("|")})`;
}

/** Returns the words of `text` in lower case. */
export function splitWords(text) {
  return text.toLowerCase().match(WORD) ?? [];
}

export function getFirstWord(text) {
  return text.split(" ", 1)[0];
}

export function isUpperCase(text) {
  return text === text.toUpperCase() && text !== text.toLowerCase();
}

/** Replaces each `{ start, end }` of `ranges` with `filler` characters, preserving all offsets. */
export function maskRanges(text, ranges, filler) {
  return ranges.reduce(
    (masked, { start, end }) =>
      masked.slice(0, start) + filler.repeat(end - start) + masked.slice(end),
    text,
  );
}
