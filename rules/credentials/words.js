const STOP_WORDS = new Set(["a", "and", "in", "of", "the"]);

function splitWords(text) {
  const words = text.toLowerCase().match(/[a-z0-9+#]+/g) ?? [];
  return words.filter((word) => !STOP_WORDS.has(word)).map((word) => word.replace(/s$/, ""));
}

/** Tells whether `text` holds every word of `phrase`, ignoring case, order and plurals. */
export function containsWords(text, phrase) {
  const textWords = new Set(splitWords(text));
  const phraseWords = splitWords(phrase);
  return phraseWords.length > 0 && phraseWords.every((word) => textWords.has(word));
}
