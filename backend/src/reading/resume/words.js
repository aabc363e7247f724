const WORD = /[\p{L}\d]+/gu;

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
