/** Builds a Set from the whitespace-separated words of `text`. */
export function createWordSet(text) {
  return new Set(text.trim().split(/\s+/));
}
