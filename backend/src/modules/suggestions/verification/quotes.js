import { tokenizeText } from "../../../reading/skills/tokens.js";

/**
 * Returns the run of `tokens` that spells `phrase`, or null. Case, punctuation, spacing and plurals
 * are ignored, since a model seldom copies them exactly.
 */
export function findPhraseTokens(tokens, phrase) {
  const phraseTokens = tokenizeText(phrase);
  if (phraseTokens.length === 0) return null;
  const firstIndex = tokens.findIndex((_token, index) =>
    phraseTokens.every(({ key, lower }, offset) => {
      const token = tokens[index + offset];
      return token?.key === key || token?.lower === lower;
    }),
  );
  return firstIndex === -1 ? null : tokens.slice(firstIndex, firstIndex + phraseTokens.length);
}

export function getTokenRange(tokens) {
  return { start: tokens[0].start, end: tokens.at(-1).end };
}

/** Returns `phrase` as `text` spells it, or null when it doesn't stand there. */
export function findSpelling(text, phrase) {
  const tokens = findPhraseTokens(tokenizeText(text), phrase);
  if (!tokens) return null;
  const { start, end } = getTokenRange(tokens);
  const closesBracket = text[end] === ")" && text.slice(start, end).includes("(");
  return text.slice(start, closesBracket ? end + 1 : end);
}

/**
 * Finds the first of `passages` whose `text` holds `quote`.
 *
 * @returns `{ passage, index, tokens, quoteTokens }`, or null; `tokens` are the whole passage's
 */
export function locateQuote(passages, quote) {
  for (const [index, passage] of passages.entries()) {
    const tokens = tokenizeText(passage.text);
    const quoteTokens = findPhraseTokens(tokens, quote);
    if (quoteTokens) return { passage, index, tokens, quoteTokens };
  }
  return null;
}
