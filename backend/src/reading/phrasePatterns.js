const REGEXP_SYNTAX = /[.+?^${}()|[\]\\]/g;
const WORD_START = "(?<![a-z0-9])";
const WORD_END = "(?![a-z0-9])";

/** Splits a comma-separated list, which may span lines, into its entries. */
export function parseList(list) {
  return list
    .split(",")
    .map((entry) => entry.trim().replace(/\s+/g, " "))
    .filter(Boolean);
}

export function createPhraseSet(list) {
  return new Set(parseList(list));
}

/**
 * The source of a regular expression that matches any phrase of a comma-separated list. In a
 * phrase, `*` stands for the rest of a word, a space also matches a hyphen, and an apostrophe is
 * optional. Longer phrases take precedence.
 */
export function buildAlternation(list) {
  const sources = parseList(list)
    .sort((left, right) => right.length - left.length)
    .map((phrase) =>
      phrase
        .replace(REGEXP_SYNTAX, "\\$&")
        .replaceAll("*", "[a-z]*")
        .replaceAll("'", "['’‘]?")
        .replaceAll(" ", "[ -]"),
    );
  return `(?:${sources.join("|")})`;
}

/** A case-insensitive pattern for any phrase of `list`, as whole words anywhere in a text. */
export function compilePhrases(list, flags = "") {
  return new RegExp(`${WORD_START}${buildAlternation(list)}${WORD_END}`, `i${flags}`);
}

/** A case-insensitive pattern for any phrase of `list` at the start of a text. */
export function compilePrefixes(list) {
  return new RegExp(`^${buildAlternation(list)}${WORD_END}`, "i");
}

/** A case-insensitive pattern for any phrase of `list` at the end of a text. */
export function compileSuffixes(list) {
  return new RegExp(`${WORD_START}${buildAlternation(list)}[ :,]{0,3}$`, "i");
}

/** The lower-case words of a text, without apostrophes. */
export function splitWords(text) {
  return (
    text
      .toLowerCase()
      .replace(/['’]/g, "")
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

export function countWords(text) {
  return text.split(" ").length;
}
