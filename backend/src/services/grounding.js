/** The model never supplies a figure or a link, so any in `text` must come from the facts. */
export function isGrounded(text, facts) {
  const findFiguresAndLinks = (source) => source.match(/\d+|https?:|www\./g) ?? [];
  const allowedTokens = new Set(findFiguresAndLinks(JSON.stringify(facts)));
  return findFiguresAndLinks(text).every((token) => allowedTokens.has(token));
}
