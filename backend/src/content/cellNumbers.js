const PADDING = /[\s'’]|^(?:US\$|\$|USD)|(?:\$|USD|%)$/gi;
const SIGN = /^[-−+]/;
const NUMBER_FORMATS = {
  point: {
    pattern: /^(?:[1-9]\d{0,2}(?:,\d{3})+|\d*)(?:\.\d+)?(?:e[+-]?\d+)?$/i,
    normalize: (digits) => digits.replaceAll(",", ""),
  },
  comma: {
    pattern: /^(?:[1-9]\d{0,2}(?:\.\d{3})+|\d*)(?:,\d+)?(?:e[+-]?\d+)?$/i,
    normalize: (digits) => digits.replaceAll(".", "").replace(",", "."),
  },
};

/**
 * Parses `text` with each decimal separator that fits it.
 *
 * @returns {{ point?: number, comma?: number }} `{ point: 1.234, comma: 1234 }` for "1.234"
 */
export function parseNumberCandidates(text) {
  const isParenthesized = text.startsWith("(") && text.endsWith(")");
  const sign = isParenthesized || /^[-−]/.test(text) ? -1 : 1;
  const unsigned = isParenthesized ? text.slice(1, -1) : text.replace(SIGN, "");
  const digits = unsigned.replace(PADDING, "");
  const candidates = {};
  for (const [format, { pattern, normalize }] of Object.entries(NUMBER_FORMATS)) {
    const value = digits && pattern.test(digits) ? Number(normalize(digits)) : NaN;
    if (Number.isFinite(value)) candidates[format] = sign * value;
  }
  return candidates;
}
