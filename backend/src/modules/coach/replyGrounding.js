const AMOUNT_OR_LINK_PATTERNS = [
  /[$€£] ?\d+(?:[,.]\d+)*k?/gi,
  /\b\d[\d,.]{0,12} ?(?:dollars|euros|usd|eur|gbp)\b/gi,
  // Pay with no currency, as in "95k" or "95,000". A 401k is a retirement plan.
  /\b(?!401k)\d{2,3}(?:k|,\d{3})\b/gi,
  /(?:https?:\/\/|www\.)[^\s)"]+/gi,
];
// The full stop of a list marker, as in "1. Apply", ends no sentence.
const SENTENCE_BOUNDARY = /(?<=[.!?])(?<!^ {0,8}\d{1,2}\.) /;
const OMISSION_NOTE = "For published pay, see **Trends**. For courses and prices, see **Learn**.";

function listAmountsAndLinks(text) {
  return AMOUNT_OR_LINK_PATTERNS.flatMap((pattern) => text.match(pattern) ?? []);
}

/** Removes each sentence of `reply` with an amount of money or a link that `input` lacks. */
export function removeUngroundedSentences(reply, input) {
  const allowedValues = new Set(listAmountsAndLinks(JSON.stringify(input)));
  const isGrounded = (text) => listAmountsAndLinks(text).every((value) => allowedValues.has(value));
  if (isGrounded(reply)) return reply;

  const lines = reply
    .split("\n")
    .map((line) => line.split(SENTENCE_BOUNDARY).filter(isGrounded).join(" "));
  return `${lines.join("\n").trim()}\n\n${OMISSION_NOTE}`.trim();
}
